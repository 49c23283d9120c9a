import DetailCard from '../../components/cards/DetailCard';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import RecordScreen from '../frames/RecordScreen';

export default function SubmissionScreen({route}) {
  const {t} = useText();
  const read = useRecord(`/submissions/${route.params.id}`);
  return (
    <RecordScreen title={t('submissions.one')} read={read}>
      {({subject, state, body}) => (
        <DetailCard
          title={subject}
          state={state}
          rows={[{label: t('submissions.body'), value: body, long: true}]}
        />
      )}
    </RecordScreen>
  );
}
