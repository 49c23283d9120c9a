import {PASSWORD_LENGTH} from '@sevabahi/rules/accounts.js';
import PasswordField from '../../components/inputs/PasswordField';
import {useText} from '../../translations/useText';

export default function NewPasswordField({form}) {
  const {t} = useText();
  return (
    <PasswordField
      {...form.field('password')}
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', PASSWORD_LENGTH)}
      autoComplete="new-password"
      onSubmitEditing={form.submit}
    />
  );
}
