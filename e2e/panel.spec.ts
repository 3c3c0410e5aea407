import { expect, generateDigits, test } from './support';

test.use({ viewport: { width: 1440, height: 900 } });

test('a request paid from the panel reaches the app beside it', async ({
  app,
  owner,
  page,
}) => {
  // The panel lists every business's requests, so the note identifies this one.
  const note = `Bill ${generateDigits(8)}`;
  await app.install(owner);
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('₹0.00').first()).toBeVisible();

  await owner.createCollection(25_000, note);
  await page
    .getByRole('region', { name: 'Pay a request' })
    .getByRole('listitem')
    .filter({ hasText: note })
    .getByRole('button', { name: 'Pay' })
    .click();

  await expect(phone.getByText('+₹250.00')).toBeVisible();
});
