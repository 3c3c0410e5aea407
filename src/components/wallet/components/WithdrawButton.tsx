import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline, useMe, useWallet } from '../../../hooks';
import { Button } from '../../ui';
import { useBankAccounts } from '../hooks/useBankAccounts';
import { WithdrawModal } from './WithdrawModal';

/** For owners only. */
export function WithdrawButton() {
  const { t } = useTranslation();
  const { isSuspended } = useMe();
  const isOnline = useIsOnline();
  const wallet = useWallet().data;
  const accounts = (useBankAccounts().data ?? []).filter(
    (account) => account.verified
  );
  const [isModalVisible, setIsModalVisible] = useState(false);
  const canWithdraw =
    isOnline &&
    !isSuspended &&
    wallet?.withdrawalsPaused === false &&
    accounts.length > 0;

  return (
    <View>
      <Button
        label={t('wallet.withdraw.title')}
        icon={ArrowUpRight}
        variant="secondary"
        isDisabled={!canWithdraw}
        onPress={() => setIsModalVisible(true)}
      />
      <WithdrawModal
        isVisible={isModalVisible}
        accounts={accounts}
        availablePaise={Math.max(0, wallet?.availablePaise ?? 0)}
        onClose={() => setIsModalVisible(false)}
      />
    </View>
  );
}
