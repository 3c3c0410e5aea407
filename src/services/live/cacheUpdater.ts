import { hashKey } from '@tanstack/react-query';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type {
  CollectionRequest,
  LedgerEntry,
  LiveMessage,
  Me,
  Schemas,
  Transaction,
  Wallet,
} from '../../types';
import { createThrottle } from '../../utils';
import type { ApiClient } from '../api/apiClient';
import { prependEntries } from '../cache/ledgerPages';
import { MAX_FIRST_PAGE_SIZE } from '../cache/pages';
import type { PagedData } from '../cache/pages';
import { queryKeys } from '../cache/queryKeys';
import type { TransactionFilters } from '../cache/queryKeys';
import { refreshQueries } from '../cache/refresh';
import {
  findListedTransaction,
  mergeTransaction,
  upsertTransaction,
} from '../cache/transactionPages';
import { updateQueryAndResponse } from '../cache/updateQuery';
import { createBatcher } from './batcher';

const REFRESH_INTERVAL_MS = 2000;
// Leaves time for a payment's other events, and for its result to be drawn first.
const REFRESH_DELAY_MS = 300;
const BATCH_INTERVAL_MS = 500;

export type LiveEvent = Exclude<LiveMessage, Schemas['LiveSignal']>;

/** Applies every live event to the query cache, with a bounded number of renders and requests. */
export function createCacheUpdater(queryClient: QueryClient, api: ApiClient) {
  const queryCache = queryClient.getQueryCache();
  const staleKeys = new Map<string, QueryKey>();
  let hasNewLedgerEntries = false;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  const refresh = createThrottle(() => {
    refreshTimer = setTimeout(refreshStaleData, REFRESH_DELAY_MS);
  }, REFRESH_INTERVAL_MS);
  const transactionBatcher = createBatcher(
    applyTransactions,
    BATCH_INTERVAL_MS
  );
  const walletBatcher = createBatcher(applyWallets, BATCH_INTERVAL_MS);

  function refreshStaleData() {
    if (hasNewLedgerEntries) {
      hasNewLedgerEntries = false;
      loadNewEntries();
    }
    for (const [hash, queryKey] of [...staleKeys]) {
      // A request in flight may predate the event, and cancelling it could starve a slow network.
      if (queryClient.isFetching({ queryKey }) > 0) {
        refresh.run();
      } else {
        staleKeys.delete(hash);
        void refreshQueries(queryClient, queryKey);
      }
    }
  }

  function markStale(...keys: QueryKey[]) {
    keys.forEach((key) => staleKeys.set(hashKey(key), key));
    refresh.run();
  }

  function updateKey<Data>(queryKey: QueryKey, update: (data: Data) => Data) {
    updateQueryAndResponse(queryClient, queryKey, update);
  }

  /** A refetch would request every loaded page, and cut a long ledger while it is being read. */
  function loadNewEntries() {
    if (queryCache.find({ queryKey: queryKeys.ledger })?.isActive()) {
      api.get('/ledger').then(
        (latest) =>
          updateKey<PagedData<LedgerEntry>>(queryKeys.ledger, (data) =>
            prependEntries(data, latest)
          ),
        () => markStale(queryKeys.ledger)
      );
    }
  }

  /** A late event must not return a row to a filtered list that its newer state has left. */
  function getLatestState(incoming: Transaction, batch: Transaction[]) {
    if (incoming.status === 'success') {
      return incoming;
    }
    return batch
      .filter(({ id }) => id === incoming.id)
      .reduce(
        mergeTransaction,
        findListedTransaction(queryClient, incoming.id) ?? incoming
      );
  }

  function updateList(queryKey: QueryKey, transactions: Transaction[]) {
    const filters = queryKey[1] as TransactionFilters;
    updateKey<PagedData<Transaction>>(queryKey, (data) =>
      transactions.reduce(
        (list, transaction) => upsertTransaction(list, transaction, filters),
        data
      )
    );
    const data = queryClient.getQueryData<PagedData<Transaction>>(queryKey);
    const firstPageSize = data?.pages[0]?.items.length ?? 0;
    if (filters.search || firstPageSize > MAX_FIRST_PAGE_SIZE) {
      markStale(queryKey);
    }
  }

  function applyTransactions(batch: Transaction[]) {
    const transactions = batch.map((each) => getLatestState(each, batch));
    for (const transaction of transactions) {
      updateKey<Transaction>(queryKeys.transaction(transaction.id), (cached) =>
        mergeTransaction(cached, transaction)
      );
    }
    queryCache
      .findAll({ queryKey: queryKeys.transactionLists })
      .forEach(({ queryKey }) => updateList(queryKey, transactions));
    if (transactions.some(({ status }) => status === 'success')) {
      hasNewLedgerEntries = true;
      markStale(queryKeys.allTotals);
    }
  }

  function applyWallets(batch: Wallet[]) {
    updateKey<Wallet>(queryKeys.wallet, (cached) =>
      batch.reduce(
        (newest, each) => (each.version >= newest.version ? each : newest),
        cached
      )
    );
  }

  function applyEvent(event: LiveEvent) {
    switch (event.type) {
      case 'transaction.updated':
        return transactionBatcher.add(event.data);
      case 'wallet.updated':
        return walletBatcher.add(event.data);
      case 'collection.status':
        updateKey<CollectionRequest>(
          queryKeys.collection(event.data.id),
          (cached) =>
            event.data.paymentCount >= cached.paymentCount ? event.data : cached
        );
        return markStale(queryKeys.openCollections);
      case 'withdrawal.updated':
        return markStale(
          queryKeys.withdrawals,
          queryKeys.withdrawal(event.data.id)
        );
      case 'bank_account.updated':
        return markStale(queryKeys.bankAccounts);
      case 'business.updated':
        return updateKey<Me>(queryKeys.me, (me) => ({
          ...me,
          business: event.data,
        }));
      case 'ticket.reply':
      case 'ticket.updated':
        return markStale(
          queryKeys.tickets,
          queryKeys.ticket(event.data.ticketId)
        );
    }
  }

  function stop() {
    staleKeys.clear();
    refresh.cancel();
    clearTimeout(refreshTimer);
    transactionBatcher.cancel();
    walletBatcher.cancel();
  }

  return { applyEvent, markStale, stop };
}
