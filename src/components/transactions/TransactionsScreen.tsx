import { hashKey } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks';
import { queryKeys } from '../../services';
import { Screen } from '../ui';
import { FilterBar } from './components/FilterBar';
import { StatementButton } from './components/StatementButton';
import { TransactionList } from './components/TransactionList';
import { useTransactionFilters } from './hooks/useTransactionFilters';

export function TransactionsScreen() {
  const { t } = useTranslation();
  const { isOwner } = useMe();
  const { values, filters, updateValues, clearValues } =
    useTransactionFilters();

  return (
    <Screen
      title={t('common.tabs.Transactions')}
      headerRight={
        isOwner && <StatementButton initialSelection={values.range} />
      }
      isScrollable={false}
    >
      <FilterBar values={values} onChange={updateValues} />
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
