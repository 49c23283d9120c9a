import {StackActions, useNavigation} from '@react-navigation/native';
import {useAction} from '../../hooks/useAction';
import {TARGETS} from '../links';

/** Gives `open(notification)`, which marks it read and shows its item. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const {run} = useAction();
  return function open({id, read, targetType, targetId}) {
    if (!read) {
      run(`/notifications/${id}/read`);
    }
    const screen = TARGETS[targetType]?.screen;
    const top = navigation.getState()?.routes.at(-1);
    if (screen && !(top?.name === screen && top.params?.id === targetId)) {
      // Pushed, so that another item open on the same screen keeps what was typed there.
      navigation.dispatch(StackActions.push(screen, {id: targetId}));
    }
  };
}
