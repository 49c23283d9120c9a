import TextField from '../../components/inputs/TextField';
import {useText} from '../../translations/useText';

export default function ReasonField({form}) {
  const {t} = useText();
  return (
    <TextField
      {...form.field('reason')}
      label={t('records.reason')}
      hint={t('records.reasonHint')}
      required
      multiline
    />
  );
}
