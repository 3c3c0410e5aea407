import { test } from '../account/AccountPages';
import { expect, generateRegistration, requireData } from '../support';

const LONG_NAME =
  'Shree Venkateshwara Sweets, Namkeen and Family Restaurant II';

test('More', async ({
  context,
  account,
  owner,
  cashier,
  runSql,
  t,
  capture,
}) => {
  const ticket = await owner.createTicket({
    subject: 'Payment not showing',
    message: 'Please check.',
  });
  await runSql(
    "INSERT INTO ticket_messages (ticket_id, author, body) VALUES ($1, 'agent', 'Found it.')",
    [ticket.id]
  );
  await account.openMore(owner);
  await account.expectText(t('more.unreadReplies', { count: 1 }));
  await capture('more/owner');

  const dialogs = {
    'voice': t('more.voice.title'),
    'language': t('more.language.title'),
    'sign-out': t('auth.signOut.action'),
  };
  for (const [name, rowText] of Object.entries(dialogs)) {
    await account.getRow(rowText).click();
    await expect(account.getButton(t('common.cancel'))).toBeVisible();
    await capture(`more/${name}`);
    await account.getButton(t('common.cancel')).click();
    await expect(account.getButton(t('common.cancel'))).toBeHidden();
  }

  await account.openMore(cashier);
  await account.expectText(t('more.roles.cashier'));
  await context.setOffline(true);
  await expect(account.getText(/offline|ऑफ़लाइन/)).toBeVisible();
  await capture('more/cashier-offline');
});

test('profile', async ({ account, owner, cashier, runSql, t, capture }) => {
  await account.openMore(owner, owner.business.displayName);
  await capture('more/profile');

  await runSql("UPDATE businesses SET vpa_status = 'verifying' WHERE id = $1", [
    owner.business.id,
  ]);
  await account.openMore(cashier, owner.business.displayName);
  await account.expectText(t('collect.vpa.verifyingTitle'));
  await capture('more/profile-cashier-verifying');

  await runSql(
    "UPDATE businesses SET display_name = $2, vpa_status = 'failed', vpa_failure_reason = 'The name at the bank does not match.' WHERE id = $1",
    [owner.business.id, LONG_NAME]
  );
  await account.openMore(owner, LONG_NAME);
  await account.expectText(t('collect.vpa.failedTitle'));
  await capture('more/profile-failed-long-name');
});

test('business details', async ({ app, account, owner, t, capture }) => {
  await account.openProfileRow(owner, t('auth.fields.displayName'));
  await capture('more/display-name');

  await account.openProfileRow(owner, t('auth.fields.vpa'));
  await capture('more/upi-id');
  await account.submitForm(
    { [t('more.vpa.new')]: 'sharmachai@okbank' },
    t('auth.continue')
  );
  await app.enterPin('1357');
  await account.expectText(t('errors.code.wrong_pin'));
  await capture('more/upi-id-wrong-pin');
});

test('mobile number', async ({ app, account, owner, t, capture }) => {
  await account.openProfileRow(owner, t('auth.fields.mobile'));
  await capture('more/verify-mobile');
  await account.getButton(t('auth.otp.send')).click();
  await account.expectText(t('auth.otp.title'));
  await capture('more/verify-mobile-otp');

  await account.getButton(t('more.mobile.wrongNumber')).click();
  await account.expectText(t('more.mobile.current'));
  await capture('more/change-mobile');
  await account.submitForm(
    {
      [t('more.mobile.new')]: generateRegistration().mobile,
      [t('auth.fields.password')]: owner.credentials.password,
    },
    t('auth.continue')
  );
  await app.enterPin(owner.credentials.pin);
  await account.expectText(t('auth.otp.title'));
  await capture('more/change-mobile-otp');
});

test('staff', async ({ account, owner, t, capture }) => {
  await account.openMore(owner, t('more.staff.title'));
  await account.expectText(t('more.staff.emptyTitle'));
  await capture('more/staff-empty');

  const former = await owner.addCashier();
  await requireData(
    owner.api.POST('/staff/{id}/deactivate', {
      params: { path: { id: former.user.id } },
    })
  );
  const active = await owner.addCashier();
  const { username, mobile } = generateRegistration();
  await account.getButton(t('more.invitation.title')).click();
  await capture('more/invite');
  await account.submitForm(
    {
      [t('more.invitation.username')]: username,
      [t('more.invitation.mobile')]: mobile,
    },
    t('more.invitation.submit')
  );
  await expect(account.getRow(username)).toBeVisible();
  await capture('more/staff');

  const usernames = {
    invited: username,
    active: active.user.username,
    deactivated: former.user.username,
  };
  for (const [status, rowText] of Object.entries(usernames)) {
    await account.getRow(rowText).click();
    await capture(`more/staff-${status}`);
    await account.getButton(t('common.cancel')).click();
  }
});

test('PIN and password', async ({ app, account, owner, t, capture }) => {
  await account.openMore(owner, t('more.pin.title'));
  await capture('more/change-pin');
  await account.getButton(t('auth.pin.forgot')).click();
  await capture('more/change-pin-forgotten');
  await account.getButton(t('common.cancel')).click();
  await app.enterPin(owner.credentials.pin);
  await app.enterPin('1111');
  await capture('more/change-pin-new');

  await account.openMore(owner, t('more.password.title'));
  await account.submitForm(
    {
      [t('more.password.current')]: 'Wrong2024',
      [t('auth.fields.newPassword')]: 'Masala2025',
    },
    t('more.save')
  );
  await account.expectText(t('errors.field.wrong_password'));
  await capture('more/change-password');
});

test('trusted devices', async ({
  page,
  account,
  owner,
  runSql,
  t,
  capture,
}) => {
  await runSql("UPDATE devices SET name = 'Redmi Note 13' WHERE user_id = $1", [
    owner.user.id,
  ]);
  await runSql(
    "INSERT INTO devices (id, user_id, fingerprint, name, last_used_at) VALUES (gen_random_uuid(), $1, sha256('old phone'), 'Galaxy M14', now() - interval '3 days')",
    [owner.user.id]
  );
  let failRequest = () => {};
  const failure = new Promise<void>((resolve) => {
    failRequest = resolve;
  });
  await page.route('**/me/devices', async (route) => {
    await failure;
    await route.fulfill({
      status: 500,
      json: { code: 'internal', message: 'internal error' },
    });
  });
  await account.openMore(owner, t('more.devices.title'));
  await capture('more/devices-loading');
  failRequest();
  await account.expectText(t('common.loadFailed'));
  await capture('more/devices-error');

  await page.unroute('**/me/devices');
  await account.getButton(t('common.tryAgain')).click();
  await account.expectText('Galaxy M14');
  await capture('more/devices');
  await account
    .getButton(t('more.devices.removeNamed', { name: 'Galaxy M14' }))
    .click();
  await capture('more/devices-remove');
});

test('account deletion', async ({ account, owner, cashier, t, capture }) => {
  await owner.collectPayment(2_486_050);
  await account.openMore(owner, t('more.deletion.title'));
  await account.expectText(t('more.deletion.balanceMessage'));
  await capture('more/delete-owner');

  await account.openMore(cashier, t('more.deletion.title'));
  await account.expectText(t('more.deletion.erasedTitle'));
  await capture('more/delete-cashier');
});
