import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../config/theme';
import { Divider } from './Divider';
import { ErrorBanner } from './ErrorBanner';
import { PullToRefresh } from './PullToRefresh';
import { QueryContent } from './QueryContent';
import { Skeleton } from './Skeleton';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Replaces the query's items, to leave some out. */
  items?: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
  skeletonCardHeight?: number;
  onRefresh?(): Promise<unknown>;
}

/** A list that loads pages as it scrolls, with its loading, retry and empty states. */
export function PagedList<Item>({
  query,
  items = query.data,
  getKey,
  renderItem,
  header,
  emptyState,
  skeletonCardHeight,
  onRefresh = query.refetch,
}: PagedListProps<Item>) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      // New items arrive at the top, where they should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {query.isRefetchError && <ErrorBanner error={query.error} onRetry={query.refetch} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <View style={[styles.padded, styles.empty]}>
          <QueryContent query={query} skeleton={<Skeleton cardHeight={skeletonCardHeight} />}>
            {() => emptyState}
          </QueryContent>
        </View>
      }
      ListFooterComponent={
        <View style={styles.padded}>
          {query.isFetchingNextPage && <Skeleton rowCount={1} cardHeight={skeletonCardHeight} />}
          {query.isFetchNextPageError && <ErrorBanner error={query.error} onRetry={loadNextPage} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.pageMargin },
  header: { gap: 12 },
  empty: { flexGrow: 1 },
  padded: { paddingVertical: 12 },
});
