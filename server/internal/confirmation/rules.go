package confirmation

import (
	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/collection"
	"bohni/server/internal/ledger"
)

// applyPayment decides one payment in memory. Later payments of the batch see
// its changes, exactly as if it had been committed before them.
func (b *batch) applyPayment(attributed payment, stored *storedState) result {
	request, earlier := b.getRequest(stored), b.getReference(attributed, stored)
	isRequestLockedElsewhere := request == nil && stored.RequestBusinessID == attributed.businessID
	isForeignRequest := stored.RequestBusinessID != uuid.Nil && stored.RequestBusinessID != attributed.businessID

	switch {
	case !b.unit.HasWallet(attributed.businessID) || isRequestLockedElsewhere:
		return blocked
	case stored.IsSettled && !attributed.isReviewed:
		return ignored
	case isForeignRequest && !attributed.isReviewed:
		return attributed.refuse(ReasonConflictingBusinesses)
	case attributed.IsSuccess:
		return b.applySuccess(attributed, request, earlier)
	default:
		return b.applyFailure(attributed, request, earlier)
	}
}

func (b *batch) applySuccess(attributed payment, request *collection.Request, earlier reference) result {
	credit := newTransaction(attributed, request)
	if earlier.Status == api.TransactionStatusSuccess {
		isSameAmount := attributed.AmountPaise == 0 || attributed.AmountPaise == earlier.AmountPaise
		if isSameAmount && getValue(credit.RequestID) == earlier.RequestID {
			return ignored
		}
		return attributed.refuse(ReasonConflictingReference)
	}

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
		b.requests[request.ID] = request
	}
	return applied
}

func (b *batch) applyFailure(attributed payment, request *collection.Request, earlier reference) result {
	attempt := newTransaction(attributed, request)
	if attempt.AmountPaise == 0 || !isNewAttempt(attributed, request, earlier) {
		return ignored
	}
	attempt.Status = api.TransactionStatusFailed
	attempt.Reason = getPointer(attributed.Reason)
	attempt = b.recordCollection(attempt)

	if request != nil && request.AddFailedAttempt(attempt) {
		b.requests[request.ID] = request
	}
	return applied
}

// isNewAttempt reports whether a failure is certainly not a repeated delivery.
// Without a reference, that holds only for the first result of a request.
func isNewAttempt(attributed payment, request *collection.Request, earlier reference) bool {
	if attributed.UPIRef == "" {
		return request != nil && request.TransactionID == nil
	}
	return earlier.Status == ""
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
