import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {SAMPLE_PASSWORD} from '../../dev/samples/people.js';
import RoleTabs from '../../src/navigations/RoleTabs';
import {
  pressControl,
  renderApp,
  setUpSampleServer,
  typeText,
} from './support/renderApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const DISCARD_QUESTION = 'Discard what you typed?';
const server = setUpSampleServer();

const getNavigation = () => screen.UNSAFE_getByType(RoleTabs).props.navigation;
const getRouteName = () => getNavigation().getState().routes.at(-1).name;
const openScreen = (name, params) =>
  act(async () => getNavigation().navigate(name, params));

// An open Modal is a native dialog, which receives Back instead of the activity.
function pressAndroidBack() {
  const modal = screen.UNSAFE_queryByType('Modal');
  if (modal) {
    modal.props.onRequestClose();
  } else {
    DeviceEventEmitter.emit('hardwareBackPress');
  }
}

function swipeIosBack() {
  const {props} = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  if (props.gestureEnabled !== false) {
    const handleSwipe = props.preventNativeDismiss
      ? props.onNativeDismissCancelled
      : props.onDismissed;
    handleSwipe({nativeEvent: {dismissCount: 1}});
  }
}

const triggerSystemBack = () =>
  act(async () =>
    Platform.OS === 'ios' ? swipeIosBack() : pressAndroidBack(),
  );

afterEach(() => {
  jest.restoreAllMocks();
});

describe('a form that keeps no draft', () => {
  beforeEach(async () => {
    await renderApp(server, 'A101');
    await openScreen('ChangePassword');
  });

  test('closes on Back when nothing was typed', async () => {
    await triggerSystemBack();
    expect(getRouteName()).toBe('Tabs');
  });

  test('keeps its text after Back and Keep editing', async () => {
    await typeText('New password', 'half typed');
    await triggerSystemBack();
    await pressControl('Keep editing');
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      'half typed',
    );
  });

  test('closes after Back and Discard', async () => {
    await typeText('New password', 'half typed');
    await triggerSystemBack();
    await pressControl('Discard');
    expect(getRouteName()).toBe('Tabs');
  });

  test('asks on Back while its request is pending', async () => {
    await typeText('Current password', SAMPLE_PASSWORD);
    await typeText('New password', 'a new long password');
    let resolveResponse;
    const response = new Promise(resolve => {
      resolveResponse = resolve;
    });
    jest.spyOn(global, 'fetch').mockReturnValue(response);
    await pressControl('Save');
    await screen.findByRole('button', {name: 'Save', busy: true});
    await triggerSystemBack();
    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
    resolveResponse(new Response(null, {status: 503}));
  });
});

test('a saved form closes without asking', async () => {
  await renderApp(server, 'E402');
  await openScreen('ChangePassword');
  await typeText('Current password', SAMPLE_PASSWORD);
  await typeText('New password', 'a new long password');
  await pressControl('Save');
  await screen.findByText('Password changed');
  expect(getRouteName()).toBe('Tabs');
});

test('Back saves a queued form as a draft', async () => {
  await renderApp(server, 'E401');
  await openScreen('ComposeSubmission');
  await typeText('Subject', 'Arrears for October');
  await triggerSystemBack();
  await openScreen('Drafts');
  expect(await screen.findByText(/Arrears for October/)).toBeOnTheScreen();
});

async function openSecondPensionStep() {
  await renderApp(server, 'E404');
  await openScreen('PensionPapers');
  await pressControl('Next');
  await screen.findByText('Step 2 of 4');
}

async function openFinishedImport() {
  const {token} = await renderApp(server, 'A101');
  const response = await fetch(`${server.url}/admin/legacy-import`, {
    method: 'POST',
    headers: {authorization: `Bearer ${token}`, 'content-type': 'text/csv'},
    body: 'employeeCode,type,effectiveDate\nE401,other,2026-03-02',
  });
  const {id} = await response.json();
  await openScreen('ImportFile');
  await openScreen('ImportBatch', {id, stepped: true});
  await screen.findByText('Import finished');
}

if (Platform.OS === 'android') {
  test('Back goes to the previous step of the pension papers', async () => {
    await openSecondPensionStep();
    await triggerSystemBack();
    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });

  test('Back leaves the pension papers from the first step', async () => {
    await openSecondPensionStep();
    await triggerSystemBack();
    await triggerSystemBack();
    expect(getRouteName()).toBe('Tabs');
  });

  test('Back leaves a finished import without returning to its first step', async () => {
    await openFinishedImport();
    await triggerSystemBack();
    expect(getRouteName()).toBe('Tabs');
  });

  test('Back closes a sheet and leaves its form open', async () => {
    await renderApp(server, 'E401');
    await openScreen('ApplyLeave');
    await pressControl(/^From/);
    await screen.findByLabelText('Next month');
    await triggerSystemBack();
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Next month').length).toBe(0),
    );
    expect(getRouteName()).toBe('ApplyLeave');
  });

  test('a dialog keeps its remark after Back and Keep editing', async () => {
    await renderApp(server, 'O301');
    await openScreen('Inbox');
    await pressControl(/Earned leave/);
    await pressControl('Reject');
    await typeText('Remark', 'No certificate');
    await triggerSystemBack();
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Remark')).toHaveDisplayValue(
      'No certificate',
    );
  });
} else {
  test('a swipe does not leave the second step of the pension papers', async () => {
    await openSecondPensionStep();
    await triggerSystemBack();
    expect(getRouteName()).toBe('PensionPapers');
  });

  test('a swipe does not return a finished import to its first step', async () => {
    await openFinishedImport();
    await triggerSystemBack();
    expect(getRouteName()).toBe('ImportBatch');
  });
}
