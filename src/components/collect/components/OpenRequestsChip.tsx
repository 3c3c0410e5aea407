import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useIsCompact } from '../../../hooks';
import { Chip } from '../../ui';
import { useOpenRequests } from '../hooks/useOpenRequests';

export function OpenRequestsChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { query, requests = [] } = useOpenRequests();
  if (requests.length === 0) {
    return null;
  }

  const requestCount = `${requests.length}${query.hasNextPage ? '+' : ''}`;
  const label = t('collect.open.chip', { requestCount });
  return (
    <Chip
      icon={Clock}
      label={isCompact ? requestCount : label}
      accessibilityLabel={label}
      onPress={() => navigation.navigate('OpenRequests')}
    />
  );
}
