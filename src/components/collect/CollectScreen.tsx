import { useTranslation } from 'react-i18next';
import { Screen, SkeletonList } from '../ui';

export function CollectScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Collect')}>
      <SkeletonList />
    </Screen>
  );
}
