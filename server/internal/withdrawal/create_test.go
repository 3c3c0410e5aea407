package withdrawal_test

import (
	"math"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

// countParallelStatuses sends 20 requests at once and counts their statuses.
func countParallelStatuses(sendRequest func() *testutil.Response) map[int]int {
	statuses := make([]int, 20)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = sendRequest().Status })
	}
	requests.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func TestWithdrawalHoldsTheAmountWithAPendingDebit(t *testing.T) {
	owner := startMerchant(t)

	actual := owner.Withdraw(owner.accountID, 300_00)

	assert.Equal(t, api.WithdrawalStatusRequested, actual.Status)
	assert.Equal(t, amounts{500_00, 300_00}, owner.getAmounts())
	debits := owner.listTransactions("type=withdrawal&status=pending")
	require.Len(t, debits, 1)
	assert.Equal(t, actual.TransactionID, debits[0].ID)
	assert.Equal(t, &api.TransactionPayout{WithdrawalID: actual.ID, IFSC: "HDFC0000053", AccountLast4: actual.AccountLast4}, debits[0].Payout)
}

func TestWithdrawalEchoesItsRequestID(t *testing.T) {
	owner := startMerchant(t)
	request := testutil.NewWithdrawalRequest(owner.accountID, 100_00)

	actual := testutil.Decode[api.Withdrawal](owner.Post("/withdrawals", request), http.StatusOK)

	assert.Equal(t, request.RequestID, actual.RequestID)
}

func TestAmountBelowTheMinimumIsRefused(t *testing.T) {
	owner := startMerchant(t)

	for _, amountPaise := range []int64{99_99, 0, -100_00} {
		owner.postWithdrawal(amountPaise).RequireFieldError("amountPaise", api.FieldErrorCodeWithdrawalAmountTooSmall)
	}
	owner.postWithdrawal(100_00).RequireStatus(http.StatusOK)
}

func TestAmountAboveTheAvailableBalanceIsRefused(t *testing.T) {
	owner := startMerchant(t)
	owner.Withdraw(owner.accountID, 300_00)

	for _, amountPaise := range []int64{200_01, 600_00, math.MaxInt64} {
		owner.postWithdrawal(amountPaise).RequireFieldError("amountPaise", api.FieldErrorCodeInsufficientBalance)
	}
	owner.postWithdrawal(200_00).RequireStatus(http.StatusOK)
}

func TestParallelWithdrawalsLeaveExactlyOneHold(t *testing.T) {
	owner := startMerchant(t)

	actual := countParallelStatuses(func() *testutil.Response { return owner.postWithdrawal(300_00) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 19}, actual)
	assert.Equal(t, amounts{500_00, 300_00}, owner.getAmounts())
}

func TestParallelRepeatsOfOneRequestWithdrawOnce(t *testing.T) {
	owner := startMerchant(t)
	request := testutil.NewWithdrawalRequest(owner.accountID, 100_00)

	actual := countParallelStatuses(func() *testutil.Response { return owner.Post("/withdrawals", request) })

	assert.Equal(t, map[int]int{http.StatusOK: 20}, actual)
	assert.Equal(t, amounts{500_00, 100_00}, owner.getAmounts())
}

func TestRepeatReturnsTheOriginalEvenWhenANewWithdrawalWouldBeRefused(t *testing.T) {
	owner := startMerchant(t)
	request := testutil.NewWithdrawalRequest(owner.accountID, 500_00)
	expected := testutil.Decode[api.Withdrawal](owner.Post("/withdrawals", request), http.StatusOK)
	owner.Delete("/bank-accounts/" + owner.accountID.String()).RequireStatus(http.StatusNoContent)

	request.RequestID = uuid.MustParse(request.RequestID).String()
	actual := testutil.Decode[api.Withdrawal](owner.Post("/withdrawals", request), http.StatusOK)

	assert.Equal(t, expected, actual)
}

func TestRequestIDWithOtherContentIsAConflict(t *testing.T) {
	owner := startMerchant(t)
	original := testutil.NewWithdrawalRequest(owner.accountID, 100_00)
	owner.Post("/withdrawals", original).RequireStatus(http.StatusOK)
	otherAmount, otherAccount := original, original
	otherAmount.AmountPaise++
	otherAccount.BankAccountID = owner.env.AddBankAccount(owner.User)

	owner.Post("/withdrawals", otherAmount).RequireError(http.StatusConflict, api.ErrorCodeRequestConflict)
	owner.Post("/withdrawals", otherAccount).RequireError(http.StatusConflict, api.ErrorCodeRequestConflict)
	newMerchant(owner.env).Post("/withdrawals", original).RequireError(http.StatusConflict, api.ErrorCodeRequestConflict)
}

func TestWrongPINHoldsNothing(t *testing.T) {
	owner := startMerchant(t)
	request := testutil.NewWithdrawalRequest(owner.accountID, 300_00)
	request.PIN = "1357"

	owner.Post("/withdrawals", request).RequireFieldError("pin", api.FieldErrorCodeWrongPIN)

	assert.Equal(t, amounts{500_00, 0}, owner.getAmounts())
}

func TestUnverifiedAccountIsRefused(t *testing.T) {
	owner := startMerchant(t)

	for _, status := range []string{"verifying", "failed"} {
		owner.env.ExecuteSQL("UPDATE bank_accounts SET status = ?", status)
		owner.postWithdrawal(300_00).RequireFieldError("bankAccountId", api.FieldErrorCodeAccountNotVerified)
	}
}

func TestRemovedAccountIsNotFound(t *testing.T) {
	owner := startMerchant(t)
	owner.Delete("/bank-accounts/" + owner.accountID.String()).RequireStatus(http.StatusNoContent)

	owner.postWithdrawal(300_00).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAnotherBusinessCannotReachAccountOrWithdrawal(t *testing.T) {
	owner := startMerchant(t)
	id := owner.withdrawAndReport()
	stranger := newMerchant(owner.env)

	stranger.Post("/withdrawals", testutil.NewWithdrawalRequest(owner.accountID, 100_00)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	stranger.Get("/withdrawals/"+id.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, testutil.Decode[api.WithdrawalList](stranger.Get("/withdrawals"), http.StatusOK).Items)
}

func TestCashierIsRefusedOnEveryRoute(t *testing.T) {
	owner := startMerchant(t)
	id := owner.withdrawAndReport()
	cashier := owner.env.InviteCashier(owner.User)

	cashier.Post("/withdrawals", testutil.NewWithdrawalRequest(owner.accountID, 100_00)).RequireError(http.StatusForbidden, api.ErrorCodeOwnerOnly)
	cashier.Get("/withdrawals").RequireError(http.StatusForbidden, api.ErrorCodeOwnerOnly)
	cashier.Get("/withdrawals/"+id.String()).RequireError(http.StatusForbidden, api.ErrorCodeOwnerOnly)
}

func TestSuspendedBusinessCannotWithdraw(t *testing.T) {
	owner := startMerchant(t)
	owner.env.Suspend(owner.User)

	owner.postWithdrawal(300_00).RequireError(http.StatusForbidden, api.ErrorCodeBusinessSuspended)
}

func TestListIsPagedNewestFirstAndKeepsRemovedAccountDetails(t *testing.T) {
	owner := startMerchant(t)
	older, newer := owner.Withdraw(owner.accountID, 100_00), owner.Withdraw(owner.accountID, 200_00)
	owner.Delete("/bank-accounts/" + owner.accountID.String()).RequireStatus(http.StatusNoContent)

	first := testutil.Decode[api.WithdrawalList](owner.Get("/withdrawals?limit=1"), http.StatusOK)
	second := testutil.Decode[api.WithdrawalList](owner.Get("/withdrawals?limit=1&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, []api.Withdrawal{newer}, first.Items)
	assert.Equal(t, api.WithdrawalList{Items: []api.Withdrawal{older}}, second)
}
