import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import {
  createRefusal,
  FakeServer,
  networkFailure,
} from '../testing/FakeServer';
import { createFakeTokenStore } from '../testing/fakeServices';
import { createApiClient } from './api/apiClient';
import { createSessionRevoker } from './sessionRevoker';

const unauthenticated = createRefusal(401, { code: 'unauthenticated' });
let stopRevoker: () => void;

/** Launches the app with `storedText` left by earlier sign-outs, and another session current. */
function startRevoker(server: FakeServer, storedText: string | null) {
  axios.defaults.adapter = server.adapter;
  const store = createFakeTokenStore(storedText);
  const onSessionEnded = jest.fn();
  const api = createApiClient({
    baseUrl: 'https://api.bohni.test',
    getToken: () => 'current',
    onSessionEnded,
    onUnreachable: jest.fn(),
  });
  const revoker = createSessionRevoker(api, store);
  stopRevoker = revoker.start();
  return { revoker, store, onSessionEnded };
}

afterEach(() => stopRevoker());

test('ends every stored session on launch', async () => {
  const server = new FakeServer().on('post', '/auth/logout', undefined);

  startRevoker(server, 'first second');

  await waitFor(() =>
    expect(server.getRequests('post', '/auth/logout')).toMatchObject([
      { authorization: 'Bearer first' },
      { authorization: 'Bearer second' },
    ])
  );
});

test('keeps only the token whose request failed', async () => {
  const server = new FakeServer().on(
    'post',
    '/auth/logout',
    ({ authorization }) =>
      authorization === 'Bearer first' ? networkFailure : undefined
  );

  const { store } = startRevoker(server, 'first second');

  await waitFor(async () => expect(await store.loadToken()).toBe('first'));
});

test('drops the token of a session that had already ended', async () => {
  const server = new FakeServer().on('post', '/auth/logout', unauthenticated);

  const { store } = startRevoker(server, 'first');

  await waitFor(async () => expect(await store.loadToken()).toBeNull());
});

test('keeps the current session after a 401 for an earlier one', async () => {
  const server = new FakeServer().on('post', '/auth/logout', unauthenticated);

  const { store, onSessionEnded } = startRevoker(server, 'first');

  await waitFor(() => expect(store.clearToken).toHaveBeenCalled());
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test('stores a token before any request, so that it survives a restart', async () => {
  const { revoker, store } = startRevoker(new FakeServer(), null);

  await revoker.addPendingToken('first');

  expect(store.saveToken).toHaveBeenCalledWith('first');
});
