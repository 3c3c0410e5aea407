import type { Schemas } from '../types';
import { storage } from './storage';

const STORAGE_KEY = 'withdrawalAttempt';

/** A withdrawal request whose outcome is not known yet. It never holds the PIN. */
export type WithdrawalAttempt = Omit<Schemas['CreateWithdrawalRequest'], 'pin'>;

export async function loadWithdrawalAttempt(): Promise<WithdrawalAttempt | null> {
  const text = await storage.getItem(STORAGE_KEY);
  return text === null ? null : JSON.parse(text);
}

/** Null removes the stored attempt. */
export function saveWithdrawalAttempt(
  attempt: WithdrawalAttempt | null
): Promise<void> {
  return attempt
    ? storage.setItem(STORAGE_KEY, JSON.stringify(attempt))
    : storage.removeItem(STORAGE_KEY);
}
