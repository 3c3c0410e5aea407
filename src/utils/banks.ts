import bankNames from 'ifsc/src/banknames.json';
import type { BankAccount } from '../types';

const namesByCode: Partial<Record<string, string>> = bankNames;

/** Takes a normalized IFSC or its first four letters. A new bank may be unknown. */
export function findBankName(ifsc: string): string | undefined {
  return namesByCode[ifsc.slice(0, 4)];
}

type MaskedAccount = Pick<BankAccount, 'ifsc' | 'accountLast4'>;

/** An unknown bank goes by its four-letter code. */
export function formatBankName({ ifsc }: MaskedAccount): string {
  return findBankName(ifsc) ?? ifsc.slice(0, 4);
}

/** "•••• 4417", which never breaks across lines. */
export function formatMaskedNumber({ accountLast4 }: MaskedAccount): string {
  return `••••\u00a0${accountLast4}`;
}

/** "HDFC Bank •••• 4417". */
export function formatBankAccount(account: MaskedAccount): string {
  return `${formatBankName(account)} ${formatMaskedNumber(account)}`;
}
