import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildBankAccount,
  createFakeServer,
  createRefusal,
  pressKeys,
  renderApp,
} from '../../testing';

const validInput = {
  "Account holder's name": ' Anita Sharma ',
  'Account number': '0012 3456 7890',
  'Account number again': '0012-3456-7890',
  'IFSC': ' hdfc0000053 ',
};

async function fillForm(overrides: Partial<typeof validInput> = {}) {
  const server = createFakeServer().on(
    'post',
    '/bank-accounts',
    buildBankAccount()
  );
  await renderApp({ server, route: { name: 'AddBankAccount' } });
  for (const [label, text] of Object.entries({ ...validInput, ...overrides })) {
    await userEvent.paste(screen.getByLabelText(label), text);
  }
  return server;
}

function submitForm() {
  return userEvent.press(screen.getByRole('button', { name: 'Add account' }));
}

test("names the IFSC's bank", async () => {
  await fillForm();

  expect(screen.getByText('HDFC Bank')).toBeOnTheScreen();
});

test('sends normalized values with the PIN', async () => {
  const server = await fillForm();

  await submitForm();
  await pressKeys('0482');

  const expected = {
    holderName: 'Anita Sharma',
    accountNumber: '001234567890',
    ifsc: 'HDFC0000053',
    pin: '0482',
  };
  await waitFor(() =>
    expect(server.getRequests('post', '/bank-accounts')[0]?.body).toEqual(
      expected
    )
  );
});

test('accepts a well-formed IFSC of an unknown bank', async () => {
  await fillForm({ IFSC: 'ZZZZ0000001' });

  await submitForm();

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test('refuses account numbers that differ', async () => {
  await fillForm({ 'Account number again': '001234567809' });

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "The two account numbers don't match."
  );
});

test("shows the server's field error and keeps the typed text", async () => {
  const server = await fillForm();
  server.on(
    'post',
    '/bank-accounts',
    createRefusal(422, {
      code: 'validation_failed',
      fieldErrors: { accountNumber: 'account_already_added' },
    })
  );

  await submitForm();
  await pressKeys('4821');

  await waitFor(() =>
    expect(screen.getByLabelText('Account number')).toHaveProp(
      'accessibilityHint',
      "You've already added this account."
    )
  );
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue(
    '0012 3456 7890'
  );
});

test('asks before discarding typed text', async () => {
  await fillForm();

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
