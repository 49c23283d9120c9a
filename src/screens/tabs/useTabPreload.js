import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectWholeBook} from '../../redux/api/offlineReads';

const CACHED_TABS = ['ServiceBook', 'Leave'];
// Leaves time to draw the calling screen and to handle taps.
const PRELOAD_INTERVAL_MS = 500;

/** Renders the role's CACHED_TABS behind the calling tab, one at a time, so that a tap only has to show them. */
export function useTabPreload() {
  const navigation = useNavigation();
  const isBookCached = useSelector(state => Boolean(selectWholeBook(state)));
  const preloadedCount = useRef(0);
  useFocusEffect(
    useCallback(() => {
      if (!isBookCached) {
        return;
      }
      const {routeNames} = navigation.getState();
      const tabs = CACHED_TABS.filter(name => routeNames.includes(name));
      const timer = setInterval(() => {
        if (preloadedCount.current < tabs.length) {
          navigation.preload(tabs[preloadedCount.current]);
          preloadedCount.current += 1;
        } else {
          clearInterval(timer);
        }
      }, PRELOAD_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [navigation, isBookCached]),
  );
}
