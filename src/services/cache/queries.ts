import {
  infiniteQueryOptions,
  queryOptions,
  replaceEqualDeep,
} from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import type {
  CollectionRequest,
  LedgerEntry,
  Page,
  Transaction,
  Wallet,
} from '../../types';
import type { ApiClient } from '../api/apiClient';
import { shareRowsById } from './pages';
import { queryKeys } from './queryKeys';
import type { DayRange, TransactionFilters } from './queryKeys';

const MINUTE_MS = 60_000;
// For data that many components read and that live events keep current.
const sharedData = { staleTime: MINUTE_MS };
// For queries of which a day's work creates hundreds.
const shortLived = { gcTime: 30 * MINUTE_MS };
/** Keeps a query out of the stored cache. */
const memoryOnly = { gcTime: 5 * MINUTE_MS, meta: { isMemoryOnly: true } };

const shareTransactions = shareRowsById<Transaction>((row) => row.id);
const shareLedgerEntries = shareRowsById<LedgerEntry>(
  (row) => row.transactionId
);

function createPagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal
  ) => Promise<Page<Item>>
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam || undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** A response can arrive after a newer live event; this keeps whichever copy is further along. */
function keepNewest<Data>(getProgress: (data: Data) => number) {
  return (cached: unknown, incoming: unknown) =>
    cached && getProgress(cached as Data) > getProgress(incoming as Data)
      ? cached
      : replaceEqualDeep(cached, incoming);
}

/** Options for every GET of the API. Live events rely on the shapes that these cache. */
export function createQueries(api: ApiClient) {
  return {
    serviceInfo: () =>
      queryOptions({
        queryKey: queryKeys.serviceInfo,
        queryFn: ({ signal }) => api.get('/service-info', { signal }),
        ...sharedData,
      }),
    me: () =>
      queryOptions({
        queryKey: queryKeys.me,
        queryFn: ({ signal }) => api.get('/me', { signal }),
        ...sharedData,
      }),
    devices: () =>
      queryOptions({
        queryKey: queryKeys.devices,
        queryFn: ({ signal }) => api.get('/me/devices', { signal }),
      }),
    staff: () =>
      createPagedQuery(queryKeys.staff, (cursor, signal) =>
        api.get('/staff', { query: { cursor }, signal })
      ),
    wallet: () =>
      queryOptions({
        queryKey: queryKeys.wallet,
        queryFn: ({ signal }) => api.get('/wallet', { signal }),
        structuralSharing: keepNewest<Wallet>((wallet) => wallet.version),
        ...sharedData,
      }),
    ledger: () => ({
      ...createPagedQuery(queryKeys.ledger, (cursor, signal) =>
        api.get('/ledger', { query: { cursor }, signal })
      ),
      structuralSharing: shareLedgerEntries,
    }),
    openCollections: () =>
      createPagedQuery(queryKeys.openCollections, (cursor, signal) =>
        api.get('/collections', { query: { cursor }, signal })
      ),
    collection: (id: string) =>
      queryOptions({
        queryKey: queryKeys.collection(id),
        queryFn: ({ signal }) =>
          api.get('/collections/{id}', { path: { id }, signal }),
        structuralSharing: keepNewest<CollectionRequest>(
          (request) => request.paymentCount
        ),
        ...shortLived,
      }),
    transactions: (filters: TransactionFilters = {}) => ({
      ...createPagedQuery(queryKeys.transactions(filters), (cursor, signal) =>
        api.get('/transactions', { query: { ...filters, cursor }, signal })
      ),
      structuralSharing: shareTransactions,
      ...(filters.search ? memoryOnly : {}),
    }),
    transaction: (id: string) =>
      queryOptions({
        queryKey: queryKeys.transaction(id),
        queryFn: ({ signal }) =>
          api.get('/transactions/{id}', { path: { id }, signal }),
        ...shortLived,
      }),
    totals: (range: DayRange) =>
      queryOptions({
        queryKey: queryKeys.totals(range),
        queryFn: ({ signal }) => api.get('/totals', { query: range, signal }),
        ...sharedData,
      }),
    bankAccounts: () =>
      queryOptions({
        queryKey: queryKeys.bankAccounts,
        queryFn: ({ signal }) => api.get('/bank-accounts', { signal }),
        ...sharedData,
      }),
    withdrawals: () =>
      createPagedQuery(queryKeys.withdrawals, (cursor, signal) =>
        api.get('/withdrawals', { query: { cursor }, signal })
      ),
    withdrawal: (id: string) =>
      queryOptions({
        queryKey: queryKeys.withdrawal(id),
        queryFn: ({ signal }) =>
          api.get('/withdrawals/{id}', { path: { id }, signal }),
      }),
    tickets: () =>
      createPagedQuery(queryKeys.tickets, (cursor, signal) =>
        api.get('/tickets', { query: { cursor }, signal })
      ),
    ticket: (id: string) =>
      queryOptions({
        queryKey: queryKeys.ticket(id),
        queryFn: ({ signal }) =>
          api.get('/tickets/{id}', { path: { id }, signal }),
      }),
    attachment: (id: string) =>
      queryOptions({
        queryKey: queryKeys.attachment(id),
        queryFn: ({ signal }) => api.downloadAttachment(id, signal),
        staleTime: 'static',
        ...memoryOnly,
      }),
  };
}
