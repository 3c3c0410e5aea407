import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQueries, useMe, useRefresh, useToday } from '../../../hooks';
import { flattenPages, queryKeys } from '../../../services';
import type { TransactionFilters } from '../../../services';
import { toDay } from '../../../utils';
import { EmptyState, PagedList } from '../../ui';
import { getMonthStart } from '../utils/dateRanges';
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
  const today = useToday();
  const query = useInfiniteQuery({
    ...queries.transactions(filters),
    select: flattenPages,
  });
  const items = useMemo(() => groupByDay(query.data ?? []), [query.data]);
  const oldestRow = query.data?.at(-1);

  // Totals sum successful collections, so they would contradict any narrower list.
  const hasTotals =
    oldestRow !== undefined &&
    !filters.search &&
    (filters.status ?? 'success') === 'success' &&
    (filters.type ?? 'collection') === 'collection';
  // An open-ended list gets its day totals a month at a time, as it is scrolled.
  const dayTotals = useQuery({
    ...queries.totals({
      from:
        filters.from ??
        getMonthStart(oldestRow ? toDay(oldestRow.createdAt) : today),
      to: filters.to ?? today,
    }),
    enabled: hasTotals,
    placeholderData: keepPreviousData,
  }).data?.days;

  return (
    <PagedList
      query={query}
      items={items}
      getRowKey={(transaction) => transaction.id}
      renderRow={(transaction) => (
        <TransactionRow transaction={transaction} isUnderDayHeader />
      )}
      renderSectionHeader={(day) => (
        <DayHeader
          day={day}
          totalPaise={
            hasTotals
              ? dayTotals?.find(({ date }) => date === day)?.amountPaise
              : undefined
          }
        />
      )}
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
