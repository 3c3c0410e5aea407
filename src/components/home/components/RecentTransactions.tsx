import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useTranslation } from 'react-i18next';
import {
  useApiQueries,
  useFocusedOnlyOptions,
  useIsOnline,
  useWallet,
} from '../../../hooks';
import { TransactionRow } from '../../transactions';
import { Card, EmptyState, QueryFallback, SectionHeader } from '../../ui';

const ROW_COUNT = 5;

export function RecentTransactions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasWallet = useWallet().data !== undefined;
  const query = useInfiniteQuery({
    ...useApiQueries().transactions(),
    ...useFocusedOnlyOptions(),
  });
  const transactions = query.data?.pages[0]?.items.slice(0, ROW_COUNT);

  // Without a wallet, TodayBalance already reports the failure.
  if (!transactions && !hasWallet && (query.isError || !isOnline)) {
    return null;
  }
  if (transactions?.length === 0) {
    return (
      <EmptyState
        icon={ReceiptIndianRupee}
        title={t('home.empty.title')}
        message={t('home.empty.message')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('home.recent')}
        action={{
          label: t('home.seeAll'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Transactions' }),
        }}
      />
      {transactions ? (
        <Card variant="list">
          {transactions.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
        </Card>
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}
