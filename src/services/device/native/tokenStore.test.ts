import { createTokenStore } from './tokenStore';

const mockKeychain = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }: { service: string }) =>
    mockKeychain.has(service) && { password: mockKeychain.get(service) },
  setGenericPassword: async (
    _username: string,
    password: string,
    { service }: { service: string }
  ) => mockKeychain.set(service, password),
  resetGenericPassword: async ({ service }: { service: string }) =>
    mockKeychain.delete(service),
}));

beforeEach(() => mockKeychain.clear());

test('discards a token that the Keychain kept from an earlier install', async () => {
  mockKeychain.set('session', 'earlier-token');

  const actual = await createTokenStore('session').loadToken();

  expect(actual).toBeNull();
});

test('loads the saved token after a restart', async () => {
  const store = createTokenStore('session');
  await store.loadToken();
  await store.saveToken('token');

  const actual = await createTokenStore('session').loadToken();

  expect(actual).toBe('token');
});
