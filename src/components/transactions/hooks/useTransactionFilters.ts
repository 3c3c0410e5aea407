import { useEffect, useState } from 'react';
import { useToday } from '../../../hooks';
import type { TransactionFilters } from '../../../services';
import type { TransactionStatus, TransactionType } from '../../../types';
import { resolveRange } from '../utils/dateRanges';
import type { RangeSelection } from '../utils/dateRanges';

const SEARCH_DEBOUNCE_MS = 300;

/** What the controls show. */
export interface FilterValues {
  searchText: string;
  range?: RangeSelection;
  status?: TransactionStatus;
  type?: TransactionType;
}

/** Holds the controls' values and derives the list's `filters` from them. */
export function useTransactionFilters() {
  const today = useToday();
  const [values, setValues] = useState<FilterValues>({ searchText: '' });
  const [debouncedSearch, setDebouncedSearch] = useState('');
  const { range, status, type } = values;
  const search = values.searchText.trim();

  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedSearch(search),
      search ? SEARCH_DEBOUNCE_MS : 0
    );
    return () => clearTimeout(timer);
  }, [search]);

  const filters: TransactionFilters = {
    ...(range && resolveRange(range, today)),
    ...(status && { status }),
    ...(type && { type }),
    ...(search && debouncedSearch && { search: debouncedSearch }),
  };

  return {
    values,
    filters,
    updateValues: (changes: Partial<FilterValues>) =>
      setValues((previous) => ({ ...previous, ...changes })),
    clearValues: () => setValues({ searchText: '' }),
  };
}
