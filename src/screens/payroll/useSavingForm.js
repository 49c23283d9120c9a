import {useNavigation} from '@react-navigation/native';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';

/** An online form that confirms with `savedMessage` and closes. */
export function useSavingForm({savedMessage, ...options}) {
  const navigation = useNavigation();
  const confirm = useToast();
  return useOnlineForm({
    ...options,
    onDone() {
      confirm(savedMessage);
      navigation.goBack();
    },
  });
}
