import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import type { Merchant } from '../../dev/api/Merchant';
import type { App } from './App';
import { openTab, pressButton } from './page';

/** The rows of the Transactions tab. FlashList recycles them, so their DOM order means nothing. */
export function getHistoryRows(page: Page) {
  return page.getByTestId('transaction-list').getByTestId('transaction-row');
}

export async function openHistory(app: App, merchant: Merchant) {
  await app.open(merchant);
  await openTab(app.page, 'Transactions');
  await expect(app.page.getByTestId('totals-amount')).toBeVisible();
}

export async function chooseFilter(page: Page, filter: string, option: string) {
  await pressButton(page, filter);
  await page.getByRole('radio', { name: option, exact: true }).click();
}

export function getKolkataDay(daysAgo: number): string {
  return new Date(Date.now() - daysAgo * 86_400_000).toLocaleDateString(
    'en-CA',
    { timeZone: 'Asia/Kolkata' }
  );
}
