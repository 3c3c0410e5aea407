import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { PIN_LENGTH } from '../../utils';
import { FieldError } from './FieldError';
import { Keypad } from './Keypad';
import type { KeypadKey } from './Keypad';

interface PinPadProps {
  /** Called with the fourth digit. The entry is cleared for the next attempt. */
  onComplete: (pin: string) => void;
  /** Shown above the dots, centred with them in the space over the keypad. */
  header?: ReactNode;
  /** Hidden while the next attempt is being typed. */
  error?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  isRaised?: boolean;
}

export function PinPad({
  onComplete,
  header,
  error,
  isBusy,
  isDisabled,
  isRaised,
}: PinPadProps) {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const filledCount = isBusy ? PIN_LENGTH : pin.length;

  function applyKey(key: KeypadKey) {
    const nextPin = key === 'backspace' ? pin.slice(0, -1) : pin + key;
    if (nextPin.length < PIN_LENGTH) {
      setPin(nextPin);
      return;
    }
    setPin('');
    onComplete(nextPin);
  }

  // Stable handlers keep the twelve keys from rendering with each digit.
  const keyHandlerRef = useRef(applyKey);
  useLayoutEffect(() => {
    keyHandlerRef.current = applyKey;
  });
  const handleKeyPress = useCallback(
    (key: KeypadKey) => keyHandlerRef.current(key),
    []
  );
  const handleClear = useCallback(() => setPin(''), []);

  return (
    <View style={styles.pad}>
      <View style={styles.entry}>
        {header}
        <View
          accessible
          role="img"
          aria-label={t('common.pinProgress', {
            entered: filledCount,
            total: PIN_LENGTH,
          })}
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, index < filledCount && styles.filledDot]}
            />
          ))}
        </View>
        <View style={styles.status}>
          {isBusy ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <FieldError message={pin ? undefined : error} isCentered />
          )}
        </View>
      </View>
      <Keypad
        onKeyPress={handleKeyPress}
        onClear={handleClear}
        isDisabled={isBusy || isDisabled}
        isRaised={isRaised}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, gap: spacing.sm },
  entry: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  dots: { marginTop: spacing.md, flexDirection: 'row', gap: spacing.screen },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.textDisabled,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  status: {
    minHeight: spacing.xxl,
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
});
