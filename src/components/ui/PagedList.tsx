import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { memo, useCallback, useMemo, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks';
import { colors, radius, spacing } from '../../theme';
import { Button } from './Button';
import { Divider } from './Card';
import { Notice } from './Notice';
import { PullToRefresh } from './PullToRefresh';
import { QueryFallback } from './QueryFallback';

// FlashList keeps the first visible item still when rows arrive above it. At the
// top of the list this item takes that role, so that new rows come into view.
const TOP_ANCHOR = 'topAnchor';
// A fast scroll leaves over a hundred spare rows mounted, and a new row at the top refills them all.
const RECYCLE_POOL_SIZE = 8;

type PagedQuery = UseInfiniteQueryResult<unknown>;

interface PagedListProps<Row> {
  query: PagedQuery;
  /** A string is the key of a section, and starts a new card. */
  items: readonly (Row | string)[];
  /** In a live list, keep this and the next two functions stable: a new one renders every row. */
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  renderSectionHeader?: (sectionKey: string) => ReactElement;
  header?: ReactNode;
  emptyState: ReactNode;
  onRefresh: () => Promise<unknown>;
  testID: string;
}

interface CardRowProps<Row> {
  row: Row;
  renderRow: (row: Row) => ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

function CardRow<Row>({ row, renderRow, isFirst, isLast }: CardRowProps<Row>) {
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {renderRow(row)}
      <View style={isLast && styles.hidden}>
        <Divider />
      </View>
    </View>
  );
}

// A new row changes every index, and so calls renderItem for every row. The cast restores the type parameter.
const MemoizedCardRow = memo(CardRow) as typeof CardRow;

function getItemType(item: unknown) {
  return typeof item;
}

function NextPageStatus({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <Notice message={t('common.list.loadMoreOffline')} />;
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Notice
        message={t('common.list.loadMoreFailed')}
        action={{
          label: t('common.tryAgain'),
          onPress: () => query.fetchNextPage(),
        }}
      />
    );
  }
  return (
    <Button
      label={t('common.list.loadMore')}
      variant="link"
      isBusy={query.isFetching}
      onPress={() => query.fetchNextPage()}
    />
  );
}

/** A cursor-paged list whose rows form cards, with its loading, empty, error and offline states. */
export function PagedList<Row extends object>({
  query,
  items,
  getRowKey,
  renderRow,
  renderSectionHeader,
  header,
  emptyState,
  onRefresh,
  testID,
}: PagedListProps<Row>) {
  const listRef = useRef<FlashListRef<Row | string>>(null);
  useScrollToTop(listRef);
  const data = useMemo(
    () => (items.length > 0 ? [TOP_ANCHOR, ...items] : items),
    [items]
  );

  const renderItem = useCallback(
    ({ item, index }: { item: Row | string; index: number }) => {
      if (item === TOP_ANCHOR) {
        return <View style={styles.anchor} />;
      }
      if (typeof item === 'string') {
        return renderSectionHeader?.(item) ?? null;
      }
      return (
        <MemoizedCardRow
          row={item}
          renderRow={renderRow}
          isFirst={typeof data[index - 1] !== 'object'}
          isLast={typeof data[index + 1] !== 'object'}
        />
      );
    },
    [data, renderRow, renderSectionHeader]
  );
  const getItemKey = useCallback(
    (item: Row | string) => (typeof item === 'string' ? item : getRowKey(item)),
    [getRowKey]
  );

  async function loadNextPage() {
    // Without cancelRefetch, a call during a refetch joins it and adds no page.
    const isRefetching = query.isRefetching;
    const result = await query.fetchNextPage({ cancelRefetch: false });
    if (isRefetching) {
      await result.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={data}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={1.5}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={
        items.length > 0 ? styles.content : styles.emptyContent
      }
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <>{query.data ? emptyState : <QueryFallback query={query} />}</>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={styles.footer}>
            <NextPageStatus query={query} />
          </View>
        ) : null
      }
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  emptyContent: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
  header: { paddingTop: spacing.xs },
  anchor: { height: 1 },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: {
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  last: {
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
  // Hidden, not removed, so that a row keeps its height when the next page arrives.
  hidden: { opacity: 0 },
  footer: { paddingTop: spacing.md },
});
