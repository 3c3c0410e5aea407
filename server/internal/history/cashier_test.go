package history_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

// twoDays has one payment just before midnight and one just after it.
type twoDays struct {
	env                  *testutil.Env
	owner, cashier       *testutil.User
	yesterdayID, todayID uuid.UUID
}

func startTwoDays(t *testing.T) twoDays {
	t.Helper()
	env, owner := testutil.StartWithMerchant(t)
	days := twoDays{env: env, owner: owner, cashier: env.InviteCashier(owner)}
	setMarchTime(env, 10, 23, 59)
	days.yesterdayID = env.PayNewRequest(days.cashier, payment{AmountPaise: 250_00, UPIRef: "700000004821", Note: "Tea"})
	setMarchTime(env, 11, 0, 10)
	days.todayID = env.PayNewRequest(days.cashier, payment{AmountPaise: 250_00, UPIRef: "800000004821", Note: "Tea"})
	return days
}

func TestCashierListsAndSearchesTodayOnly(t *testing.T) {
	days := startTwoDays(t)

	for _, query := range []string{"", "from=2026-03-01", "search=250", "search=4821", "search=tea"} {
		assert.Equal(t, []uuid.UUID{days.todayID}, listIDs(days.cashier, query), query)
	}
	assert.Empty(t, listIDs(days.cashier, "from=2026-03-10&to=2026-03-10"))
}

func TestCashierCannotPageIntoYesterdayWithTheOwnersCursor(t *testing.T) {
	days := startTwoDays(t)

	assert.Empty(t, getPage(days.cashier, "cursor="+*getPage(days.owner, "limit=1").NextCursor).Items)
	assert.Empty(t, getLedgerPage(days.cashier, "cursor="+*getLedgerPage(days.owner, "limit=1").NextCursor).Items)
}

func TestCashierGetsNoDetailOrReceiptOfYesterday(t *testing.T) {
	days := startTwoDays(t)
	path := "/transactions/" + days.yesterdayID.String()

	days.cashier.Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	days.cashier.Post(path+"/receipt", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	days.cashier.Get("/transactions/" + days.todayID.String()).RequireStatus(http.StatusOK)
}

func TestCashierLedgerEndsAtMidnight(t *testing.T) {
	days := startTwoDays(t)

	actual := getLedgerPage(days.cashier, "limit=1")

	require.Len(t, actual.Items, 1)
	assert.Equal(t, days.todayID, actual.Items[0].TransactionID)
	assert.Nil(t, actual.NextCursor)
}

func TestCashierTotalsCoverTodayWithoutCollectors(t *testing.T) {
	days := startTwoDays(t)

	actual := days.cashier.Get("/totals?from=2026-03-01")

	assert.JSONEq(t, `{"amountPaise": 25000, "count": 1, "collectors": [],
		"days": [{"date": "2026-03-11", "amountPaise": 25000, "count": 1}]}`, string(actual.Body))
}

func TestCashierSeesAWithdrawalWithoutItsDetails(t *testing.T) {
	days := startTwoDays(t)
	withdrawal := days.owner.Withdraw(days.env.AddBankAccount(days.owner), 100_00)
	days.env.ReportPayout(withdrawal.ID, "rejected")

	expected := getTransaction(days.owner, withdrawal.TransactionID)
	require.NotNil(t, expected.Payout)
	expected.Payout, expected.Reason = nil, nil

	assert.Equal(t, expected, getTransaction(days.cashier, withdrawal.TransactionID))
	assert.Equal(t, expected, getPage(days.cashier, "").Items[0])
}
