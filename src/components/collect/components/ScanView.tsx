import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCopyToClipboard, useIsCompact, useMe } from '../../../hooks';
import { spacing } from '../../../theme';
import type { CollectionRequest } from '../../../types';
import { formatRupees } from '../../../utils';
import { Button, ButtonRow, Screen } from '../../ui';
import { useShareView } from '../hooks/useShareView';
import { ArrivingPayments } from './ArrivingPayments';
import { QrPanel } from './QrPanel';
import { RequestHeading } from './RequestHeading';
import { VpaStatusNotice } from './VpaStatusNotice';
import { WaitingCard } from './WaitingCard';

interface ScanViewProps {
  request: CollectionRequest;
}

/** The QR of a request that can be paid, also after a failed attempt. */
export function ScanView({ request }: ScanViewProps) {
  const { t } = useTranslation();
  const { business } = useMe();
  const isCompact = useIsCompact();
  const copyToClipboard = useCopyToClipboard();
  const { viewRef, shareView } = useShareView('bohni-qr');
  const { amountPaise, note, paymentUrl } = request;

  const link = { name: business.displayName, url: paymentUrl };
  const message =
    amountPaise === null
      ? t('collect.share.anyAmount', link)
      : t('collect.share.amount', {
          ...link,
          amount: formatRupees(amountPaise),
        });

  const actions = (
    <ButtonRow>
      <Button
        variant="neutral"
        icon={Share2}
        label={t('collect.share.action')}
        onPress={() => shareView(message)}
      />
      <Button
        variant="neutral"
        icon={Copy}
        label={t('collect.share.copyLink')}
        onPress={() => copyToClipboard(paymentUrl)}
      />
    </ButtonRow>
  );

  // On a low screen the buttons scroll, so that they never cover the payment's status.
  return (
    <Screen
      title={t('collect.scan.title')}
      footer={!isCompact && actions}
      contentStyle={isCompact ? styles.compactContent : styles.content}
    >
      <RequestHeading amountPaise={amountPaise} note={note} />
      <QrPanel ref={viewRef} upiUri={request.upiUri} />
      {request.kind === 'static' ? (
        <ArrivingPayments since={request.createdAt} />
      ) : (
        <WaitingCard request={request} />
      )}
      <VpaStatusNotice />
      {isCompact && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  compactContent: { paddingTop: 0, gap: spacing.sm },
});
