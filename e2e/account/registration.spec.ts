import { expect, generateDigits, generateRegistration } from '../support';
import { test } from './AccountPages';

test.beforeEach(async ({ app, account }) => {
  await app.open();
  await account.getButton('Register your business').click();
});

test('acceptance check 1: a new business sets PIN 4821 and sees an empty Home', async ({
  account,
}) => {
  await account.submitRegistration(generateRegistration());
  await account.enterNewPin('4821');

  await account.expectText('Wallet balance');
  await account.expectText('₹0.00');
  await account.expectText('No payments yet — create a collection');
});

const mobileCases = [
  { typed: '+91 98765 43210', expected: '98765 43210' },
  { typed: '919876543210', expected: '98765 43210' },
  { typed: '09876543210', expected: '98765 43210' },
  { typed: '98765-43210', expected: '98765 43210' },
  { typed: '98765 43210', expected: '98765 43210' },
  { typed: '9198765432', expected: '91987 65432' },
];

for (const { typed, expected } of mobileCases) {
  test(`registers the mobile "${typed}" as ${expected}`, async ({
    account,
  }) => {
    await account.submitRegistration({
      ...generateRegistration(),
      mobile: typed,
    });
    await account.enterNewPin('4821');

    await account.getTab('More').click();
    await account.getRow('Sharma Tea House').click();
    await expect(account.getRow('Mobile number')).toContainText(expected);
  });
}

test('registers a UPI ID without its capitals and spaces', async ({
  account,
}) => {
  const suffix = generateDigits(8);
  await account.submitRegistration({
    ...generateRegistration(),
    vpa: ` Shop.One${suffix}@OKBank `,
  });
  await account.enterNewPin('4821');

  await account.expectText(new RegExp(`^shop\\.one${suffix}@okbank$`));
});

test('signs in with a capitalized username and a PIN that starts with 0', async ({
  app,
  account,
}) => {
  const suffix = generateDigits(8);
  const registration = {
    ...generateRegistration(),
    username: `Anita.Shop${suffix} `,
  };
  await account.submitRegistration(registration);
  await account.enterNewPin('0482');
  await account.signOut();

  await account.submitPassword(registration);
  await account.expectText(new RegExp(`^Signing in as anita\\.shop${suffix}$`));
  await app.enterPin('0482');

  await account.expectSignedIn();
});

const invalidCases = [
  {
    name: 'an email address as the UPI ID',
    change: { vpa: 'shop@mail.example.com' },
    expected: 'This looks like an email address',
  },
  {
    name: 'a password over 72 bytes',
    change: { password: `${'क'.repeat(30)}1` },
    expected: 'This password is too long',
  },
  {
    name: 'a name that contains NUL',
    change: { displayName: 'Sharma\0Tea' },
    expected: "This doesn't look right",
  },
];

for (const { name, change, expected } of invalidCases) {
  test(`refuses ${name}`, async ({ account }) => {
    await account.submitRegistration({ ...generateRegistration(), ...change });

    await account.expectText(expected);
  });
}

test('keeps the form when the username is taken', async ({
  account,
  owner,
}) => {
  const registration = {
    ...generateRegistration(),
    username: owner.credentials.username,
  };

  await account.submitRegistration(registration);

  await account.expectText('This username is taken');
  await expect(account.getField('UPI ID')).toHaveValue(registration.vpa);
});

test('asks for the PIN after the OTP when registration was left without one', async ({
  app,
  account,
  inbox,
}) => {
  const registration = generateRegistration();
  await account.submitRegistration(registration);
  await account.expectText('Set your PIN');

  await app.open();
  await account.submitPassword(registration);
  await account.enterOtp(await inbox.readOtp(registration.mobile));
  await account.enterNewPin('4821');

  await account.expectSignedIn();
});

test('opens the privacy page', async ({ account, context }) => {
  const pagePromise = context.waitForEvent('page');

  await account.getButton('Read the privacy notice').click();

  await expect(
    (await pagePromise).getByRole('heading', { level: 1 })
  ).toContainText(/privacy/i);
});
