import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useApiQueries,
  useFocusedOnlyOptions,
  useIsOnline,
  useMe,
  useRefresh,
  useWallet,
} from '../../hooks';
import { flattenPages, queryKeys } from '../../services';
import { spacing } from '../../theme';
import type { LedgerEntry } from '../../types';
import {
  EmptyState,
  PagedList,
  QueryFallback,
  Screen,
  SectionHeader,
  Text,
} from '../ui';
import { BankAccountPrompt } from './components/BankAccountPrompt';
import { BankAccountsSection } from './components/BankAccountsSection';
import { LedgerRow } from './components/LedgerRow';
import { WalletSummary } from './components/WalletSummary';
import { WithdrawButton } from './components/WithdrawButton';

function getEntryKey(entry: LedgerEntry) {
  return entry.transactionId;
}

function renderEntry(entry: LedgerEntry) {
  return <LedgerRow {...entry} />;
}

function OwnerSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSuspended } = useMe();
  const isOnline = useIsOnline();

  return (
    <>
      <WithdrawButton />
      {isSuspended || !isOnline ? (
        <Text variant="label" color="textSecondary" isCentered>
          {t(
            isSuspended ? 'wallet.blocked.suspended' : 'wallet.blocked.offline'
          )}
        </Text>
      ) : null}
      <BankAccountPrompt />
      <BankAccountsSection />
      <SectionHeader
        title={t('wallet.ledger.title')}
        action={{
          label: t('wallet.withdrawals.title'),
          onPress: () => navigation.navigate('Withdrawals'),
        }}
      />
    </>
  );
}

export function WalletScreen() {
  const { t } = useTranslation();
  const { isOwner } = useMe();
  const isOnline = useIsOnline();
  const walletQuery = useWallet();
  const ledgerQuery = useInfiniteQuery({
    ...useApiQueries().ledger(),
    ...useFocusedOnlyOptions(),
    select: flattenPages,
  });
  const handleRefresh = useRefresh(
    queryKeys.wallet,
    queryKeys.ledger,
    queryKeys.bankAccounts
  );

  const hasData = Boolean(walletQuery.data ?? ledgerQuery.data);
  if (!hasData && (walletQuery.isError || !isOnline)) {
    return (
      <Screen title={t('common.tabs.Wallet')} onRefresh={handleRefresh}>
        <QueryFallback
          query={{ error: walletQuery.error, refetch: handleRefresh }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('common.tabs.Wallet')} isScrollable={false}>
      <PagedList
        query={ledgerQuery}
        items={ledgerQuery.data ?? []}
        getRowKey={getEntryKey}
        renderRow={renderEntry}
        header={
          <View style={styles.header}>
            <WalletSummary />
            {isOwner ? (
              <OwnerSections />
            ) : (
              <SectionHeader title={t('wallet.ledger.titleToday')} />
            )}
          </View>
        }
        emptyState={
          <EmptyState
            icon={BookOpenText}
            title={t('wallet.ledger.empty.title')}
            message={t('wallet.ledger.empty.message')}
          />
        }
        onRefresh={handleRefresh}
        testID="ledger-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md, gap: spacing.md },
});
