import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AmountText } from './AmountText';
import { BalanceFigure } from './BalanceFigure';
import type { Figure } from './BalanceFigure';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

const LONG_VALUE_LENGTH = 10;

interface BalanceCardProps {
  /** Undefined while loading. */
  balancePaise: number | undefined;
  figures: readonly Figure[];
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
        {figures.map((figure, index) => (
          <BalanceFigure
            key={figure.label}
            {...figure}
            isDense={hasLongValue}
            hasDivider={index > 0}
          />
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
    marginHorizontal: -spacing.screen,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.surfacePressed,
  },
});
