import { writeFile } from 'node:fs/promises';
import { expect, test } from '../support';
import { matchApiPath } from '../support/network';
import { openTab, pressButton } from '../support/page';
import { fundWallet } from '../support/wallet';

test('history, filters and statement', async ({
  app,
  page,
  owner,
  cashier,
  addWeekOfHistory,
  capture,
  t,
}) => {
  const list = page.getByTestId('transaction-list');
  const chooseOption = (name: string) =>
    page.getByRole('radio', { name, exact: true }).click();
  const dateChip = page.getByRole('button', {
    name: t('transactions.filter.date'),
  });
  const search = page.getByLabel(t('transactions.search.label'));
  await addWeekOfHistory();
  await app.open(owner);
  await openTab(page, t('common.tabs.Transactions'));
  await expect(page.getByTestId('totals-amount')).toBeVisible();
  await capture('transactions/list');

  await dateChip.click();
  await capture('transactions/date-filter');
  await chooseOption(t('transactions.range.yesterday'));
  await expect(page.getByTestId('collector-total').first()).toBeVisible();
  await capture('transactions/one-day');

  for (const preset of ['last30Days', 'financialYear'] as const) {
    await dateChip.click();
    await chooseOption(t(`transactions.range.${preset}`));
    await expect(page.getByTestId('totals-amount')).toBeVisible();
    await capture(`transactions/${preset}`);
  }

  await dateChip.click();
  await chooseOption(t('transactions.range.custom'));
  await expect(page.getByText(t('transactions.range.apply'))).toBeVisible();
  await capture('transactions/custom-range');
  await pressButton(page, t('transactions.range.apply'));

  await pressButton(page, t('transactions.filter.status'));
  await capture('transactions/status-filter');
  await chooseOption(t('transactions.status.failed'));
  await expect(list.getByTestId('transaction-row').first()).toBeVisible();
  await capture('transactions/filtered');

  await search.fill('samosa platter');
  await expect(page.getByText(t('transactions.noMatches.title'))).toBeVisible();
  await capture('transactions/no-matches');
  await pressButton(page, t('transactions.filter.clear'));

  await pressButton(page, t('transactions.statement.open'));
  await capture('transactions/statement');
  await pressButton(page, t('common.cancel'));

  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toBeVisible();
  await capture('transactions/offline');
  await page.context().setOffline(false);

  await cashier.collectPayment(12_000, { note: 'Table 2' });
  await app.open(cashier);
  await openTab(page, t('common.tabs.Transactions'));
  await expect(page.getByTestId('totals-amount')).toBeVisible();
  await capture('transactions/cashier');
});

test('empty, loading and failed history', async ({
  app,
  page,
  owner,
  capture,
  t,
}) => {
  const list = page.getByTestId('transaction-list');
  await app.open(owner);
  await openTab(page, t('common.tabs.Transactions'));
  await expect(list.getByText(t('transactions.empty.action'))).toBeVisible();
  await capture('transactions/empty');

  await page.route(matchApiPath('/transactions'), () => {});
  await page.getByLabel(t('transactions.search.label')).fill('250');
  await expect(list.getByRole('progressbar')).toBeVisible();
  await capture('transactions/loading');

  await page.route(matchApiPath('/transactions'), (route) => route.abort());
  await page.getByLabel(t('transactions.search.label')).fill('2500');
  await expect(list.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('transactions/error');
});

test('detail of each type and status', async ({
  app,
  page,
  owner,
  provider,
  language,
  capture,
  t,
}) => {
  const account = await fundWallet(owner);
  const { id: requestId } = await owner.createCollection(42_000, 'Parcel');
  await provider.failPayment({ requestId });
  await provider.confirmPayment({ requestId, amountPaise: 40_000 });
  await provider.confirmPayment({ requestId });
  await owner.receiveStaticPayment(999_999_999, { feePaise: 590 });
  const reversed = await owner.requestWithdrawal(account.id, 20_000);
  await provider.reversePayout(reversed.id);
  const rejected = await owner.requestWithdrawal(account.id, 30_000);
  await provider.rejectPayout(rejected.id);
  await owner.requestWithdrawal(account.id, 10_000);
  const rowTexts = {
    'pending-withdrawal': '−₹100.00',
    'rejected-withdrawal': '₹300.00',
    'reversal': '+₹200.00',
    'paid-withdrawal': '−₹200.00',
    'fee': '−₹5.90',
    'shop-qr': '+₹99,99,999.99',
    'repeat-payment': '+₹420.00',
    'amount-mismatch': '+₹400.00',
    'failed-payment': t('transactions.status.failed'),
    'payment': 'Table 4',
  };
  await app.open(owner);
  await openTab(page, t('common.tabs.Transactions'));
  const rows = page
    .getByTestId('transaction-list')
    .getByTestId('transaction-row');
  await expect(page.getByTestId('totals-amount')).toBeVisible();
  await capture('transactions/every-type');

  for (const [name, hasText] of Object.entries(rowTexts)) {
    await rows.filter({ hasText }).last().click();
    await expect(page.getByTestId('status-card')).toBeVisible();
    await capture(`transactions/detail-${name}`);
    await pressButton(page, t('common.back'));
  }

  await rows.filter({ hasText: rowTexts.payment }).click();
  await pressButton(page, t('transactions.receipt.share'));
  await expect.poll(() => app.readShares()).toHaveLength(1);
  const [share] = await app.readShares();
  const image = await fetch(String(share?.dataUri));
  await writeFile(
    `screenshots/transactions/receipt.${language}.png`,
    Buffer.from(await image.arrayBuffer())
  );
});
