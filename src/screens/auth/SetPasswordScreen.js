import {PASSWORD_LENGTH} from '@sevabahi/rules/accounts.js';
import {setPasswordForm} from '@sevabahi/rules/forms/accounts.js';
import CodeInput from '../../components/inputs/CodeInput';
import PasswordField from '../../components/inputs/PasswordField';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';
import AuthStep from './AuthStep';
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
      <PasswordField
        {...form.field('password')}
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', PASSWORD_LENGTH)}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <ResendCode challengeId={challengeId} />
    </AuthStep>
  );
}
