// Package confirmation applies the provider's payment confirmations exactly once.
//
// A confirmation is first attributed to a business (attribution.go) and then
// applied under that business's wallet lock (batch.go, load.go, rules.go). Both steps
// take a slice, so concurrent confirmations share queries and a commit.
package confirmation

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/input"
	"bohni/server/internal/upi"
)

// Why a successful payment is in review.
const (
	ReasonMissingReference      = "missing_reference"
	ReasonMissingAmount         = "missing_amount"
	ReasonUnknownBusiness       = "unknown_business"
	ReasonConflictingBusinesses = "conflicting_businesses"
	ReasonConflictingReference  = "conflicting_reference"
)

// confirmation is a normalized message, and the payload of its review item. A
// zero value stands for an absent field. It never holds the full payer VPA.
type confirmation struct {
	IsSuccess      bool   `json:"isSuccess"`
	RequestID      string `json:"requestId,omitempty"`
	UPIRef         string `json:"upiRef,omitempty"`
	AmountPaise    int64  `json:"amountPaise,omitempty"`
	FeePaise       int64  `json:"feePaise,omitempty"`
	PayeeVPA       string `json:"payeeVpa,omitempty"`
	PayerVPAMasked string `json:"payerVpaMasked,omitempty"`
	Reason         string `json:"reason,omitempty"`
}

// payment is a confirmation that has been attributed to a business.
type payment struct {
	confirmation
	businessID uuid.UUID
	// isReviewed means that a decision on its review item chose businessID.
	isReviewed bool
}

// result is what became of one confirmation.
type result struct {
	outcome api.ProviderOutcome
	// reviewReason is set when outcome is pending_review.
	reviewReason string
	// isBlocked means that another transaction holds a lock, and nothing was decided.
	isBlocked bool
}

var (
	applied = result{outcome: api.ProviderOutcomeApplied}
	ignored = result{outcome: api.ProviderOutcomeIgnored}
	blocked = result{isBlocked: true}
)

func normalizeMessage(message api.PaymentConfirmation) confirmation {
	normalized := confirmation{
		IsSuccess:   message.Status == api.PaymentConfirmationStatusSuccess,
		RequestID:   strings.TrimSpace(getValue(message.RequestID)),
		UPIRef:      strings.TrimSpace(getValue(message.UPIRef)),
		AmountPaise: getValue(message.AmountPaise),
		FeePaise:    getValue(message.FeePaise),
		PayeeVPA:    input.NormalizeVPA(getValue(message.PayeeVPA)),
		Reason:      getValue(input.NormalizeOptional(message.Reason)),
	}
	if id, err := uuid.Parse(normalized.RequestID); err == nil {
		normalized.RequestID = input.FormatRequestID(id)
	}
	if payerVPA := strings.TrimSpace(getValue(message.PayerVPA)); payerVPA != "" {
		normalized.PayerVPAMasked = upi.MaskPayerVPA(payerVPA)
	}
	return normalized
}

// parseRequestID returns nil for an absent requestId or one of the provider's own.
func (c confirmation) parseRequestID() *uuid.UUID {
	id, err := uuid.Parse(c.RequestID)
	if err != nil {
		return nil
	}
	return &id
}

// getReviewKey identifies the payment across deliveries.
func (c confirmation) getReviewKey() string {
	// Without a reference, only the payer tells two equal payments apart.
	payer := ""
	if c.UPIRef == "" {
		payer = c.PayerVPAMasked
	}
	// NUL cannot occur in a field, so it separates them unambiguously.
	digest := sha256.Sum256(fmt.Appendf(nil, "%s\x00%s\x00%d\x00%s\x00%s", c.UPIRef, c.RequestID, c.AmountPaise, c.PayeeVPA, payer))
	return hex.EncodeToString(digest[:])
}

// refuse returns the result of a confirmation that cannot be applied. Money has
// arrived with a success, so it goes to review; a failure moved none.
func (c confirmation) refuse(reviewReason string) result {
	if !c.IsSuccess {
		return ignored
	}
	return result{outcome: api.ProviderOutcomePendingReview, reviewReason: reviewReason}
}

// getValue returns the zero value for nil.
func getValue[T any](pointer *T) T {
	var value T
	if pointer != nil {
		value = *pointer
	}
	return value
}

// getPointer returns nil for the zero value.
func getPointer[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
