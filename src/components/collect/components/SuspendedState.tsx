import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui';

export function SuspendedState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Ban}
      tone="danger"
      title={t('collect.suspended.title')}
      message={t('collect.suspended.message')}
      action={{
        label: t('collect.suspended.action'),
        onPress: () => navigation.navigate('Tickets'),
      }}
    />
  );
}
