import { expect } from '../support';
import type { Merchant } from '../support';
import { test } from './AccountPages';

async function getSessionStatus(merchant: Merchant): Promise<number> {
  return (await merchant.api.GET('/me')).response.status;
}

test('signs in with a changed PIN', async ({ app, account, owner }) => {
  await account.openMore(owner, 'Change PIN');
  await app.enterPin(owner.credentials.pin);
  await account.enterNewPin('7395');
  await account.expectText('PIN changed');
  await account.signOut();

  await account.submitPassword(owner.credentials);
  await app.enterPin('7395');

  await account.expectSignedIn();
});

test('signs in with a changed password', async ({ account, owner }) => {
  await account.openMore(owner, 'Change password');
  await account.submitForm(
    {
      'Current password': owner.credentials.password,
      'New password': 'Masala2025',
    },
    'Save'
  );
  await account.expectText('Password changed');
  await account.signOut();

  await account.submitPassword({
    ...owner.credentials,
    password: 'Masala2025',
  });

  await account.expectText('Enter your PIN');
});

test("removing another device ends that device's session", async ({
  app,
  account,
  owner,
  inbox,
}) => {
  await app.open();
  await account.submitPassword(owner.credentials);
  await account.enterOtp(await inbox.readOtp(owner.credentials.mobile));
  await account.getTab('More').click();
  await account.getRow('Trusted devices').click();

  await account.getButton('Remove Unnamed phone').click();
  await account.getButton('Remove').click();

  await expect(account.getButton('Remove Unnamed phone')).toHaveCount(0);
  expect(await getSessionStatus(owner)).toBe(401);
});

test('removing this device makes the next sign-in ask for the OTP', async ({
  account,
  owner,
}) => {
  await account.openMore(owner, 'Trusted devices');
  await account.getButton('Remove Unnamed phone').click();
  await account.getButton('Remove').click();

  await account.submitPassword(owner.credentials);

  await account.expectText('Enter the code');
});

test('signing out ends the session on the server', async ({
  account,
  owner,
}) => {
  await account.openMore(owner);

  await account.signOut();

  await expect.poll(() => getSessionStatus(owner)).toBe(401);
  await expect(account.getText("You've been signed out")).toHaveCount(0);
});

test('signing out offline ends the server session on the next launch', async ({
  page,
  context,
  account,
  owner,
}) => {
  await account.openMore(owner);
  await context.setOffline(true);
  await account.signOut();
  const appUrl = page.url();
  await page.goto('about:blank');
  await context.setOffline(false);

  await page.goto(appUrl);

  await account.expectSignedOut();
  await expect.poll(() => getSessionStatus(owner)).toBe(401);
});
