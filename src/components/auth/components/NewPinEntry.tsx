import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks';
import { validatePin } from '../../../utils';
import { PinPad, StepHeader } from '../../ui';

interface NewPinEntryProps {
  title: string;
  message: string;
  /** Refused as the new PIN. */
  currentPin?: string;
  /** Called once both entries match. A rejection is shown, and entry starts again. */
  onSubmit: (pin: string) => Promise<unknown>;
}

/** Asks for a new PIN twice. */
export function NewPinEntry({
  title,
  message,
  currentPin,
  onSubmit,
}: NewPinEntryProps) {
  const { t } = useTranslation();
  const { describeError, describeFieldError } = useErrorText();
  const [firstEntry, setFirstEntry] = useState<string>();
  const [error, setError] = useState<string>();

  function restartEntry(reason: string) {
    setFirstEntry(undefined);
    setError(reason);
  }

  const submission = useMutation({
    mutationFn: (pin: string) => onSubmit(pin),
    onError: (failure) => restartEntry(describeError(failure)),
  });

  function handleFirstEntry(pin: string) {
    const errorCode = pin === currentPin ? 'unchanged' : validatePin(pin);
    if (errorCode) {
      restartEntry(describeFieldError(errorCode));
    } else {
      setFirstEntry(pin);
      setError(undefined);
    }
  }

  function handleSecondEntry(pin: string) {
    if (pin === firstEntry) {
      submission.mutate(pin);
    } else {
      restartEntry(t('auth.newPin.mismatch'));
    }
  }

  return firstEntry === undefined ? (
    <PinPad
      header={<StepHeader icon={Lock} title={title} message={message} />}
      error={error}
      onComplete={handleFirstEntry}
    />
  ) : (
    <PinPad
      header={
        <StepHeader
          icon={ShieldCheck}
          title={t('auth.newPin.repeatTitle')}
          message={t('auth.newPin.repeatMessage')}
        />
      }
      isBusy={submission.isPending}
      onComplete={handleSecondEntry}
    />
  );
}
