import {useNavigation} from '@react-navigation/native';
import {useToast} from '../providers/ToastProvider';
import {useOnlineForm} from './useOnlineForm';

/**
 * An online form that shows `savedMessage` on success and then closes its
 * screen, or calls `onSaved(record)` instead if that is given.
 */
export function useSavingForm({savedMessage, onSaved, ...options}) {
  const navigation = useNavigation();
  const showToast = useToast();
  return useOnlineForm({
    ...options,
    onDone(record) {
      showToast(savedMessage);
      if (onSaved) {
        onSaved(record);
      } else {
        navigation.goBack();
      }
    },
  });
}
