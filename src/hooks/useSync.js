import {useEffect, useEffectEvent, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {useServices} from '../providers/services';
import {useToast} from '../providers/ToastProvider';
import {callServer} from '../redux/api/callServer';
import {fillCache} from '../redux/api/offlineReads';
import {sendOutbox} from '../redux/api/sendOutbox';
import {HOME_KEY, selectKept} from '../redux/slices/cache';
import {recordsChanged, selectReachable} from '../redux/slices/connection';
import {selectWaitingItems} from '../redux/slices/outbox';
import {readOutbox, writeOutbox} from '../redux/storage/outboxRows';

const RETRY_MS = 15_000;
// Long enough for Home to be drawn before anything else uses the network.
const FILL_DELAY_MS = 1000;

function selectSync(state) {
  const waiting = selectWaitingItems(state);
  return {
    reachable: selectReachable(state),
    waiting: waiting.length,
    setback: waiting.find(item => item.setback)?.setback.failure,
    upload: state.connection.sending?.upload,
    outOfDate: state.connection.failedRefreshes > 0,
    writeFailed: state.outbox.writeFailed,
  };
}

/** Calls `onHint` when the network changes, and on coming to the foreground, since iOS misses changes behind it. */
function useConnectionHints(onHint) {
  const {connectivity} = useServices();
  const hint = useEffectEvent(onHint);
  useEffect(() => {
    let wasConnected = true;
    const unsubscribe = connectivity.subscribe(connected => {
      if (connected !== wasConnected) {
        wasConnected = connected;
        hint();
      }
    });
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && hint(),
    );
    return () => {
      unsubscribe();
      foreground.remove();
    };
  }, [connectivity]);
}

/** Sends the outbox and fills the offline cache whenever the server may be back. Gives the sync bar's props. */
export function useSync() {
  const dispatch = useDispatch();
  const confirm = useToast();
  const {t} = useTranslation();
  const sync = useSelector(selectSync, shallowEqual);
  const {reachable, waiting} = sync;
  const sending = useSelector(state => Boolean(state.connection.sending));
  const readFailed = useSelector(state => state.outbox.readFailed);
  const homeAsOf = useSelector(state => selectKept(state, HOME_KEY)?.asOf);

  async function send(options) {
    // Whoever started the run under way tells the user how it went.
    const joins = sending;
    const count = await dispatch(sendOutbox(options));
    if (count > 0 && !joins) {
      confirm(t('outbox.sent', {count}));
    }
  }

  async function catchUp(options) {
    if (readFailed) {
      await dispatch(readOutbox());
    }
    await dispatch(writeOutbox());
    const {error} = await dispatch(callServer({url: '/health'}));
    if (!error) {
      dispatch(recordsChanged());
      await send(options);
    }
  }
  useConnectionHints(() => catchUp());

  const tryAgain = useEffectEvent(() => (reachable ? send() : catchUp()));
  useEffect(() => {
    if (reachable) {
      tryAgain();
    }
  }, [reachable]);

  const behind = !reachable || waiting > 0;
  useEffect(() => {
    const timer = behind && setInterval(() => tryAgain(), RETRY_MS);
    return () => clearInterval(timer);
  }, [behind]);

  useEffect(() => {
    const timer =
      reachable && setTimeout(() => dispatch(fillCache()), FILL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, reachable, homeAsOf]);

  // Every mounted screen renders when the result changes, so `retry` keeps its identity.
  const retry = useLatestCallback(() => catchUp({asked: true, stuckToo: true}));
  return useMemo(() => ({...sync, retry}), [sync, retry]);
}
