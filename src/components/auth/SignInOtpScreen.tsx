import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { Button, Notice, Screen } from '../ui';
import { OtpEntry } from './components/OtpEntry';
import { StepEndedScreen } from './components/StepEndedScreen';
import { SupportContact } from './components/SupportContact';
import { useSendStepOtp, useVerifySignInOtp } from './hooks/authMutations';
import { findStepEndReason } from './utils/findStepEndReason';

export function SignInOtpScreen({
  navigation,
  route,
}: ScreenProps<'SignInOtp'>) {
  const { stepToken, otpDelivery, reason } = route.params;
  const { t } = useTranslation();
  const sendOtp = useSendStepOtp(stepToken);
  const verifyOtp = useVerifySignInOtp();
  const isPinReset = reason === 'pinForgotten';

  const endReason = findStepEndReason(sendOtp.error, verifyOtp.error);
  if (endReason) {
    return <StepEndedScreen reason={endReason} />;
  }
  return (
    <Screen
      headerRight={
        <Button
          label={t(isPinReset ? 'auth.pin.keep' : 'auth.pin.forgot')}
          variant="link"
          onPress={() =>
            navigation.setParams({
              reason: isPinReset ? undefined : 'pinForgotten',
            })
          }
        />
      }
    >
      <OtpEntry
        title={isPinReset ? t('auth.pin.resetTitle') : undefined}
        delivery={otpDelivery}
        onSend={sendOtp.mutateAsync}
        onVerify={(otp) =>
          verifyOtp.mutateAsync({ stepToken, otp, resetPin: isPinReset })
        }
        notice={
          reason && (
            <Notice
              tone={isPinReset ? 'neutral' : 'warning'}
              message={t(`auth.otp.reason.${reason}`)}
            />
          )
        }
      />
      <SupportContact />
    </Screen>
  );
}
