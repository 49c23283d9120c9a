import {fork} from 'node:child_process';
import {once} from 'node:events';
import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import App from '../../../App';
import {SAMPLE_PASSWORD} from '../../../dev/samples/people.js';
import {reads} from '../../../src/redux/api/reads';

configure({asyncUtilTimeout: 60_000});

/** Runs the real server, with the sample department, for the tests of one file. */
export function setUpSampleServer() {
  const server = {};
  let exited;
  beforeAll(async () => {
    server.process = fork('test/support/sampleServer.js');
    exited = once(server.process, 'exit');
    const [{url}] = await Promise.race([
      once(server.process, 'message'),
      exited,
    ]);
    expect(url).toBeDefined();
    server.url = url;
  });
  afterAll(async () => {
    server.process.disconnect();
    await exited;
  });
  return server;
}

export const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, {name, disabled: false});
  fireEvent.press(controls.at(-1));
}

export async function signIn(server, employeeCode) {
  const sms = once(server.process, 'message');
  await typeText('Employee code', employeeCode);
  await typeText('Password', SAMPLE_PASSWORD);
  await pressControl('Sign in');
  await screen.findByLabelText('One-time code');
  await typeText('One-time code', (await sms)[0].text.slice(0, 6));
  await pressControl('Verify');
  await screen.findByText('Namaste');
}

function createStubServices(serverUrl) {
  const subscribe = () => () => {};
  const resolveNull = async () => null;
  const resolveEmptyList = async () => [];
  return {
    serverUrl,
    storage: {
      getAllKeys: resolveEmptyList,
      getItem: resolveNull,
      setItem: resolveNull,
      removeItem: resolveNull,
    },
    files: {
      stagedIds: resolveEmptyList,
      discard: resolveNull,
      clearDownloads: resolveNull,
    },
    connectivity: {subscribe},
    locale: {languages: () => ['en']},
    notifier: {register: subscribe, onMessage: subscribe},
  };
}

let store;

// Unmounting starts a ten-minute expiry timer for each cached read, which would keep Jest from exiting.
afterEach(() => {
  cleanup();
  store?.dispatch(reads.util.resetApiState());
});

/** Renders the whole app against `server`, signs in as `employeeCode`, and returns the session. */
export async function renderApp(server, employeeCode) {
  // The server responds outside any act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={createStubServices(server.url)} />);
  store = screen.UNSAFE_getByType(Provider).props.store;
  await signIn(server, employeeCode);
  return store.getState().session;
}
