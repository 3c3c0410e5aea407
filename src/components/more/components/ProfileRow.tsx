import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { Text } from '../../ui';

interface ProfileRowProps {
  label: string;
  value: string;
  badge?: ReactNode;
  /** Without it the row is read-only. */
  onPress?: () => void;
}

/** A labelled value that wraps in full, where a ListRow would cut a long name or UPI ID. */
export function ProfileRow({ label, value, badge, onPress }: ProfileRowProps) {
  const content = (
    <View style={styles.content}>
      <View style={styles.heading}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {badge}
      </View>
      <Text variant="bodyMedium">{value}</Text>
    </View>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
      <ChevronRight color={colors.textSecondary} size={18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  content: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
