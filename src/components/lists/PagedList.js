import {FlashList} from '@shopify/flash-list';
import {useTheme} from '@shopify/restyle';
import {useCallback, useRef} from 'react';
import {useText} from '../../translations/useText';
import {Box} from '../basics';
import {hasData, Pending} from '../layout/Loaded';
import {usePullToRefresh} from '../layout/usePullToRefresh';
import EmptyState from './EmptyState';
import {useDrawDistance} from './useDrawDistance';

// Room for the plus button, so that it never hides the last card.
const END_SPACE = 88;
// With scroll anchoring, a record added at the top would be out of view.
const NO_SCROLL_ANCHORING = {disabled: true};
// A screen of cards in one layout pass, instead of two cards in each.
const INITIAL_BATCH = {initialDrawBatchSize: 6};
const NO_ITEMS = [];

const getItemKey = (item, index) => String(item.id ?? index);

/**
 * A screen's one list, in every state. `list` comes from `useList`; `empty` is an
 * EmptyState's props. Give `onClearFilter` while a filter or a search is on.
 * Rows are recycled, so a component with state in a row needs its item's id as `key`.
 */
export default function PagedList({
  list,
  renderItem,
  header,
  empty,
  onClearFilter,
  gap = 'm',
}) {
  const {t} = useText();
  const {spacing} = useTheme();
  const listRef = useRef(null);
  const refreshControl = usePullToRefresh(list.refresh);
  const drawDistance = useDrawDistance();
  const Separator = useCallback(() => <Box pt={gap} />, [gap]);
  const renderRow = useCallback(
    ({item, index}) => renderItem(item, index),
    [renderItem],
  );
  const loaded = hasData(list);
  const emptyState = onClearFilter
    ? {
        text: t('common.nothingMatches'),
        action: t('common.clearFilter'),
        onPress: onClearFilter,
      }
    : empty;
  function reportScrollPosition() {
    // A scroll event can arrive after the list has unmounted.
    if (listRef.current) {
      list.onScrollToIndex?.(listRef.current.getFirstVisibleIndex());
    }
  }
  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={loaded ? list.data : NO_ITEMS}
      keyExtractor={getItemKey}
      renderItem={renderRow}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        header ? (
          <Box gap="m" pb={gap}>
            {header}
          </Box>
        ) : null
      }
      ListEmptyComponent={
        loaded ? (
          emptyState && <EmptyState {...emptyState} />
        ) : (
          <Pending read={list} />
        )
      }
      ListFooterComponent={
        loaded && list.hasMore ? (
          <Pending read={{failure: list.failure, refresh: list.loadMore}} />
        ) : null
      }
      ListFooterComponentStyle={{paddingTop: spacing[gap]}}
      onEndReached={list.loadMore}
      onEndReachedThreshold={3}
      onScroll={reportScrollPosition}
      overrideProps={INITIAL_BATCH}
      drawDistance={drawDistance}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        padding: spacing.l,
        paddingBottom: END_SPACE,
      }}
    />
  );
}
