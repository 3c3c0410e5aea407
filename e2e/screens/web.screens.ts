import { devices } from '@playwright/test';
import { expect, requireData, test } from '../support';
import {
  submitDeletionOtp,
  submitDeletionPassword,
  submitDeletionStep,
} from '../support/deletionPage';

test('payment and receipt pages', async ({
  page,
  owner,
  provider,
  runSql,
  capture,
}) => {
  const request = await owner.createCollection(25000, 'Table 4');
  await page.goto(owner.business.staticPaymentUrl);
  await capture('web/payment-static');
  await page.goto(request.paymentUrl);
  await capture('web/payment');

  await runSql(
    'UPDATE collection_requests SET expires_at = now() WHERE id = $1',
    [request.id]
  );
  await expect(page.locator('.icon.warning')).toBeVisible();
  await capture('web/payment-expired');

  await provider.confirmPayment({ requestId: request.id });
  await expect(page.locator('.icon.success')).toBeVisible();
  await capture('web/payment-paid');

  const { items } = await requireData(owner.api.GET('/transactions'));
  const path = { id: items[0]!.id };
  const receipt = await requireData(
    owner.api.POST('/transactions/{id}/receipt', { params: { path } })
  );
  await page.goto(receipt.url);
  await capture('web/receipt');

  await page.goto(`${receipt.url}X`);
  await capture('web/not-found');
});

test('deletion and privacy pages', async ({ page, owner, inbox, capture }) => {
  const { username, password, mobile } = owner.credentials;
  await owner.addCashier();
  await owner.collectPayment(248600);

  await submitDeletionPassword(page, username, 'Wrong12345');
  await capture('web/deletion-password');
  await submitDeletionPassword(page, username, password);
  await capture('web/deletion-otp');
  await submitDeletionOtp(page, await inbox.readOtp(mobile));
  await capture('web/deletion-confirm');
  await submitDeletionStep(page, 'confirm');
  await capture('web/deletion-done');
  await page.locator('footer a').click();
  await capture('web/privacy');
});

test.describe('on an iPhone', () => {
  test.use({ userAgent: devices['iPhone 15'].userAgent });

  test('payment page', async ({ page, owner, capture }) => {
    await page.goto((await owner.createCollection(25000)).paymentUrl);
    await capture('web/payment-iphone');
  });
});
