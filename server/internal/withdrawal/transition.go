package withdrawal

import (
	"fmt"

	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/ledger"
	"bohni/server/internal/review"
)

const (
	requested  = api.WithdrawalStatusRequested
	processing = api.WithdrawalStatusProcessing
	paid       = api.WithdrawalStatusPaid
	rejected   = api.WithdrawalStatusRejected
	reversed   = api.WithdrawalStatusReversed
)

type transition struct {
	from, to api.WithdrawalStatus
}

// effect is one change to the wallet.
type effect int

const (
	// settleHold releases the hold and completes the pending debit.
	settleHold effect = iota
	// cancelHold releases the hold and fails the pending debit.
	cancelHold
	// recordDebit debits an amount whose hold was already cancelled.
	recordDebit
	// recordReversal credits the amount back.
	recordReversal
)

// transitions holds the updates that apply at once. An update that is neither
// here nor in conflicts is a repeat or is out of order, and changes nothing.
var transitions = map[transition][]effect{
	{requested, processing}: {},
	{requested, paid}:       {settleHold},
	{requested, rejected}:   {cancelHold},
	{requested, reversed}:   {settleHold, recordReversal},
	{processing, paid}:      {settleHold},
	{processing, rejected}:  {cancelHold},
	{processing, reversed}:  {settleHold, recordReversal},
	{paid, reversed}:        {recordReversal},
	// The balance does not change, but a late `paid` can no longer be debited
	// for money that has already come back.
	{rejected, reversed}: {recordDebit, recordReversal},
}

// conflict is an update that contradicts a final status and so goes to review.
type conflict struct {
	reason string
	// decision is the one by which the operator accepts the update, with
	// effects and the resulting status.
	decision review.Status
	effects  []effect
	status   api.WithdrawalStatus
}

var conflicts = map[transition]conflict{
	{rejected, paid}: {reason: "paid_after_rejected", decision: review.StatusDebited, effects: []effect{recordDebit}, status: paid},
	{paid, rejected}: {reason: "rejected_after_paid", decision: review.StatusCredited, effects: []effect{recordReversal}, status: reversed},
}

// applyEffect changes the wallet in unit, which the caller writes.
func (w *Withdrawal) applyEffect(tx *gorm.DB, unit *ledger.Unit, change effect) error {
	switch change {
	case settleHold, cancelHold:
		pending := ledger.Transaction{Payout: w.getPayout()}
		if err := tx.Where("id = ?", w.TransactionID).Take(&pending).Error; err != nil {
			return fmt.Errorf("load the debit of withdrawal %s: %w", w.ID, err)
		}
		unit.ReleaseAmount(w.BusinessID, w.AmountPaise)
		if change == settleHold {
			unit.SettleTransaction(pending)
		} else {
			unit.FailTransaction(pending, w.Reason)
		}
	case recordDebit:
		w.TransactionID = unit.RecordTransaction(w.newTransaction(api.TransactionTypeWithdrawal, api.TransactionStatusSuccess)).ID
	case recordReversal:
		reversal := w.newTransaction(api.TransactionTypeReversal, api.TransactionStatusSuccess)
		reversal.Reason = w.Reason
		unit.RecordTransaction(reversal)
	}
	return nil
}
