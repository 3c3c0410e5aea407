import { act, screen } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import {
  buildMe,
  buildPage,
  buildTransaction,
  buildWallet,
  connectSocket,
  createFakeServer,
  createRefusal,
  pushLiveMessage,
  renderApp,
  setOnline,
} from '../../testing';
import { getServerNow, syncServerClock, toDay } from '../../utils';

function pushPayment() {
  return pushLiveMessage({
    type: 'transaction.updated',
    data: buildTransaction(),
  });
}

afterEach(() => syncServerClock(new Date().toUTCString()));

test('a new business sees a zero balance and the empty state', async () => {
  await renderApp();

  expect(await screen.findByTestId('wallet-balance')).toHaveTextContent(
    '₹0.00'
  );
  expect(
    await screen.findByText('No payments yet — create a collection')
  ).toBeOnTheScreen();
});

test('lists the last five transactions', async () => {
  const transactions = Array.from({ length: 8 }, () => buildTransaction());

  await renderApp({
    server: createFakeServer().on(
      'get',
      '/transactions',
      buildPage(transactions)
    ),
  });

  expect(await screen.findAllByTestId('transaction-row')).toHaveLength(5);
});

test('a cashier is not offered Withdraw', async () => {
  await renderApp({
    server: createFakeServer().on(
      'get',
      '/me',
      buildMe({ user: { role: 'cashier' } })
    ),
  });

  expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
});

test('Collect is disabled offline', async () => {
  await renderApp();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Collect' })).toBeDisabled();
});

test('asks to verify an unverified mobile number', async () => {
  await renderApp({
    server: createFakeServer().on(
      'get',
      '/me',
      buildMe({ user: { mobileVerified: false } })
    ),
  });

  expect(screen.getByText('Is 98765 43210 your number?')).toBeOnTheScreen();
});

test("yesterday's total is not shown as today's", async () => {
  const wallet = buildWallet({
    today: { date: '2020-01-01', amountPaise: 25_000, count: 1 },
  });

  await renderApp({ server: createFakeServer().on('get', '/wallet', wallet) });

  expect(await screen.findByTestId('today-amount')).toHaveTextContent('₹0.00');
});

test("a cashier's payments disappear at midnight, even offline", async () => {
  const server = createFakeServer()
    .on('get', '/me', buildMe({ user: { role: 'cashier' } }))
    .on('get', '/transactions', buildPage([buildTransaction()]));
  await renderApp({ server });
  await screen.findByTestId('transaction-row');
  await setOnline(false);

  await act(async () => {
    focusManager.setFocused(false);
    syncServerClock(new Date(Date.now() + 24 * 60 * 60_000).toUTCString());
    focusManager.setFocused(true);
  });

  await screen.findByText('Connect to see this');
  expect(screen.queryByTestId('transaction-row')).toBeNull();
});

test('refetches when the socket reconnects', async () => {
  const { server } = await renderApp();
  await screen.findByTestId('wallet-balance');
  server.on(
    'get',
    '/wallet',
    buildWallet({ balancePaise: 25_000, version: 2 })
  );

  await connectSocket();

  expect(await screen.findByText('₹250.00')).toBeOnTheScreen();
});

test('a payment is announced to screen readers', async () => {
  await renderApp();

  await pushPayment();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '₹250.00 received'
  );
});

test('a muted payment gets its banner but no speech', async () => {
  const { services, user } = await renderApp();
  await user.press(
    screen.getByRole('button', { name: 'Turn payment voice off' })
  );

  await pushPayment();

  expect(screen.getByText('₹250.00 received')).toBeOnTheScreen();
  expect(services.speech.speak).not.toHaveBeenCalled();
});

test('the banner of an underpayment names the requested amount', async () => {
  await renderApp();
  const request = {
    amountPaise: 25_000,
    collectedBy: 'anita.sharma',
    createdAt: '2027-01-10T05:00:00Z',
  };

  await pushLiveMessage({
    type: 'transaction.updated',
    data: buildTransaction({ amountPaise: 2500, request }),
  });

  expect(screen.getByTestId('payment-banner')).toHaveTextContent(
    /You asked for ₹250\.00/
  );
});

test('one retry reloads the balance and the payments after both failed', async () => {
  const refusal = createRefusal(429, { code: 'rate_limited' });
  const server = createFakeServer()
    .on('get', '/wallet', refusal)
    .on('get', '/transactions', refusal);
  const { user } = await renderApp({ server });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server
    .on('get', '/wallet', buildWallet())
    .on('get', '/transactions', buildPage([buildTransaction()]));

  await user.press(retryButton);

  expect(await screen.findByTestId('wallet-balance')).toBeOnTheScreen();
  expect(await screen.findByTestId('transaction-row')).toBeOnTheScreen();
});

test("today's count opens the transactions of today", async () => {
  const today = toDay(getServerNow());
  const wallet = buildWallet({
    today: { date: today, amountPaise: 25_000, count: 1 },
  });
  const { server, user } = await renderApp({
    server: createFakeServer().on('get', '/wallet', wallet),
  });

  await user.press(
    await screen.findByRole('button', { name: /Payments today/ })
  );

  await screen.findByRole('button', { name: 'Date: Today' });
  const queries = server
    .getRequests('get', '/transactions')
    .map(({ query }) => query);
  expect(queries).toContainEqual(
    expect.objectContaining({ from: today, to: today })
  );
});
