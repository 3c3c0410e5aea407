import { useTranslation } from 'react-i18next';
import { Screen, SkeletonList } from '../ui';

export function WalletScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Wallet')}>
      <SkeletonList />
    </Screen>
  );
}
