package main

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/review"
	"bohni/server/internal/testutil"
)

func getPendingReviewID(t *testing.T, env *testutil.Env) string {
	t.Helper()
	items, err := review.ListPendingItems(t.Context(), env.DB)
	require.NoError(t, err)
	require.Len(t, items, 1)
	return items[0].ID.String()
}

func filePayment(t *testing.T, env *testutil.Env, body testutil.Object) (reviewID string) {
	t.Helper()
	require.Equal(t, api.ProviderOutcomePendingReview, env.ConfirmPayment(body))
	return getPendingReviewID(t, env)
}

// fileWithdrawal withdraws ₹300 of ₹500 and reports each of statuses for it.
func fileWithdrawal(t *testing.T, env *testutil.Env, owner *testutil.User, statuses ...string) (reviewID string) {
	t.Helper()
	env.Pay(owner, 50000)
	response := owner.Post("/withdrawals", testutil.Object{
		"requestId": testutil.NewRequestID(), "bankAccountId": env.AddBankAccount(owner), "amountPaise": 30000, "pin": testutil.PIN,
	})
	id := testutil.Decode[api.Withdrawal](response, http.StatusOK).ID
	for _, status := range statuses {
		env.PostAsProvider("/internal/withdrawal-updates", testutil.Object{"withdrawalId": id, "status": status})
	}
	return getPendingReviewID(t, env)
}

func TestReviewListShowsAPendingItem(t *testing.T) {
	env, _ := startWithExportedOwner(t)
	id := filePayment(t, env, testutil.NewStaticPayment("unknown@okbank", 6000))

	actual, err := runCommand(t, "review", "list")

	require.NoError(t, err)
	assert.Regexp(t, id+`.* confirmation +unknown_business +- +6000 +1 .*unknown@okbank`, actual)
}

func TestReviewCreditCreditsPublishesAndAudits(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	id := filePayment(t, env, testutil.NewStaticPayment("unknown@okbank", 6000))
	socket := owner.OpenSocket()

	_, err := runCommand(t, "review", "credit", id, "--business", owner.BusinessID.String())

	require.NoError(t, err)
	assert.EqualValues(t, 6000, testutil.ReadEvent[api.Wallet](socket, live.WalletUpdated).BalancePaise)
	assert.Equal(t, 1, env.CountRows("audit_entries", "action = 'review credited' AND subject = ?", id))
	env.AssertLedgerConsistent()
}

func TestReviewCreditAsksForEachMissingValue(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	args := []string{"review", "credit", filePayment(t, env, testutil.Object{"status": "success", "payeeVpa": owner.VPA})}

	for _, flag := range [][]string{{"--business", owner.BusinessID.String()}, {"--upi-ref", "001234567890"}, {"--amount-paise", "6000"}} {
		_, err := runCommand(t, args...)
		require.ErrorContains(t, err, flag[0])
		args = append(args, flag...)
	}
	_, err := runCommand(t, args...)

	require.NoError(t, err)
	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
}

func TestReviewCreditRefusesABusinessThatThePaymentDoesNotName(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	id := filePayment(t, env, testutil.Object{"status": "success", "upiRef": "1", "payeeVpa": owner.VPA})

	_, err := runCommand(t, "review", "credit", id, "--business", env.RegisterMerchant().BusinessID.String(), "--amount-paise", "6000")

	assert.ErrorContains(t, err, "the payment names business "+owner.BusinessID.String())
}

func TestReviewDismissIsFinal(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	id := filePayment(t, env, testutil.NewStaticPayment("unknown@okbank", 6000))
	_, err := runCommand(t, "review", "dismiss", id, "--reason", "refunded by the provider")
	require.NoError(t, err)

	_, err = runCommand(t, "review", "credit", id, "--business", owner.BusinessID.String())

	require.ErrorIs(t, err, review.ErrAlreadySettled)
	assert.Equal(t, 1, env.CountRows("audit_entries", "action = 'review dismissed' AND details ->> 'note' = 'refunded by the provider'"))
}

func TestReviewRefusesInvalidArgumentsAndChangesNothing(t *testing.T) {
	env, _ := startWithExportedOwner(t)
	id := filePayment(t, env, testutil.NewStaticPayment("unknown@okbank", 6000))

	for expected, args := range map[string][]string{
		"--reason is required": {"review", "dismiss", id, "--reason", " "},
		"not debited":          {"review", "debit", id},
		"does not exist":       {"review", "debit", uuid.NewString()},
		"REVIEW_ID":            {"review", "debit", "42"},
		"business not found":   {"review", "credit", id, "--business", uuid.NewString()},
		"--amount-paise":       {"review", "credit", id, "--amount-paise=-5"},
	} {
		_, err := runCommand(t, args...)
		require.ErrorContains(t, err, expected)
	}

	assert.Equal(t, id, getPendingReviewID(t, env))
}

func TestReviewSettlesAContradictedWithdrawal(t *testing.T) {
	for command, testCase := range map[string]struct {
		statuses        []string
		expectedBalance int64
	}{
		"debit":   {[]string{"rejected", "paid"}, 20000},
		"credit":  {[]string{"paid", "rejected"}, 50000},
		"dismiss": {[]string{"paid", "rejected"}, 20000},
	} {
		t.Run(command, func(t *testing.T) {
			env, owner := startWithExportedOwner(t)
			id := fileWithdrawal(t, env, owner, testCase.statuses...)

			_, err := runCommand(t, "review", command, id, "--reason", "checked with the bank")

			require.NoError(t, err)
			actual := owner.GetWallet()
			assert.Equal(t, testCase.expectedBalance, actual.BalancePaise)
			assert.False(t, actual.WithdrawalsPaused)
			env.AssertLedgerConsistent()
		})
	}
}
