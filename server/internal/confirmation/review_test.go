package confirmation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/confirmation"
	"bohni/server/internal/review"
	"bohni/server/internal/testutil"
)

func TestUnusableSuccessGoesToReviewWithItsReason(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	credited := testutil.NewStaticPayment(owner.VPA, 6000)
	env.ConfirmPayment(credited)
	neighbourRequest := env.RegisterMerchant().CreateCollection(6000)

	for _, testCase := range []struct {
		expectedReason string
		fields         testutil.Object
	}{
		{confirmation.ReasonUnknownBusiness, testutil.Object{"payeeVpa": "unknown@okbank"}},
		{confirmation.ReasonUnknownBusiness, testutil.Object{"payeeVpa": nil, "requestId": testutil.NewRequestID()}},
		{confirmation.ReasonMissingReference, testutil.Object{"upiRef": nil}},
		{confirmation.ReasonMissingAmount, testutil.Object{"upiRef": "2", "amountPaise": nil}},
		{confirmation.ReasonConflictingBusinesses, testutil.Object{"upiRef": "3", "requestId": neighbourRequest.ID}},
		{confirmation.ReasonConflictingReference, testutil.Object{"amountPaise": 7000}},
		{confirmation.ReasonConflictingReference, testutil.Object{"requestId": owner.CreateCollection(6000).ID}},
	} {
		require.Equal(t, inReview, env.ConfirmPayment(withFields(credited, testCase.fields)), "fields: %v", testCase.fields)
		assert.Equal(t, testCase.expectedReason, getOnlyPendingItem(t, env).Reason)
		env.ExecuteSQL("DELETE FROM reviews")
	}

	assert.Len(t, listTransactions(t, env), 1)
}

func TestRetriesShareOneReviewItem(t *testing.T) {
	env, _ := testutil.StartWithMerchant(t)
	body := testutil.NewStaticPayment("unknown@okbank", 6000)

	outcomes := testutil.CountConcurrentResults(10, func(int) api.ProviderOutcome { return env.ConfirmPayment(body) })

	assert.Equal(t, map[api.ProviderOutcome]int{inReview: 10}, outcomes)
	assert.Equal(t, 10, getOnlyPendingItem(t, env).DeliveryCount)
}

func TestPaymentsWithoutReferenceFromDifferentPayersAreReviewedSeparately(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	for _, payerVPA := range []string{"ravi@okbank", "priya@okbank"} {
		env.ConfirmPayment(testutil.Object{"status": "success", "payeeVpa": owner.VPA, "amountPaise": 6000, "payerVpa": payerVPA})
	}

	assert.Equal(t, 2, env.CountRows("reviews", "true"))
}

func TestDynamicRequestIsCreditedBeforeVerification(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)
	body := withFields(testutil.NewRequestResult(owner.CreateCollection(25000), "success"), testutil.Object{"payeeVpa": owner.VPA})

	assert.Equal(t, applied, env.ConfirmPayment(body))
}

func TestVerificationCreditsTheWaitingPayments(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)
	env.StartJobs()
	require.Equal(t, inReview, env.ConfirmPayment(testutil.NewStaticPayment(owner.VPA, 6000)))
	require.Equal(t, inReview, env.ConfirmPayment(withFields(testutil.NewStaticPayment(owner.VPA, 1000), testutil.Object{"feePaise": 10})))

	env.VerifyVPA(owner.BusinessID, owner.VPA)

	testutil.WaitUntil(t, "both payments are credited", func() bool { return owner.GetWallet().BalancePaise == 6990 })
	assert.Equal(t, 2, env.CountRows("reviews", "status = 'credited'"))
}

func TestAnotherInstanceCreditsPaymentsAfterACrashFollowingVerification(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)
	env.ConfirmPayment(testutil.NewStaticPayment(owner.VPA, 6000))
	env.VerifyVPA(owner.BusinessID, owner.VPA)

	env.StartSecondInstance().RunJob(confirmation.CreditJobName)

	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
}

func TestRetryBetweenVerificationAndTheJobCreditsOnce(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)
	body := testutil.NewStaticPayment(owner.VPA, 6000)
	env.ConfirmPayment(body)
	env.VerifyVPA(owner.BusinessID, owner.VPA)
	require.Equal(t, applied, env.ConfirmPayment(body))

	env.RunJob(confirmation.CreditJobName)

	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
	assert.Equal(t, 1, env.CountRows("reviews", "status = 'credited'"))
}

func TestWaitingPaymentThatConflictsStaysInReview(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)
	body := testutil.NewStaticPayment(owner.VPA, 6000)
	env.ConfirmPayment(body)
	env.ConfirmPayment(withFields(body, testutil.Object{"amountPaise": 7000}))
	env.VerifyVPA(owner.BusinessID, owner.VPA)

	env.RunJob(confirmation.CreditJobName)

	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
	assert.Equal(t, confirmation.ReasonConflictingReference, getOnlyPendingItem(t, env).Reason)
}

func TestRetryOfASettledPaymentIsNotCreditedToALaterHolderOfTheVPA(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	body := testutil.NewStaticPayment("late@okbank", 6000)
	env.ConfirmPayment(body)
	_, err := env.App.NewReviewService().CreditItem(t.Context(), getOnlyPendingItem(t, env), confirmation.Credit{BusinessID: owner.BusinessID})
	require.NoError(t, err)
	env.VerifyVPA(env.RegisterMerchant().BusinessID, "late@okbank")

	assert.Equal(t, ignored, env.ConfirmPayment(body))

	assert.Equal(t, owner.BusinessID, getOnlyTransaction(t, env).BusinessID)
}

func TestRetryOfADismissedPaymentIsIgnored(t *testing.T) {
	env, _ := testutil.StartWithMerchant(t)
	body := testutil.NewStaticPayment("unknown@okbank", 6000)
	env.ConfirmPayment(body)
	require.NoError(t, env.App.NewReviewService().DismissItem(t.Context(), getOnlyPendingItem(t, env), "refunded"))

	assert.Equal(t, ignored, env.ConfirmPayment(body))
}

func TestCreditIsNotIgnoredForMatchingADismissedPayment(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	body := withFields(testutil.NewStaticPayment("unknown@okbank", 6000), testutil.Object{"upiRef": "701044182093"})
	env.ConfirmPayment(body)
	require.NoError(t, env.App.NewReviewService().DismissItem(t.Context(), getOnlyPendingItem(t, env), "sent twice"))
	env.ConfirmPayment(withFields(body, testutil.Object{"upiRef": nil}))

	credit := confirmation.Credit{BusinessID: owner.BusinessID, UPIRef: "701044182093"}
	_, err := env.App.NewReviewService().CreditItem(t.Context(), getOnlyPendingItem(t, env), credit)

	require.NoError(t, err)
	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
}

func TestSecondDecisionOnAnItemRollsBackItsCredit(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	neighbour := env.RegisterMerchant()
	env.ConfirmPayment(testutil.NewStaticPayment("unknown@okbank", 6000))
	item := getOnlyPendingItem(t, env)
	_, err := env.App.NewReviewService().CreditItem(t.Context(), item, confirmation.Credit{BusinessID: owner.BusinessID})
	require.NoError(t, err)

	_, err = env.App.NewReviewService().CreditItem(t.Context(), item, confirmation.Credit{BusinessID: neighbour.BusinessID})

	require.ErrorIs(t, err, review.ErrAlreadySettled)
	assert.Zero(t, neighbour.GetWallet().BalancePaise)
}

func TestCreditToThePayeeLeavesTheOtherBusinessRequestPending(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	neighbour := env.RegisterMerchant()
	request := neighbour.CreateCollection(6000)
	env.ConfirmPayment(withFields(testutil.NewStaticPayment(owner.VPA, 6000), testutil.Object{"requestId": request.ID}))

	_, err := env.App.NewReviewService().CreditItem(t.Context(), getOnlyPendingItem(t, env), confirmation.Credit{BusinessID: owner.BusinessID})

	require.NoError(t, err)
	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
	assert.Equal(t, api.CollectionStatusPending, neighbour.GetCollection(request).Status)
}
