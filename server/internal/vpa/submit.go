package vpa

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/business"
	"bohni/server/internal/outbox"
	"bohni/server/internal/provider"
)

// The job that runs SubmitVerifications.
const (
	SubmitJobName     = "vpa:submit"
	SubmitJobInterval = 2 * time.Second
)

// A changed VPA replaces its business's queued one and restarts the backoff.
const queueSubmissionsSQL = `
	INSERT INTO vpa_submissions (id, vpa, created_at, next_attempt_at)
	SELECT id, vpa, @now, @now FROM businesses
	WHERE vpa_status = 'verifying' AND deleted_at IS NULL
		AND (vpa_submitted_at IS NULL OR vpa_submitted_at <= @overdue)
		AND NOT EXISTS (SELECT FROM vpa_submissions AS queued WHERE queued.id = businesses.id AND queued.vpa = businesses.vpa)
	ORDER BY id
	ON CONFLICT (id) DO UPDATE
	SET vpa = excluded.vpa, created_at = excluded.created_at, next_attempt_at = excluded.next_attempt_at
	WHERE vpa_submissions.vpa <> excluded.vpa`

// SubmitVerifications sends the provider every VPA that is unsent or whose
// answer is overdue. A refused call is retried with backoff.
func (s *Service) SubmitVerifications(ctx context.Context) error {
	now := s.Clock.Now()
	err := s.DB.WithContext(ctx).Exec(queueSubmissionsSQL, map[string]any{"now": now, "overdue": now.Add(-provider.VerificationTimeout)}).Error
	if err != nil {
		return fmt.Errorf("queue VPA verifications: %w", err)
	}
	return outbox.Queue{DB: s.DB, Clock: s.Clock, Table: "vpa_submissions"}.Process(ctx, s.submitVerification)
}

func (s *Service) submitVerification(ctx context.Context, businessID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	subject, err := business.Find(db, businessID)
	if err != nil {
		return err
	}
	if subject.VPAStatus == api.VerificationStatusVerifying && subject.DeletedAt == nil {
		err := s.Provider.RequestVPAVerification(ctx, provider.VPAVerification{
			BusinessID: subject.ID,
			VPA:        subject.VPA,
			LegalName:  subject.LegalName,
			Mobile:     subject.Mobile,
		})
		if err != nil {
			return err
		}
	}
	return db.Transaction(func(tx *gorm.DB) error {
		// A VPA that changed during the call stays unsent, and is queued again.
		err := tx.Model(&subject).Where("vpa = ?", subject.VPA).Update("vpa_submitted_at", s.Clock.Now()).Error
		if err != nil {
			return err
		}
		return tx.Exec("DELETE FROM vpa_submissions WHERE id = ?", businessID).Error
	})
}
