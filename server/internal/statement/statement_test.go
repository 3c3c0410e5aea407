package statement_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

func TestStatementListsEachEntryBetweenItsBalances(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 100_00)
	env.Clock.Advance(24 * time.Hour)
	env.PayNewRequest(owner, testutil.RequestPayment{AmountPaise: 250_50, FeePaise: 59, UPIRef: "001234567890"})
	env.PayNewRequest(owner, testutil.RequestPayment{Status: "failed"})
	env.ReportPayout(owner.Withdraw(env.AddBankAccount(owner), 300_00).ID, "reversed")
	env.Clock.Advance(24 * time.Hour)
	env.Pay(owner, 7_00)

	actual := downloadRows(t, owner, "from=2026-03-11&to=2026-03-11")

	assert.Equal(t,
		[]string{"Opening balance", "Payment received", "Fee", "Withdrawal to bank", "Withdrawal returned by bank", "Closing balance"},
		getColumn(actual, detailsColumn))
	assert.Equal(t, []string{"", `="001234567890"`, `="001234567890"`, `="0012345"`, `="0012345"`, ""}, getColumn(actual, referenceColumn))
	assert.Equal(t, []string{"", "250.50", "", "", "300.00", ""}, getColumn(actual, creditColumn))
	assert.Equal(t, []string{"", "", "0.59", "300.00", "", ""}, getColumn(actual, debitColumn))
	assert.Equal(t, []string{"100.00", "350.50", "349.91", "49.91", "349.91", "349.91"}, getColumn(actual, balanceColumn))
}

func TestPaymentRowShowsKolkataTimePayerAndCollector(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Clock.Set(time.Date(2026, time.March, 10, 18, 40, 0, 0, time.UTC))
	env.PayNewRequest(owner, testutil.RequestPayment{})

	actual := downloadRows(t, owner, "")[1]

	assert.Equal(t, "2026-03-11", actual[dateColumn])
	assert.Equal(t, "00:10:00", actual[timeColumn])
	assert.Contains(t, actual[payerColumn], "@okbank")
	assert.Equal(t, `="`+owner.Username+`"`, actual[collectorColumn])
}

func TestNotesThatASpreadsheetWouldInterpretAreStringConstants(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cases := [][2]string{
		{"Tea and samosa", "Tea and samosa"},
		{"दो चाय", "दो चाय"},
		{"=1+1", `="=1+1"`},
		{"@SUM(A1)", `="@SUM(A1)"`},
		{"007", `="007"`},
		{"Mar 5", `="Mar 5"`},
		{"True", `="True"`},
		{`a;="b", c`, `="a;=""b"", c"`},
	}
	for _, current := range cases {
		env.PayNewRequest(owner, testutil.RequestPayment{Note: current[0]})
	}

	actual := getColumn(downloadRows(t, owner, "")[1:], noteColumn)

	for index, current := range cases {
		assert.Equal(t, current[1], actual[index])
	}
}

func TestHindiStatementTranslatesItsFixedText(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 100)

	actual := downloadRows(t, owner, "language=hi")

	assert.Equal(t, []string{"शुरुआती बैलेंस", "पेमेंट मिला", "आखिरी बैलेंस"}, getColumn(actual, detailsColumn))
}

func TestBalancesReconcileForAnyRange(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	insertEntries(env, owner, 50*24)
	cases := []struct {
		query                            string
		expectedOpening, expectedClosing int
	}{
		{"", 0, 1200},
		{"to=2025-12-31", 0, 0},
		{"from=0001-01-01&to=2026-01-01", 0, 24},
		{"from=2026-01-02&to=2026-01-31", 24, 744},
		{"from=2026-02-19", 1176, 1200},
		{"from=2026-02-20&to=9999-12-31", 1200, 1200},
	}

	for _, current := range cases {
		actual := getColumn(downloadRows(t, owner, current.query), balanceColumn)

		require.Len(t, actual, current.expectedClosing-current.expectedOpening+2, current.query)
		assert.Equal(t, fmt.Sprintf("%d.00", current.expectedOpening), actual[0], current.query)
		assert.Equal(t, fmt.Sprintf("%d.00", current.expectedClosing), actual[len(actual)-1], current.query)
	}
}

func TestNegativeBalanceBelowOneRupeeKeepsItsSign(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.PayNewRequest(owner, testutil.RequestPayment{AmountPaise: 1_00, FeePaise: 1_05})

	assert.Equal(t, []string{"0.00", "1.00", "-0.05", "-0.05"}, getColumn(downloadRows(t, owner, ""), balanceColumn))
}

func TestStatementOmitsOtherBusinesses(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(env.RegisterMerchant(), 100)

	assert.Equal(t, []string{"0.00", "0.00"}, getColumn(downloadRows(t, owner, ""), balanceColumn))
}

func TestFileNameStatesTheRange(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	actual := owner.Get("/statement?from=2026-03-01").Header.Get("Content-Disposition")

	assert.Equal(t, "attachment; filename=bohni-statement-2026-03-01-to-2026-03-10.csv", actual)
}

func TestCashierCannotExport(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	env.InviteCashier(owner).Get("/statement").RequireError(http.StatusForbidden, api.ErrorCodeOwnerOnly)
}
