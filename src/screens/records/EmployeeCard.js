import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import RecordCard from '../../components/cards/RecordCard';

export default memo(function EmployeeCard({employee, withoutOffice, facts}) {
  const navigation = useNavigation();
  const {id, fullName, employeeCode, designation, officeName, status} =
    employee;
  return (
    <RecordCard
      icon="account-outline"
      title={fullName}
      subtitle={[employeeCode, designation, !withoutOffice && officeName]
        .filter(Boolean)
        .join(' · ')}
      state={status === 'active' ? undefined : status}
      facts={facts}
      onPress={() => navigation.navigate('Employee', {id})}
    />
  );
});
