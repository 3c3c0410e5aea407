import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { Day } from '../../../types';
import { formatRelativeDay, formatRupees } from '../../../utils';
import { Text } from '../../ui';

interface DayHeaderProps {
  day: Day;
  /** The day's successful collections. */
  totalPaise: number | undefined;
}

export function DayHeader({ day, totalPaise }: DayHeaderProps) {
  return (
    <View accessible role="heading" style={styles.header} testID="day-header">
      <Text variant="labelMedium" color="textSecondary">
        {formatRelativeDay(day)}
      </Text>
      {totalPaise !== undefined && (
        <Text variant="labelMedium" color="textSecondary" isTabular>
          {formatRupees(totalPaise)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
