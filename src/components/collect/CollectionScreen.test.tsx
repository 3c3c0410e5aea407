import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildCollection,
  buildTransaction,
  createFakeServer,
  pushLiveMessage,
  renderApp,
} from '../../testing';
import type { CollectionRequest } from '../../types';

const payment = buildTransaction();
const paid = {
  status: 'success',
  paidPaise: 25_000,
  paymentCount: 1,
  transactionId: payment.id,
} as const;

async function renderRequest(overrides: Partial<CollectionRequest> = {}) {
  const request = buildCollection(overrides);
  const server = createFakeServer()
    .on('get', '/collections/{id}', request)
    .on('get', '/transactions/{id}', payment);
  const app = await renderApp({
    server,
    route: { name: 'Collection', params: { requestId: request.id } },
  });
  return { ...app, request };
}

test('a live event turns the QR into the result, with confetti', async () => {
  const { request, services } = await renderRequest();
  await screen.findByText('Waiting for payment');

  await pushLiveMessage({
    type: 'collection.status',
    data: { ...request, ...paid },
  });

  expect(await screen.findByText('7010 4418 2093')).toBeOnTheScreen();
  expect(services.Confetti).toHaveBeenCalled();
});

test('hides the QR past its deadline without waiting for the server', async () => {
  await renderRequest({ expiresAt: new Date(Date.now() - 1).toISOString() });

  expect(await screen.findByText('This QR has expired')).toBeOnTheScreen();
  expect(screen.queryByLabelText('UPI QR code')).toBeNull();
});

test('renewing an expired request repeats it under a new requestId', async () => {
  const { request, server, user } = await renderRequest({
    status: 'expired',
    note: 'Table 4',
  });

  await user.press(
    await screen.findByRole('button', { name: 'New QR for ₹250.00' })
  );

  const [{ body }] = server.getRequests('post', '/collections');
  expect(body).toMatchObject({ amountPaise: 25_000, note: 'Table 4' });
  expect(body.requestId).not.toBe(request.id);
});

test('an underpayment shows both amounts and is not celebrated', async () => {
  const { services } = await renderRequest({ ...paid, paidPaise: 2500 });

  expect(
    await screen.findByText(
      'You asked for ₹250.00 and received ₹25.00. ₹225.00 is still due.'
    )
  ).toBeOnTheScreen();
  expect(services.Confetti).not.toHaveBeenCalled();
});

test('an underpayment offers a new request for the amount due', async () => {
  const { server, user } = await renderRequest({ ...paid, paidPaise: 2500 });

  await user.press(
    await screen.findByRole('button', { name: 'Collect ₹225.00 more' })
  );

  expect(server.getRequests('post', '/collections')[0]?.body).toMatchObject({
    amountPaise: 22_500,
  });
});

test('offers no request for a shortfall below the smallest amount', async () => {
  await renderRequest({ ...paid, paidPaise: 24_950 });

  await screen.findByText(/₹0\.50 is still due/);
  expect(screen.queryByRole('button', { name: /more$/ })).toBeNull();
});

test.each([
  ['failed', 'Payment failed'],
  ['expired', 'This QR has expired'],
] as const)(
  'announces a change to %s to screen readers',
  async (status, expected) => {
    const { request } = await renderRequest();
    await screen.findByText('Waiting for payment');

    await pushLiveMessage({
      type: 'collection.status',
      data: { ...request, status },
    });

    await screen.findByText(expected);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expected
    );
  }
);

test('a second payment is flagged with the amount to refund', async () => {
  await renderRequest({ ...paid, paidPaise: 50_000, paymentCount: 2 });

  expect(await screen.findByText('Paid 2 times')).toBeOnTheScreen();
  expect(screen.getByText(/refund the extra ₹250\.00/)).toBeOnTheScreen();
});

test('copies the payment link', async () => {
  const { request, services, user } = await renderRequest();

  await user.press(await screen.findByRole('button', { name: 'Copy link' }));

  expect(services.clipboard.copyText).toHaveBeenCalledWith(request.paymentUrl);
});
