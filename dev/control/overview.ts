import type { Schemas } from '../api/client';
import type { InboxMessage } from '../inbox/Inbox';
import type { Payment } from '../provider/types';
import { runQuery } from '../stack/postgres';
import type { Stack } from '../stack/stack';

const ROW_LIMIT = 20;

interface BusinessRecord {
  id: string;
  businessName: string;
}

export interface UnpaidRequest extends BusinessRecord {
  amountPaise: number;
  note: string;
  status: Schemas['CollectionStatus'];
}

export interface BankAccountSummary extends BusinessRecord {
  holderName: string;
  accountLast4: string;
  ifsc: string;
}

export interface WithdrawalSummary extends BusinessRecord {
  amountPaise: number;
  status: Schemas['WithdrawalStatus'];
}

export interface TicketSummary extends BusinessRecord {
  subject: string;
  status: Schemas['TicketStatus'];
  lastMessage: string;
}

/** What the preview panel shows, newest first. */
export interface Overview {
  vpas: string[];
  requests: UnpaidRequest[];
  payments: Payment[];
  messages: InboxMessage[];
  bankAccounts: BankAccountSummary[];
  withdrawals: WithdrawalSummary[];
  tickets: TicketSummary[];
}

// One statement, because the panel polls it. JSON also keeps bigint a number.
const OVERVIEW_QUERY = `
  SELECT
    ARRAY(SELECT vpa FROM businesses WHERE deleted_at IS NULL
          ORDER BY status, created_at DESC) AS vpas,
    ${selectRecent(
      'collection_requests',
      `replace(r.id::text, '-', '') AS id, r.amount_paise AS "amountPaise", r.note, r.status`,
      "r.kind = 'dynamic' AND r.status <> 'success' AND r.expires_at > now() - interval '1 hour'"
    )} AS requests,
    ${selectRecent(
      'bank_accounts',
      'r.id, r.holder_name AS "holderName", r.account_last4 AS "accountLast4", r.ifsc',
      "r.status = 'verifying' AND r.removed_at IS NULL"
    )} AS "bankAccounts",
    ${selectRecent(
      'withdrawals',
      'r.id, r.amount_paise AS "amountPaise", r.status'
    )} AS withdrawals,
    ${selectRecent(
      'support_tickets',
      `r.id, r.subject, r.status,
       (SELECT body FROM ticket_messages WHERE ticket_id = r.id
        ORDER BY sequence DESC LIMIT 1) AS "lastMessage"`,
      "r.status <> 'closed'"
    )} AS tickets`;

function selectRecent(table: string, columns: string, condition = 'true') {
  return `to_json(ARRAY(
    SELECT recent FROM (
      SELECT ${columns}, b.display_name AS "businessName"
      FROM ${table} r JOIN businesses b ON b.id = r.business_id
      WHERE ${condition} ORDER BY r.created_at DESC LIMIT ${ROW_LIMIT}
    ) recent))`;
}

export async function getOverview(stack: Stack): Promise<Overview> {
  type Records = Omit<Overview, 'payments' | 'messages'>;
  const [records] = await runQuery<Records>(stack.databaseUrl, OVERVIEW_QUERY);
  return {
    ...(records as Records),
    payments: stack.provider.listPayments().slice(0, ROW_LIMIT),
    messages: stack.inbox.listMessages().slice(0, ROW_LIMIT),
  };
}
