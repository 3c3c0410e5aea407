package ledger

import (
	"time"

	"bohni/server/internal/clock"
	"bohni/server/internal/live"
)

// GetEvents returns the events to publish after the commit: one for each
// recorded or completed transaction, then one for each changed wallet.
func (u *Unit) GetEvents() []live.Event {
	events := make([]live.Event, 0, len(u.completed)+len(u.recorded)+len(u.wallets))
	for _, transaction := range u.completed {
		events = appendTransactionEvents(events, transaction, u.now)
	}
	for _, transaction := range u.recorded {
		events = appendTransactionEvents(events, transaction, u.now)
	}
	for _, wallet := range u.getChangedWallets() {
		// UpdatedAt can be ahead of this instance's clock, and so on the next day.
		events = append(events, live.Event{BusinessID: wallet.BusinessID, Type: live.WalletUpdated, Data: wallet.ToAPI(wallet.UpdatedAt)})
	}
	return events
}

// ForCashier returns the transaction without the details of its withdrawal.
func (t Transaction) ForCashier() Transaction {
	if t.WithdrawalID != nil {
		t.Payout, t.Reason = nil, nil
	}
	return t
}

// appendTransactionEvents keeps from cashiers the transactions of earlier days
// and the details of withdrawals.
func appendTransactionEvents(events []live.Event, transaction Transaction, now time.Time) []live.Event {
	newEvent := func(audience live.Audience, visible Transaction) live.Event {
		return live.Event{BusinessID: visible.BusinessID, Audience: audience, Type: live.TransactionUpdated, Data: visible.ToAPI()}
	}
	switch {
	case transaction.CreatedAt.Before(clock.StartOfDay(now)):
		return append(events, newEvent(live.OwnerOnly, transaction))
	case transaction.WithdrawalID != nil:
		return append(events, newEvent(live.OwnerOnly, transaction), newEvent(live.CashiersOnly, transaction.ForCashier()))
	default:
		return append(events, newEvent(live.Everyone, transaction))
	}
}
