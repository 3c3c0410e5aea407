import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/types';
import { formatRupees } from '../../../utils';
import { Notice } from '../../ui';

/** Advises an owner to withdraw before deleting. Renders nothing when no money is available. */
export function BalanceWarning() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const availablePaise = useWallet().data?.availablePaise ?? 0;

  if (availablePaise <= 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Wallet}
      title={t('more.deletion.balanceTitle', {
        amount: formatRupees(availablePaise),
      })}
      message={t('more.deletion.balanceMessage')}
      action={{
        label: t('more.deletion.openWallet'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Wallet' }),
      }}
    />
  );
}
