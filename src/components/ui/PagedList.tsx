import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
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

type PagedQuery = UseInfiniteQueryResult<unknown>;

interface PagedListProps<Row> {
  query: PagedQuery;
  /** A string is the key of a section, and starts a new card. */
  items: readonly (Row | string)[];
  getRowKey: (row: Row) => string;
  /** Return a memoized component: it is called again whenever `items` changes. */
  renderRow: (row: Row) => ReactNode;
  renderSectionHeader?: (sectionKey: string) => ReactElement;
  header?: ReactNode;
  emptyState: ReactNode;
  onRefresh: () => Promise<unknown>;
  testID: string;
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

  function renderItem({ item, index }: { item: Row | string; index: number }) {
    if (item === TOP_ANCHOR) {
      return <View style={styles.anchor} />;
    }
    if (typeof item === 'string') {
      return renderSectionHeader?.(item) ?? null;
    }
    const isFirst = typeof data[index - 1] !== 'object';
    const isLast = typeof data[index + 1] !== 'object';
    return (
      <View
        style={[styles.row, isFirst && styles.first, isLast && styles.last]}
      >
        {renderRow(item)}
        <View style={isLast && styles.hidden}>
          <Divider />
        </View>
      </View>
    );
  }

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
      keyExtractor={(item) =>
        typeof item === 'string' ? item : getRowKey(item)
      }
      getItemType={(item) => typeof item}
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
