package withdrawal

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/outbox"
	"bohni/server/internal/provider"
)

// The jobs of this package.
const (
	SendJobName     = "withdrawal:send"
	SendJobInterval = 2 * time.Second
	PollJobName     = "withdrawal:poll"
	PollJobInterval = 5 * time.Second
)

// The delay between polls of one payout grows with its age, within these bounds.
const (
	minPollDelay = 15 * time.Second
	MaxPollDelay = 15 * time.Minute
)

const (
	isUnsent    = "submitted_at IS NULL"
	isSubmitted = "submitted_at IS NOT NULL"
)

// SendPayouts sends every due payout that the provider has not accepted. A
// failure never releases the hold, because the provider may have paid anyway.
func (s *Service) SendPayouts(ctx context.Context) error {
	return s.newQueue(isUnsent).Process(ctx, s.sendPayout)
}

// PollPayouts asks the provider for the status of every due open payout, in
// case its update was lost.
func (s *Service) PollPayouts(ctx context.Context) error {
	return s.newQueue(isSubmitted).Process(ctx, s.pollPayout)
}

// GetOldestUnsentAge returns the age in seconds of the oldest payout that the
// provider has not accepted, or 0 if there is none.
func (s *Service) GetOldestUnsentAge(ctx context.Context) (float64, error) {
	var createdAt []time.Time
	err := s.DB.WithContext(ctx).Model(&Withdrawal{}).
		Where("next_attempt_at IS NOT NULL").Where(isUnsent).
		Order("created_at").Limit(1).
		Pluck("created_at", &createdAt).Error
	if err != nil || len(createdAt) == 0 {
		return 0, err
	}
	return s.Clock.Now().Sub(createdAt[0]).Seconds(), nil
}

func (s *Service) newQueue(condition string) outbox.Queue {
	return outbox.Queue{DB: s.DB, Clock: s.Clock, Table: "withdrawals", Condition: condition}
}

func (s *Service) sendPayout(ctx context.Context, id uuid.UUID) error {
	withdrawal, err := findWithdrawal(s.DB.WithContext(ctx), id)
	if err != nil || !withdrawal.isOpen() {
		return err
	}
	accountNumber, err := s.Cipher.DecryptNumber(withdrawal.BankAccount)
	if err != nil {
		return err
	}
	err = s.Provider.SendPayout(ctx, provider.Payout{
		WithdrawalID:  id,
		AmountPaise:   withdrawal.AmountPaise,
		HolderName:    withdrawal.BankAccount.HolderName,
		AccountNumber: accountNumber,
		IFSC:          withdrawal.BankAccount.IFSC,
	})
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	return s.updateSchedule(ctx, id, map[string]any{"submitted_at": now, "next_attempt_at": withdrawal.getNextPollTime(now)})
}

func (s *Service) pollPayout(ctx context.Context, id uuid.UUID) error {
	status, err := s.Provider.GetPayout(ctx, id)
	if errors.Is(err, provider.ErrPayoutNotFound) {
		// The provider lost it. The idempotency key makes sending it again safe.
		return s.updateSchedule(ctx, id, map[string]any{"submitted_at": nil, "next_attempt_at": s.Clock.Now()})
	}
	if err != nil {
		return err
	}
	update := api.WithdrawalUpdate{
		WithdrawalID: id, Status: api.WithdrawalUpdateStatus(status.Status), BankRef: status.BankRef, Reason: status.Reason,
	}
	if _, err := s.ApplyUpdate(ctx, update); err != nil {
		return err
	}
	withdrawal, err := findWithdrawal(s.DB.WithContext(ctx), id)
	if err != nil {
		return err
	}
	return s.updateSchedule(ctx, id, map[string]any{"next_attempt_at": withdrawal.getNextPollTime(s.Clock.Now())})
}

// updateSchedule does nothing if an update has closed the withdrawal meanwhile.
func (s *Service) updateSchedule(ctx context.Context, id uuid.UUID, columns map[string]any) error {
	err := s.DB.WithContext(ctx).Model(&Withdrawal{}).
		Where("id = ? AND next_attempt_at IS NOT NULL", id).
		Updates(columns).Error
	if err != nil {
		return fmt.Errorf("schedule the next provider call: %w", err)
	}
	return nil
}

func (w *Withdrawal) getNextPollTime(now time.Time) time.Time {
	return now.Add(outbox.GetBackoffDelay(now.Sub(w.CreatedAt), minPollDelay, MaxPollDelay))
}
