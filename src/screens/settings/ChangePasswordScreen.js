import {changePasswordForm} from '@sevabahi/rules/forms/accounts.js';
import Note from '../../components/cards/Note';
import PasswordField from '../../components/inputs/PasswordField';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';
import NewPasswordField from '../auth/NewPasswordField';
import FormScreen from '../frames/FormScreen';

export default function ChangePasswordScreen({navigation}) {
  const {t} = useText();
  const confirm = useToast();
  const form = useOnlineForm({
    url: '/auth/password/change',
    schema: changePasswordForm,
    initialValues: {currentPassword: '', password: ''},
    onDone() {
      confirm(t('settings.passwordChanged'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t('settings.changePassword')} form={form}>
      <PasswordField
        {...form.field('currentPassword')}
        label={t('settings.currentPassword')}
        autoComplete="current-password"
      />
      <NewPasswordField form={form} />
      <Note text={t('settings.othersSignedOut')} />
    </FormScreen>
  );
}
