import { hasErrorCode } from '../../../services';

export type StepEndReason = 'expired' | 'pinUnusable';

/** Returns why a step cannot continue after `errors`, or undefined if it can. */
export function findStepEndReason(
  ...errors: unknown[]
): StepEndReason | undefined {
  if (errors.some((error) => hasErrorCode(error, 'step_expired'))) {
    return 'expired';
  }
  const isPinUnusable = errors.some((error) =>
    hasErrorCode(error, 'pin_attempts_exhausted', 'pin_not_set')
  );
  return isPinUnusable ? 'pinUnusable' : undefined;
}
