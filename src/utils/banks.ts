import bankNames from 'ifsc/src/banknames.json';
import type { BankAccount } from '../types';

const namesByCode: Partial<Record<string, string>> = bankNames;

/** Takes a normalized IFSC or its first four letters. A new bank may be unknown. */
export function findBankName(ifsc: string): string | undefined {
  return namesByCode[ifsc.slice(0, 4)];
}

/** "HDFC Bank •••• 4417". The masked number never breaks across lines. */
export function formatBankAccount({
  ifsc,
  accountLast4,
}: Pick<BankAccount, 'ifsc' | 'accountLast4'>): string {
  return `${findBankName(ifsc) ?? ifsc.slice(0, 4)} ••••\u00a0${accountLast4}`;
}
