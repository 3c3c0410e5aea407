package history_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/history"
	"bohni/server/internal/testutil"
)

func createReceiptURL(user *testutil.User, id uuid.UUID) string {
	return testutil.Decode[api.Receipt](user.Post("/transactions/"+id.String()+"/receipt", nil), http.StatusOK).URL
}

func loadReceipt(t *testing.T, env *testutil.Env, receiptURL string) history.Receipt {
	t.Helper()
	receipt, err := env.App.Services.History.GetReceipt(t.Context(), strings.TrimPrefix(receiptURL, env.URL+"/receipt/"))
	require.NoError(t, err)
	return receipt
}

func TestEachTransactionHasOneReceiptLink(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := env.Pay(owner, 100)

	expected := createReceiptURL(owner, id)

	assert.Equal(t, expected, createReceiptURL(owner, id))
	assert.NotEqual(t, expected, createReceiptURL(owner, env.Pay(owner, 100)))
}

func TestReceiptShowsThePaymentWithoutItsCollector(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := env.PayNewRequest(owner, payment{Note: "Bill 4"})

	actual := loadReceipt(t, env, createReceiptURL(owner, id))

	expected := history.Receipt{BusinessName: "Sharma Stores", Transaction: getTransaction(owner, id)}
	expected.Transaction.Request = nil
	assert.Equal(t, expected, actual)
}

func TestReceiptOfAWithdrawalHasNoBankDetails(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 500_00)
	withdrawal := owner.Withdraw(env.AddBankAccount(owner), 100_00)
	env.ReportPayout(withdrawal.ID, "rejected")

	actual := loadReceipt(t, env, createReceiptURL(owner, withdrawal.TransactionID)).Transaction

	assert.Nil(t, actual.Payout)
	assert.Nil(t, actual.Reason)
}

func TestUnknownReceiptTokenIsNotFound(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	createReceiptURL(owner, env.Pay(owner, 100))

	for _, token := range []string{"", "ABCDEFGHIJKLMNOPQRSTUVWXYZ", "\x00", "\xff", "%"} {
		_, err := env.App.Services.History.GetReceipt(t.Context(), token)
		assert.True(t, apperror.HasCode(err, api.ErrorCodeNotFound), "token %q: %v", token, err)
	}
}
