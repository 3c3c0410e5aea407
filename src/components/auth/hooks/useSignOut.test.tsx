import { screen, waitFor } from '@testing-library/react-native';
import {
  loadWithdrawalAttempt,
  saveWithdrawalAttempt,
} from '../../../services/withdrawalAttempt';
import {
  createFakeServer,
  networkFailure,
  renderApp,
  getSessionToken,
  setOnline,
} from '../../../testing';
import type { FakeServer } from '../../../testing';

async function signOut(server: FakeServer) {
  const { user, services } = await renderApp({ server, tab: 'More' });
  await user.press(screen.getByText('Sign out'));
  await user.press(await screen.findByLabelText('Sign out'));
  await screen.findByRole('button', { name: 'Sign in' });
  return services;
}

function listAuthorizations(server: FakeServer) {
  return server
    .getRequests('post', '/auth/logout')
    .map(({ authorization }) => authorization);
}

test('signs out without waiting for the response', async () => {
  const server = createFakeServer().on(
    'post',
    '/auth/logout',
    () => new Promise(() => {})
  );

  await signOut(server);

  expect(listAuthorizations(server)).toEqual([`Bearer ${getSessionToken()}`]);
});

test('ends the server session once the connection returns', async () => {
  const server = createFakeServer().on('post', '/auth/logout', networkFailure);
  await signOut(server);
  await setOnline(false);

  await setOnline(true);

  await waitFor(() =>
    expect(listAuthorizations(server)).toEqual([
      `Bearer ${getSessionToken()}`,
      `Bearer ${getSessionToken()}`,
    ])
  );
});

test('deletes shared statements and receipts', async () => {
  const services = await signOut(createFakeServer());

  expect(services.share.removeFiles).toHaveBeenCalled();
});

test('deletes the stored withdrawal attempt', async () => {
  await saveWithdrawalAttempt({
    requestId: 'f'.repeat(32),
    amountPaise: 30_000,
    bankAccountId: 'bank-account-1',
  });

  await signOut(createFakeServer());

  await waitFor(async () => expect(await loadWithdrawalAttempt()).toBeNull());
});
