import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useCallback, useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectBookView} from '../redux/api/offlineReads';
import {reads} from '../redux/api/reads';
import {cacheKeyOf, selectKept} from '../redux/slices/cache';
import {failedRefreshCounted} from '../redux/slices/connection';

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

/** Shows what is at hand at once, and reads again behind it, but only while the screen is in view. */
function useCachedQuery(endpoint, url, {params, keep = false} = {}) {
  const dispatch = useDispatch();
  const request = {url, params, keep};
  const useQuery = endpoint.useQuery ?? endpoint.useInfiniteQuery;
  const query = useQuery(url ? request : skipToken);
  const key = cacheKeyOf(request);
  const kept = useSelector(state => selectKept(state, key));
  const whole = useSelector(state => selectBookView(state, request));
  const changedAt = useSelector(state => state.connection.changedAt);
  // Not `useIsFocused`, which would render the screen being left while the next one opens.
  const navigation = useNavigation();
  const {currentData, isFetching, isUninitialized, error} = query;

  const readAgain = background =>
    url &&
    dispatch(
      endpoint.initiate(
        {...request, background},
        {forceRefetch: true, subscribe: false},
      ),
    );
  const refreshIfOlderThan = useEffectEvent((time, {background}) => {
    const stale = [time, changedAt].some(instant =>
      cameBefore(query.startedTimeStamp, instant),
    );
    if (navigation.isFocused() && !isUninitialized && !isFetching && stale) {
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
    [changedAt, isFetching],
  );

  const live = currentData && {
    data: currentData,
    asOf: query.fulfilledTimeStamp,
  };
  const shown = choose({live, kept, whole, failed: Boolean(error)});
  const failure = isFetching ? undefined : error;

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
    data: shown?.data,
    asOf: shown?.asOf,
    failure,
    refresh: () => readAgain(false),
  };
}

/**
 * One record: {data, asOf, failure, refresh}. With `keep` it stays readable
 * offline and after a restart. A null `url` reads nothing.
 */
export function useRecord(url, options) {
  const {query, ...read} = useCachedQuery(reads.endpoints.record, url, options);
  return read;
}

/** A paged list. Like `useRecord`, with the loaded items as `data`, plus `hasMore` and `loadMore`. */
export function useList(url, options) {
  const {query, data, ...read} = useCachedQuery(
    reads.endpoints.list,
    url,
    options,
  );
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  const hasMore = Boolean(data?.pages.at(-1).next);

  // A list reports its end only once, so a call made during a refresh runs after it.
  const isRefreshing = query.isFetching && !query.isFetchingNextPage;
  const isLoadDeferred = useRef(false);
  function loadMore() {
    isLoadDeferred.current = hasMore && isRefreshing;
    if (hasMore && !query.isFetching) {
      // Pages shown from the offline cache have to be read again before more can follow.
      return query.currentData ? query.fetchNextPage() : query.refetch();
    }
  }
  const runDeferredLoad = useEffectEvent(() => {
    if (isLoadDeferred.current && !read.failure) {
      loadMore();
    }
  });
  useEffect(() => runDeferredLoad(), [isRefreshing]);

  return {...read, data: items, hasMore, loadMore};
}
