package withdrawal

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/audit"
	"bohni/server/internal/bankaccount"
	"bohni/server/internal/business"
	"bohni/server/internal/ledger"
)

// CreateFinalPayout withdraws the available balance of a deleted business, whose
// owner can no longer sign in, to its newest verified bank account. The minimum
// amount does not apply. It needs only DB and Clock; a running server sends the payout.
func (s *Service) CreateFinalPayout(ctx context.Context, businessID uuid.UUID) (api.Withdrawal, error) {
	withdrawal := Withdrawal{ID: uuid.New(), RequestID: uuid.New(), BusinessID: businessID, Status: requested}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if withdrawal.BankAccountID, err = findFinalAccountID(tx, businessID); err != nil {
			return err
		}
		unit, err := ledger.LockWallets(tx, s.Clock, businessID)
		if err != nil {
			return err
		}
		wallet := unit.GetWallet(businessID)
		if withdrawal.AmountPaise = wallet.GetAvailablePaise(); withdrawal.AmountPaise <= 0 {
			return fmt.Errorf("business %s has no available balance", businessID)
		}
		if err := withdrawal.checkRules(tx, wallet); err != nil {
			return err
		}
		if err := withdrawal.insertWithHold(tx, unit); err != nil {
			return err
		}
		details := map[string]any{"withdrawalId": withdrawal.ID, "amountPaise": withdrawal.AmountPaise}
		return audit.Record(tx, audit.Entry{Action: "business payout", Subject: businessID.String(), Details: details})
	})
	return withdrawal.ToAPI(), err
}

func findFinalAccountID(tx *gorm.DB, businessID uuid.UUID) (uuid.UUID, error) {
	payee, err := business.Find(tx, businessID)
	if err != nil {
		return uuid.Nil, err
	}
	if payee.DeletedAt == nil {
		return uuid.Nil, fmt.Errorf("business %s is not deleted; its owner withdraws in the app", businessID)
	}
	account, err := bankaccount.FindNewestVerified(tx, businessID)
	return account.ID, err
}
