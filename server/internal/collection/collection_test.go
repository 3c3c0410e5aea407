package collection_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/collection"
	"bohni/server/internal/testutil"
)

// newBody returns a valid dynamic request with fields replaced.
func newBody(fields testutil.Object) testutil.Object {
	body := testutil.Object{"requestId": testutil.NewRequestID(), "kind": "dynamic", "amountPaise": 25000}
	maps.Copy(body, fields)
	return body
}

func createRequest(user *testutil.User, body testutil.Object) api.CollectionRequest {
	return testutil.Decode[api.CollectionRequest](user.Post("/collections", body), http.StatusOK)
}

func createStaticRequest(user *testutil.User) api.CollectionRequest {
	return createRequest(user, newBody(testutil.Object{"kind": "static", "amountPaise": nil}))
}

func listOpenRequests(user *testutil.User, query string) api.CollectionRequestList {
	return testutil.Decode[api.CollectionRequestList](user.Get("/collections"+query), http.StatusOK)
}

func TestDynamicRequestHasItsURIAndLifetime(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	actual := createRequest(owner, newBody(testutil.Object{"note": " Bill #4 + tip "}))

	assert.Equal(t, "upi://pay?pa="+owner.VPA+"&pn=Sharma%20Stores&am=250.00&cu=INR&tn=Bill%20%234%20%2B%20tip&tr="+actual.ID, actual.UPIURI)
	assert.Equal(t, api.CollectionStatusPending, actual.Status)
	assert.Equal(t, new(actual.CreatedAt.Add(collection.Lifetime)), actual.ExpiresAt)
	assert.Equal(t, actual, owner.GetCollection(actual))
}

func TestStaticRequestHasNoAmountReferenceOrExpiry(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	actual := createStaticRequest(owner)

	assert.Equal(t, "upi://pay?pa="+owner.VPA+"&pn=Sharma%20Stores&cu=INR", actual.UPIURI)
	assert.Nil(t, actual.ExpiresAt)
}

func TestAmountLimitsAreInclusive(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	for _, expected := range []int64{100, 10000000} {
		assert.Equal(t, &expected, owner.CreateCollection(expected).AmountPaise)
	}
}

func TestNoteIsStoredAsTyped(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	for _, expected := range []string{strings.Repeat("क", 50), "=1+1", "<b>x</b>", "'; DROP TABLE wallets; --"} {
		assert.Equal(t, expected, owner.GetCollection(createRequest(owner, newBody(testutil.Object{"note": expected}))).Note)
	}
}

func TestInvalidFieldNamesItsCause(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	for _, testCase := range []struct {
		fields   testutil.Object
		field    string
		expected api.FieldErrorCode
	}{
		{testutil.Object{"amountPaise": 99}, "amountPaise", api.FieldErrorCodeCollectionAmountTooSmall},
		{testutil.Object{"amountPaise": -500}, "amountPaise", api.FieldErrorCodeCollectionAmountTooSmall},
		{testutil.Object{"amountPaise": 10000001}, "amountPaise", api.FieldErrorCodeCollectionAmountTooLarge},
		{testutil.Object{"amountPaise": 100.5}, "amountPaise", api.FieldErrorCodeInvalid},
		{testutil.Object{"amountPaise": nil}, "amountPaise", api.FieldErrorCodeRequired},
		{testutil.Object{"kind": "static"}, "amountPaise", api.FieldErrorCodeAmountNotAllowed},
		{testutil.Object{"note": strings.Repeat("क", 51)}, "note", api.FieldErrorCodeTooLong},
		{testutil.Object{"note": "a\x00b"}, "note", api.FieldErrorCodeInvalid},
		{testutil.Object{"requestId": "order-42"}, "requestId", api.FieldErrorCodeInvalid},
		{testutil.Object{"requestId": uuid.Nil}, "requestId", api.FieldErrorCodeInvalid},
		{testutil.Object{"status": "success"}, "status", api.FieldErrorCodeUnknownField},
	} {
		owner.Post("/collections", newBody(testCase.fields)).RequireFieldError(testCase.field, testCase.expected)
	}
}

func TestRetryInAnySpellingReturnsTheSameRecord(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	expected := owner.CreateCollection(25000)
	hyphenated := strings.ToUpper(uuid.MustParse(expected.ID).String())

	assert.Equal(t, expected, createRequest(owner, newBody(testutil.Object{"requestId": hyphenated})))
	assert.Equal(t, expected, owner.GetCollection(api.CollectionRequest{ID: hyphenated}))
}

func TestParallelRetriesCreateOneRecord(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	body := newBody(nil)

	paymentURLs := testutil.CountConcurrentResults(10, func(int) string { return createRequest(owner, body).PaymentURL })

	assert.Len(t, paymentURLs, 1)
}

func TestRequestIDWithOtherContentConflicts(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	id := owner.CreateCollection(25000).ID

	for _, fields := range []testutil.Object{{"amountPaise": 25001}, {"note": "other"}, {"kind": "static", "amountPaise": nil}} {
		fields["requestId"] = id
		owner.Post("/collections", newBody(fields)).RequireError(http.StatusConflict, api.ErrorCodeRequestConflict)
	}
}

func TestAnotherBusinessLearnsNothingOfARequest(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	id := owner.CreateCollection(25000).ID
	neighbour := env.RegisterMerchant()

	neighbour.Get("/collections/"+id).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	neighbour.Post("/collections", newBody(testutil.Object{"requestId": id})).RequireError(http.StatusConflict, api.ErrorCodeRequestConflict)
	assert.Empty(t, listOpenRequests(neighbour, "").Items)
}

func TestSuspendedBusinessCannotCollect(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Suspend(owner)

	owner.Post("/collections", newBody(nil)).RequireError(http.StatusForbidden, api.ErrorCodeBusinessSuspended)
}

func TestOpenListHoldsOnlyPayableDynamicRequestsNewestFirst(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	owner.CreateCollection(100)
	env.Clock.Advance(collection.Lifetime)
	createStaticRequest(owner)
	env.ConfirmPayment(testutil.NewRequestResult(owner.CreateCollection(200), "success"))
	failed := owner.CreateCollection(300)
	env.ConfirmPayment(testutil.NewRequestResult(failed, "failed"))
	pending := owner.CreateCollection(400)

	firstPage := listOpenRequests(owner, "?limit=1")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listOpenRequests(owner, "?cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.CollectionRequest{pending}, firstPage.Items)
	assert.Equal(t, api.CollectionRequestList{Items: []api.CollectionRequest{owner.GetCollection(failed)}}, secondPage)
}
