import { useForm } from 'react-hook-form';
import { formatRupees, parseRupees } from '../../../../src/utils/money';
import type { PaymentInput } from '../../../provider/types';
import { control, useControlAction } from '../control';

interface PaymentFormProps {
  payee: Pick<PaymentInput, 'requestId' | 'payeeVpa'>;
  /** Used when the amount is left empty. Without it, the amount is required. */
  requestedPaise?: number;
}

interface PaymentFields {
  amount: string;
  fee: string;
}

export function PaymentForm({ payee, requestedPaise }: PaymentFormProps) {
  const mutation = useControlAction();
  const { register, handleSubmit, formState } = useForm<PaymentFields>();
  const { errors } = formState;
  const error = errors.amount ?? errors.fee ?? mutation.error;

  function createSubmitHandler(send: typeof control.provider.confirmPayment) {
    return handleSubmit(({ amount, fee }) =>
      mutation.mutate(() =>
        send({
          ...payee,
          amountPaise: parseRupees(amount).paise ?? requestedPaise,
          feePaise: parseRupees(fee).paise,
        })
      )
    );
  }

  return (
    <form onSubmit={createSubmitHandler(control.provider.confirmPayment)}>
      <label>
        {requestedPaise ? 'Other amount' : 'Amount'}
        <input
          inputMode="decimal"
          autoComplete="off"
          placeholder={requestedPaise ? formatRupees(requestedPaise) : '₹'}
          aria-invalid={Boolean(errors.amount)}
          {...register('amount', {
            required: !requestedPaise && 'Enter the amount to pay.',
            validate: validateAmount,
          })}
        />
      </label>
      <label>
        Fee
        <input
          inputMode="decimal"
          autoComplete="off"
          placeholder="None"
          aria-invalid={Boolean(errors.fee)}
          {...register('fee', { validate: validateAmount })}
        />
      </label>
      <button type="submit" className="primary" disabled={mutation.isPending}>
        Pay
      </button>
      <button
        type="button"
        className="danger"
        disabled={mutation.isPending}
        onClick={createSubmitHandler(control.provider.failPayment)}
      >
        Fail
      </button>
      {error && (
        <p className="error" role="alert">
          {error.message}
        </p>
      )}
    </form>
  );
}

function validateAmount(text: string): true | string {
  return (
    text.trim() === '' ||
    parseRupees(text).paise !== undefined ||
    'Enter rupees with at most two decimals, such as 250.50.'
  );
}
