import { formatBankAccount } from './banks';

test.each([
  ['HDFC0000053', 'HDFC Bank ••••\u00a04417'],
  ['ZZZZ0000001', 'ZZZZ ••••\u00a04417'],
])('names an account at %s "%s"', (ifsc, expected) => {
  expect(formatBankAccount({ ifsc, accountLast4: '4417' })).toBe(expected);
});
