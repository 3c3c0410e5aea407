import { replaceEqualDeep } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import type { Transaction } from '../../types';
import { toDay } from '../../utils';
import { flattenPages, isPagedData } from './pages';
import type { PagedData } from './pages';
import { queryKeys } from './queryKeys';
import type { TransactionFilters } from './queryKeys';

type TransactionPages = PagedData<Transaction>;

function matchesFilters(
  transaction: Transaction,
  { from, to, status, type }: TransactionFilters
) {
  const day = toDay(transaction.createdAt);
  return (
    (!from || day >= from) &&
    (!to || day <= to) &&
    (!status || transaction.status === status) &&
    (!type || transaction.type === type)
  );
}

/** Returns `cached` itself when `incoming` is equal to it, or an earlier state delivered late. */
export function mergeTransaction(
  cached: Transaction,
  incoming: Transaction
): Transaction {
  const isEarlierState =
    (incoming.status === 'pending' && cached.status !== 'pending') ||
    (incoming.type === 'collection' &&
      incoming.status === 'failed' &&
      cached.status === 'success');
  return isEarlierState ? cached : replaceEqualDeep(cached, incoming);
}

function splicePage(
  data: TransactionPages,
  pageIndex: number,
  start: number,
  deleteCount: number,
  added: Transaction[]
) {
  const pages = data.pages.map((page, index) => {
    if (index !== pageIndex) {
      return page;
    }
    const items = [...page.items];
    items.splice(start, deleteCount, ...added);
    return { ...page, items };
  });
  return { ...data, pages };
}

function insertByTime(
  data: TransactionPages,
  transaction: Transaction
): TransactionPages {
  const createdAt = Date.parse(transaction.createdAt);
  for (const [pageIndex, page] of data.pages.entries()) {
    const index = page.items.findIndex(
      (item) => Date.parse(item.createdAt) <= createdAt
    );
    if (index >= 0 || page.nextCursor === null) {
      return splicePage(
        data,
        pageIndex,
        index >= 0 ? index : page.items.length,
        0,
        [transaction]
      );
    }
  }
  // It belongs to a page that is not loaded yet.
  return data;
}

/**
 * Adds, replaces or removes one row of a cached list. Every other row keeps its
 * identity, so memoized rows do not render again. Only the server can match a
 * search, so search results are updated but never added to.
 */
export function upsertTransaction(
  data: TransactionPages,
  incoming: Transaction,
  filters: TransactionFilters
): TransactionPages {
  for (const [pageIndex, page] of data.pages.entries()) {
    const index = page.items.findIndex((item) => item.id === incoming.id);
    const cached = page.items[index];
    if (cached) {
      const merged = mergeTransaction(cached, incoming);
      return merged === cached
        ? data
        : splicePage(
            data,
            pageIndex,
            index,
            1,
            matchesFilters(merged, filters) ? [merged] : []
          );
    }
  }
  return !filters.search && matchesFilters(incoming, filters)
    ? insertByTime(data, incoming)
    : data;
}

export function findListedTransaction(
  queryClient: QueryClient,
  id: string
): Transaction | undefined {
  return queryClient
    .getQueriesData<TransactionPages>({ queryKey: queryKeys.transactionLists })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((transaction) => transaction.id === id);
}

/**
 * The `structuralSharing` of transaction lists. The default compares rows by
 * position, so one new row at the top would copy every row below it.
 */
export function shareRowsById(cached: unknown, incoming: unknown): unknown {
  // TanStack Query also passes the result of an observer's `select` through here.
  if (!isPagedData(cached) || !isPagedData(incoming)) {
    return incoming;
  }
  const next = incoming as TransactionPages;
  const previous = cached as TransactionPages;
  const changedPages = previous.pages.filter(
    (page, index) => page !== next.pages[index]
  );
  const previousRows = new Map(
    changedPages.flatMap((page) => page.items).map((row) => [row.id, row])
  );
  const pages = next.pages.map((page, index) =>
    page === previous.pages[index]
      ? page
      : {
          ...page,
          items: page.items.map((row) =>
            replaceEqualDeep(previousRows.get(row.id), row)
          ),
        }
  );
  return { ...next, pages };
}
