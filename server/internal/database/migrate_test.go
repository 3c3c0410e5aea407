package database_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"bohni/server/internal/database"
	"bohni/server/internal/testutil/testdb"
	"bohni/server/migrations"
)

// firstReleaseVersion is the last migration of version 1.0.0.
const firstReleaseVersion = 7

// createFirstReleaseDatabase returns a database that version 1.0.0 could have
// left, with 50 payments.
func createFirstReleaseDatabase(t *testing.T) (databaseURL string, db *gorm.DB) {
	t.Helper()
	databaseURL = testdb.CreateEmpty(t)
	db = openURL(t, databaseURL)
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), firstReleaseVersion)
	require.NoError(t, err)
	require.NoError(t, db.Exec(`
		INSERT INTO transactions (id, business_id, type, direction, amount_paise, status, upi_ref, note, created_at)
		SELECT gen_random_uuid(), gen_random_uuid(), 'collection', 'credit', 100 * number,
			(ARRAY['success', 'failed'])[1 + number % 2], number, 'Bill #' || number, now()
		FROM generate_series(1, 50) AS number`).Error)
	return databaseURL, db
}

func listTransactionRows(t *testing.T, db *gorm.DB) []string {
	t.Helper()
	var rows []string
	require.NoError(t, db.Raw("SELECT transactions::text FROM transactions ORDER BY id").Scan(&rows).Error)
	return rows
}

func TestUpgradeFromTheFirstReleaseKeepsEveryTransaction(t *testing.T) {
	t.Parallel()
	databaseURL, db := createFirstReleaseDatabase(t)
	expected := listTransactionRows(t, db)

	_, err := database.Migrate(t.Context(), databaseURL)

	require.NoError(t, err)
	assert.NoError(t, database.CheckMigrated(t.Context(), db))
	assert.Equal(t, expected, listTransactionRows(t, db))
}

func TestUpgradeReplacesAnIndexWhoseBuildWasInterrupted(t *testing.T) {
	t.Parallel()
	databaseURL, db := createFirstReleaseDatabase(t)
	// The duplicate values fail the build, which leaves an invalid index.
	require.Error(t, db.Exec("CREATE UNIQUE INDEX CONCURRENTLY transactions_by_kind_and_amount ON transactions (type)").Error)

	_, err := database.Migrate(t.Context(), databaseURL)

	require.NoError(t, err)
	var isValid bool
	require.NoError(t, db.Raw("SELECT indisvalid FROM pg_index WHERE indexrelid = 'transactions_by_kind_and_amount'::regclass").Scan(&isValid).Error)
	assert.True(t, isValid)
}

func TestConcurrentMigrationsApplyEachFileOnce(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.CreateEmpty(t)
	var applied [2][]string

	var group errgroup.Group
	for index := range applied {
		group.Go(func() (err error) {
			applied[index], err = database.Migrate(t.Context(), databaseURL)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.NotEqual(t, len(applied[0]) == 0, len(applied[1]) == 0, "exactly one call applies the files: %v", applied)
	assert.NoError(t, database.CheckMigrated(t.Context(), openURL(t, databaseURL)))
}
