import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useApiQueries,
  useFocusedOnlyOptions,
  useIsOnline,
  useToday,
} from '../../../hooks';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils';
import { Card, Notice, Skeleton, Text } from '../../ui';
import { formatRange, resolveRange } from '../utils/dateRanges';
import type { RangeSelection } from '../utils/dateRanges';
import { formatPaymentCount } from '../utils/describeTransaction';
import { CollectorTotals } from './CollectorTotals';
import { TotalsChart } from './TotalsChart';

interface TotalsCardProps {
  selection: RangeSelection;
}

/** The successful collections of a date range. */
export const TotalsCard = memo(function RangeTotalsCard({
  selection,
}: TotalsCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const range = resolveRange(selection, useToday());
  const query = useQuery({
    ...useApiQueries().totals(range),
    ...useFocusedOnlyOptions(),
  });
  const totals = query.data;
  const isSingleDay = range.from === range.to;

  if (!totals && !isOnline) {
    return null;
  }
  if (!totals && query.isError) {
    return (
      <Notice
        message={t('transactions.totals.loadFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
      />
    );
  }

  return (
    <Card style={styles.card} testID="totals-card">
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {t('transactions.totals.title', { range: formatRange(selection, t) })}
        </Text>
        {totals ? (
          <View style={styles.figures}>
            <Text variant="title" isTabular testID="totals-amount">
              {formatRupees(totals.amountPaise)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatPaymentCount(totals.count, t)}
            </Text>
          </View>
        ) : (
          <Skeleton width={150} height={26} style={styles.skeleton} />
        )}
      </View>
      {!totals && !isSingleDay && <Skeleton height={78} />}
      {totals && totals.amountPaise > 0 && !isSingleDay && (
        <TotalsChart {...range} days={totals.days} />
      )}
      {totals && totals.collectors.length > 0 && (
        <CollectorTotals
          collectors={totals.collectors}
          isInitiallyExpanded={isSingleDay}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  skeleton: { marginVertical: spacing.xs },
});
