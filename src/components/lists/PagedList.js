import {useTheme} from '@shopify/restyle';
import {FlatList} from 'react-native';
import {useText} from '../../translations/useText';
import {Box} from '../basics';
import {hasData, Pending} from '../layout/Loaded';
import {usePullToRefresh} from '../layout/usePullToRefresh';
import EmptyState from './EmptyState';
import {usePagePrefetch} from './usePagePrefetch';

// Room for the plus button, so that it never hides the last card.
const END_SPACE = 88;

/**
 * A screen's one list, in every state. `list` comes from `useList`; `empty` is an
 * EmptyState's props. Give `onClearFilter` while a filter or a search is on.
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
  const refreshControl = usePullToRefresh(list.refresh);
  const prefetchNextPage = usePagePrefetch(list);
  const loaded = hasData(list);
  const emptyState = onClearFilter
    ? {
        text: t('common.nothingMatches'),
        action: t('common.clearFilter'),
        onPress: onClearFilter,
      }
    : empty;
  return (
    <FlatList
      tabIndex={0}
      data={loaded ? list.data : []}
      renderItem={({item, index}) => renderItem(item, index)}
      ListHeaderComponent={header ? <Box gap="m">{header}</Box> : null}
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
      onEndReached={list.loadMore}
      onEndReachedThreshold={3}
      onViewableItemsChanged={prefetchNextPage}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={9}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing[gap],
        padding: spacing.l,
        paddingBottom: END_SPACE,
      }}
    />
  );
}
