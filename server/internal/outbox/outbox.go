// Package outbox makes the calls, to the provider or the mail server, that
// rows of a table are waiting for. A row is due when its next_attempt_at has
// passed, so pending work survives a restart of the server or of Redis.
package outbox

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/internal/apperror"
	"bohni/server/internal/clock"
	"bohni/server/internal/provider"
)

const (
	// LeaseDuration is how long a claimed row is hidden from other instances.
	// It outlasts a call, and expires if the claiming instance has died.
	LeaseDuration = provider.RequestTimeout + 5*time.Second
	// MaxRetryDelay caps the backoff.
	MaxRetryDelay = 5 * time.Minute

	minRetryDelay      = time.Second
	maxConcurrentCalls = 16
	// claimInterval is how often newly due rows are claimed during a slow call.
	claimInterval = 250 * time.Millisecond
)

// Queue is the set of rows that wait for one kind of call.
type Queue struct {
	DB    *gorm.DB
	Clock clock.Clock
	// Table has the columns id, created_at and next_attempt_at.
	Table string
	// Condition is optional SQL that narrows the rows of Table.
	Condition string
}

// Handler makes the call for one row. On success it must clear or move the
// row's next_attempt_at. It must be idempotent: a crash after the call repeats it.
type Handler func(ctx context.Context, id uuid.UUID) error

type claimedRow struct {
	ID            uuid.UUID
	CreatedAt     time.Time
	NextAttemptAt time.Time
}

// Process calls handle concurrently for every due row, and returns when none is
// due or in progress. A row whose call fails is retried with backoff, without
// limit; the error reports the first failure and the failure count.
func (q Queue) Process(ctx context.Context, handle Handler) error {
	results := make(chan error, maxConcurrentCalls)
	var activeCount, failureCount int
	var firstFailure error
	for {
		rows, claimErr := q.claimRows(ctx, maxConcurrentCalls-activeCount)
		for _, row := range rows {
			activeCount++
			go func() { results <- q.attemptCall(ctx, row, handle) }()
		}
		if activeCount == 0 {
			if firstFailure != nil {
				firstFailure = fmt.Errorf("%d calls for %s failed, the first for %w", failureCount, q.Table, firstFailure)
			}
			return errors.Join(claimErr, firstFailure)
		}
		select {
		case err := <-results:
			activeCount--
			if err != nil {
				failureCount++
				if firstFailure == nil {
					firstFailure = err
				}
			}
		case <-time.After(claimInterval):
		}
	}
}

func (q Queue) claimRows(ctx context.Context, limit int) ([]claimedRow, error) {
	if limit == 0 {
		return nil, nil
	}
	now := q.Clock.Now()
	due := q.DB.Table(q.Table).Select("id").
		Where("next_attempt_at <= ?", now).
		Where(q.Condition).
		Order("next_attempt_at").
		Limit(limit).
		Clauses(clause.Locking{Strength: "NO KEY UPDATE", Options: clause.LockingOptionsSkipLocked})

	var rows []claimedRow
	err := q.DB.WithContext(ctx).
		Raw("UPDATE ? SET next_attempt_at = ? WHERE id = ANY(ARRAY(?)) RETURNING id, created_at, next_attempt_at",
			clause.Table{Name: q.Table}, now.Add(LeaseDuration), due).
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("claim due %s: %w", q.Table, err)
	}
	return rows, nil
}

func (q Queue) attemptCall(ctx context.Context, row claimedRow, handle Handler) error {
	callErr := callHandler(ctx, row.ID, handle)
	if callErr == nil {
		return nil
	}
	now := q.Clock.Now()
	delay := GetBackoffDelay(now.Sub(row.CreatedAt), minRetryDelay, MaxRetryDelay)
	// The lease identifies this claim: a webhook may have settled the row meanwhile.
	err := q.DB.WithContext(ctx).Table(q.Table).
		Where("id = ? AND next_attempt_at = ?", row.ID, row.NextAttemptAt).
		Update("next_attempt_at", now.Add(delay)).Error
	return fmt.Errorf("id %s: %w", row.ID, errors.Join(callErr, err))
}

// GetBackoffDelay returns a quarter of age, within minDelay and maxDelay. That is
// an exponential backoff that needs no attempt counter.
func GetBackoffDelay(age, minDelay, maxDelay time.Duration) time.Duration {
	return min(max(age/4, minDelay), maxDelay)
}

// callHandler converts a panic to an error. The job runner's own recovery does
// not cover this goroutine, so the panic would end the process.
func callHandler(ctx context.Context, id uuid.UUID, handle Handler) (err error) {
	defer apperror.RecoverPanic(&err)
	return handle(ctx, id)
}
