import { normalizeDigits } from './normalization';

export type AmountErrorCode =
  | 'required'
  | 'amount_invalid'
  | 'amount_negative'
  | 'amount_decimals'
  | 'amount_comma';

type ParsedAmount =
  | { paise: number; error?: undefined }
  | { paise?: undefined; error: AmountErrorCode };

// Indian (1,00,000) or international (100,000) grouping.
const GROUPED_RUPEES = /^\d{1,3}(,\d{2,3})*,\d{3}$/;

/** Groups whole rupees the Indian way: '1234567' becomes '12,34,567'. */
export function groupDigits(digits: string): string {
  return digits.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

export function splitPaise(amountPaise: number) {
  const magnitude = Math.abs(amountPaise);
  return { rupees: Math.floor(magnitude / 100), paise: magnitude % 100 };
}

/** "₹12,34,567.89". Hermes's Intl differs by OS, so it is not used. */
export function formatRupees(amountPaise: number): string {
  const { rupees, paise } = splitPaise(amountPaise);
  const sign = amountPaise < 0 ? '−' : '';
  return `${sign}₹${groupDigits(String(rupees))}.${String(paise).padStart(2, '0')}`;
}

/** "+₹250.00" for a credit and "−₹250.00" for a debit. */
export function formatSignedRupees(
  amountPaise: number,
  direction: 'credit' | 'debit'
): string {
  return `${direction === 'credit' ? '+' : '−'}${formatRupees(amountPaise)}`;
}

/** Reads rupees as people type them, without floating point. */
export function parseRupees(input: string): ParsedAmount {
  const text = normalizeDigits(input)
    .trim()
    .replace(/^(₹|rs\.?|inr)\s*/i, '')
    .replace(/\s*\/-$/, '');
  if (text === '') {
    return { error: 'required' };
  }
  if (/^[-−]/.test(text)) {
    return { error: 'amount_negative' };
  }
  if (!/^[\d,]*\.?\d*$/.test(text) || !/\d/.test(text)) {
    return { error: 'amount_invalid' };
  }
  const [whole = '', fraction = ''] = text.split('.');
  if (whole.includes(',') && !GROUPED_RUPEES.test(whole)) {
    return { error: 'amount_comma' };
  }
  if (fraction.length > 2) {
    return { error: 'amount_decimals' };
  }
  const paise = Number(whole.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(paise) ? { paise } : { error: 'amount_invalid' };
}
