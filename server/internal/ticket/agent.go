package ticket

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/audit"
	"bohni/server/internal/database"
	"bohni/server/internal/input"
	"bohni/server/internal/live"
)

// Summary is a ticket as a support agent sees it.
type Summary struct {
	Ticket
	BusinessName string
}

// ListForAgent returns at most limit tickets that have status, the one that has
// waited longest first.
func ListForAgent(db *gorm.DB, status api.TicketStatus, limit int) ([]Summary, error) {
	var summaries []Summary
	err := selectForAgent(db).
		Where("support_tickets.status = ?", status).
		Order("support_tickets.updated_at").
		Limit(limit).
		Find(&summaries).Error
	return summaries, err
}

// GetForAgent returns any business's ticket and its messages, oldest first.
func GetForAgent(db *gorm.DB, id uuid.UUID) (Summary, []api.TicketMessage, error) {
	summary, err := database.TakeRow[Summary](selectForAgent(db).Where("support_tickets.id = ?", id), errTicketNotFound)
	if err != nil {
		return Summary{}, nil, err
	}
	messages, err := findMessages(db, id)
	return summary, messages, err
}

// Reply adds an agent's message. As for a plain INSERT, a trigger marks the
// ticket answered and ReplyJobName publishes the event.
func Reply(db *gorm.DB, id uuid.UUID, rawBody string) error {
	body, err := input.ReadField("message", rawBody, input.RequiredText(MaxBodyLength))
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if _, err := lockUnclosedTicket(tx, id); err != nil {
			return err
		}
		reply := message{ID: uuid.New(), TicketID: id, Author: api.MessageAuthorAgent, Body: body}
		if err := tx.Create(&reply).Error; err != nil {
			return fmt.Errorf("reply to ticket %s: %w", id, err)
		}
		return audit.Record(tx, audit.Entry{Action: "ticket reply", Subject: id.String(), Details: map[string]any{"messageId": reply.ID}})
	})
}

// Close marks a ticket as resolved. It then takes no further message from the merchant.
func Close(db *gorm.DB, publisher *live.Publisher, id uuid.UUID) error {
	var closed Ticket
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if closed, err = lockUnclosedTicket(tx, id); err != nil {
			return err
		}
		if err := tx.Model(&closed).Update("status", api.TicketStatusClosed).Error; err != nil {
			return fmt.Errorf("close ticket %s: %w", id, err)
		}
		return audit.Record(tx, audit.Entry{Action: "ticket close", Subject: id.String()})
	})
	if err != nil {
		return err
	}
	publisher.Publish(closed.newUpdatedEvent())
	return nil
}

func lockUnclosedTicket(tx *gorm.DB, id uuid.UUID) (Ticket, error) {
	locked, err := lockTicket(tx, id)
	if err == nil && locked.Status == api.TicketStatusClosed {
		return Ticket{}, errTicketClosed
	}
	return locked, err
}

func selectForAgent(db *gorm.DB) *gorm.DB {
	return db.Select("support_tickets.*, users.username, businesses.display_name AS business_name").
		Joins("JOIN users ON users.id = support_tickets.user_id").
		Joins("JOIN businesses ON businesses.id = support_tickets.business_id")
}
