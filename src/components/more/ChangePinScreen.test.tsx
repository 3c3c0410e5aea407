import { screen } from '@testing-library/react-native';
import {
  createFakeServer,
  createRefusal,
  pressKeys,
  renderApp,
} from '../../testing';

test('refuses the current PIN as the new one', async () => {
  await renderApp({ route: { name: 'ChangePin' } });

  await pressKeys('48214821');

  expect(
    screen.getByText('This is the same as the current one.')
  ).toBeOnTheScreen();
});

test('returns to the current PIN when it was wrong', async () => {
  const refusal = createRefusal(422, { code: 'wrong_pin', attemptsLeft: 4 });
  await renderApp({
    server: createFakeServer().on('post', '/me/pin/change', refusal),
    route: { name: 'ChangePin' },
  });

  await pressKeys('135773957395');

  await screen.findByText('Enter your current PIN');
  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});
