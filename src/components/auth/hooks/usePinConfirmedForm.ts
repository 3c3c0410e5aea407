import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useErrorText } from '../../../hooks';
import { hasErrorCode } from '../../../services';
import { useAccountForm } from './useAccountForm';

/**
 * A form that asks for the PIN once its fields are valid. Render
 * `<PinModal {...pinModalProps} />`. A wrong PIN stays in the dialog; any other
 * failure closes it and is shown in the form.
 */
export function usePinConfirmedForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  onConfirm: (values: Values, pin: string) => Promise<unknown>
) {
  const { describeError, setFormErrors } = useErrorText();
  const [isVisible, setIsVisible] = useState(false);
  const form = useAccountForm<Values>(defaultValues, openPinModal);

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
    setIsVisible(true);
  }

  const { error } = confirmation;
  return {
    ...form,
    pinModalProps: {
      isVisible,
      isBusy: confirmation.isPending,
      error: hasErrorCode(error, 'wrong_pin')
        ? describeError(error)
        : undefined,
      onSubmit: confirmation.mutate,
      onClose: () => setIsVisible(false),
    },
  };
}
