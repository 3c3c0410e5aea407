import type { Merchant } from '../api/Merchant';
import type { FakeProvider } from '../provider/FakeProvider';
import type { PaymentInput } from '../provider/types';
import { backdateTransactions } from './backdate';
import type { TransactionTime } from './backdate';
import { planSales } from './sales';
import type { Sale } from './sales';

const WITHDRAWAL_PAISE = 1_500_000;
const WITHDRAWAL_SALE_INDEX = 105;

interface WeekOptions {
  owner: Merchant;
  cashier: Merchant;
  provider: Pick<FakeProvider, 'confirmPayment' | 'failPayment' | 'payPayout'>;
  databaseUrl: string;
}

/** Gives a new business a verified bank account, a week of payments and a paid withdrawal. */
export async function seedWeek(options: WeekOptions): Promise<void> {
  const { owner, provider, databaseUrl } = options;
  const account = await owner.addVerifiedBankAccount();
  const times: TransactionTime[] = [];

  for (const [index, sale] of planSales(new Date()).entries()) {
    if (index === WITHDRAWAL_SALE_INDEX) {
      const { id } = await owner.requestWithdrawal(
        account.id,
        WITHDRAWAL_PAISE
      );
      await provider.payPayout(id);
      times.push({ withdrawalId: id, time: sale.time });
      continue;
    }
    const input = await preparePayment(sale, options);
    const { confirmation } = await (sale.isFailed
      ? provider.failPayment(input)
      : provider.confirmPayment(input));
    times.push({ upiRef: confirmation.upiRef, time: sale.time });
  }
  await backdateTransactions(databaseUrl, owner.business.id, times);
}

async function preparePayment(
  { amountPaise, note, payerVpa, isCollectedByCashier }: Sale,
  { owner, cashier }: WeekOptions
): Promise<PaymentInput> {
  if (note === undefined) {
    return { payeeVpa: owner.business.vpa, amountPaise, payerVpa };
  }
  const collector = isCollectedByCashier ? cashier : owner;
  const request = await collector.createCollection(amountPaise, note);
  return { requestId: request.id, amountPaise, payerVpa };
}
