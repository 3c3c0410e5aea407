import { randomInt, randomUUID } from 'node:crypto';

export function generateDigits(digitCount: number): string {
  return Array.from({ length: digitCount }, () => randomInt(10)).join('');
}

/** Returns a UUID as 32 hex digits, the form that UPI's `tr` field allows. */
export function generateRequestId(): string {
  return randomUUID().replaceAll('-', '');
}
