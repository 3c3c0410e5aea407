import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, PRESSED_OPACITY, radius, sizes, spacing } from '../../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface SelectFieldProps {
  label: string;
  value: string;
  error?: string;
  onPress: () => void;
}

/** Looks like a TextField and opens a picker. */
export function SelectField({
  label,
  value,
  error,
  onPress,
}: SelectFieldProps) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={({ pressed }) => [styles.box, pressed && styles.pressed]}
      >
        <Text style={styles.value}>{value}</Text>
        <ChevronDown color={colors.textSecondary} size={sizes.icon} />
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  box: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  value: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
