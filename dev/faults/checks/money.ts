import { requireData } from '../../api/client';
import { runQuery } from '../../stack/postgres';
import { runServerCommand } from '../../stack/server';
import { getErrorMessage } from '../../utils/errors';
import type { SentPayment } from '../client/Model';
import type { FaultContext } from '../faults/Fault';
import { compareRecords } from './compareRecords';

/** Returns every difference between the client's model and the settled server. */
export async function findMoneyViolations(
  context: FaultContext
): Promise<string[]> {
  const checks = [
    comparePayments,
    compareWithdrawals,
    compareWallets,
    verifyLedger,
  ];
  return (await Promise.all(checks.map((check) => check(context)))).flat();
}

async function comparePayments(context: FaultContext): Promise<string[]> {
  const payments = context.workload.model.payments.filter(
    ({ isSuccess }) => isSuccess
  );
  const formatRecord = (
    { businessId, upiRef, requestId }: SentPayment,
    amountPaise: number
  ) => `${businessId} ${upiRef} ${requestId ?? 'static'} ${amountPaise}`;
  const readTransactions = (type: string) =>
    readRecords(
      context,
      `SELECT business_id, upi_ref, coalesce(replace(request_id::text, '-', ''), 'static'), amount_paise
       FROM transactions WHERE type = '${type}' AND status = 'success'`
    );

  return [
    ...compareRecords(
      'Credits (business, reference, request, paise)',
      payments.map((payment) => formatRecord(payment, payment.amountPaise)),
      await readTransactions('collection')
    ),
    ...compareRecords(
      'Fees (business, reference, request, paise)',
      payments
        .filter(({ feePaise }) => feePaise > 0)
        .map((payment) => formatRecord(payment, payment.feePaise)),
      await readTransactions('fee')
    ),
    ...compareRecords(
      'Paid requests (id, payments, paise)',
      payments
        .filter(({ requestId }) => requestId)
        .map(({ requestId, amountPaise }) => `${requestId} 1 ${amountPaise}`),
      await readRecords(
        context,
        `SELECT replace(id::text, '-', ''), payment_count, paid_paise
         FROM collection_requests WHERE status = 'success'`
      )
    ),
    ...compareRecords(
      'Reviews (id, reason)',
      [],
      await readRecords(context, 'SELECT id, reason FROM reviews')
    ),
  ];
}

async function compareWithdrawals(context: FaultContext): Promise<string[]> {
  const { withdrawals, payoutOutcomes } = context.workload.model;
  return [
    ...compareRecords(
      'Payouts at the provider (withdrawal, paise)',
      withdrawals.map(({ id, amountPaise }) => `${id} ${amountPaise}`),
      context.cluster.provider
        .listPayouts()
        .map(
          ({ withdrawalId, amountPaise }) => `${withdrawalId} ${amountPaise}`
        )
    ),
    ...compareRecords(
      'Withdrawals (id, paise, status)',
      withdrawals.map(
        ({ id, amountPaise }) =>
          `${id} ${amountPaise} ${payoutOutcomes.get(id)}`
      ),
      await readRecords(
        context,
        'SELECT id, amount_paise, status FROM withdrawals'
      )
    ),
  ];
}

async function compareWallets({
  workload: { model, shops },
}: FaultContext): Promise<string[]> {
  const wallets = await Promise.all(
    shops.map(({ owner }) => requireData(owner.api.GET('/wallet')))
  );
  return compareRecords(
    'Wallets (business, balance, held)',
    shops.map(
      ({ owner: { business } }) =>
        `${business.id} ${model.computeBalance(business.id)} 0`
    ),
    wallets.map(
      ({ businessId, balancePaise, heldPaise }) =>
        `${businessId} ${balancePaise} ${heldPaise}`
    )
  );
}

function verifyLedger({ cluster }: FaultContext): Promise<string[]> {
  return runServerCommand(cluster.environment, ['ledger', 'verify']).then(
    () => [],
    (error: unknown) => [getErrorMessage(error)]
  );
}

/** Returns each row as its values, separated by spaces. */
async function readRecords(
  { cluster }: FaultContext,
  statement: string
): Promise<string[]> {
  const rows = await runQuery(cluster.postgres.url, statement);
  return rows.map((row) => Object.values(row).join(' '));
}
