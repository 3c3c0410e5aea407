import type { Merchant } from '../../api/Merchant';
import type { WithdrawalUpdate } from '../../provider/types';

export interface Shop {
  owner: Merchant;
  bankAccountId: string;
}

export interface SentPayment {
  businessId: string;
  /** Null for a payment to the static QR. */
  requestId: string | null;
  upiRef: string;
  amountPaise: number;
  feePaise: number;
  /** False for a payment that failed and must never be credited. */
  isSuccess: boolean;
  isAcknowledged: boolean;
  /** The status of every answer to every delivery, in order. */
  statuses: number[];
}

export interface AcceptedWithdrawal {
  id: string;
  businessId: string;
  amountPaise: number;
}

export type PayoutOutcome = Exclude<WithdrawalUpdate['status'], 'processing'>;

/** What the client sent and was told. Nothing in it is read from the database. */
export class Model {
  readonly payments: SentPayment[] = [];
  readonly withdrawals: AcceptedWithdrawal[] = [];
  /** What the provider did with each payout, by withdrawal id. */
  readonly payoutOutcomes = new Map<string, PayoutOutcome>();
  acknowledgedCount = 0;

  /** Returns the balance once every payout has its outcome. */
  computeBalance(businessId: string): number {
    const credits = this.payments
      .filter(
        (payment) => payment.businessId === businessId && payment.isSuccess
      )
      .map(({ amountPaise, feePaise }) => amountPaise - feePaise);
    const debits = this.withdrawals
      .filter(
        (withdrawal) =>
          withdrawal.businessId === businessId &&
          this.payoutOutcomes.get(withdrawal.id) === 'paid'
      )
      .map(({ amountPaise }) => -amountPaise);
    return [...credits, ...debits].reduce((sum, paise) => sum + paise, 0);
  }
}
