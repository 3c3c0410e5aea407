package auth

import (
	"context"
	"errors"
	"time"
)

// The job that runs DeleteExpired.
const (
	CleanupJobName     = "auth:delete-expired"
	CleanupJobInterval = 5 * time.Minute
)

// DeleteExpired deletes the codes, steps, sessions and counters that have no
// effect any more. Every check compares the time itself and does not depend on it.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	now := s.clock.Now()
	return errors.Join(
		s.otps.DeleteExpired(ctx),
		db.Where("expires_at <= ?", now).Delete(&step{}).Error,
		db.Where("expires_at <= ?", now).Delete(&session{}).Error,
		db.Where("last_failed_login_at <= ?", now.Add(-FailedLoginLifetime)).Delete(&unknownUsername{}).Error,
	)
}
