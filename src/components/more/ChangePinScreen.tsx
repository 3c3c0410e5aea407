import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText, useIsOnline } from '../../hooks';
import { hasErrorCode } from '../../services';
import type { Schemas } from '../../types';
import { NewPinEntry, SignOutDialog } from '../auth';
import { Button, PinPad, Screen, StepHeader } from '../ui';
import { useChangePin } from './hooks/securityMutations';
import { useEditScreen } from './hooks/useEditScreen';

export function ChangePinScreen() {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  const changePin = useChangePin();
  const { closeWithToast } = useEditScreen();
  const [currentPin, setCurrentPin] = useState<string>();
  const [isForgotVisible, setIsForgotVisible] = useState(false);

  function handleError(error: unknown) {
    if (hasErrorCode(error, 'wrong_pin')) {
      setCurrentPin(undefined);
    }
  }

  async function handleSubmit(change: Schemas['ChangePinRequest']) {
    await changePin.mutateAsync(change, { onError: handleError });
    closeWithToast(t('more.pin.saved'));
  }

  if (currentPin) {
    return (
      <Screen title={t('more.pin.title')}>
        <NewPinEntry
          title={t('more.pin.newTitle')}
          message={t('more.pin.newMessage')}
          currentPin={currentPin}
          onSubmit={(newPin) => handleSubmit({ currentPin, newPin })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('more.pin.title')}
      headerRight={
        <Button
          label={t('auth.pin.forgot')}
          variant="link"
          onPress={() => setIsForgotVisible(true)}
        />
      }
    >
      <PinPad
        header={
          <StepHeader
            icon={Lock}
            title={t('more.pin.currentTitle')}
            message={t(
              isOnline ? 'more.pin.currentMessage' : 'auth.needsConnection'
            )}
          />
        }
        error={changePin.error ? describeError(changePin.error) : undefined}
        isDisabled={!isOnline}
        onComplete={setCurrentPin}
      />
      <SignOutDialog
        isVisible={isForgotVisible}
        title={t('auth.pin.forgot')}
        message={t('more.pin.forgotMessage')}
        onClose={() => setIsForgotVisible(false)}
      />
    </Screen>
  );
}
