import type { Page } from '@playwright/test';
import type { Backend, Merchant } from '../../dev/api/Merchant';
import { getRunInfo } from './runInfo';

// Selectors use field names, so that they hold in every language.

export function submitDeletionStep(
  page: Page,
  step: 'password' | 'otp' | 'confirm'
): Promise<void> {
  return page.locator(`button[value=${step}]`).click();
}

export async function submitDeletionPassword(
  page: Page,
  username: string,
  password: string
): Promise<void> {
  await page.goto(`${getRunInfo().apiUrl}/delete-account`);
  await page.locator('[name=username]').fill(username);
  await page.locator('[name=password]').fill(password);
  await submitDeletionStep(page, 'password');
}

export async function submitDeletionOtp(
  page: Page,
  otp: string
): Promise<void> {
  await page.locator('[name=otp]').fill(otp);
  await submitDeletionStep(page, 'otp');
}

/** Passes both factors and stops at the last step. */
export async function openDeletionConfirmation(
  page: Page,
  { credentials }: Merchant,
  inbox: Backend['inbox']
): Promise<void> {
  await submitDeletionPassword(
    page,
    credentials.username,
    credentials.password
  );
  await submitDeletionOtp(page, await inbox.readOtp(credentials.mobile));
}
