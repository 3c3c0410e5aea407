import { useMutation } from '@tanstack/react-query';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { useErrorText } from '../../../hooks';
import { ApiError } from '../../../services';
import { colors, spacing } from '../../../theme';
import type { OtpDelivery } from '../../../types';
import { Button, FieldError, StepHeader } from '../../ui';
import { useOtpResend } from '../hooks/useOtpResend';
import { OtpField } from './OtpField';
import { OtpResend } from './OtpResend';

interface OtpEntryProps {
  title?: string;
  /** Replaces the line that names the number to which the code went. */
  message?: string;
  /** Describes the code already sent. Without it, `onSend` is called on mount. */
  delivery: OtpDelivery | undefined;
  onSend: () => Promise<OtpDelivery>;
  /** Called with the sixth digit. A rejection is shown below the field. */
  onVerify: (otp: string) => Promise<unknown>;
  /** Shown below the resend timer. */
  notice?: ReactNode;
}

export function OtpEntry({
  title,
  message,
  delivery,
  onSend,
  onVerify,
  notice,
}: OtpEntryProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const fieldRef = useRef<OtpInputRef>(null);
  const resend = useOtpResend(delivery, onSend);
  const verification = useMutation({
    mutationFn: (otp: string) => onVerify(otp),
    onError: () => fieldRef.current?.clear(),
  });

  const { error, isPending, variables: lastOtp = '' } = verification;
  const last4 = resend.delivery?.mobileLast4;
  const destination = last4
    ? t('auth.otp.sentTo', { last4 })
    : t('auth.otp.instruction');

  function handleResend() {
    verification.reset();
    fieldRef.current?.clear();
    fieldRef.current?.focus();
    resend.send();
  }

  return (
    <View style={styles.entry}>
      <StepHeader
        icon={MessageSquareText}
        title={title ?? t('auth.otp.title')}
        message={message ?? destination}
      />
      <View style={styles.field}>
        <OtpField
          ref={fieldRef}
          hasError={error !== null}
          isBusy={isPending}
          onEdit={verification.reset}
          onComplete={verification.mutate}
        />
      </View>
      {isPending && (
        <ActivityIndicator
          color={colors.primary}
          aria-label={t('auth.otp.checking')}
        />
      )}
      {error && <FieldError message={describeError(error)} isCentered />}
      {error instanceof ApiError && error.isTransient && (
        <Button
          label={t('common.tryAgain')}
          variant="neutral"
          onPress={() => fieldRef.current?.setValue(lastOtp)}
        />
      )}
      <OtpResend resend={resend} onResend={handleResend} />
      {notice}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, paddingTop: spacing.xs, gap: spacing.md },
  field: { marginTop: spacing.xs },
});
