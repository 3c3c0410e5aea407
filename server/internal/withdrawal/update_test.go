package withdrawal_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

func TestUpdatesInAnyOrder(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	cases := []struct {
		updates             string
		expectedLastOutcome api.ProviderOutcome
		expectedStatus      api.WithdrawalStatus
		expectedAmounts     amounts
	}{
		{"processing", "applied", "processing", amounts{500_00, 300_00}},
		{"paid", "applied", "paid", amounts{200_00, 0}},
		{"rejected", "applied", "rejected", amounts{500_00, 0}},
		{"reversed", "applied", "reversed", amounts{500_00, 0}},
		{"processing processing", "ignored", "processing", amounts{500_00, 300_00}},
		{"processing paid", "applied", "paid", amounts{200_00, 0}},
		{"processing rejected", "applied", "rejected", amounts{500_00, 0}},
		{"processing reversed", "applied", "reversed", amounts{500_00, 0}},
		{"paid processing", "ignored", "paid", amounts{200_00, 0}},
		{"paid paid", "ignored", "paid", amounts{200_00, 0}},
		{"paid rejected", "pending_review", "paid", amounts{200_00, 0}},
		{"paid reversed", "applied", "reversed", amounts{500_00, 0}},
		{"rejected processing", "ignored", "rejected", amounts{500_00, 0}},
		{"rejected paid", "pending_review", "rejected", amounts{500_00, 0}},
		{"rejected rejected", "ignored", "rejected", amounts{500_00, 0}},
		{"rejected reversed", "applied", "reversed", amounts{500_00, 0}},
		{"reversed processing", "ignored", "reversed", amounts{500_00, 0}},
		{"reversed paid", "ignored", "reversed", amounts{500_00, 0}},
		{"reversed rejected", "ignored", "reversed", amounts{500_00, 0}},
		{"reversed reversed", "ignored", "reversed", amounts{500_00, 0}},
	}
	for _, current := range cases {
		t.Run(current.updates, func(t *testing.T) {
			owner := newMerchant(env.ForTest(t))
			id := owner.withdrawAndReport()

			var response *testutil.Response
			for status := range strings.FieldsSeq(current.updates) {
				response = owner.env.ReportPayout(id, api.WithdrawalUpdateStatus(status))
			}

			expectedHTTPStatus := http.StatusOK
			if current.expectedLastOutcome == api.ProviderOutcomePendingReview {
				expectedHTTPStatus = http.StatusAccepted
			}
			assert.Equal(t, current.expectedLastOutcome, testutil.Decode[api.ProviderResult](response, expectedHTTPStatus).Outcome)
			assert.Equal(t, current.expectedStatus, owner.getWithdrawal(id).Status)
			assert.Equal(t, current.expectedAmounts, owner.getAmounts())
		})
	}
}

func TestPaidWithdrawalShowsItsBankReferenceAndNoReason(t *testing.T) {
	owner := startMerchant(t)

	actual := owner.getWithdrawal(owner.withdrawAndReport("paid"))

	assert.Equal(t, new("0012345"), actual.BankRef)
	assert.Nil(t, actual.Reason)
}

func TestRejectionFailsTheDebitAndShowsTheReason(t *testing.T) {
	owner := startMerchant(t)

	id := owner.withdrawAndReport("rejected")

	assert.Equal(t, new("Account closed"), owner.getWithdrawal(id).Reason)
	debits := owner.listTransactions("type=withdrawal&status=failed")
	require.Len(t, debits, 1)
	assert.Equal(t, new("Account closed"), debits[0].Reason)
}

func TestReversedBeforePaidWritesTheDebitAndTheReversal(t *testing.T) {
	owner := startMerchant(t)

	owner.withdrawAndReport("reversed")

	actual := testutil.Decode[api.LedgerEntryList](owner.Get("/ledger"), http.StatusOK).Items
	require.Len(t, actual, 3)
	assert.Equal(t, []api.TransactionType{"reversal", "withdrawal"}, []api.TransactionType{actual[0].Type, actual[1].Type})
	assert.Equal(t, []int64{500_00, 200_00}, []int64{actual[0].BalancePaise, actual[1].BalancePaise})
	assert.Equal(t, new("Account closed"), owner.listTransactions("type=reversal")[0].Reason)
}

func TestParallelCopiesOfAReversalCreditOnce(t *testing.T) {
	owner := startMerchant(t)
	id := owner.withdrawAndReport("paid")

	actual := countParallelStatuses(func() *testutil.Response { return owner.env.ReportPayout(id, "reversed") })

	assert.Equal(t, map[int]int{http.StatusOK: 20}, actual)
	assert.Equal(t, amounts{500_00, 0}, owner.getAmounts())
}

func TestOpenWithdrawalOfASuspendedBusinessCompletes(t *testing.T) {
	owner := startMerchant(t)
	id := owner.withdrawAndReport()
	owner.env.Suspend(owner.User)

	owner.env.ReportPayout(id, "paid").RequireStatus(http.StatusOK)

	assert.Equal(t, amounts{200_00, 0}, owner.getAmounts())
}

func TestUpdateOfUnknownWithdrawalIsNotFound(t *testing.T) {
	owner := startMerchant(t)

	owner.env.ReportPayout(uuid.New(), "paid").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOwnerReceivesEachStatusAsAnEvent(t *testing.T) {
	owner := startMerchant(t)
	socket := owner.OpenSocket()

	id := owner.withdrawAndReport("paid")

	assert.Equal(t, api.WithdrawalStatusRequested, testutil.ReadEvent[api.Withdrawal](socket, live.WithdrawalUpdated).Status)
	assert.Equal(t, owner.listTransactions("type=withdrawal")[0], testutil.ReadEvent[api.Transaction](socket, live.TransactionUpdated))
	assert.EqualValues(t, 200_00, testutil.ReadEvent[api.Wallet](socket, live.WalletUpdated).BalancePaise)
	assert.Equal(t, owner.getWithdrawal(id), testutil.ReadEvent[api.Withdrawal](socket, live.WithdrawalUpdated))
}

func TestCashierEventsHoldNoWithdrawalDetails(t *testing.T) {
	owner := startMerchant(t)
	socket := owner.env.InviteCashier(owner.User).OpenSocket()

	id := owner.withdrawAndReport("reversed")

	events := owner.env.DrainEvents(socket, owner.BusinessID)
	require.NotEmpty(t, events)
	for _, event := range events {
		for _, detail := range []string{id.String(), "HDFC0000053", "Account closed"} {
			assert.NotContains(t, string(event.Data), detail)
		}
	}
}
