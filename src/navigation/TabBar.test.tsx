import { screen } from '@testing-library/react-native';
import { buildPage, createFakeServer, renderApp } from '../testing';
import type { SupportTicket } from '../types';

const answeredTicket: SupportTicket = {
  id: 'ticket-1',
  businessId: 'business-1',
  userId: 'user-1',
  username: 'anita.sharma',
  subject: 'Payment not showing',
  transactionId: null,
  status: 'answered',
  hasUnreadReply: true,
  createdAt: '2026-03-10T05:09:00Z',
  updatedAt: '2026-03-10T05:12:00Z',
};

test('marks More while a support reply is unread', async () => {
  await renderApp({
    server: createFakeServer().on(
      'get',
      '/tickets',
      buildPage([answeredTicket])
    ),
  });

  expect(
    await screen.findByRole('tab', { name: 'More, 1 reply' })
  ).toBeOnTheScreen();
});
