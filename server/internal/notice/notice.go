// Package notice reports account changes by text message. A notice is stored in
// the transaction that makes the change, so a mail outage delays it and never
// loses it.
package notice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/internal/business"
	"bohni/server/internal/clock"
	"bohni/server/internal/mail"
	"bohni/server/internal/outbox"
)

// The job that runs DeliverPending.
const (
	DeliveryJobName     = "notice:deliver"
	DeliveryJobInterval = 30 * time.Second
)

const (
	subject = "Bohni account change"
	// maxAge ends the retries for a number that the gateway always refuses.
	maxAge = 7 * 24 * time.Hour
)

type notice struct {
	ID            uuid.UUID
	Mobile        string
	Body          string
	NextAttemptAt time.Time
	CreatedAt     time.Time
}

// Service queues and delivers notices.
type Service struct {
	DB             *gorm.DB
	Clock          clock.Clock
	Sender         *mail.Sender
	SupportContact string
	// TriggerDelivery requests a run of DeliveryJobName. Call it after the commit.
	TriggerDelivery func()
}

// QueueNotice stores a notice to mobile in tx. change is a sentence that says what changed.
func (s *Service) QueueNotice(tx *gorm.DB, mobile, change string) error {
	now := s.Clock.Now()
	body := fmt.Sprintf("%s If this was not you, contact %s at once.", change, s.SupportContact)
	if err := tx.Create(&notice{ID: uuid.New(), Mobile: mobile, Body: body, NextAttemptAt: now, CreatedAt: now}).Error; err != nil {
		return fmt.Errorf("queue notice: %w", err)
	}
	return nil
}

// QueueOwnerNotice is QueueNotice to the mobile number of the business's owner.
func (s *Service) QueueOwnerNotice(tx *gorm.DB, businessID uuid.UUID, change string) error {
	owned, err := business.Find(tx, businessID)
	if err != nil {
		return err
	}
	return s.QueueNotice(tx, owned.Mobile, change)
}

// DeliverPending sends every notice that is due, at least once.
func (s *Service) DeliverPending(ctx context.Context) error {
	err := s.DB.WithContext(ctx).Where("created_at < ?", s.Clock.Now().Add(-maxAge)).Delete(&notice{}).Error
	if err != nil {
		return fmt.Errorf("delete undeliverable notices: %w", err)
	}
	return outbox.Queue{DB: s.DB, Clock: s.Clock, Table: "notices"}.Process(ctx, s.deliverNotice)
}

func (s *Service) deliverNotice(ctx context.Context, id uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	var due notice
	if err := db.Where("id = ?", id).Take(&due).Error; err != nil {
		return fmt.Errorf("load notice: %w", err)
	}
	if err := s.Sender.Send(ctx, due.Mobile, subject, due.Body); err != nil {
		return err
	}
	return db.Delete(&due).Error
}
