package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/clock"
	"bohni/server/internal/database"
)

const lockWalletsSQL = `
	SELECT business_id, balance_paise, held_paise, withdrawals_paused, day_paise, day_count, version, updated_at
	FROM wallets WHERE business_id = ANY(?::uuid[]) ORDER BY business_id FOR NO KEY UPDATE`

// Unit is a unit of work on locked wallets, inside the caller's database
// transaction. Its methods change copies in memory. The caller then calls Write
// once, commits, and publishes GetEvents.
//
// Lock wallets before any other row, so that all writers lock in one order. A
// method panics if it is given a business whose wallet the Unit has not locked.
type Unit struct {
	tx      *gorm.DB
	now     time.Time
	wallets map[uuid.UUID]*lockedWallet

	recorded  []Transaction
	completed []Transaction
	entries   []Entry
	totals    []DailyTotal
}

type lockedWallet struct {
	Wallet
	isChanged bool
}

// LockWallets locks the wallets of businessIDs in id order, waiting for other
// transactions. A missing wallet is an error that wraps gorm.ErrRecordNotFound.
func LockWallets(tx *gorm.DB, timeSource clock.Clock, businessIDs ...uuid.UUID) (*Unit, error) {
	unit, err := newUnit(tx, timeSource, lockWalletsSQL, businessIDs)
	if err != nil {
		return nil, err
	}
	for _, businessID := range businessIDs {
		if !unit.HasWallet(businessID) {
			return nil, fmt.Errorf("lock the wallet of business %s: %w", businessID, gorm.ErrRecordNotFound)
		}
	}
	return unit, nil
}

// TryLockWallets is LockWallets without waiting: it skips the wallets that
// another transaction has locked. HasWallet reports which ones it locked.
func TryLockWallets(tx *gorm.DB, timeSource clock.Clock, businessIDs ...uuid.UUID) (*Unit, error) {
	return newUnit(tx, timeSource, lockWalletsSQL+" SKIP LOCKED", businessIDs)
}

func newUnit(tx *gorm.DB, timeSource clock.Clock, query string, businessIDs []uuid.UUID) (*Unit, error) {
	wallets := make([]Wallet, 0, len(businessIDs))
	if err := tx.Raw(query, database.NewIDArray(businessIDs)).Find(&wallets).Error; err != nil {
		return nil, fmt.Errorf("lock wallets: %w", err)
	}
	unit := &Unit{tx: tx, now: timeSource.Now(), wallets: make(map[uuid.UUID]*lockedWallet, len(wallets))}
	for _, wallet := range wallets {
		unit.wallets[wallet.BusinessID] = &lockedWallet{Wallet: wallet}
	}
	return unit, nil
}

// HasWallet reports whether the Unit has locked the wallet of businessID.
func (u *Unit) HasWallet(businessID uuid.UUID) bool {
	return u.wallets[businessID] != nil
}

// GetWallet returns the wallet of businessID with the changes made so far.
func (u *Unit) GetWallet(businessID uuid.UUID) Wallet {
	return u.wallets[businessID].Wallet
}

// GetTime returns the clock's reading at the moment the wallets were locked.
func (u *Unit) GetTime() time.Time {
	return u.now
}

// RecordTransaction adds transaction and returns it with ID, Direction,
// CreatedAt and SettledAt set. A successful one changes the balance.
func (u *Unit) RecordTransaction(transaction Transaction) Transaction {
	wallet := u.advanceWallet(transaction.BusinessID)
	// Version 7 ids ascend, so inserts touch only the last page of each id index.
	transaction.ID = uuid.Must(uuid.NewV7())
	transaction.Direction = getDirection(transaction.Type)
	transaction.CreatedAt = wallet.UpdatedAt
	if transaction.Status != api.TransactionStatusPending {
		transaction.SettledAt = new(wallet.UpdatedAt)
	}
	if transaction.Status == api.TransactionStatusSuccess {
		u.postEntry(wallet, transaction)
	}
	u.recorded = append(u.recorded, transaction)
	return transaction
}

// SettleTransaction makes a stored pending transaction successful, changes the
// balance and returns the result. It does not release a hold.
func (u *Unit) SettleTransaction(pending Transaction) Transaction {
	settled := u.completeTransaction(pending, api.TransactionStatusSuccess)
	u.postEntry(&u.wallets[settled.BusinessID].Wallet, settled)
	return settled
}

// FailTransaction makes a stored pending transaction failed and returns the
// result. It does not release a hold.
func (u *Unit) FailTransaction(pending Transaction, reason *string) Transaction {
	pending.Reason = reason
	return u.completeTransaction(pending, api.TransactionStatusFailed)
}

// HoldAmount reserves amountPaise. The caller checks that it is available.
func (u *Unit) HoldAmount(businessID uuid.UUID, amountPaise int64) {
	u.advanceWallet(businessID).HeldPaise += amountPaise
}

// ReleaseAmount reverses HoldAmount.
func (u *Unit) ReleaseAmount(businessID uuid.UUID, amountPaise int64) {
	u.advanceWallet(businessID).HeldPaise -= amountPaise
}

// SetWithdrawalsPaused pauses or resumes the withdrawals of businessID.
func (u *Unit) SetWithdrawalsPaused(businessID uuid.UUID, isPaused bool) {
	if u.GetWallet(businessID).WithdrawalsPaused != isPaused {
		u.advanceWallet(businessID).WithdrawalsPaused = isPaused
	}
}

// advanceWallet starts one change of a wallet. Its timestamp is later than the
// previous change's even when the clocks of instances disagree, so time order
// equals commit order and keyset pagination never skips a row.
func (u *Unit) advanceWallet(businessID uuid.UUID) *Wallet {
	locked := u.wallets[businessID]
	locked.isChanged = true
	wallet := &locked.Wallet

	changedAt := u.now
	if !changedAt.After(wallet.UpdatedAt) {
		changedAt = wallet.UpdatedAt.Add(time.Microsecond)
	}
	if !getDate(changedAt).Equal(getDate(wallet.UpdatedAt)) {
		wallet.DayPaise, wallet.DayCount = 0, 0
	}
	wallet.UpdatedAt = changedAt
	wallet.Version++
	return wallet
}

func (u *Unit) getChangedWallets() []Wallet {
	changed := make([]Wallet, 0, len(u.wallets))
	for _, locked := range u.wallets {
		if locked.isChanged {
			changed = append(changed, locked.Wallet)
		}
	}
	return changed
}

func (u *Unit) completeTransaction(transaction Transaction, status api.TransactionStatus) Transaction {
	transaction.Status = status
	transaction.SettledAt = new(u.advanceWallet(transaction.BusinessID).UpdatedAt)
	u.completed = append(u.completed, transaction)
	return transaction
}

func (u *Unit) postEntry(wallet *Wallet, transaction Transaction) {
	amountPaise := transaction.AmountPaise
	if transaction.Direction == api.DirectionDebit {
		amountPaise = -amountPaise
	}
	wallet.BalancePaise += amountPaise
	u.entries = append(u.entries, Entry{
		BusinessID:    wallet.BusinessID,
		Version:       wallet.Version,
		TransactionID: transaction.ID,
		AmountPaise:   amountPaise,
		BalancePaise:  wallet.BalancePaise,
		CreatedAt:     wallet.UpdatedAt,
	})

	if transaction.Type == api.TransactionTypeCollection {
		wallet.DayPaise += amountPaise
		wallet.DayCount++
		u.totals = append(u.totals, DailyTotal{
			BusinessID:   wallet.BusinessID,
			Day:          getDate(wallet.UpdatedAt),
			CollectedBy:  transaction.CollectedBy,
			AmountPaise:  amountPaise,
			PaymentCount: 1,
		})
	}
}
