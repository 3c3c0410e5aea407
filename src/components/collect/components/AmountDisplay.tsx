import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../../hooks';
import { spacing } from '../../../theme';
import { Text } from '../../ui';
import { formatAmountEntry } from '../utils/amountEntry';

const LONG_TEXT_LENGTH = 8;

interface AmountDisplayProps {
  amountText: string;
}

export function AmountDisplay({ amountText }: AmountDisplayProps) {
  const { t } = useTranslation();
  const text = formatAmountEntry(amountText) || '0';
  const isLarge = !useIsCompact() && text.length <= LONG_TEXT_LENGTH;

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t('collect.amount.label', { amount: `₹${text}` })}
      style={styles.row}
    >
      <Text variant="display" color="textSecondary" allowFontScaling={false}>
        ₹
      </Text>
      <Text
        variant="amount"
        color={amountText ? 'textPrimary' : 'textDisabled'}
        allowFontScaling={false}
        style={isLarge && styles.large}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  large: { fontSize: 64, lineHeight: 76 },
});
