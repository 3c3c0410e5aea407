import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../../../hooks';
import { spacing } from '../../../theme';
import { formatCountdown, formatTime } from '../../../utils';
import { Button, FieldError, Text } from '../../ui';
import type { useOtpResend } from '../hooks/useOtpResend';

// A longer wait means that the hourly quota is used; a time of day reads better then.
const MAX_COUNTDOWN_SECONDS = 60;

interface OtpResendProps {
  resend: ReturnType<typeof useOtpResend>;
  onResend: () => void;
}

export function OtpResend({ resend, onResend }: OtpResendProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { secondsLeft, resendTime, isSending, error } = resend;

  if (secondsLeft > 0) {
    return (
      <Text color="textSecondary" isCentered isTabular style={styles.wait}>
        {secondsLeft > MAX_COUNTDOWN_SECONDS
          ? t('auth.otp.resendAt', { time: formatTime(resendTime) })
          : t('auth.otp.resendIn', { countdown: formatCountdown(secondsLeft) })}
      </Text>
    );
  }
  if (error) {
    return (
      <>
        <FieldError message={describeError(error)} isCentered />
        <Button
          label={t('common.tryAgain')}
          variant="neutral"
          onPress={onResend}
        />
      </>
    );
  }
  return (
    <Button
      label={t(isSending ? 'auth.otp.sending' : 'auth.otp.resend')}
      variant="link"
      isBusy={isSending}
      onPress={onResend}
    />
  );
}

const styles = StyleSheet.create({
  // As tall as the button that replaces it.
  wait: { paddingVertical: spacing.md - 1 },
});
