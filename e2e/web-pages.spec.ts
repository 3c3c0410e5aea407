import type { Page } from '@playwright/test';
import type { Backend } from '../dev/api/Merchant';
import { expect, readQr, requireData, test } from './support';
import type { Merchant } from './support';
import {
  openDeletionConfirmation,
  submitDeletionStep,
} from './support/deletionPage';

async function deleteAccount(
  page: Page,
  merchant: Merchant,
  inbox: Backend['inbox']
): Promise<void> {
  await openDeletionConfirmation(page, merchant, inbox);
  await submitDeletionStep(page, 'confirm');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
}

test.describe('payment page', () => {
  test('its QR decodes to the URI of a request with a 50-character Hindi note', async ({
    page,
    owner,
  }) => {
    const request = await owner.createCollection(25000, 'च'.repeat(50));

    await page.goto(request.paymentUrl);

    expect(await readQr(page.getByRole('img', { name: 'UPI QR code' }))).toBe(
      request.upiUri
    );
  });

  test('shows the payment without a manual reload', async ({
    page,
    owner,
    provider,
  }) => {
    const request = await owner.createCollection(25000);
    await page.goto(request.paymentUrl);
    await expect(page.getByText('Waiting for payment')).toBeVisible();

    await provider.confirmPayment({ requestId: request.id });

    await expect(page.getByText('Payment received')).toBeVisible();
  });

  test('requests nothing from another origin', async ({ page, owner }) => {
    const { paymentUrl } = await owner.createCollection(25000);
    const actual = new Set<string>();
    page.on('request', (request) => actual.add(new URL(request.url()).origin));

    await page.goto(paymentUrl, { waitUntil: 'networkidle' });

    expect([...actual]).toEqual([new URL(paymentUrl).origin]);
  });
});

test.describe('deletion page', () => {
  test('sign-in is refused after deletion', async ({
    page,
    app,
    owner,
    inbox,
  }) => {
    await deleteAccount(page, owner, inbox);

    await app.open();
    await page.getByLabel('Username').fill(owner.credentials.username);
    await page
      .getByLabel('Password', { exact: true })
      .fill(owner.credentials.password);
    await page.getByRole('button', { name: 'Sign in' }).click();

    await expect(page.getByText('Wrong username or password')).toBeVisible();
  });

  test('transactions and withdrawals remain after deletion', async ({
    page,
    owner,
    inbox,
    runSql,
  }) => {
    await owner.collectPayment(50000);
    const account = await owner.addVerifiedBankAccount();
    await owner.requestWithdrawal(account.id, 30000);

    await deleteAccount(page, owner, inbox);

    const actual = await runSql(
      `SELECT (SELECT count(*) FROM transactions WHERE business_id = $1)::int AS transactions,
              (SELECT count(*) FROM withdrawals WHERE business_id = $1)::int AS withdrawals`,
      [owner.business.id]
    );
    expect(actual).toEqual([{ transactions: 2, withdrawals: 1 }]);
  });

  test('a payment that arrives after deletion is recorded', async ({
    page,
    owner,
    inbox,
    runSql,
  }) => {
    await deleteAccount(page, owner, inbox);

    await owner.receiveStaticPayment(9500);

    const actual = await runSql(
      'SELECT balance_paise::int FROM wallets WHERE business_id = $1',
      [owner.business.id]
    );
    expect(actual).toEqual([{ balance_paise: 9500 }]);
  });

  test("a cashier's deletion leaves the business open", async ({
    page,
    owner,
    cashier,
    inbox,
  }) => {
    await deleteAccount(page, cashier, inbox);

    const { business } = await requireData(owner.api.GET('/me'));
    expect(business.status).toBe('active');
  });
});
