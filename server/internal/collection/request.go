// Package collection creates, reads and expires collection requests.
package collection

import (
	"time"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/business"
	"bohni/server/internal/clock"
	"bohni/server/internal/config"
	"bohni/server/internal/input"
	"bohni/server/internal/ledger"
	"bohni/server/internal/live"
)

// The limits of a request.
const (
	MinAmountPaise = 100
	MaxAmountPaise = 100_000_00
	MaxNoteLength  = 50
	// Lifetime is how long a dynamic request awaits a payment.
	Lifetime = 15 * time.Minute
)

// openCondition selects the dynamic requests that are neither paid nor marked
// expired. It repeats the predicate of the partial indexes.
const openCondition = "kind = 'dynamic' AND status IN ('pending', 'failed')"

// Request asks a customer for a payment.
type Request struct {
	ID           uuid.UUID
	BusinessID   uuid.UUID
	CreatedBy    uuid.UUID
	AmountPaise  *int64
	Note         string
	Kind         api.CollectionKind
	UPIURI       string `gorm:"column:upi_uri"`
	PaymentToken string
	// Status is the stored value, which lags until the expiry job has run. Read
	// it through GetStatus.
	Status       api.CollectionStatus
	PaidPaise    int64
	PaymentCount int
	PaidAt       *time.Time
	// TransactionID is the latest payment or, without one, the latest failed attempt.
	TransactionID *uuid.UUID
	ExpiresAt     *time.Time
	CreatedAt     time.Time

	// CreatorUsername is loaded only when a payment is applied.
	CreatorUsername string `gorm:"->"`
}

// TableName implements GORM's schema.Tabler.
func (Request) TableName() string {
	return "collection_requests"
}

// GetStatus returns the status at now, whether or not the expiry job has run.
// A failed request can still be paid, so it expires like a pending one.
func (r *Request) GetStatus(now time.Time) api.CollectionStatus {
	if r.Status != api.CollectionStatusSuccess && r.ExpiresAt != nil && !now.Before(*r.ExpiresAt) {
		return api.CollectionStatusExpired
	}
	return r.Status
}

// AddPayment counts a successful transaction, also after expiry. A static
// request stays pending.
func (r *Request) AddPayment(payment ledger.Transaction) {
	r.PaidPaise += payment.AmountPaise
	r.PaymentCount++
	r.PaidAt = &payment.CreatedAt
	r.TransactionID = &payment.ID
	if r.Kind == api.CollectionKindDynamic {
		r.Status = api.CollectionStatusSuccess
	}
}

// AddFailedAttempt records a failed transaction and reports whether the request
// changed. A request that has a payment never does.
func (r *Request) AddFailedAttempt(attempt ledger.Transaction) bool {
	if r.PaymentCount > 0 {
		return false
	}
	r.TransactionID = &attempt.ID
	if r.Kind == api.CollectionKindDynamic && r.Status == api.CollectionStatusPending {
		r.Status = api.CollectionStatusFailed
	}
	return true
}

// ToAPI returns the request as it stands at now.
func (r *Request) ToAPI(publicURL config.BaseURL, now time.Time) api.CollectionRequest {
	return api.CollectionRequest{
		ID:            input.FormatRequestID(r.ID),
		BusinessID:    r.BusinessID,
		CreatedBy:     r.CreatedBy,
		AmountPaise:   r.AmountPaise,
		Note:          r.Note,
		Kind:          r.Kind,
		UPIURI:        r.UPIURI,
		PaymentURL:    business.BuildPaymentURL(string(publicURL), r.PaymentToken),
		Status:        r.GetStatus(now),
		PaidPaise:     r.PaidPaise,
		PaymentCount:  r.PaymentCount,
		TransactionID: r.TransactionID,
		ExpiresAt:     r.ExpiresAt,
		CreatedAt:     r.CreatedAt,
	}
}

// NewStatusEvent returns the collection.status event for the users who may see
// the request.
func (r *Request) NewStatusEvent(publicURL config.BaseURL, now time.Time) live.Event {
	return live.Event{
		BusinessID: r.BusinessID,
		Audience:   live.Audience{ExcludesCashiers: !r.isVisibleToCashier(now)},
		Type:       live.CollectionStatus,
		Data:       r.ToAPI(publicURL, now),
	}
}

func (r *Request) isPayable(now time.Time) bool {
	status := r.GetStatus(now)
	return status == api.CollectionStatusPending || status == api.CollectionStatusFailed
}

// isVisibleToCashier reports whether the request was made today, was paid today
// or still awaits a payment.
func (r *Request) isVisibleToCashier(now time.Time) bool {
	startOfDay := clock.StartOfDay(now)
	isPaidToday := r.PaidAt != nil && !r.PaidAt.Before(startOfDay)
	return !r.CreatedAt.Before(startOfDay) || isPaidToday || r.isPayable(now)
}
