import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services';
import { Button, PinPad, Screen, StepHeader } from '../ui';
import { StepEndedScreen } from './components/StepEndedScreen';
import { useVerifySignInPin } from './hooks/authMutations';

export function SignInPinScreen({
  navigation,
  route,
}: ScreenProps<'SignInPin'>) {
  const { stepToken, username } = route.params;
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { mutate: verifyPin, error, isPending } = useVerifySignInPin();

  function handleError(refusal: unknown) {
    if (hasErrorCode(refusal, 'pin_attempts_exhausted')) {
      navigation.replace('SignInOtp', {
        stepToken,
        reason: 'pinAttemptsExhausted',
      });
    } else if (hasErrorCode(refusal, 'pin_not_set')) {
      navigation.replace('SignInOtp', { stepToken });
    }
  }

  if (hasErrorCode(error, 'step_expired')) {
    return <StepEndedScreen reason="expired" />;
  }
  return (
    <Screen
      headerRight={
        <Button
          label={t('auth.pin.forgot')}
          variant="link"
          onPress={() =>
            navigation.navigate('SignInOtp', {
              stepToken,
              reason: 'pinForgotten',
            })
          }
        />
      }
    >
      <PinPad
        header={
          <StepHeader
            icon={Lock}
            title={t('common.enterPin')}
            message={t('auth.pin.signingInAs', { username })}
          />
        }
        error={error ? describeError(error) : undefined}
        isBusy={isPending}
        onComplete={(pin) =>
          verifyPin({ stepToken, pin }, { onError: handleError })
        }
      />
      <Button
        label={t('auth.pin.useOtp')}
        variant="link"
        onPress={() => navigation.navigate('SignInOtp', { stepToken })}
      />
    </Screen>
  );
}
