package withdrawal

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/input"
	"bohni/server/internal/ledger"
	"bohni/server/internal/live"
	"bohni/server/internal/review"
)

// lockedWithdrawal is a withdrawal whose wallet is locked in tx.
type lockedWithdrawal struct {
	Withdrawal
	tx        *gorm.DB
	unit      *ledger.Unit
	isChanged bool
}

// ApplyUpdate applies the provider's report of a payout, from a webhook or a
// poll. Reports can repeat and arrive in any order.
func (s *Service) ApplyUpdate(ctx context.Context, update api.WithdrawalUpdate) (api.ProviderOutcome, error) {
	outcome := api.ProviderOutcomeIgnored
	err := s.changeWithdrawal(ctx, update.WithdrawalID, func(locked *lockedWithdrawal) (err error) {
		reported := transition{from: locked.Status, to: api.WithdrawalStatus(update.Status)}
		if effects, ok := transitions[reported]; ok {
			outcome = api.ProviderOutcomeApplied
			return locked.changeStatus(reported.to, effects, update)
		}
		if contradiction, ok := conflicts[reported]; ok {
			outcome, err = locked.fileForReview(contradiction, update)
		}
		return err
	})
	return outcome, err
}

// SettleReview carries out the operator's decision on a withdrawal update in
// review, and resumes the business's withdrawals if it was the last one.
func (s *Service) SettleReview(ctx context.Context, item review.Item, decision review.Status, note string) error {
	var update api.WithdrawalUpdate
	if err := json.Unmarshal([]byte(item.Payload), &update); err != nil {
		return fmt.Errorf("decode the payload of review %s: %w", item.ID, err)
	}
	return s.changeWithdrawal(ctx, update.WithdrawalID, func(locked *lockedWithdrawal) error {
		if err := review.ResolveItem(locked.tx, item.ID, decision, note); err != nil {
			return err
		}
		if decision != review.StatusDismissed {
			if err := locked.acceptConflict(decision, update); err != nil {
				return fmt.Errorf("review %s: %w", item.ID, err)
			}
		}
		hasPendingItems, err := review.HasPendingItems(locked.tx, locked.BusinessID, review.KindWithdrawalUpdate)
		if err != nil {
			return err
		}
		locked.unit.SetWithdrawalsPaused(locked.BusinessID, hasPendingItems)
		return nil
	})
}

// changeWithdrawal runs change in one database transaction, under the wallet's
// row lock, and publishes the result.
func (s *Service) changeWithdrawal(ctx context.Context, id uuid.UUID, change func(*lockedWithdrawal) error) error {
	unlocked, err := findWithdrawal(s.DB.WithContext(ctx), id)
	if err != nil {
		return err
	}
	var locked lockedWithdrawal
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		locked.tx = tx
		if locked.unit, err = ledger.LockWallets(tx, s.Clock, unlocked.BusinessID); err != nil {
			return err
		}
		// The status may have changed before the lock was granted.
		if locked.Withdrawal, err = findWithdrawal(tx, id); err != nil {
			return err
		}
		if err := change(&locked); err != nil {
			return err
		}
		return locked.writeChanges()
	})
	if err != nil {
		return err
	}
	s.Publisher.Publish(locked.getEvents()...)
	return nil
}

func (l *lockedWithdrawal) changeStatus(status api.WithdrawalStatus, effects []effect, update api.WithdrawalUpdate) error {
	now := l.unit.GetTime()
	l.isChanged = true
	l.Status, l.UpdatedAt = status, now
	if bankRef := input.NormalizeOptional(update.BankRef); bankRef != nil {
		l.BankRef = bankRef
	}
	l.Reason = nil
	if status == rejected || status == reversed {
		l.Reason = input.NormalizeOptional(update.Reason)
	}
	// A report proves that the provider has the payout, even if its answer was lost.
	if l.SubmittedAt == nil {
		l.SubmittedAt = &now
	}
	l.NextAttemptAt = nil
	if l.isOpen() {
		l.NextAttemptAt = new(l.getNextPollTime(now))
	}
	for _, change := range effects {
		if err := l.applyEffect(l.tx, l.unit, change); err != nil {
			return err
		}
	}
	return nil
}

func (l *lockedWithdrawal) fileForReview(contradiction conflict, update api.WithdrawalUpdate) (api.ProviderOutcome, error) {
	payload, err := json.Marshal(update)
	if err != nil {
		return "", fmt.Errorf("encode the update of withdrawal %s: %w", l.ID, err)
	}
	item, err := review.FileItem(l.tx, review.Item{
		Kind: review.KindWithdrawalUpdate,
		// The key omits the status, so that once the operator has chosen between
		// paid and rejected, a late copy of either cannot reopen the question.
		DeduplicationKey: "withdrawal:" + l.ID.String(),
		Reason:           contradiction.reason,
		BusinessID:       &l.BusinessID,
		AmountPaise:      &l.AmountPaise,
		Payload:          string(payload),
	})
	if err != nil || item.Status != review.StatusPending {
		return api.ProviderOutcomeIgnored, err
	}
	l.unit.SetWithdrawalsPaused(l.BusinessID, true)
	return api.ProviderOutcomePendingReview, nil
}

func (l *lockedWithdrawal) acceptConflict(decision review.Status, update api.WithdrawalUpdate) error {
	contradiction, ok := conflicts[transition{from: l.Status, to: api.WithdrawalStatus(update.Status)}]
	if !ok {
		return fmt.Errorf("withdrawal %s is now %s, so the review can only be dismissed", l.ID, l.Status)
	}
	if decision != contradiction.decision {
		return fmt.Errorf("%s can be %s or dismissed, not %s", contradiction.reason, contradiction.decision, decision)
	}
	return l.changeStatus(contradiction.status, contradiction.effects, update)
}

func (l *lockedWithdrawal) writeChanges() error {
	if err := l.unit.Write(); err != nil {
		return err
	}
	if !l.isChanged {
		return nil
	}
	if err := l.tx.Select("*").Omit(clause.Associations).Updates(&l.Withdrawal).Error; err != nil {
		return fmt.Errorf("update withdrawal %s: %w", l.ID, err)
	}
	return nil
}

func (l *lockedWithdrawal) getEvents() []live.Event {
	if !l.isChanged {
		return l.unit.GetEvents()
	}
	return append(l.unit.GetEvents(), l.newEvent())
}
