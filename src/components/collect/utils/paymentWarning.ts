import type { TFunction } from 'i18next';
import type { CollectionRequest } from '../../../types';
import { formatRupees } from '../../../utils';

export interface PaymentWarning {
  title: string;
  message: string;
  needsRefund: boolean;
  /** What the customer still owes. */
  duePaise: number;
}

/** A payer can edit the amount or scan twice. Returns nothing for one payment of the requested amount. */
export function getPaymentWarning(
  { amountPaise, paidPaise, paymentCount }: CollectionRequest,
  t: TFunction
): PaymentWarning | undefined {
  const requestedPaise = amountPaise ?? paidPaise;
  const needsRefund = paidPaise > requestedPaise;
  if (paymentCount <= 1 && paidPaise === requestedPaise) {
    return undefined;
  }

  const sentences = [
    t('collect.warning.amounts', {
      requested: formatRupees(requestedPaise),
      paid: formatRupees(paidPaise),
    }),
  ];
  if (paidPaise !== requestedPaise) {
    const difference = formatRupees(Math.abs(paidPaise - requestedPaise));
    sentences.push(
      t(needsRefund ? 'collect.warning.extra' : 'collect.warning.short', {
        difference,
      })
    );
  }
  const mismatchTitle = t(
    needsRefund ? 'collect.warning.extraTitle' : 'collect.warning.shortTitle'
  );
  return {
    title:
      paymentCount > 1
        ? t('collect.warning.repeatTitle', { paymentCount })
        : mismatchTitle,
    message: sentences.join(' '),
    needsRefund,
    duePaise: Math.max(0, requestedPaise - paidPaise),
  };
}
