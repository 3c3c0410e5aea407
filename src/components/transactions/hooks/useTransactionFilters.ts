import { useState } from 'react';
import { useToday } from '../../../hooks';
import type { TransactionFilters } from '../../../services';
import type { TransactionStatus, TransactionType } from '../../../types';
import { resolveRange } from '../utils/dateRanges';
import type { RangeSelection } from '../utils/dateRanges';

/** What the filter chips show. */
export interface FilterValues {
  range?: RangeSelection;
  status?: TransactionStatus;
  type?: TransactionType;
}

/** Holds the controls' values and derives the list's `filters` from them. */
export function useTransactionFilters() {
  const today = useToday();
  const [values, setValues] = useState<FilterValues>({});
  const [search, setSearch] = useState('');
  const [clearCount, setClearCount] = useState(0);
  const { range, status, type } = values;

  const filters: TransactionFilters = {
    ...(range && resolveRange(range, today)),
    ...(status && { status }),
    ...(type && { type }),
    ...(search && { search }),
  };

  function clearValues() {
    setValues({});
    setSearch('');
    setClearCount((count) => count + 1);
  }

  return {
    values,
    filters,
    /** The key of the search field, which a change empties. */
    clearCount,
    setSearch,
    updateValues: (changes: Partial<FilterValues>) =>
      setValues((previous) => ({ ...previous, ...changes })),
    clearValues,
  };
}
