// Package jobs runs background work on asynq. A task carries no work of its
// own: each run derives what is due from PostgreSQL, so a task that Redis loses
// is replaced by the next one.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"bohni/server/internal/clock"
	"bohni/server/internal/metrics"
)

const (
	// queuePollInterval is how often an idle worker asks Redis for a task.
	queuePollInterval = 250 * time.Millisecond
	// minEnqueueGap merges a burst of triggers into few tasks.
	minEnqueueGap     = 100 * time.Millisecond
	enqueueRetryDelay = time.Second
	runTimeout        = 10 * time.Minute
	shutdownTimeout   = 5 * time.Second
)

// Func performs all the work of one job that is due. Several instances can run
// it at the same time, so it must claim rows or be idempotent.
type Func func(ctx context.Context) error

// Runner schedules and runs the registered jobs.
type Runner struct {
	redis   *redis.Client
	client  *asynq.Client
	queue   string
	logger  *slog.Logger
	metrics *metrics.Metrics
	jobs    map[string]*job
}

// NewRunner returns a Runner whose queue is namespaced by keyPrefix.
func NewRunner(redisClient *redis.Client, keyPrefix string, logger *slog.Logger, instruments *metrics.Metrics) *Runner {
	return &Runner{
		redis:   redisClient,
		client:  asynq.NewClientFromRedisClient(redisClient),
		queue:   keyPrefix + ":jobs",
		logger:  logger,
		metrics: instruments,
		jobs:    map[string]*job{},
	}
}

// Register runs work at start-up and then every interval. Call it before Run.
func (r *Runner) Register(name string, interval time.Duration, work Func) {
	registered := r.getJob(name)
	registered.interval = interval
	registered.work = work
}

// NewTrigger returns a function that requests an immediate run of the named
// job. The function never blocks or fails; call it after the commit that
// created the work. NewTrigger may precede Register, and must precede Run.
func (r *Runner) NewTrigger(name string) func() {
	return r.getJob(name).trigger
}

// RunJob runs the named job once in the calling goroutine, without Redis.
func (r *Runner) RunJob(ctx context.Context, name string) error {
	registered, ok := r.jobs[name]
	if !ok || registered.work == nil {
		return fmt.Errorf("job %q is not registered", name)
	}
	return registered.work(ctx)
}

// Run schedules and processes jobs until ctx is cancelled.
func (r *Runner) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	for name, registered := range r.jobs {
		if registered.work == nil {
			return fmt.Errorf("job %q has a trigger but is not registered", name)
		}
		// The run uses ctx, so that shutdown cancels it while asynq still
		// records the task as done.
		mux.HandleFunc(name, func(_ context.Context, task *asynq.Task) error {
			r.processTask(ctx, registered, task)
			// The next scheduled run is the retry, so asynq archives nothing.
			return nil
		})
	}
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		// An instance runs each job once at a time, so a slow job cannot
		// occupy the workers of the others.
		Concurrency:       len(r.jobs) + 1,
		Queues:            map[string]int{r.queue: 1},
		TaskCheckInterval: queuePollInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{r.logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()

	var schedulers sync.WaitGroup
	for _, registered := range r.jobs {
		schedulers.Go(func() { r.scheduleJob(ctx, registered) })
	}
	<-ctx.Done()
	schedulers.Wait()
	return nil
}

func (r *Runner) getJob(name string) *job {
	if r.jobs[name] == nil {
		r.jobs[name] = &job{name: name, triggered: make(chan struct{}, 1)}
	}
	return r.jobs[name]
}

// scheduleJob keeps the schedule in this process, where a flush of Redis cannot
// erase it.
func (r *Runner) scheduleJob(ctx context.Context, scheduled *job) {
	ticker := time.NewTicker(scheduled.interval)
	defer ticker.Stop()
	for {
		r.enqueueUntilAccepted(ctx, scheduled.name)
		if !clock.Sleep(ctx, minEnqueueGap) {
			return
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		case <-scheduled.triggered:
		}
	}
}

func (r *Runner) enqueueUntilAccepted(ctx context.Context, name string) {
	dueAt := time.Now().Format(time.RFC3339Nano)
	task := asynq.NewTask(name, []byte(dueAt), asynq.Queue(r.queue), asynq.MaxRetry(0))
	for attempt := 1; ; attempt++ {
		_, err := r.client.EnqueueContext(ctx, task)
		if err == nil || ctx.Err() != nil {
			return
		}
		if attempt == 1 {
			r.logger.Warn("job not enqueued; retrying until Redis is available", "job", name, "error", err)
		}
		if !clock.Sleep(ctx, enqueueRetryDelay) {
			return
		}
	}
}

func (r *Runner) processTask(ctx context.Context, due *job, task *asynq.Task) {
	if dueAt, err := time.Parse(time.RFC3339Nano, string(task.Payload())); err == nil {
		r.metrics.JobLag.WithLabelValues(due.name).Observe(time.Since(dueAt).Seconds())
	}
	if !due.beginRun() {
		return
	}
	defer due.endRun()

	runContext, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	result := "success"
	if err := due.runWork(runContext); err != nil && ctx.Err() == nil {
		result = "failure"
		r.logger.Error("job failed", "job", due.name, "error", err)
	}
	r.metrics.JobRuns.WithLabelValues(due.name, result).Inc()
}
