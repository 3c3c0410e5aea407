import { screen } from '@testing-library/react-native';
import { buildTransaction, pushLiveMessage, renderApp } from '../testing';

const ROW_NAME = /Table 4/;

async function receivePaymentOnMoreTab() {
  const { user } = await renderApp();
  await screen.findByText(/No payments yet/);
  await user.press(screen.getByRole('tab', { name: 'More' }));
  await pushLiveMessage({
    type: 'transaction.updated',
    data: buildTransaction({ note: 'Table 4' }),
  });
  await screen.findByTestId('payment-banner');
  return user;
}

test('a hidden tab does not render a payment', async () => {
  await receivePaymentOnMoreTab();

  expect(
    screen.queryByTestId('transaction-row', { includeHiddenElements: true })
  ).toBeNull();
});

test('a tab shows the payments that arrived while it was hidden', async () => {
  const user = await receivePaymentOnMoreTab();

  await user.press(screen.getByRole('tab', { name: 'Home' }));

  expect(
    await screen.findByRole('button', { name: ROW_NAME })
  ).toBeOnTheScreen();
});
