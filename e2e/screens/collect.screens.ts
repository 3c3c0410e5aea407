import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, test } from '../support';
import {
  dropNextCreateResponse,
  enterAmount,
  EXPIRE_REQUEST_SQL,
  pressShowQr,
  showQr,
  showShopQr,
} from '../support/collect';
import type { Translator } from '../support/translator';

/** Leaves the note, as closing a phone's keyboard does. */
async function enterDraft(
  page: Page,
  t: Translator,
  amount: string,
  note = ''
) {
  await enterAmount(page, t, amount, note);
  await page.getByRole('textbox', { name: t('collect.note.label') }).blur();
}

test.beforeEach(({ app, owner }) => app.open(owner));

test('amount', async ({ context, page, owner, capture, t }) => {
  await enterDraft(page, t, '');
  await capture('collect/amount-empty');

  await owner.createCollection(42_000, 'Parcel');
  await owner.createCollection(6_000);
  await page.reload();
  await enterDraft(page, t, '250', 'Table 4');
  await capture('collect/amount');

  await enterDraft(page, t, '000.50');
  await capture('collect/amount-too-large');

  await page
    .getByRole('button', { name: t('collect.open.chip', { requestCount: 2 }) })
    .click();
  await capture('collect/open-requests');

  await page.reload();
  await enterDraft(page, t, '60');
  await context.setOffline(true);
  await expect(page.getByText(t('collect.amount.offline'))).toBeVisible();
  await capture('collect/amount-offline');
});

test('a request from pending to paid twice', async ({
  page,
  provider,
  runSql,
  capture,
  t,
}) => {
  const { requestId } = await showQr(page, t, '250', 'Table 4');
  await capture('collect/pending');

  await provider.failPayment({ requestId, reason: 'Wrong UPI PIN' });
  await expect(page.getByText('Wrong UPI PIN')).toBeVisible();
  await capture('collect/failed');

  await runSql(EXPIRE_REQUEST_SQL, [requestId]);
  await expect(page.getByText(t('collect.expired.title'))).toBeVisible({
    timeout: 15_000,
  });
  await capture('collect/expired');

  await provider.confirmPayment({ requestId });
  await expect(page.getByText(t('collect.paid.reference'))).toBeVisible();
  await capture('collect/paid');

  await provider.confirmPayment({ requestId });
  await expect(
    page.getByText(t('collect.warning.repeatTitle', { paymentCount: 2 }))
  ).toBeVisible();
  await expect(page.getByTestId('payment-banner')).toBeHidden();
  await capture('collect/paid-twice');
});

test('underpaid', async ({ page, provider, capture, t }) => {
  const { requestId } = await showQr(page, t, '250');
  await provider.confirmPayment({ requestId, amountPaise: 2_500 });
  await expect(page.getByText(t('collect.warning.shortTitle'))).toBeVisible();
  await capture('collect/underpaid');
});

test('timeout', async ({ page, capture, t }) => {
  await dropNextCreateResponse(page);
  await enterDraft(page, t, '250');
  await pressShowQr(page, t);
  await capture('collect/creating');

  await expect(page.getByText(t('collect.create.timeoutTitle'))).toBeVisible({
    timeout: 25_000,
  });
  await capture('collect/timeout');
});

test('any amount', async ({ page, capture, t }) => {
  await enterDraft(page, t, '', 'Diwali order');
  await page
    .getByRole('button', { name: t('collect.amount.showAnyAmount') })
    .click();
  await expect(page.getByTestId('qr-panel')).toBeVisible();
  await capture('collect/any-amount');
});

test('shop QR', async ({ app, context, page, owner, language, capture, t }) => {
  await owner.receiveStaticPayment(11_800);
  await showShopQr(page, t);
  await expect(page.getByText(t('collect.shopQr.latest'))).toBeVisible();
  await expect(page.getByTestId('payment-banner')).toBeHidden();
  await capture('collect/shop-qr');

  await page.getByRole('button', { name: t('collect.poster.action') }).click();
  await expect.poll(() => app.readShares()).toHaveLength(1);
  const [{ dataUri = '' } = {}] = await app.readShares();
  await writeFile(
    `screenshots/collect/poster.${language}.png`,
    dataUri.replace(/^.*,/, ''),
    'base64'
  );

  await context.setOffline(true);
  await expect(page.getByText(t('collect.shopQr.offline'))).toBeVisible();
  await capture('collect/shop-qr-offline');
});

for (const vpaStatus of ['verifying', 'failed'] as const) {
  test(`UPI ID ${vpaStatus}`, async ({ page, capture, t }) => {
    // The provider fake verifies at once, so the state is put into the response.
    await page.route('**/me', async (route) => {
      const response = await route.fetch();
      const me = await response.json();
      await route.fulfill({
        response,
        json: { ...me, business: { ...me.business, vpaStatus } },
      });
    });
    await page.reload();
    await showShopQr(page, t);
    await expect(
      page.getByText(t(`collect.vpa.${vpaStatus}Title`)).last()
    ).toBeVisible();
    await capture(`collect/vpa-${vpaStatus}`);
  });
}
