import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import RecordScreen from '../frames/RecordScreen';
import ServiceCard from './sheet/ServiceCard';
import WorkedSheet from './sheet/WorkedSheet';

/** The gaps and today's figures of the `employee` parameter, for whoever may see their records. */
export default function PensionSummaryScreen({route}) {
  const {employee} = route.params;
  const {t} = useText();
  const read = useRecord(registerUrl('/pension/summary', employee));
  return (
    <RecordScreen
      title={t('pension.summary')}
      subtitle={employee.fullName}
      read={read}>
      {summary => (
        <>
          <ServiceCard summary={summary} />
          <WorkedSheet summary={summary} />
        </>
      )}
    </RecordScreen>
  );
}
