import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useApiQueries,
  useFocusedOnlyOptions,
  useMe,
  useRefresh,
} from '../../../hooks';
import { flattenPages, queryKeys } from '../../../services';
import type { TransactionFilters } from '../../../services';
import type { Day, Transaction } from '../../../types';
import { EmptyState, PagedList } from '../../ui';
import type { RangeSelection } from '../utils/dateRanges';
import { groupByDay } from '../utils/groupByDay';
import { DayHeader } from './DayHeader';
import { TotalsCard } from './TotalsCard';
import { TransactionRow } from './TransactionRow';

interface TransactionListProps {
  filters: TransactionFilters;
  range: RangeSelection | undefined;
  onClearFilters: () => void;
}

function getRowKey(transaction: Transaction) {
  return transaction.id;
}

function renderRow(transaction: Transaction) {
  return <TransactionRow transaction={transaction} isUnderDayHeader />;
}

function ListEmptyState({
  filters,
  onClearFilters,
}: Omit<TransactionListProps, 'range'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useMe();

  if (Object.keys(filters).length > 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('transactions.noMatches.title')}
        message={t(
          filters.search
            ? 'transactions.noMatches.searchMessage'
            : 'transactions.noMatches.message'
        )}
        action={{
          label: t('transactions.filter.clear'),
          onPress: onClearFilters,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={ReceiptIndianRupee}
      title={t(
        isOwner ? 'transactions.empty.title' : 'transactions.empty.titleToday'
      )}
      message={t('transactions.empty.message')}
      action={{
        label: t('transactions.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Collect' }),
      }}
    />
  );
}

export function TransactionList({
  filters,
  range,
  onClearFilters,
}: TransactionListProps) {
  const queries = useApiQueries();
  const { isOwner } = useMe();
  const query = useInfiniteQuery({
    ...queries.transactions(filters),
    ...useFocusedOnlyOptions(),
    select: flattenPages,
  });
  const items = useMemo(() => groupByDay(query.data ?? []), [query.data]);

  // Totals sum successful collections, so they would contradict any narrower list.
  const hasTotals =
    items.length > 0 &&
    !filters.search &&
    (filters.status ?? 'success') === 'success' &&
    (filters.type ?? 'collection') === 'collection';
  const renderDayHeader = useCallback(
    (day: Day) => <DayHeader day={day} hasTotal={hasTotals} />,
    [hasTotals]
  );

  return (
    <PagedList
      query={query}
      items={items}
      getRowKey={getRowKey}
      renderRow={renderRow}
      renderSectionHeader={renderDayHeader}
      header={
        hasTotals && (
          <TotalsCard selection={range ?? (isOwner ? 'last7Days' : 'today')} />
        )
      }
      emptyState={
        <ListEmptyState filters={filters} onClearFilters={onClearFilters} />
      }
      onRefresh={useRefresh(
        queryKeys.transactions(filters),
        queryKeys.allTotals
      )}
      testID="transaction-list"
    />
  );
}
