package confirmation_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/collection"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

func TestThreeFieldsCreditTheRequestedAmount(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)

	require.Equal(t, applied, env.ConfirmPayment(testutil.NewRequestResult(request, "success")))

	actual := owner.GetCollection(request)
	assert.Equal(t, api.CollectionStatusSuccess, actual.Status)
	assert.Equal(t, new(getOnlyTransaction(t, env).ID), actual.TransactionID)
	assert.EqualValues(t, 25000, owner.GetWallet().BalancePaise)
	env.AssertLedgerConsistent()
}

func TestCreditPublishesTransactionWalletAndRequest(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)
	socket := owner.OpenSocket()

	env.ConfirmPayment(testutil.NewRequestResult(request, "success"))

	transaction := testutil.ReadEvent[api.Transaction](socket, live.TransactionUpdated)
	assert.Equal(t, &request.ID, transaction.RequestID)
	assert.Equal(t, &api.TransactionRequest{AmountPaise: request.AmountPaise, CollectedBy: owner.Username, CreatedAt: request.CreatedAt}, transaction.Request)
	assert.Equal(t, owner.GetWallet(), testutil.ReadEvent[api.Wallet](socket, live.WalletUpdated))
	assert.Equal(t, owner.GetCollection(request), testutil.ReadEvent[api.CollectionRequest](socket, live.CollectionStatus))
}

func TestHyphenatedRequestIDNamesTheSameRequest(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)

	env.ConfirmPayment(testutil.Object{"status": "success", "upiRef": "1", "requestId": uuid.MustParse(request.ID)})

	assert.Equal(t, api.CollectionStatusSuccess, owner.GetCollection(request).Status)
}

func TestStaticPaymentIsAttributedByPayeeIgnoringCase(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.VerifyVPA(owner.BusinessID, "shop.one@okbank")
	body := withFields(testutil.NewStaticPayment(" Shop.One@OKBank ", 6000), testutil.Object{"requestId": "PSP-20260310-0042"})

	require.Equal(t, applied, env.ConfirmPayment(body))

	assert.Nil(t, getOnlyTransaction(t, env).RequestID)
	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
}

func TestStaticRequestStaysPending(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := testutil.Decode[api.CollectionRequest](
		owner.Post("/collections", testutil.Object{"requestId": testutil.NewRequestID(), "kind": "static"}), http.StatusOK)

	for range 2 {
		env.ConfirmPayment(withFields(testutil.NewRequestResult(request, "success"), testutil.Object{"amountPaise": 6000}))
	}

	actual := owner.GetCollection(request)
	assert.Equal(t, api.CollectionStatusPending, actual.Status)
	assert.EqualValues(t, 12000, actual.PaidPaise)
	assert.Zero(t, env.CountRows("transactions", "is_repeat_payment"))
}

func TestLateSuccessCreditsAnExpiredRequest(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)
	env.Clock.Advance(collection.Lifetime)
	env.RunJob(collection.ExpiryJobName)

	env.ConfirmPayment(testutil.NewRequestResult(request, "success"))

	assert.Equal(t, api.CollectionStatusSuccess, owner.GetCollection(request).Status)
	assert.EqualValues(t, 25000, owner.GetWallet().BalancePaise)
}

func TestDuplicateChangesNothing(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	body := withFields(testutil.NewRequestResult(owner.CreateCollection(25000), "success"), testutil.Object{"feePaise": 50})
	env.ConfirmPayment(body)
	expected := owner.GetWallet()

	assert.Equal(t, ignored, env.ConfirmPayment(body))

	assert.Equal(t, expected, owner.GetWallet())
}

func TestTwoBusinessesCanShareAReference(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	neighbour := env.RegisterMerchant()
	body := testutil.NewStaticPayment(owner.VPA, 6000)

	env.ConfirmPayment(body)
	env.ConfirmPayment(withFields(body, testutil.Object{"payeeVpa": neighbour.VPA}))

	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
	assert.EqualValues(t, 6000, neighbour.GetWallet().BalancePaise)
}

func TestLeadingZerosDistinguishReferences(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	for _, upiRef := range []string{"001234567890", "1234567890"} {
		assert.Equal(t, applied, env.ConfirmPayment(withFields(testutil.NewStaticPayment(owner.VPA, 100), testutil.Object{"upiRef": upiRef})))
	}

	assert.Equal(t, new("001234567890"), listTransactions(t, env)[0].UPIRef)
}

func TestSecondPaymentOnARequestIsCreditedAndFlagged(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)

	env.ConfirmPayment(testutil.NewRequestResult(request, "success"))
	env.ConfirmPayment(testutil.NewRequestResult(request, "success"))

	transactions := listTransactions(t, env)
	require.Len(t, transactions, 2)
	assert.False(t, transactions[0].IsRepeatPayment)
	assert.True(t, transactions[1].IsRepeatPayment)
	assert.Equal(t, 2, owner.GetCollection(request).PaymentCount)
	assert.EqualValues(t, 50000, owner.GetWallet().BalancePaise)
}

func TestEditedAmountIsCreditedAsConfirmed(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)

	env.ConfirmPayment(withFields(testutil.NewRequestResult(request, "success"), testutil.Object{"amountPaise": 2500}))

	actual := owner.GetCollection(request)
	assert.EqualValues(t, 25000, *actual.AmountPaise)
	assert.EqualValues(t, 2500, actual.PaidPaise)
	assert.EqualValues(t, 2500, owner.GetWallet().BalancePaise)
}

func TestFeeIsADebitAfterTheCredit(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	env.ConfirmPayment(withFields(testutil.NewStaticPayment(owner.VPA, 25000), testutil.Object{"feePaise": 275}))

	transactions := listTransactions(t, env)
	require.Len(t, transactions, 2)
	assert.Equal(t, api.TransactionTypeFee, transactions[1].Type)
	wallet := owner.GetWallet()
	assert.EqualValues(t, 24725, wallet.BalancePaise)
	assert.EqualValues(t, 25000, wallet.Today.AmountPaise)
	env.AssertLedgerConsistent()
}

func TestFeeAboveTheBalanceDoesNotLoseTheCredit(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	require.Equal(t, applied, env.ConfirmPayment(withFields(testutil.NewStaticPayment(owner.VPA, 100), testutil.Object{"feePaise": 150})))

	assert.EqualValues(t, -50, owner.GetWallet().BalancePaise)
	env.AssertLedgerConsistent()
}

func TestInactiveBusinessIsStillCredited(t *testing.T) {
	for name, assignment := range map[string]string{"suspended": "status = 'suspended'", "deleted": "deleted_at = now()"} {
		t.Run(name, func(t *testing.T) {
			env, owner := testutil.StartWithMerchant(t)
			env.ExecuteSQL("UPDATE businesses SET " + assignment)

			assert.Equal(t, applied, env.ConfirmPayment(testutil.NewStaticPayment(owner.VPA, 6000)))

			assert.Equal(t, 1, env.CountRows("wallets", "balance_paise = 6000"))
		})
	}
}

func TestOnlyTheMaskedPayerIsStored(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	payer := testutil.Object{"payerVpa": "123456789@ABCD0000001.ifsc.npci"}

	env.ConfirmPayment(withFields(testutil.NewStaticPayment(owner.VPA, 6000), payer))
	env.ConfirmPayment(withFields(testutil.NewStaticPayment("unknown@okbank", 6000), payer))

	assert.Equal(t, new("12•••@ABCD0000001.ifsc.npci"), getOnlyTransaction(t, env).PayerVPAMasked)
	assert.NotContains(t, getOnlyPendingItem(t, env).Payload, "123456789")
}

func TestPrettyPrintedMultiByteBodyWithUnknownFieldsIsAccepted(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	body := fmt.Sprintf("{\n  \"status\": \"success\",\n\t\"upiRef\": \"7\",\r\n  \"payerName\": \"रवि ₹\",\n  \"requestId\": %q\n}\n",
		owner.CreateCollection(25000).ID)

	assert.Equal(t, applied, env.ConfirmPayment(body))
}

func TestUnsignedConfirmationIsRefused(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	owner.Post(testutil.ConfirmationPath, testutil.NewStaticPayment(owner.VPA, 6000)).
		RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidSignature)

	assert.Empty(t, listTransactions(t, env))
}

func TestInvalidFieldIsRefused(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	for field, value := range map[string]any{"amountPaise": 0, "feePaise": -1, "status": "pending", "upiRef": 701044182093, "payerVpa": "a\x00@upi"} {
		env.PostAsProvider(testutil.ConfirmationPath, withFields(testutil.NewStaticPayment(owner.VPA, 6000), testutil.Object{field: value})).
			RequireFieldError(field, api.FieldErrorCodeInvalid)
	}

	assert.Empty(t, listTransactions(t, env))
}

func TestPaymentAfterKolkataMidnightCountsForTheNewDay(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Clock.Set(time.Date(2026, time.March, 10, 18, 20, 0, 0, time.UTC))
	env.Pay(owner, 1000)
	env.Clock.Set(time.Date(2026, time.March, 10, 18, 40, 0, 0, time.UTC))

	env.Pay(owner, 250)

	actual := owner.GetWallet().Today
	assert.Equal(t, "2026-03-11", actual.Date.String())
	assert.EqualValues(t, 250, actual.AmountPaise)
	assert.EqualValues(t, 1, actual.Count)
	env.AssertLedgerConsistent()
}
