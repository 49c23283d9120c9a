import {dateAfter} from '@sevabahi/rules/dates.js';
import {useSelector} from 'react-redux';
import {HOME_KEY, selectKept} from '../redux/slices/cache';
import {useRecord} from './useRead';

const useKeptHome = () => useSelector(state => selectKept(state, HOME_KEY));

/** Home's read, kept fresh while the calling screen is in view. */
export const useHome = () => useRecord('/me', {keep: true});

/** The signed-in employee as last loaded. Every screen past the first load can count on it. */
export const useMe = () => useKeptHome()?.data;

/** Today by the server's clock and time zone, whatever the phone is set to. */
export function useToday() {
  const {data, asOf} = useKeptHome();
  return dateAfter(data.localTime, Date.now() - asOf);
}
