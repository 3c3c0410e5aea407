import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePressLock } from '../../hooks/usePressLock';
import {
  colors,
  PRESSED_OPACITY,
  radius,
  sizes,
  spacing,
  tones,
} from '../../theme';
import type { ColorName, TextVariant } from '../../theme';
import { Text } from './Text';

const variants = {
  primary: {
    background: colors.primary,
    color: 'textOnAccent',
    text: 'heading',
  },
  secondary: {
    background: colors.secondary,
    color: 'textOnAccent',
    text: 'heading',
  },
  neutral: {
    background: colors.surfaceRaised,
    color: 'textPrimary',
    text: 'bodyStrong',
  },
  destructive: {
    background: tones.danger.tint,
    color: 'danger',
    text: 'bodyStrong',
  },
  link: { background: colors.transparent, color: 'link', text: 'bodyMedium' },
} satisfies Record<
  string,
  { background: string; color: ColorName; text: TextVariant }
>;

export type ButtonVariant = keyof typeof variants;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores taps. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { isLocked, handlePress } = usePressLock(onPress);
  const isWorking = isBusy || isLocked;
  const isLink = variant === 'link';
  const { background, text } = variants[variant];
  const color = isDisabled ? 'textDisabled' : variants[variant].color;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isWorking}
      disabled={isDisabled || isWorking}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: background },
        isLink && styles.link,
        isDisabled && !isLink && styles.disabled,
        pressed && styles.pressed,
        style,
      ]}
    >
      {isWorking ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        Icon && <Icon color={colors[color]} size={sizes.icon} />
      )}
      <Text variant={text} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
  },
  disabled: { backgroundColor: colors.surfacePressed },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
});
