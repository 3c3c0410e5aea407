package testutil

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
)

// ConfirmationPath is the route of the provider's payment confirmations.
const ConfirmationPath = "/internal/payment-confirmations"

// StartWithUnverifiedMerchant marks t parallel, and returns an instance and an
// owner who has a PIN and whose VPA is not verified.
func StartWithUnverifiedMerchant(t *testing.T) (*Env, *User) {
	t.Helper()
	t.Parallel()
	env := Start(t)
	owner := env.Register(NewRegistration())
	owner.SetPIN()
	return env, owner
}

// StartWithMerchant is StartWithUnverifiedMerchant with the VPA verified.
func StartWithMerchant(t *testing.T) (*Env, *User) {
	t.Helper()
	env, owner := StartWithUnverifiedMerchant(t)
	env.VerifyVPA(owner.BusinessID, owner.VPA)
	return env, owner
}

// ConfirmPayment sends a signed confirmation and returns its outcome, after
// checking that the HTTP status agrees with it.
func (e *Env) ConfirmPayment(body any) api.ProviderOutcome {
	e.t.Helper()
	response := e.PostAsProvider(ConfirmationPath, body)
	outcome := Decode[api.ProviderResult](response, min(response.Status, http.StatusAccepted)).Outcome
	require.Equal(e.t, outcome == api.ProviderOutcomePendingReview, response.Status == http.StatusAccepted)
	return outcome
}

// NewStaticPayment returns the confirmation of a successful payment to a static QR.
func NewStaticPayment(payeeVPA string, amountPaise int64) Object {
	return Object{"status": "success", "upiRef": NewUPIRef(), "payeeVpa": payeeVPA, "amountPaise": amountPaise}
}

// NewRequestResult returns a confirmation of request with only the three basic fields.
func NewRequestResult(request api.CollectionRequest, status string) Object {
	return Object{"status": status, "upiRef": NewUPIRef(), "requestId": request.ID}
}

// GetWallet returns the wallet as the client sees it.
func (c *Client) GetWallet() api.Wallet {
	c.env.t.Helper()
	return Decode[api.Wallet](c.Get("/wallet"), http.StatusOK)
}

// GetCollection returns the current state of request as the client sees it.
func (c *Client) GetCollection(request api.CollectionRequest) api.CollectionRequest {
	c.env.t.Helper()
	return Decode[api.CollectionRequest](c.Get("/collections/"+request.ID), http.StatusOK)
}

// AssertLedgerConsistent fails the test if `bohni ledger verify` would fail.
func (e *Env) AssertLedgerConsistent() {
	e.t.Helper()
	report, err := e.App.Services.Ledger.VerifyWallets(e.t.Context())
	require.NoError(e.t, err)
	assert.Empty(e.t, report.Mismatches)
}

// CountConcurrentResults calls task callCount times at once and counts each distinct result.
func CountConcurrentResults[Result comparable](callCount int, task func(index int) Result) map[Result]int {
	results := make([]Result, callCount)
	var calls sync.WaitGroup
	for index := range results {
		calls.Go(func() { results[index] = task(index) })
	}
	calls.Wait()
	counts := map[Result]int{}
	for _, result := range results {
		counts[result]++
	}
	return counts
}
