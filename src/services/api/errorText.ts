import type { TFunction } from 'i18next';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { formatRecentTime } from '../../utils';
import type { ValidationCode } from '../../utils';
import { ApiError } from './ApiError';

/** Turns errors into sentences in the language of `t`. */
export function createErrorText(t: TFunction) {
  // A newer server may send a code that this version has no text for.
  const defaultValue = t('errors.code.internal');

  function describeFieldError(code: ValidationCode): string {
    return t(`errors.field.${code}`, { defaultValue });
  }

  function appendLimits(
    sentence: string,
    { attemptsLeft, lockedUntil }: ApiError
  ) {
    if (lockedUntil) {
      return `${sentence} ${t('errors.retryAt', { time: formatRecentTime(lockedUntil) })}`;
    }
    return attemptsLeft
      ? `${sentence} ${t('errors.attemptsLeft', { count: attemptsLeft })}`
      : sentence;
  }

  /** One message for any error, such as "Wrong PIN. 3 tries left." */
  function describeError(error: unknown): string {
    if (!(error instanceof ApiError)) {
      return defaultValue;
    }
    const [fieldCode] = Object.values(error.fieldErrors);
    const sentence =
      error.code === 'validation_failed' && fieldCode
        ? describeFieldError(fieldCode)
        : t(`errors.code.${error.code}`, { defaultValue });
    return appendLimits(sentence, error);
  }

  /**
   * Puts each of the server's field errors beside its field, and any other
   * failure in `formState.errors.root`. `fieldNames` maps request fields to form
   * fields where they differ, such as `{ amountPaise: 'amount' }`.
   */
  function setFormErrors<Values extends FieldValues>(
    form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
    error: unknown,
    fieldNames: Partial<Record<string, Path<Values>>> = {}
  ) {
    let hasFieldError = false;
    if (error instanceof ApiError) {
      for (const [requestField, code] of Object.entries(error.fieldErrors)) {
        const name = fieldNames[requestField] ?? (requestField as Path<Values>);
        if (code && name in form.getValues()) {
          const message = appendLimits(describeFieldError(code), error);
          form.setError(name, { message }, { shouldFocus: !hasFieldError });
          hasFieldError = true;
        }
      }
    }
    if (!hasFieldError) {
      form.setError('root', { message: describeError(error) });
    }
  }

  return { describeError, describeFieldError, setFormErrors };
}
