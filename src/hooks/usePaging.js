import {useEffect, useEffectEvent, useRef} from 'react';

// On slow 3G a page takes 3 s, in which a fling passes about this many rows.
const PREFETCH_ROW_COUNT = 80;
// A list that is opened but hardly scrolled spends no data on later pages.
const SCROLLED_ROW_COUNT = 2;
// Keeps a request's work out of the frames that draw the page before it.
const NEXT_REQUEST_DELAY_MS = 100;

export const isAtTop = firstVisibleIndex =>
  firstVisibleIndex !== null && firstVisibleIndex < SCROLLED_ROW_COUNT;

/**
 * Returns `loadMore`, and an `onScrollToIndex` that prefetches. `query` is the
 * list's infinite query, whose pages hold `loadedCount` items. `onEndReached`
 * alone would ask too late on a slow link.
 */
export function usePaging({
  query,
  getQueryState,
  hasMore,
  loadedCount,
  firstVisibleIndexRef,
}) {
  // A list reports its end only once, so a call made during a refresh runs after it.
  const isLoadDeferred = useRef(false);
  function loadMore() {
    const {isUninitialized, isLoading, isFetchingNextPage} = getQueryState();
    isLoadDeferred.current = hasMore && isLoading && !isFetchingNextPage;
    if (hasMore && !isLoading && !isUninitialized) {
      // Pages shown from the offline cache have to be read again before more can follow.
      return query.currentData ? query.fetchNextPage() : query.refetch();
    }
  }

  function loadMoreIfNeeded() {
    const prefetchIndex = Math.max(
      SCROLLED_ROW_COUNT,
      loadedCount - PREFETCH_ROW_COUNT,
    );
    const isNeeded =
      isLoadDeferred.current || firstVisibleIndexRef.current >= prefetchIndex;
    if (isNeeded && !query.failure) {
      loadMore();
    }
  }
  const onFulfilled = useEffectEvent(loadMoreIfNeeded);
  useEffect(() => {
    const timer = setTimeout(() => onFulfilled(), NEXT_REQUEST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query.fulfilledTimeStamp]);

  function onScrollToIndex(firstVisibleIndex) {
    firstVisibleIndexRef.current = firstVisibleIndex;
    loadMoreIfNeeded();
  }

  return {loadMore, onScrollToIndex};
}
