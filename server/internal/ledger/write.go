package ledger

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"bohni/server/internal/database"
)

// Each statement takes one array per column, so its text and cached plan are
// the same for any number of rows. In a select list, unlike in FROM, unnest
// does not copy each array to a temporary store.
const (
	insertTransactionsSQL = `
		INSERT INTO transactions (id, business_id, request_id, withdrawal_id, type, direction, amount_paise,
			status, upi_ref, payer_vpa_masked, note, reason, is_repeat_payment, created_at, settled_at)
		SELECT unnest(?::uuid[]), unnest(?::uuid[]), unnest(?::uuid[]), unnest(?::uuid[]), unnest(?::text[]),
			unnest(?::text[]), unnest(?::bigint[]), unnest(?::text[]), unnest(?::text[]), unnest(?::text[]),
			unnest(?::text[]), unnest(?::text[]), unnest(?::boolean[]), unnest(?::timestamptz[]), unnest(?::timestamptz[])`

	insertEntriesSQL = `
		INSERT INTO ledger_entries (business_id, version, transaction_id, amount_paise, balance_paise, created_at)
		SELECT unnest(?::uuid[]), unnest(?::bigint[]), unnest(?::uuid[]), unnest(?::bigint[]), unnest(?::bigint[]),
			unnest(?::timestamptz[])`

	addTotalsSQL = `
		INSERT INTO daily_totals AS stored (business_id, day, collected_by, amount_paise, payment_count)
		SELECT business_id, day, collected_by, sum(amount_paise), sum(payment_count)
		FROM (SELECT unnest(?::uuid[]), unnest(?::date[]), unnest(?::uuid[]), unnest(?::bigint[]), unnest(?::bigint[]))
			AS added (business_id, day, collected_by, amount_paise, payment_count)
		GROUP BY business_id, day, collected_by
		ON CONFLICT (business_id, day, collected_by) DO UPDATE
		SET amount_paise = stored.amount_paise + excluded.amount_paise,
			payment_count = stored.payment_count + excluded.payment_count`

	// The ANY condition is redundant, but keeps a plan made for a small table
	// from reading every wallet once the table has grown.
	updateWalletsSQL = `
		UPDATE wallets
		SET balance_paise = changed.balance_paise, held_paise = changed.held_paise,
			withdrawals_paused = changed.withdrawals_paused, day_paise = changed.day_paise,
			day_count = changed.day_count, version = changed.version, updated_at = changed.updated_at
		FROM (
			SELECT unnest(?::uuid[]), unnest(?::bigint[]), unnest(?::bigint[]), unnest(?::boolean[]),
				unnest(?::bigint[]), unnest(?::bigint[]), unnest(?::bigint[]), unnest(?::timestamptz[])
		) AS changed (business_id, balance_paise, held_paise, withdrawals_paused, day_paise, day_count, version, updated_at)
		WHERE wallets.business_id = changed.business_id AND wallets.business_id = ANY(?::uuid[])`

	// writeUnitSQL follows WITH, and makes the four writes in one round trip.
	writeUnitSQL = `
		inserted_transactions AS (` + insertTransactionsSQL + `),
		inserted_entries AS (` + insertEntriesSQL + `),
		added_totals AS (` + addTotalsSQL + `)` + updateWalletsSQL
)

// Write stores the changes of the Unit. Call it once, before the commit.
// relatedWrites change other tables in the same round trip; like the Unit's own
// statements, they are skipped if no wallet has changed.
func (u *Unit) Write(relatedWrites ...clause.Expr) error {
	wallets := u.getChangedWallets()
	if len(wallets) == 0 {
		return nil
	}
	statement := "WITH "
	var relatedParameters []any
	for index, related := range relatedWrites {
		statement += fmt.Sprintf("related_%d AS (%s),", index, related.SQL)
		relatedParameters = append(relatedParameters, related.Vars...)
	}
	parameters := slices.Concat(
		relatedParameters,
		getTransactionColumns(u.recorded),
		getEntryColumns(u.entries),
		getTotalColumns(u.totals),
		getWalletColumns(wallets),
	)
	if err := u.tx.Exec(statement+writeUnitSQL, parameters...).Error; err != nil {
		return fmt.Errorf("write the ledger: %w", err)
	}
	for _, transaction := range u.completed {
		if err := u.writeCompletion(transaction); err != nil {
			return err
		}
	}
	return nil
}

// writeCompletion fails unless the stored transaction is pending and has the
// amount that the balance was changed by.
func (u *Unit) writeCompletion(transaction Transaction) error {
	result := u.tx.Exec(`
		UPDATE transactions SET status = ?, reason = ?, settled_at = ?
		WHERE id = ? AND amount_paise = ? AND status = 'pending'`,
		transaction.Status, transaction.Reason, transaction.SettledAt, transaction.ID, transaction.AmountPaise)
	if result.Error != nil {
		return fmt.Errorf("complete transaction %s: %w", transaction.ID, result.Error)
	}
	if result.RowsAffected != 1 {
		return fmt.Errorf("transaction %s is not pending with amount_paise %d", transaction.ID, transaction.AmountPaise)
	}
	return nil
}

func getTransactionColumns(rows []Transaction) []any {
	return []any{
		database.NewUUIDArray(rows, func(row *Transaction) *uuid.UUID { return &row.ID }),
		database.NewUUIDArray(rows, func(row *Transaction) *uuid.UUID { return &row.BusinessID }),
		database.NewUUIDArray(rows, func(row *Transaction) *uuid.UUID { return row.RequestID }),
		database.NewUUIDArray(rows, func(row *Transaction) *uuid.UUID { return row.WithdrawalID }),
		database.NewArray(rows, func(row *Transaction) string { return string(row.Type) }),
		database.NewArray(rows, func(row *Transaction) string { return string(row.Direction) }),
		database.NewArray(rows, func(row *Transaction) int64 { return row.AmountPaise }),
		database.NewArray(rows, func(row *Transaction) string { return string(row.Status) }),
		database.NewArray(rows, func(row *Transaction) *string { return row.UPIRef }),
		database.NewArray(rows, func(row *Transaction) *string { return row.PayerVPAMasked }),
		database.NewArray(rows, func(row *Transaction) string { return row.Note }),
		database.NewArray(rows, func(row *Transaction) *string { return row.Reason }),
		database.NewArray(rows, func(row *Transaction) bool { return row.IsRepeatPayment }),
		database.NewArray(rows, func(row *Transaction) time.Time { return row.CreatedAt }),
		database.NewArray(rows, func(row *Transaction) *time.Time { return row.SettledAt }),
	}
}

func getEntryColumns(rows []Entry) []any {
	return []any{
		database.NewUUIDArray(rows, func(row *Entry) *uuid.UUID { return &row.BusinessID }),
		database.NewArray(rows, func(row *Entry) int64 { return row.Version }),
		database.NewUUIDArray(rows, func(row *Entry) *uuid.UUID { return &row.TransactionID }),
		database.NewArray(rows, func(row *Entry) int64 { return row.AmountPaise }),
		database.NewArray(rows, func(row *Entry) int64 { return row.BalancePaise }),
		database.NewArray(rows, func(row *Entry) time.Time { return row.CreatedAt }),
	}
}

func getTotalColumns(rows []DailyTotal) []any {
	return []any{
		database.NewUUIDArray(rows, func(row *DailyTotal) *uuid.UUID { return &row.BusinessID }),
		database.NewArray(rows, func(row *DailyTotal) time.Time { return row.Day }),
		database.NewUUIDArray(rows, func(row *DailyTotal) *uuid.UUID { return &row.CollectedBy }),
		database.NewArray(rows, func(row *DailyTotal) int64 { return row.AmountPaise }),
		database.NewArray(rows, func(row *DailyTotal) int64 { return row.PaymentCount }),
	}
}

func getWalletColumns(rows []Wallet) []any {
	businessIDs := database.NewUUIDArray(rows, func(row *Wallet) *uuid.UUID { return &row.BusinessID })
	return []any{
		businessIDs,
		database.NewArray(rows, func(row *Wallet) int64 { return row.BalancePaise }),
		database.NewArray(rows, func(row *Wallet) int64 { return row.HeldPaise }),
		database.NewArray(rows, func(row *Wallet) bool { return row.WithdrawalsPaused }),
		database.NewArray(rows, func(row *Wallet) int64 { return row.DayPaise }),
		database.NewArray(rows, func(row *Wallet) int64 { return row.DayCount }),
		database.NewArray(rows, func(row *Wallet) int64 { return row.Version }),
		database.NewArray(rows, func(row *Wallet) time.Time { return row.UpdatedAt }),
		businessIDs,
	}
}
