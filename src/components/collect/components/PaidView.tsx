import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useIsCompact,
  useReducedMotion,
  useServices,
  useTransaction,
} from '../../../hooks';
import { colors, radius, spacing, tones } from '../../../theme';
import type { CollectionRequest } from '../../../types';
import { formatRecentTime, formatUpiReference } from '../../../utils';
import { ShareReceiptButton } from '../../transactions';
import { AmountText, Button, Card, DetailRow, Screen, Text } from '../../ui';
import { useReturnToCollect } from '../hooks/useReturnToCollect';
import { getPaymentWarning } from '../utils/paymentWarning';
import { PaymentWarningNotice } from './PaymentWarningNotice';

const CONFETTI_COLORS = [
  colors.primary,
  colors.secondary,
  colors.link,
  colors.warning,
];

function ResultMark({ hasWarning }: { hasWarning: boolean }) {
  const diameter = useIsCompact() ? 56 : 104;
  const Icon = hasWarning ? TriangleAlert : Check;
  const backgroundColor = hasWarning ? colors.secondary : colors.primary;
  const halo = {
    padding: diameter / 8,
    backgroundColor: tones[hasWarning ? 'warning' : 'success'].tint,
  };

  return (
    <View aria-hidden style={[styles.circle, halo]}>
      <View
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor },
        ]}
      >
        <Icon color={colors.textOnAccent} size={diameter / 2} />
      </View>
    </View>
  );
}

/** Mounts its many pieces in a later render, so that they do not delay the result. */
function DeferredConfetti() {
  const { Confetti } = useServices();
  const isMounted = useDeferredValue(true, false);
  return (
    <View aria-hidden style={styles.confetti}>
      {isMounted && <Confetti colors={CONFETTI_COLORS} />}
    </View>
  );
}

interface PaidViewProps {
  request: CollectionRequest;
  transactionId: string;
}

/** The result of a paid request. It stays until the cashier leaves it. */
export function PaidView({ request, transactionId }: PaidViewProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const returnToCollect = useReturnToCollect();
  const transaction = useTransaction(transactionId).data;
  const warning = getPaymentWarning(request, t);

  const receiptButton = transaction && (
    <ShareReceiptButton transaction={transaction} variant="neutral" />
  );

  return (
    <View style={styles.screen}>
      {/* Behind the screen, so that it never covers the amount. */}
      {!warning && !isMotionReduced && <DeferredConfetti />}
      <Screen
        footer={
          <>
            <Button
              label={t('collect.newCollection')}
              onPress={() => returnToCollect('amount')}
            />
            {!isCompact && receiptButton}
          </>
        }
      >
        <View style={styles.result}>
          <ResultMark hasWarning={Boolean(warning)} />
          <Text
            role="heading"
            variant="heading"
            isCentered
            style={styles.title}
          >
            {warning?.title ?? t('collect.paid.title')}
          </Text>
          <AmountText amountPaise={request.paidPaise} testID="paid-amount" />
          {transaction?.settledAt && !warning && (
            <Text color="textSecondary" isCentered>
              {t('collect.paid.confirmedAt', {
                time: formatRecentTime(transaction.settledAt),
              })}
            </Text>
          )}
        </View>
        {warning && (
          <PaymentWarningNotice
            warning={warning}
            note={request.note}
            transactionId={transactionId}
          />
        )}
        {transaction && (
          <Card variant="details">
            {transaction.payerVpaMasked && (
              <DetailRow
                label={t('collect.paid.from')}
                value={transaction.payerVpaMasked}
              />
            )}
            {request.note ? (
              <DetailRow label={t('collect.note.label')} value={request.note} />
            ) : null}
            {transaction.upiRef && (
              <DetailRow
                label={t('collect.paid.reference')}
                value={formatUpiReference(transaction.upiRef)}
              />
            )}
          </Card>
        )}
        {isCompact && receiptButton}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  result: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { marginTop: spacing.md },
  confetti: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
