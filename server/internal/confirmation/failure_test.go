package confirmation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/collection"
	"bohni/server/internal/testutil"
)

var (
	asSuccess = testutil.Object{"status": "success"}
	asFailure = testutil.Object{"status": "failed"}
)

func TestFailureIsRecordedWithoutMovingMoney(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)

	outcome := env.ConfirmPayment(withFields(testutil.NewRequestResult(request, "failed"), testutil.Object{"reason": "Wrong UPI PIN", "feePaise": 50}))

	require.Equal(t, applied, outcome)
	attempt := getOnlyTransaction(t, env)
	assert.Equal(t, api.TransactionStatusFailed, attempt.Status)
	assert.Equal(t, new("Wrong UPI PIN"), attempt.Reason)
	assert.Equal(t, api.CollectionStatusFailed, owner.GetCollection(request).Status)
	assert.Zero(t, owner.GetWallet().BalancePaise)
}

func TestFailedThenSuccessUnderOneReferenceCreditsOnce(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)
	failure := testutil.NewRequestResult(request, "failed")
	env.ConfirmPayment(failure)

	assert.Equal(t, applied, env.ConfirmPayment(withFields(failure, asSuccess)))
	assert.Equal(t, ignored, env.ConfirmPayment(withFields(failure, asSuccess)))

	assert.Len(t, listTransactions(t, env), 2)
	assert.Equal(t, api.CollectionStatusSuccess, owner.GetCollection(request).Status)
	assert.EqualValues(t, 25000, owner.GetWallet().BalancePaise)
}

func TestFailureAfterSuccessUnderOneReferenceIsADuplicate(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	success := testutil.NewRequestResult(owner.CreateCollection(25000), "success")
	env.ConfirmPayment(success)

	assert.Equal(t, ignored, env.ConfirmPayment(withFields(success, asFailure)))

	assert.Equal(t, api.TransactionStatusSuccess, getOnlyTransaction(t, env).Status)
}

func TestAnotherAttemptsFailureLeavesAPaidRequestUnchanged(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)
	env.ConfirmPayment(testutil.NewRequestResult(request, "success"))
	expected := owner.GetCollection(request)

	assert.Equal(t, applied, env.ConfirmPayment(testutil.NewRequestResult(request, "failed")))

	assert.Equal(t, expected, owner.GetCollection(request))
}

func TestRepeatedFailureWritesNothingNew(t *testing.T) {
	for name, upiRef := range map[string]any{"with a reference": "701044182093", "null reference": nil, "blank reference": " "} {
		t.Run(name, func(t *testing.T) {
			env, owner := testutil.StartWithMerchant(t)
			body := testutil.Object{"status": "failed", "requestId": owner.CreateCollection(25000).ID, "upiRef": upiRef}

			assert.Equal(t, applied, env.ConfirmPayment(body))
			assert.Equal(t, ignored, env.ConfirmPayment(body))

			assert.Len(t, listTransactions(t, env), 1)
		})
	}
}

func TestFailureLeavesAnExpiredRequestExpired(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)
	env.Clock.Advance(collection.Lifetime)

	env.ConfirmPayment(testutil.NewRequestResult(request, "failed"))

	assert.Equal(t, api.CollectionStatusExpired, owner.GetCollection(request).Status)
}

func TestUnusableFailureIsIgnoredAndNotReviewed(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	failure := withFields(testutil.NewStaticPayment(owner.VPA, 6000), asFailure)

	for _, fields := range []testutil.Object{{"payeeVpa": "unknown@okbank"}, {"upiRef": nil}, {"amountPaise": nil}} {
		assert.Equal(t, ignored, env.ConfirmPayment(withFields(failure, fields)), "fields: %v", fields)
	}

	assert.Empty(t, listTransactions(t, env))
	assert.Zero(t, env.CountRows("reviews", "true"))
}
