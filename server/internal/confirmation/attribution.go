package confirmation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/internal/database"
)

// attribution holds the businesses that a confirmation names; uuid.Nil stands
// for none. Neither a request nor a verified VPA ever changes its business, so
// it is read without a lock.
type attribution struct {
	RequestBusinessID uuid.UUID
	PayeeBusinessID   uuid.UUID
	// IsSettled means that this payment was in review and has been settled.
	IsSettled bool
}

const findAttributionsSQL = `
	SELECT
		(SELECT business_id FROM collection_requests WHERE id = message.request_id) AS request_business_id,
		(SELECT business_id FROM verified_vpas WHERE vpa = message.payee_vpa) AS payee_business_id,
		(SELECT status <> 'pending_review' FROM reviews WHERE deduplication_key = message.review_key) AS is_settled
	FROM unnest(?::uuid[], ?::text[], ?::text[]) WITH ORDINALITY AS message (request_id, payee_vpa, review_key, position)
	ORDER BY position`

// findAttributions returns one attribution for each confirmation, in order.
func findAttributions(db *gorm.DB, confirmations []confirmation) ([]attribution, error) {
	attributions := make([]attribution, 0, len(confirmations))
	err := db.Raw(findAttributionsSQL,
		database.NewUUIDArray(confirmations, (*confirmation).parseRequestID),
		database.NewArray(confirmations, func(message *confirmation) *string { return getPointer(message.PayeeVPA) }),
		database.NewArray(confirmations, (*confirmation).getReviewKey),
	).Find(&attributions).Error
	if err != nil {
		return nil, fmt.Errorf("attribute confirmations: %w", err)
	}
	return attributions, nil
}

// getBusinessID returns the business of the request or, without one, of the payee.
func (a attribution) getBusinessID() uuid.UUID {
	if a.RequestBusinessID != uuid.Nil {
		return a.RequestBusinessID
	}
	return a.PayeeBusinessID
}

// getReviewReason returns why message cannot be applied to a business, or "".
func (a attribution) getReviewReason(message confirmation) string {
	switch {
	case message.IsSuccess && message.UPIRef == "":
		return ReasonMissingReference
	case a.getBusinessID() == uuid.Nil:
		return ReasonUnknownBusiness
	case a.PayeeBusinessID != uuid.Nil && a.PayeeBusinessID != a.getBusinessID():
		return ReasonConflictingBusinesses
	default:
		return ""
	}
}

// newPayment assigns message to businessID, and to its request if that belongs
// to the same business.
func (a attribution) newPayment(message confirmation, businessID uuid.UUID) payment {
	assigned := payment{confirmation: message, businessID: businessID}
	if a.RequestBusinessID == businessID {
		assigned.requestID = getValue(message.parseRequestID())
	}
	return assigned
}
