import {useNavigation} from '@react-navigation/native';
import WorkCard from '../../components/cards/WorkCard';
import {SUBJECTS} from '../../constants/subjects';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';

export default function AuthorityWork() {
  const navigation = useNavigation();
  const {t} = useText();
  const {pensionQueueCount: count, flaggedPensionCount: total} = useMe();
  const labels = [
    t('pensionQueue.work', {count}),
    total > 0 && t('pensionQueue.flagged', {total}),
  ];
  return (
    <WorkCard
      icon={SUBJECTS.pension.icon}
      count={count}
      label={labels.filter(Boolean).join(' · ')}
      action={t('pensionQueue.open')}
      onPress={() => navigation.navigate('PensionQueue')}
    />
  );
}
