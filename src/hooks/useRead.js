import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectBookView} from '../redux/api/offlineReads';
import {reads} from '../redux/api/reads';
import {cacheKeyOf, selectKept} from '../redux/slices/cache';
import {failedRefreshCounted} from '../redux/slices/connection';
import {isAtTop, usePaging} from './usePaging';

const FRESH_MS = 5000;

/** A time still in the future was noted before the phone's clock was set back, so it is the older. */
function cameBefore(first, second) {
  const now = Date.now();
  return first > now || (first < second && second <= now);
}

/** Of the {data, asOf} at hand, the newest. When no more can be loaded, a whole list is better than a newer part of it. */
function choose({live, kept, whole, failed}) {
  const newest = live ?? (!kept || whole?.asOf > kept.asOf ? whole : kept);
  return whole && failed && newest.data.pages.at(-1).next ? whole : newest;
}

// Without the request's status, so that starting a request renders no screen.
const selectFromResult = ({
  currentData,
  fulfilledTimeStamp,
  error,
  isFetching,
}) => ({
  currentData,
  fulfilledTimeStamp,
  error,
  failure: isFetching ? undefined : error,
});

/** Shows what is at hand at once, and reads again behind it, but only while the screen is in view. */
function useCachedQuery(
  endpoint,
  url,
  {params, keep = false, getRefetchOptions} = {},
) {
  const store = useStore();
  const dispatch = useDispatch();
  const request = {url, params, keep};
  const useQuery = endpoint.useQuery ?? endpoint.useInfiniteQuery;
  // Not `useIsFocused`, which would render the screen being left while the next one opens.
  const navigation = useNavigation();
  const key = cacheKeyOf(request);
  const kept = useSelector(state => selectKept(state, key));
  // A preloaded screen sends no request until it is opened, nor a cached one until it is drawn.
  const [isStarted, setIsStarted] = useState(
    () => navigation.isFocused() && !kept,
  );
  useFocusEffect(
    useCallback(() => startTransition(() => setIsStarted(true)), []),
  );
  const query = useQuery(url && isStarted ? request : skipToken, {
    selectFromResult,
  });
  const getQueryState = () => endpoint.select(request)(store.getState());
  const whole = useSelector(state => selectBookView(state, request));
  const changedAt = useSelector(state => state.connection.changedAt);
  const {currentData, fulfilledTimeStamp, error, failure} = query;

  const readAgain = background =>
    url &&
    dispatch(
      endpoint.initiate(
        {...request, background},
        {forceRefetch: true, subscribe: false, ...getRefetchOptions?.()},
      ),
    );
  const refreshIfOlderThan = useEffectEvent((time, {background}) => {
    const {startedTimeStamp, isUninitialized, isLoading} = getQueryState();
    const stale = [time, changedAt].some(instant =>
      cameBefore(startedTimeStamp, instant),
    );
    if (navigation.isFocused() && !isUninitialized && !isLoading && stale) {
      readAgain(background);
    }
  });
  // Coming to a screen is the user's doing. A change that happens under it is not.
  useEffect(() => {
    const refreshIfStale = () =>
      refreshIfOlderThan(Date.now() - FRESH_MS, {background: false});
    refreshIfStale();
    return navigation.addListener('focus', refreshIfStale);
  }, [navigation, key]);
  useEffect(
    () => refreshIfOlderThan(changedAt, {background: true}),
    [changedAt, fulfilledTimeStamp, failure],
  );

  const live = currentData && {
    data: currentData,
    asOf: fulfilledTimeStamp,
  };
  const shown = choose({live, kept, whole, failed: Boolean(error)});

  const outOfDate = Boolean(shown && failure && !failure.refused);
  useFocusEffect(
    useCallback(() => {
      if (outOfDate) {
        dispatch(failedRefreshCounted(1));
        return () => void dispatch(failedRefreshCounted(-1));
      }
    }, [dispatch, outOfDate]),
  );

  return {
    query,
    getQueryState,
    wholeList: whole?.data,
    read: {
      data: shown?.data,
      asOf: shown?.asOf,
      failure,
      refresh: () => readAgain(false),
    },
  };
}

/**
 * One record: {data, asOf, failure, refresh}. With `keep` it stays readable
 * offline and after a restart. A null `url` reads nothing.
 */
export function useRecord(url, options) {
  return useCachedQuery(reads.endpoints.record, url, options).read;
}

const flattenPages = list => list?.pages.flatMap(page => page.items);

/** `loadedItems`, then the items that follow them in `cachedItems`. */
function appendCachedItems(loadedItems, cachedItems) {
  const lastId = loadedItems.at(-1).id;
  const lastIndex = cachedItems.findIndex(({id}) => id === lastId);
  if (lastIndex === -1) {
    return loadedItems;
  }
  const loadedIds = new Set(loadedItems.map(({id}) => id));
  return loadedItems.concat(
    cachedItems.slice(lastIndex).filter(({id}) => !loadedIds.has(id)),
  );
}

/** A paged list. Like `useRecord`, with the items as `data`, plus `hasMore` and the functions of `usePaging`. */
export function useList(url, options) {
  // Null until the list for this `key` is scrolled.
  const firstVisibleIndexRef = useRef(null);
  const key = cacheKeyOf({url, ...options});
  useEffect(() => {
    firstVisibleIndexRef.current = null;
  }, [key]);
  const {query, getQueryState, wholeList, read} = useCachedQuery(
    reads.endpoints.list,
    url,
    {
      ...options,
      // Pages are requested one after another, so a list at its top drops all but the first.
      getRefetchOptions: () => ({
        refetchCachedPages: !isAtTop(firstVisibleIndexRef.current),
      }),
    },
  );
  const hasMore = Boolean(read.data?.pages.at(-1).next);
  const loadedItems = useMemo(() => flattenPages(read.data), [read.data]);
  // Otherwise the first page to arrive would cut short a list that was shown whole.
  const items = useMemo(
    () =>
      hasMore && wholeList
        ? appendCachedItems(loadedItems, flattenPages(wholeList))
        : loadedItems,
    [hasMore, loadedItems, wholeList],
  );
  const paging = usePaging({
    query,
    getQueryState,
    hasMore,
    loadedCount: loadedItems?.length ?? 0,
    firstVisibleIndexRef,
  });
  // The cached items complete the list, though later pages still load to update them.
  return {
    ...read,
    ...paging,
    data: items,
    hasMore: hasMore && items === loadedItems,
  };
}
