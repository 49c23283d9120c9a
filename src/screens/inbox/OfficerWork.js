import {useNavigation} from '@react-navigation/native';
import WorkCard from '../../components/cards/WorkCard';
import {useText} from '../../translations/useText';
import {findWaitingTray, useDesks, waitingAt} from './desks';

export default function OfficerWork() {
  const navigation = useNavigation();
  const {t} = useText();
  const desks = useDesks();
  const waiting = findWaitingTray(desks);
  return (
    <WorkCard
      icon="inbox-outline"
      count={waitingAt(...desks)}
      label={t('inbox.waiting')}
      action={t('inbox.open')}
      onPress={() =>
        navigation.navigate('Inbox', {
          id: waiting?.desk.officeId,
          tray: waiting?.tray,
        })
      }
    />
  );
}
