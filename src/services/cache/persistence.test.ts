import { dehydrate, QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { useSessionStore } from '../../stores';
import {
  buildMe,
  buildPage,
  buildTransaction,
  buildWallet,
} from '../../testing/fixtures';
import type { Role } from '../../types';
import { storage } from '../storage';
import {
  CACHE_STORAGE_KEY,
  createPersistOptions,
  deserializeCache,
  serializeCache,
} from './persistence';
import { queryKeys } from './queryKeys';

const YESTERDAY = { updatedAt: Date.now() - 24 * 60 * 60_000 };

function storeAndRestore(queryClient: QueryClient) {
  const clientState = dehydrate(
    queryClient,
    createPersistOptions('token').dehydrateOptions
  );
  return deserializeCache(
    serializeCache({ timestamp: 0, buster: '', clientState })
  ).clientState;
}

function listRestoredKeys(queryClient: QueryClient) {
  return storeAndRestore(queryClient).queries.map((query) => query.queryKey);
}

function createClientOfYesterday(role: Role) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(
    queryKeys.me,
    buildMe({ user: { role } }),
    YESTERDAY
  );
  queryClient.setQueryData(queryKeys.wallet, buildWallet(), YESTERDAY);
  return queryClient;
}

test("an owner's cache of yesterday is restored", () => {
  expect(listRestoredKeys(createClientOfYesterday('owner'))).toEqual([
    queryKeys.me,
    queryKeys.wallet,
  ]);
});

test("a cashier's cache of yesterday yields only the profile", () => {
  expect(listRestoredKeys(createClientOfYesterday('cashier'))).toEqual([
    queryKeys.me,
  ]);
});

test('newer queries are capped and never displace the profile', () => {
  const queryClient = createClientOfYesterday('owner');
  for (let index = 0; index < 200; index++) {
    queryClient.setQueryData(
      queryKeys.transaction(String(index)),
      buildTransaction()
    );
  }

  const actual = listRestoredKeys(queryClient);

  expect(actual).toHaveLength(60);
  expect(actual).toContainEqual(queryKeys.me);
});

test('only the leading pages of a long list are stored', () => {
  const queryClient = new QueryClient();
  const pages = Array.from({ length: 50 }, () =>
    buildPage(Array(30).fill(buildTransaction()), 'cursor')
  );
  queryClient.setQueryData(queryKeys.transactions({}), {
    pages,
    pageParams: pages.map(() => 'cursor'),
  });

  const [query] = storeAndRestore(queryClient).queries;

  expect(query.state.data).toHaveProperty('pages.length', 4);
});

test('data survives a failed refetch', async () => {
  const queryClient = createClientOfYesterday('owner');

  await queryClient.prefetchQuery({
    queryKey: queryKeys.wallet,
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect(listRestoredKeys(queryClient)).toContainEqual(queryKeys.wallet);
});

test('a paused mutation is never stored', () => {
  const queryClient = new QueryClient();
  const mutation = queryClient.getMutationCache().build(queryClient, {});
  mutation.state = {
    ...mutation.state,
    isPaused: true,
    variables: { pin: '4821' },
  };

  expect(storeAndRestore(queryClient).mutations).toEqual([]);
});

test('nothing is written once the session has ended', async () => {
  useSessionStore.setState({ token: 'next-token' });

  await persistQueryClientSave({
    queryClient: createClientOfYesterday('owner'),
    ...createPersistOptions('token'),
  });

  expect(await storage.getItem(CACHE_STORAGE_KEY)).toBeNull();
});
