import { expect, generateRegistration, requireData } from '../support';
import { test } from './AccountPages';

test('changes the display name', async ({ account, owner }) => {
  await account.openProfileRow(owner, 'Display name');

  await account.submitForm({ 'Display name': ' A&B Stores ' }, 'Save');

  await expect(account.getRow('Display name')).toContainText('A&B Stores');
  const { business } = await requireData(owner.api.GET('/me'));
  expect(business.staticUpiUri).toContain('pn=A%26B%20Stores');
});

test('changes the UPI ID with the PIN and shows its verification', async ({
  app,
  account,
  owner,
}) => {
  const { vpa } = generateRegistration();
  await account.openProfileRow(owner, 'UPI ID');

  await account.submitForm({ 'New UPI ID': vpa }, 'Continue');
  await app.enterPin(owner.credentials.pin);

  await expect(account.getRow('UPI ID')).toContainText(vpa);
  await expect(account.getRow('UPI ID')).toContainText('Verified');
});

test("refuses another business's UPI ID beside the field", async ({
  app,
  account,
  owner,
  registerMerchant,
}) => {
  const neighbour = await registerMerchant();
  await account.openProfileRow(owner, 'UPI ID');

  await account.submitForm(
    { 'New UPI ID': neighbour.business.vpa },
    'Continue'
  );
  await app.enterPin(owner.credentials.pin);

  await account.expectText('Another business already uses this UPI ID');
});

test('ends the session at the fifth wrong PIN and says why', async ({
  app,
  account,
  owner,
}) => {
  await account.openProfileRow(owner, 'UPI ID');
  await account.submitForm(
    { 'New UPI ID': generateRegistration().vpa },
    'Continue'
  );

  for (const attemptsLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await app.enterPin('1357');
    await account.expectText(`Wrong PIN. ${attemptsLeft} left.`);
  }
  await app.enterPin('1357');

  await account.expectSignedOut();
  await account.expectText('The PIN was wrong 5 times');
});

test('verifies the mobile number', async ({ account, owner, inbox }) => {
  await account.openProfileRow(owner, 'Mobile number');

  await account.getButton('Send code').click();
  await account.enterOtp(await inbox.readOtp(owner.credentials.mobile));

  await expect(account.getRow('Mobile number')).toContainText('Verified');
});

test('corrects a mistyped mobile number with the password, the PIN and an OTP', async ({
  app,
  account,
  owner,
  inbox,
}) => {
  const { mobile } = generateRegistration();
  await account.openProfileRow(owner, 'Mobile number');
  await account.getButton('Wrong number? Change it').click();

  await account.submitForm(
    { 'New mobile number': mobile, 'Password': owner.credentials.password },
    'Continue'
  );
  await app.enterPin(owner.credentials.pin);
  await account.enterOtp(await inbox.readOtp(mobile));

  await expect(account.getRow('Mobile number')).toContainText(
    `${mobile.slice(0, 5)} ${mobile.slice(5)}`
  );
});

test('marks an unread support reply in More', async ({
  account,
  owner,
  runSql,
}) => {
  const ticket = await owner.createTicket({
    subject: 'Payment not showing',
    message: 'Please check.',
  });
  await account.openMore(owner);

  await runSql(
    "INSERT INTO ticket_messages (ticket_id, author, body) VALUES ($1, 'agent', 'Found it.')",
    [ticket.id]
  );

  await expect(account.getRow('Support')).toContainText('1 reply');
});

test('opens the deletion page after explaining what is kept', async ({
  context,
  account,
  owner,
}) => {
  await account.openMore(owner, 'Delete account');
  await account.expectText('Kept for 5 years');
  const pagePromise = context.waitForEvent('page');

  await account.getButton('Continue on the website').click();

  await expect(
    (await pagePromise).getByRole('heading', { level: 1 })
  ).toContainText(/delete/i);
});
