import {useNavigation} from '@react-navigation/native';
import WorkCard from '../../components/cards/WorkCard';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';

export default function OfficerWork() {
  const navigation = useNavigation();
  const {t} = useText();
  const {inboxCount, referredCount} = useMe();
  return (
    <WorkCard
      icon="inbox-outline"
      count={inboxCount + referredCount}
      label={t('inbox.waiting')}
      action={t('inbox.open')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
