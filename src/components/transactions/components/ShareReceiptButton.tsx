import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useApi,
  useErrorText,
  useIsOnline,
  useMe,
  useServices,
} from '../../../hooks';
import { showToast } from '../../../stores';
import type { Transaction } from '../../../types';
import { formatRupees } from '../../../utils';
import { Button, OffscreenView } from '../../ui';
import type { ButtonVariant } from '../../ui';
import { RECEIPT_WIDTH, ReceiptCard } from './ReceiptCard';

interface ShareReceiptButtonProps {
  /** A successful collection. */
  transaction: Transaction;
  variant?: ButtonVariant;
}

/** Shares a receipt image with the link that verifies it. Offline, it shares the image alone. */
export function ShareReceiptButton({
  transaction,
  variant,
}: ShareReceiptButtonProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const api = useApi();
  const { captureView, share } = useServices();
  const { business } = useMe();
  const isOnline = useIsOnline();
  const imageRef = useRef<View>(null);
  // Set while the image is mounted for its capture.
  const [receipt, setReceipt] = useState<{ url?: string }>();

  function showError(error: Error) {
    showToast(describeError(error), 'danger');
  }

  const linkMutation = useMutation({
    mutationFn: () =>
      api.post('/transactions/{id}/receipt', { path: { id: transaction.id } }),
    onSuccess: (link) => setReceipt(link),
    onError: showError,
  });

  const shareMutation = useMutation({
    mutationFn: async (url: string | undefined) => {
      const summary = t('transactions.receipt.message', {
        business: business.displayName,
        amount: formatRupees(transaction.amountPaise),
      });
      await share.shareImage({
        dataUri: await captureView(imageRef),
        fileName: `receipt-${transaction.id.slice(-8)}`,
        message: url
          ? `${summary}\n${t('transactions.receipt.link', { url })}`
          : summary,
      });
    },
    onError: showError,
    onSettled: () => setReceipt(undefined),
  });

  return (
    <View>
      <Button
        label={t('transactions.receipt.share')}
        icon={Share2}
        variant={variant}
        isBusy={linkMutation.isPending || receipt !== undefined}
        onPress={() => (isOnline ? linkMutation.mutate() : setReceipt({}))}
      />
      {receipt && (
        <OffscreenView ref={imageRef} width={RECEIPT_WIDTH}>
          <ReceiptCard
            businessName={business.displayName}
            transaction={transaction}
            url={receipt.url}
            onLayout={() => {
              if (!shareMutation.isPending) {
                shareMutation.mutate(receipt.url);
              }
            }}
          />
        </OffscreenView>
      )}
    </View>
  );
}
