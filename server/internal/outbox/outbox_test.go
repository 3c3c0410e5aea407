package outbox_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/outbox"
	"bohni/server/internal/testutil"
)

var errRefused = errors.New("refused")

type fixture struct {
	outbox.Queue
	env *testutil.Env
}

func startQueue(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	env := testutil.Start(t)
	env.ExecuteSQL("CREATE TABLE calls (id uuid PRIMARY KEY, created_at timestamptz, next_attempt_at timestamptz)")
	return fixture{Queue: outbox.Queue{DB: env.DB, Clock: env.Clock, Table: "calls"}, env: env}
}

func (f fixture) insertRow() uuid.UUID {
	id, now := uuid.New(), f.Clock.Now()
	f.env.ExecuteSQL("INSERT INTO calls VALUES (?, ?, ?)", id, now, now)
	return id
}

func (f fixture) completeRow(_ context.Context, id uuid.UUID) error {
	return f.DB.Exec("UPDATE calls SET next_attempt_at = NULL WHERE id = ?", id).Error
}

func (f fixture) countPendingRows() int {
	return f.env.CountRows("calls", "next_attempt_at IS NOT NULL")
}

func TestConcurrentRunsCallEachRowOnce(t *testing.T) {
	queue := startQueue(t)
	const rowCount = 60
	for range rowCount {
		queue.insertRow()
	}

	var callCount atomic.Int64
	var runs sync.WaitGroup
	for range 3 {
		runs.Go(func() {
			assert.NoError(t, queue.Process(t.Context(), func(ctx context.Context, id uuid.UUID) error {
				callCount.Add(1)
				return queue.completeRow(ctx, id)
			}))
		})
	}
	runs.Wait()

	assert.EqualValues(t, rowCount, callCount.Load())
	assert.Zero(t, queue.countPendingRows())
}

func TestSlowCallDoesNotDelayALaterRow(t *testing.T) {
	queue := startQueue(t)
	slowID := queue.insertRow()
	slowCallStarted := make(chan struct{})
	testutil.RunInBackground(t, func(ctx context.Context) {
		_ = queue.Process(ctx, func(ctx context.Context, id uuid.UUID) error {
			if id == slowID {
				close(slowCallStarted)
				<-ctx.Done()
			}
			return queue.completeRow(ctx, id)
		})
	})
	<-slowCallStarted

	queue.insertRow()

	testutil.WaitUntil(t, "only the slow row is pending", func() bool { return queue.countPendingRows() == 1 })
}

func TestRetryDelayGrowsWithAgeUpToTheCap(t *testing.T) {
	queue := startQueue(t)
	queue.insertRow()

	var actual []time.Duration
	for _, elapsed := range []time.Duration{0, time.Minute, time.Hour} {
		queue.env.Clock.Advance(elapsed)
		require.ErrorIs(t, queue.Process(t.Context(), func(context.Context, uuid.UUID) error { return errRefused }), errRefused)
		var nextAttemptAt time.Time
		require.NoError(t, queue.DB.Raw("SELECT next_attempt_at FROM calls").Scan(&nextAttemptAt).Error)
		actual = append(actual, nextAttemptAt.Sub(queue.Clock.Now()).Round(time.Second))
	}

	assert.Equal(t, []time.Duration{time.Second, 15 * time.Second, outbox.MaxRetryDelay}, actual)
}

func TestRowOfAStoppedRunIsClaimedAgainAfterItsLease(t *testing.T) {
	queue := startQueue(t)
	queue.insertRow()
	ctx, cancel := context.WithCancel(t.Context())
	require.ErrorIs(t, queue.Process(ctx, func(ctx context.Context, _ uuid.UUID) error {
		cancel()
		return ctx.Err()
	}), context.Canceled)

	require.NoError(t, queue.Process(t.Context(), queue.completeRow))
	assert.Equal(t, 1, queue.countPendingRows())

	queue.env.Clock.Advance(outbox.LeaseDuration)
	require.NoError(t, queue.Process(t.Context(), queue.completeRow))
	assert.Zero(t, queue.countPendingRows())
}

func TestFailedCallDoesNotReopenARowCompletedMeanwhile(t *testing.T) {
	queue := startQueue(t)
	queue.insertRow()

	err := queue.Process(t.Context(), func(ctx context.Context, id uuid.UUID) error {
		return errors.Join(queue.completeRow(ctx, id), errRefused)
	})

	require.ErrorIs(t, err, errRefused)
	assert.Zero(t, queue.countPendingRows())
}

func TestPanicInOneCallIsReportedAsItsFailure(t *testing.T) {
	queue := startQueue(t)
	queue.insertRow()

	err := queue.Process(t.Context(), func(context.Context, uuid.UUID) error { panic("broken handler") })

	require.ErrorContains(t, err, "broken handler")
}
