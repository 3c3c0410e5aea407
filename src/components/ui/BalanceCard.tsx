import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import type { ColorName } from '../../theme';
import { AmountText } from './AmountText';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

const LONG_VALUE_LENGTH = 10;

interface BalanceFigure {
  label: string;
  /** Undefined while loading. */
  value: string | undefined;
  color?: ColorName;
  testID?: string;
}

interface BalanceCardProps {
  /** Undefined while loading. */
  balancePaise: number | undefined;
  figures: readonly BalanceFigure[];
}

export function BalanceCard({ balancePaise, figures }: BalanceCardProps) {
  const { t } = useTranslation();
  const hasLongValue = figures.some(
    ({ value = '' }) => value.length > LONG_VALUE_LENGTH
  );

  return (
    <Card variant="hero" style={styles.card}>
      <Text color="textSecondary">{t('common.walletBalance')}</Text>
      {balancePaise === undefined ? (
        <Skeleton width={180} height={38} style={styles.balanceSkeleton} />
      ) : (
        <AmountText amountPaise={balancePaise} testID="wallet-balance" />
      )}
      <View style={styles.figures}>
        {figures.map(({ label, value, color, testID }, index) => (
          <View
            key={label}
            accessible
            style={[styles.figure, index > 0 && styles.dividedFigure]}
          >
            <Text variant="caption" color="textSecondary" isCentered>
              {label}
            </Text>
            {value === undefined ? (
              <Skeleton width={72} height={18} style={styles.figureSkeleton} />
            ) : (
              <Text
                variant={hasLongValue ? 'bodyStrong' : 'heading'}
                color={color}
                isCentered
                isTabular
                testID={testID}
              >
                {value}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md, gap: 0 },
  balanceSkeleton: { marginVertical: spacing.sm },
  figures: {
    alignSelf: 'stretch',
    marginTop: spacing.md,
    paddingTop: spacing.md,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.surfacePressed,
  },
  // A long amount takes width from its neighbour instead of wrapping.
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '40%', alignItems: 'center' },
  dividedFigure: { borderLeftWidth: 1, borderColor: colors.surfacePressed },
  figureSkeleton: { marginVertical: spacing.xs },
});
