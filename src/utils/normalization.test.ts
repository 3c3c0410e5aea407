import {
  normalizeAccountNumber,
  normalizeIfsc,
  normalizeMobile,
  normalizeUsername,
  normalizeVpa,
} from './normalization';

test.each([
  '+91 98765 43210',
  '919876543210',
  '09876543210',
  '98765-43210',
  '\u202a+91 98765 43210\u202c',
  '९८७६५४३२१०',
])('reads the mobile "%s" as its ten digits', (text) => {
  expect(normalizeMobile(text)).toBe('9876543210');
});

test('keeps a ten-digit mobile that starts with 91', () => {
  expect(normalizeMobile('9198765432')).toBe('9198765432');
});

test.each([
  [' Shop.One@OKBank ', 'shop.one@okbank', normalizeVpa],
  [' hdfc0000053 ', 'HDFC0000053', normalizeIfsc],
  ['0012 3456 7890', '001234567890', normalizeAccountNumber],
  ['Anita.Shop ', 'anita.shop', normalizeUsername],
])('reads "%s" as %s', (text, expected, normalize) => {
  expect(normalize(text)).toBe(expected);
});
