package bankaccount

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/database"
	"bohni/server/internal/input"
	"bohni/server/internal/outbox"
	"bohni/server/internal/provider"
)

// The job that runs SubmitAccounts.
const (
	SubmitJobName     = "bank_account:submit"
	SubmitJobInterval = 5 * time.Second
)

// SubmitAccounts asks the provider to verify every account that it has not
// accepted, or whose result is overdue.
func (s *Service) SubmitAccounts(ctx context.Context) error {
	return outbox.Queue{DB: s.DB, Clock: s.Clock, Table: "bank_accounts"}.Process(ctx, s.submitAccount)
}

func (s *Service) submitAccount(ctx context.Context, id uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	account, err := findAccount(db, id)
	if err != nil {
		return err
	}
	number, err := s.Cipher.DecryptNumber(account)
	if err != nil {
		return err
	}
	err = s.Provider.RequestBankAccountVerification(ctx, provider.BankAccountVerification{
		BankAccountID: id, HolderName: account.HolderName, AccountNumber: number, IFSC: account.IFSC,
	})
	if err != nil {
		return err
	}
	// The condition leaves an account that was verified or removed during the call.
	return db.Model(&account).Where("next_attempt_at IS NOT NULL").
		Update("next_attempt_at", s.Clock.Now().Add(provider.VerificationTimeout)).Error
}

// RecordVerification applies the provider's result. Results can repeat and
// arrive in any order, so failed can become verified and verified is final.
func (s *Service) RecordVerification(ctx context.Context, result api.BankAccountVerification) (api.ProviderOutcome, error) {
	db := s.DB.WithContext(ctx)
	account, err := findAccount(db, result.BankAccountID)
	if err != nil {
		return "", err
	}
	var reason *string
	if result.Status == api.VerificationResultFailed {
		reason = input.NormalizeOptional(result.Reason)
	}
	update := selectLinked(db, account.BusinessID).Model(&account).Clauses(clause.Returning{}).
		Where("status NOT IN ('verified', ?)", result.Status).
		Updates(map[string]any{"status": api.VerificationStatus(result.Status), "reason": reason, "next_attempt_at": nil})
	if update.Error != nil {
		return "", fmt.Errorf("record the verification of bank account %s: %w", account.ID, update.Error)
	}
	if update.RowsAffected == 0 {
		return api.ProviderOutcomeIgnored, nil
	}
	s.publishAccount(account)
	return api.ProviderOutcomeApplied, nil
}

func findAccount(db *gorm.DB, id uuid.UUID) (BankAccount, error) {
	return database.TakeRow[BankAccount](db.Where("id = ?", id), errNotFound)
}
