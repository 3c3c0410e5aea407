import { extractOtp } from './extractOtp';

test.each([
  ['004821', '004821'],
  ['004 821', '004821'],
  ['००४८२१', '004821'],
  [
    '004821 is your Bohni code to sign in. It is valid for 5 minutes.',
    '004821',
  ],
  ['12004821', '004821'],
  ['48', '48'],
  ['4a8', '48'],
  ['', ''],
])('reads %j as %j', (text, expected) => {
  expect(extractOtp(text)).toBe(expected);
});

test('builds no complete code from scattered digits', () => {
  expect(extractOtp('Table 12, bill 345, seat 67')).toHaveLength(5);
});
