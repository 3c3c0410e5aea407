package confirmation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/clock"
	"bohni/server/internal/collection"
	"bohni/server/internal/config"
	"bohni/server/internal/database"
	"bohni/server/internal/ledger"
	"bohni/server/internal/live"
)

// lockMode says what a batch does about a row that another transaction has locked.
type lockMode struct {
	lockWallets  func(*gorm.DB, clock.Clock, ...uuid.UUID) (*ledger.Unit, error)
	lockRequests func(*gorm.DB, []uuid.UUID) (map[uuid.UUID]*collection.Request, error)
}

var (
	skipLocked   = lockMode{ledger.TryLockWallets, collection.TryLockRequests}
	waitForLocks = lockMode{ledger.LockWallets, collection.LockRequests}
)

// referenceKey identifies a payment: UPI references are not unique across banks.
type referenceKey struct {
	businessID uuid.UUID
	upiRef     string
}

// reference is the successful transaction under a referenceKey or, without
// one, the failed attempt.
type reference struct {
	BusinessID  uuid.UUID
	UPIRef      string `gorm:"column:upi_ref"`
	Status      api.TransactionStatus
	AmountPaise int64
	RequestID   uuid.UUID
}

// The conditions and the order are those of transactions_one_per_reference.
// 'success' sorts after 'failed'.
const findReferencesSQL = `
	SELECT stored.*
	FROM unnest(?::uuid[], ?::text[]) AS payment (business_id, upi_ref),
	LATERAL (
		SELECT business_id, upi_ref, status, amount_paise, request_id FROM transactions
		WHERE business_id = payment.business_id AND reverse(upi_ref) = reverse(payment.upi_ref) COLLATE "C"
			AND type = 'collection'
		ORDER BY status DESC LIMIT 1
	) AS stored`

// batch is the state that the rules read and change, in one database transaction.
type batch struct {
	unit            *ledger.Unit
	requests        map[uuid.UUID]*collection.Request
	references      map[referenceKey]reference
	changedRequests map[uuid.UUID]*collection.Request
}

// applyPayments is the one path by which a confirmation reaches a wallet: lock,
// load, apply the rules in order, write. It returns one result for each payment
// and the events to publish once tx has committed.
func (d Dependencies) applyPayments(tx *gorm.DB, mode lockMode, payments []payment) ([]result, []live.Event, error) {
	loaded, err := loadBatch(tx, d.Clock, mode, payments)
	if err != nil {
		return nil, nil, err
	}
	results := make([]result, len(payments))
	for index, attributed := range payments {
		results[index] = loaded.applyPayment(attributed)
	}
	events, err := loaded.writeChanges(d.PublicURL)
	return results, events, err
}

// loadBatch reads requests and references after locking the wallets, so it sees
// everything that an earlier holder of those locks committed.
func loadBatch(tx *gorm.DB, timeSource clock.Clock, mode lockMode, payments []payment) (*batch, error) {
	businessIDs := make([]uuid.UUID, len(payments))
	for index, attributed := range payments {
		businessIDs[index] = attributed.businessID
	}
	unit, err := mode.lockWallets(tx, timeSource, businessIDs...)
	if err != nil {
		return nil, err
	}

	var requestIDs []uuid.UUID
	for _, attributed := range payments {
		if attributed.requestID != uuid.Nil && unit.HasWallet(attributed.businessID) {
			requestIDs = append(requestIDs, attributed.requestID)
		}
	}
	requests, err := mode.lockRequests(tx, requestIDs)
	if err != nil {
		return nil, err
	}

	references, err := findReferences(tx, payments)
	if err != nil {
		return nil, err
	}
	return &batch{unit, requests, references, make(map[uuid.UUID]*collection.Request, len(requests))}, nil
}

func findReferences(tx *gorm.DB, payments []payment) (map[referenceKey]reference, error) {
	var stored []reference
	err := tx.Raw(findReferencesSQL,
		database.NewUUIDArray(payments, func(attributed *payment) *uuid.UUID { return &attributed.businessID }),
		database.NewArray(payments, func(attributed *payment) string { return attributed.UPIRef }),
	).Find(&stored).Error
	if err != nil {
		return nil, fmt.Errorf("find UPI references: %w", err)
	}
	references := make(map[referenceKey]reference, len(payments))
	for _, found := range stored {
		references[referenceKey{found.BusinessID, found.UPIRef}] = found
	}
	return references, nil
}

func (b *batch) writeChanges(publicURL config.BaseURL) ([]live.Event, error) {
	events := b.unit.GetEvents()
	requests := make([]collection.Request, 0, len(b.changedRequests))
	for _, request := range b.changedRequests {
		requests = append(requests, *request)
		events = append(events, request.NewStatusEvent(publicURL, b.unit.GetTime()))
	}
	return events, b.unit.Write(collection.BuildProgressUpdate(requests))
}
