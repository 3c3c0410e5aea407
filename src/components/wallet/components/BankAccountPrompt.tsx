import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../../hooks';
import { Notice } from '../../ui';
import { useBankAccounts } from '../hooks/useBankAccounts';

/** Says what the bank side still needs before a withdrawal, if anything. For owners only. */
export function BankAccountPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wallet = useWallet().data;
  const { data: accounts, isError, refetch } = useBankAccounts();

  if (wallet?.withdrawalsPaused) {
    return (
      <Notice
        icon={CirclePause}
        tone="warning"
        message={t('errors.code.withdrawals_paused')}
        action={{
          label: t('common.getHelp'),
          onPress: () => navigation.navigate('NewTicket'),
        }}
      />
    );
  }
  if (!accounts) {
    // Without a wallet, the screen already reports the failure.
    return isError && wallet ? (
      <Notice
        icon={Landmark}
        message={t('wallet.blocked.loadFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => refetch() }}
      />
    ) : null;
  }
  if (accounts.some(({ verified }) => verified)) {
    return null;
  }
  if (accounts.some(({ status }) => status === 'verifying')) {
    return <Notice icon={Landmark} message={t('wallet.blocked.verifying')} />;
  }
  return (
    <Notice
      icon={Landmark}
      message={t(
        accounts.length > 0
          ? 'wallet.blocked.failed'
          : 'wallet.blocked.noAccount'
      )}
      action={{
        label: t('wallet.addAccount.title'),
        onPress: () => navigation.navigate('AddBankAccount'),
      }}
    />
  );
}
