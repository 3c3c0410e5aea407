import { Client } from 'pg';

/** When a transaction should have happened. Set one of the two identifiers. */
export interface TransactionTime {
  upiRef?: string;
  withdrawalId?: string;
  time: Date;
}

const MOVE_TRANSACTIONS = `
  UPDATE transactions
  SET created_at = moved.time, settled_at = moved.time + (settled_at - created_at)
  FROM jsonb_to_recordset($2) AS moved ("upiRef" text, "withdrawalId" uuid, time timestamptz)
  WHERE business_id = $1 AND (upi_ref = moved."upiRef" OR withdrawal_id = moved."withdrawalId")`;

/** Each statement derives one table's values from the business's transactions. */
const DEPENDENT_STATEMENTS = [
  `UPDATE ledger_entries SET created_at = t.settled_at
   FROM transactions t WHERE t.id = transaction_id AND t.business_id = $1`,

  `UPDATE collection_requests r
   SET created_at = t.created_at - interval '25 seconds',
       expires_at = t.created_at - interval '25 seconds' + (r.expires_at - r.created_at),
       paid_at = CASE WHEN r.paid_at IS NOT NULL THEN t.settled_at END
   FROM transactions t WHERE t.request_id = r.id AND t.business_id = $1`,

  `UPDATE withdrawals w
   SET created_at = t.created_at, updated_at = coalesce(t.settled_at, t.created_at)
   FROM transactions t WHERE t.withdrawal_id = w.id AND t.business_id = $1`,

  `DELETE FROM daily_totals WHERE business_id = $1`,

  `INSERT INTO daily_totals (business_id, day, collected_by, amount_paise, payment_count)
   SELECT t.business_id, (t.created_at AT TIME ZONE 'Asia/Kolkata')::date,
          coalesce(r.created_by, '00000000-0000-0000-0000-000000000000'),
          sum(t.amount_paise), count(*)
   FROM transactions t LEFT JOIN collection_requests r ON r.id = t.request_id
   WHERE t.business_id = $1 AND t.type = 'collection' AND t.status = 'success'
   GROUP BY 1, 2, 3`,

  `UPDATE wallets SET (day_paise, day_count) = (
     SELECT coalesce(sum(amount_paise), 0), coalesce(sum(payment_count), 0)
     FROM daily_totals
     WHERE business_id = $1 AND day = (wallets.updated_at AT TIME ZONE 'Asia/Kolkata')::date)
   WHERE business_id = $1`,

  ...[
    ['businesses', 'id'],
    ['users', 'business_id'],
    ['bank_accounts', 'business_id'],
  ].map(
    ([table, column]) => `
      UPDATE ${table} SET created_at = least(created_at,
        (SELECT min(created_at) - interval '1 day' FROM transactions WHERE business_id = $1))
      WHERE ${column} = $1`
  ),
];

/**
 * Moves transactions into the past, with their ledger entries, requests,
 * withdrawals and totals. `times` must keep the order in which the
 * transactions settled, or the running balance would be out of order.
 */
export async function backdateTransactions(
  databaseUrl: string,
  businessId: string,
  times: TransactionTime[]
): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query('BEGIN');
    // A trigger keeps the ledger append-only. No other session sees it disabled.
    await client.query('ALTER TABLE ledger_entries DISABLE TRIGGER USER');
    await client.query(MOVE_TRANSACTIONS, [businessId, JSON.stringify(times)]);
    for (const statement of DEPENDENT_STATEMENTS) {
      await client.query(statement, [businessId]);
    }
    await client.query('ALTER TABLE ledger_entries ENABLE TRIGGER USER');
    await client.query('COMMIT');
  } finally {
    await client.end();
  }
}
