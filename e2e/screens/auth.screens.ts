import { buildWrongOtp, test } from '../account/AccountPages';
import { generateRegistration, requireData } from '../support';

test('sign-in', async ({ context, app, account, owner, t, capture }) => {
  await app.open();
  await account.expectText(t('auth.needHelp'));
  await capture('auth/sign-in');

  const wrongCredentials = { ...owner.credentials, password: 'Wrong2024' };
  for (const count of [4, 3, 2, 1]) {
    await account.submitPassword(wrongCredentials);
    await account.expectText(t('errors.attemptsLeft', { count }));
  }
  await capture('auth/sign-in-wrong-password');

  await account.submitPassword(wrongCredentials);
  await account.expectText(t('auth.signIn.lockedMessage', { count: 15 }));
  await capture('auth/sign-in-locked');

  await account.getField(t('auth.fields.username')).fill('anita.sharma');
  await context.setOffline(true);
  await account.expectText(t('auth.needsConnection'));
  await capture('auth/sign-in-offline');
});

test('ended session', async ({ app, account, owner, t, capture }) => {
  await requireData(owner.api.POST('/auth/logout'));
  await app.open(owner);
  await account.expectText(t('auth.sessionEnded.title'));
  await capture('auth/sign-in-session-ended');
});

test('PIN and OTP steps', async ({
  app,
  account,
  owner,
  inbox,
  runSql,
  t,
  capture,
}) => {
  await app.openOnTrustedDevice(owner);
  await account.submitPassword(owner.credentials);
  await app.enterPin('13');
  await capture('auth/pin');
  await app.enterPin('57');
  await account.expectText(t('errors.code.wrong_pin'));
  await capture('auth/pin-wrong');

  await account.failNextDelivery('/auth/otp/resend');
  await account.getButton(t('auth.pin.useOtp')).click();
  await account.expectText(t('errors.code.otp_delivery_failed'));
  await capture('auth/otp-not-sent');

  await account.getButton(t('common.tryAgain')).click();
  const otp = await inbox.readOtp(owner.credentials.mobile);
  await account.enterOtp('482');
  await account.expectText(/0:\d\d/);
  await capture('auth/otp');

  await account.enterOtp(buildWrongOtp(otp));
  await account.expectText(t('errors.code.wrong_otp'));
  await capture('auth/otp-wrong');

  await account.getButton(t('auth.pin.forgot')).click();
  await account.enterOtp('4');
  await capture('auth/otp-pin-reset');

  await runSql('DELETE FROM auth_steps WHERE subject_id = $1', [owner.user.id]);
  await account.enterOtp(otp);
  await account.expectText(t('auth.stepEnded.expired.title'));
  await capture('auth/step-expired');
});

test('registration', async ({ app, account, t, capture }) => {
  const registration = generateRegistration();
  await app.open();
  await account.getButton(t('auth.register.title')).click();
  await account.expectText(t('auth.register.businessSection'));
  await capture('auth/register');

  await account.submitRegistration({
    ...registration,
    vpa: 'shop@mail.example.com',
    mobile: '98765',
    password: 'chai',
  });
  await account.expectText(t('errors.field.password_too_short'));
  await capture('auth/register-errors');

  await account.submitRegistration(registration);
  await account.expectText(t('auth.newPin.purpose.owner'));
  await capture('auth/set-pin');
  await app.enterPin('4821');
  await capture('auth/set-pin-repeat');
  await app.enterPin('4812');
  await capture('auth/set-pin-mismatch');
});

test('joining', async ({ app, account, t, capture }) => {
  await app.open();
  await account.getButton(t('auth.signIn.join')).click();
  await account.expectText(t('auth.join.introduction'));
  await capture('auth/join');

  await account.submitInvitation('ravi.unknown', '004821', 'Counter2024');
  await account.expectText(t('auth.join.noInvitation'));
  await capture('auth/join-refused');
});

test('forgotten password', async ({
  app,
  account,
  owner,
  inbox,
  runSql,
  t,
  capture,
}) => {
  const { username, mobile, pin } = owner.credentials;
  await app.open();
  await account.getButton(t('auth.signIn.forgotPassword')).click();
  await account.expectText(t('auth.recovery.introduction'));
  await capture('auth/forgot-password');

  await account.submitForm(
    { [t('auth.fields.username')]: username },
    t('auth.otp.send')
  );
  await account.expectText(t('auth.recovery.codeSent', { username }));
  await capture('auth/recovery-otp');

  await account.enterOtp(await inbox.readOtp(mobile));
  await account.expectText(t('auth.recovery.newPasswordIntroduction'));
  await capture('auth/new-password');

  await account.submitForm(
    { [t('auth.fields.newPassword')]: 'Masala2025' },
    t('auth.continue')
  );
  await account.expectText(t('auth.recovery.pinMessage'));
  await capture('auth/new-password-pin');

  await runSql('UPDATE users SET failed_pins = 5 WHERE id = $1', [
    owner.user.id,
  ]);
  await app.enterPin(pin);
  await account.expectText(t('auth.stepEnded.pinUnusable.title'));
  await capture('auth/recovery-blocked');
});
