package bankaccount

import (
	"time"

	"github.com/google/uuid"

	"bohni/server/api"
)

// BankAccount is a destination for withdrawals. Its holder, number and IFSC
// never change, so a withdrawal can refer to them.
type BankAccount struct {
	ID                     uuid.UUID
	BusinessID             uuid.UUID
	HolderName             string
	EncryptedAccountNumber []byte
	AccountLast4           string
	IFSC                   string
	Status                 api.VerificationStatus
	Reason                 *string
	// NextAttemptAt is nil unless the account is linked and awaits its verification.
	NextAttemptAt *time.Time
	CreatedAt     time.Time
	RemovedAt     *time.Time
}

// IsVerified reports whether the provider has verified the account.
func (a BankAccount) IsVerified() bool {
	return a.Status == api.VerificationStatusVerified
}

// ToAPI returns the account as the API represents it, without the full number.
func (a BankAccount) ToAPI() api.BankAccount {
	return api.BankAccount{
		ID:           a.ID,
		BusinessID:   a.BusinessID,
		HolderName:   a.HolderName,
		AccountLast4: a.AccountLast4,
		IFSC:         a.IFSC,
		Verified:     a.IsVerified(),
		Status:       a.Status,
		Reason:       a.Reason,
		CreatedAt:    a.CreatedAt,
	}
}
