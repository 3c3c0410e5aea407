package confirmation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/collection"
	"bohni/server/internal/database"
)

// reference is the successful transaction under a business's UPI reference or,
// without one, the failed attempt. Its Status is empty if there is neither.
type reference struct {
	Status      api.TransactionStatus
	AmountPaise int64
	RequestID   uuid.UUID
}

// storedState is what the database holds about one payment. A zero value stands
// for an absent row.
type storedState struct {
	// IsSettled means that the payment was in review and has been settled.
	IsSettled bool
	// RequestBusinessID is the business of the request that the payment names.
	RequestBusinessID uuid.UUID
	// Request is set only if it belongs to the payment's business and was locked.
	Request   collection.Request `gorm:"embedded"`
	Reference reference          `gorm:"embedded;embeddedPrefix:reference_"`
}

// loadStatesSQL takes the wait policy of its row lock as %s. The conditions and
// the order of the reference lookup are those of transactions_one_per_reference;
// 'success' sorts after 'failed'.
const loadStatesSQL = `
	SELECT request.*, reference.*,
		(SELECT status <> 'pending_review' FROM reviews WHERE deduplication_key = payment.review_key) AS is_settled,
		coalesce(request.business_id, (SELECT business_id FROM collection_requests WHERE id = payment.request_id))
			AS request_business_id
	FROM unnest(?::uuid[], ?::uuid[], ?::text[], ?::text[])
		WITH ORDINALITY AS payment (business_id, request_id, upi_ref, review_key, position)
	LEFT JOIN LATERAL (
		SELECT id, business_id, created_by, amount_paise, note, kind, upi_uri, payment_token, status,
			paid_paise, payment_count, paid_at, transaction_id, expires_at, created_at,
			(SELECT username FROM users WHERE users.id = created_by) AS creator_username
		FROM collection_requests WHERE id = payment.request_id AND business_id = payment.business_id
		FOR NO KEY UPDATE %s
	) AS request ON true
	LEFT JOIN LATERAL (
		SELECT status AS reference_status, amount_paise AS reference_amount_paise, request_id AS reference_request_id
		FROM transactions
		WHERE business_id = payment.business_id AND reverse(upi_ref) = reverse(payment.upi_ref) COLLATE "C"
			AND type = 'collection'
		ORDER BY status DESC LIMIT 1
	) AS reference ON true
	ORDER BY position`

// loadStates returns one storedState for each payment, in order, and locks their
// requests. It must follow the wallet locks in a statement of its own, so that
// its snapshot has everything that an earlier holder of those locks committed.
func loadStates(tx *gorm.DB, mode lockMode, payments []payment, hasWallet func(uuid.UUID) bool) ([]storedState, error) {
	states := make([]storedState, 0, len(payments))
	err := tx.Raw(mode.loadStatesSQL,
		database.NewUUIDArray(payments, func(attributed *payment) *uuid.UUID {
			// NULL matches no request, so none is locked without its wallet.
			if !hasWallet(attributed.businessID) {
				return nil
			}
			return &attributed.businessID
		}),
		database.NewUUIDArray(payments, (*payment).parseRequestID),
		database.NewArray(payments, func(attributed *payment) string { return attributed.UPIRef }),
		database.NewArray(payments, (*payment).getReviewKey),
	).Find(&states).Error
	if err != nil {
		return nil, fmt.Errorf("load the stored state of payments: %w", err)
	}
	return states, nil
}
