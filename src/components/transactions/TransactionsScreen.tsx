import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import type { TabParamList } from '../../navigation/types';
import { queryKeys } from '../../services';
import { Screen } from '../ui';
import { FilterBar } from './components/FilterBar';
import { StatementButton } from './components/StatementButton';
import { TransactionList } from './components/TransactionList';
import { useTransactionFilters } from './hooks/useTransactionFilters';

export function TransactionsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Transactions'>) {
  const { t } = useTranslation();
  const { isOwner } = useMe();
  const { values, filters, clearCount, setSearch, updateValues, clearValues } =
    useTransactionFilters();
  const showToday = route.params?.showToday;

  const filterToToday = useEffectEvent(() => {
    clearValues();
    // A cashier's list holds only today, and has no date filter to clear.
    updateValues({ range: isOwner ? 'today' : undefined });
    navigation.setParams({ showToday: undefined });
  });
  useEffect(() => {
    if (showToday) {
      filterToToday();
    }
  }, [showToday]);

  return (
    <Screen
      title={t('common.tabs.Transactions')}
      headerRight={
        isOwner && <StatementButton initialSelection={values.range} />
      }
      isScrollable={false}
    >
      <FilterBar
        key={clearCount}
        values={values}
        onChange={updateValues}
        onSearch={setSearch}
      />
      <TransactionList
        // Other filters make another list, which starts at its top.
        key={hashKey(queryKeys.transactions(filters))}
        filters={filters}
        range={values.range}
        onClearFilters={clearValues}
      />
    </Screen>
  );
}
