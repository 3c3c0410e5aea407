import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createFakeServer,
  createRefusal,
  networkFailure,
  renderApp,
} from '../../testing';
import type { FakeServer } from '../../testing';
import type { SignedOutParamList } from './routes';

const otpDelivery = {
  mobileLast4: '3210',
  resendInSeconds: 30,
  resendsLeft: 3,
};
const session = { sessionToken: 'new-session' };

function renderOtpStep(
  server: FakeServer,
  params: Partial<SignedOutParamList['SignInOtp']> = {}
) {
  return renderApp({
    server,
    isSignedIn: false,
    route: {
      name: 'SignInOtp',
      params: { stepToken: 'step', otpDelivery, ...params },
    },
  });
}

function getOtpField() {
  return screen.getByLabelText('6-digit code');
}

// userEvent.paste would go on to blur a field that the sixth digit has unmounted.
async function autofillOtp(text: string) {
  await act(async () => fireEvent.changeText(getOtpField(), text));
}

function getVerifyBodies(server: FakeServer) {
  return server.getRequests('post', '/auth/otp/verify').map(({ body }) => body);
}

test('stores the session token after the sixth digit', async () => {
  const { services } = await renderOtpStep(
    createFakeServer().on('post', '/auth/otp/verify', session)
  );

  await autofillOtp('004821');

  await waitFor(() =>
    expect(services.tokenStore.saveToken).toHaveBeenCalledWith('new-session')
  );
});

test('asks the server to reset a forgotten PIN', async () => {
  const server = createFakeServer().on('post', '/auth/otp/verify', session);
  const { user } = await renderOtpStep(server);

  await user.press(screen.getByRole('button', { name: 'Forgot PIN?' }));
  await autofillOtp('004 821');

  await screen.findAllByRole('tab');
  expect(getVerifyBodies(server)).toEqual([
    { stepToken: 'step', otp: '004821', resetPin: true },
  ]);
});

test('empties the field after a wrong code', async () => {
  const refusal = createRefusal(401, { code: 'wrong_otp', attemptsLeft: 2 });
  await renderOtpStep(
    createFakeServer().on('post', '/auth/otp/verify', refusal)
  );

  await autofillOtp('004821');

  await screen.findByText('Wrong code. 2 tries left.');
  expect(getOtpField()).toHaveDisplayValue('');
});

test('retries the same code after a network failure', async () => {
  const server = createFakeServer().on(
    'post',
    '/auth/otp/verify',
    networkFailure
  );
  const { user } = await renderOtpStep(server);
  await autofillOtp('004821');

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(getVerifyBodies(server).map(({ otp }) => otp)).toEqual([
    '004821',
    '004821',
  ]);
});

test('offers no resend during the countdown', async () => {
  await renderOtpStep(createFakeServer());

  expect(
    screen.getByText(/^You can ask for a new code in 0:\d\d/)
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('requests one code when none has been sent', async () => {
  const server = createFakeServer().on('post', '/auth/otp/resend', otpDelivery);

  await renderOtpStep(server, { otpDelivery: undefined });

  await screen.findByText(/ending in 3210/);
  expect(server.getRequests('post', '/auth/otp/resend')).toHaveLength(1);
});

test('names the time of the next code when the hourly quota is used', async () => {
  const refusal = createRefusal(429, {
    code: 'otp_resend_limit',
    lockedUntil: '2099-01-10T05:27:00Z',
  });

  await renderOtpStep(
    createFakeServer().on('post', '/auth/otp/resend', refusal),
    { otpDelivery: undefined }
  );

  expect(
    await screen.findByText(/ask for another at 10:57 am/)
  ).toBeOnTheScreen();
});

test('offers a way back to Sign-in when the step has expired', async () => {
  const refusal = createRefusal(401, { code: 'step_expired' });
  await renderOtpStep(
    createFakeServer().on('post', '/auth/otp/verify', refusal)
  );

  await autofillOtp('004821');

  expect(
    await screen.findByRole('button', { name: 'Back to sign-in' })
  ).toBeOnTheScreen();
});
