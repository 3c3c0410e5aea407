import { useTranslation } from 'react-i18next';
import { useIsOnline, useToday, useWallet } from '../../../hooks';
import { formatRupees, groupDigits } from '../../../utils';
import { BalanceCard, QueryFallback } from '../../ui';

export function TodayBalance() {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useIsOnline();
  const query = useWallet();
  const wallet = query.data;

  if (!wallet && (query.error || !isOnline)) {
    return <QueryFallback query={query} />;
  }

  // A wallet cached before midnight holds yesterday's total.
  const total =
    wallet &&
    (wallet.today.date < today ? { amountPaise: 0, count: 0 } : wallet.today);
  return (
    <BalanceCard
      balancePaise={wallet?.balancePaise}
      figures={[
        {
          label: t('home.collectedToday'),
          value: total && formatRupees(total.amountPaise),
          color: total?.count ? 'success' : 'textPrimary',
          testID: 'today-amount',
        },
        {
          label: t('home.paymentsToday'),
          value: total && groupDigits(String(total.count)),
          testID: 'today-count',
        },
      ]}
    />
  );
}
