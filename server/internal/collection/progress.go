package collection

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/internal/database"
)

const (
	lockRequestsSQL = `
		SELECT id, business_id, created_by, amount_paise, note, kind, upi_uri, payment_token, status,
			paid_paise, payment_count, paid_at, transaction_id, expires_at, created_at,
			(SELECT username FROM users WHERE users.id = created_by) AS creator_username
		FROM collection_requests WHERE id = ANY(?::uuid[]) FOR NO KEY UPDATE`

	// The ANY condition is redundant, but keeps a plan made for a small table
	// from reading every request once the table has grown.
	saveProgressSQL = `
		UPDATE collection_requests
		SET status = changed.status, paid_paise = changed.paid_paise, payment_count = changed.payment_count,
			paid_at = changed.paid_at, transaction_id = changed.transaction_id
		FROM unnest(?::uuid[], ?::text[], ?::bigint[], ?::integer[], ?::timestamptz[], ?::uuid[])
			AS changed (id, status, paid_paise, payment_count, paid_at, transaction_id)
		WHERE collection_requests.id = changed.id AND collection_requests.id = ANY(?::uuid[])`
)

// LockRequests locks and returns the requests with ids, waiting for other
// transactions. The caller has locked their wallets.
func LockRequests(tx *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]*Request, error) {
	return queryRequests(tx, lockRequestsSQL, ids)
}

// TryLockRequests is LockRequests without waiting: it omits the requests that
// another transaction has locked.
func TryLockRequests(tx *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]*Request, error) {
	return queryRequests(tx, lockRequestsSQL+" SKIP LOCKED", ids)
}

// BuildProgressUpdate returns the statement that stores what AddPayment and
// AddFailedAttempt changed in locked requests.
func BuildProgressUpdate(requests []Request) clause.Expr {
	ids := database.NewUUIDArray(requests, func(request *Request) *uuid.UUID { return &request.ID })
	return gorm.Expr(saveProgressSQL,
		ids,
		database.NewArray(requests, func(request *Request) string { return string(request.Status) }),
		database.NewArray(requests, func(request *Request) int64 { return request.PaidPaise }),
		database.NewArray(requests, func(request *Request) int { return request.PaymentCount }),
		database.NewArray(requests, func(request *Request) *time.Time { return request.PaidAt }),
		database.NewUUIDArray(requests, func(request *Request) *uuid.UUID { return request.TransactionID }),
		ids,
	)
}

func queryRequests(tx *gorm.DB, query string, ids []uuid.UUID) (map[uuid.UUID]*Request, error) {
	requestsByID := make(map[uuid.UUID]*Request, len(ids))
	if len(ids) == 0 {
		return requestsByID, nil
	}
	requests := make([]Request, 0, len(ids))
	if err := tx.Raw(query, database.NewIDArray(ids)).Find(&requests).Error; err != nil {
		return nil, fmt.Errorf("lock collection requests: %w", err)
	}
	for index := range requests {
		requestsByID[requests[index].ID] = &requests[index]
	}
	return requestsByID, nil
}
