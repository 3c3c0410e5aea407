import { replaceEqualDeep } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import type { Transaction } from '../../types';
import { toDay } from '../../utils';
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

// Date.parse drops the microseconds.
function parseSecondFraction(timestamp: string): number {
  return Number(/\.\d+/.exec(timestamp)?.[0] ?? 0);
}

/** The server's order. Payments that share a commit share a timestamp, and a cursor can fall between them. */
function isOlder(first: Transaction, second: Transaction): boolean {
  const difference =
    Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
    parseSecondFraction(first.createdAt) -
      parseSecondFraction(second.createdAt);
  return difference === 0 ? first.id < second.id : difference < 0;
}

function insertByTime(
  data: TransactionPages,
  transaction: Transaction
): TransactionPages {
  for (const [pageIndex, page] of data.pages.entries()) {
    const index = page.items.findIndex((item) => isOlder(item, transaction));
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
  const lists = queryClient.getQueriesData<TransactionPages>({
    queryKey: queryKeys.transactionLists,
  });
  const copies = lists
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items.find((item) => item.id === id) ?? []);
  // A list that is not on screen can hold an earlier state.
  return copies.length > 0 ? copies.reduce(mergeTransaction) : undefined;
}
