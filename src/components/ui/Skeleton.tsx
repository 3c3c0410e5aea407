import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import { usePulse } from '../../hooks/usePulse';
import { colors, radius, spacing } from '../../theme';
import { Card } from './Card';

const TITLE_WIDTHS = ['62%', '48%', '74%', '55%'] as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height, style }: SkeletonProps) {
  const opacity = usePulse();
  return (
    <Animated.View style={[styles.block, { width, height, opacity }, style]} />
  );
}

interface SkeletonListProps {
  rowCount?: number;
}

/** The loading state of a card of ListRows. */
export function SkeletonList({ rowCount = 5 }: SkeletonListProps) {
  const { t } = useTranslation();
  return (
    <Card
      variant="list"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} style={styles.circle} />
          <View style={styles.lines}>
            <Skeleton
              width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]}
              height={14}
            />
            <Skeleton width="84%" height={10} />
          </View>
          <Skeleton width={60} height={14} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: {
    borderRadius: radius.control,
    backgroundColor: colors.surfacePressed,
  },
  row: {
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  circle: { borderRadius: radius.round },
  lines: { flex: 1, gap: spacing.xs + 2 },
});
