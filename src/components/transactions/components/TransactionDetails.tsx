import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../types';
import {
  formatBankAccount,
  formatRupees,
  formatUpiReference,
} from '../../../utils';
import { Card, DetailRow, Notice, StatusCard, Timeline } from '../../ui';
import { getExplanation, getTimelineSteps } from '../utils/describeProgress';
import { getTransactionIcon } from '../utils/describeTransaction';

const tonesByStatus = {
  pending: 'warning',
  success: 'success',
  failed: 'danger',
} as const;

interface TransactionDetailsProps {
  transaction: Transaction;
}

function AmountMismatchNotice({ transaction }: TransactionDetailsProps) {
  const { t } = useTranslation();
  const { type, status, amountPaise, request } = transaction;
  const requestedPaise = request?.amountPaise ?? amountPaise;
  if (
    type !== 'collection' ||
    status !== 'success' ||
    requestedPaise === amountPaise
  ) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t(
        amountPaise < requestedPaise
          ? 'transactions.detail.underpaid'
          : 'transactions.detail.overpaid',
        { difference: formatRupees(Math.abs(amountPaise - requestedPaise)) }
      )}
      message={t('transactions.detail.mismatch', {
        requested: formatRupees(requestedPaise),
        paid: formatRupees(amountPaise),
      })}
    />
  );
}

export function TransactionDetails({ transaction }: TransactionDetailsProps) {
  const { t } = useTranslation();
  const { status, upiRef, payout, reason } = transaction;
  const fields = [
    {
      label: t('transactions.field.upiRef'),
      value: upiRef && formatUpiReference(upiRef),
      copyText: upiRef ?? undefined,
    },
    { label: t('transactions.field.from'), value: transaction.payerVpaMasked },
    { label: t('transactions.field.note'), value: transaction.note },
    {
      label: t('transactions.field.collectedBy'),
      value: transaction.request?.collectedBy,
    },
    {
      label: t('transactions.field.account'),
      value: payout && formatBankAccount(payout),
    },
  ];

  return (
    <>
      <StatusCard
        icon={getTransactionIcon(transaction)}
        amountPaise={transaction.amountPaise}
        status={{
          label: t(`transactions.status.${status}`),
          tone: tonesByStatus[status],
        }}
        explanation={getExplanation(transaction, t)}
      />
      {reason ? (
        <Notice
          tone={status === 'failed' ? 'danger' : 'info'}
          title={t('transactions.field.reason')}
          message={reason}
        />
      ) : null}
      <AmountMismatchNotice transaction={transaction} />
      {transaction.isRepeatPayment && status === 'success' && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('transactions.row.repeatPayment')}
          message={t('transactions.detail.repeat')}
        />
      )}
      {fields.some(({ value }) => value) && (
        <Card variant="details">
          {fields.map(({ value, ...props }) =>
            value ? (
              <DetailRow key={props.label} value={value} {...props} />
            ) : null
          )}
        </Card>
      )}
      <Timeline steps={getTimelineSteps(transaction, t)} />
    </>
  );
}
