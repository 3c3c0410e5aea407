package confirmation

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/clock"
	"bohni/server/internal/database"
	"bohni/server/internal/testutil/testdb"
)

// Other indexes also start with business_id. A cached plan that chose one would
// read a business's whole history for each confirmation.
func TestReferenceLookupUsesItsIndexWhateverTheStatistics(t *testing.T) {
	t.Parallel()
	pool, err := database.OpenPool(testdb.Create(t), 1, sessionParameters, clock.System{})
	require.NoError(t, err)
	defer database.Close(pool)
	statement := skipLocked.loadStatesSQL
	for _, parameter := range []string{"$1", "$2", "$3", "$4"} {
		statement = strings.Replace(statement, "?", parameter, 1)
	}
	connections, err := pool.DB()
	require.NoError(t, err)
	_, err = connections.ExecContext(t.Context(), "PREPARE load_states AS "+statement)
	require.NoError(t, err)
	insertPayments := func(count int) string {
		return fmt.Sprintf(`
			INSERT INTO transactions (id, business_id, type, direction, amount_paise, status, upi_ref, created_at)
			SELECT gen_random_uuid(), gen_random_uuid(), 'collection', 'credit', 100, 'success', random(), now()
			FROM generate_series(1, %d); ANALYZE transactions`, count)
	}

	for _, change := range []string{"SELECT", "ANALYZE transactions", insertPayments(1), insertPayments(60), insertPayments(5000)} {
		require.NoError(t, pool.Exec(change).Error)
		var plan []string
		require.NoError(t, pool.Raw("EXPLAIN EXECUTE load_states(NULL, NULL, NULL, NULL)").Scan(&plan).Error)

		assert.Regexp(t, `transactions_one_per_reference.*\n.*Index Cond.*reverse`, strings.Join(plan, "\n"), "after %s", change)
	}
}
