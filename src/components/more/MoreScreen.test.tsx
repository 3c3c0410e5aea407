import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { usePreferencesStore } from '../../stores';
import {
  buildMe,
  buildPage,
  buildUser,
  createFakeServer,
  renderApp,
} from '../../testing';

test('counts the cashiers who are not deactivated', async () => {
  const staff = [
    buildUser({ id: '1' }),
    buildUser({ id: '2', joined: false }),
    buildUser({ id: '3', active: false }),
  ];

  await renderApp({
    server: createFakeServer().on('get', '/staff', buildPage(staff)),
    tab: 'More',
  });

  expect(await screen.findByText('2 cashiers')).toBeOnTheScreen();
});

test('neither shows nor requests the staff for a cashier', async () => {
  const server = createFakeServer().on(
    'get',
    '/me',
    buildMe({ user: { role: 'cashier' } })
  );

  await renderApp({ server, tab: 'More' });

  expect(screen.queryByText('Staff')).toBeNull();
  expect(server.getRequests('get', '/staff')).toHaveLength(0);
});

test('turns the payment voice off', async () => {
  const { user } = await renderApp({ tab: 'More' });

  await user.press(screen.getByText('Payment voice'));
  await user.press(await screen.findByRole('radio', { name: /^Off/ }));

  expect(usePreferencesStore.getState().isVoiceOn).toBe(false);
});

test('changes the language', async () => {
  const { user } = await renderApp({ tab: 'More' });

  await user.press(screen.getByText('Language'));
  await user.press(await screen.findByRole('radio', { name: 'हिन्दी' }));

  expect(
    await screen.findByText('पिन बदलें', { includeHiddenElements: true })
  ).toBeOnTheScreen();
});

test("opens the privacy page in the app's language", async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  const { user } = await renderApp({ tab: 'More' });

  await user.press(screen.getByText('Privacy'));

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://bohni.test/privacy?lang=en'
  );
});
