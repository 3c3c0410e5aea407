import { buildContactUrl } from './buildContactUrl';

test.each([
  ['help@bohni.test', 'mailto:help@bohni.test'],
  ['+91 (80) 4000-1234', 'tel:+918040001234'],
])('links %s to %s', (contact, expected) => {
  expect(buildContactUrl(contact)).toBe(expected);
});
