import { useTranslation } from 'react-i18next';
import { Screen, SkeletonList } from '../ui';

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Home')}>
      <SkeletonList />
    </Screen>
  );
}
