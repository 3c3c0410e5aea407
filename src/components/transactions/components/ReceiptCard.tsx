import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radius, spacing } from '../../../theme';
import type { Transaction } from '../../../types';
import {
  formatDayAs,
  formatRupees,
  formatTime,
  formatUpiReference,
  toDay,
} from '../../../utils';
import { Logo, Text } from '../../ui';

export const RECEIPT_WIDTH = 380;

interface ReceiptCardProps {
  businessName: string;
  transaction: Transaction;
  /** The public receipt page. */
  url: string | undefined;
  onLayout: () => void;
}

/** The image that a customer receives. */
export function ReceiptCard({
  businessName,
  transaction,
  url,
  onLayout,
}: ReceiptCardProps) {
  const { t } = useTranslation();
  const { amountPaise, upiRef, payerVpaMasked, note } = transaction;
  const paidAt = transaction.settledAt ?? transaction.createdAt;
  const fields = [
    {
      label: t('transactions.receipt.time'),
      value: `${formatDayAs(toDay(paidAt), 'd MMMM yyyy')}, ${formatTime(paidAt)}`,
    },
    {
      label: t('transactions.field.upiRef'),
      value: upiRef && formatUpiReference(upiRef),
    },
    { label: t('transactions.field.from'), value: payerVpaMasked },
    { label: t('transactions.field.note'), value: note },
  ].filter((field) => field.value);

  return (
    <View style={styles.receipt} onLayout={onLayout} testID="receipt-image">
      <View style={styles.tick}>
        <Check color={colors.ink} size={32} strokeWidth={3} />
      </View>
      <Text color="inkSecondary">{t('transactions.receipt.title')}</Text>
      <Text variant="amount" color="ink" allowFontScaling={false}>
        {formatRupees(amountPaise)}
      </Text>
      <Text variant="heading" color="ink" isCentered>
        {businessName}
      </Text>
      <View style={styles.fields}>
        {fields.map(({ label, value }) => (
          <View key={label} style={styles.field}>
            <Text variant="label" color="inkSecondary">
              {label}
            </Text>
            <Text variant="labelMedium" color="ink" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      {url ? (
        <>
          <QRCode value={url} size={132} quietZone={12} />
          <Text variant="caption" color="inkSecondary">
            {t('transactions.receipt.verify')}
          </Text>
        </>
      ) : null}
      <View style={styles.brand}>
        <Logo size={22} />
        <Text variant="bodyStrong" color="ink">
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: {
    padding: spacing.xl,
    alignItems: 'center',
    gap: spacing.xs,
    backgroundColor: colors.paper,
  },
  tick: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  fields: {
    alignSelf: 'stretch',
    marginVertical: spacing.md,
    paddingVertical: spacing.lg,
    gap: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.textSecondary,
  },
  field: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1, textAlign: 'right' },
  brand: {
    marginTop: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
