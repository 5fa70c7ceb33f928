import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { spacing } from '@/theme';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column } from './Layout';
import { QueryFallback } from './QueryContent';
import { getVisibleData, type QueryState } from './queryState';
import { contentPadding, useRefreshControl } from './ScrollContent';
import type { SkeletonProps } from './Skeleton';
import { StaleNotice, useIsStale } from './StaleNotice';

interface QueryListProps<Item> {
  query: QueryState<unknown>;
  /** The query's data, or rows derived from it. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  /** Rows are recycled, so give a row that holds state a `key`. */
  renderItem: (item: Item) => ReactNode;
  /** Tells headers from rows, so that each is recycled as its own kind. */
  getItemType?: (item: Item) => string;
  empty: EmptyStateProps;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: SkeletonProps;
  gap?: number;
}

/** The virtualized body of a screen that shows a list, with paging and every state. */
export function QueryList<Item>({
  query,
  items,
  getKey,
  renderItem,
  getItemType,
  empty,
  header,
  footer,
  skeleton,
  gap = spacing.cardGap,
}: QueryListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const hasData = getVisibleData(query) !== undefined;
  const isStale = useIsStale(query) && hasData;

  /** Waits for a refetch in progress, because cancelling it would leave the loaded pages stale. */
  async function loadNextPage(): Promise<void> {
    const options = { cancelRefetch: false };
    if (query.isFetching) await query.fetchNextPage?.(options);
    await query.fetchNextPage?.(options);
  }

  return (
    <FlashList
      tabIndex={0}
      data={hasData ? items : []}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: gap }}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        <Column style={(isStale || !!header) && styles.header}>
          {isStale && <StaleNotice query={query} />}
          {header}
        </Column>
      }
      ListEmptyComponent={
        hasData ? (
          <EmptyState {...empty} />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={
        <Column>
          {query.hasNextPage && query.isFetching ? (
            <ActivityIndicator aria-label={t('common.loading')} />
          ) : (
            footer
          )}
        </Column>
      }
      onEndReached={() => query.hasNextPage && loadNextPage()}
      refreshControl={useRefreshControl(query.refetch)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.cardGap },
});
