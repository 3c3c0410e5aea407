package collection_test

import (
	"net/http"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/collection"
	"bohni/server/internal/testutil"
)

func getPage(t *testing.T, env *testutil.Env, paymentURL string) collection.PaymentPage {
	t.Helper()
	page, err := env.App.Services.Collections.GetPaymentPage(t.Context(), path.Base(paymentURL))
	require.NoError(t, err)
	return page
}

func TestPageOfAnOpenRequestOffersItsURI(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := createRequest(owner, newBody(testutil.Object{"note": "Table 4"}))

	expected := collection.PaymentPage{
		State: collection.PagePayable, DisplayName: "Sharma Stores", AmountPaise: request.AmountPaise,
		ExpiresAt: request.ExpiresAt, Note: "Table 4", UPIURI: request.UPIURI, VPA: owner.VPA,
	}
	assert.Equal(t, expected, getPage(t, env, request.PaymentURL))
}

func TestPageOfABusinessOffersItsStaticURI(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	shop := testutil.Decode[api.Me](owner.Get("/me"), http.StatusOK).Business

	expected := collection.PaymentPage{State: collection.PagePayable, DisplayName: "Sharma Stores", UPIURI: shop.StaticUPIURI, VPA: owner.VPA}
	assert.Equal(t, expected, getPage(t, env, shop.StaticPaymentURL))
}

func TestPageOfAClosedRequestOffersNoURI(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	paid, expired := owner.CreateCollection(100), owner.CreateCollection(200)
	env.ConfirmPayment(testutil.NewRequestResult(paid, "success"))
	env.Clock.Advance(collection.Lifetime)

	for expected, request := range map[collection.PageState]api.CollectionRequest{collection.PagePaid: paid, collection.PageExpired: expired} {
		actual := getPage(t, env, request.PaymentURL)
		assert.Equal(t, expected, actual.State)
		assert.Empty(t, actual.UPIURI)
	}
}

func TestPageOfAnInactiveBusinessShowsNothing(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)

	for _, assignment := range []string{"status = 'suspended'", "status = 'active', deleted_at = now()"} {
		env.ExecuteSQL("UPDATE businesses SET " + assignment)
		assert.Equal(t, collection.PaymentPage{State: collection.PageUnavailable}, getPage(t, env, request.PaymentURL))
	}
}

func TestUnknownPaymentTokenIsNotFound(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	for _, token := range []string{"", owner.CreateCollection(25000).ID, "a\x00b", "\xff"} {
		_, err := env.App.Services.Collections.GetPaymentPage(t.Context(), token)
		assert.True(t, apperror.HasCode(err, api.ErrorCodeNotFound), "token %q: %v", token, err)
	}
}
