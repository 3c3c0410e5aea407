import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useMe } from '../../../hooks';
import { colors, PRESSED_OPACITY, sizes, spacing } from '../../../theme';
import type { Totals } from '../../../types';
import { formatRupees } from '../../../utils';
import { Divider, Text } from '../../ui';
import { formatPaymentCount } from '../utils/describeTransaction';

interface CollectorTotalsProps {
  collectors: Totals['collectors'];
  isInitiallyExpanded: boolean;
}

/** Who collected how much, for closing the day. */
export function CollectorTotals({
  collectors,
  isInitiallyExpanded,
}: CollectorTotalsProps) {
  const { t } = useTranslation();
  const { user } = useMe();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function getName(username: string | null) {
    return username === user.username
      ? t('transactions.totals.you')
      : (username ?? t('transactions.row.shopQr'));
  }

  return (
    <View style={styles.section}>
      <Divider />
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
      >
        <Text variant="labelMedium" color="link">
          {t('transactions.totals.byCashier')}
        </Text>
        <Chevron color={colors.link} size={18} />
      </Pressable>
      {isExpanded &&
        collectors.map(({ username, amountPaise, count }) => (
          <View
            key={username ?? ''}
            accessible
            style={styles.collector}
            testID="collector-total"
          >
            <View style={styles.labels}>
              <Text variant="labelMedium" numberOfLines={1}>
                {getName(username)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatPaymentCount(count, t)}
              </Text>
            </View>
            <Text variant="bodyStrong" isTabular>
              {formatRupees(amountPaise)}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The toggle's own height stands in for the card's padding.
  section: { marginBottom: -spacing.md },
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pressed: { opacity: PRESSED_OPACITY },
  collector: {
    paddingBottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
});
