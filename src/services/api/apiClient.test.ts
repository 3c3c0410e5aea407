import axios from 'axios';
import {
  createRefusal,
  FakeServer,
  networkFailure,
  timeoutFailure,
} from '../../testing/FakeServer';
import { buildTransaction } from '../../testing/fixtures';
import { createApiClient } from './apiClient';

function createClient(server: FakeServer, token: string | null = 'token') {
  axios.defaults.adapter = server.adapter;
  const options = {
    baseUrl: 'https://api.bohni.test',
    getToken: jest.fn(() => token),
    onSessionEnded: jest.fn(),
    onUnreachable: jest.fn(),
  };
  return { api: createApiClient(options), ...options };
}

const unauthenticated = createRefusal(401, { code: 'unauthenticated' });

test('sends the token to the path with its parameter filled in', async () => {
  const server = new FakeServer().on(
    'get',
    '/transactions/{id}',
    buildTransaction()
  );

  await createClient(server).api.get('/transactions/{id}', {
    path: { id: 'a/b' },
  });

  expect(server.getRequests('get', '/transactions/{id}')).toMatchObject([
    { url: '/transactions/a%2Fb', authorization: 'Bearer token' },
  ]);
});

test.each([
  ['timeout', timeoutFailure],
  ['network', networkFailure],
])('reports no answer as a transient %s error', async (code, failure) => {
  const { api, onUnreachable } = createClient(
    new FakeServer().on('get', '/wallet', failure)
  );

  await expect(api.get('/wallet')).rejects.toMatchObject({
    code,
    isTransient: true,
  });
  expect(onUnreachable).toHaveBeenCalled();
});

test('a 401 ends the session', async () => {
  const { api, onSessionEnded } = createClient(
    new FakeServer().on('get', '/wallet', unauthenticated)
  );

  await expect(api.get('/wallet')).rejects.toMatchObject({ status: 401 });

  expect(onSessionEnded).toHaveBeenCalledWith('unauthenticated');
});

test('a 401 without a session ends nothing', async () => {
  const { api, onSessionEnded } = createClient(
    new FakeServer().on('get', '/wallet', unauthenticated),
    null
  );

  await expect(api.get('/wallet')).rejects.toMatchObject({ status: 401 });

  expect(onSessionEnded).not.toHaveBeenCalled();
});

test('a late 401 for an earlier session leaves the new one alone', async () => {
  const { api, getToken, onSessionEnded } = createClient(
    new FakeServer().on('get', '/wallet', unauthenticated)
  );

  const response = api.get('/wallet');
  getToken.mockReturnValue('next-token');

  await expect(response).rejects.toMatchObject({ status: 401 });
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test('the reason of a 401 is kept when the socket has already ended the session', async () => {
  const refusal = createRefusal(401, { code: 'pin_attempts_exhausted' });
  const { api, getToken, onSessionEnded } = createClient(
    new FakeServer().on('get', '/wallet', refusal)
  );

  const response = api.get('/wallet');
  getToken.mockReturnValue(null);

  await expect(response).rejects.toMatchObject({ status: 401 });
  expect(onSessionEnded).toHaveBeenCalledWith('pin_attempts_exhausted');
});
