import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { Screen } from '../ui';
import { OtpEntry } from './components/OtpEntry';
import { StepEndedScreen } from './components/StepEndedScreen';
import { SupportContact } from './components/SupportContact';
import { useSendStepOtp, useVerifyRecoveryOtp } from './hooks/authMutations';
import { findStepEndReason } from './utils/findStepEndReason';

export function RecoveryOtpScreen({
  navigation,
  route,
}: ScreenProps<'RecoveryOtp'>) {
  const { stepToken, otpDelivery, username } = route.params;
  const { t } = useTranslation();
  const sendOtp = useSendStepOtp(stepToken);
  const verifyOtp = useVerifyRecoveryOtp();

  async function handleVerify(otp: string) {
    const pinStep = await verifyOtp.mutateAsync({ stepToken, otp });
    navigation.replace('NewPassword', { stepToken: pinStep.stepToken });
  }

  const endReason = findStepEndReason(sendOtp.error, verifyOtp.error);
  if (endReason) {
    return <StepEndedScreen reason={endReason} />;
  }
  return (
    <Screen>
      <OtpEntry
        message={t('auth.recovery.codeSent', { username })}
        delivery={otpDelivery}
        onSend={sendOtp.mutateAsync}
        onVerify={handleVerify}
      />
      <SupportContact />
    </Screen>
  );
}
