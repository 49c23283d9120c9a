import {fork} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {AppRegistry, NativeModules, Platform} from 'react-native';
import appSettings from '../../app.json';
import {SAMPLE_PASSWORD} from '../../dev/samples/people.js';
import {releaseServerUrl} from '../../src/services/serverUrl';
import {nativeBlobUtil, nativeFs} from './support/nativeFiles';

configure({asyncUtilTimeout: 60_000});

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

let server;
let exited;
beforeAll(async () => {
  server = fork('test/support/sampleServer.js');
  exited = once(server, 'exit');
  const [{url}] = await Promise.race([once(server, 'message'), exited]);
  expect(url).toBeDefined();
  // Stands in for the network: the release's address leads to the local server.
  const localFetch = global.fetch;
  global.fetch = async request => {
    const {method, headers, signal} = request;
    expect(request.url.startsWith(appSettings.serverUrl)).toBe(true);
    return localFetch(url + request.url.slice(appSettings.serverUrl.length), {
      method,
      headers,
      signal,
      body: (await request.text()) || undefined,
    });
  };
});
afterAll(async () => {
  server.disconnect();
  await exited;
  rmSync(folder, {recursive: true});
});

const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name, role = 'button') =>
  fireEvent.press(
    (await screen.findAllByRole(role, {name, disabled: false})).at(-1),
  );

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

  const sms = once(server, 'message');
  await type('Employee code', 'E401');
  await type('Password', SAMPLE_PASSWORD);
  await press('Sign in');
  await screen.findByLabelText('One-time code');
  await type('One-time code', (await sms)[0].text.slice(0, 6));
  await press('Verify');
  expect(await screen.findByText('Sunita Sharma')).toBeOnTheScreen();

  await press('Apply for leave');
  await press(/^Leave type/);
  await press(/^Earned leave/, 'radio');
  await press(/^From/);
  await press('18 Jan 2027', 'checkbox');
  await press('20 Jan 2027', 'checkbox');
  await press('Done');
  await type('Reason', 'Family function');
  await press('Submit');
  expect(await screen.findByText('3 reserved')).toBeOnTheScreen();

  await press('Profile');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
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
