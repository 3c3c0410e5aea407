import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { queryKeys } from '../../services';
import type { Withdrawal } from '../../types';
import { formatBankAccount, formatUpiReference } from '../../utils';
import {
  Button,
  Card,
  DetailRow,
  Notice,
  QueryFallback,
  Screen,
  StatusCard,
  Timeline,
} from '../ui';
import { useWithdrawal } from './hooks/useWithdrawals';
import {
  getWithdrawalBadge,
  getWithdrawalIcon,
  getWithdrawalSteps,
} from './utils/describeWithdrawal';

interface WithdrawalDetailsProps {
  withdrawal: Withdrawal;
}

function WithdrawalDetails({ withdrawal }: WithdrawalDetailsProps) {
  const { t } = useTranslation();
  const { status, amountPaise, holderName, ifsc, bankRef, reason } = withdrawal;
  const badge = getWithdrawalBadge(withdrawal, t);

  return (
    <>
      <StatusCard
        icon={getWithdrawalIcon(withdrawal)}
        amountPaise={amountPaise}
        status={badge}
        explanation={t(`wallet.withdrawal.explanation.${status}`)}
      />
      {reason ? (
        <Notice
          tone={badge.tone}
          title={t('transactions.field.reason')}
          message={reason}
        />
      ) : null}
      <Card variant="details">
        <DetailRow
          label={t('transactions.field.account')}
          value={formatBankAccount(withdrawal)}
        />
        <DetailRow label={t('wallet.account.holder')} value={holderName} />
        <DetailRow label={t('wallet.account.ifsc')} value={ifsc} />
        {bankRef ? (
          <DetailRow
            label={t('wallet.withdrawal.bankRef')}
            value={formatUpiReference(bankRef)}
            copyText={bankRef}
          />
        ) : null}
      </Card>
      <Timeline steps={getWithdrawalSteps(withdrawal, t)} />
    </>
  );
}

export function WithdrawalDetailScreen({
  navigation,
  route,
}: ScreenProps<'WithdrawalDetail'>) {
  const { t } = useTranslation();
  const { withdrawalId } = route.params;
  const query = useWithdrawal(withdrawalId);
  const withdrawal = query.data;

  return (
    <Screen
      title={t('transactions.row.withdrawal')}
      onRefresh={useRefresh(queryKeys.withdrawal(withdrawalId))}
      footer={
        withdrawal && (
          <Button
            label={t('transactions.detail.help.withdrawal')}
            variant="link"
            onPress={() =>
              navigation.navigate('NewTicket', {
                transactionId: withdrawal.transactionId,
              })
            }
          />
        )
      }
    >
      {withdrawal ? (
        <WithdrawalDetails withdrawal={withdrawal} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
