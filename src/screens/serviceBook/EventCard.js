import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import RecordCard from '../../components/cards/RecordCard';
import {useText} from '../../translations/useText';
import {EVENT_ICONS, eventTitle, summarise} from './describeEvent';

export default memo(function EventCard({event, today, asOf}) {
  const navigation = useNavigation();
  const text = useText();
  const {t, format} = text;
  const {id, type, effectiveDate, source, corrected, struckOut} = event;
  return (
    <RecordCard
      icon={EVENT_ICONS[type]}
      title={eventTitle(event, t)}
      subtitle={summarise(event, text)}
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
      onPress={() => navigation.push('ServiceEvent', {id, event, asOf})}
    />
  );
});
