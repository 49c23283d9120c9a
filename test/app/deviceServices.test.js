import {DeviceEventEmitter, NativeModules} from 'react-native';

// These two have tests of their own.
jest.mock('../../src/services/device/files', () => ({}));
jest.mock('../../src/services/device/notifier', () => ({
  createDeviceNotifier() {},
}));

const rows = new Map();
// As on iOS, which leaves reachability for the library to probe.
const network = isConnected => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  details: {},
});
Object.assign(NativeModules, {
  RNCNetInfo: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({...network(null), type: 'unknown'}),
  },
  RNLocalize: {
    getLocales: () => [
      {
        languageCode: 'hi',
        countryCode: 'IN',
        languageTag: 'hi-IN',
        isRTL: false,
      },
      {
        languageCode: 'en',
        countryCode: 'IN',
        languageTag: 'en-IN',
        isRTL: false,
      },
    ],
  },
  RNAsyncStorage: {
    getKeys: async () => [...rows.keys()],
    getValues: async (_, keys) =>
      keys.map(key => ({key, value: rows.get(key) ?? null})),
    setValues: async (_, [{key, value}]) => rows.set(key, value),
    removeValues: async (_, [key]) => rows.delete(key),
  },
});
const services = require('../../src/services/device').createDeviceServices(
  'http://127.0.0.1:9',
);

test('connectivity takes an unknown network and an intranet as connected, and probes no host', async () => {
  const probe = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('No probe is expected'));
  const heard = [];
  const unsubscribe = services.connectivity.subscribe(connected =>
    heard.push(connected),
  );
  const change = state => {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    return heard.at(-1);
  };
  await new Promise(setImmediate);
  expect(heard.at(-1)).toBe(true);
  expect(change(network(false))).toBe(false);
  expect(change({...network(true), isInternetReachable: false})).toBe(true);
  expect(change(network(true))).toBe(true);
  unsubscribe();
  expect(change(network(false))).toBe(true);
  expect(probe).not.toHaveBeenCalled();
});

test('storage has the four calls that the store makes', async () => {
  const {storage} = services;
  expect(await storage.getItem('a')).toBeNull();
  await storage.setItem('a', 'वेतन');
  expect(await storage.getItem('a')).toBe('वेतन');
  expect(await storage.getAllKeys()).toEqual(['a']);
  await storage.removeItem('a');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('the phone’s languages come most preferred first', () => {
  expect(services.locale.languages()).toEqual(['hi', 'en']);
});
