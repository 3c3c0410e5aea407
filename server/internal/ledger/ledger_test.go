package ledger_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/ledger"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

// commitUnit runs change on the locked wallet of owner and returns the events.
func commitUnit(env *testutil.Env, owner *testutil.User, change func(*ledger.Unit)) (events []live.Event, err error) {
	err = env.DB.Transaction(func(tx *gorm.DB) error {
		unit, err := ledger.LockWallets(tx, env.Clock, owner.BusinessID)
		if err != nil {
			return err
		}
		change(unit)
		events = unit.GetEvents()
		return unit.Write()
	})
	return events, err
}

// startWithHold returns a wallet of ₹500 with a pending withdrawal of ₹300.
func startWithHold(t *testing.T) (env *testutil.Env, owner *testutil.User, pending ledger.Transaction) {
	t.Helper()
	env, owner = testutil.StartWithMerchant(t)
	env.Pay(owner, 50000)
	_, err := commitUnit(env, owner, func(unit *ledger.Unit) {
		unit.HoldAmount(owner.BusinessID, 30000)
		pending = unit.RecordTransaction(ledger.Transaction{
			BusinessID: owner.BusinessID, WithdrawalID: new(uuid.New()), AmountPaise: 30000,
			Type: api.TransactionTypeWithdrawal, Status: api.TransactionStatusPending,
		})
	})
	require.NoError(t, err)
	return env, owner, pending
}

func TestNewWalletIsEmpty(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	actual := owner.GetWallet()

	assert.Equal(t, api.Wallet{BusinessID: owner.BusinessID, Today: api.DayTotal{Date: actual.Today.Date}, UpdatedAt: actual.UpdatedAt}, actual)
}

func TestTodayIsEmptyAfterMidnightWithoutAChange(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 25000)

	env.Clock.Advance(12 * time.Hour)

	actual := owner.GetWallet().Today
	assert.Equal(t, "2026-03-11", actual.Date.String())
	assert.Zero(t, actual.AmountPaise)
}

func TestHoldReducesOnlyTheAvailableAmount(t *testing.T) {
	env, owner, _ := startWithHold(t)

	actual := owner.GetWallet()

	assert.EqualValues(t, 50000, actual.BalancePaise)
	assert.EqualValues(t, 20000, actual.AvailablePaise)
	env.AssertLedgerConsistent()
}

func TestPendingTransactionIsSettledOnlyOnce(t *testing.T) {
	env, owner, pending := startWithHold(t)
	_, err := commitUnit(env, owner, func(unit *ledger.Unit) {
		unit.ReleaseAmount(owner.BusinessID, pending.AmountPaise)
		unit.SettleTransaction(pending)
	})
	require.NoError(t, err)

	_, err = commitUnit(env, owner, func(unit *ledger.Unit) { unit.FailTransaction(pending, nil) })

	require.ErrorContains(t, err, "is not pending")
	assert.EqualValues(t, 20000, owner.GetWallet().BalancePaise)
	env.AssertLedgerConsistent()
}

func TestCashierEventOmitsWithdrawalDetails(t *testing.T) {
	env, owner, pending := startWithHold(t)
	pending.Payout = &api.TransactionPayout{AccountLast4: "4417"}

	events, err := commitUnit(env, owner, func(unit *ledger.Unit) { unit.FailTransaction(pending, new("Account closed")) })

	require.NoError(t, err)
	require.Equal(t, []live.Audience{live.OwnerOnly, live.CashiersOnly}, []live.Audience{events[0].Audience, events[1].Audience})
	assert.Nil(t, events[1].Data.(api.Transaction).Payout)
	assert.Nil(t, events[1].Data.(api.Transaction).Reason)
}

func TestEventOfYesterdaysTransactionIsForTheOwnerOnly(t *testing.T) {
	env, owner, pending := startWithHold(t)
	env.Clock.Advance(24 * time.Hour)

	events, err := commitUnit(env, owner, func(unit *ledger.Unit) { unit.SettleTransaction(pending) })

	require.NoError(t, err)
	require.Len(t, events, 2)
	assert.Equal(t, live.OwnerOnly, events[0].Audience)
	assert.Equal(t, live.WalletUpdated, events[1].Type)
}

func TestTimeOrderEqualsLedgerOrderWhenTheClockGoesBack(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	expected := []uuid.UUID{env.Pay(owner, 100)}
	env.Clock.Advance(-time.Minute)
	expected = append(expected, env.Pay(owner, 200), env.Pay(owner, 300))

	var actual []uuid.UUID
	require.NoError(t, env.DB.Model(&ledger.Transaction{}).Order("created_at, id DESC").Pluck("id", &actual).Error)

	assert.Equal(t, expected, actual)
}

func TestLockingAMissingWalletFails(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	_, err := ledger.LockWallets(env.DB, env.Clock, uuid.New())

	assert.ErrorIs(t, err, gorm.ErrRecordNotFound)
}

func TestDatabaseRefusesToRewriteHistory(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 25000)

	for statement, expected := range map[string]string{
		"UPDATE ledger_entries SET amount_paise = 1": "ledger_entries_append_only",
		"TRUNCATE ledger_entries":                    "ledger_entries_append_only",
		"DELETE FROM ledger_entries":                 "ledger_entries_retained",
		"DELETE FROM transactions":                   "transactions_retained",
		"UPDATE transactions SET amount_paise = 1":   "transactions_amount_immutable",
		"UPDATE transactions SET status = 'failed'":  "transactions_status_final",
		"UPDATE wallets SET held_paise = -1":         "wallets_held_paise_check",
		`INSERT INTO transactions (id, business_id, type, direction, amount_paise, status, upi_ref, created_at)
		SELECT gen_random_uuid(), business_id, type, direction, 1, status, upi_ref, now() FROM transactions`: "transactions_one_per_reference",
	} {
		assert.ErrorContains(t, env.DB.Exec(statement).Error, expected)
	}
}

func TestPurgeDeletesOnlyTheRowsOfTheDeletedBusiness(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 25000)
	env.Pay(env.RegisterMerchant(), 100)
	env.ExecuteSQL("UPDATE businesses SET deleted_at = now() WHERE id = ?", owner.BusinessID)

	require.NoError(t, env.DB.Transaction(func(tx *gorm.DB) error { return ledger.PurgeWallet(tx, owner.BusinessID) }))

	for _, table := range []string{"wallets", "transactions", "ledger_entries", "daily_totals"} {
		assert.Equal(t, 1, env.CountRows(table, "true"), table)
	}
	env.AssertLedgerConsistent()
}

func TestVerificationReportsEachKindOfCorruption(t *testing.T) {
	for statement, expected := range map[string]string{
		"UPDATE wallets SET balance_paise = 1":        "balance_paise is 1, but successful transactions sum to 25000",
		"DELETE FROM wallets":                         "balance_paise is missing",
		"UPDATE wallets SET held_paise = 1":           "held_paise is 1, but pending withdrawals sum to 0",
		"UPDATE wallets SET day_paise = 1":            "day_paise is 1, but the daily total is 25000",
		"DELETE FROM ledger_entries":                  "does not match its ledger entry",
		"UPDATE ledger_entries SET balance_paise = 1": "has balance_paise 1, expected 25000",
		"UPDATE daily_totals SET amount_paise = 1":    "daily total of 2026-03-10 is 1, but collections sum to 25000",
	} {
		t.Run(statement, func(t *testing.T) {
			env, owner := testutil.StartWithMerchant(t)
			env.Pay(owner, 25000)
			env.ExecuteSQL("ALTER TABLE ledger_entries DISABLE TRIGGER USER")
			env.ExecuteSQL(statement)

			report, err := env.App.Services.Ledger.VerifyWallets(t.Context())

			require.NoError(t, err)
			require.NotEmpty(t, report.Mismatches)
			assert.Equal(t, owner.BusinessID, report.Mismatches[0].BusinessID)
			assert.Contains(t, report.Mismatches[0].Description, expected)
		})
	}
}
