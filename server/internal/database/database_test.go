package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"bohni/server/internal/clock"
	"bohni/server/internal/config"
	"bohni/server/internal/database"
	"bohni/server/internal/testutil"
	"bohni/server/internal/testutil/testdb"
)

func openDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	return openURL(t, testdb.CreateEmpty(t))
}

func openURL(t *testing.T, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(config.Database{DatabaseURL: databaseURL, DatabasePoolSize: 2}, clock.System{})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

func TestTimestampsAreScannedInUTC(t *testing.T) {
	t.Parallel()
	var actual time.Time

	require.NoError(t, openDatabase(t).Raw("SELECT timestamptz '2026-03-10 12:00+05:30'").Scan(&actual).Error)

	assert.Same(t, time.UTC, actual.Location())
}

func TestViolationIsRecognizedByItsKindAndConstraint(t *testing.T) {
	t.Parallel()
	db := openDatabase(t)
	require.NoError(t, db.Exec("CREATE TABLE names (name text CONSTRAINT unique_name UNIQUE)").Error)

	err := db.Exec("INSERT INTO names VALUES ('a'), ('a')").Error

	assert.True(t, database.IsUniqueViolation(err, "unique_name"))
	assert.False(t, database.IsUniqueViolation(err, "other_name"))
	assert.False(t, database.IsForeignKeyViolation(err, "unique_name"))
	assert.False(t, database.IsTransient(err))
}

func TestTerminatedConnectionIsTransient(t *testing.T) {
	t.Parallel()

	err := openDatabase(t).Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error

	assert.True(t, database.IsTransient(err), "error: %v", err)
}

func TestConnectionCutBeforeCommitIsTransient(t *testing.T) {
	t.Parallel()
	proxy := testutil.StartProxy(t, testdb.CreateEmpty(t))

	err := openURL(t, proxy.URL).Transaction(func(*gorm.DB) error {
		proxy.Stop()
		return nil
	})

	assert.True(t, database.IsTransient(err), "error: %v", err)
}
