// The library's own JavaScript runs here. Only its native half is stood in for,
// with the answers that its Android and iOS sources give.
const [NOT_ASKED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];
const EVENT = 'app.notifee.notification-event';

const TARGET = {userId: 'u1', targetType: 'submission', targetId: 's1'};
const NOTIFICATION = {id: 'n1', ...TARGET, read: false, textValues: {}};
const IN_TRAY = {id: 'n1', data: TARGET};
const WORDS = {title: 'Sevabahi', body: 'Asha <Rao> & Co replied'};

const settle = () => new Promise(resolve => setTimeout(resolve));

function startOn(os, answers) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;
  const settings = async () => ({authorizationStatus: AUTHORIZED, [os]: {}});
  const native = {
    getConstants: () => ({ANDROID_API_LEVEL: 35}),
    addListener() {},
    removeListeners() {},
    createChannel: jest.fn(async () => null),
    isChannelBlocked: async () => false,
    requestPermission: jest.fn(settings),
    getNotificationSettings: settings,
    getInitialNotification: async () => null,
    displayNotification: jest.fn(async () => null),
    cancelDisplayedNotifications: jest.fn(async () => null),
    ...answers,
  };
  NativeModules.NotifeeApiModule = native;
  const tasks = {};
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provide) => (tasks[name] = provide));

  const tray = require('../../src/services/device/tray').createTray();
  const onTap = jest.fn();
  const eventOf = type => ({type, detail: {notification: IN_TRAY}});
  return {
    native,
    onTap,
    open: () => tray.open({channelName: 'Updates', onTap}),
    show: () => tray.show(NOTIFICATION, WORDS),
    inForeground: type => DeviceEventEmitter.emit(EVENT, eventOf(type)),
    inBackground: type =>
      os === 'android'
        ? tasks[EVENT]()(eventOf(type))
        : DeviceEventEmitter.emit(`${EVENT}-background`, eventOf(type)),
  };
}

describe.each(['android', 'ios'])('on %s', os => {
  test('it asks for permission, and shows a notification as plain text', async () => {
    const {native, open, show} = startOn(os);
    open();
    await settle();
    expect(native.requestPermission).toHaveBeenCalledTimes(1);
    expect(await show()).toBe(true);
    expect(native.displayNotification.mock.calls[0][0]).toMatchObject({
      ...IN_TRAY,
      ...(os === 'ios'
        ? WORDS
        : {
            body: 'Asha &#60;Rao&#62; &#38; Co replied',
            android: {channelId: native.createChannel.mock.calls[0][0].id},
          }),
    });
  });

  test.each([DENIED, NOT_ASKED])(
    'with permission %i it leaves showing to the app',
    async authorizationStatus => {
      const {open, show} = startOn(os, {
        requestPermission: async () => ({authorizationStatus}),
        getNotificationSettings: async () => ({authorizationStatus}),
      });
      open();
      expect(await show()).toBe(false);
    },
  );

  test('a failure of the library leaves showing to the app', async () => {
    const fail = () => Promise.reject(new Error('Native failure'));
    const {open, show} = startOn(os, {
      requestPermission: fail,
      getInitialNotification: fail,
      displayNotification: fail,
    });
    open();
    expect(await show()).toBe(false);
  });

  test('only a press is a tap', () => {
    const {open, onTap, inForeground} = startOn(os);
    open();
    [DELIVERED, DISMISSED].forEach(inForeground);
    expect(onTap).not.toHaveBeenCalled();
    inForeground(PRESS);
    expect(onTap.mock.calls).toEqual([[{id: 'n1', ...TARGET}]]);
  });

  test('the tap that launched the app counts once, however often it is reported', async () => {
    const {open, onTap, inForeground} = startOn(os, {
      getInitialNotification: async () => ({notification: IN_TRAY}),
    });
    const close = open();
    await settle();
    expect(onTap).toHaveBeenCalledTimes(1);
    inForeground(PRESS);
    close();
    open();
    await settle();
    expect(onTap).toHaveBeenCalledTimes(1);
  });

  test('a tap in the background waits until the app is listening', async () => {
    const {open, onTap, inBackground} = startOn(os);
    open()();
    await inBackground(PRESS);
    expect(onTap).not.toHaveBeenCalled();
    open();
    expect(onTap).toHaveBeenCalledTimes(1);
  });

  test('the end of a session empties the tray, and stops one on its way there', async () => {
    const {native, open, show} = startOn(os);
    const close = open();
    const showing = show();
    close();
    expect(await showing).toBe(false);
    expect(native.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
  });
});

test('a channel switched off in Android’s settings leaves showing to the app', async () => {
  const {open, show} = startOn('android', {isChannelBlocked: async () => true});
  open();
  expect(await show()).toBe(false);
});
