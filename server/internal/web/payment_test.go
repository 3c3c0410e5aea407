package web_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

const qrMarker = "data:image/png"

func createCollection(owner *testutil.User, note string) api.CollectionRequest {
	body := testutil.Object{"requestId": testutil.NewRequestID(), "kind": "dynamic", "amountPaise": 25000, "note": note}
	return testutil.Decode[api.CollectionRequest](owner.Post("/collections", body), http.StatusOK)
}

func payRequest(env *testutil.Env, request api.CollectionRequest) {
	env.PostAsProvider("/internal/payment-confirmations", testutil.Object{
		"requestId": request.ID, "upiRef": "001044182093", "status": "success", "payerVpa": "ravi.kumar@okbank",
	}).RequireStatus(http.StatusOK)
}

func readLink(env *testutil.Env, link string) string {
	return readPage(openPage(env, link, http.Header{}), http.StatusOK)
}

func TestPaymentPageShowsTheRequest(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	request := createCollection(env.RegisterMerchant(), "Table 4")

	actual := readLink(env, request.PaymentURL)

	for _, expected := range []string{"Pay Sharma Stores", "₹250.00", "Table 4", "Until 12:15 pm", qrMarker, `href="` + request.UPIURI + `"`} {
		assert.Contains(t, actual, expected)
	}
}

func TestPaymentPageRevealsNothingBeyondTheQR(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()

	actual := readLink(env, createCollection(owner, "").PaymentURL)

	for _, private := range []string{"Sharma General Stores", owner.Mobile, owner.Username, owner.BusinessID.String()} {
		assert.NotContains(t, actual, private)
	}
}

func TestPaymentPageShowsMarkupInANoteAsText(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	response := openPage(env, createCollection(env.RegisterMerchant(), "<b>x</b>").PaymentURL, http.Header{})

	assert.Contains(t, string(response.Body), "&lt;b&gt;x&lt;/b&gt;")
}

func TestPaymentPageNamesAppsOnAnIPhone(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	request := createCollection(env.RegisterMerchant(), "")
	header := http.Header{"User-Agent": {"Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)"}}

	actual := readPage(openPage(env, request.PaymentURL, header), http.StatusOK)

	query := strings.TrimPrefix(request.UPIURI, "upi://pay")
	assert.Contains(t, actual, `href="gpay://upi/pay`+query+`"`)
	assert.Contains(t, actual, `href="phonepe://pay`+query+`"`)
}

func TestLargestPaymentPageIsUnder50KB(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()
	owner.Patch("/business", testutil.Object{"displayName": strings.Repeat("क", 60)}).RequireStatus(http.StatusOK)
	request := createCollection(owner, strings.Repeat("च", 50))

	response := openPage(env, request.PaymentURL+"?lang=hi", http.Header{"User-Agent": {"iPhone"}})

	response.RequireStatus(http.StatusOK)
	assert.Less(t, len(response.Body), 50_000)
}

func TestPaidRequestShowsNoQR(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	request := createCollection(env.RegisterMerchant(), "")
	payRequest(env, request)

	actual := readLink(env, request.PaymentURL)

	assert.Contains(t, actual, "Payment received")
	assert.NotContains(t, actual, qrMarker)
}

func TestExpiredRequestShowsNoQR(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	request := createCollection(env.RegisterMerchant(), "")
	env.Clock.Advance(15 * time.Minute)

	actual := readLink(env, request.PaymentURL)

	assert.Contains(t, actual, "This request has expired")
	assert.NotContains(t, actual, qrMarker)
}

func TestSuspendedBusinessShowsNoQR(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()
	request := createCollection(owner, "")
	env.Suspend(owner)

	actual := readLink(env, request.PaymentURL)

	assert.Contains(t, actual, "This shop can't take payments here")
	assert.NotContains(t, actual, qrMarker)
}

func TestStaticPaymentPageLeavesTheAmountToThePayer(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	shop := testutil.Decode[api.Me](env.RegisterMerchant().Get("/me"), http.StatusOK).Business

	actual := readLink(env, shop.StaticPaymentURL)

	assert.Contains(t, actual, "Enter the amount in your UPI app.")
	assert.Contains(t, actual, `href="`+shop.StaticUPIURI+`"`)
}

func TestReceiptPageShowsThePayment(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()
	request := createCollection(owner, "=1+1")
	payRequest(env, request)
	paid := testutil.Decode[api.CollectionRequest](owner.Get("/collections/"+request.ID), http.StatusOK)
	receipt := testutil.Decode[api.Receipt](owner.Post("/transactions/"+paid.TransactionID.String()+"/receipt", nil), http.StatusOK)

	actual := readLink(env, receipt.URL)

	for _, expected := range []string{"Sharma Stores", "₹250.00", "Successful", "0010 4418 2093", "ra•••@okbank", "=1+1", "10 March 2026", "12:00 pm"} {
		assert.Contains(t, actual, expected)
	}
}
