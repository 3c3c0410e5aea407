import { Pressable, StyleSheet, View } from 'react-native';
import { colors, PRESSED_OPACITY, radius, sizes, spacing } from '../../theme';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'textOnAccent' : 'textSecondary'}
              isCentered
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 3,
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
    borderRadius: radius.control - 3,
  },
  selected: { backgroundColor: colors.primary },
  pressed: { opacity: PRESSED_OPACITY },
});
