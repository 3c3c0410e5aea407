import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useSecondsUntil } from '../../../hooks';
import { queryKeys } from '../../../services';
import type { CollectionRequest } from '../../../types';
import { formatCountdown, formatRupees, formatTime } from '../../../utils';
import { Badge, IconCircle, ListRow, Text } from '../../ui';
import { getDeadline } from '../utils/deadline';

interface OpenRequestRowProps {
  request: CollectionRequest;
}

export function OpenRequestRow({ request }: OpenRequestRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const secondsLeft = useSecondsUntil(getDeadline(request));
  const isFailed = request.status === 'failed';

  function handlePress() {
    // The row's copy lets the QR show at once, and offline.
    queryClient.setQueryData(queryKeys.collection(request.id), request);
    navigation.navigate('Collection', { requestId: request.id });
  }

  return (
    <ListRow
      title={formatRupees(request.amountPaise ?? 0)}
      subtitle={[request.note, formatTime(request.createdAt)]
        .filter(Boolean)
        .join(' · ')}
      left={<IconCircle icon={QrCode} tone={isFailed ? 'danger' : 'warning'} />}
      right={
        <>
          <Text variant="label" color="textSecondary" isTabular>
            {t('collect.timeLeft', { time: formatCountdown(secondsLeft) })}
          </Text>
          {isFailed && <Badge label={t('collect.open.failed')} tone="danger" />}
        </>
      }
      onPress={handlePress}
    />
  );
}
