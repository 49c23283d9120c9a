import TextField from '../../components/inputs/TextField';
import {useText} from '../../translations/useText';

export default function EmployeeCodeField(props) {
  const {t} = useText();
  return (
    <TextField
      label={t('employee.employeeCode')}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}
