import type { Page } from '@playwright/test';
import type { Translator } from './translator';

export const INSERT_AGENT_REPLY =
  "INSERT INTO ticket_messages (ticket_id, author, body) VALUES ($1, 'agent', $2)";

export async function openSupport(page: Page, t: Translator): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.More') }).click();
  await page.getByRole('button', { name: t('more.support') }).click();
}

/** Attaches `content`, by default a screenshot of the page. */
export async function attachPhoto(
  page: Page,
  t: Translator,
  content?: Buffer
): Promise<void> {
  const buffer = content ?? (await page.screenshot());
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('support.photo.add') }).click();
  await (
    await chooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
