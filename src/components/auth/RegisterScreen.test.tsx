import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing';

async function openRegister() {
  const app = await renderApp({ isSignedIn: false });
  await app.user.press(
    screen.getByRole('button', { name: 'Register your business' })
  );
  return app;
}

test('names what each empty field needs, without a request', async () => {
  const { user, server } = await openRegister();

  await user.press(screen.getByRole('button', { name: 'Create account' }));

  expect(await screen.findAllByRole('alert')).toHaveLength(6);
  expect(screen.getByText('Enter your UPI ID.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/register')).toHaveLength(0);
});

test('asks before discarding typed text', async () => {
  const { user } = await openRegister();
  await user.paste(screen.getByLabelText('Legal name'), 'Sharma Tea House');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
