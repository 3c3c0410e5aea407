import { expect, requireData, test as base } from './support';
import {
  attachPhoto,
  INSERT_AGENT_REPLY,
  openSupport,
} from './support/tickets';

const SUBJECT = 'Payment not showing';
const MESSAGE = 'My customer says ₹420 left his account.';
const REPLY = 'His bank will return the money.';

const test = base.extend<{ openTicketId: string }>({
  /** A ticket whose thread is on screen. */
  openTicketId: async ({ page, app, owner, t }, use) => {
    const { id } = await owner.createTicket({
      subject: SUBJECT,
      message: MESSAGE,
    });
    await app.open(owner);
    await openSupport(page, t);
    await page.getByRole('button', { name: SUBJECT }).click();
    await expect(page.getByText(MESSAGE)).toBeVisible();
    await use(id);
  },
});

test('acceptance check 10: an agent reply inserted by SQL shows in the ticket, which is answered', async ({
  page,
  app,
  owner,
  runSql,
  t,
}) => {
  await owner.collectPayment(42000, { note: 'Parcel' });
  await app.open(owner);
  await openSupport(page, t);
  await page.getByRole('button', { name: 'New ticket' }).click();
  await page.getByLabel('Subject').fill(SUBJECT);
  await page.getByLabel('What happened?').fill(MESSAGE);
  await page.getByRole('button', { name: 'Link a transaction' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Parcel/ })
    .click();
  await page.getByRole('button', { name: 'Send to support' }).click();
  await expect(page.getByTestId('ticket-message')).toContainText(MESSAGE);
  const { items } = await requireData(owner.api.GET('/tickets'));

  await runSql(INSERT_AGENT_REPLY, [items[0]?.id, REPLY]);

  await expect(page.getByText(REPLY)).toBeVisible();
  await expect(
    page.getByText('Answered').filter({ visible: true })
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Parcel/ })).toBeVisible();
});

test("a ticket opened from a transaction's detail is linked to it", async ({
  page,
  app,
  owner,
}) => {
  await owner.collectPayment(42000, { note: 'Parcel' });
  await app.open(owner);
  await page.getByRole('button', { name: /Parcel/ }).click();

  await page.getByRole('button', { name: /Get help/ }).click();

  await expect(
    page.getByRole('button', { name: 'Remove the transaction' })
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Parcel/ })).toBeVisible();
});

test("the merchant's reply reopens an answered ticket", async ({
  page,
  openTicketId,
  runSql,
}) => {
  await runSql(INSERT_AGENT_REPLY, [openTicketId, REPLY]);
  await expect(page.getByText(REPLY)).toBeVisible();

  await page.getByLabel('Write a reply').fill('=1+1 <b>x</b>');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByTestId('ticket-message').last()).toContainText(
    '=1+1 <b>x</b>'
  );
  await expect(
    page.getByText('Open', { exact: true }).filter({ visible: true })
  ).toBeVisible();
});

test('a reply is marked as new until its thread is opened', async ({
  page,
  openTicketId,
  runSql,
}) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await runSql(INSERT_AGENT_REPLY, [openTicketId, REPLY]);

  await page.getByRole('button', { name: /New reply/ }).click();
  await expect(page.getByText(REPLY)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: SUBJECT })).toContainText(
    'Answered'
  );
});

test('a ticket that the operator closes says so at once', async ({
  page,
  openTicketId,
  runOperatorCommand,
}) => {
  await runOperatorCommand('ticket', 'close', openTicketId);

  await expect(page.getByText('This ticket is closed')).toBeVisible();
});

test('a photo is sent and shown in the thread', async ({
  page,
  openTicketId,
  owner,
  t,
}) => {
  await attachPhoto(page, t);

  await page.getByRole('button', { name: 'Send' }).click();

  await expect(
    page.getByRole('button', { name: 'Open the photo' })
  ).toBeVisible();
  const { messages } = await requireData(
    owner.api.GET('/tickets/{id}', { params: { path: { id: openTicketId } } })
  );
  expect(messages[1]?.attachmentId).toEqual(expect.any(String));
});

test('a file that is not an image is refused, and the draft stays', async ({
  page,
  openTicketId: _,
  t,
}) => {
  await page.getByLabel('Write a reply').fill('See this');
  await attachPhoto(page, t, Buffer.from('not an image'));

  await page.getByRole('button', { name: 'Send' }).click();

  await expect(
    page.getByText(t('errors.field.file_type_unsupported'))
  ).toBeVisible();
  await expect(page.getByLabel('Write a reply')).toHaveValue('See this');
});

test('offline, the thread stays readable and sending is disabled', async ({
  page,
  context,
  openTicketId: _,
}) => {
  await page.getByLabel('Write a reply').fill('Thank you.');

  await context.setOffline(true);

  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await expect(page.getByText(MESSAGE)).toBeVisible();
});
