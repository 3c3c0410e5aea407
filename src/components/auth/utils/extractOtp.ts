import { normalizeOtp, OTP_LENGTH } from '../../../utils';

// The end of a run of digits, because a paste lands after any digits typed before it.
const COMPLETE_OTP = new RegExp(`\\d{${OTP_LENGTH}}(?!\\d)`);

/** Returns the code in typed or pasted text, which may be the whole SMS. */
export function extractOtp(text: string): string {
  const normalized = normalizeOtp(text);
  return (
    COMPLETE_OTP.exec(normalized)?.[0] ??
    normalized.replace(/\D/g, '').slice(0, OTP_LENGTH - 1)
  );
}
