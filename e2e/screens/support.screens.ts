import type { ParseKeys } from 'i18next';
import { expect, requireData, test } from '../support';
import {
  attachPhoto,
  INSERT_AGENT_REPLY,
  openSupport,
} from '../support/tickets';

const SUBJECT = 'Payment not showing';
const REPLY =
  'This payment did not reach you. His bank will return the money to him. Please collect it again.';

test('support', async ({
  page,
  context,
  app,
  owner,
  cashier,
  runSql,
  runOperatorCommand,
  t,
  capture,
}) => {
  const getButton = (key: ParseKeys) =>
    page.getByRole('button', { name: t(key), exact: true });
  await owner.collectPayment(25000, { note: 'Table 4' });
  await owner.collectPayment(42000, { note: 'Parcel' });
  await app.open(owner);
  await openSupport(page, t);
  await expect(page.getByText(t('support.list.emptyTitle'))).toBeVisible();
  await capture('support/empty');

  await getButton('support.newTicket.title').click();
  await getButton('support.newTicket.submit').click();
  await capture('support/new-invalid');
  await getButton('support.newTicket.linkPayment').click();
  const parcel = page
    .getByRole('dialog')
    .getByRole('button', { name: /Parcel/ });
  await expect(parcel).toBeVisible();
  await capture('support/new-picker');
  await parcel.click();
  await page.getByLabel(t('support.newTicket.subject')).fill(SUBJECT);
  await page
    .getByLabel(t('support.newTicket.message'))
    .fill('My customer says ₹420 left his account, but it shows failed here.');
  await attachPhoto(page, t);
  await capture('support/new');

  await getButton('support.newTicket.submit').click();
  await expect(getButton('support.photo.open')).toBeVisible();
  await capture('support/thread-open');
  await getButton('support.photo.open').click();
  await capture('support/photo');
  await getButton('common.done').click();

  const ticketId = (await requireData(owner.api.GET('/tickets'))).items[0]!.id;
  await runSql(INSERT_AGENT_REPLY, [ticketId, REPLY]);
  await expect(page.getByText(REPLY)).toBeVisible();
  await capture('support/thread-answered');
  await context.setOffline(true);
  await expect(page.getByText(t('support.offline'))).toBeVisible();
  await capture('support/thread-offline');
  await context.setOffline(false);

  await runOperatorCommand('ticket', 'close', ticketId);
  await expect(page.getByText(t('support.thread.closed'))).toBeVisible();
  await capture('support/thread-closed');

  await cashier.createTicket({
    subject: 'Sound is not playing',
    message: 'It is silent.',
  });
  const answered = await owner.createTicket({
    subject: 'When will my withdrawal reach the bank?',
    message: 'It is pending.',
  });
  await runSql(INSERT_AGENT_REPLY, [answered.id, 'Today.']);
  await getButton('common.back').click();
  await expect(page.getByText(t('support.list.newReply'))).toBeVisible();
  await capture('support/list');
});
