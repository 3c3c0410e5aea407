import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildUser,
  createFakeServer,
  createRefusal,
  renderApp,
  setOnline,
} from '../../testing';

const route = { name: 'Staff' } as const;
const invited = buildUser({
  id: 'ravi',
  username: 'ravi.counter',
  role: 'cashier',
  joined: false,
});

test('shows a refused resend in the dialog', async () => {
  const server = createFakeServer()
    .on('get', '/staff', buildPage([invited]))
    .on(
      'post',
      '/staff/{id}/invitation',
      createRefusal(503, { code: 'otp_delivery_failed' })
    );
  const { user } = await renderApp({ server, route });

  await user.press(await screen.findByText('ravi.counter'));
  await user.press(
    await screen.findByRole('button', { name: 'Resend invitation' })
  );

  expect(
    await screen.findByText(/^We couldn't send the code/)
  ).toBeOnTheScreen();
});

test('advises a new invitation for a reactivated cashier who never joined', async () => {
  const server = createFakeServer()
    .on('get', '/staff', buildPage([{ ...invited, active: false }]))
    .on('post', '/staff/{id}/reactivate', invited);
  const { user } = await renderApp({ server, route });

  await user.press(await screen.findByText('ravi.counter'));
  await user.press(await screen.findByRole('button', { name: 'Reactivate' }));

  expect(
    await screen.findByText(/Resend the invitation so ravi.counter can join/)
  ).toBeOnTheScreen();
});

test('loads the next page', async () => {
  const server = createFakeServer().on('get', '/staff', ({ query }) =>
    query.cursor
      ? buildPage([buildUser({ username: 'meena.counter' })])
      : buildPage([invited], 'next')
  );
  const { user } = await renderApp({ server, route });

  await user.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('meena.counter')).toBeOnTheScreen();
});

test('disables invitations while offline', async () => {
  await renderApp({ route });

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Invite a cashier' })
  ).toBeDisabled();
});
