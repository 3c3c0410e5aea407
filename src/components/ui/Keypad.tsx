import Delete from 'lucide-react-native/icons/delete';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../hooks/useRuntime';
import { colors, radius, sizes, spacing } from '../../theme';
import { Text } from './Text';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
] as const;

export type KeypadKey = (typeof KEY_ROWS)[number][number];

interface KeypadProps {
  onKeyPress: (key: KeypadKey) => void;
  /** Called for a long press on backspace. */
  onClear: () => void;
  hasDecimalPoint?: boolean;
  isDisabled?: boolean;
  /** Uses lighter keys, which stand out on a dialog's surface. */
  isRaised?: boolean;
}

export const Keypad = memo(function KeypadKeys({
  onKeyPress,
  onClear,
  hasDecimalPoint,
  isDisabled,
  isRaised,
}: KeypadProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isCompact = useIsCompact();
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': t('common.decimalPoint'),
    'backspace': t('common.backspace'),
  };
  const color = isDisabled ? 'textDisabled' : 'textPrimary';

  function renderKey(key: KeypadKey) {
    if (key === '.' && !hasDecimalPoint) {
      return <View key={key} style={styles.gap} />;
    }
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={labels[key] ?? key}
        disabled={isDisabled}
        onPress={() => {
          haptics.playTap();
          onKeyPress(key);
        }}
        onLongPress={key === 'backspace' ? onClear : undefined}
        style={({ pressed }) => [
          styles.key,
          isCompact && styles.compactKey,
          isRaised && styles.raised,
          pressed && styles.pressed,
        ]}
      >
        {key === 'backspace' ? (
          <Delete color={colors[color]} size={26} />
        ) : (
          <Text variant="title" color={color} style={styles.digit}>
            {key}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View style={isCompact ? styles.compactRows : styles.rows}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  compactRows: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  gap: { flex: 1 },
  key: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  compactKey: { minHeight: sizes.touchTarget },
  raised: { backgroundColor: colors.surfaceRaised },
  pressed: { backgroundColor: colors.border },
  digit: { fontSize: 26, fontWeight: '500' },
});
