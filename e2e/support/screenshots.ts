import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const MAX_SETTLE_ATTEMPTS = 5;

/** Saves `screenshots/<name>.<language>.<width>.png` for each phone size. */
export async function captureScreen(
  page: Page,
  name: string,
  language: string
): Promise<void> {
  // The last click leaves the pointer on a control, which a phone never does.
  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.evaluate(() => document.fonts.ready);
    const fileName = `${name}.${language}.${viewport.width}.png`;
    await saveSettledScreenshot(
      page,
      path.join(ROOT_DIRECTORY, 'screenshots', fileName)
    );
  }
}

/** Repeats until two frames match; a screen that animates for ever keeps its last frame. */
async function saveSettledScreenshot(page: Page, file: string): Promise<void> {
  let previous = await page.screenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const current = await page.screenshot({ path: file });
    if (current.equals(previous)) {
      return;
    }
    previous = current;
  }
}
