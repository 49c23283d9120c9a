import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import AuditLog from './AuditLog';

/** The audit log of the `employee` or the `office` parameter. */
export default function AuditScreen({route}) {
  const {employee, office} = route.params;
  const {t} = useText();
  return (
    <Screen
      title={t('audit.title')}
      subtitle={employee?.fullName ?? office.name}>
      <AuditLog
        scope={employee ? {employeeId: employee.id} : {entityId: office.id}}
      />
    </Screen>
  );
}
