import {useCallback, useEffect, useRef} from 'react';

// On slow 3G a page takes 3 s, in which a fling passes about this many rows.
const PREFETCH_ROW_COUNT = 80;
// A list that is opened but hardly scrolled spends no data on another page.
const PREFETCH_START_INDEX = 5;

/**
 * Returns a stable `onViewableItemsChanged` that loads the next page of `list` early.
 * `onEndReached` waits until the last row is rendered, which is too late on a slow link.
 */
export function usePagePrefetch(list) {
  const listRef = useRef(list);
  useEffect(() => {
    listRef.current = list;
  });
  return useCallback(({viewableItems}) => {
    const {data, hasMore, failure, loadMore} = listRef.current;
    const firstIndex = viewableItems[0]?.index ?? 0;
    if (
      hasMore &&
      !failure &&
      firstIndex >=
        Math.max(PREFETCH_START_INDEX, data.length - PREFETCH_ROW_COUNT)
    ) {
      loadMore();
    }
  }, []);
}
