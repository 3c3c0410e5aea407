import { hashKey } from '@tanstack/react-query';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type {
  LiveMessage,
  Me,
  Schemas,
  Transaction,
  Wallet,
} from '../../types';
import { createThrottle } from '../../utils';
import type { PagedData } from '../cache/pages';
import { queryKeys } from '../cache/queryKeys';
import type { TransactionFilters } from '../cache/queryKeys';
import { refreshQueries } from '../cache/refresh';
import { mergeTransaction, upsertTransaction } from '../cache/transactionPages';

const REFRESH_INTERVAL_MS = 2000;
// Live rows collect in a list's first page; beyond this the list is loaded afresh.
const MAX_FIRST_PAGE_SIZE = 1000;

export type LiveEvent = Exclude<LiveMessage, Schemas['LiveSignal']>;

/** Applies every live event to the query cache, with a bounded number of refetches. */
export function createCacheUpdater(queryClient: QueryClient) {
  const queryCache = queryClient.getQueryCache();
  const staleKeys = new Map<string, QueryKey>();
  const refresh = createThrottle(() => {
    // One event marks several keys; they are refreshed together once it has been applied.
    void Promise.resolve().then(refreshStaleKeys);
  }, REFRESH_INTERVAL_MS);

  function refreshStaleKeys() {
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

  /** Updates a query that has data, and again after a response in flight has overwritten it. */
  function updateQuery<Data>(
    query: Query | undefined,
    update: (data: Data) => Data
  ) {
    if (!query) {
      return;
    }
    const applyUpdate = () => {
      const data = query.state.data as Data | undefined;
      const updated = data && update(data);
      if (updated !== data) {
        queryClient.setQueryData(query.queryKey, updated);
      }
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') {
      // A failed request overwrites nothing, and its query reports the error.
      query.promise?.then(applyUpdate, () => undefined);
    }
  }

  function updateKey<Data>(queryKey: QueryKey, update: (data: Data) => Data) {
    updateQuery(queryCache.find({ queryKey }), update);
  }

  function applyTransaction(transaction: Transaction) {
    updateKey<Transaction>(queryKeys.transaction(transaction.id), (cached) =>
      mergeTransaction(cached, transaction)
    );

    for (const query of queryCache.findAll({
      queryKey: queryKeys.transactionLists,
    })) {
      const filters = query.queryKey[1] as TransactionFilters;
      updateQuery<PagedData<Transaction>>(query, (data) =>
        upsertTransaction(data, transaction, filters)
      );
      const firstPage = (query.state.data as PagedData<Transaction> | undefined)
        ?.pages[0];
      if (
        filters.search ||
        (firstPage?.items.length ?? 0) > MAX_FIRST_PAGE_SIZE
      ) {
        markStale(query.queryKey);
      }
    }
    if (transaction.status === 'success') {
      markStale(queryKeys.ledger, queryKeys.allTotals);
    }
  }

  function applyEvent(event: LiveEvent) {
    switch (event.type) {
      case 'transaction.updated':
        return applyTransaction(event.data);
      case 'wallet.updated':
        return updateKey<Wallet>(queryKeys.wallet, (cached) =>
          event.data.version >= cached.version ? event.data : cached
        );
      case 'collection.status':
        updateKey(queryKeys.collection(event.data.id), () => event.data);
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
  }

  return { applyEvent, markStale, stop };
}
