import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {reads} from '../redux/api/reads';
import {cacheKeyOf, selectKept} from '../redux/slices/cache';

const FRESH_MS = 5000;

/** Shows what is at hand at once, and reads again behind it, but only while the screen is in view. */
function useCachedQuery(useQuery, url, {params, keep = false} = {}) {
  const request = {url, params, keep};
  const query = useQuery(url ? request : skipToken);
  const key = cacheKeyOf(request);
  const kept = useSelector(state => selectKept(state, key));
  const changedAt = useSelector(state => state.connection.changedAt);
  const focused = useIsFocused();
  const {
    currentData,
    isFetching,
    isUninitialized,
    startedTimeStamp,
    fulfilledTimeStamp,
    error,
    refetch,
  } = query;

  const refreshIfOlderThan = useEffectEvent(time => {
    if (focused && !isUninitialized && !isFetching && startedTimeStamp < time) {
      refetch();
    }
  });
  useEffect(
    () => refreshIfOlderThan(changedAt),
    [changedAt, focused, isFetching, key],
  );
  useEffect(() => refreshIfOlderThan(Date.now() - FRESH_MS), [focused, key]);

  return {
    query,
    data: currentData ?? kept?.data,
    asOf: currentData ? fulfilledTimeStamp : kept?.asOf,
    failure: isFetching ? undefined : error,
    refresh: refetch,
  };
}

/**
 * One record: {data, asOf, failure, refresh}. With `keep` it stays readable
 * offline and after a restart. A null `url` reads nothing.
 */
export function useRecord(url, options) {
  const {query, ...read} = useCachedQuery(reads.useRecordQuery, url, options);
  return read;
}

/** A paged list. Like `useRecord`, with the loaded items as `data`, plus `hasMore` and `loadMore`. */
export function useList(url, options) {
  const {query, data, ...read} = useCachedQuery(
    reads.useListInfiniteQuery,
    url,
    options,
  );
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  const hasMore = Boolean(data?.pages.at(-1).next);
  return {
    ...read,
    data: items,
    hasMore,
    loadMore() {
      if (!query.isFetching) {
        // Pages shown from the offline cache have to be read again before more can follow.
        return query.currentData
          ? query.hasNextPage && query.fetchNextPage()
          : hasMore && query.refetch();
      }
    },
  };
}
