import { expect } from '../support';
import { buildWrongOtp, test } from './AccountPages';

function formatKolkataTime(instant: Date): string {
  return instant
    .toLocaleTimeString('en-US', {
      timeZone: 'Asia/Kolkata',
      hour: 'numeric',
      minute: '2-digit',
    })
    .replace(/\s/, ' ')
    .toLowerCase();
}

test('acceptance check 2: five wrong passwords lock sign-in for 15 minutes', async ({
  page,
  app,
  account,
  owner,
  runSql,
}) => {
  const wrongCredentials = { ...owner.credentials, password: 'Wrong2024' };
  const advanceLock = (minutes: number) =>
    runSql(
      'UPDATE users SET locked_until = locked_until - make_interval(mins => $2) WHERE id = $1',
      [owner.user.id, minutes]
    );
  await app.openOnTrustedDevice(owner);

  for (const attemptsLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await account.submitPassword(wrongCredentials);
    await account.expectText(
      `Wrong username or password. ${attemptsLeft} left.`
    );
  }
  await account.submitPassword(wrongCredentials);
  await account.expectText('Try again in 15 minutes');
  const [lock] = await runSql<{ locked_until: Date }>(
    'SELECT locked_until FROM users WHERE id = $1',
    [owner.user.id]
  );
  await account.expectText(
    `Sign-in is locked until ${lock && formatKolkataTime(lock.locked_until)}`
  );

  await advanceLock(14);
  await page.reload();
  await account.submitPassword(owner.credentials);
  await account.expectText('Sign-in is locked until');

  await advanceLock(1);
  await account.submitPassword(owner.credentials);
  await app.enterPin(owner.credentials.pin);
  await account.expectSignedIn();
});

test('switches Sign-in to Hindi and keeps the choice after a restart', async ({
  page,
  app,
  account,
}) => {
  await app.open();

  await account.getButton('Change language to हिन्दी').click();
  await account.expectText('साइन इन करें');
  await page.reload();

  await account.expectText('साइन इन करें');
});

test.describe('on an unknown device', () => {
  test.beforeEach(async ({ app, account, owner }) => {
    await app.open();
    await account.submitPassword(owner.credentials);
    await account.expectText(`ending in ${owner.credentials.mobile.slice(-4)}`);
  });

  test('signs in with a typed OTP', async ({ page, account, owner, inbox }) => {
    await page.keyboard.type(await inbox.readOtp(owner.credentials.mobile));

    await account.expectSignedIn();
  });

  test('signs in with an OTP pasted inside the whole message', async ({
    page,
    account,
    owner,
    inbox,
  }) => {
    const otp = await inbox.readOtp(owner.credentials.mobile);
    await page.evaluate(
      (text) => navigator.clipboard.writeText(text),
      `${otp} is your Bohni code. It is valid for 5 minutes.`
    );

    await account.getField('6-digit code').press('ControlOrMeta+v');

    await account.expectSignedIn();
  });

  test('trusts the device after the OTP', async ({ account, owner, inbox }) => {
    await account.enterOtp(await inbox.readOtp(owner.credentials.mobile));
    await account.signOut();

    await account.submitPassword(owner.credentials);

    await account.expectText('Enter your PIN');
  });

  test('counts down three wrong codes', async ({ account, owner, inbox }) => {
    const wrongOtp = buildWrongOtp(
      await inbox.readOtp(owner.credentials.mobile)
    );

    for (const expected of [
      'Wrong code. 2 tries left.',
      'Wrong code. 1 try left.',
      'Too many wrong codes',
    ]) {
      await account.enterOtp(wrongOtp);
      await account.expectText(expected);
    }
  });

  test('refuses an expired code', async ({ account, owner, inbox, runSql }) => {
    const otp = await inbox.readOtp(owner.credentials.mobile);
    await runSql(
      "UPDATE otps SET expires_at = expires_at - interval '5 minutes' WHERE subject_id = $1",
      [owner.user.id]
    );

    await account.enterOtp(otp);

    await account.expectText('This code has expired');
  });

  test('sends a new code after the 30 second timer', async ({
    page,
    account,
    owner,
    inbox,
    runSql,
  }) => {
    await inbox.readOtp(owner.credentials.mobile);
    await account.expectText(/You can ask for a new code in 0:[23]\d/);
    await runSql(
      "UPDATE otps SET sent_at = sent_at - interval '30 seconds' WHERE subject_id = $1",
      [owner.user.id]
    );
    await page.clock.setSystemTime(Date.now() + 31_000);

    await account.getButton('Send a new code').click();
    await account.enterOtp(await inbox.readOtp(owner.credentials.mobile));

    await account.expectSignedIn();
  });
});

test.describe('on a trusted device', () => {
  test.beforeEach(async ({ app, account, owner }) => {
    await app.openOnTrustedDevice(owner);
    await account.submitPassword(owner.credentials);
  });

  test('signs in with the OTP instead of the PIN', async ({
    account,
    owner,
    inbox,
  }) => {
    await account.getButton('Use a one-time password instead').click();
    await account.enterOtp(await inbox.readOtp(owner.credentials.mobile));

    await account.expectSignedIn();
  });

  test('sends the OTP on a retry after mail was down', async ({
    account,
    owner,
    inbox,
  }) => {
    await account.failNextDelivery('/auth/otp/resend');
    await account.getButton('Use a one-time password instead').click();
    await account.expectText("We couldn't send the code");

    await account.getButton('Try again').click();
    await account.enterOtp(await inbox.readOtp(owner.credentials.mobile));

    await account.expectSignedIn();
  });

  test('moves to the OTP after five wrong PINs', async ({
    app,
    account,
    owner,
    inbox,
  }) => {
    for (const attemptsLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await app.enterPin('1357');
      await account.expectText(`Wrong PIN. ${attemptsLeft} left.`);
    }
    await app.enterPin('1357');
    await account.expectText('The PIN was wrong 5 times');

    await account.enterOtp(await inbox.readOtp(owner.credentials.mobile));

    await account.expectSignedIn();
  });

  test('replaces a forgotten PIN after the OTP', async ({
    app,
    account,
    owner,
    inbox,
  }) => {
    await account.getButton('Forgot PIN?').click();
    await account.enterOtp(await inbox.readOtp(owner.credentials.mobile));
    await account.expectText('Set your PIN');
    await account.enterNewPin('7395');
    await account.signOut();

    await account.submitPassword(owner.credentials);
    await app.enterPin('7395');

    await account.expectSignedIn();
  });
});

test.describe('with a forgotten password', () => {
  test.beforeEach(async ({ app, account, owner }) => {
    await app.open();
    await account.startRecovery(owner.credentials.username);
  });

  test('sets a new password with the OTP and the PIN', async ({
    app,
    account,
    owner,
    inbox,
  }) => {
    await account.enterOtp(await inbox.readOtp(owner.credentials.mobile));
    await account.submitForm({ 'New password': 'Masala2025' }, 'Continue');
    await app.enterPin(owner.credentials.pin);
    await account.signOut();

    await account.submitPassword({
      ...owner.credentials,
      password: 'Masala2025',
    });

    await account.expectText('Enter your PIN');
  });

  test('refers a user whose PIN is blocked to support', async ({
    page,
    account,
    owner,
    inbox,
    runSql,
  }) => {
    await runSql('UPDATE users SET failed_pins = 5 WHERE id = $1', [
      owner.user.id,
    ]);

    await account.enterOtp(await inbox.readOtp(owner.credentials.mobile));

    await account.expectText('We can help');
    await expect(page.getByRole('link', { name: /Need help/ })).toBeVisible();
  });
});
