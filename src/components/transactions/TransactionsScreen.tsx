import { useTranslation } from 'react-i18next';
import { Screen, SkeletonList } from '../ui';

export function TransactionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Transactions')}>
      <SkeletonList />
    </Screen>
  );
}
