package deletion_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/deletion"
	"bohni/server/internal/notice"
	"bohni/server/internal/review"
	"bohni/server/internal/testutil"
	"bohni/server/internal/ticket"
)

// retentionEnd is five years after the test clock's start.
var retentionEnd = testutil.StartTime.AddDate(5, 0, 0)

func runPurge(env *testutil.Env, now time.Time) {
	env.Clock.Set(now)
	env.RunJob(deletion.PurgeJobName)
}

// createRecords fills every domain's tables and leaves a balance of zero.
func createRecords(t *testing.T, env *testutil.Env, owner *testutil.User) {
	t.Helper()
	env.InviteCashier(owner).CreateCollection(10000)
	transactionID := env.Pay(owner, 50000)
	owner.Post("/transactions/"+transactionID.String()+"/receipt", nil).RequireStatus(http.StatusOK)
	reportPaid(env, requestWithdrawal(env, owner, 50000))
	body := testutil.Object{"subject": "Refund", "message": "Please help", "transactionId": transactionID, "attachmentId": owner.UploadImage()}
	created := testutil.Decode[api.SupportTicket](owner.Post("/tickets", body), http.StatusCreated)
	owner.Post("/tickets/"+created.ID.String()+"/read", nil).RequireStatus(http.StatusNoContent)
}

// countRowsByTable reads the tables from the catalog, so that a table added
// later is covered too. It leaves out empty tables.
func countRowsByTable(t *testing.T, env *testutil.Env) map[string]int {
	t.Helper()
	for _, job := range []string{notice.DeliveryJobName, auth.CleanupJobName, ticket.CleanupJobName} {
		env.RunJob(job)
	}
	tables, err := env.DB.Migrator().GetTables()
	require.NoError(t, err)
	rowCounts := map[string]int{}
	for _, table := range tables {
		if rowCount := env.CountRows(table, "true"); rowCount > 0 && table != "goose_db_version" {
			rowCounts[table] = rowCount
		}
	}
	return rowCounts
}

func countAttachmentFiles(t *testing.T, env *testutil.Env) int {
	t.Helper()
	files, err := os.ReadDir(env.Variables["UPLOAD_DIRECTORY"])
	require.NoError(t, err)
	return len(files)
}

// startWithPurgedPayee returns an instance that has cached the VPA of a business
// that no longer exists.
func startWithPurgedPayee(t *testing.T) (*testutil.Env, *testutil.User) {
	t.Helper()
	env, owner := testutil.StartWithMerchant(t)
	env.ConfirmPayment(testutil.Object{"status": "failed", "payeeVpa": owner.VPA})
	deleteAccount(t, env, owner)
	runPurge(env, retentionEnd.Add(time.Second))
	require.Zero(t, env.CountRows("businesses", "true"))
	return env, owner
}

func TestRecordsAreKeptUntilTheRetentionDate(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	createRecords(t, env, owner)
	deleteAccount(t, env, owner)
	expected := countRowsByTable(t, env)

	runPurge(env, retentionEnd.Add(-time.Second))

	assert.Equal(t, expected, countRowsByTable(t, env))
	assert.Equal(t, 1, countAttachmentFiles(t, env))
}

func TestEveryRecordAndFileIsPurgedAfterTheRetentionDate(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	createRecords(t, env, owner)
	deleteAccount(t, env, owner)

	runPurge(env, retentionEnd.Add(time.Second))

	assert.Empty(t, countRowsByTable(t, env))
	assert.Zero(t, countAttachmentFiles(t, env))
}

func TestPaymentToAPurgedBusinessCreditsTheNextHolderOfItsVPA(t *testing.T) {
	env, formerHolder := startWithPurgedPayee(t)
	nextHolder := env.RegisterMerchant()
	env.VerifyVPA(nextHolder.BusinessID, formerHolder.VPA)

	env.ConfirmPayment(testutil.NewStaticPayment(formerHolder.VPA, 6000))

	assert.EqualValues(t, 6000, nextHolder.GetWallet().BalancePaise)
}

func TestPaymentWithoutReferenceToAPurgedBusinessGoesToReview(t *testing.T) {
	env, formerHolder := startWithPurgedPayee(t)

	outcome := env.ConfirmPayment(testutil.Object{"status": "success", "payeeVpa": formerHolder.VPA, "amountPaise": 6000})

	assert.Equal(t, api.ProviderOutcomePendingReview, outcome)
}

func TestPurgeLeavesOtherBusinesses(t *testing.T) {
	env, remainingOwner := testutil.StartWithMerchant(t)
	createRecords(t, env, remainingOwner)
	env.Clock.Advance(auth.SessionLifetime + time.Hour)
	expected := countRowsByTable(t, env)
	deletedOwner := env.RegisterMerchant()
	createRecords(t, env, deletedOwner)
	deleteAccount(t, env, deletedOwner)

	runPurge(env, retentionEnd.AddDate(1, 0, 0))

	assert.Equal(t, expected, countRowsByTable(t, env))
}

func TestBusinessWithABalanceIsNeverPurged(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 100)
	deleteAccount(t, env, owner)

	runPurge(env, retentionEnd.AddDate(20, 0, 0))

	assert.Equal(t, 1, env.CountRows("wallets", "balance_paise = 100"))
}

func TestBusinessWithAPendingReviewIsNotPurged(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 50000)
	withdrawal := requestWithdrawal(env, owner, 50000)
	reportPaid(env, withdrawal)
	env.ReportPayout(withdrawal.ID, api.WithdrawalUpdateStatusRejected).RequireStatus(http.StatusAccepted)
	deleteAccount(t, env, owner)

	runPurge(env, retentionEnd.AddDate(1, 0, 0))

	assert.Equal(t, 1, env.CountRows("businesses", "true"))
}

func TestMoneyThatMovesAfterDeletionRestartsTheRetentionPeriod(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 50000)
	withdrawal := requestWithdrawal(env, owner, 50000)
	deleteAccount(t, env, owner)
	env.Clock.Advance(48 * time.Hour)
	reportPaid(env, withdrawal)

	runPurge(env, retentionEnd.Add(47*time.Hour))
	assert.Equal(t, 1, env.CountRows("businesses", "true"))
	runPurge(env, retentionEnd.Add(49*time.Hour))
	assert.Zero(t, env.CountRows("businesses", "true"))
}

func TestDeletedCashiersIdentityIsErasedAfterTheRetentionDate(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	cashier.CreateCollection(10000)
	deleteAccount(t, env, cashier)

	runPurge(env, retentionEnd.Add(-time.Second))
	assert.Equal(t, 1, env.CountRows("users", "username = ? AND mobile = ?", cashier.Username, cashier.Mobile))
	runPurge(env, retentionEnd.Add(time.Second))
	assert.Zero(t, env.CountRows("users", "username = ? OR mobile = ?", cashier.Username, cashier.Mobile))
}

func TestPurgeOnALeapDayKeepsTheRecordsOfTheFirstOfMarch(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Clock.Set(time.Date(2027, time.March, 1, 6, 0, 0, 0, time.UTC))
	deleteAccount(t, env, owner)

	runPurge(env, time.Date(2032, time.February, 29, 12, 0, 0, 0, time.UTC))

	assert.Equal(t, 1, env.CountRows("businesses", "true"))
}

func TestReviewFiledDuringThePurgeKeepsItsBusiness(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	deleteAccount(t, env, owner)
	env.Clock.Set(retentionEnd.Add(time.Second))
	filing := env.DB.Begin()
	defer filing.Rollback()
	_, err := review.FileItem(filing, review.Item{Kind: review.KindConfirmation, BusinessID: &owner.BusinessID, Payload: "{}"})
	require.NoError(t, err)

	purged := make(chan error, 1)
	go func() { purged <- env.App.Deletion.PurgeExpired(t.Context()) }()
	testutil.WaitUntil(t, "the purge waits for the review", func() bool {
		return env.CountRows("pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'") == 1
	})
	require.NoError(t, filing.Commit().Error)

	require.NoError(t, <-purged)
	assert.Equal(t, 1, env.CountRows("reviews", "status = 'pending_review'"))
}

func TestSettledReviewWithoutABusinessIsPurgedAfterTheRetentionDate(t *testing.T) {
	env, _ := testutil.StartWithMerchant(t)
	env.ConfirmPayment(testutil.NewStaticPayment("stranger@okbank", 6000))
	items, err := review.ListPendingItems(t.Context(), env.DB)
	require.NoError(t, err)
	require.NoError(t, env.App.NewReviewService().DismissItem(t.Context(), items[0], "Refunded"))

	runPurge(env, retentionEnd.Add(-time.Second))
	assert.Equal(t, 1, env.CountRows("reviews", "true"))
	runPurge(env, retentionEnd.Add(time.Second))
	assert.Zero(t, env.CountRows("reviews", "true"))
}

func TestPendingReviewWithoutABusinessIsNeverPurged(t *testing.T) {
	env, _ := testutil.StartWithMerchant(t)
	env.ConfirmPayment(testutil.NewStaticPayment("stranger@okbank", 6000))

	runPurge(env, retentionEnd.AddDate(20, 0, 0))

	assert.Equal(t, 1, env.CountRows("reviews", "true"))
}
