import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement, useErrorText, useIsOnline } from '../../../hooks';
import { ApiError, hasErrorCode } from '../../../services';
import { formatRupees } from '../../../utils';
import { Button, EmptyState, Screen, Text } from '../../ui';
import type { CollectionDraft } from '../hooks/useCollectionDraft';
import { useCreateCollection } from '../hooks/useCreateCollection';
import { useReturnToCollect } from '../hooks/useReturnToCollect';
import { QrPanelSkeleton } from './QrPanel';
import { RequestHeading } from './RequestHeading';

interface CreateRequestViewProps {
  requestId: string;
  draft: CollectionDraft;
  onCreated: () => void;
}

export function CreateRequestView({
  requestId,
  draft,
  onCreated,
}: CreateRequestViewProps) {
  const { t } = useTranslation();
  const { mutate, error } = useCreateCollection(requestId, draft);
  const createRequest = () => mutate(undefined, { onSuccess: onCreated });
  const createOnMount = useEffectEvent(createRequest);
  useEffect(() => createOnMount(), []);

  if (error) {
    return (
      <CreateFailedView error={error} draft={draft} onRetry={createRequest} />
    );
  }
  return (
    <Screen title={t('collect.scan.title')}>
      <RequestHeading {...draft} />
      <View
        accessible
        role="progressbar"
        aria-label={t('collect.create.loading')}
      >
        <QrPanelSkeleton />
      </View>
      <Text color="textSecondary" isCentered aria-hidden>
        {t('collect.create.loading')}
      </Text>
    </Screen>
  );
}

interface CreateFailedViewProps {
  error: Error;
  draft: CollectionDraft;
  onRetry: () => void;
}

function CreateFailedView({
  error,
  draft: { amountPaise },
  onRetry,
}: CreateFailedViewProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  const returnToCollect = useReturnToCollect();
  const canRetry = error instanceof ApiError && error.isTransient;
  const isTimeout = hasErrorCode(error, 'timeout');
  const title = t(
    isTimeout ? 'collect.create.timeoutTitle' : 'collect.create.failedTitle'
  );
  const timeoutMessage =
    amountPaise === null
      ? t('collect.create.timeoutAnyAmount')
      : t('collect.create.timeout', { amount: formatRupees(amountPaise) });
  const cause = isTimeout ? timeoutMessage : describeError(error);
  useAnnouncement(title);

  const footer = canRetry ? (
    <>
      <Button
        label={t('common.tryAgain')}
        isDisabled={!isOnline}
        onPress={onRetry}
      />
      <Button
        variant="neutral"
        icon={QrCode}
        label={t('collect.create.useShopQr')}
        onPress={() => returnToCollect('shopQr')}
      />
    </>
  ) : (
    <Button
      variant="neutral"
      label={t('collect.create.goBack')}
      onPress={() => returnToCollect('amount')}
    />
  );

  return (
    <Screen title={t('collect.scan.title')} footer={footer}>
      <EmptyState
        size="large"
        icon={isTimeout ? Clock : CircleAlert}
        tone={canRetry ? 'warning' : 'danger'}
        title={title}
        message={
          canRetry ? `${cause}\n${t('collect.create.retryIsSafe')}` : cause
        }
      />
    </Screen>
  );
}
