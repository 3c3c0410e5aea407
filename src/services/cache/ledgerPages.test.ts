import { buildPage } from '../../testing/fixtures';
import type { LedgerEntry } from '../../types';
import { prependEntries } from './ledgerPages';

function buildEntries(versions: number[], nextCursor: string | null = null) {
  const entries = versions.map((version): LedgerEntry => ({
    transactionId: String(version),
    type: 'collection',
    direction: 'credit',
    amountPaise: 100,
    balancePaise: 100 * version,
    version,
    createdAt: '2027-01-10T05:00:00Z',
  }));
  return buildPage(entries, nextCursor);
}

const cached = {
  pages: [buildEntries([4, 3], 'after3'), buildEntries([2, 1])],
  pageParams: [null, 'after3'],
};

test('a new entry goes on top of the loaded pages', () => {
  const actual = prependEntries(cached, buildEntries([5, 4], 'after4'));

  expect(actual.pages).toEqual([
    buildEntries([5, 4, 3], 'after3'),
    buildEntries([2, 1]),
  ]);
});

test('an older response changes nothing', () => {
  expect(prependEntries(cached, buildEntries([3, 2], 'after2'))).toBe(cached);
});

test('a page that does not reach the cached entries replaces them', () => {
  const expected = buildEntries([7, 6], 'after6');

  expect(prependEntries(cached, expected).pages).toEqual([expected]);
});
