import type { Page } from '@playwright/test';
import { expect, requireData, test } from './support';
import { openTab, pressButton, readStorage } from './support/page';

async function submitAccount(page: Page, ifsc: string) {
  await pressButton(page, 'Add bank account');
  await page.getByLabel("Account holder's name").fill('Anita Sharma');
  await page
    .getByLabel('Account number', { exact: true })
    .fill('0012 3456 7890');
  await page.getByLabel('Account number again').fill('001234567890');
  await page.getByLabel('IFSC').fill(ifsc);
  await pressButton(page, 'Add account');
}

test.beforeEach(async ({ app, page, owner }) => {
  await app.open(owner);
  await openTab(page, 'Wallet');
});

test('acceptance check 11: an IFSC whose fifth character is not 0 is refused', async ({
  page,
}) => {
  await submitAccount(page, 'ABCD1234567');

  await expect(page.getByRole('alert')).toHaveText(
    'The fifth character must be the digit 0.'
  );
});

test('a new account allows withdrawals once it is verified', async ({
  app,
  page,
  owner,
  provider,
}) => {
  const row = page.getByTestId('bank-account-row');
  const withdrawButton = page.getByRole('button', {
    name: 'Withdraw',
    exact: true,
  });
  await submitAccount(page, ' hdfc0000053 ');
  await app.enterPin(owner.credentials.pin);
  await expect(row).toHaveText(/HDFC Bank••••\s7890 · Anita SharmaVerifying/);
  await expect(withdrawButton).toBeDisabled();

  const { items } = await requireData(owner.api.GET('/bank-accounts'));
  await provider.verifyBankAccount(String(items[0]?.id));

  await expect(row).toContainText('Verified');
  await expect(withdrawButton).toBeEnabled();
});

test('the account number never reaches storage', async ({
  app,
  page,
  owner,
}) => {
  await submitAccount(page, 'HDFC0000053');
  await app.enterPin(owner.credentials.pin);

  await expect.poll(() => readStorage(page)).toContain('HDFC0000053');

  expect(await readStorage(page)).not.toMatch(/0012 ?3456 ?7890/);
});

test('a failed account shows the reason', async ({ page, owner, provider }) => {
  const { id } = await owner.addBankAccount();

  await provider.failBankAccount(id, 'No such account');

  await page.getByText('Not verified', { exact: true }).click();
  await expect(page.getByText('No such account')).toBeVisible();
});

test('a removed account leaves the list', async ({ page, owner }) => {
  await owner.addVerifiedBankAccount();
  await page.getByTestId('bank-account-row').click();

  await pressButton(page, 'Remove account');
  await pressButton(page, 'Remove');

  await expect(page.getByText('Bank account removed')).toBeVisible();
  await expect(page.getByTestId('bank-account-row')).toHaveCount(0);
  expect((await requireData(owner.api.GET('/bank-accounts'))).items).toEqual(
    []
  );
});
