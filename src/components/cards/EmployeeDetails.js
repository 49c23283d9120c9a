import {useText} from '../../translations/useText';
import DetailCard from './DetailCard';

export default function EmployeeDetails({employee}) {
  const {t, format} = useText();
  const row = (field, show = value => value) => ({
    label: t(`employee.${field}`),
    value: show(employee[field]),
  });
  return (
    <>
      <DetailCard
        title={t('employee.employment')}
        state={employee.status}
        rows={[
          row('employeeCode'),
          row('role', role => t(`role.${role}`)),
          row('joiningDate', format.date),
          row('retirementDate', format.date),
          row('pensionScheme', scheme => t(`pensionScheme.${scheme}`)),
        ]}
      />
      <DetailCard
        title={t('employee.personal')}
        rows={[row('dateOfBirth', format.date), row('mobile'), row('email')]}
      />
    </>
  );
}
