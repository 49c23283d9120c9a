import {useCallback, useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../providers/services';
import {callServer} from '../redux/api/callServer';
import {sendOutbox} from '../redux/api/sendOutbox';
import {recordsChanged, selectReachable} from '../redux/slices/connection';
import {selectWaitingItems} from '../redux/slices/outbox';

const RETRY_MS = 15_000;

/** Sends the outbox and refreshes the screen whenever the server may be back. Gives the sync bar's state. */
export function useSync() {
  const dispatch = useDispatch();
  const {connectivity} = useServices();
  const reachable = useSelector(selectReachable);
  const waiting = useSelector(state => selectWaitingItems(state).length);

  const retry = useCallback(async () => {
    const {error} = await dispatch(callServer({url: '/health'}));
    if (!error) {
      dispatch(recordsChanged());
      await dispatch(sendOutbox());
    }
  }, [dispatch]);

  useEffect(() => {
    let wasConnected = true;
    const unsubscribe = connectivity.subscribe(connected => {
      if (connected !== wasConnected) {
        wasConnected = connected;
        retry();
      }
    });
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && retry(),
    );
    return () => {
      unsubscribe();
      foreground.remove();
    };
  }, [connectivity, retry]);

  useEffect(() => {
    if (reachable) {
      dispatch(sendOutbox());
    }
  }, [dispatch, reachable]);

  const behind = !reachable || waiting > 0;
  useEffect(() => {
    const timer = behind && setInterval(retry, RETRY_MS);
    return () => clearInterval(timer);
  }, [behind, retry]);

  return {reachable, waiting, retry};
}
