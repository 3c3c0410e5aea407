import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQueries, useFocusedOnlyOptions, useToday } from '../../../hooks';
import { spacing } from '../../../theme';
import type { Day } from '../../../types';
import { formatRelativeDay, formatRupees } from '../../../utils';
import { Text } from '../../ui';
import { getMonthRange } from '../utils/dateRanges';

interface DayHeaderProps {
  day: Day;
  /** Adds the sum of the day's successful collections. */
  hasTotal: boolean;
}

export const DayHeader = memo(function DaySectionHeader({
  day,
  hasTotal,
}: DayHeaderProps) {
  // At midnight "Today" becomes "Yesterday".
  useToday();
  // The headers of a month share one request, so only the months on screen are refetched.
  const { data } = useQuery({
    ...useApiQueries().totals(getMonthRange(day)),
    ...useFocusedOnlyOptions(),
    enabled: hasTotal,
  });
  const totalPaise = data?.days.find(({ date }) => date === day)?.amountPaise;

  return (
    <View accessible role="heading" style={styles.header} testID="day-header">
      <Text variant="labelMedium" color="textSecondary">
        {formatRelativeDay(day)}
      </Text>
      {hasTotal && totalPaise !== undefined && (
        <Text variant="labelMedium" color="textSecondary" isTabular>
          {formatRupees(totalPaise)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
