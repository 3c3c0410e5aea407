package confirmation

import (
	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/collection"
	"bohni/server/internal/ledger"
)

// applyPayment decides one payment in memory. Later payments of the batch see
// its changes, exactly as if it had been committed before them.
func (b *batch) applyPayment(attributed payment) result {
	request := b.requests[attributed.requestID]
	if !b.unit.HasWallet(attributed.businessID) || (attributed.requestID != uuid.Nil && request == nil) {
		return blocked
	}
	if attributed.IsSuccess {
		return b.applySuccess(attributed, request)
	}
	return b.applyFailure(attributed, request)
}

func (b *batch) applySuccess(attributed payment, request *collection.Request) result {
	earlier := b.references[referenceKey{attributed.businessID, attributed.UPIRef}]
	if earlier.Status == api.TransactionStatusSuccess {
		isSameAmount := attributed.AmountPaise == 0 || attributed.AmountPaise == earlier.AmountPaise
		if isSameAmount && attributed.requestID == earlier.RequestID {
			return ignored
		}
		return attributed.refuse(ReasonConflictingReference)
	}

	credit := newTransaction(attributed, request)
	if credit.AmountPaise == 0 {
		return attributed.refuse(ReasonMissingAmount)
	}
	credit.Status = api.TransactionStatusSuccess
	credit.IsRepeatPayment = request != nil && request.Status == api.CollectionStatusSuccess
	credit = b.recordCollection(credit)

	if attributed.FeePaise > 0 {
		b.unit.RecordTransaction(ledger.Transaction{
			BusinessID:  credit.BusinessID,
			RequestID:   credit.RequestID,
			Type:        api.TransactionTypeFee,
			AmountPaise: attributed.FeePaise,
			Status:      api.TransactionStatusSuccess,
			UPIRef:      credit.UPIRef,
			Request:     credit.Request,
		})
	}
	if request != nil {
		request.AddPayment(credit)
		b.changedRequests[request.ID] = request
	}
	return applied
}

func (b *batch) applyFailure(attributed payment, request *collection.Request) result {
	attempt := newTransaction(attributed, request)
	if attempt.AmountPaise == 0 || !b.isNewAttempt(attributed, request) {
		return ignored
	}
	attempt.Status = api.TransactionStatusFailed
	attempt.Reason = getPointer(attributed.Reason)
	attempt = b.recordCollection(attempt)

	if request != nil && request.AddFailedAttempt(attempt) {
		b.changedRequests[request.ID] = request
	}
	return applied
}

// isNewAttempt reports whether a failure is certainly not a repeated delivery.
// Without a reference, that holds only for the first result of a request.
func (b *batch) isNewAttempt(attributed payment, request *collection.Request) bool {
	if attributed.UPIRef == "" {
		return request != nil && request.TransactionID == nil
	}
	_, isKnown := b.references[referenceKey{attributed.businessID, attributed.UPIRef}]
	return !isKnown
}

func (b *batch) recordCollection(transaction ledger.Transaction) ledger.Transaction {
	if transaction.UPIRef != nil {
		b.references[referenceKey{transaction.BusinessID, *transaction.UPIRef}] = reference{
			Status:      transaction.Status,
			AmountPaise: transaction.AmountPaise,
			RequestID:   getValue(transaction.RequestID),
		}
	}
	return b.unit.RecordTransaction(transaction)
}

// newTransaction returns the collection that a payment describes. Its amount is
// the confirmed one, else the requested one, else 0. request can be nil.
func newTransaction(attributed payment, request *collection.Request) ledger.Transaction {
	transaction := ledger.Transaction{
		BusinessID:     attributed.businessID,
		Type:           api.TransactionTypeCollection,
		AmountPaise:    attributed.AmountPaise,
		UPIRef:         getPointer(attributed.UPIRef),
		PayerVPAMasked: getPointer(attributed.PayerVPAMasked),
	}
	if request == nil {
		return transaction
	}
	if transaction.AmountPaise == 0 {
		transaction.AmountPaise = getValue(request.AmountPaise)
	}
	transaction.RequestID = &request.ID
	transaction.Note = request.Note
	transaction.CollectedBy = request.CreatedBy
	transaction.Request = &api.TransactionRequest{
		AmountPaise: request.AmountPaise,
		CollectedBy: request.CreatorUsername,
		CreatedAt:   request.CreatedAt,
	}
	return transaction
}
