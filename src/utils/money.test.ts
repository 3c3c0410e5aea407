import fc from 'fast-check';
import { formatRupees, parseRupees } from './money';

test.each([
  [0, '₹0.00'],
  [5, '₹0.05'],
  [99_999, '₹999.99'],
  [100_000, '₹1,000.00'],
  [123_456_789, '₹12,34,567.89'],
  [-25_000, '−₹250.00'],
])('formats %i paise as %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});

test.each([
  ['2.07', 207],
  ['19.99', 1999],
  ['1,250.5', 125_050],
  ['₹ 1,00,000', 10_000_000],
  ['100,000', 10_000_000],
  ['250.', 25_000],
  ['.5', 50],
  ['Rs. 250/-', 25_000],
  ['२५०', 25_000],
])('reads "%s" as %i paise', (text, expected) => {
  expect(parseRupees(text)).toEqual({ paise: expected });
});

test.each([
  [' ', 'required'],
  ['1.005', 'amount_decimals'],
  ['12,50', 'amount_comma'],
  ['1e3', 'amount_invalid'],
  ['1.2.3', 'amount_invalid'],
  ['.', 'amount_invalid'],
  ['9'.repeat(30), 'amount_invalid'],
  ['-5', 'amount_negative'],
])('refuses "%s" with %s', (text, expected) => {
  expect(parseRupees(text)).toEqual({ error: expected });
});

test('reads back every amount that it formats', () => {
  const property = fc.property(fc.maxSafeNat(), (expected) => {
    expect(parseRupees(formatRupees(expected)).paise).toBe(expected);
  });

  fc.assert(property, { seed: 1 });
});

test('returns whole paise or an error for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,-₹ e') });
  const property = fc.property(text, (input) => {
    const { paise, error } = parseRupees(input);
    expect(Number.isSafeInteger(paise)).toBe(error === undefined);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
