package ticket

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/internal/live"
)

// The job that runs PublishReplies. An agent can reply with a plain INSERT, so
// no code of ours runs that could trigger it.
const (
	ReplyJobName     = "ticket:publish-replies"
	ReplyJobInterval = time.Second
)

const replyBatchSize = 500

// PublishReplies publishes a ticket.reply event for each new message of an
// agent. The row locks give each message to one instance, and the claim commits
// only after Redis has accepted the events.
func (s *Service) PublishReplies(ctx context.Context) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var replies []struct {
			Message    message `gorm:"embedded"`
			BusinessID uuid.UUID
			UserID     uuid.UUID
		}
		err := tx.Raw(`
			WITH claimed AS (
				UPDATE ticket_messages SET published_at = ?
				WHERE id IN (
					SELECT id FROM ticket_messages WHERE author = 'agent' AND published_at IS NULL
					ORDER BY sequence LIMIT ? FOR UPDATE SKIP LOCKED)
				RETURNING *)
			SELECT claimed.*, support_tickets.business_id, support_tickets.user_id
			FROM claimed JOIN support_tickets ON support_tickets.id = claimed.ticket_id
			ORDER BY claimed.sequence`, s.clock.Now(), replyBatchSize).Scan(&replies).Error
		if err != nil {
			return fmt.Errorf("claim agent replies: %w", err)
		}
		if len(replies) == 0 {
			return nil
		}
		for _, reply := range replies {
			answered := Ticket{BusinessID: reply.BusinessID, UserID: reply.UserID}
			s.publisher.Publish(answered.newEvent(live.TicketReply, reply.Message.toAPI()))
		}
		return s.publisher.Flush(ctx)
	})
}
