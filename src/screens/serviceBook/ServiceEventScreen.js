import {useNavigation} from '@react-navigation/native';
import {actingRole} from '@sevabahi/rules/access.js';
import {followsDecision} from '@sevabahi/rules/serviceBook.js';
import Button from '../../components/buttons/Button';
import DetailCard from '../../components/cards/DetailCard';
import Note from '../../components/cards/Note';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import Changes from '../audit/Changes';
import RecordScreen from '../frames/RecordScreen';
import {useListedRecord} from '../frames/useListedRecord';
import {eventRows, eventTitle} from './describeEvent';
import EventActions from './EventActions';

function CorrectionCard({correction}) {
  const {t, format} = useText();
  const {after, at, actorName, reason} = correction;
  return (
    <DetailCard
      title={t(
        after.struckOut ? 'serviceBook.struckOut' : 'serviceBook.corrected',
      )}
      rows={[
        {label: t('audit.when'), value: format.time(at)},
        {label: t('audit.by'), value: actorName},
        {label: t('records.reason'), value: reason, long: true},
      ]}>
      {!after.struckOut && (
        <Changes entry={{...correction, entity: 'serviceEvent'}} />
      )}
    </DetailCard>
  );
}

function EventBody({event}) {
  const navigation = useNavigation();
  const text = useText();
  const {t, format} = text;
  return (
    <>
      {event.struckOut && (
        <Note tone="problem" text={t('serviceBook.struckOutNote')} />
      )}
      <DetailCard title={eventTitle(event, t)} rows={eventRows(event, text)} />
      {event.corrections?.map((correction, index) => (
        <CorrectionCard key={index} correction={correction} />
      ))}
      <DetailCard
        title={t('serviceBook.source')}
        state={event.source}
        rows={[
          {
            label: t('serviceBook.origin'),
            value: t(`serviceBook.sourceOf.${event.source}`),
          },
          {
            label: t('serviceBook.recorded'),
            value: format.time(event.createdAt),
          },
          {label: t('serviceBook.recordedBy'), value: event.createdByName},
        ]}
      />
      {followsDecision(event) && event.type !== 'other' && (
        <Button
          kind="secondary"
          label={t('serviceBook.openApplication')}
          onPress={() => navigation.push('Application', {id: event.sourceRef})}
        />
      )}
    </>
  );
}

export default function ServiceEventScreen({navigation, route: {params}}) {
  const {t} = useText();
  const me = useMe();
  const read = useListedRecord(`/service-events/${params.id}`, params.event);
  const {data} = read;
  const isOwn = data?.employeeId === me.id;

  function actionsFor(event) {
    if (isOwn) {
      return (
        <Button
          kind="secondary"
          label={t('serviceBook.askForCorrection')}
          onPress={() => navigation.navigate('ComposeSubmission', {event})}
        />
      );
    }
    return (
      actingRole(me) === 'admin' &&
      !event.struckOut && <EventActions event={event} />
    );
  }
  return (
    <RecordScreen
      title={t('serviceBook.entry')}
      subtitle={isOwn ? undefined : data?.employeeName}
      read={read}
      footer={actionsFor}>
      {event => <EventBody event={event} />}
    </RecordScreen>
  );
}
