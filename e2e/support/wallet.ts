import type { Merchant } from '../../dev/api/Merchant';

/** Gives `owner` ₹500.00 and returns their verified bank account. */
export async function fundWallet(owner: Merchant) {
  await owner.collectPayment(50_000, { note: 'Table 4' });
  return owner.addVerifiedBankAccount();
}
