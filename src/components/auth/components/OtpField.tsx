import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import type { OtpInputRef } from 'react-native-otp-entry';
import { useReducedMotion } from '../../../hooks';
import { colors, radius, spacing, typography } from '../../../theme';
import { OTP_LENGTH } from '../../../utils';
import { extractOtp } from '../utils/extractOtp';

interface OtpFieldProps {
  ref: RefObject<OtpInputRef | null>;
  hasError: boolean;
  /** Ignores input. Disabling the field would close the keyboard between attempts. */
  isBusy: boolean;
  onEdit: () => void;
  onComplete: (otp: string) => void;
}

export function OtpField({
  ref,
  hasError,
  isBusy,
  onEdit,
  onComplete,
}: OtpFieldProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();

  function handleChangeText(text: string) {
    if (!isBusy) {
      onEdit();
      ref.current?.setValue(extractOtp(text));
    }
  }

  return (
    <OtpInput
      ref={ref}
      numberOfDigits={OTP_LENGTH}
      focusColor={hasError ? colors.danger : colors.primary}
      hideStick={isMotionReduced}
      onFilled={onComplete}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      textInputProps={{
        'aria-label': t('auth.otp.label'),
        'keyboardAppearance': 'dark',
        // The default would cut a pasted "004 821" before extractOtp sees it.
        'maxLength': undefined,
        'onChangeText': handleChangeText,
      }}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: StyleSheet.flatten([
          styles.cell,
          hasError && styles.invalidCell,
        ]),
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cells: { maxWidth: 360, alignSelf: 'center', gap: spacing.sm },
  cell: {
    flex: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidCell: { borderColor: colors.danger },
  digit: { ...typography.title, color: colors.textPrimary },
});
