import {dateAfter} from '@sevabahi/rules/dates.js';
import isEqual from 'react-fast-compare';
import {useSelector, useStore} from 'react-redux';
import {HOME_KEY, selectKept} from '../redux/slices/cache';
import {useRecord} from './useRead';

const selectMe = state => selectKept(state, HOME_KEY)?.data;

// `localTime` differs in every response, and would render every mounted screen again.
const isEqualExceptTime = (previous, next) =>
  previous === next ||
  isEqual({...previous, localTime: null}, {...next, localTime: null});

/** Home's read, kept fresh while the calling screen is in view. */
export const useHome = () => useRecord('/me', {keep: true});

/** The signed-in employee as last loaded. Every screen past the first load can count on it. */
export const useMe = () => useSelector(selectMe, isEqualExceptTime);

/** Today by the server's clock and time zone, whatever the phone is set to. */
export function useToday() {
  const store = useStore();
  // Subscribes to the date alone, since the time differs in every response.
  useSelector(state => selectMe(state)?.today);
  const {data, asOf} = selectKept(store.getState(), HOME_KEY);
  // `asOf` is in the future once the phone's clock has been set back.
  return dateAfter(data.localTime, Math.max(0, Date.now() - asOf));
}
