import { InfiniteQueryObserver } from '@tanstack/react-query';
import { createCache } from '../../testing/createCache';
import { buildPage, buildTransaction } from '../../testing/fixtures';
import { truncatePages } from './pages';

const rows = [buildTransaction(), buildTransaction(), buildTransaction()];

async function loadCutList() {
  const cache = createCache();
  const options = cache.queries.transactions();
  const data = await cache.loadList(rows, {}, 'cursor');
  cache.queryClient.setQueryData(options.queryKey, truncatePages(data, 2));
  const observer = new InfiniteQueryObserver(cache.queryClient, options);
  return { ...cache, observer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a list that was cut inside its first page has a next page', async () => {
  const { observer } = await loadCutList();

  expect(observer.getCurrentResult().hasNextPage).toBe(true);
});

test('paging such a list neither skips nor doubles a row', async () => {
  const { observer, readList } = await loadCutList();

  await observer.fetchNextPage();

  expect(readList()).toEqual(rows);
});

test('a refetch keeps the identity of rows that moved down', async () => {
  const cache = createCache();
  await cache.loadList(rows);
  const copies = rows.map((row) => ({ ...row }));

  await cache.loadList([buildTransaction(), ...copies]);

  expect(cache.readList()[1]).toBe(rows[0]);
});

test('truncation between pages keeps the cursor of the last page', () => {
  const pages = [buildPage(rows, 'second'), buildPage(rows, 'third')];

  const actual = truncatePages({ pages, pageParams: [null, 'second'] }, 4);

  expect(actual).toEqual({ pages: [pages[0]], pageParams: [null] });
});
