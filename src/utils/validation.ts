import type { FieldErrorCode } from '../types';
import { parseRupees } from './money';
import type { AmountErrorCode } from './money';
import {
  countCharacters,
  normalizeAccountNumber,
  normalizeIfsc,
  normalizeMobile,
  normalizeOtp,
  normalizeUsername,
  normalizeVpa,
} from './normalization';

export const PIN_LENGTH = 4;
export const OTP_LENGTH = 6;
const MIN_COLLECTION_PAISE = 100;
const MAX_COLLECTION_PAISE = 10_000_000;
const MAX_PASSWORD_BYTES = 72;

/** The server's field error codes, and those for an amount that cannot be read. */
export type ValidationCode = FieldErrorCode | AmountErrorCode;

/** Takes text as typed. Returns why it is invalid, or undefined when it is valid. */
export type Validator = (text: string) => ValidationCode | undefined;

function checkPattern(value: string, pattern: RegExp, code: ValidationCode) {
  if (value === '') {
    return 'required';
  }
  return pattern.test(value) ? undefined : code;
}

function countUtf8Bytes(text: string): number {
  return Array.from(text).reduce((total, character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    const extraBytes = [0x80, 0x800, 0x10000].filter(
      (limit) => codePoint >= limit
    );
    return total + 1 + extraBytes.length;
  }, 0);
}

export const validateRequired: Validator = (text) =>
  text.trim() === '' ? 'required' : undefined;

/** Required text of at most `maxLength` characters after trimming. */
export function createTextValidator(maxLength: number): Validator {
  return (text) =>
    countCharacters(text.trim()) > maxLength
      ? 'too_long'
      : validateRequired(text);
}

export const validateMobile: Validator = (text) =>
  checkPattern(normalizeMobile(text), /^\d{10}$/, 'mobile_invalid');

export const validateVpa: Validator = (text) => {
  const vpa = normalizeVpa(text);
  if (/^[^@\s]+@[^@\s.]+(\.[^@\s.]+)+$/.test(vpa)) {
    return 'vpa_looks_like_email';
  }
  return checkPattern(vpa, /^[\w.-]{2,256}@[a-z]{2,64}$/, 'vpa_invalid');
};

export const validateUsername: Validator = (text) => {
  const username = normalizeUsername(text);
  return (
    checkPattern(username, /^[a-z0-9._-]+$/, 'username_characters') ??
    checkPattern(username, /^.{4,30}$/, 'username_length')
  );
};

export const validatePassword: Validator = (password) => {
  if (password === '') {
    return 'required';
  }
  if (countCharacters(password) < 8) {
    return 'password_too_short';
  }
  if (countUtf8Bytes(password) > MAX_PASSWORD_BYTES) {
    return 'password_too_long';
  }
  const hasLetterAndDigit = /\p{L}/u.test(password) && /\p{Nd}/u.test(password);
  return hasLetterAndDigit ? undefined : 'password_needs_letter_and_digit';
};

export const validatePin: Validator = (pin) =>
  /^(\d)\1{3}$/.test(pin)
    ? 'pin_same_digits'
    : checkPattern(pin, /^\d{4}$/, 'pin_format');

export const validateOtp: Validator = (text) =>
  checkPattern(normalizeOtp(text), /^\d{6}$/, 'otp_format');

export const validateIfsc: Validator = (text) => {
  const ifsc = normalizeIfsc(text);
  if (/^[A-Z]{4}[A-Z1-9][A-Z0-9]{6}$/.test(ifsc)) {
    return 'ifsc_fifth_character';
  }
  return checkPattern(ifsc, /^[A-Z]{4}0[A-Z0-9]{6}$/, 'ifsc_invalid');
};

export const validateAccountNumber: Validator = (text) =>
  checkPattern(
    normalizeAccountNumber(text),
    /^[A-Z0-9]{5,35}$/,
    'account_number_invalid'
  );

export const validateCollectionAmount: Validator = (text) => {
  const { paise, error } = parseRupees(text);
  if (error) {
    return error;
  }
  if (paise < MIN_COLLECTION_PAISE) {
    return 'collection_amount_too_small';
  }
  return paise > MAX_COLLECTION_PAISE
    ? 'collection_amount_too_large'
    : undefined;
};
