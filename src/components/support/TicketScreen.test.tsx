import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createFakeServer,
  renderApp,
  setOnline,
  timeoutFailure,
} from '../../testing';
import type { SupportTicketDetail, TicketMessage } from '../../types';

const message: TicketMessage = {
  id: 'message-1',
  ticketId: 'ticket-1',
  author: 'agent',
  body: 'Please collect it again.',
  attachmentId: null,
  createdAt: '2026-03-10T05:09:00Z',
};

async function renderTicket(overrides: Partial<SupportTicketDetail> = {}) {
  const server = createFakeServer()
    .on('get', '/tickets/{id}', {
      id: 'ticket-1',
      businessId: 'business-1',
      userId: 'user-1',
      username: 'anita.sharma',
      subject: 'Payment not showing',
      transactionId: null,
      status: 'answered',
      hasUnreadReply: false,
      createdAt: message.createdAt,
      updatedAt: message.createdAt,
      messages: [message],
      ...overrides,
    })
    .on('post', '/tickets/{id}/read', undefined)
    .on('post', '/tickets/{id}/messages', timeoutFailure);
  const app = await renderApp({
    server,
    route: { name: 'Ticket', params: { ticketId: 'ticket-1' } },
  });
  await screen.findByText(message.body);
  return app;
}

async function sendReply(text: string) {
  await userEvent.paste(screen.getByLabelText('Write a reply'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText(/taking too long/);
}

test('keeps the draft after a failed send', async () => {
  await renderTicket();

  await sendReply('Thank you.');

  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(
    'Thank you.'
  );
});

test('retries an unchanged reply with the same requestId', async () => {
  const { server } = await renderTicket();

  await sendReply('Thank you.');
  await sendReply('Thank you.');

  const [first, second] = server.getRequests('post', '/tickets/{id}/messages');
  expect(second?.body).toEqual(first?.body);
});

test('sends an edited reply under a new requestId', async () => {
  const { server } = await renderTicket();

  await sendReply('Thank you.');
  await sendReply('Thanks.');

  const requests = server.getRequests('post', '/tickets/{id}/messages');
  const actual = new Set(
    requests.map(({ body }) => (body as { requestId: string }).requestId)
  );
  expect(actual.size).toBe(2);
});

test('disables sending while offline', async () => {
  await renderTicket();
  await userEvent.paste(screen.getByLabelText('Write a reply'), 'Thank you.');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('marks an unread reply as read', async () => {
  const { server } = await renderTicket({ hasUnreadReply: true });

  await waitFor(() =>
    expect(server.getRequests('post', '/tickets/{id}/read')).toHaveLength(1)
  );
});

test('offers a new ticket in place of a reply when closed', async () => {
  await renderTicket({ status: 'closed' });

  expect(screen.queryByLabelText('Write a reply')).toBeNull();
  expect(screen.getByRole('button', { name: 'New ticket' })).toBeEnabled();
});

test('refuses a photo over 5 MB before uploading it', async () => {
  const { services } = await renderTicket();
  services.pickImage.mockResolvedValue({
    uri: 'file:///large.jpg',
    sizeBytes: 5 * 1024 * 1024 + 1,
    appendTo: jest.fn(),
  });

  await userEvent.press(screen.getByRole('button', { name: 'Add a photo' }));

  expect(await screen.findByText(/5 MB/)).toBeOnTheScreen();
});
