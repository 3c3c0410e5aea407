import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRefresh, useTransaction } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { queryKeys } from '../../services';
import type { Transaction } from '../../types';
import { Button, QueryFallback, Screen } from '../ui';
import { ShareReceiptButton } from './components/ShareReceiptButton';
import { TransactionDetails } from './components/TransactionDetails';

interface TransactionActionsProps {
  transaction: Transaction;
}

function TransactionActions({ transaction }: TransactionActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, type, status, payout } = transaction;

  return (
    <>
      {type === 'collection' && status === 'success' && (
        <ShareReceiptButton transaction={transaction} />
      )}
      {payout && (
        <Button
          label={t('transactions.detail.viewWithdrawal')}
          variant="neutral"
          onPress={() =>
            navigation.navigate('WithdrawalDetail', {
              withdrawalId: payout.withdrawalId,
            })
          }
        />
      )}
      <Button
        label={t(`transactions.detail.help.${type}`)}
        variant="link"
        onPress={() => navigation.navigate('NewTicket', { transactionId: id })}
      />
    </>
  );
}

export function TransactionDetailScreen({
  route,
}: ScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const query = useTransaction(transactionId);
  const transaction = query.data;

  return (
    <Screen
      title={
        transaction
          ? t(`transactions.detail.title.${transaction.type}`)
          : t('transactions.detail.untitled')
      }
      onRefresh={useRefresh(queryKeys.transaction(transactionId))}
      footer={transaction && <TransactionActions transaction={transaction} />}
    >
      {transaction ? (
        <TransactionDetails transaction={transaction} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
