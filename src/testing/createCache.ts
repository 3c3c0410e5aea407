import axios from 'axios';
import { createApiClient } from '../services/api/apiClient';
import { flattenPages } from '../services/cache/pages';
import { createQueries } from '../services/cache/queries';
import { createQueryClient } from '../services/cache/queryClient';
import type { TransactionFilters } from '../services/cache/queryKeys';
import { createCacheUpdater } from '../services/live/cacheUpdater';
import type { Transaction } from '../types';
import { FakeServer } from './FakeServer';
import { buildPage } from './fixtures';

/** The query cache and its updater on a fake server, without screens. Use it with fake timers. */
export function createCache() {
  const server = new FakeServer();
  axios.defaults.adapter = server.adapter;
  const api = createApiClient({
    baseUrl: '',
    getToken: () => null,
    onSessionEnded: jest.fn(),
    onUnreachable: jest.fn(),
  });
  const queries = createQueries(api);
  const queryClient = createQueryClient();
  const { applyEvent } = createCacheUpdater(queryClient, api);

  return {
    server,
    queries,
    queryClient,
    applyEvent,
    pushTransaction: (data: Transaction) =>
      applyEvent({ type: 'transaction.updated', data }),
    loadList(
      items: Transaction[],
      filters: TransactionFilters = {},
      nextCursor: string | null = null
    ) {
      server.on('get', '/transactions', buildPage(items, nextCursor));
      return queryClient.fetchInfiniteQuery(queries.transactions(filters));
    },
    readList: (filters: TransactionFilters = {}) =>
      flattenPages(
        queryClient.getQueryData(queries.transactions(filters).queryKey)!
      ),
  };
}
