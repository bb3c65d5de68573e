import type { ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { colors, spacing } from '../themes';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { QueryContent } from './QueryContent';

/** The result of `useApiList`. */
interface ListQuery<Item> {
  data: unknown;
  items: readonly Item[];
  error: unknown;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  loadNextPage: () => void;
  refetch: (options?: { throwOnError: boolean }) => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: ListQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  header,
  emptyState,
}: PagedListProps<Item>) {
  const refresh = useAsyncAction(() => query.refetch({ throwOnError: true }));

  function renderFooter() {
    if (query.isFetchingNextPage) return <LoadingState />;
    return query.isFetchNextPageError ? (
      <ErrorState error={query.error} onRetry={query.loadNextPage} />
    ) : null;
  }

  return (
    <FlatList
      data={query.items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.item}
      ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      ListFooterComponent={renderFooter()}
      // After a failure only the retry button loads the page, or the footer's resizing would loop.
      onEndReached={query.isFetchNextPageError ? undefined : query.loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.runAction}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingVertical: spacing.small },
  item: { gap: spacing.gap, paddingBottom: spacing.gap },
});
