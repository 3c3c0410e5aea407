import { screen } from '@testing-library/react-native';
import {
  buildBankAccount,
  buildMe,
  buildPage,
  buildWallet,
  createFakeServer,
  createRefusal,
  renderApp,
  setOnline,
} from '../../testing';

const tab = 'Wallet';

function createFundedServer() {
  return createFakeServer()
    .on(
      'get',
      '/wallet',
      buildWallet({ balancePaise: 2_486_050, heldPaise: 500_000 })
    )
    .on('get', '/bank-accounts', buildPage([buildBankAccount()]));
}

function getWithdrawButton() {
  return screen.getByRole('button', { name: 'Withdraw' });
}

test('splits the balance into available and held', async () => {
  await renderApp({ server: createFundedServer(), tab });

  expect(await screen.findByTestId('available-balance')).toHaveTextContent(
    '₹19,860.50'
  );
  expect(screen.getByTestId('held-balance')).toHaveTextContent('₹5,000.00');
});

test('shows the balance after each ledger entry', async () => {
  const server = createFakeServer().on(
    'get',
    '/ledger',
    buildPage([
      {
        transactionId: 'fee-1',
        type: 'fee',
        direction: 'debit',
        amountPaise: 590,
        balancePaise: 24_410,
        version: 2,
        createdAt: new Date().toISOString(),
      },
    ])
  );

  await renderApp({ server, tab });

  expect(await screen.findByTestId('ledger-row')).toHaveTextContent(
    /^Fee.*−₹5\.90₹244\.10$/
  );
});

test("does not request a cashier's bank accounts", async () => {
  const server = createFundedServer().on(
    'get',
    '/me',
    buildMe({ user: { role: 'cashier' } })
  );

  await renderApp({ server, tab });

  await screen.findByText('No entries yet');
  expect(server.getRequests('get', '/bank-accounts')).toEqual([]);
});

describe('Withdraw is disabled, with the reason,', () => {
  const unverified = buildBankAccount({ verified: false, status: 'verifying' });

  test.each([
    [
      'without an account',
      createFundedServer().on('get', '/bank-accounts', buildPage([])),
      /^Needed to withdraw/,
    ],
    [
      'during verification',
      createFundedServer().on('get', '/bank-accounts', buildPage([unverified])),
      /is being verified/,
    ],
    [
      'after a failed verification',
      createFundedServer().on(
        'get',
        '/bank-accounts',
        buildPage([{ ...unverified, status: 'failed' }])
      ),
      /couldn't be verified/,
    ],
    [
      'when the accounts do not load',
      createFundedServer().on(
        'get',
        '/bank-accounts',
        createRefusal(429, { code: 'rate_limited' })
      ),
      /accounts didn't load/,
    ],
    [
      'while paused',
      createFundedServer().on(
        'get',
        '/wallet',
        buildWallet({ withdrawalsPaused: true })
      ),
      /^Withdrawals are paused/,
    ],
    [
      'while suspended',
      createFundedServer().on(
        'get',
        '/me',
        buildMe({ business: { status: 'suspended' } })
      ),
      /^You can't withdraw while/,
    ],
  ])('%s', async (_, server, reason) => {
    await renderApp({ server, tab });

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(getWithdrawButton()).toBeDisabled();
  });

  test('offline', async () => {
    await renderApp({ server: createFundedServer(), tab });
    await screen.findByTestId('bank-account-row');

    await setOnline(false);

    expect(
      screen.getByText('Connect to the internet to withdraw.')
    ).toBeOnTheScreen();
    expect(getWithdrawButton()).toBeDisabled();
  });
});

test('keeps an account whose removal failed', async () => {
  const server = createFundedServer().on(
    'delete',
    '/bank-accounts/{id}',
    createRefusal(503, { code: 'unavailable' })
  );
  const { user } = await renderApp({ server, tab });
  await user.press(await screen.findByTestId('bank-account-row'));

  await user.press(
    await screen.findByRole('button', { name: 'Remove account' })
  );
  await user.press(await screen.findByRole('button', { name: 'Remove' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Bohni is busy/);
  expect(
    screen.getByTestId('bank-account-row', { includeHiddenElements: true })
  ).toBeOnTheScreen();
});
