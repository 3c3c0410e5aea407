import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Mode, Path } from 'react-hook-form';
import { useErrorText, usePressLock } from '../../../hooks';

/** What a SubmitButton needs to know about its form. */
export interface FormSubmission {
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  rootError: string | undefined;
  submit: () => void;
}

export type AccountForm<Values extends FieldValues> = ReturnType<
  typeof useAccountForm<Values>
>;

/** A form that submits once at a time, and shows a rejection of `onSubmit` beside its fields. */
export function useAccountForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  onSubmit: (values: Values) => unknown,
  mode: Mode = 'onSubmit'
) {
  const form = useForm<Values>({ defaultValues, mode });
  const { setFormErrors } = useErrorText();
  const { errors, isDirty, isSubmitting } = form.formState;

  const { handlePress: submit } = usePressLock(
    form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        setFormErrors(form, error);
      }
    })
  );

  /** Props that make a field's return key move to the field `name`. */
  function focusOnReturn(name: Path<Values>) {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    } as const;
  }

  return {
    ...form,
    isDirty,
    isSubmitting,
    rootError: errors.root?.message,
    submit,
    focusOnReturn,
    submitOnReturn: { returnKeyType: 'done', onSubmitEditing: submit } as const,
  };
}
