import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiQueries, useIsOnline, useToday } from '../../../hooks';
import type { Transaction } from '../../../types';
import { toDay } from '../../../utils';
import { TransactionRow } from '../../transactions';
import { Card, SectionHeader, Text } from '../../ui';

const MAX_ROW_COUNT = 3;

interface ArrivingPaymentsProps {
  /** Leaves out payments made before this timestamp. */
  since?: string;
}

/** Today's latest payments to a QR without an amount. Such a payment names no request. */
export function ArrivingPayments({ since }: ArrivingPaymentsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();

  function isListed({ type, requestId, createdAt }: Transaction) {
    const isRecent =
      toDay(createdAt) === today &&
      (!since || Date.parse(createdAt) >= Date.parse(since));
    return type === 'collection' && requestId === null && isRecent;
  }

  const { data } = useInfiniteQuery(useApiQueries().transactions());
  const payments =
    data?.pages[0]?.items.filter(isListed).slice(0, MAX_ROW_COUNT) ?? [];

  if (!isOnline || payments.length === 0) {
    return (
      <Text variant="label" color="textSecondary" isCentered>
        {t(isOnline ? 'collect.shopQr.hint' : 'collect.shopQr.offline')}
      </Text>
    );
  }
  return (
    <>
      <SectionHeader variant="subtle" title={t('collect.shopQr.latest')} />
      <Card variant="list">
        {payments.map((payment) => (
          <TransactionRow key={payment.id} transaction={payment} />
        ))}
      </Card>
    </>
  );
}
