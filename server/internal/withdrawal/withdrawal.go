// Package withdrawal moves money from a wallet to a bank account: it holds the
// amount, sends the payout to the provider and applies the provider's updates.
package withdrawal

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/bankaccount"
	"bohni/server/internal/clock"
	"bohni/server/internal/database"
	"bohni/server/internal/live"
	"bohni/server/internal/provider"
)

// Service manages withdrawals. SettleReview needs only DB, Clock and Publisher.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Publisher *live.Publisher
	Cipher    *bankaccount.Cipher
	Auth      *auth.Service
	Provider  *provider.Client
	// TriggerSendJob requests an immediate run of SendJobName.
	TriggerSendJob func()
}

// GetWithdrawal returns the withdrawal with id, or not_found unless it belongs to businessID.
func (s *Service) GetWithdrawal(ctx context.Context, businessID, id uuid.UUID) (api.Withdrawal, error) {
	withdrawal, err := findWithdrawal(s.DB.WithContext(ctx).Where("withdrawals.business_id = ?", businessID), id)
	if err != nil {
		return api.Withdrawal{}, err
	}
	return withdrawal.ToAPI(), nil
}

// ListWithdrawals returns one page of the withdrawals of businessID, newest first.
func (s *Service) ListWithdrawals(ctx context.Context, businessID uuid.UUID, request database.PageRequest) (api.WithdrawalList, error) {
	query := s.DB.WithContext(ctx).Joins("BankAccount").Where("withdrawals.business_id = ?", businessID)
	rows, err := database.FindPage(query, request, func(withdrawal *Withdrawal) database.Cursor {
		return database.Cursor{CreatedAt: withdrawal.CreatedAt, ID: withdrawal.ID}
	})
	if err != nil {
		return api.WithdrawalList{}, fmt.Errorf("list withdrawals: %w", err)
	}
	page := database.MapPage(rows, (*Withdrawal).ToAPI)
	return api.WithdrawalList{Items: page.Items, NextCursor: page.NextCursor}, nil
}

func findWithdrawal(db *gorm.DB, id uuid.UUID) (Withdrawal, error) {
	return database.TakeRow[Withdrawal](db.Joins("BankAccount").Where("withdrawals.id = ?", id), apperror.NewNotFound("withdrawal"))
}

func (w *Withdrawal) newEvent() live.Event {
	return live.Event{BusinessID: w.BusinessID, Audience: live.OwnerOnly, Type: live.WithdrawalUpdated, Data: w.ToAPI()}
}
