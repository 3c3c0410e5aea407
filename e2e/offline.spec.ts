import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { getHistoryRows } from './support/history';
import { matchApiPath } from './support/network';
import { getVisible, openTab, pressButton, readStorage } from './support/page';
import { fundWallet } from './support/wallet';

function getOfflineBanner(page: Page) {
  return page.getByText(/^You're offline\. Last updated/);
}

async function expectMoneyActionsDisabled(page: Page) {
  await openTab(page, 'Home');
  for (const name of ['Collect', 'Withdraw']) {
    await expect(
      page.getByRole('button', { name, exact: true })
    ).toBeDisabled();
  }
}

test.beforeEach(async ({ app, page, owner }) => {
  await fundWallet(owner);
  await app.open(owner);
  await openTab(page, 'Wallet');
  await expect(page.getByTestId('ledger-row')).toBeVisible();
  await openTab(page, 'Transactions');
  await expect(getHistoryRows(page)).toContainText('Table 4');
});

test('acceptance check 9: offline, a banner shows, transactions stay and Collect is disabled', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getHistoryRows(page)).toContainText('+₹500.00');
  await expectMoneyActionsDisabled(page);
});

test('a cold start with no network shows the history, a detail and the wallet', async ({
  page,
  context,
  baseURL,
}) => {
  await expect.poll(() => readStorage(page)).toContain('ledger');
  // On a phone the bundle is installed, so it loads without a network.
  await page.route(`${baseURL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() })
  );
  await context.setOffline(true);

  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await openTab(page, 'Transactions');
  await getHistoryRows(page).click();
  await expect(page.getByTestId('status-card')).toContainText('₹500.00');
  await pressButton(page, 'Back');
  await openTab(page, 'Wallet');
  await expect(getVisible(page, 'available-balance')).toHaveText('₹500.00');
  await expect(page.getByTestId('ledger-row')).toContainText('+₹500.00');
  await expect(page.getByTestId('bank-account-row')).toContainText('4417');
});

test('an unreachable server leaves the history readable and money actions disabled', async ({
  page,
}) => {
  await expect.poll(() => readStorage(page)).toContain('ledger');
  await page.route(matchApiPath('/'), (route) =>
    route.abort('connectionrefused')
  );
  await page.routeWebSocket('**/live', (socket) => socket.close());

  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await openTab(page, 'Transactions');
  await expect(getHistoryRows(page)).toContainText('Table 4');
  await expectMoneyActionsDisabled(page);
});

test('the history and the wallet catch up when the network returns', async ({
  page,
  context,
  owner,
}) => {
  // Chromium's offline mode leaves an open socket working.
  await page.routeWebSocket('**/live', (socket) => socket.close());
  await page.reload();
  await openTab(page, 'Transactions');
  await expect(page.getByTestId('totals-amount')).toHaveText('₹500.00');
  await context.setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await owner.collectPayment(6_000, { note: '2 masala chai' });

  await context.setOffline(false);

  await expect(getOfflineBanner(page)).toBeHidden();
  await expect(
    getHistoryRows(page).filter({ hasText: '2 masala chai' })
  ).toBeVisible();
  await expect(page.getByTestId('totals-amount')).toHaveText('₹560.00');
  await openTab(page, 'Wallet');
  await expect(getVisible(page, 'available-balance')).toHaveText('₹560.00');
});
