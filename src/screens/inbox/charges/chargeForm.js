import {useNavigation} from '@react-navigation/native';
import TextField from '../../../components/inputs/TextField';
import {useOnlineForm} from '../../../hooks/useOnlineForm';
import {useToast} from '../../../providers/ToastProvider';
import {useText} from '../../../translations/useText';

/** Every change to a charge asks for a reason, and then returns to the list. */
export function useChargeForm(doneMessage, {initialValues, ...options}) {
  const navigation = useNavigation();
  const confirm = useToast();
  return useOnlineForm({
    ...options,
    initialValues: {...initialValues, reason: ''},
    onDone() {
      confirm(doneMessage);
      navigation.goBack();
    },
  });
}

export function ReasonField({form}) {
  const {t} = useText();
  return (
    <TextField
      {...form.field('reason')}
      label={t('charges.reason')}
      hint={t('charges.reasonHint')}
      required
      multiline
    />
  );
}
