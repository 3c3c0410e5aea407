import { expect, test } from './support';
import { showQr } from './support/collect';

const MAX_DELAY_MS = 5000;

test('a payment shows within 5 s when the socket opens and never gets ready', async ({
  app,
  page,
  owner,
  provider,
  t,
}) => {
  await page.routeWebSocket('**/live', (socket) => socket.onMessage(() => {}));
  await app.open(owner);
  const { requestId } = await showQr(page, t, '250');

  await provider.confirmPayment({ requestId });

  await expect(
    page.getByRole('heading', { name: 'Payment received' })
  ).toBeVisible({ timeout: MAX_DELAY_MS });
});
