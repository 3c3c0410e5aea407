import type { BankAccount } from '../../../types';

/** The account with `selectedId`, or the newest one until the user picks another. */
export function findSelectedAccount(
  accounts: BankAccount[],
  selectedId: string
): BankAccount | undefined {
  return accounts.find(({ id }) => id === selectedId) ?? accounts[0];
}
