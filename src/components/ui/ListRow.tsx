import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import type { ColorName } from '../../theme';
import { Text } from './Text';

// In points at the default text size. Below it, `left` gives way to the text.
const MIN_WIDTH_WITH_LEFT = 290;

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A bare icon, as in settings. Use `left` for an IconCircle. */
  icon?: LucideIcon;
  left?: ReactNode;
  /** Grey text at the end of the row, such as a setting's current value. */
  value?: string;
  right?: ReactNode;
  /** Colours the title and the icon: 'link' for an action, 'danger' for a destructive one. */
  color?: ColorName;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  left,
  value,
  right,
  color,
  hasChevron,
  isDisabled,
  onPress,
  testID,
}: ListRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const rowColor = isDisabled ? 'textDisabled' : color;
  const content = (
    <>
      {Icon && (
        <Icon color={colors[rowColor ?? 'textSecondary']} size={sizes.icon} />
      )}
      {width / fontScale >= MIN_WIDTH_WITH_LEFT && left}
      <View style={styles.labels}>
        <Text
          variant={subtitle ? 'bodyMedium' : 'body'}
          color={rowColor}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {right && <View style={styles.right}>{right}</View>}
      {hasChevron && <ChevronRight color={colors.textSecondary} size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID={testID}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  // The gap makes two lines as tall as an amount over a Badge, so rows keep one height.
  labels: { flex: 1, gap: 2 },
  value: { maxWidth: '50%' },
  right: { alignItems: 'flex-end' },
});
