package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bohni/server/internal/jobs"
	"bohni/server/internal/metrics"
	"bohni/server/internal/testutil"
	"bohni/server/internal/testutil/testdb"
)

const (
	shortInterval = 50 * time.Millisecond
	// longInterval leaves the run at start-up as the only scheduled one.
	longInterval = time.Hour
)

type fixture struct {
	t         *testing.T
	runner    *jobs.Runner
	redis     *testutil.Proxy
	keyPrefix string
	runCount  atomic.Int64
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, keyPrefix: testdb.CreateKeyPrefix(t), redis: testutil.StartProxy(t, testdb.GetRedisURL())}
	f.runner = jobs.NewRunner(testdb.ConnectRedis(t, f.redis.URL), f.keyPrefix, slog.New(slog.DiscardHandler), metrics.New())
	return f
}

// startJob runs a job that counts its runs and then calls work.
func (f *fixture) startJob(interval time.Duration, work jobs.Func) (trigger func()) {
	trigger = f.runner.NewTrigger("counted")
	f.runner.Register("counted", interval, func(ctx context.Context) error {
		f.runCount.Add(1)
		return work(ctx)
	})
	testutil.RunInBackground(f.t, func(ctx context.Context) { assert.NoError(f.t, f.runner.Run(ctx)) })
	f.waitForRuns(1)
	return trigger
}

func (f *fixture) waitForRuns(expected int64) {
	f.t.Helper()
	testutil.WaitUntil(f.t, "the job has run again", func() bool { return f.runCount.Load() >= expected })
}

func succeed(context.Context) error { return nil }

func TestTriggerRunsAJobBeforeItsInterval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trigger := f.startJob(longInterval, succeed)

	trigger()

	f.waitForRuns(2)
}

func TestFailedJobRunsAgainAtItsInterval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.startJob(shortInterval, func(context.Context) error { return errors.New("provider is down") })

	f.waitForRuns(3)
}

func TestPanickingJobRunsAgainAtItsInterval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.startJob(shortInterval, func(context.Context) error { panic("index out of range") })

	f.waitForRuns(3)
}

func TestBlockedJobRunsOnceAtATimeAndDelaysNoOther(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var blockedCount atomic.Int64
	f.runner.Register("blocked", shortInterval, func(ctx context.Context) error {
		blockedCount.Add(1)
		<-ctx.Done()
		return nil
	})

	f.startJob(shortInterval, succeed)
	f.waitForRuns(8)

	assert.EqualValues(t, 1, blockedCount.Load())
}

func TestTriggerWhileRedisIsStoppedRunsAfterItReturns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trigger := f.startJob(longInterval, succeed)
	f.redis.Stop()

	for range 1000 {
		trigger()
	}
	f.redis.Restore()

	f.waitForRuns(2)
}

func TestScheduleSurvivesTheLossOfItsKeys(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startJob(shortInterval, succeed)

	testdb.DeleteKeys(t, testdb.ConnectRedis(t, testdb.GetRedisURL()), f.keyPrefix)

	f.waitForRuns(f.runCount.Load() + 3)
}

func TestTriggerForAnUnregisteredJobStopsTheRunner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.runner.NewTrigger("misspelled")

	assert.ErrorContains(t, f.runner.Run(t.Context()), "misspelled")
}
