import { screen } from '@testing-library/react-native';
import { createFakeServer, createRefusal, renderApp } from '../../testing';

const fieldErrors = { otp: 'wrong_otp' } as const;

test.each([
  {
    name: 'a wrong code',
    refusal: createRefusal(401, {
      code: 'wrong_otp',
      fieldErrors,
      attemptsLeft: 2,
    }),
    expected: /^Wrong code. 2 tries left/,
  },
  {
    name: 'a username with no invitation',
    refusal: createRefusal(401, { code: 'wrong_otp', fieldErrors }),
    expected: /^Check the username and code/,
  },
  {
    name: 'an expired code',
    refusal: createRefusal(401, { code: 'otp_expired' }),
    expected: /Ask the owner to resend/,
  },
])('explains $name', async ({ refusal, expected }) => {
  const server = createFakeServer().on(
    'post',
    '/auth/invitation/accept',
    refusal
  );
  const { user } = await renderApp({
    server,
    isSignedIn: false,
    route: { name: 'Join' },
  });
  await user.paste(screen.getByLabelText('Username'), 'ravi.counter');
  await user.paste(screen.getByLabelText('Invitation code'), '004821');
  await user.paste(screen.getByLabelText('New password'), 'Chai2024');

  await user.press(screen.getByRole('button', { name: 'Join' }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
