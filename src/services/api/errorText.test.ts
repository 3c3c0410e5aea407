import { t } from 'i18next';
import { ApiError } from './ApiError';
import type { ApiErrorCode } from './ApiError';
import { createErrorText } from './errorText';

const { describeError, setFormErrors } = createErrorText(t);

function createForm() {
  return {
    getValues: jest.fn().mockReturnValue({ amount: '' }),
    setError: jest.fn(),
  };
}

test('adds the attempts left', () => {
  const error = new ApiError(
    { code: 'wrong_pin', message: '', attemptsLeft: 1 },
    422
  );

  expect(describeError(error)).toBe('Wrong PIN. 1 try left.');
});

test('gives a general message for a code of a newer server', () => {
  const error = new ApiError(
    { code: 'unheard_of' as ApiErrorCode, message: '' },
    409
  );

  expect(describeError(error)).toBe('Something went wrong. Please try again.');
});

test('puts a field error on the mapped form field', () => {
  const form = createForm();
  const fieldErrors = { amountPaise: 'withdrawal_amount_too_small' } as const;

  setFormErrors(
    form,
    new ApiError({ code: 'validation_failed', message: '', fieldErrors }, 422),
    { amountPaise: 'amount' }
  );

  expect(form.setError.mock.calls).toEqual([
    [
      'amount',
      { message: 'The smallest withdrawal is ₹100.' },
      { shouldFocus: true },
    ],
  ]);
});

test('puts the error of a field that the form lacks on the root', () => {
  const form = createForm();

  setFormErrors(
    form,
    new ApiError(
      {
        code: 'validation_failed',
        message: '',
        fieldErrors: { pin: 'pin_format' },
      },
      422
    )
  );

  expect(form.setError.mock.calls).toEqual([
    ['root', { message: 'A PIN has 4 digits.' }],
  ]);
});
