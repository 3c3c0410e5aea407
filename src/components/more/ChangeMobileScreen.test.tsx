import { screen } from '@testing-library/react-native';
import {
  createFakeServer,
  createRefusal,
  pressKeys,
  renderApp,
} from '../../testing';
import type { FakeServer } from '../../testing';

async function submitChange(server: FakeServer) {
  const { user } = await renderApp({ server, route: { name: 'ChangeMobile' } });
  await user.paste(
    screen.getByLabelText('New mobile number'),
    '+91 91234 56789'
  );
  await user.paste(screen.getByLabelText('Password'), 'Chai2024');
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await pressKeys('4821');
  return user;
}

function createAcceptingServer() {
  return createFakeServer().on('post', '/me/mobile/change', {
    mobileLast4: '6789',
    resendInSeconds: 0,
    resendsLeft: 3,
  });
}

test('shows a wrong password beside its field', async () => {
  const refusal = createRefusal(422, {
    code: 'wrong_password',
    fieldErrors: { password: 'wrong_password' },
    attemptsLeft: 4,
  });

  await submitChange(
    createFakeServer().on('post', '/me/mobile/change', refusal)
  );

  await screen.findByText('Wrong password. 4 tries left.', {
    includeHiddenElements: true,
  });
  expect(await screen.findByLabelText('Password')).toHaveProp(
    'accessibilityHint',
    'Wrong password. 4 tries left.'
  );
});

test('resends the code without asking for the credentials again', async () => {
  const server = createAcceptingServer();
  const user = await submitChange(server);

  await user.press(
    await screen.findByRole('button', { name: 'Send a new code' })
  );

  const expected = { mobile: '9123456789', password: 'Chai2024', pin: '4821' };
  const actual = server
    .getRequests('post', '/me/mobile/change')
    .map(({ body }) => body);
  expect(actual).toEqual([expected, expected]);
});

test('keeps the typed number for a correction', async () => {
  const user = await submitChange(createAcceptingServer());

  await user.press(
    await screen.findByRole('button', { name: 'Wrong number? Change it' })
  );

  expect(screen.getByLabelText('New mobile number')).toHaveDisplayValue(
    '+91 91234 56789'
  );
});
