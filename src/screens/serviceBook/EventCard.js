import {memo} from 'react';
import isEqual from 'react-fast-compare';
import RecordCard from '../../components/cards/RecordCard';
import {useText} from '../../translations/useText';
import {EVENT_ICONS, eventTitle, summariseEvent} from './describeEvent';

// Compared by value, since each page that arrives replaces cached events with equal ones.
export default memo(function EventCard({event, today, onOpen}) {
  const text = useText();
  const {t, format} = text;
  const {type, effectiveDate, source, corrected, struckOut} = event;
  return (
    <RecordCard
      icon={EVENT_ICONS[type]}
      title={eventTitle(event, t)}
      subtitle={summariseEvent(event, text)}
      state={struckOut ? 'rejected' : source}
      stateLabel={struckOut ? t('serviceBook.struckOut') : undefined}
      facts={[
        {
          icon: 'calendar-outline',
          label: t(
            effectiveDate > today
              ? 'serviceBook.takesEffect'
              : 'serviceBook.effective',
          ),
          value: format.date(effectiveDate),
        },
        corrected && {
          icon: 'pencil-outline',
          value: t('serviceBook.corrected'),
        },
      ]}
      onPress={() => onOpen(event)}
    />
  );
}, isEqual);
