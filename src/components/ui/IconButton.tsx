import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePressLock } from '../../hooks/usePressLock';
import { colors, PRESSED_OPACITY, radius, sizes } from '../../theme';
import type { ColorName } from '../../theme';

const backgrounds = {
  surface: colors.surface,
  primary: colors.primary,
  plain: colors.transparent,
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers in place of the icon. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof backgrounds;
  color?: ColorName;
  iconSize?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'primary' ? 'textOnAccent' : 'textPrimary',
  iconSize = sizes.icon,
  isBusy = false,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { isLocked, handlePress } = usePressLock(onPress);
  const isWorking = isBusy || isLocked;
  const iconColor = colors[isDisabled ? 'textDisabled' : color];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isWorking}
      disabled={isDisabled || isWorking}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: backgrounds[variant] },
        isDisabled && variant === 'primary' && styles.disabled,
        pressed && styles.pressed,
        style,
      ]}
    >
      {isWorking ? (
        <ActivityIndicator color={iconColor} />
      ) : (
        <Icon color={iconColor} size={iconSize} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { backgroundColor: colors.surfaceRaised },
  pressed: { opacity: PRESSED_OPACITY },
});
