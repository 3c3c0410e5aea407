package confirmation

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/review"
)

// The job that runs CreditVerifiedPayments.
const (
	CreditJobName     = "confirmation:credit-verified"
	CreditJobInterval = 5 * time.Second
)

// Credit is the decision to credit a payment in review.
type Credit struct {
	BusinessID uuid.UUID
	// UPIRef and AmountPaise replace the provider's values unless they are zero.
	UPIRef      string
	AmountPaise int64
	Note        string
}

// RefusalError means that the confirmation rules refuse a Credit.
type RefusalError struct {
	// Reason is one of the Reason constants.
	Reason string
}

func (e *RefusalError) Error() string {
	return "payment cannot be credited: " + e.Reason
}

// ReviewService settles the confirmations in review.
type ReviewService struct {
	dependencies Dependencies
}

// NewReviewService returns a ReviewService.
func NewReviewService(dependencies Dependencies) *ReviewService {
	return &ReviewService{dependencies: dependencies}
}

// CreditItem applies item's payment through the confirmation rules and settles
// item in the same commit. The outcome is ignored if the business already has
// this payment, in which case item is settled without a second credit.
func (s *ReviewService) CreditItem(ctx context.Context, item review.Item, credit Credit) (api.ProviderOutcome, error) {
	db := s.dependencies.DB.WithContext(ctx)
	attributed, err := preparePayment(db, item, credit)
	if err != nil {
		return "", err
	}

	var results []result
	var events []live.Event
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		results, events, err = s.dependencies.applyPayments(tx, waitForLocks, []payment{attributed})
		if err != nil {
			return err
		}
		if reason := results[0].reviewReason; reason != "" {
			return &RefusalError{Reason: reason}
		}
		note := fmt.Sprintf("business %s, upiRef %s: %s", credit.BusinessID, attributed.UPIRef, credit.Note)
		return review.ResolveItem(tx, item.ID, review.StatusCredited, note)
	})
	if err != nil {
		return "", err
	}
	s.dependencies.Publisher.Publish(events...)
	return results[0].outcome, nil
}

// DismissItem settles item without a credit.
func (s *ReviewService) DismissItem(ctx context.Context, item review.Item, note string) error {
	return s.dependencies.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return review.ResolveItem(tx, item.ID, review.StatusDismissed, note)
	})
}

// CreditVerifiedPayments credits the payments that waited for their payee VPA,
// once it is verified. It derives its work from the two tables, so it also
// covers a crash after a verification and a payment filed during one.
func (s *ReviewService) CreditVerifiedPayments(ctx context.Context) error {
	db := s.dependencies.DB.WithContext(ctx)
	var waiting []struct {
		review.Item
		PayeeBusinessID uuid.UUID
	}
	err := db.Raw(`
		SELECT reviews.*, verified_vpas.business_id AS payee_business_id
		FROM reviews JOIN verified_vpas ON verified_vpas.vpa = reviews.payload ->> 'payeeVpa'
		WHERE reviews.status = 'pending_review' AND reviews.kind = ? AND reviews.reason = ?
		ORDER BY reviews.created_at`, review.KindConfirmation, ReasonUnknownBusiness).Scan(&waiting).Error
	if err != nil {
		return fmt.Errorf("find payments to verified VPAs: %w", err)
	}

	var failures []error
	for _, found := range waiting {
		_, err := s.CreditItem(ctx, found.Item, Credit{BusinessID: found.PayeeBusinessID, Note: "payee VPA verified"})
		if refusal, isRefused := errors.AsType[*RefusalError](err); isRefused {
			err = review.UpdateReason(db, found.ID, refusal.Reason)
		}
		if err != nil && !errors.Is(err, review.ErrAlreadySettled) {
			failures = append(failures, fmt.Errorf("credit review %s: %w", found.ID, err))
		}
	}
	return errors.Join(failures...)
}

func preparePayment(db *gorm.DB, item review.Item, credit Credit) (payment, error) {
	if item.Status != review.StatusPending {
		return payment{}, fmt.Errorf("review %s: %w", item.ID, review.ErrAlreadySettled)
	}
	var message confirmation
	if err := json.Unmarshal([]byte(item.Payload), &message); err != nil {
		return payment{}, fmt.Errorf("decode review %s: %w", item.ID, err)
	}
	message.UPIRef = cmp.Or(strings.TrimSpace(credit.UPIRef), message.UPIRef)
	message.AmountPaise = cmp.Or(credit.AmountPaise, message.AmountPaise)
	if message.UPIRef == "" {
		return payment{}, &RefusalError{Reason: ReasonMissingReference}
	}

	attributions, err := findAttributions(db, []confirmation{message})
	if err != nil {
		return payment{}, err
	}
	// A later delivery would credit the business that the payment names, so a
	// credit to any other could pay the money out twice.
	named := attributions[0]
	isNamed := credit.BusinessID == named.RequestBusinessID || credit.BusinessID == named.PayeeBusinessID
	if named.getBusinessID() != uuid.Nil && !isNamed {
		return payment{}, fmt.Errorf("the payment names business %s, not %s", named.getBusinessID(), credit.BusinessID)
	}
	return payment{confirmation: message, businessID: credit.BusinessID, isReviewed: true}, nil
}

// fileForReview stores a success that cannot be applied. businessID can be uuid.Nil.
func fileForReview(db *gorm.DB, message confirmation, businessID uuid.UUID, reason string) (api.ProviderOutcome, error) {
	payload, err := json.Marshal(message)
	if err != nil {
		return "", fmt.Errorf("encode the confirmation: %w", err)
	}
	item, err := review.FileItem(db, review.Item{
		Kind:             review.KindConfirmation,
		DeduplicationKey: message.getReviewKey(),
		Reason:           reason,
		BusinessID:       getPointer(businessID),
		AmountPaise:      getPointer(message.AmountPaise),
		Payload:          string(payload),
	})
	if err != nil {
		return "", err
	}
	if item.Status != review.StatusPending {
		return api.ProviderOutcomeIgnored, nil
	}
	return api.ProviderOutcomePendingReview, nil
}
