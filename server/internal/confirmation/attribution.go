package confirmation

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"

	"bohni/server/internal/database"
)

// maxCachedPayees bounds the cache of an attributor to about 10 MB.
const maxCachedPayees = 50_000

// attribution holds the businesses that a confirmation names; uuid.Nil stands
// for none. Neither a request nor a verified VPA ever changes its business, so
// it is read without a lock.
type attribution struct {
	RequestBusinessID uuid.UUID
	PayeeBusinessID   uuid.UUID
}

const findAttributionsSQL = `
	SELECT
		(SELECT business_id FROM collection_requests WHERE id = message.request_id) AS request_business_id,
		(SELECT business_id FROM verified_vpas WHERE vpa = message.payee_vpa) AS payee_business_id
	FROM unnest(?::uuid[], ?::text[]) WITH ORDINALITY AS message (request_id, payee_vpa, position)
	ORDER BY position`

// findAttributions returns one attribution for each confirmation, in order.
func findAttributions(db *gorm.DB, confirmations []confirmation) ([]attribution, error) {
	attributions := make([]attribution, 0, len(confirmations))
	err := db.Raw(findAttributionsSQL,
		database.NewUUIDArray(confirmations, (*confirmation).parseRequestID),
		database.NewArray(confirmations, func(message *confirmation) *string { return getPointer(message.PayeeVPA) }),
	).Find(&attributions).Error
	if err != nil {
		return nil, fmt.Errorf("attribute confirmations: %w", err)
	}
	return attributions, nil
}

// getBusinessID returns the business of the payee or, without one, of the
// request. The rules refuse a payment for which the two differ.
func (a attribution) getBusinessID() uuid.UUID {
	return cmp.Or(a.PayeeBusinessID, a.RequestBusinessID)
}

// attributor finds the business of a confirmation, and caches that of each
// verified VPA. A stale entry cannot misdirect a payment: only the purge of a
// business releases its VPA, and the same commit deletes its wallet.
type attributor struct {
	queries *batcher[struct{}, confirmation, attribution]
	payees  *lru.Cache[string, uuid.UUID]
}

func newAttributor(db *gorm.DB) (*attributor, error) {
	payees, err := lru.New[string, uuid.UUID](maxCachedPayees)
	if err != nil {
		return nil, err
	}
	queries := newBatcher[struct{}](func(ctx context.Context, confirmations []confirmation) ([]attribution, error) {
		return findAttributions(db.WithContext(ctx), confirmations)
	})
	return &attributor{queries: queries, payees: payees}, nil
}

// findBusinessID returns uuid.Nil if message names no business.
func (a *attributor) findBusinessID(ctx context.Context, message confirmation) (uuid.UUID, error) {
	if businessID, isCached := a.payees.Get(message.PayeeVPA); isCached {
		return businessID, nil
	}
	named, err := a.queries.submitInput(ctx, struct{}{}, message)
	if named.PayeeBusinessID != uuid.Nil {
		a.payees.Add(message.PayeeVPA, named.PayeeBusinessID)
	}
	return named.getBusinessID(), err
}

// evictPayee makes the next confirmation to payeeVPA query the database.
func (a *attributor) evictPayee(payeeVPA string) {
	a.payees.Remove(payeeVPA)
}
