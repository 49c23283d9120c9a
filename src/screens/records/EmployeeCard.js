import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import PersonCard from '../../components/cards/PersonCard';

export default memo(function EmployeeCard({employee, withoutOffice, children}) {
  const navigation = useNavigation();
  return (
    <PersonCard
      compact
      person={withoutOffice ? {...employee, officeName: null} : employee}
      onPress={() => navigation.navigate('Employee', {id: employee.id})}>
      {children}
    </PersonCard>
  );
});
