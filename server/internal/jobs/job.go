package jobs

import (
	"context"
	"sync"
	"time"

	"bohni/server/internal/apperror"
)

// job is the state of one named job in this instance.
type job struct {
	name      string
	interval  time.Duration
	work      Func
	triggered chan struct{}

	mutex      sync.Mutex
	isRunning  bool
	needsRerun bool
}

func (j *job) trigger() {
	select {
	case j.triggered <- struct{}{}:
	default:
	}
}

// beginRun returns false if the job is already running. That run may have
// queried its work before the newest rows were committed, so it is repeated.
func (j *job) beginRun() bool {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	j.needsRerun = j.isRunning
	j.isRunning = true
	return !j.needsRerun
}

func (j *job) endRun() {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	j.isRunning = false
	if j.needsRerun {
		j.trigger()
	}
}

// runWork converts a panic to an error, so that it is logged and counted like
// any other failure.
func (j *job) runWork(ctx context.Context) (err error) {
	defer apperror.RecoverPanic(&err)
	return j.work(ctx)
}
