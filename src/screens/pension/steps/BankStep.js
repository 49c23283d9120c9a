import TextField from '../../../components/inputs/TextField';
import {useText} from '../../../translations/useText';

export default function BankStep({form}) {
  const {t} = useText();
  const labelled = name => ({
    ...form.field(`bankAccount.${name}`),
    label: t(`pensionField.${name}`),
    required: true,
    autoCorrect: false,
    autoComplete: 'off',
  });
  return (
    <>
      <TextField {...labelled('holderName')} autoCapitalize="words" />
      <TextField {...labelled('bankName')} autoCapitalize="words" />
      <TextField {...labelled('accountNumber')} inputMode="numeric" />
      <TextField {...labelled('accountNumberAgain')} inputMode="numeric" />
      <TextField
        {...labelled('ifsc')}
        hint={t('pension.ifscHint')}
        autoCapitalize="characters"
      />
    </>
  );
}
