// Package otp sends and verifies one-time passwords, and enforces their
// lifetime, attempt limit and resend quota.
package otp

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/clock"
	"bohni/server/internal/mail"
	"bohni/server/internal/secret"
)

// Limits of a code. The resend limits apply to each subject and purpose.
const (
	Lifetime           = 5 * time.Minute
	invitationLifetime = 24 * time.Hour
	MaxAttempts        = 3
	MaxResends         = 3
	ResendDelay        = 30 * time.Second
	quotaWindow        = time.Hour
)

var (
	// ErrWrongCode refuses a code that does not match.
	ErrWrongCode         = apperror.New(api.ErrorCodeWrongOTP, "otp is wrong").WithField("otp", api.FieldErrorCodeWrongOTP)
	errExpired           = apperror.New(api.ErrorCodeOTPExpired, "otp has expired or was never sent")
	errAttemptsExhausted = apperror.New(api.ErrorCodeOTPAttemptsExhausted, "otp has no attempts left").WithAttemptsLeft(0)
)

// sentCode is a row of otps.
type sentCode struct {
	ID             uuid.UUID
	SubjectID      uuid.UUID
	Purpose        Purpose
	Mobile         string
	CodeHash       []byte
	FailedAttempts int
	// Delivered is false until the mail server accepts the message. Such a code
	// cannot be guessed at, because a failed delivery uses no quota.
	Delivered bool
	SentAt    time.Time
	ExpiresAt time.Time
}

func (sentCode) TableName() string {
	return "otps"
}

func (c sentCode) checkUsable(now time.Time) error {
	switch {
	case c.FailedAttempts >= MaxAttempts:
		return errAttemptsExhausted
	case !now.Before(c.ExpiresAt):
		return errExpired
	default:
		return nil
	}
}

// Service sends and verifies codes.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	sender *mail.Sender
	hasher secret.Hasher
}

// NewService returns a Service that hashes codes with a key derived from masterKey.
func NewService(db *gorm.DB, timeSource clock.Clock, sender *mail.Sender, masterKey []byte) *Service {
	return &Service{db: db, clock: timeSource, sender: sender, hasher: secret.NewHasher(masterKey, "otp")}
}

// VerifyCode consumes the subject's newest code and returns the number it was sent
// to. A wrong code is counted in tx, so the caller commits tx after an
// *apperror.Error too.
func (s *Service) VerifyCode(tx *gorm.DB, subjectID uuid.UUID, purpose Purpose, code string) (mobile string, err error) {
	history, err := lockHistory(tx, subjectID, purpose)
	if err != nil {
		return "", err
	}
	current, exists := history.getNewestDelivered()
	if !exists {
		return "", errExpired
	}
	if err := current.checkUsable(s.clock.Now()); err != nil {
		return "", err
	}
	if current.Mobile == "" || !s.hasher.Matches(current.CodeHash, current.ID, code) {
		return "", recordWrongAttempt(tx, current)
	}
	// The subject has shown that they receive the codes, so the quota starts again.
	if err := tx.Where("subject_id = ? AND purpose = ?", subjectID, purpose).Delete(&sentCode{}).Error; err != nil {
		return "", fmt.Errorf("consume otp: %w", err)
	}
	return current.Mobile, nil
}

// RevokeCodes expires every code of the subject. The used quota stays used.
func RevokeCodes(tx *gorm.DB, subjectID uuid.UUID) error {
	if err := tx.Model(&sentCode{}).Where("subject_id = ?", subjectID).Update("expires_at", gorm.Expr("sent_at")).Error; err != nil {
		return fmt.Errorf("revoke otps: %w", err)
	}
	return nil
}

// DeleteExpired deletes the expired codes that no longer count towards a quota.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.clock.Now()
	err := s.db.WithContext(ctx).Where("expires_at <= ? AND sent_at <= ?", now, now.Add(-quotaWindow)).Delete(&sentCode{}).Error
	if err != nil {
		return fmt.Errorf("delete expired otps: %w", err)
	}
	return nil
}

func recordWrongAttempt(tx *gorm.DB, current sentCode) error {
	failedAttempts := current.FailedAttempts + 1
	if err := tx.Model(&current).Update("failed_attempts", failedAttempts).Error; err != nil {
		return fmt.Errorf("count wrong otp: %w", err)
	}
	if failedAttempts >= MaxAttempts {
		return errAttemptsExhausted
	}
	return ErrWrongCode.WithAttemptsLeft(MaxAttempts - failedAttempts)
}
