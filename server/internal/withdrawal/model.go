package withdrawal

import (
	"time"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/bankaccount"
	"bohni/server/internal/input"
	"bohni/server/internal/ledger"
)

// Withdrawal is a transfer from a wallet to a bank account. Its status changes
// only under the wallet's row lock.
type Withdrawal struct {
	ID            uuid.UUID
	RequestID     uuid.UUID
	BusinessID    uuid.UUID
	BankAccountID uuid.UUID
	BankAccount   bankaccount.BankAccount
	// TransactionID is the latest debit, which is pending while the withdrawal is open.
	TransactionID uuid.UUID
	AmountPaise   int64
	Status        api.WithdrawalStatus
	BankRef       *string
	Reason        *string
	// SubmittedAt is nil until the provider has accepted the payout.
	SubmittedAt *time.Time
	// NextAttemptAt is when the payout is next sent or polled; nil unless it is open.
	NextAttemptAt *time.Time
	CreatedAt     time.Time
	UpdatedAt     time.Time `gorm:"autoUpdateTime:false"`
}

// isOpen reports whether the amount is still held.
func (w *Withdrawal) isOpen() bool {
	return w.Status == api.WithdrawalStatusRequested || w.Status == api.WithdrawalStatusProcessing
}

func (w *Withdrawal) getPayout() *api.TransactionPayout {
	return &api.TransactionPayout{WithdrawalID: w.ID, IFSC: w.BankAccount.IFSC, AccountLast4: w.BankAccount.AccountLast4}
}

func (w *Withdrawal) newTransaction(transactionType api.TransactionType, status api.TransactionStatus) ledger.Transaction {
	return ledger.Transaction{
		BusinessID:   w.BusinessID,
		WithdrawalID: &w.ID,
		Type:         transactionType,
		AmountPaise:  w.AmountPaise,
		Status:       status,
		Payout:       w.getPayout(),
	}
}

// ToAPI returns the withdrawal as the API represents it. BankAccount must be loaded.
func (w *Withdrawal) ToAPI() api.Withdrawal {
	return api.Withdrawal{
		ID:            w.ID,
		RequestID:     input.FormatRequestID(w.RequestID),
		BusinessID:    w.BusinessID,
		BankAccountID: w.BankAccountID,
		TransactionID: w.TransactionID,
		HolderName:    w.BankAccount.HolderName,
		AccountLast4:  w.BankAccount.AccountLast4,
		IFSC:          w.BankAccount.IFSC,
		AmountPaise:   w.AmountPaise,
		Status:        w.Status,
		BankRef:       w.BankRef,
		Reason:        w.Reason,
		CreatedAt:     w.CreatedAt,
		UpdatedAt:     w.UpdatedAt,
	}
}
