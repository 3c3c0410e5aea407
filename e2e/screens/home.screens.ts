import { expect, test } from '../support';

test('new business', async ({ app, page, owner, capture, t }) => {
  await app.open(owner);
  await expect(page.getByText(t('home.empty.title'))).toBeVisible();
  await capture('home/empty');
});

test('loading and failed', async ({ app, page, owner, capture, t }) => {
  const dataRoutes = /\/(wallet|transactions)\b/;
  await page.route(dataRoutes, () => {});
  await app.open(owner);
  await expect(page.getByText(t('common.walletBalance'))).toBeVisible();
  await capture('home/loading');

  await page.route(dataRoutes, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('common.loadFailed'))).toHaveCount(1);
  await capture('home/failed');
});

test('with history', async ({
  app,
  context,
  page,
  owner,
  cashier,
  addWeekOfHistory,
  capture,
  t,
}) => {
  await addWeekOfHistory();
  await owner.verifyMobile();
  await app.open(cashier);
  await expect(page.getByTestId('transaction-row').first()).toBeVisible();
  await capture('home/cashier');

  await app.open(owner);
  await expect(page.getByTestId('transaction-row')).toHaveCount(5);
  await capture('home/owner');

  await owner.collectPayment(25_000, { note: 'Table 4' });
  await expect(page.getByTestId('payment-banner')).toBeVisible();
  await capture('home/payment-banner');

  await expect(page.getByTestId('payment-banner')).toBeHidden();
  await context.setOffline(true);
  await expect(page.getByText(t('home.offline.message'))).toBeVisible();
  await capture('home/offline');
});

test('suspended, with a long name and a large balance', async ({
  app,
  page,
  registerMerchant,
  runOperatorCommand,
  capture,
  t,
}) => {
  const owner = await registerMerchant({
    displayName: 'Shri Lakshmi Narayan Sweets, Namkeen and General Stores No 2',
  });
  await owner.receiveStaticPayment(999_999_999);
  await runOperatorCommand('business', 'suspend', owner.business.id);
  await app.open(owner);
  await expect(page.getByTestId('transaction-row')).toBeVisible();
  await capture('home/suspended');

  await page.getByRole('tab', { name: t('common.tabs.Collect') }).click();
  await capture('collect/suspended');
});
