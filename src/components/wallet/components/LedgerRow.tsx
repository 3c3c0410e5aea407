import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerEntry } from '../../../types';
import {
  formatDateTime,
  formatRupees,
  formatSignedRupees,
} from '../../../utils';
import { getTransactionIcon } from '../../transactions';
import { IconCircle, ListRow, Text } from '../../ui';

/** Takes an entry's fields one by one: they stay equal when a refetch moves the entry down. */
export const LedgerRow = memo(function LedgerEntryRow({
  transactionId,
  type,
  direction,
  amountPaise,
  balancePaise,
  createdAt,
}: LedgerEntry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = formatRupees(balancePaise);

  return (
    <ListRow
      title={t(`transactions.row.${type}`)}
      subtitle={formatDateTime(createdAt)}
      left={<IconCircle {...getTransactionIcon({ type, status: 'success' })} />}
      right={
        <>
          <Text
            variant="bodyStrong"
            color={direction === 'credit' ? 'success' : 'textPrimary'}
            isTabular
          >
            {formatSignedRupees(amountPaise, direction)}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            isTabular
            aria-label={t('wallet.ledger.balanceAfter', { amount: balance })}
          >
            {balance}
          </Text>
        </>
      }
      onPress={() =>
        navigation.navigate('TransactionDetail', { transactionId })
      }
      testID="ledger-row"
    />
  );
});
