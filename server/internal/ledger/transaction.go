package ledger

import (
	"time"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/input"
)

// Transaction is one attempted or completed movement of money.
type Transaction struct {
	ID              uuid.UUID
	BusinessID      uuid.UUID
	RequestID       *uuid.UUID
	WithdrawalID    *uuid.UUID
	Type            api.TransactionType
	Direction       api.Direction
	AmountPaise     int64
	Status          api.TransactionStatus
	UPIRef          *string `gorm:"column:upi_ref"`
	PayerVPAMasked  *string `gorm:"column:payer_vpa_masked"`
	Note            string
	Reason          *string
	IsRepeatPayment bool
	CreatedAt       time.Time
	SettledAt       *time.Time

	// CollectedBy is the user whose daily total a successful collection counts
	// for; uuid.Nil stands for the static QR. It is not a column.
	CollectedBy uuid.UUID `gorm:"-"`
	// Request and Payout are not columns. The caller sets them for ToAPI and
	// for the events of a Unit.
	Request *api.TransactionRequest `gorm:"-"`
	Payout  *api.TransactionPayout  `gorm:"-"`
}

// ToAPI returns the transaction as the API represents it.
func (t Transaction) ToAPI() api.Transaction {
	converted := api.Transaction{
		ID:              t.ID,
		BusinessID:      t.BusinessID,
		Type:            t.Type,
		Direction:       t.Direction,
		AmountPaise:     t.AmountPaise,
		Status:          t.Status,
		UPIRef:          t.UPIRef,
		PayerVPAMasked:  t.PayerVPAMasked,
		Note:            t.Note,
		Reason:          t.Reason,
		IsRepeatPayment: t.IsRepeatPayment,
		Request:         t.Request,
		Payout:          t.Payout,
		CreatedAt:       t.CreatedAt,
		SettledAt:       t.SettledAt,
	}
	if t.RequestID != nil {
		converted.RequestID = new(input.FormatRequestID(*t.RequestID))
	}
	return converted
}

// Entry records the effect of one successful transaction on its wallet.
type Entry struct {
	BusinessID uuid.UUID `gorm:"primaryKey"`
	// Version is the wallet's version after the entry. Other changes, such as a
	// hold, also take a version, so the versions of entries have gaps.
	Version       int64 `gorm:"primaryKey;autoIncrement:false"`
	TransactionID uuid.UUID
	// AmountPaise is negative for a debit.
	AmountPaise  int64
	BalancePaise int64
	CreatedAt    time.Time
}

// TableName implements GORM's schema.Tabler.
func (Entry) TableName() string {
	return "ledger_entries"
}

// ToAPI returns the entry as the API represents it, with a positive amount.
// transactionType is the type of the entry's transaction.
func (e Entry) ToAPI(transactionType api.TransactionType) api.LedgerEntry {
	return api.LedgerEntry{
		TransactionID: e.TransactionID,
		Type:          transactionType,
		Direction:     getDirection(transactionType),
		AmountPaise:   max(e.AmountPaise, -e.AmountPaise),
		BalancePaise:  e.BalancePaise,
		Version:       e.Version,
		CreatedAt:     e.CreatedAt,
	}
}

// DailyTotal sums the successful collections of one user on one Asia/Kolkata day.
type DailyTotal struct {
	BusinessID uuid.UUID `gorm:"primaryKey"`
	Day        time.Time `gorm:"primaryKey"`
	// CollectedBy is uuid.Nil for the static QR.
	CollectedBy  uuid.UUID `gorm:"primaryKey"`
	AmountPaise  int64
	PaymentCount int64
}

func getDirection(transactionType api.TransactionType) api.Direction {
	if transactionType == api.TransactionTypeCollection || transactionType == api.TransactionTypeReversal {
		return api.DirectionCredit
	}
	return api.DirectionDebit
}
