package database_test

import (
	"context"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"bohni/server/internal/database"
	"bohni/server/internal/testutil"
	"bohni/server/internal/testutil/testdb"
)

// commitFixture is a watched database with a table whose inserts run a statement during COMMIT.
type commitFixture struct {
	db           *gorm.DB
	unknownCount atomic.Int32
}

func newCommitFixture(t *testing.T, databaseURL, statementAtCommit string) *commitFixture {
	t.Helper()
	f := &commitFixture{db: openURL(t, databaseURL)}
	require.NoError(t, database.WatchCommits(f.db, func() { f.unknownCount.Add(1) }))
	require.NoError(t, f.db.Exec("CREATE TABLE items ()").Error)
	testdb.RunAtCommit(t, f.db, "items", statementAtCommit)
	return f
}

func insertItem(tx *gorm.DB) error {
	return tx.Exec("INSERT INTO items DEFAULT VALUES").Error
}

func (f *commitFixture) countItems(t *testing.T) (itemCount int64) {
	t.Helper()
	require.NoError(t, f.db.Table("items").Count(&itemCount).Error)
	return itemCount
}

func TestConnectionLostDuringCommitIsReportedAsUnknown(t *testing.T) {
	t.Parallel()
	f := newCommitFixture(t, testdb.CreateEmpty(t), testdb.EndConnection)

	err := f.db.Transaction(insertItem)

	require.ErrorIs(t, err, database.ErrCommitUnknown)
	assert.True(t, database.IsTransient(err))
	assert.EqualValues(t, 1, f.unknownCount.Load())
}

func TestRefusedCommitIsNotReportedAsUnknown(t *testing.T) {
	t.Parallel()
	f := newCommitFixture(t, testdb.CreateEmpty(t), "RAISE EXCEPTION 'refused'")

	err := f.db.Transaction(insertItem)

	require.ErrorContains(t, err, "refused")
	assert.Zero(t, f.unknownCount.Load())
}

func TestCancellationBeforeCommitRollsBack(t *testing.T) {
	t.Parallel()
	f := newCommitFixture(t, testdb.CreateEmpty(t), "NULL")
	ctx, cancel := context.WithCancel(t.Context())

	err := f.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		defer cancel()
		return insertItem(tx)
	})

	require.ErrorIs(t, err, context.Canceled)
	assert.Zero(t, f.countItems(t))
	assert.Zero(t, f.unknownCount.Load())
}

func TestCancellationDuringCommitLetsItFinish(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.CreateEmpty(t)
	f := newCommitFixture(t, databaseURL, "PERFORM pg_advisory_xact_lock(1)")
	lockHolder := openURL(t, databaseURL).Begin()
	require.NoError(t, lockHolder.Exec("SELECT pg_advisory_xact_lock(1)").Error)
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- f.db.WithContext(ctx).Transaction(insertItem) }()
	testutil.WaitUntil(t, "COMMIT waits for the lock", func() bool {
		var waiterCount int64
		require.NoError(t, f.db.Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event = 'advisory'").Count(&waiterCount).Error)
		return waiterCount == 1
	})

	cancel()
	require.NoError(t, lockHolder.Rollback().Error)

	require.NoError(t, <-result)
	assert.EqualValues(t, 1, f.countItems(t))
}
