import {Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';

const CHANNEL_ID = 'updates';

// The tray is an extra. Whatever goes wrong with it, the app's own list has everything.
const failed = () => false;

// On Android the library reads a notification's text as HTML.
const asPlainText = text =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`)
    : text;

async function prepare(channelName) {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.requestPermission();
}

// Displaying succeeds even when the phone then shows nothing.
async function isAllowed() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

/** The phone's notification tray. Create it as the app starts: a tap may be what started it. */
export function createTray() {
  const tappedIds = new Set();
  let session;
  let waitingTap;

  function tapped({id, data}) {
    // The tap that launches the app is reported twice: as an event, and as the initial notification.
    if (tappedIds.has(id)) {
      return;
    }
    tappedIds.add(id);
    waitingTap = {id, ...data};
    passTapOn();
  }
  function passTapOn() {
    if (session && waitingTap) {
      session.onTap(waitingTap);
      waitingTap = undefined;
    }
  }
  async function onEvent({type, detail}) {
    if (type === EventType.PRESS) {
      tapped(detail.notification);
    }
  }
  notifee.onBackgroundEvent(onEvent);

  async function show({id, userId, targetType, targetId}, {title, body}) {
    const shownFor = session;
    if (!(await isAllowed()) || session !== shownFor) {
      return false;
    }
    await notifee.displayNotification({
      id,
      title,
      body: asPlainText(body),
      data: {userId, targetType, targetId},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        importance: AndroidImportance.HIGH,
        showTimestamp: true,
      },
      ios: {sound: 'default'},
    });
    return true;
  }

  return {
    /** Asks for permission and passes taps on. What it gives back ends that, and empties the tray for the next user. */
    open({channelName, onTap}) {
      session = {onTap};
      const unsubscribe = notifee.onForegroundEvent(onEvent);
      prepare(channelName).catch(failed);
      passTapOn();
      notifee
        .getInitialNotification()
        .then(initial => initial && tapped(initial.notification), failed);
      return () => {
        session = undefined;
        unsubscribe();
        notifee.cancelDisplayedNotifications().catch(failed);
      };
    },
    /** Gives whether the phone showed it. */
    show: (notification, words) => show(notification, words).catch(failed),
  };
}
