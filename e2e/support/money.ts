import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import type { Merchant } from '../../dev/api/Merchant';
import type { App } from './App';
import { getRunInfo } from './runInfo';

/** Gives `owner` ₹500.00 and returns their verified bank account. */
export async function fundWallet(owner: Merchant) {
  await owner.collectPayment(50_000, { note: 'Table 4' });
  return owner.addVerifiedBankAccount();
}

/** Matches requests to the API whose path starts with `pathPrefix`. */
export function matchApiPath(pathPrefix: string) {
  return (url: URL) => url.href.startsWith(getRunInfo().apiUrl + pathPrefix);
}

/** Lets the next POST to `path` reach the server, and then drops its response. */
export async function dropNextResponse(page: Page, path: string) {
  let isDropped = false;
  await page.route(matchApiPath(path), async (route) => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    await route.abort('timedout');
  });
}

/** Returns everything in the page's local storage and IndexedDB, as text. */
export async function readStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Tabs stay mounted, so a locator for a screen's content must skip hidden ones. */
export function getVisible(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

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
