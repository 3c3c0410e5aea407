import { useTranslation } from 'react-i18next';
import { Screen, SkeletonList } from '../ui';

export function AddBankAccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <SkeletonList />
    </Screen>
  );
}
