import type { TFunction } from 'i18next';
import type { BankAccount } from '../../../types';

const tonesByStatus = {
  verifying: 'warning',
  verified: 'success',
  failed: 'danger',
} as const;

/** The props of an account's Badge. */
export function getAccountBadge({ status }: BankAccount, t: TFunction) {
  return {
    label: t(`wallet.account.status.${status}`),
    tone: tonesByStatus[status],
  };
}
