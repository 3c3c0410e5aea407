import { useTranslation } from 'react-i18next';
import { Screen, SkeletonList } from '../ui';

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.More')}>
      <SkeletonList />
    </Screen>
  );
}
