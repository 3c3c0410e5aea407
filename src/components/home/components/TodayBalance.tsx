import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useToday, useWallet } from '../../../hooks';
import { formatRupees, groupDigits } from '../../../utils';
import { BalanceCard, QueryFallback } from '../../ui';

interface TodayBalanceProps {
  /** Reloads the whole screen, since the other sections defer to this failure. */
  onRetry: () => unknown;
}

export function TodayBalance({ onRetry }: TodayBalanceProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const query = useWallet();
  const wallet = query.data;

  function openToday() {
    navigation.navigate('Tabs', {
      screen: 'Transactions',
      params: { showToday: true },
    });
  }

  if (!wallet && (query.error || !isOnline)) {
    return <QueryFallback query={{ error: query.error, refetch: onRetry }} />;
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
          onPress: total?.count ? openToday : undefined,
          testID: 'today-count',
        },
      ]}
    />
  );
}
