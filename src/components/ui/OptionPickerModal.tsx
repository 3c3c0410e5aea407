import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionPickerModalProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  /** Followed by onClose. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  onHidden?: () => void;
}

export function OptionPickerModal<Value extends string | null | undefined>({
  options,
  value,
  onSelect,
  ...dialogProps
}: OptionPickerModalProps<Value>) {
  const { t } = useTranslation();

  function handleSelect(option: PickerOption<Value>) {
    onSelect(option.value);
    dialogProps.onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      footer={
        <Button
          label={t('common.cancel')}
          variant="link"
          onPress={dialogProps.onClose}
        />
      }
    >
      <View role="radiogroup">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => handleSelect(option)}
              style={({ pressed }) => [
                styles.option,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <View style={styles.labels}>
                <Text variant="bodyMedium">{option.label}</Text>
                {option.description ? (
                  <Text variant="caption" color="textSecondary">
                    {option.description}
                  </Text>
                ) : null}
              </View>
              {isSelected && <Check color={colors.success} size={sizes.icon} />}
            </Pressable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: tones.success.tint },
  pressed: { backgroundColor: colors.surfacePressed },
  labels: { flex: 1 },
});
