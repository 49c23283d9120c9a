import {AppState} from 'react-native';
import {createDeviceNotifier} from '../../src/services/device/notifier';

jest.mock('../../src/services/device/tray', () => ({
  createTray: () => ({open: () => () => {}}),
}));
jest.useFakeTimers();

function listenWith(answer) {
  const request = jest.fn(answer);
  const unsubscribe = jest.fn();
  const connectivity = {subscribe: jest.fn(() => unsubscribe)};
  const stop = createDeviceNotifier(connectivity).register({request});
  return {
    stop,
    unsubscribe,
    setConnected: connectivity.subscribe.mock.lastCall[0],
    setAppState: AppState.addEventListener.mock.lastCall[1],
    async callsAfter(ms) {
      await jest.advanceTimersByTimeAsync(ms);
      return request.mock.calls.length;
    },
  };
}

const heldUntilCut = ({signal}) =>
  new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject({code: 'offline'})),
  );

test('the held call is renewed when the network or the app comes back, and only then', async () => {
  const phone = listenWith(heldUntilCut);
  // netinfo reports at once on subscribing, and again whenever the signal changes.
  [true, true, false].forEach(phone.setConnected);
  phone.setAppState('background');
  expect(await phone.callsAfter(0)).toBe(1);
  phone.setConnected(true);
  expect(await phone.callsAfter(0)).toBe(2);
  phone.setAppState('active');
  expect(await phone.callsAfter(0)).toBe(3);

  phone.stop();
  expect(await phone.callsAfter(60_000)).toBe(3);
  expect(phone.unsubscribe).toHaveBeenCalled();
});

test('a server that stays down is tried every 15 to 30 seconds', async () => {
  const phone = listenWith(() => Promise.reject({code: 'unavailable'}));
  const early = await phone.callsAfter(60_000);
  const inTenMinutes = (await phone.callsAfter(600_000)) - early;
  phone.stop();
  expect(inTenMinutes).toBeGreaterThanOrEqual(20);
  expect(inTenMinutes).toBeLessThanOrEqual(40);
});
