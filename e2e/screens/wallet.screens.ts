import { expect, test } from '../support';
import { dropNextResponse, matchApiPath } from '../support/network';
import { getVisible, openTab, pressButton } from '../support/page';
import { fundWallet } from '../support/wallet';

test('adding a bank account', async ({
  app,
  page,
  owner,
  provider,
  capture,
  t,
}) => {
  const fillField = (label: string, text: string) =>
    page.getByLabel(label, { exact: true }).fill(text);
  await app.open(owner);
  await openTab(page, t('common.tabs.Wallet'));
  await expect(page.getByText(t('wallet.ledger.empty.title'))).toBeVisible();
  await capture('wallet/empty');

  await pressButton(page, t('wallet.withdrawals.title'));
  await expect(
    page.getByText(t('wallet.withdrawals.empty.title'))
  ).toBeVisible();
  await capture('wallet/withdrawals-empty');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('wallet.addAccount.title'));
  await capture('wallet/add-account');
  await fillField(t('wallet.addAccount.number'), '0012 3456 7890');
  await fillField(t('wallet.addAccount.repeatedNumber'), '0012 3456 7809');
  await fillField(t('wallet.account.ifsc'), 'ABCD1234567');
  await pressButton(page, t('wallet.addAccount.submit'));
  await capture('wallet/add-account-errors');

  await fillField(t('wallet.addAccount.holder'), 'Anita Sharma');
  await fillField(t('wallet.addAccount.repeatedNumber'), '0012 3456 7890');
  await fillField(t('wallet.account.ifsc'), 'SBIN0001234');
  await capture('wallet/add-account-filled');
  await pressButton(page, t('wallet.addAccount.submit'));
  await capture('wallet/add-account-pin');
  await app.enterPin(owner.credentials.pin);
  await expect(getVisible(page, 'bank-account-row')).toBeVisible();
  await capture('wallet/account-verifying');

  const failed = await owner.addBankAccount({ ifsc: 'ABCX0000001' });
  await provider.failBankAccount(failed.id);
  await page.getByText(t('wallet.account.status.failed')).click();
  await capture('wallet/account-failed');
  await pressButton(page, t('wallet.account.remove'));
  await capture('wallet/account-remove');
});

test('withdrawing', async ({ app, page, owner, provider, capture, t }) => {
  const amountField = page.getByLabel(t('wallet.withdraw.amount'), {
    exact: true,
  });
  await owner.addVerifiedBankAccount({
    accountNumber: '30012345678',
    ifsc: 'SBIN0001234',
  });
  const account = await fundWallet(owner);
  await owner.receiveStaticPayment(2_436_050);
  await provider.payPayout(
    (await owner.requestWithdrawal(account.id, 100_000)).id
  );
  await provider.rejectPayout(
    (await owner.requestWithdrawal(account.id, 30_000)).id
  );
  await provider.reversePayout(
    (await owner.requestWithdrawal(account.id, 45_000)).id
  );
  await app.open(owner);
  await openTab(page, t('common.tabs.Wallet'));
  await pressButton(page, t('wallet.withdraw.title'));
  await capture('wallet/withdraw');

  await amountField.fill('50,000');
  await pressButton(page, t('wallet.withdraw.continue'));
  await capture('wallet/withdraw-error');
  await page
    .getByRole('button', { name: `${t('wallet.withdraw.to')}: ` })
    .click();
  await capture('wallet/withdraw-accounts');
  await page.getByRole('radio').first().click();

  await amountField.fill('5,000');
  await pressButton(page, t('wallet.withdraw.continue'));
  await app.enterPin('1357');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('wallet/withdraw-wrong-pin');

  await page.route(matchApiPath('/withdrawals'), (route) => route.abort(), {
    times: 1,
  });
  await app.enterPin(owner.credentials.pin);
  await expect(
    page.getByText(t('wallet.withdraw.unconfirmed.title'))
  ).toBeVisible();
  await capture('wallet/withdraw-unconfirmed');
  await dropNextResponse(page, '/withdrawals');
  await pressButton(page, t('common.tryAgain'));
  await app.enterPin(owner.credentials.pin);
  await expect(
    page.getByText(t('wallet.withdraw.applied.title'))
  ).toBeVisible();
  await capture('wallet/withdraw-applied');
  await pressButton(page, t('transactions.detail.viewWithdrawal'));
  await expect(page.getByTestId('status-card')).toBeVisible();
  await capture('wallet/withdrawal-open');
  await pressButton(page, t('common.back'));
  await capture('wallet/wallet');

  await pressButton(page, t('wallet.withdrawals.title'));
  await expect(page.getByTestId('withdrawal-row')).toHaveCount(4);
  await capture('wallet/withdrawals');
  for (const status of ['paid', 'rejected', 'reversed'] as const) {
    await page
      .getByTestId('withdrawal-row')
      .filter({ hasText: t(`wallet.withdrawal.status.${status}`) })
      .click();
    await capture(`wallet/withdrawal-${status}`);
    await pressButton(page, t('common.back'));
  }
});

test('wallets that cannot withdraw', async ({
  app,
  page,
  owner,
  cashier,
  provider,
  runOperatorCommand,
  capture,
  t,
}) => {
  const account = await fundWallet(owner);
  await app.open(cashier);
  await openTab(page, t('common.tabs.Wallet'));
  await expect(page.getByTestId('ledger-row')).toBeVisible();
  await capture('wallet/cashier');

  await app.open(owner);
  await openTab(page, t('common.tabs.Wallet'));
  await expect(page.getByTestId('ledger-row')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(t('wallet.blocked.offline'))).toBeVisible();
  await capture('wallet/offline');
  await page.context().setOffline(false);

  const { id } = await owner.requestWithdrawal(account.id, 10_000);
  await provider.rejectPayout(id);
  await provider.payPayout(id);
  await expect(
    page.getByText(t('errors.code.withdrawals_paused')).last()
  ).toBeVisible();
  await capture('wallet/paused');

  await runOperatorCommand('business', 'suspend', owner.business.id);
  await expect(page.getByText(t('wallet.blocked.suspended'))).toBeVisible();
  await capture('wallet/suspended');
});

test('loading and failed wallet', async ({ app, page, owner, capture, t }) => {
  const list = page.getByTestId('ledger-list');
  const paths = ['/wallet', '/ledger', '/bank-accounts'];
  for (const path of paths) {
    await page.route(matchApiPath(path), () => {});
  }
  await app.open(owner);
  await openTab(page, t('common.tabs.Wallet'));
  await expect(list.getByRole('progressbar')).toBeVisible();
  await capture('wallet/loading');

  for (const path of paths) {
    await page.route(matchApiPath(path), (route) => route.abort());
  }
  await page.reload();
  await openTab(page, t('common.tabs.Wallet'));
  await expect(page.getByText(t('common.loadFailed')).last()).toBeVisible();
  await capture('wallet/error');
});
