import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../../../theme';
import type { Transaction } from '../../../types';
import { formatRupees } from '../../../utils';
import { Text } from '../../ui';
import type { Announcement } from '../utils/announcementQueue';

interface PaymentBannerProps {
  announcement: Announcement;
}

function getWarning(
  { isRepeatPayment, amountPaise, request }: Transaction,
  t: TFunction
) {
  if (isRepeatPayment) {
    return t('collect.banner.repeat');
  }
  return request?.amountPaise && request.amountPaise !== amountPaise
    ? t('collect.banner.mismatch', {
        amount: formatRupees(request.amountPaise),
      })
    : undefined;
}

/** Floats over any screen. It takes no touches, so it never interrupts the next sale. */
export function PaymentBanner({ announcement }: PaymentBannerProps) {
  const { t } = useTranslation();
  const { amountPaise, payments } = announcement;
  const payment = payments.length === 1 ? payments[0] : undefined;
  const title = t('collect.banner.received', {
    amount: formatRupees(amountPaise),
  });
  const warning = payment && getWarning(payment, t);
  const detail = payment
    ? [warning, payment.note, payment.payerVpaMasked]
        .filter(Boolean)
        .join(' · ')
    : t('collect.banner.paymentCount', { paymentCount: payments.length });
  const Icon = warning ? TriangleAlert : CircleCheck;

  // Depends on the announcement too, since two payments in a row can have the same amount.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      warning ? `${title}. ${warning}` : title
    );
  }, [announcement, title, warning]);

  return (
    <View
      role="status"
      style={[styles.banner, Boolean(warning) && styles.warningBanner]}
      testID="payment-banner"
    >
      <Icon color={colors.textOnAccent} size={28} />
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
  warningBanner: { backgroundColor: colors.secondary },
  texts: { flex: 1 },
});
