import { parseApiUrl } from './apiUrl';

test('a release build refuses http', () => {
  expect(() => parseApiUrl('http://api.bohni.test', false)).toThrow(
    'API_URL must start with https://'
  );
});

test('a debug build accepts http', () => {
  expect(parseApiUrl('http://127.0.0.1:8080', true)).toBe(
    'http://127.0.0.1:8080'
  );
});

test('a trailing slash is dropped', () => {
  expect(parseApiUrl('https://api.bohni.test/', false)).toBe(
    'https://api.bohni.test'
  );
});
