import { expect, generateRegistration, requireData } from '../support';
import { readStorage } from '../support/page';
import { test } from './AccountPages';

test('an invited cashier joins with the code, a password and a PIN', async ({
  app,
  account,
  owner,
  inbox,
}) => {
  const { username, mobile, password } = generateRegistration();
  await account.openMore(owner, 'Staff');
  await account.getButton('Invite a cashier').click();
  await account.submitForm(
    {
      "Cashier's username": username,
      "Cashier's mobile number": `+91 ${mobile}`,
    },
    'Send invitation'
  );
  await expect(account.getRow(username)).toContainText('Invited');

  await app.open();
  await account.getButton('Invited as staff? Join here').click();
  await account.submitInvitation(
    username,
    await inbox.readOtp(mobile),
    password
  );
  await account.enterNewPin('2580');

  await account.getTab('More').click();
  await account.expectText(`${username} · Cashier`);
});

test('resends an invitation', async ({ account, owner, inbox, runSql }) => {
  const { username, mobile } = generateRegistration();
  const invited = await requireData(
    owner.api.POST('/staff', { body: { username, mobile } })
  );
  await runSql(
    "UPDATE otps SET sent_at = sent_at - interval '30 seconds' WHERE subject_id = $1",
    [invited.id]
  );
  await account.openMore(owner, 'Staff', username);

  await account.getButton('Resend invitation').click();

  await account.expectText(`New code sent to ${username}`);
  expect(await inbox.listMessages(mobile)).toHaveLength(2);
});

test('deactivates a cashier', async ({ account, owner, cashier }) => {
  await account.openMore(owner, 'Staff', cashier.user.username);

  await account.getButton('Deactivate').click();

  await expect(account.getRow(cashier.user.username)).toContainText(
    'Deactivated'
  );
  expect((await cashier.api.GET('/me')).response.status).toBe(401);
});

test('a reactivated cashier signs in again', async ({
  app,
  account,
  owner,
  cashier,
  inbox,
}) => {
  await requireData(
    owner.api.POST('/staff/{id}/deactivate', {
      params: { path: { id: cashier.user.id } },
    })
  );
  await account.openMore(owner, 'Staff', cashier.user.username);
  await account.getButton('Reactivate').click();
  await expect(account.getRow(cashier.user.username)).toContainText('Active');

  await app.open();
  await account.submitPassword(cashier.credentials);
  await account.enterOtp(await inbox.readOtp(cashier.credentials.mobile));

  await account.expectSignedIn();
});

test("a deactivated cashier's app returns to Sign-in with its cache cleared", async ({
  page,
  app,
  account,
  owner,
  cashier,
}) => {
  await cashier.collectPayment(25_000, { note: 'Table 4' });
  await app.open(cashier);
  await expect.poll(() => readStorage(page)).toContain('Table 4');

  await requireData(
    owner.api.POST('/staff/{id}/deactivate', {
      params: { path: { id: cashier.user.id } },
    })
  );

  await account.expectSignedOut();
  await account.expectText("You've been signed out");
  await expect.poll(() => readStorage(page)).not.toContain('Table 4');
  expect(await readStorage(page)).not.toContain(cashier.sessionToken);
});

test('hides staff and business changes from a cashier', async ({
  account,
  cashier,
}) => {
  await account.openMore(cashier);
  await expect(account.getRow('Support')).toBeVisible();
  await expect(account.getRow('Staff')).toHaveCount(0);

  await account.getRow(cashier.business.displayName).click();
  await expect(account.getRow('Mobile number')).toBeVisible();
  await expect(account.getRow('Display name')).toHaveCount(0);
  await expect(account.getRow('UPI ID')).toHaveCount(0);
});
