import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../types';
import {
  formatRecentTime,
  formatRupees,
  formatSignedRupees,
  formatTime,
} from '../../../utils';
import { Badge, IconCircle, ListRow, Text } from '../../ui';
import {
  getTransactionIcon,
  getTransactionTitle,
} from '../utils/describeTransaction';

interface TransactionRowProps {
  transaction: Transaction;
  /** Omits the day, for a list whose headers name it. */
  isUnderDayHeader?: boolean;
  /** Replaces the default action, which opens the transaction's detail. */
  onPress?: (transaction: Transaction) => void;
}

function TransactionAmount({
  transaction,
}: Pick<TransactionRowProps, 'transaction'>) {
  const { t } = useTranslation();
  const { amountPaise, direction, status, isRepeatPayment } = transaction;
  const isFailed = status === 'failed';
  const signedColor = direction === 'credit' ? 'success' : 'textPrimary';

  return (
    <>
      <Text
        variant="bodyStrong"
        color={isFailed ? 'textSecondary' : signedColor}
        isTabular
      >
        {isFailed
          ? formatRupees(amountPaise)
          : formatSignedRupees(amountPaise, direction)}
      </Text>
      {status !== 'success' && (
        <Badge
          label={t(`transactions.status.${status}`)}
          tone={isFailed ? 'danger' : 'warning'}
        />
      )}
      {status === 'success' && isRepeatPayment && (
        <Badge label={t('transactions.row.repeatPayment')} tone="warning" />
      )}
    </>
  );
}

export const TransactionRow = memo(function TransactionListRow({
  transaction,
  isUnderDayHeader,
  onPress,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, createdAt, payerVpaMasked } = transaction;
  const time = isUnderDayHeader
    ? formatTime(createdAt)
    : formatRecentTime(createdAt);

  function handlePress() {
    if (onPress) {
      onPress(transaction);
    } else {
      navigation.navigate('TransactionDetail', { transactionId: id });
    }
  }

  return (
    <ListRow
      title={getTransactionTitle(transaction, t)}
      subtitle={payerVpaMasked ? `${payerVpaMasked} · ${time}` : time}
      left={<IconCircle {...getTransactionIcon(transaction)} />}
      right={<TransactionAmount transaction={transaction} />}
      onPress={handlePress}
      testID="transaction-row"
    />
  );
});
