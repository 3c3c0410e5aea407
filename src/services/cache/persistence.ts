import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey } from '@tanstack/react-query';
import type { DehydratedState } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { useSessionStore } from '../../stores';
import type { Me } from '../../types';
import { getToday, toDay } from '../../utils';
import { storage } from '../storage';
import { isPagedData, truncatePages } from './pages';
import { CACHE_MAX_AGE_MS } from './queryClient';
import { queryKeys } from './queryKeys';

export const CACHE_STORAGE_KEY = 'queryCache';
/** Increase it when a cached response changes shape; older caches are then discarded. */
const CACHE_VERSION = '1';
const MAX_STORED_QUERY_COUNT = 60;
const MAX_STORED_ITEM_COUNT = 120;

type StoredQuery = DehydratedState['queries'][number];

const ME_HASH = hashKey(queryKeys.me);
// What the tabs need after a cold start, however long ago it changed.
const ESSENTIAL_HASHES = [
  queryKeys.me,
  queryKeys.wallet,
  queryKeys.transactions({}),
  queryKeys.ledger,
  queryKeys.bankAccounts,
  queryKeys.withdrawals,
  queryKeys.tickets,
].map(hashKey);

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const rank = (query: StoredQuery) =>
    Number(ESSENTIAL_HASHES.includes(query.queryHash));
  return (
    rank(second) - rank(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Keeps the last good data of a query, even when its latest refetch failed. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPagedData(data)
        ? truncatePages(data, MAX_STORED_ITEM_COUNT)
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

export function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort(compareByPriority)
    .slice(0, MAX_STORED_QUERY_COUNT)
    .map(toStoredQuery);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** A cashier may read only today's data, so an earlier day's cache yields just the profile. */
export function deserializeCache(text: string): PersistedClient {
  const client: PersistedClient = JSON.parse(text);
  const meQuery = client.clientState.queries.find(
    (query) => query.queryHash === ME_HASH
  );
  const me = meQuery?.state.data as Me | undefined;
  if (meQuery && me?.user.role === 'cashier') {
    client.clientState.queries = client.clientState.queries.filter(
      (query) =>
        query === meQuery || toDay(query.state.dataUpdatedAt) === getToday()
    );
  }
  return client;
}

export function removeStoredCache(): Promise<void> {
  return storage.removeItem(CACHE_STORAGE_KEY);
}

export function createPersistOptions(
  token: string
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: CACHE_STORAGE_KEY,
    serialize: serializeCache,
    deserialize: deserializeCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can fall due after its session has ended.
      setItem: async (key, value) => {
        if (useSessionStore.getState().token === token) {
          await storage.setItem(key, value);
        }
      },
    },
  });

  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && !query.meta?.isMemoryOnly,
      shouldDehydrateMutation: () => false,
    },
  };
}
