import {passwordRequestForm} from '@sevabahi/rules/forms/accounts.js';
import DateField from '../../components/inputs/DateField';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useText} from '../../translations/useText';
import AuthStep from './AuthStep';
import EmployeeCodeField from './EmployeeCodeField';

export default function RequestPasswordScreen({navigation, route}) {
  const {t} = useText();
  const form = useOnlineForm({
    url: '/auth/password/request',
    schema: passwordRequestForm,
    initialValues: {employeeCode: route.params.employeeCode, dateOfBirth: ''},
    onDone: ({challengeId}, {employeeCode}) =>
      navigation.navigate('SetPassword', {challengeId, employeeCode}),
  });
  return (
    <AuthStep
      title={t('auth.setTitle')}
      lead={t('auth.requestLead')}
      form={form}
      submitLabel={t('auth.sendCode')}>
      <EmployeeCodeField {...form.field('employeeCode')} />
      <DateField
        {...form.field('dateOfBirth')}
        label={t('employee.dateOfBirth')}
        onSubmitEditing={form.submit}
      />
    </AuthStep>
  );
}
