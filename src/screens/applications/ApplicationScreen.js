import HistoryCard from '../../components/cards/HistoryCard';
import Note from '../../components/cards/Note';
import PersonCard from '../../components/cards/PersonCard';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import RecordScreen from '../frames/RecordScreen';
import ApplicantActions from './ApplicantActions';
import DecisionActions from './DecisionActions';
import {KINDS} from './kinds';

function ApplicationBody({application}) {
  const {t} = useText();
  const {Details} = KINDS[application.kind];
  const {state, party, applicant, hasDecider, history} = application;
  const latest = history.at(-1);
  return (
    <>
      {party !== 'applicant' && <PersonCard person={applicant} />}
      {latest.remark && (
        <Note
          title={t('application.remarkBy', {name: latest.actorName})}
          text={latest.remark}
        />
      )}
      {state === 'submitted' && !hasDecider && (
        <Note tone="problem" text={t('application.noDecider')} />
      )}
      <Details application={application} />
      <HistoryCard history={history} />
    </>
  );
}

function actionsFor(application) {
  const Actions =
    application.party === 'officer' ? DecisionActions : ApplicantActions;
  return (
    application.actions.length > 0 && <Actions application={application} />
  );
}

export default function ApplicationScreen({route}) {
  const {t} = useText();
  const read = useRecord(`/applications/${route.params.id}`);
  return (
    <RecordScreen
      title={t('application.title')}
      read={read}
      footer={actionsFor}>
      {application => <ApplicationBody application={application} />}
    </RecordScreen>
  );
}
