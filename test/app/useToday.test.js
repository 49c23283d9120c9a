import {configureStore} from '@reduxjs/toolkit';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {useToday} from '../../src/hooks/useMe';
import {HOME_KEY} from '../../src/redux/slices/cache';

jest.useFakeTimers();

/** The result of `useToday` when the phone's clock has changed by `offsetMs` since the server reported 7 January, 10:30. */
async function getTodayAfter(offsetMs) {
  const data = {today: '2027-01-07', localTime: '2027-01-07 10:30:00'};
  const state = {
    session: {employeeId: 'employee'},
    cache: {[HOME_KEY]: {ownerId: 'employee', asOf: Date.now(), data}},
  };
  const store = configureStore({reducer: () => state});
  jest.setSystemTime(Date.now() + offsetMs);
  const {result} = await renderHook(useToday, {
    wrapper: ({children}) => <Provider store={store}>{children}</Provider>,
  });
  return result.current;
}

test('today advances at the server’s midnight', async () => {
  expect(await getTodayAfter(13.5 * HOUR_MS)).toBe('2027-01-08');
});

test('today does not go back with the phone’s clock', async () => {
  expect(await getTodayAfter(-48 * HOUR_MS)).toBe('2027-01-07');
});
