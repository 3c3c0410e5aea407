import type { Page } from '@playwright/test';
import { expect, generateRequestId, requireData, test } from './support';
import type { App, Merchant } from './support';
import { dropNextResponse, matchApiPath } from './support/network';
import { getVisible, openTab, pressButton } from './support/page';
import { fundWallet } from './support/wallet';

async function enterAmount(page: Page, amount: string) {
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await pressButton(page, 'Continue');
}

async function startWithdrawal(app: App, owner: Merchant, amount: string) {
  await app.open(owner);
  await openTab(app.page, 'Wallet');
  await pressButton(app.page, 'Withdraw');
  await enterAmount(app.page, amount);
}

async function retryWithdrawal(app: App, owner: Merchant) {
  await pressButton(app.page, 'Try again');
  await app.enterPin(owner.credentials.pin);
  await expect(app.page.getByTestId('status-card')).toBeVisible();
}

async function listWithdrawals(owner: Merchant) {
  return (await requireData(owner.api.GET('/withdrawals'))).items;
}

/** Withdraws ₹300.00 through the dialog, and returns the withdrawal's id. */
async function withdraw(app: App, owner: Merchant): Promise<string> {
  await startWithdrawal(app, owner, '300');
  await app.enterPin(owner.credentials.pin);
  await expect(app.page.getByTestId('status-card')).toContainText('₹300.00');
  const [withdrawal] = await listWithdrawals(owner);
  return String(withdrawal?.id);
}

test('acceptance check 6: a withdrawal above the available balance is blocked', async ({
  app,
  page,
  owner,
}) => {
  await fundWallet(owner);

  await startWithdrawal(app, owner, '600');

  await expect(page.getByRole('alert')).toHaveText(
    'You can withdraw up to ₹500.00, your available balance.'
  );
  expect(await listWithdrawals(owner)).toEqual([]);
});

test('acceptance check 7: a rejected withdrawal shows its reason and frees the balance', async ({
  app,
  page,
  owner,
  provider,
}) => {
  await fundWallet(owner);
  const withdrawalId = await withdraw(app, owner);
  await expect(page.getByTestId('available-balance')).toHaveText('₹200.00');

  await provider.rejectPayout(withdrawalId, 'The bank account is closed');

  await expect(page.getByTestId('status-card')).toContainText('Rejected');
  await expect(page.getByText('The bank account is closed')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getVisible(page, 'available-balance')).toHaveText('₹500.00');
  await expect(getVisible(page, 'held-balance')).toHaveText('₹0.00');
});

test('acceptance check 8: a cashier is not shown owner actions and cannot withdraw', async ({
  app,
  page,
  owner,
  cashier,
}) => {
  const account = await fundWallet(owner);
  const ownerActions = page.getByRole('button', {
    name: /Withdraw|bank account|HDFC|Staff/i,
  });
  await app.open(cashier);

  for (const [tab, content] of [
    ['Home', page.getByText('Table 4')],
    ['Wallet', page.getByTestId('ledger-row')],
    ['More', page.getByRole('button', { name: 'Sign out' })],
  ] as const) {
    await openTab(page, tab);
    await expect(content).toBeVisible();
    await expect(ownerActions).toHaveCount(0);
  }
  const { response, error } = await cashier.api.POST('/withdrawals', {
    body: {
      requestId: generateRequestId(),
      bankAccountId: account.id,
      amountPaise: 10_000,
      pin: cashier.credentials.pin,
    },
  });
  expect([response.status, error?.code]).toEqual([403, 'owner_only']);
});

test('a paid withdrawal shows its bank reference and is debited in the ledger', async ({
  app,
  page,
  owner,
  provider,
}) => {
  await fundWallet(owner);

  await provider.payPayout(await withdraw(app, owner));

  await expect(page.getByTestId('status-card')).toContainText('Paid');
  await pressButton(page, 'Copy Bank reference');
  const [withdrawal] = await listWithdrawals(owner);
  expect((await app.readDeviceLog()).clipboard).toEqual([withdrawal?.bankRef]);
  await pressButton(page, 'Back');
  await expect(
    page.getByTestId('ledger-row').filter({ hasText: 'Withdrawal' })
  ).toContainText('−₹300.00₹200.00');
});

test('a reversed withdrawal shows its reason and is credited in the ledger', async ({
  app,
  page,
  owner,
  provider,
}) => {
  await fundWallet(owner);
  const withdrawalId = await withdraw(app, owner);
  await provider.payPayout(withdrawalId);

  await provider.reversePayout(withdrawalId, 'The account is frozen');

  await expect(page.getByTestId('status-card')).toContainText('Returned');
  await expect(page.getByText('The account is frozen')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(
    page.getByTestId('ledger-row').filter({ hasText: 'Returned by the bank' })
  ).toContainText('+₹300.00₹500.00');
});

test('the right PIN after a wrong one withdraws', async ({
  app,
  page,
  owner,
}) => {
  await fundWallet(owner);
  await startWithdrawal(app, owner, '300');

  await app.enterPin('1357');
  await expect(page.getByRole('alert')).toHaveText('Wrong PIN. 4 tries left.');
  await app.enterPin(owner.credentials.pin);

  await expect(page.getByTestId('status-card')).toContainText('₹300.00');
});

test('a withdrawal whose response is lost is found without a retry', async ({
  app,
  page,
  owner,
}) => {
  await fundWallet(owner);
  await dropNextResponse(page, '/withdrawals');
  await startWithdrawal(app, owner, '200');

  await app.enterPin(owner.credentials.pin);

  await expect(page.getByText('We got your request')).toBeVisible();
  await pressButton(page, 'View withdrawal');
  await expect(page.getByTestId('status-card')).toContainText('₹200.00');
});

test.describe('after a lost response, while the withdrawals cannot be listed,', () => {
  test.beforeEach(async ({ app, page, owner }) => {
    await fundWallet(owner);
    await page.route(matchApiPath('/withdrawals'), (route) =>
      route.request().method() === 'GET' ? route.abort() : route.fallback()
    );
    await dropNextResponse(page, '/withdrawals');
    await startWithdrawal(app, owner, '200');
    await app.enterPin(owner.credentials.pin);
    await expect(page.getByText('Not confirmed yet')).toBeVisible();
  });

  test('a retry withdraws once', async ({ app, owner }) => {
    await retryWithdrawal(app, owner);

    expect(await listWithdrawals(owner)).toHaveLength(1);
  });

  test('a retry after a restart withdraws once', async ({
    app,
    page,
    owner,
  }) => {
    await page.reload();

    await pressButton(page, 'Withdraw');
    await retryWithdrawal(app, owner);

    expect(await listWithdrawals(owner)).toHaveLength(1);
  });

  test('another amount is not withdrawn on top', async ({
    app,
    page,
    owner,
  }) => {
    await pressButton(page, 'Change amount or account');
    await enterAmount(page, '150');
    await app.enterPin(owner.credentials.pin);

    await expect(page.getByRole('alert')).toContainText(
      'Your earlier withdrawal did go through'
    );
    expect(await listWithdrawals(owner)).toHaveLength(1);
  });
});
