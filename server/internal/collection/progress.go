package collection

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/internal/database"
)

// The ANY condition is redundant, but keeps a plan made for a small table from
// reading every request once the table has grown.
const saveProgressSQL = `
	UPDATE collection_requests
	SET status = changed.status, paid_paise = changed.paid_paise, payment_count = changed.payment_count,
		paid_at = changed.paid_at, transaction_id = changed.transaction_id
	FROM (
		SELECT unnest(?::uuid[]), unnest(?::text[]), unnest(?::bigint[]), unnest(?::integer[]),
			unnest(?::timestamptz[]), unnest(?::uuid[])
	) AS changed (id, status, paid_paise, payment_count, paid_at, transaction_id)
	WHERE collection_requests.id = changed.id AND collection_requests.id = ANY(?::uuid[])`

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
