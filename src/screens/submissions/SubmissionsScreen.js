import PlusButton from '../../components/buttons/PlusButton';
import PagedList from '../../components/lists/PagedList';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import UnsentCards, {useUnsent} from '../outbox/UnsentCards';
import SubmissionCard from './SubmissionCard';

export default function SubmissionsScreen({navigation}) {
  const {t} = useText();
  const list = useList('/submissions', {keep: true});
  const unsent = useUnsent('ComposeSubmission', 'Submission');
  const compose = () => navigation.navigate('ComposeSubmission');
  const empty = {
    text: t('submissions.empty'),
    action: t('submissions.write'),
    onPress: compose,
  };
  return (
    <Screen title={t('submissions.title')} asOf={list.asOf}>
      <PagedList
        list={list}
        header={unsent.length > 0 && <UnsentCards items={unsent} />}
        renderItem={submission => <SubmissionCard submission={submission} />}
        empty={unsent.length === 0 ? empty : null}
      />
      <PlusButton label={t('submissions.new')} onPress={compose} />
    </Screen>
  );
}
