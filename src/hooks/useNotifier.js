import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../providers/services';
import {recordsChanged} from '../redux/slices/connection';
import {describeNotification} from '../translations/describeNotification';

// Not through `callServer`: a held call that is cut says nothing about whether the server is in reach.
const quietCall =
  request =>
  (dispatch, getState, {http}) =>
    http(request);

/** Registers the Notifier for this session. Each message marks what is on screen as stale, then goes to `onMessage`. */
export function useNotifier(onMessage) {
  const dispatch = useDispatch();
  const {notifier} = useServices();
  const {t} = useTranslation();
  const {token, employeeId} = useSelector(state => state.session);

  const receive = useEffectEvent(message => {
    // The tray can outlast a session, on a phone that people share.
    if (message.notification.userId === employeeId) {
      dispatch(recordsChanged());
      onMessage(message);
    }
  });
  const describe = useEffectEvent(notification => ({
    title: t('appName'),
    body: describeNotification(t, notification),
  }));
  const nameChannel = useEffectEvent(() => t('notifications.channel'));

  useEffect(() => {
    const unsubscribe = notifier.onMessage(message => receive(message));
    const unregister = notifier.register({
      request: request => dispatch(quietCall(request)),
      describe: notification => describe(notification),
      channelName: nameChannel(),
    });
    return () => {
      unregister();
      unsubscribe();
    };
  }, [dispatch, notifier, token]);
}
