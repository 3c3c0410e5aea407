import type { Page } from '@playwright/test';
import { expect, test } from './support';
import type { App, Merchant } from './support';
import { showQr } from './support/collect';

/** Opens the app and waits until its socket delivers events. */
async function openConnected(app: App, merchant: Merchant) {
  const ready = app.page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await app.open(merchant);
  await ready;
  await expect(app.page.getByTestId('wallet-balance')).toBeVisible();
}

function blockSocket(page: Page) {
  return page.routeWebSocket('**/live', (socket) => socket.close());
}

test('a payment is spoken, felt and shown on any screen', async ({
  app,
  page,
  owner,
}) => {
  await openConnected(app, owner);
  await page.getByRole('tab', { name: 'More' }).click();

  await owner.receiveStaticPayment(25_000);

  await expect(page.getByTestId('payment-banner')).toContainText(
    '₹250.00 received'
  );
  const { speech, haptics } = await app.readDeviceLog();
  expect(speech).toEqual([{ text: '250 rupees received', language: 'en' }]);
  expect(haptics).toEqual(['success']);
});

test('a duplicate confirmation is not spoken again', async ({
  app,
  owner,
  provider,
}) => {
  await openConnected(app, owner);
  const payment = await owner.collectPayment(25_000);

  await provider.repeatPayment(payment.id);
  await owner.collectPayment(6_050);

  await expect
    .poll(() => app.readSpeech())
    .toEqual(['250 rupees received', '60 rupees 50 paise received']);
});

test('a payment made before the app opened is not spoken', async ({
  app,
  owner,
}) => {
  await owner.collectPayment(25_000);
  await openConnected(app, owner);

  await owner.collectPayment(100);

  await expect.poll(() => app.readSpeech()).toEqual(['1 rupee received']);
});

test('a payment missed during a disconnect is spoken on reconnect', async ({
  app,
  context,
  page,
  owner,
}) => {
  await blockSocket(page);
  const firstPoll = page.waitForResponse(/\/transactions\?limit=/);
  await app.open(owner);
  await firstPoll;
  await context.setOffline(true);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await owner.receiveStaticPayment(25_000);

  await context.setOffline(false);

  await expect.poll(() => app.readSpeech()).toEqual(['250 rupees received']);
});

test('without a socket, polling shows a request as paid', async ({
  app,
  page,
  owner,
  provider,
  t,
}) => {
  await blockSocket(page);
  await app.open(owner);
  const { requestId } = await showQr(page, t, '250');

  await provider.confirmPayment({ requestId });

  await expect(
    page.getByRole('heading', { name: 'Payment received' })
  ).toBeVisible();
});

test('an unreachable server counts as offline, until it answers again', async ({
  app,
  page,
  owner,
}) => {
  const apiRoutes = /\/(healthz|me|wallet|transactions|bank-accounts)\b/;
  await blockSocket(page);
  await app.open(owner);
  await expect(page.getByTestId('wallet-balance')).toHaveText('₹0.00');
  await page.route(apiRoutes, (route) => route.abort('connectionrefused'));
  await expect(page.getByText(/You're offline\. Last updated/)).toBeVisible({
    timeout: 20_000,
  });
  await owner.receiveStaticPayment(25_000);

  await page.unroute(apiRoutes);

  await expect(page.getByTestId('wallet-balance')).toHaveText('₹250.00');
  await expect(page.getByText(/You're offline/)).toBeHidden();
});

test.describe('on a Hindi phone', () => {
  test.use({ language: 'hi' });

  test('a payment is spoken in Hindi', async ({ app, owner }) => {
    await openConnected(app, owner);

    await owner.receiveStaticPayment(25_000);

    await expect
      .poll(async () => (await app.readDeviceLog()).speech)
      .toEqual([{ text: '250 रुपये प्राप्त हुए', language: 'hi' }]);
  });
});
