import {changePasswordForm} from '@sevabahi/rules/forms/accounts.js';
import Note from '../../components/cards/Note';
import PasswordField from '../../components/inputs/PasswordField';
import {useSavingForm} from '../../hooks/useSavingForm';
import {useText} from '../../translations/useText';
import NewPasswordField from '../auth/NewPasswordField';
import FormScreen from '../frames/FormScreen';

export default function ChangePasswordScreen() {
  const {t} = useText();
  const form = useSavingForm({
    url: '/auth/password/change',
    schema: changePasswordForm,
    initialValues: {currentPassword: '', password: ''},
    savedMessage: t('settings.passwordChanged'),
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
