import { seedDatabase } from '../dev/seed/seed';
import { runQuery } from '../dev/stack/postgres';
import { startTemporaryStack } from '../dev/stack/stack';
import { expect, test } from './support';

test('the development seed spreads a consistent ledger over seven days', async () => {
  // The seed verifies every wallet, so it needs a database that no other test edits.
  const stack = await startTemporaryStack();
  try {
    await seedDatabase(stack);

    const actual = await runQuery(
      stack.databaseUrl,
      `SELECT DISTINCT day FROM daily_totals JOIN businesses ON id = business_id
       WHERE status = 'active'`
    );
    expect(actual).toHaveLength(7);
  } finally {
    await stack.stop();
  }
});
