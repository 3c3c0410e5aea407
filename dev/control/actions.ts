import { runQuery } from '../stack/postgres';
import type { Stack } from '../stack/stack';
import { getOverview } from './overview';

/** Returns what the preview panel and the browser tests may ask of a stack. */
export function createControlActions(stack: Stack) {
  const { provider, inbox, databaseUrl } = stack;
  return {
    confirmPayment: provider.confirmPayment.bind(provider),
    failPayment: provider.failPayment.bind(provider),
    repeatPayment: provider.repeatPayment.bind(provider),
    verifyBankAccount: provider.verifyBankAccount.bind(provider),
    failBankAccount: provider.failBankAccount.bind(provider),
    processPayout: provider.processPayout.bind(provider),
    payPayout: provider.payPayout.bind(provider),
    rejectPayout: provider.rejectPayout.bind(provider),
    reversePayout: provider.reversePayout.bind(provider),
    listPayouts: provider.listPayouts.bind(provider),
    listMessages: inbox.listMessages.bind(inbox),
    readOtp: inbox.readOtp.bind(inbox),
    getOverview: () => getOverview(stack),
    async replyToTicket(ticketId: string, body: string): Promise<void> {
      await runQuery(
        databaseUrl,
        "INSERT INTO ticket_messages (ticket_id, author, body) VALUES ($1, 'agent', $2)",
        [ticketId, body]
      );
    },
  };
}

export type ControlActions = ReturnType<typeof createControlActions>;
