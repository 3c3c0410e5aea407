import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { queryKeys } from '../../services';
import type { Withdrawal } from '../../types';
import {
  formatBankName,
  formatMaskedNumber,
  formatRecentTime,
  formatRupees,
} from '../../utils';
import {
  Badge,
  EmptyState,
  IconCircle,
  ListRow,
  PagedList,
  Screen,
  Text,
} from '../ui';
import { useWithdrawals } from './hooks/useWithdrawals';
import {
  getWithdrawalBadge,
  getWithdrawalIcon,
} from './utils/describeWithdrawal';

export function WithdrawalsScreen({ navigation }: ScreenProps<'Withdrawals'>) {
  const { t } = useTranslation();
  const query = useWithdrawals();

  function renderRow(withdrawal: Withdrawal) {
    return (
      <ListRow
        title={formatBankName(withdrawal)}
        subtitle={`${formatMaskedNumber(withdrawal)} · ${formatRecentTime(withdrawal.createdAt)}`}
        left={<IconCircle {...getWithdrawalIcon(withdrawal)} />}
        right={
          <>
            <Text variant="bodyStrong" isTabular>
              {formatRupees(withdrawal.amountPaise)}
            </Text>
            <Badge {...getWithdrawalBadge(withdrawal, t)} />
          </>
        }
        onPress={() =>
          navigation.navigate('WithdrawalDetail', {
            withdrawalId: withdrawal.id,
          })
        }
        testID="withdrawal-row"
      />
    );
  }

  return (
    <Screen title={t('wallet.withdrawals.title')} isScrollable={false}>
      <PagedList
        query={query}
        items={query.data ?? []}
        getRowKey={(withdrawal) => withdrawal.id}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={ArrowUpRight}
            tone="warning"
            title={t('wallet.withdrawals.empty.title')}
            message={t('wallet.withdrawals.empty.message')}
          />
        }
        onRefresh={useRefresh(queryKeys.withdrawals)}
        testID="withdrawal-list"
      />
    </Screen>
  );
}
