import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  colors,
  PRESSED_OPACITY,
  radius,
  sizes,
  spacing,
  tones,
} from '../../theme';
import { Text } from './Text';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  /** Shows that the chip opens a picker. */
  hasChevron?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon: Icon,
  hasChevron,
  isSelected = false,
  onPress,
}: ChipProps) {
  const color = isSelected ? 'link' : 'textPrimary';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon color={colors[color]} size={sizes.iconSmall} />}
        <Text variant="labelMedium" color={color} numberOfLines={1}>
          {label}
        </Text>
        {hasChevron && (
          <ChevronDown color={colors[color]} size={sizes.iconSmall} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.link, backgroundColor: tones.info.tint },
  pressed: { opacity: PRESSED_OPACITY },
});
