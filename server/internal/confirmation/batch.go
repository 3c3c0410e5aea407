package confirmation

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/internal/clock"
	"bohni/server/internal/collection"
	"bohni/server/internal/config"
	"bohni/server/internal/ledger"
	"bohni/server/internal/live"
)

// lockMode says what a batch does about a row that another transaction has locked.
type lockMode struct {
	lockWallets   func(*gorm.DB, clock.Clock, ...uuid.UUID) (*ledger.Unit, error)
	loadStatesSQL string
}

var (
	skipLocked   = lockMode{ledger.TryLockWallets, fmt.Sprintf(loadStatesSQL, "SKIP LOCKED")}
	waitForLocks = lockMode{ledger.LockWallets, fmt.Sprintf(loadStatesSQL, "")}
)

// referenceKey identifies a payment: UPI references are not unique across banks.
type referenceKey struct {
	businessID uuid.UUID
	upiRef     string
}

// batch holds the changes that the rules have made in one database transaction.
type batch struct {
	unit       *ledger.Unit
	requests   map[uuid.UUID]*collection.Request
	references map[referenceKey]reference
}

// applyPayments is the one path by which a confirmation reaches a wallet: lock,
// load, apply the rules in order, write. It returns one result for each payment
// and the events to publish once tx has committed.
func (d Dependencies) applyPayments(tx *gorm.DB, mode lockMode, payments []payment) ([]result, []live.Event, error) {
	businessIDs := make([]uuid.UUID, len(payments))
	for index, attributed := range payments {
		businessIDs[index] = attributed.businessID
	}
	unit, err := mode.lockWallets(tx, d.Clock, businessIDs...)
	if err != nil {
		return nil, nil, err
	}
	states, err := loadStates(tx, mode, payments, unit.HasWallet)
	if err != nil {
		return nil, nil, err
	}

	changes := batch{unit, make(map[uuid.UUID]*collection.Request, len(payments)), make(map[referenceKey]reference, len(payments))}
	results := make([]result, len(payments))
	for index, attributed := range payments {
		results[index] = changes.applyPayment(attributed, &states[index])
	}
	events, err := changes.writeChanges(d.PublicURL)
	return results, events, err
}

// getRequest returns the stored request with the changes of the batch, or nil.
func (b *batch) getRequest(stored *storedState) *collection.Request {
	if stored.Request.ID == uuid.Nil {
		return nil
	}
	return cmp.Or(b.requests[stored.Request.ID], &stored.Request)
}

// getReference returns the reference that the batch has recorded for a payment,
// or else the stored one.
func (b *batch) getReference(attributed payment, stored *storedState) reference {
	return cmp.Or(b.references[referenceKey{attributed.businessID, attributed.UPIRef}], stored.Reference)
}

func (b *batch) writeChanges(publicURL config.BaseURL) ([]live.Event, error) {
	events := b.unit.GetEvents()
	requests := make([]collection.Request, 0, len(b.requests))
	for _, request := range b.requests {
		requests = append(requests, *request)
		events = append(events, request.NewStatusEvent(publicURL, b.unit.GetTime()))
	}
	return events, b.unit.Write(collection.BuildProgressUpdate(requests))
}
