// Package business holds the business record that every other domain refers to.
package business

import (
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/database"
)

// Longest names, in characters.
const (
	MaxLegalNameLength   = 120
	MaxDisplayNameLength = 60
)

// Business is a row of businesses.
type Business struct {
	ID               uuid.UUID
	LegalName        string
	DisplayName      string
	VPA              string                 `gorm:"column:vpa"`
	VPAStatus        api.VerificationStatus `gorm:"column:vpa_status"`
	VPAFailureReason *string                `gorm:"column:vpa_failure_reason"`
	VPASubmittedAt   *time.Time             `gorm:"column:vpa_submitted_at"`
	// Mobile is the owner's mobile number.
	Mobile string
	Status api.BusinessStatus
	// PaymentToken addresses the payment page of the static QR.
	PaymentToken string
	CreatedAt    time.Time
	// DeletedAt is not gorm.DeletedAt: a deleted business still receives payments.
	DeletedAt *time.Time
}

// IsActive reports whether b is neither suspended nor deleted.
func (b Business) IsActive() bool {
	return b.Status == api.BusinessStatusActive && b.DeletedAt == nil
}

// Find returns the business with id, deleted or not.
func Find(db *gorm.DB, id uuid.UUID) (Business, error) {
	return database.TakeRow[Business](db.Where("id = ?", id), apperror.NewNotFound("business"))
}

// Lock is Find with a row lock that does not block inserts of referencing rows.
func Lock(tx *gorm.DB, id uuid.UUID) (Business, error) {
	return Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), id)
}

// NewPaymentToken returns an unguessable address of a payment page.
func NewPaymentToken() string {
	return rand.Text()
}

// BuildPaymentURL returns the link to the payment page of paymentToken.
func BuildPaymentURL(publicURL, paymentToken string) string {
	return publicURL + "/pay/" + paymentToken
}

// Update writes the named columns of b, including zero values.
func (b *Business) Update(tx *gorm.DB, columns ...string) error {
	if err := tx.Model(b).Select(columns).Updates(b).Error; err != nil {
		return fmt.Errorf("update business %s: %w", b.ID, err)
	}
	return nil
}
