package ledger

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Mismatch is one violated invariant of a business's wallet.
type Mismatch struct {
	BusinessID  uuid.UUID
	Description string
}

// Report is the result of VerifyWallets.
type Report struct {
	WalletCount int64
	Mismatches  []Mismatch
}

// Each query returns the business_id and description of every violation.
var invariantQueries = []string{
	`SELECT business_id, concat('balance_paise is ', coalesce(balance_paise::text, 'missing'),
		', but successful transactions sum to ', coalesce(total, 0)) AS description
	FROM wallets FULL JOIN (
		SELECT business_id, sum(CASE direction WHEN 'credit' THEN amount_paise ELSE -amount_paise END) AS total
		FROM transactions WHERE status = 'success' GROUP BY business_id
	) AS sums USING (business_id)
	WHERE balance_paise IS DISTINCT FROM coalesce(total, 0)`,

	`SELECT business_id, concat('held_paise is ', held_paise, ', but pending withdrawals sum to ', coalesce(total, 0)) AS description
	FROM wallets LEFT JOIN (
		SELECT business_id, sum(amount_paise) AS total
		FROM transactions WHERE status = 'pending' AND type = 'withdrawal' GROUP BY business_id
	) AS sums USING (business_id)
	WHERE held_paise <> coalesce(total, 0)`,

	`SELECT coalesce(posted.business_id, entry.business_id) AS business_id,
		concat('transaction ', coalesce(posted.id, entry.transaction_id), ' does not match its ledger entry') AS description
	FROM (
		SELECT id, business_id, CASE direction WHEN 'credit' THEN amount_paise ELSE -amount_paise END AS amount_paise
		FROM transactions WHERE status = 'success'
	) AS posted FULL JOIN ledger_entries AS entry ON entry.transaction_id = posted.id
	WHERE (posted.business_id, posted.amount_paise) IS DISTINCT FROM (entry.business_id, entry.amount_paise)`,

	`SELECT business_id, concat('ledger entry ', version, ' has balance_paise ', balance_paise, ', expected ', total) AS description
	FROM (
		SELECT business_id, version, balance_paise,
			amount_paise + lag(balance_paise, 1, 0::bigint) OVER (PARTITION BY business_id ORDER BY version) AS total
		FROM ledger_entries
	) AS entries
	WHERE balance_paise <> total`,

	`SELECT business_id, concat('daily total of ', day, ' is ', coalesce(stored.amount_paise, 0),
		', but collections sum to ', coalesce(actual.amount_paise, 0)) AS description
	FROM (
		SELECT business_id, day, sum(amount_paise) AS amount_paise, sum(payment_count) AS payment_count
		FROM daily_totals GROUP BY business_id, day
	) AS stored FULL JOIN (
		SELECT business_id, (created_at AT TIME ZONE 'Asia/Kolkata')::date AS day,
			sum(amount_paise) AS amount_paise, count(*) AS payment_count
		FROM transactions WHERE status = 'success' AND type = 'collection' GROUP BY business_id, day
	) AS actual USING (business_id, day)
	WHERE (stored.amount_paise, stored.payment_count) IS DISTINCT FROM (actual.amount_paise, actual.payment_count)`,

	`SELECT business_id, concat('day_paise is ', day_paise, ', but the daily total is ', total) AS description
	FROM wallets, LATERAL (
		SELECT coalesce(sum(amount_paise), 0) AS total, coalesce(sum(payment_count), 0) AS total_count FROM daily_totals
		WHERE business_id = wallets.business_id AND day = (updated_at AT TIME ZONE 'Asia/Kolkata')::date
	) AS sums
	WHERE (day_paise, day_count) <> (total, total_count)`,
}

// VerifyWallets checks every wallet against its transactions, entries and
// totals. It reads one snapshot and takes no lock, so payments can continue.
func (s *Service) VerifyWallets(ctx context.Context) (Report, error) {
	var report Report
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SET LOCAL statement_timeout = 0").Error; err != nil {
			return err
		}
		for _, query := range invariantQueries {
			var mismatches []Mismatch
			if err := tx.Raw(query).Scan(&mismatches).Error; err != nil {
				return err
			}
			report.Mismatches = append(report.Mismatches, mismatches...)
		}
		return tx.Model(&Wallet{}).Count(&report.WalletCount).Error
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return Report{}, fmt.Errorf("verify wallets: %w", err)
	}
	return report, nil
}
