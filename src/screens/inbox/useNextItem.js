import {useNavigation, useRoute} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {useToast} from '../../providers/ToastProvider';
import {callServer} from '../../redux/api/callServer';
import {useText} from '../../translations/useText';
import {screenOf} from './itemKinds';

/** The parameters that open an item, and remember its place in the Inbox `list`, {url, params}. */
export const inQueue = ({id, waitingSince}, {url, params}) => ({
  id,
  queue: {url, params: {...params, since: waitingSince, limit: 1}},
});

/**
 * Gives what to call once the officer has dealt with the item on screen. If it was
 * opened from the Inbox, the next one under the same filters takes its place.
 */
export function useNextItem() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {t} = useText();
  const showToast = useToast();
  const {queue} = useRoute().params;
  return async function openNext(doneMessage) {
    const next = queue && (await dispatch(callServer(queue))).data?.items[0];
    if (!navigation.isFocused()) {
      return;
    }
    if (next) {
      // On its own, `doneMessage` would seem to describe the item that opens.
      showToast(t('inbox.nextOpened', {doneMessage}));
      navigation.replace(screenOf(next), inQueue(next, queue));
    } else {
      navigation.goBack();
    }
  };
}
