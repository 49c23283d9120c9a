import {useNavigation} from '@react-navigation/native';
import RecordCard from '../../components/cards/RecordCard';
import {useText} from '../../translations/useText';
import {leaveName} from '../leave/leaveName';

export default function AbsenceCard({absence}) {
  const navigation = useNavigation();
  const {t, format} = useText();
  const type = leaveName(t, absence.leaveCode, absence.leaveName);
  return (
    <RecordCard
      icon="account-outline"
      title={absence.fullName}
      subtitle={`${type} · ${absence.designation}`}
      state={absence.state}
      facts={[{icon: 'calendar-range', value: format.span(absence)}]}
      onPress={() => navigation.push('Application', {id: absence.id})}
    />
  );
}
