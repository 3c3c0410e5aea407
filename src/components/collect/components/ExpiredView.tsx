import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { useAnnouncement, useIsOnline } from '../../../hooks';
import type { CollectionRequest } from '../../../types';
import { formatRupees } from '../../../utils';
import { Button, EmptyState, Screen } from '../../ui';
import { useReplaceCollection } from '../hooks/useReplaceCollection';
import { useReturnToCollect } from '../hooks/useReturnToCollect';

interface ExpiredViewProps {
  request: CollectionRequest;
}

export function ExpiredView({
  request: { amountPaise, note },
}: ExpiredViewProps) {
  const { t } = useTranslation();
  const replaceCollection = useReplaceCollection();
  const isOnline = useIsOnline();
  const returnToCollect = useReturnToCollect();
  const amount = formatRupees(amountPaise ?? 0);
  useAnnouncement(t('collect.expired.title'));

  return (
    <Screen
      title={t('collect.scan.title')}
      footer={
        <>
          <Button
            label={t('collect.expired.renew', { amount })}
            isDisabled={!isOnline}
            onPress={() => replaceCollection({ amountPaise, note })}
          />
          <Button
            variant="neutral"
            label={t('collect.newCollection')}
            onPress={() => returnToCollect('amount')}
          />
        </>
      }
    >
      <EmptyState
        size="large"
        icon={TimerOff}
        tone="neutral"
        title={t('collect.expired.title')}
        message={t(
          isOnline ? 'collect.expired.message' : 'collect.expired.offline',
          { amount }
        )}
      />
    </Screen>
  );
}
