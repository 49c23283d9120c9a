import {useNavigation} from '@react-navigation/native';
import {isInService} from '@sevabahi/rules/applications.js';
import HistoryCard from '../../components/cards/HistoryCard';
import Note from '../../components/cards/Note';
import PersonCard from '../../components/cards/PersonCard';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import RecordScreen from '../frames/RecordScreen';
import OthersAway from '../inbox/OthersAway';
import {useMarkNotificationsRead} from '../notifications/useMarkNotificationsRead';
import ApplicantActions from './ApplicantActions';
import DecisionActions from './DecisionActions';
import {KINDS} from './kinds';
import SanctionOrder from './SanctionOrder';

function ApplicationBody({application}) {
  const {t} = useText();
  const navigation = useNavigation();
  const {Details, Actions} = KINDS[application.kind];
  const {state, party, applicant, hasDecider, history} = application;
  const latest = history.at(-1);
  return (
    <>
      {party !== 'applicant' && (
        <PersonCard
          person={applicant}
          onPress={
            applicant.inReach
              ? () => navigation.push('Employee', {id: application.employeeId})
              : undefined
          }
        />
      )}
      {latest.remark && (
        <Note
          title={t('application.remarkBy', {name: latest.actorName})}
          text={latest.remark}
        />
      )}
      {state === 'submitted' && !hasDecider && (
        <Note tone="problem" text={t('application.noDecider')} />
      )}
      {state === 'submitted' &&
        party === 'officer' &&
        !isInService(applicant) && (
          <Note
            tone="problem"
            text={t('application.cannotSanction', {name: applicant.fullName})}
          />
        )}
      <Details application={application} />
      {application.othersAway && <OthersAway application={application} />}
      {application.sanctionOrderNumber && (
        <SanctionOrder application={application} />
      )}
      {Actions && <Actions application={application} />}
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

/** With the `own` parameter it stays readable offline. */
export default function ApplicationScreen({route}) {
  const {id, own} = route.params;
  const {t} = useText();
  const read = useRecord(`/applications/${id}`, {keep: own});
  useMarkNotificationsRead(read);
  return (
    <RecordScreen
      title={t('application.title')}
      read={read}
      footer={actionsFor}>
      {application => <ApplicationBody application={application} />}
    </RecordScreen>
  );
}
