package collection

import (
	"context"
	"fmt"
	"time"

	"bohni/server/internal/live"
)

// The job that runs ExpireRequests.
const (
	ExpiryJobName     = "collection:expire"
	ExpiryJobInterval = time.Second
)

const expiryBatchSize = 500

// A locked request is being paid or expired elsewhere; the next run sees the result.
const expireRequestsSQL = `
	UPDATE collection_requests SET status = 'expired'
	WHERE id = ANY(ARRAY(
		SELECT id FROM collection_requests WHERE ` + openCondition + ` AND expires_at <= ?
		ORDER BY expires_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED))
	RETURNING *`

// ExpireRequests marks the overdue requests expired and publishes one event for each.
func (s *Service) ExpireRequests(ctx context.Context) error {
	for {
		now := s.clock.Now()
		var expired []Request
		if err := s.db.WithContext(ctx).Raw(expireRequestsSQL, now, expiryBatchSize).Scan(&expired).Error; err != nil {
			return fmt.Errorf("expire collection requests: %w", err)
		}
		events := make([]live.Event, len(expired))
		for index, request := range expired {
			events[index] = request.NewStatusEvent(s.publicURL, now)
		}
		s.publisher.Publish(events...)
		if len(expired) < expiryBatchSize {
			return nil
		}
	}
}
