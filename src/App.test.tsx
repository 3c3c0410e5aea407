import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { CACHE_STORAGE_KEY } from './services/cache/persistence';
import { storage } from './services/storage';
import {
  buildBusiness,
  connectSocket,
  createFakeServer,
  createRefusal,
  FakeWebSocket,
  pushLiveMessage,
  renderApp,
  getSessionToken,
  setOnline,
} from './testing';

test('shows the five tabs to a signed-in user', async () => {
  await renderApp();

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test("follows the phone's language", async () => {
  await renderApp({ locale: 'hi-IN' });

  expect(screen.getByRole('tab', { name: 'लेन-देन' })).toBeOnTheScreen();
});

test('authenticates the socket with its first message', async () => {
  await renderApp();

  await connectSocket();

  const { url, sentMessages } = FakeWebSocket.getLatest();
  expect(url).toBe('wss://api.bohni.test/live');
  expect(sentMessages).toEqual([{ type: 'auth', token: getSessionToken() }]);
});

test('closes the socket in the background, where Android pauses timers', async () => {
  await renderApp();
  await connectSocket();

  await act(async () => focusManager.setFocused(false));

  expect(FakeWebSocket.getLatest().isClosed).toBe(true);
});

test('clears the token after a 401', async () => {
  const server = createFakeServer().on(
    'get',
    '/me',
    createRefusal(401, { code: 'unauthenticated' })
  );

  const { services } = await renderApp({ server });

  expect(services.tokenStore.clearToken).toHaveBeenCalled();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('removes the stored cache when the server ends the session', async () => {
  await renderApp();
  await waitFor(async () =>
    expect(await storage.getItem(CACHE_STORAGE_KEY)).toContain('sharmatea')
  );

  await act(async () => FakeWebSocket.getLatest().disconnect(4401));

  expect(await storage.getItem(CACHE_STORAGE_KEY)).toBeNull();
});

test('shows a banner while offline', async () => {
  await renderApp();

  await setOnline(false);

  expect(screen.getByText(/^You're offline\./)).toBeOnTheScreen();
});

test('shows a banner as soon as the business is suspended', async () => {
  await renderApp();

  await pushLiveMessage({
    type: 'business.updated',
    data: buildBusiness({ status: 'suspended' }),
  });

  expect(
    await screen.findByText(/^Your business is suspended/)
  ).toBeOnTheScreen();
});
