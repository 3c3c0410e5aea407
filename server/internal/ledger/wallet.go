// Package ledger is the only writer of wallets, transactions, ledger entries
// and daily totals. Every change goes through a Unit, under the wallet's row lock.
package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/clock"
)

// Wallet is the balance of one business.
type Wallet struct {
	BusinessID        uuid.UUID `gorm:"primaryKey"`
	BalancePaise      int64
	HeldPaise         int64
	WithdrawalsPaused bool
	// DayPaise and DayCount sum the successful collections on the Asia/Kolkata
	// day of UpdatedAt.
	DayPaise int64
	DayCount int64
	// Version and UpdatedAt both increase with every change.
	Version   int64
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// CreateWallet inserts the empty wallet of a new business.
func CreateWallet(tx *gorm.DB, businessID uuid.UUID, now time.Time) error {
	if err := tx.Create(&Wallet{BusinessID: businessID, UpdatedAt: now}).Error; err != nil {
		return fmt.Errorf("create the wallet of business %s: %w", businessID, err)
	}
	return nil
}

// PurgeWallet deletes the wallet of businessID with its transactions, entries
// and totals. The database refuses this unless the business is marked deleted.
func PurgeWallet(tx *gorm.DB, businessID uuid.UUID) error {
	// The wallet is first, so that its row lock excludes a concurrent credit.
	for _, model := range []any{&Wallet{}, &Entry{}, &Transaction{}, &DailyTotal{}} {
		if err := tx.Where("business_id = ?", businessID).Delete(model).Error; err != nil {
			return fmt.Errorf("purge %T of business %s: %w", model, businessID, err)
		}
	}
	return nil
}

// GetAvailablePaise returns the amount that can be withdrawn. It is negative
// when a fee exceeded the available amount.
func (w Wallet) GetAvailablePaise() int64 {
	return w.BalancePaise - w.HeldPaise
}

// ToAPI returns the wallet with the total of the day that contains now.
func (w Wallet) ToAPI(now time.Time) api.Wallet {
	today := api.DayTotal{Date: openapitypes.Date{Time: getDate(now)}}
	if today.Date.Equal(getDate(w.UpdatedAt)) {
		today.AmountPaise, today.Count = w.DayPaise, w.DayCount
	}
	return api.Wallet{
		BusinessID:        w.BusinessID,
		BalancePaise:      w.BalancePaise,
		HeldPaise:         w.HeldPaise,
		AvailablePaise:    w.GetAvailablePaise(),
		WithdrawalsPaused: w.WithdrawalsPaused,
		Today:             today,
		Version:           w.Version,
		UpdatedAt:         w.UpdatedAt,
	}
}

// Service reads wallets.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// GetWallet returns the wallet of businessID with today's total.
func (s *Service) GetWallet(ctx context.Context, businessID uuid.UUID) (api.Wallet, error) {
	var wallet Wallet
	if err := s.db.WithContext(ctx).Where("business_id = ?", businessID).Take(&wallet).Error; err != nil {
		return api.Wallet{}, fmt.Errorf("load the wallet of business %s: %w", businessID, err)
	}
	return wallet.ToAPI(s.clock.Now()), nil
}

// getDate returns the Asia/Kolkata date of instant as a midnight in UTC, which
// is how the driver represents a date.
func getDate(instant time.Time) time.Time {
	year, month, day := instant.In(clock.Kolkata).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
