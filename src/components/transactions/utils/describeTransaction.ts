import type { TFunction } from 'i18next';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Percent from 'lucide-react-native/icons/percent';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { Transaction } from '../../../types';
import { formatMaskedNumber, groupDigits } from '../../../utils';

const iconsByType = {
  collection: { icon: ArrowDownLeft, tone: 'success' },
  withdrawal: { icon: ArrowUpRight, tone: 'warning' },
  reversal: { icon: Undo2, tone: 'info' },
  fee: { icon: Percent, tone: 'neutral' },
} as const;

/** The props of a transaction's IconCircle. */
export function getTransactionIcon({
  type,
  status,
}: Pick<Transaction, 'type' | 'status'>) {
  return status === 'failed'
    ? ({ icon: X, tone: 'danger' } as const)
    : iconsByType[type];
}

export function getTransactionTitle(
  transaction: Transaction,
  t: TFunction
): string {
  const { type, status, note, requestId, payout } = transaction;
  if (type === 'withdrawal' && payout) {
    const account = `${payout.ifsc.slice(0, 4)} ${formatMaskedNumber(payout)}`;
    return t('transactions.row.withdrawalTo', { account });
  }
  if (type !== 'collection') {
    return t(`transactions.row.${type}`);
  }
  if (note) {
    return note;
  }
  if (requestId === null) {
    return t('transactions.row.shopQr');
  }
  return t(
    status === 'success'
      ? 'transactions.row.collection'
      : 'transactions.row.attempt'
  );
}

/** "1,204 payments". */
export function formatPaymentCount(count: number, t: TFunction): string {
  const formattedCount = groupDigits(String(count));
  return t('transactions.totals.count', { count, formattedCount });
}
