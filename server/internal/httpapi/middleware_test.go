package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/httpapi"
	"bohni/server/internal/testutil"
)

// serveFrom calls the handler directly, as if request came from peerIP.
func serveFrom(env *testutil.Env, peerIP string, request *http.Request) int {
	request.RemoteAddr = peerIP + ":50000"
	recorder := httptest.NewRecorder()
	env.App.Handler.ServeHTTP(recorder, request)
	return recorder.Code
}

func newForwardedLogin(env *testutil.Env, clientIP string) *http.Request {
	request := env.NewClient("").NewRequest(http.MethodPost, "/auth/login", "{}")
	request.Header.Set("X-Forwarded-For", clientIP)
	return request
}

func TestUnknownRouteIsACodedErrorWithItsRequestID(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	response := env.Get("/wallets")

	actual := response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Equal(t, response.Header.Get("X-Request-Id"), *actual.TraceID)
	assert.Contains(t, env.GetLogs(), "requestId="+*actual.TraceID)
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	env.Post("/collections", "{").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	env.Post("/internal/payment-confirmations", "{").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidSignature)
}

func TestFieldThatDiffersOnlyInCaseIsUnknown(t *testing.T) {
	t.Parallel()
	owner := testutil.Start(t).RegisterMerchant()

	response := owner.Patch("/business", jsonObject{"displayName": "Shop", "DisplayName": "a\x00b"})

	response.RequireFieldError("DisplayName", api.FieldErrorCodeUnknownField)
}

func TestProviderFieldThatDiffersOnlyInCaseIsIgnored(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()

	env.PostAsProvider("/internal/payment-confirmations",
		`{"status":"success","upiRef":"1","payeeVpa":"`+owner.VPA+`","amountPaise":100,"AMOUNTPAISE":-900}`).RequireStatus(http.StatusOK)

	assert.EqualValues(t, 100, testutil.Decode[api.Wallet](owner.Get("/wallet"), http.StatusOK).BalancePaise)
}

func TestBodyOfUndeclaredLengthIsCutAtTheLimit(t *testing.T) {
	t.Parallel()
	client := testutil.Start(t).NewClient("")
	request := client.NewRequest(http.MethodPost, "/auth/login", "")
	request.Body, request.ContentLength = io.NopCloser(strings.NewReader(strings.Repeat(" ", httpapi.MaxBodyBytes+1))), -1

	client.Do(request).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestUploadOfExcessiveDeclaredLengthIsRefusedUnread(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	request := env.RegisterMerchant().NewUploadRequest("file", testutil.EncodePNG(t))
	request.ContentLength = 1 << 30

	assert.Equal(t, http.StatusUnprocessableEntity, serveFrom(env, "127.0.0.1", request))
}

func TestRateLimitAppliesOnlyToAuthenticationRoutes(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t, testutil.WithVariable("AUTH_RATE_LIMIT_PER_MINUTE", "1"))
	owner := env.RegisterMerchant()

	actual := env.Post("/auth/login", "{}").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	assert.NotNil(t, actual.LockedUntil)
	owner.Get("/wallet").RequireStatus(http.StatusOK)
	env.Get("/healthz").RequireStatus(http.StatusOK)
}

func TestForwardedAddressCountsOnlyBehindATrustedProxy(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t, testutil.WithVariable("AUTH_RATE_LIMIT_PER_MINUTE", "1"), testutil.WithVariable("TRUSTED_PROXIES", "192.0.2.1"))

	for peerIP, expected := range map[string]int{"192.0.2.1": http.StatusUnprocessableEntity, "127.0.0.1": http.StatusTooManyRequests} {
		serveFrom(env, peerIP, newForwardedLogin(env, "198.51.100.1"))

		assert.Equal(t, expected, serveFrom(env, peerIP, newForwardedLogin(env, "198.51.100.2")), peerIP)
	}
}

func TestPlaintextFromAnUntrustedPeerReachesOnlyHealthChecks(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t, testutil.WithVariable("TRUSTED_PROXIES", "192.0.2.1"))

	assert.Equal(t, http.StatusServiceUnavailable, serveFrom(env, "192.0.2.2", httptest.NewRequest(http.MethodGet, "/service-info", nil)))
	assert.Equal(t, http.StatusOK, serveFrom(env, "192.0.2.2", httptest.NewRequest(http.MethodGet, "/healthz", nil)))
}

func TestPreflightIsAnsweredOnlyForAnAllowedOrigin(t *testing.T) {
	t.Parallel()
	client := testutil.Start(t, testutil.WithVariable("CORS_ALLOWED_ORIGINS", "https://app.example.com")).NewClient("")

	for origin, expected := range map[string]string{"https://app.example.com": "https://app.example.com", "https://other.example.com": ""} {
		request := client.NewRequest(http.MethodOptions, "/wallet", nil)
		request.Header.Set("Origin", origin)

		assert.Equal(t, expected, client.Do(request).Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestLogHoldsNoCredentialOrQuery(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()

	env.Post("/auth/login", jsonObject{"username": owner.Username, "password": []string{testutil.Password}})
	owner.Get("/transactions?search=wedding")

	assert.Contains(t, env.GetLogs(), "route=/transactions")
	for _, secret := range []string{testutil.Password, owner.Token, owner.Mobile, "wedding"} {
		assert.NotContains(t, env.GetLogs(), secret)
	}
}

func TestSuccessfulConfirmationIsMeasuredButNotLogged(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	scrape := httptest.NewRecorder()

	env.Pay(env.RegisterMerchant(), 25000)

	env.App.Metrics.NewHandler().ServeHTTP(scrape, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	assert.Contains(t, scrape.Body.String(), `_count{method="POST",route="/internal/payment-confirmations",status="200"} 1`)
	assert.NotContains(t, env.GetLogs(), "payment-confirmations")
}
