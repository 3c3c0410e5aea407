import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import {
  createFakeServer,
  createRefusal,
  FakeWebSocket,
  renderApp,
  setOnline,
} from '../../testing';
import type { FakeServer } from '../../testing';

const pinStep = { stepToken: 'step', nextStep: 'pin' } as const;

async function submitCredentials(server: FakeServer) {
  const { user } = await renderApp({ server, isSignedIn: false });
  await user.paste(screen.getByLabelText('Username'), 'Anita.Shop ');
  await user.paste(screen.getByLabelText('Password'), ' Chai2024');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  return user;
}

function createLockingServer(lockedUntil: string) {
  return createFakeServer().on(
    'post',
    '/auth/login',
    createRefusal(423, { code: 'account_locked', lockedUntil })
  );
}

test('sends the normalized username, the password as typed and the device', async () => {
  const server = createFakeServer().on('post', '/auth/login', pinStep);

  await submitCredentials(server);

  expect(server.getRequests('post', '/auth/login')[0]?.body).toEqual({
    username: 'anita.shop',
    password: ' Chai2024',
    deviceId: 'test-device',
    deviceName: 'Test phone',
  });
});

test('sends one request when the return key follows a tap', async () => {
  const server = createFakeServer().on(
    'post',
    '/auth/login',
    () => new Promise(() => {})
  );
  await submitCredentials(server);

  await act(async () =>
    fireEvent(screen.getByLabelText('Password'), 'submitEditing')
  );

  expect(server.getRequests('post', '/auth/login')).toHaveLength(1);
});

test('shows the attempts left after a wrong password', async () => {
  const refusal = createRefusal(401, {
    code: 'wrong_credentials',
    attemptsLeft: 3,
  });

  await submitCredentials(
    createFakeServer().on('post', '/auth/login', refusal)
  );

  expect(
    await screen.findByText('Wrong username or password. 3 tries left.')
  ).toBeOnTheScreen();
});

test('says that the code could not be sent when mail is down', async () => {
  const refusal = createRefusal(503, { code: 'otp_delivery_failed' });

  await submitCredentials(
    createFakeServer().on('post', '/auth/login', refusal)
  );

  expect(
    await screen.findByText(/^We couldn't send the code/)
  ).toBeOnTheScreen();
});

test('shows the end of a lock in Indian time', async () => {
  await submitCredentials(createLockingServer('2099-01-10T05:27:00Z'));

  expect(
    await screen.findByText('Sign-in is locked until 10:57 am')
  ).toBeOnTheScreen();
});

test('hides the lock when another username is typed', async () => {
  const user = await submitCredentials(
    createLockingServer('2099-01-10T05:27:00Z')
  );
  await screen.findByText(/^Sign-in is locked/);

  await user.type(screen.getByLabelText('Username'), '2');

  expect(screen.queryByText(/^Sign-in is locked/)).toBeNull();
});

test('has cleared the password when the user returns from the PIN step', async () => {
  const user = await submitCredentials(
    createFakeServer().on('post', '/auth/login', pinStep)
  );

  await user.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
});

test('disables Sign in while offline', async () => {
  await renderApp({ isSignedIn: false });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('explains a session that the server ended', async () => {
  await renderApp();

  await act(async () => FakeWebSocket.getLatest().disconnect(4401));

  expect(await screen.findByText("You've been signed out")).toBeOnTheScreen();
});

test('copies the support address when no app can open it', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('no activity found'));
  const { user, services } = await renderApp({ isSignedIn: false });

  await user.press(
    await screen.findByRole('link', { name: /help@bohni.test/ })
  );

  expect(services.clipboard.copyText).toHaveBeenCalledWith('help@bohni.test');
});

test('translates a refusal when the language changes', async () => {
  const server = createFakeServer().on(
    'post',
    '/auth/login',
    createRefusal(401, { code: 'wrong_credentials' })
  );
  const user = await submitCredentials(server);
  await screen.findByText('Wrong username or password.');

  await user.press(screen.getByRole('button', { name: /^Change language/ }));

  expect(await screen.findByText('यूज़रनेम या पासवर्ड गलत है।')).toBeOnTheScreen();
});

test('translates a field error when the language changes', async () => {
  const { user } = await renderApp({ isSignedIn: false });
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Enter your password.');

  await user.press(screen.getByRole('button', { name: /^Change language/ }));

  expect(await screen.findByText('अपना पासवर्ड डालें।')).toBeOnTheScreen();
});

test('has no back button after the keyboard was used on another screen', async () => {
  const { user } = await renderApp({ isSignedIn: false });
  await user.press(screen.getByRole('button', { name: /^Register/ }));
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));

  await user.press(await screen.findByRole('button', { name: 'Back' }));

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
