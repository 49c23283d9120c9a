import {setPasswordForm} from '@sevabahi/rules/forms/accounts.js';
import CodeInput from '../../components/inputs/CodeInput';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';
import AuthStep from './AuthStep';
import NewPasswordField from './NewPasswordField';
import ResendCode from './ResendCode';

export default function SetPasswordScreen({navigation, route}) {
  const {challengeId, employeeCode} = route.params;
  const {t} = useText();
  const confirm = useToast();
  const form = useOnlineForm({
    url: '/auth/password',
    schema: setPasswordForm,
    initialValues: {challengeId, code: '', password: ''},
    onDone() {
      confirm(t('auth.passwordSet'));
      navigation.reset({routes: [{name: 'SignIn', params: {employeeCode}}]});
    },
  });
  return (
    <AuthStep
      title={t('auth.setTitle')}
      lead={t('auth.setLead')}
      form={form}
      submitLabel={t('auth.setPassword')}>
      <CodeInput {...form.field('code')} label={t('auth.code')} />
      <NewPasswordField form={form} />
      <ResendCode challengeId={challengeId} />
    </AuthStep>
  );
}
