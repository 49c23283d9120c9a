import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules, Platform} from 'react-native';
import appSettings from '../../app.json';
import {releaseServerUrl} from '../../src/services/serverUrl';
import {nativeBlobUtil, nativeFs} from './support/nativeFiles';
import {
  pressControl,
  setUpSampleServer,
  signIn,
  typeText,
} from './support/renderApp';

const folder = mkdtempSync(join(tmpdir(), 'sevabahi-'));
const folders = {documents: folder, caches: folder};
const stored = new Map();
const emitter = {
  getConstants: () => ({}),
  addListener() {},
  removeListeners() {},
};
const nothing = async () => null;
const refused = async () => ({authorizationStatus: 0, [Platform.OS]: {}});

// Only the libraries' native halves are replaced.
Object.assign(NativeModules, {
  NotifeeApiModule: {
    ...emitter,
    createChannel: nothing,
    requestPermission: refused,
    getNotificationSettings: refused,
    getInitialNotification: nothing,
    cancelDisplayedNotifications: nothing,
  },
  ReactNativeBlobUtil: nativeBlobUtil(folders, () => {}, Platform.OS),
  ReactNativeFs: nativeFs(folders),
  RNAsyncStorage: {
    getKeys: async () => [...stored.keys()],
    getValues: async (_, keys) =>
      keys.map(key => ({key, value: stored.get(key) ?? null})),
    setValues: async (_, [{key, value}]) => stored.set(key, value),
    removeValues: async (_, [key]) => stored.delete(key),
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  },
  RNDocumentPicker: {},
  RNDocumentViewer: {},
  RNLocalize: {getLocales: () => [{languageCode: 'en'}]},
  RNShare: emitter,
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const server = setUpSampleServer();
beforeAll(() => {
  // Stands in for the network: the release's address leads to the local server.
  const localFetch = global.fetch;
  global.fetch = async request => {
    const {method, headers, signal} = request;
    expect(request.url.startsWith(appSettings.serverUrl)).toBe(true);
    return localFetch(
      server.url + request.url.slice(appSettings.serverUrl.length),
      {
        method,
        headers,
        signal,
        body: (await request.text()) || undefined,
      },
    );
  };
});
afterAll(() => {
  rmSync(folder, {recursive: true});
});

test(`the release entry starts as ${Platform.OS}, signs in and applies for leave`, async () => {
  // A real server answers in its own time, outside any act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const complaints = ['warn', 'error'].map(level =>
    jest.spyOn(console, level).mockImplementation(),
  );
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, provideRoot] = register.mock.calls[0];
  expect(name).toBe('Sevabahi');
  const Root = provideRoot();
  render(<Root />);

  await signIn(server, 'E401');
  expect(await screen.findByText('Sunita Sharma')).toBeOnTheScreen();

  await pressControl('Apply for leave');
  await pressControl(/^Leave type/);
  await pressControl(/^Earned leave/, 'radio');
  await pressControl(/^From/);
  await pressControl('18 Jan 2027', 'checkbox');
  await pressControl('20 Jan 2027', 'checkbox');
  await pressControl('Done');
  await typeText('Reason', 'Family function');
  await pressControl('Submit');
  await pressControl('Back');
  expect(await screen.findByText('3 reserved')).toBeOnTheScreen();

  await pressControl('Profile');
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  expect(await screen.findByLabelText('Employee code')).toBeOnTheScreen();
  // react-native-modal still calls InteractionManager, which React Native warns of.
  expect(
    complaints
      .flatMap(spy => spy.mock.calls)
      .filter(([text]) => !/^InteractionManager/.test(text)),
  ).toEqual([]);
});

test('a release accepts only an https address', () => {
  expect(releaseServerUrl('https://hr.example/api/')).toBe(
    'https://hr.example/api',
  );
  expect(() => releaseServerUrl('http://hr.example')).toThrow('https://');
});
