import { InfiniteQueryObserver } from '@tanstack/react-query';
import axios from 'axios';
import { FakeServer } from '../../testing/FakeServer';
import {
  buildCollection,
  buildPage,
  buildTransaction,
  buildWallet,
} from '../../testing/fixtures';
import type { Transaction } from '../../types';
import { createApiClient } from '../api/apiClient';
import { flattenPages } from '../cache/pages';
import { createQueries } from '../cache/queries';
import { createQueryClient } from '../cache/queryClient';
import type { TransactionFilters } from '../cache/queryKeys';
import { createCacheUpdater } from './cacheUpdater';

function createCache() {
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
  const { applyEvent } = createCacheUpdater(queryClient);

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

const older = buildTransaction({ createdAt: '2027-01-09T05:00:00Z' });
const newer = buildTransaction({ createdAt: '2027-01-10T05:00:00Z' });
const pendingWithdrawal = buildTransaction({
  type: 'withdrawal',
  status: 'pending',
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a new transaction goes on top, and the other rows keep their identity', async () => {
  const cache = createCache();
  await cache.loadList([older]);
  const [expected] = cache.readList();

  cache.pushTransaction(newer);

  expect(cache.readList()).toEqual([newer, older]);
  expect(cache.readList()[1]).toBe(expected);
});

test('a repeated event adds no row', async () => {
  const cache = createCache();
  await cache.loadList([newer]);

  cache.pushTransaction({ ...newer });

  expect(cache.readList()).toEqual([newer]);
});

test.each<TransactionFilters>([
  { status: 'failed' },
  { type: 'fee' },
  { from: '2027-01-11' },
  { to: '2027-01-09' },
  { search: '250' },
])(
  'a list filtered by %j gains no row that it cannot match',
  async (filters) => {
    const cache = createCache();
    await cache.loadList([], filters);

    cache.pushTransaction(newer);

    expect(cache.readList(filters)).toEqual([]);
  }
);

test('a row leaves a list whose filter it no longer matches', async () => {
  const cache = createCache();
  await cache.loadList([pendingWithdrawal], { status: 'pending' });

  cache.pushTransaction({ ...pendingWithdrawal, status: 'success' });

  expect(cache.readList({ status: 'pending' })).toEqual([]);
});

test('an earlier state delivered late changes nothing', async () => {
  const cache = createCache();
  await cache.loadList([{ ...pendingWithdrawal, status: 'success' }]);

  cache.pushTransaction(pendingWithdrawal);

  expect(cache.readList()).toMatchObject([{ status: 'success' }]);
});

test('a transaction of a page that is not loaded is left for that page', async () => {
  const cache = createCache();
  await cache.loadList([newer], {}, 'cursor');

  cache.pushTransaction(older);

  expect(cache.readList()).toEqual([newer]);
});

test('an event survives the older response that was in flight', async () => {
  const cache = createCache();
  const response = cache.loadList([older]);

  cache.pushTransaction(newer);
  await response;

  expect(cache.readList()).toEqual([newer, older]);
});

test('a wallet of an older version is discarded', async () => {
  const { server, queries, queryClient, applyEvent } = createCache();
  const expected = buildWallet({ version: 5, balancePaise: 500 });
  server.on('get', '/wallet', expected);
  await queryClient.fetchQuery(queries.wallet());

  applyEvent({ type: 'wallet.updated', data: buildWallet({ version: 4 }) });

  expect(queryClient.getQueryData(queries.wallet().queryKey)).toEqual(expected);
});

test('a paid request never returns to failed', async () => {
  const { server, queries, queryClient, applyEvent } = createCache();
  const expected = buildCollection({ status: 'success', paymentCount: 1 });
  server.on('get', '/collections/{id}', expected);
  await queryClient.fetchQuery(queries.collection(expected.id));

  applyEvent({
    type: 'collection.status',
    data: buildCollection({ id: expected.id, status: 'failed' }),
  });

  expect(
    queryClient.getQueryData(queries.collection(expected.id).queryKey)
  ).toEqual(expected);
});

test('20 payments a second refetch the ledger once in 2 seconds', async () => {
  const { server, queries, queryClient, pushTransaction } = createCache();
  server.on('get', '/ledger', buildPage());
  new InfiniteQueryObserver(queryClient, queries.ledger()).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);

  for (let index = 0; index < 200; index++) {
    pushTransaction(buildTransaction());
    await jest.advanceTimersByTimeAsync(50);
  }

  // The first load, then one at each of 0, 2, 4, 6, 8 and 10 seconds.
  expect(server.getRequests('get', '/ledger')).toHaveLength(7);
});
