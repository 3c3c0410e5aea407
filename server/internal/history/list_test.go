package history_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

func TestNewBusinessHasAnEmptyList(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	assert.JSONEq(t, `{"items": [], "nextCursor": null}`, string(owner.Get("/transactions").Body))
}

func TestTransactionShowsItsRequestInListAndDetail(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	id := env.PayNewRequest(cashier, payment{AmountPaise: 250_00, Note: "Bill 4", UPIRef: "001234567890"})

	actual := getTransaction(owner, id)

	assert.Equal(t, new("001234567890"), actual.UPIRef)
	assert.Equal(t, "Bill 4", actual.Note)
	require.NotNil(t, actual.Request)
	assert.Equal(t, cashier.Username, actual.Request.CollectedBy)
	assert.Equal(t, new(int64(250_00)), actual.Request.AmountPaise)
	assert.Equal(t, []api.Transaction{actual}, getPage(owner, "").Items)
}

func TestEveryTypeAndStatusFilterEqualsTheFilteredFullList(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	accountID := env.AddBankAccount(owner)
	for _, status := range []api.WithdrawalUpdateStatus{"paid", "processing", "rejected", "reversed"} {
		env.PayNewRequest(owner, payment{AmountPaise: 500_00, FeePaise: 59})
		env.PayNewRequest(owner, payment{Status: "failed"})
		env.ReportPayout(owner.Withdraw(accountID, 100_00).ID, status)
	}
	all := getPage(owner, "").Items
	require.Len(t, all, 17)

	for _, transactionType := range []api.TransactionType{"", "collection", "withdrawal", "reversal", "fee"} {
		for _, status := range []api.TransactionStatus{"", "pending", "success", "failed"} {
			query := "limit=2"
			if transactionType != "" {
				query += "&type=" + string(transactionType)
			}
			if status != "" {
				query += "&status=" + string(status)
			}
			var expected []uuid.UUID
			for _, item := range all {
				if (transactionType == "" || item.Type == transactionType) && (status == "" || item.Status == status) {
					expected = append(expected, item.ID)
				}
			}
			assert.Equal(t, expected, listIDs(owner, query), query)
		}
	}
}

func TestDateFiltersAreInclusiveKolkataDays(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	setMarchTime(env, 10, 23, 59)
	tenth := env.Pay(owner, 100)
	setMarchTime(env, 11, 0, 10)
	eleventh := env.Pay(owner, 100)

	assert.Equal(t, []uuid.UUID{tenth}, listIDs(owner, "to=2026-03-10"))
	assert.Equal(t, []uuid.UUID{eleventh}, listIDs(owner, "from=2026-03-11&to=2026-03-11"))
	assert.Equal(t, []uuid.UUID{eleventh, tenth}, listIDs(owner, "from=0001-01-01&to=9999-12-31"))
}

func TestPagingWhilePaymentsArriveNeitherSkipsNorRepeats(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	var expected []uuid.UUID
	for range 10 {
		expected = append(expected, env.Pay(owner, 100))
	}
	slices.Reverse(expected)

	var actual []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := getPage(owner, "limit=3&cursor="+*cursor)
		for _, item := range page.Items {
			actual = append(actual, item.ID)
		}
		cursor = page.NextCursor
		env.Pay(owner, 100)
	}

	assert.Equal(t, expected, actual)
}

func TestPagingKeepsRowsWithEqualTimestamps(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	insertPayments(env, owner, 9, "CASE WHEN number % 2 = 0 THEN 'Table 1' ELSE '' END")
	env.ExecuteSQL("UPDATE transactions SET created_at = ?", testutil.StartTime)
	expected := listIDs(owner, "")
	require.Len(t, expected, 9)

	assert.Equal(t, expected, listIDs(owner, "limit=2"))
	assert.Equal(t, expected, listIDs(owner, "limit=2&search=1"))
}

func TestInvalidParametersNameTheirField(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	for _, path := range []string{"/transactions", "/totals", "/statement"} {
		owner.Get(path+"?from=2026-03-11&to=2026-03-10").RequireFieldError("to", api.FieldErrorCodeDateRangeReversed)
	}
	for _, path := range []string{"/transactions", "/ledger"} {
		owner.Get(path+"?cursor=abc").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
	}
	owner.Get("/transactions?type=refund").RequireFieldError("type", api.FieldErrorCodeInvalid)
	owner.Get("/transactions?search=%00").RequireFieldError("search", api.FieldErrorCodeInvalid)
	owner.Get("/transactions?search=%FF").RequireFieldError("search", api.FieldErrorCodeInvalid)
}

func TestAnotherBusinessSeesNothing(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := env.PayNewRequest(owner, payment{AmountPaise: 4821_00, Note: "Bill 4821", UPIRef: "600000004821"})
	stranger := env.RegisterMerchant()

	stranger.Get("/transactions/"+id.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	stranger.Post("/transactions/"+id.String()+"/receipt", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, listIDs(stranger, ""))
	assert.Empty(t, searchIDs(stranger, "4821"))
	assert.Empty(t, getLedgerPage(stranger, "").Items)
	assert.Zero(t, getTotals(stranger, "").Count)
}

func TestLedgerIsPagedWithARunningBalance(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 100_00)
	env.PayNewRequest(owner, payment{AmountPaise: 50_00, FeePaise: 59})

	first := getLedgerPage(owner, "limit=2")
	second := getLedgerPage(owner, "limit=2&cursor="+*first.NextCursor)

	var actual [][]any
	for _, entry := range append(first.Items, second.Items...) {
		actual = append(actual, []any{string(entry.Type), string(entry.Direction), int(entry.AmountPaise), int(entry.BalancePaise)})
	}
	expected := [][]any{{"fee", "debit", 59, 149_41}, {"collection", "credit", 50_00, 150_00}, {"collection", "credit", 100_00, 100_00}}
	assert.Equal(t, expected, actual)
	assert.Nil(t, second.NextCursor)
}
