import type { Page } from '@playwright/test';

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

/** Returns everything in the page's local storage and IndexedDB, as text. */
export async function readStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
