import { getInitials } from './getInitials';

test.each([
  ['Sharma Tea House', 'ST'],
  ['ravi.counter', 'RC'],
  ['ravi.2024', 'R'],
  ['786', '7'],
  ['☕ (New) Cafe', 'NC'],
  ['शर्मा चाय', 'शच'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
