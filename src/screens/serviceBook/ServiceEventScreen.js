import Button from '../../components/buttons/Button';
import DetailCard from '../../components/cards/DetailCard';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import RecordScreen from '../frames/RecordScreen';
import {detailRows} from './describeEvent';

export default function ServiceEventScreen({navigation, route: {params}}) {
  const text = useText();
  const {t, format} = text;
  const read = useRecord(`/service-events/${params.id}`);
  return (
    // The list hands over its own copy, so that an entry opens at once, and offline.
    <RecordScreen
      title={t('serviceBook.entry')}
      read={{...read, data: read.data ?? params.event}}>
      {event => {
        const rows = detailRows(event, text);
        return (
          <>
            <DetailCard
              title={t(`eventType.${event.type}`)}
              rows={[
                {
                  label: t('serviceBook.effective'),
                  value: format.date(event.effectiveDate),
                },
                ...rows,
              ]}
            />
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
                {
                  label: t('serviceBook.recordedBy'),
                  value: event.createdByName,
                },
              ]}
            />
            {event.source === 'live' && event.sourceRef && (
              <Button
                kind="secondary"
                label={t('serviceBook.openApplication')}
                onPress={() =>
                  navigation.navigate('Application', {id: event.sourceRef})
                }
              />
            )}
          </>
        );
      }}
    </RecordScreen>
  );
}
