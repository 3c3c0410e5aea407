import { screen } from '@testing-library/react-native';
import {
  buildMe,
  createFakeServer,
  createRefusal,
  pressKeys,
  renderApp,
  timeoutFailure,
} from '../../testing';

async function renderSetPin() {
  const server = createFakeServer()
    .on('get', '/me', buildMe({ user: { pinSet: false } }))
    .on('post', '/me/pin', undefined);
  await renderApp({ server });
  return server;
}

test('sends a PIN that was entered twice, with its leading zero', async () => {
  const server = await renderSetPin();

  await pressKeys('04820482');

  await screen.findAllByRole('tab');
  expect(server.getRequests('post', '/me/pin')[0]?.body).toEqual({
    pin: '0482',
  });
});

test('refuses four equal digits at the first entry', async () => {
  await renderSetPin();

  await pressKeys('1111');

  expect(
    screen.getByText("Don't use the same digit four times.")
  ).toBeOnTheScreen();
});

test('starts again without a request when the entries differ', async () => {
  const server = await renderSetPin();

  await pressKeys('48214812');

  expect(
    screen.getByText("The PINs didn't match. Start again.")
  ).toBeOnTheScreen();
  expect(server.getRequests('post', '/me/pin')).toHaveLength(0);
});

test('shows a failed save', async () => {
  (await renderSetPin()).on('post', '/me/pin', timeoutFailure);

  await pressKeys('48214821');

  expect(await screen.findByText(/^This is taking too long/)).toBeOnTheScreen();
});

test('continues to Home when an earlier attempt had already set the PIN', async () => {
  (await renderSetPin()).on(
    'post',
    '/me/pin',
    createRefusal(409, { code: 'pin_already_set' })
  );

  await pressKeys('48214821');

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});
