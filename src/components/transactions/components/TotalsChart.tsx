import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../../hooks';
import { getLanguage } from '../../../locales';
import { colors, MAX_TIGHT_FONT_SCALE, spacing } from '../../../theme';
import type { Totals } from '../../../types';
import { formatDay, formatDayAs, formatRupees } from '../../../utils';
import { Text } from '../../ui';
import { buildChartBars } from '../utils/chartBars';
import { formatRange } from '../utils/dateRanges';
import type { ClosedRange } from '../utils/dateRanges';

const MIN_BAR_HEIGHT = 3;
const MAX_LABELLED_BAR_COUNT = 7;

interface TotalsChartProps extends ClosedRange {
  days: Totals['days'];
}

export const TotalsChart = memo(function TotalsBarChart({
  from,
  to,
  days,
}: TotalsChartProps) {
  const { t } = useTranslation();
  const height = useIsCompact() ? 36 : 56;
  const { unit, bars } = buildChartBars({ from, to }, days);
  const highestBar = bars.reduce((highest, bar) =>
    bar.amountPaise > highest.amountPaise ? bar : highest
  );
  const hasWeekdays = unit === 'day' && bars.length <= MAX_LABELLED_BAR_COUNT;
  const unitLabel = t(`transactions.totals.unit.${unit}`);
  const gap = bars.length <= 12 ? spacing.md : 3;
  // One Hindi letter does not tell the weekdays apart.
  const weekdayPattern = getLanguage() === 'hi' ? 'EEE' : 'EEEEE';

  return (
    <View
      accessible
      role="img"
      aria-label={t('transactions.totals.chart', {
        unit: unitLabel,
        amount: formatRupees(highestBar.amountPaise),
        period: formatRange(highestBar, t),
      })}
      style={styles.chart}
    >
      <View style={[styles.bars, { height, gap }]}>
        {bars.map((bar) => (
          <View
            key={bar.from}
            style={[
              styles.bar,
              bar.to === to && styles.latestBar,
              bar.amountPaise === 0 && styles.emptyBar,
              { height: (height * bar.amountPaise) / highestBar.amountPaise },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {(hasWeekdays
          ? bars.map((bar) => formatDayAs(bar.from, weekdayPattern))
          : [formatDay(from), unitLabel, formatDay(to)]
        ).map((label, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TIGHT_FONT_SCALE}
            style={hasWeekdays ? styles.weekday : styles.bound}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: {
    flex: 1,
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: spacing.xs,
    backgroundColor: colors.primaryMuted,
  },
  latestBar: { backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.surfacePressed },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  weekday: { flex: 1, marginHorizontal: -spacing.md / 2 },
  bound: { flexShrink: 1 },
});
