import { compareRecords } from './compareRecords';

test('the same records in another order do not differ', () => {
  expect(compareRecords('Credits', ['a', 'b'], ['b', 'a'])).toEqual([]);
});

test('a lost record is reported', () => {
  expect(compareRecords('Credits', ['a', 'b'], ['a'])).toEqual([
    'Credits: 1 missing, such as\n  b',
  ]);
});

test.each([
  ['a repeated', 'a'],
  ['an unexpected', 'b'],
])('%s record is reported', (_kind, record) => {
  expect(compareRecords('Credits', ['a'], ['a', record])).toEqual([
    `Credits: 1 repeated or unexpected, such as\n  ${record}`,
  ]);
});
