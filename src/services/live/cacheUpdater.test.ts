import { InfiniteQueryObserver } from '@tanstack/react-query';
import { createCache } from '../../testing/createCache';
import {
  buildCollection,
  buildPage,
  buildTransaction,
  buildWallet,
} from '../../testing/fixtures';
import { queryKeys } from '../cache/queryKeys';
import type { TransactionFilters } from '../cache/queryKeys';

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

test.each([
  ['in the same batch', 0],
  ['in a later batch', 1000],
])('an earlier state %s does not enter a filtered list', async (_, delayMs) => {
  const cache = createCache();
  await cache.loadList([]);
  await cache.loadList([], { status: 'pending' });
  cache.pushTransaction(older);

  cache.pushTransaction({ ...pendingWithdrawal, status: 'success' });
  await jest.advanceTimersByTimeAsync(delayMs);
  cache.pushTransaction(pendingWithdrawal);
  await jest.advanceTimersByTimeAsync(1000);

  expect(cache.readList({ status: 'pending' })).toEqual([]);
});

test.each([
  ['its id', { id: 'a', createdAt: '2027-01-10T05:00:00.00025Z' }],
  ['microseconds', { id: 'c', createdAt: '2027-01-10T05:00:00.0002Z' }],
])(
  'a row that follows the cursor by %s alone is not doubled',
  async (_, fields) => {
    const cache = createCache();
    const lastRow = buildTransaction({
      id: 'b',
      createdAt: '2027-01-10T05:00:00.00025Z',
    });
    await cache.loadList([lastRow], {}, 'cursor');

    cache.pushTransaction(buildTransaction(fields));

    expect(cache.readList()).toEqual([lastRow]);
  }
);

test("a live row does not make yesterday's list count as today's", async () => {
  const cache = createCache();
  await cache.loadList([older]);
  const expected = Date.now();
  jest.setSystemTime(expected + 24 * 60 * 60_000);

  cache.pushTransaction(newer);

  const actual = cache.queryClient.getQueryState(queryKeys.transactions({}));
  expect(actual?.dataUpdatedAt).toBe(expected);
});

test('a burst of 20 payments reaches a list in two updates', async () => {
  const cache = createCache();
  await cache.loadList([]);

  for (let index = 0; index < 20; index++) {
    cache.pushTransaction(buildTransaction());
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(cache.readList()).toHaveLength(20);
  const state = cache.queryClient.getQueryState(queryKeys.transactions({}));
  // The load, the first payment, then the other 19.
  expect(state?.dataUpdateCount).toBe(3);
});

test('live rows cannot grow a list without limit', async () => {
  const cache = createCache();
  await cache.loadList([]);

  for (let index = 0; index < 1001; index++) {
    cache.pushTransaction(buildTransaction());
  }
  await jest.advanceTimersByTimeAsync(3000);

  expect(cache.readList()).toHaveLength(300);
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

test('20 payments a second request the ledger once in 2 seconds', async () => {
  const { server, queries, queryClient, pushTransaction } = createCache();
  server.on('get', '/ledger', buildPage());
  new InfiniteQueryObserver(queryClient, queries.ledger()).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);

  for (let index = 0; index < 200; index++) {
    pushTransaction(buildTransaction());
    await jest.advanceTimersByTimeAsync(50);
  }

  // The first load, then one at each of 0.3, 2.3, 4.3, 6.3 and 8.3 seconds.
  expect(server.getRequests('get', '/ledger')).toHaveLength(6);
});
