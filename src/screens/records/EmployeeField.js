import {useText} from '../../translations/useText';
import SearchSelectField from '../frames/SearchSelectField';

const describe = ({fullName, employeeCode, officeName}) => ({
  label: fullName,
  description: `${employeeCode} · ${officeName}`,
});

export default function EmployeeField(props) {
  const {t} = useText();
  return (
    <SearchSelectField
      url="/admin/employees"
      searchLabel={t('records.searchEmployees')}
      describe={describe}
      {...props}
    />
  );
}
