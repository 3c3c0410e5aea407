import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { storage } from '../../../services/storage';
import {
  loadWithdrawalAttempt,
  saveWithdrawalAttempt,
} from '../../../services/withdrawalAttempt';
import {
  buildBankAccount,
  buildPage,
  buildWallet,
  createFakeServer,
  createRefusal,
  pressKeys,
  pushLiveMessage,
  renderApp,
  timeoutFailure,
} from '../../../testing';
import type { FakeServer } from '../../../testing';
import type { Withdrawal } from '../../../types';

const withdrawal: Withdrawal = {
  id: 'withdrawal-1',
  requestId: 'f'.repeat(32),
  businessId: 'business-1',
  bankAccountId: 'bank-account-1',
  transactionId: 'transaction-1',
  holderName: 'Anita Sharma',
  accountLast4: '4417',
  ifsc: 'HDFC0000053',
  amountPaise: 30_000,
  status: 'requested',
  bankRef: null,
  reason: null,
  createdAt: '2026-03-10T05:10:52Z',
  updatedAt: '2026-03-10T05:10:52Z',
};

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Opens the dialog with ₹1,500.50 available. */
async function openDialog(): Promise<FakeServer> {
  const accounts = [
    buildBankAccount(),
    buildBankAccount({ id: 'bank-account-2', ifsc: 'SBIN0001234' }),
    buildBankAccount({
      id: 'bank-account-3',
      ifsc: 'ICIC0000001',
      verified: false,
      status: 'failed',
    }),
  ];
  const server = createFakeServer()
    .on(
      'get',
      '/wallet',
      buildWallet({ balancePaise: 200_050, heldPaise: 50_000 })
    )
    .on('get', '/bank-accounts', buildPage(accounts))
    .on('get', '/withdrawals/{id}', withdrawal)
    .on('post', '/withdrawals', withdrawal);
  await renderApp({ server, tab: 'Wallet' });
  await screen.findAllByTestId('bank-account-row');
  await pressButton('Withdraw');
  return server;
}

async function enterAmount(amount: string) {
  await userEvent.paste(await screen.findByLabelText('Amount'), amount);
  await pressButton('Continue');
}

async function withdraw(amount: string) {
  await enterAmount(amount);
  await pressKeys('4821');
}

function listSent(server: FakeServer, field: string) {
  return server
    .getRequests('post', '/withdrawals')
    .map(({ body }) => body[field]);
}

test.each([
  ['1,250.5', 125_050],
  ['₹ 100', 10_000],
])('sends "%s" as %i paise', async (amount, expected) => {
  const server = await openDialog();

  await withdraw(amount);

  await waitFor(() =>
    expect(listSent(server, 'amountPaise')).toEqual([expected])
  );
});

test.each([
  ['99.99', 'The smallest withdrawal is ₹100.'],
  ['1500.51', 'You can withdraw up to ₹1,500.50, your available balance.'],
  ['120,50', 'Use a point for paise, like 12.50.'],
])('refuses "%s"', async (amount, expected) => {
  await openDialog();

  await enterAmount(amount);

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('Max fills in the available balance', async () => {
  await openDialog();

  await pressButton(/^Max/);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,500.50');
});

test('offers only verified accounts', async () => {
  await openDialog();

  await pressButton(/^To: /);

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('withdraws to the chosen account', async () => {
  const server = await openDialog();
  await pressButton(/^To: /);
  await userEvent.press(
    await screen.findByRole('radio', { name: /^State Bank of India/ })
  );

  await withdraw('300');

  await waitFor(() =>
    expect(listSent(server, 'bankAccountId')).toEqual(['bank-account-2'])
  );
});

test('shows the requested withdrawal', async () => {
  await openDialog();

  await withdraw('300');

  expect(await screen.findByTestId('status-card')).toHaveTextContent(
    /^₹300\.00Requested/
  );
});

test("returns to the typed amount with the server's refusal", async () => {
  const server = await openDialog();
  server.on(
    'post',
    '/withdrawals',
    createRefusal(422, {
      code: 'validation_failed',
      fieldErrors: { amountPaise: 'insufficient_balance' },
    })
  );

  await withdraw('300');

  expect(
    await screen.findByText('This is more than your available balance.')
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300');
});

test('stores the attempt, without the PIN, before it sends the request', async () => {
  const server = await openDialog();
  let storedAttempt: unknown;
  server.on('post', '/withdrawals', async () => {
    storedAttempt = await loadWithdrawalAttempt();
    return withdrawal;
  });

  await withdraw('300');

  await screen.findByTestId('status-card');
  expect(storedAttempt).toEqual({
    requestId: listSent(server, 'requestId')[0],
    amountPaise: 30_000,
    bankAccountId: 'bank-account-1',
  });
});

test('sends nothing when the attempt cannot be stored', async () => {
  const server = await openDialog();
  const setItem = jest.spyOn(storage, 'setItem');
  setItem.mockRejectedValue(new Error('The disk is full'));

  await withdraw('300');

  await screen.findByRole('alert').finally(() => setItem.mockRestore());
  expect(listSent(server, 'requestId')).toEqual([]);
});

test('retries an attempt stored before a restart with its requestId', async () => {
  const { requestId, amountPaise, bankAccountId } = withdrawal;
  await saveWithdrawalAttempt({ requestId, amountPaise, bankAccountId });
  const server = await openDialog();

  await pressButton('Try again');
  await pressKeys('4821');

  await waitFor(() =>
    expect(listSent(server, 'requestId')).toEqual([requestId])
  );
});

describe('after a timeout', () => {
  async function timeOut() {
    const server = await openDialog();
    server.on('post', '/withdrawals', timeoutFailure);
    await withdraw('300');
    await screen.findByText('Not confirmed yet');
    return server.on('post', '/withdrawals', withdrawal);
  }

  async function expectOneRequestId(server: FakeServer, requestCount: number) {
    await waitFor(() =>
      expect(listSent(server, 'requestId')).toHaveLength(requestCount)
    );
    expect(new Set(listSent(server, 'requestId')).size).toBe(1);
  }

  test('a retry reuses the requestId', async () => {
    const server = await timeOut();

    await pressButton('Try again');
    await pressKeys('4821');

    await expectOneRequestId(server, 2);
  });

  test('a retry keeps the requestId when the withdrawal is listed meanwhile', async () => {
    const server = await timeOut();
    await pressButton('Try again');
    const requestId = String(listSent(server, 'requestId')[0]);
    const data = { ...withdrawal, requestId };
    server.on('get', '/withdrawals', buildPage([data]));
    const countListRequests = () =>
      server.getRequests('get', '/withdrawals').length;
    const previousCount = countListRequests();
    await pushLiveMessage({ type: 'withdrawal.updated', data });
    await waitFor(() =>
      expect(countListRequests()).toBeGreaterThan(previousCount)
    );

    await pressKeys('4821');

    await expectOneRequestId(server, 2);
  });

  test('a wrong PIN does not replace the requestId', async () => {
    const server = await timeOut();
    server.on(
      'post',
      '/withdrawals',
      createRefusal(422, { code: 'wrong_pin', attemptsLeft: 4 })
    );
    await pressButton('Try again');
    await pressKeys('1357');
    await screen.findByText('Wrong PIN. 4 tries left.');

    await pressKeys('4821');

    await expectOneRequestId(server, 3);
  });

  test('a second withdrawal gets a new requestId once the first is known to exist', async () => {
    const server = await timeOut();
    server.on(
      'post',
      '/withdrawals',
      createRefusal(409, { code: 'request_conflict' })
    );
    await pressButton('Change amount or account');
    await withdraw('200');
    await screen.findByText(/^Your earlier withdrawal did go through/);

    await withdraw('200');

    await waitFor(() => expect(listSent(server, 'requestId')).toHaveLength(3));
    const [first, second, third] = listSent(server, 'requestId');
    expect(second).toBe(first);
    expect(third).not.toBe(first);
  });
});
