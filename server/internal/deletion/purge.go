package deletion

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/internal/ledger"
)

// The job that runs PurgeExpired.
const (
	PurgeJobName     = "deletion:purge"
	PurgeJobInterval = 6 * time.Hour
)

// PurgeExpired erases the businesses and cashiers whose retention period has
// ended. Their attachments lose their last reference, so the attachment cleanup
// job then deletes the files.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	cutoff := subtractYears(s.Clock.Now(), s.RetentionYears)
	var businessIDs []uuid.UUID
	if err := selectExpiredWallets(db, cutoff).Pluck("wallets.business_id", &businessIDs).Error; err != nil {
		return fmt.Errorf("find businesses to purge: %w", err)
	}
	failures := errors.Join(purgeDeletedCashiers(db, cutoff), purgeUnattributedReviews(db, cutoff))
	for _, businessID := range businessIDs {
		if err := db.Transaction(func(tx *gorm.DB) error { return purgeBusiness(tx, businessID, cutoff) }); err != nil {
			failures = errors.Join(failures, fmt.Errorf("purge business %s: %w", businessID, err))
		}
	}
	return failures
}

// subtractYears maps 29 February to the 28th. AddDate alone returns 1 March,
// which would purge a day early.
func subtractYears(instant time.Time, years int) time.Time {
	earlier := instant.AddDate(-years, 0, 0)
	if earlier.Month() != instant.Month() {
		return earlier.AddDate(0, 0, -1)
	}
	return earlier
}

// selectExpiredWallets matches a business that was deleted before cutoff and is
// owed nothing. Money that moved after the deletion starts the period again,
// because each transaction must itself be kept for the whole period.
func selectExpiredWallets(db *gorm.DB, cutoff time.Time) *gorm.DB {
	return db.Model(&ledger.Wallet{}).
		Joins("JOIN businesses ON businesses.id = wallets.business_id").
		Where("businesses.deleted_at <= ? AND wallets.updated_at <= ?", cutoff, cutoff).
		Where("wallets.balance_paise = 0 AND wallets.held_paise = 0").
		Where("NOT EXISTS (SELECT FROM reviews WHERE business_id = businesses.id AND status = 'pending_review')")
}

func purgeBusiness(tx *gorm.DB, businessID uuid.UUID, cutoff time.Time) error {
	// The wallet's lock excludes a payment and another instance, and the business's
	// lock a new review. The check follows both, so it sees what they waited for.
	for _, lockSQL := range []string{
		"SELECT FROM wallets WHERE business_id = ? FOR UPDATE",
		"SELECT FROM businesses WHERE id = ? FOR UPDATE",
	} {
		if err := tx.Exec(lockSQL, businessID).Error; err != nil {
			return err
		}
	}
	var expiredCount int64
	err := selectExpiredWallets(tx, cutoff).Where("wallets.business_id = ?", businessID).Count(&expiredCount).Error
	if err != nil || expiredCount == 0 {
		return err
	}
	// Years of transactions take longer to delete than a request may run.
	if err := tx.Exec("SET LOCAL statement_timeout = '5min'").Error; err != nil {
		return err
	}
	if err := deleteRows(tx, businessID, "support_tickets", "withdrawals", "bank_accounts"); err != nil {
		return err
	}
	if err := ledger.PurgeWallet(tx, businessID); err != nil {
		return err
	}
	if err := deleteRows(tx, businessID, "collection_requests", "verified_vpas", "reviews", "users"); err != nil {
		return err
	}
	return tx.Exec("DELETE FROM businesses WHERE id = ?", businessID).Error
}

func deleteRows(tx *gorm.DB, businessID uuid.UUID, tables ...string) error {
	for _, table := range tables {
		if err := tx.Exec("DELETE FROM ? WHERE business_id = ?", clause.Table{Name: table}, businessID).Error; err != nil {
			return fmt.Errorf("delete %s: %w", table, err)
		}
	}
	return nil
}

// purgeDeletedCashiers keeps the rows, to which the business's collections and
// tickets refer. An id is longer than any username that can be registered.
func purgeDeletedCashiers(db *gorm.DB, cutoff time.Time) error {
	err := db.Exec(`
		UPDATE users SET username = users.id::text, mobile = ''
		FROM businesses
		WHERE businesses.id = users.business_id AND businesses.deleted_at IS NULL
			AND users.deleted_at <= ? AND users.mobile <> ''`, cutoff).Error
	if err != nil {
		return fmt.Errorf("purge deleted cashiers: %w", err)
	}
	return nil
}

// purgeUnattributedReviews deletes the settled reviews that named no business.
// They hold a payee's VPA, and no business's purge reaches them.
func purgeUnattributedReviews(db *gorm.DB, cutoff time.Time) error {
	if err := db.Exec("DELETE FROM reviews WHERE business_id IS NULL AND resolved_at <= ?", cutoff).Error; err != nil {
		return fmt.Errorf("purge reviews without a business: %w", err)
	}
	return nil
}
