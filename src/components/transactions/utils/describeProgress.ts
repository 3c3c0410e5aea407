import type { TFunction } from 'i18next';
import type { Transaction } from '../../../types';
import type { TimelineStep } from '../../ui';

/** Says what a transaction means for the user's money, unless that is plain. */
export function getExplanation(
  { type, status }: Transaction,
  t: TFunction
): string | undefined {
  switch (type) {
    case 'collection':
      return status === 'failed'
        ? t('transactions.detail.failedPayment')
        : undefined;
    case 'withdrawal':
      // A successful debit may since have been reversed, so it promises nothing.
      return {
        pending: t('wallet.withdrawal.explanation.requested'),
        failed: t('wallet.withdrawal.explanation.rejected'),
        success: undefined,
      }[status];
    case 'reversal':
      return t('wallet.withdrawal.explanation.reversed');
    case 'fee':
      return t('transactions.detail.fee');
  }
}

function getFirstStep(
  { type, status, request, createdAt }: Transaction,
  t: TFunction
): TimelineStep | undefined {
  const tone = 'success';
  if (type === 'withdrawal') {
    return { label: t('transactions.step.held'), tone, time: createdAt };
  }
  if (type !== 'collection') {
    return undefined;
  }
  if (request) {
    const time = request.createdAt;
    return { label: t('transactions.step.qrCreated'), tone, time };
  }
  return status === 'success'
    ? { label: t('transactions.step.paidToShopQr'), tone, time: createdAt }
    : undefined;
}

function getLastStep(
  { type, status, direction, createdAt, settledAt }: Transaction,
  t: TFunction
): TimelineStep {
  if (status === 'failed') {
    return type === 'withdrawal'
      ? {
          label: t('transactions.step.released'),
          tone: 'danger',
          time: settledAt,
        }
      : {
          label: t('transactions.step.paymentFailed'),
          tone: 'danger',
          time: createdAt,
        };
  }
  return {
    label: t(
      direction === 'credit'
        ? 'transactions.step.credited'
        : 'transactions.step.debited'
    ),
    tone: status === 'success' ? 'success' : undefined,
    time: settledAt,
  };
}

export function getTimelineSteps(
  transaction: Transaction,
  t: TFunction
): TimelineStep[] {
  return [getFirstStep(transaction, t), getLastStep(transaction, t)].filter(
    (step) => step !== undefined
  );
}
