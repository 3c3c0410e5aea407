import { Merchant } from '../api/Merchant';
import { runQuery } from '../stack/postgres';
import { runServerCommand } from '../stack/server';
import type { Stack } from '../stack/stack';
import {
  CASHIER_CREDENTIALS,
  OWNER_CREDENTIALS,
  SUSPENDED_CREDENTIALS,
} from './logins';
import { seedWeek } from './week';

/** Creates the test logins and their history through the real API and the provider fake. */
export async function seedDatabase(stack: Stack): Promise<void> {
  const owner = await Merchant.register(stack, {
    ...OWNER_CREDENTIALS,
    vpa: 'sharmatea@okbank',
  });
  await owner.verifyMobile();
  const cashier = await owner.addCashier(CASHIER_CREDENTIALS);
  const { provider, databaseUrl } = stack;
  await seedWeek({ owner, cashier, provider, databaseUrl });

  const suspendedOwner = await Merchant.register(stack, {
    ...SUSPENDED_CREDENTIALS,
    legalName: 'Khan Mobile Repairs',
    displayName: 'Khan Mobile Repairs',
    vpa: 'khanmobile@okbank',
  });
  await suspendedOwner.verifyMobile();
  await suspendedOwner.receiveStaticPayment(185_000);
  await runQuery(
    databaseUrl,
    "UPDATE businesses SET status = 'suspended' WHERE id = $1",
    [suspendedOwner.business.id]
  );

  // Backdating writes past the server, so a schema change can break it unnoticed.
  await runServerCommand(stack.environment, ['ledger', 'verify']);

  // These codes are spent, and would be mistaken for sign-in codes.
  stack.inbox.clearMessages();
}
