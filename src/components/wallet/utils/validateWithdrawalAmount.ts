import { parseRupees } from '../../../utils';
import type { Validator } from '../../../utils';

const MIN_WITHDRAWAL_PAISE = 10_000;

/** The upper limit is the available balance, which the form checks. */
export const validateWithdrawalAmount: Validator = (text) => {
  const { paise, error } = parseRupees(text);
  if (error) {
    return error;
  }
  return paise < MIN_WITHDRAWAL_PAISE
    ? 'withdrawal_amount_too_small'
    : undefined;
};
