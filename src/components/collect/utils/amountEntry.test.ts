import type { KeypadKey } from '../../ui';
import { applyAmountKey, formatAmountEntry } from './amountEntry';

test.each([
  ['0025', '25'],
  ['.5', '0.5'],
  ['1..5', '1.5'],
  ['1.005', '1.00'],
  ['12345678', '1,23,456'],
  ['1250.5', '1,250.5'],
])('the keys %s show as %s', (keys, expected) => {
  const text = ([...keys] as KeypadKey[]).reduce(applyAmountKey, '');

  expect(formatAmountEntry(text)).toBe(expected);
});

test('backspace removes the last character', () => {
  expect(applyAmountKey('12.', 'backspace')).toBe('12');
});
