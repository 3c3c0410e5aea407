import type { Page } from '@playwright/test';
import { getRequestId, readQr } from './qr';
import type { Translator } from './translator';

/** Opens the Collect tab and types `amount`, such as '19.99', on its keypad. */
export async function enterAmount(
  page: Page,
  t: Translator,
  amount: string,
  note = ''
): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Collect') }).click();
  for (const key of amount) {
    const name = key === '.' ? t('common.decimalPoint') : key;
    await page.getByRole('button', { name, exact: true }).click();
  }
  await page.getByRole('textbox', { name: t('collect.note.label') }).fill(note);
}

export async function pressShowQr(page: Page, t: Translator): Promise<void> {
  const name = t('collect.amount.show', { amount: '' }).trim();
  await page.getByRole('button', { name }).click();
}

/** Creates a dynamic request through the screens, and scans its QR as a customer would. */
export async function showQr(
  page: Page,
  t: Translator,
  amount: string,
  note = ''
) {
  await enterAmount(page, t, amount, note);
  await pressShowQr(page, t);
  const upiUri = await readQr(page.getByTestId('qr-panel'));
  return { upiUri, requestId: getRequestId(upiUri) };
}

export async function showShopQr(page: Page, t: Translator): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.Collect') }).click();
  await page.getByRole('radio', { name: t('collect.mode.shopQr') }).click();
}

/** Makes a request's 15 minutes pass. Takes the request's id as its parameter. */
export const EXPIRE_REQUEST_SQL = `UPDATE collection_requests
  SET created_at = created_at - interval '15 minutes', expires_at = expires_at - interval '15 minutes'
  WHERE id = $1`;

/** Lets the next POST /collections reach the server, but never delivers its response. */
export async function dropNextCreateResponse(page: Page): Promise<void> {
  let isDropped = false;
  await page.route('**/collections', async (route) => {
    if (route.request().method() !== 'POST' || isDropped) {
      return route.continue();
    }
    isDropped = true;
    await route.fetch();
  });
}
