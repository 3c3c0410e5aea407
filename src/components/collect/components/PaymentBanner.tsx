import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../../../theme';
import { formatRupees } from '../../../utils';
import { Text } from '../../ui';
import type { Announcement } from '../utils/announcementQueue';

interface PaymentBannerProps {
  announcement: Announcement;
}

/** Floats over any screen. It takes no touches, so it never interrupts the next sale. */
export function PaymentBanner({ announcement }: PaymentBannerProps) {
  const { t } = useTranslation();
  const { amountPaise, payments } = announcement;
  const title = t('collect.banner.received', {
    amount: formatRupees(amountPaise),
  });
  const detail =
    payments.length > 1
      ? t('collect.banner.paymentCount', { paymentCount: payments.length })
      : [payments[0]?.note, payments[0]?.payerVpaMasked]
          .filter(Boolean)
          .join(' · ');

  // Depends on the announcement too, since two payments in a row can have the same amount.
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(title),
    [announcement, title]
  );

  return (
    <View role="status" style={styles.banner} testID="payment-banner">
      <CircleCheck color={colors.textOnAccent} size={28} />
      <View style={styles.texts}>
        <Text variant="heading" color="textOnAccent">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textOnAccent" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.md,
    right: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  texts: { flex: 1 },
});
