import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectWholeBook} from '../../redux/api/offlineReads';

const ROUTE_NAME = 'ServiceBook';
// Long enough for the calling screen to be drawn first.
const PRELOAD_DELAY_MS = 500;

/** Renders the Service Book tab from the offline cache behind the calling tab, so that a tap only has to show it. */
export function useServiceBookPreload() {
  const navigation = useNavigation();
  const isBookCached = useSelector(state => Boolean(selectWholeBook(state)));
  const isPreloaded = useRef(false);
  useFocusEffect(
    useCallback(() => {
      const hasTab = navigation.getState().routeNames.includes(ROUTE_NAME);
      if (hasTab && isBookCached && !isPreloaded.current) {
        const timer = setTimeout(() => {
          isPreloaded.current = true;
          navigation.preload(ROUTE_NAME);
        }, PRELOAD_DELAY_MS);
        return () => clearTimeout(timer);
      }
    }, [navigation, isBookCached]),
  );
}
