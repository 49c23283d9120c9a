import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {signedOut} from '../../src/redux/slices/session';
import {settingChanged} from '../../src/redux/slices/settings';
import {eachWithHandset} from './support/Handset';

const FRAME_MS = 16;

const advanceOneFrame = () => jest.advanceTimersByTimeAsync(FRAME_MS);

let employee, phone;
eachWithHandset(fixtures => ({employee, phone} = fixtures));

/** Relaunches the app one frame from now, and returns the state that it restores. */
async function getRestoredState() {
  await advanceOneFrame();
  await phone.launch();
  return phone.store.getState();
}

test('a sign-in is stored within a frame', async () => {
  const {session} = await getRestoredState();
  expect(session.employeeId).toBe(employee.id);
});

test('the second of two quick setting changes is stored within a frame', async () => {
  phone.dispatch(settingChanged({language: 'hi'}));
  await advanceOneFrame();
  phone.dispatch(settingChanged({language: 'en'}));
  const {settings} = await getRestoredState();
  expect(settings.language).toBe('en');
});

test('a sign-out is stored after the phone’s clock is set back', async () => {
  await jest.runOnlyPendingTimersAsync();
  expect(phone.rows.get('sevabahi.session')).toContain(employee.id);
  jest.setSystemTime(Date.now() - HOUR_MS);
  phone.dispatch(signedOut());
  const {session} = await getRestoredState();
  expect(session.token).toBeNull();
});
