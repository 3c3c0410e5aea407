import { useController } from 'react-hook-form';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useErrorText } from '../../hooks/useErrorText';
import type { Validator } from '../../utils';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** A rule from utils/validation; its field error code is translated here. */
  validator?: Validator;
  /** Names what to enter. Shown when `validator` finds the field empty. */
  requiredMessage: string;
  /** A rule particular to this form. Returns a translated message when invalid. */
  validate?: (value: string, values: Values) => string | undefined;
}

/** A TextField bound to a react-hook-form field. `setFocus(name)` reaches it. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validator,
  requiredMessage,
  validate,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps<Values>) {
  const { describeFieldError } = useErrorText();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value: string, values: Values) => {
        const code = validator?.(value);
        if (code === 'required') {
          return requiredMessage;
        }
        return code ? describeFieldError(code) : validate?.(value, values);
      },
    },
  });

  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
