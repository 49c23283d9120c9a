import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectOwnItems} from '../redux/slices/outbox';

/**
 * The signed-in employee's outbox. A form saves its draft on every keystroke, so
 * a screen behind it skips those renders, and catches up when it regains focus.
 */
export function useOutboxItems() {
  const isFocused = useIsFocused();
  return useSelector(
    selectOwnItems,
    (previous, next) => !isFocused || previous === next,
  );
}
