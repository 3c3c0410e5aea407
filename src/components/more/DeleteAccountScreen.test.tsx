import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildMe,
  buildWallet,
  createFakeServer,
  renderApp,
} from '../../testing';
import type { Role } from '../../types';

async function renderDeletion(role: Role) {
  const server = createFakeServer()
    .on('get', '/me', buildMe({ user: { role } }))
    .on('get', '/wallet', buildWallet({ balancePaise: 50_000 }));
  const app = await renderApp({ server, route: { name: 'DeleteAccount' } });
  await screen.findByText('Kept for 5 years');
  return app;
}

test('advises an owner to withdraw the balance first', async () => {
  await renderDeletion('owner');

  expect(
    await screen.findByText('₹500.00 is still in your wallet')
  ).toBeOnTheScreen();
});

test('tells a cashier that only their login is deleted', async () => {
  await renderDeletion('cashier');

  expect(screen.getByText(/^This deletes your own login/)).toBeOnTheScreen();
  expect(screen.queryByText(/is still in your wallet/)).toBeNull();
});

test('shows the address when no browser opens', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('no activity found'));
  const { user } = await renderDeletion('owner');

  await user.press(
    screen.getByRole('button', { name: 'Continue on the website' })
  );

  expect(
    await screen.findByText(/Visit https:\/\/bohni.test\/delete-account/)
  ).toBeOnTheScreen();
});
