import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { DefaultValues, FieldValues, Mode } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useErrorText, useIsOnline } from '../../../hooks';
import { hasErrorCode } from '../../../services';
import { useAccountForm } from './useAccountForm';

/**
 * A form that asks for the PIN once its fields are valid. Render
 * `<PinModal {...pinModalProps} />`. A wrong PIN stays in the dialog; any other
 * failure closes it and is shown in the form.
 */
export function usePinConfirmedForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  onConfirm: (values: Values, pin: string) => Promise<unknown>,
  mode?: Mode
) {
  const { describeError, setFormErrors } = useErrorText();
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(false);
  const form = useAccountForm<Values>(defaultValues, openPinModal, mode);

  const confirmation = useMutation({
    mutationFn: (pin: string) => onConfirm(form.getValues(), pin),
    onSuccess: () => setIsVisible(false),
    onError: (error) => {
      if (!hasErrorCode(error, 'wrong_pin')) {
        setIsVisible(false);
        setFormErrors(form, error);
      }
    },
  });

  function openPinModal() {
    Keyboard.dismiss();
    confirmation.reset();
    // The return key submits even while the button is disabled.
    setIsVisible(isOnline);
  }

  const { error } = confirmation;
  return {
    ...form,
    pinModalProps: {
      isVisible,
      // The keypad stays disabled while the dialog fades out.
      isBusy: confirmation.isPending || confirmation.isSuccess,
      error: hasErrorCode(error, 'wrong_pin')
        ? describeError(error)
        : undefined,
      onSubmit: confirmation.mutate,
      onClose: () => setIsVisible(false),
    },
  };
}
