import type { TFunction } from 'i18next';
import type { Tone } from '../../../theme';
import type { Withdrawal, WithdrawalStatus } from '../../../types';
import { getTransactionIcon } from '../../transactions';
import type { TimelineStep } from '../../ui';

const tonesByStatus: Record<WithdrawalStatus, Tone> = {
  requested: 'warning',
  processing: 'warning',
  paid: 'success',
  rejected: 'danger',
  reversed: 'info',
};

export function isWithdrawalOpen({ status }: Withdrawal): boolean {
  return status === 'requested' || status === 'processing';
}

/** The props of a withdrawal's Badge. */
export function getWithdrawalBadge({ status }: Withdrawal, t: TFunction) {
  return {
    label: t(`wallet.withdrawal.status.${status}`),
    tone: tonesByStatus[status],
  };
}

/** The props of a withdrawal's IconCircle. */
export function getWithdrawalIcon({ status }: Withdrawal) {
  return getTransactionIcon({
    type: status === 'reversed' ? 'reversal' : 'withdrawal',
    status: status === 'rejected' ? 'failed' : 'success',
  });
}

export function getWithdrawalSteps(
  { status, createdAt, updatedAt }: Withdrawal,
  t: TFunction
): TimelineStep[] {
  const getLabel = (step: WithdrawalStatus) =>
    t(`wallet.withdrawal.step.${step}`);
  const first: TimelineStep = {
    label: getLabel('requested'),
    tone: 'success',
    time: createdAt,
  };
  const current: TimelineStep = {
    label: getLabel(status),
    tone: tonesByStatus[status],
    time: updatedAt,
  };

  switch (status) {
    case 'requested':
      return [
        first,
        { label: getLabel('processing') },
        { label: getLabel('paid') },
      ];
    case 'processing':
      return [first, current, { label: getLabel('paid') }];
    case 'rejected':
      return [first, current];
    case 'paid':
    case 'reversed':
      return [
        first,
        { label: getLabel('processing'), tone: 'success' },
        current,
      ];
  }
}
