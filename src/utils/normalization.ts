const DEVANAGARI_ZERO = 0x0966;

/** Rewrites the digits of a Hindi keyboard as 0 to 9. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) =>
    String(digit.charCodeAt(0) - DEVANAGARI_ZERO)
  );
}

/** Also removes the invisible characters that pasted text carries. */
function normalizeToken(text: string): string {
  return normalizeDigits(text)
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim();
}

function removeSeparators(text: string): string {
  return normalizeToken(text).replace(/[\s\-\u2010-\u2015]/g, '');
}

/** Drops a country code or trunk prefix, but never part of a ten-digit number. */
export function normalizeMobile(text: string): string {
  return removeSeparators(text)
    .replace(/[().]/g, '')
    .replace(/^(?:\+?91|0091|091)?0?(?=\d{10}$)/, '');
}

export function normalizeVpa(text: string): string {
  return normalizeToken(text).toLowerCase();
}

export function normalizeUsername(text: string): string {
  return normalizeToken(text).toLowerCase();
}

export function normalizeIfsc(text: string): string {
  return removeSeparators(text).toUpperCase();
}

export function normalizeAccountNumber(text: string): string {
  return removeSeparators(text).toUpperCase();
}

export function normalizeOtp(text: string): string {
  return removeSeparators(text);
}

/** Counts code points, as the server does; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
