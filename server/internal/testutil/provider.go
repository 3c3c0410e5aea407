package testutil

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/provider"
)

// ProviderFake receives the server's outbound calls. It checks each signature
// and records the call; a test sends the webhooks itself, with PostAsProvider.
type ProviderFake struct {
	URL string

	t      testing.TB
	signer *provider.Signer

	mutex                    sync.Mutex
	failureStatus            int
	vpaVerifications         []provider.VPAVerification
	bankAccountVerifications []provider.BankAccountVerification
	payouts                  []provider.Payout
	payoutStatuses           map[uuid.UUID]provider.PayoutStatus
}

func startProviderFake(t testing.TB) *ProviderFake {
	t.Helper()
	signer, err := provider.NewSigner(webhookSecret)
	require.NoError(t, err)
	fake := &ProviderFake{t: t, signer: signer, payoutStatuses: map[uuid.UUID]provider.PayoutStatus{}}

	mux := http.NewServeMux()
	mux.Handle("POST /vpa-verifications", recordCalls(fake, &fake.vpaVerifications))
	mux.Handle("POST /bank-account-verifications", recordCalls(fake, &fake.bankAccountVerifications))
	mux.Handle("POST /payouts", recordCalls(fake, &fake.payouts))
	mux.Handle("GET /payouts/{id}", fake.newHandler(fake.writePayoutStatus))
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	fake.URL = server.URL
	return fake
}

// SetFailureStatus makes every call answer status and go unrecorded. Zero
// restores normal answers.
func (p *ProviderFake) SetFailureStatus(status int) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.failureStatus = status
}

// SetPayoutStatus sets the answer to a poll of that payout. Without one, a
// received payout is processing and any other is 404.
func (p *ProviderFake) SetPayoutStatus(status provider.PayoutStatus) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.payoutStatuses[status.WithdrawalID] = status
}

// GetVPAVerifications returns the accepted calls, oldest first.
func (p *ProviderFake) GetVPAVerifications() []provider.VPAVerification {
	return copyCalls(p, &p.vpaVerifications)
}

// GetBankAccountVerifications returns the accepted calls, oldest first.
func (p *ProviderFake) GetBankAccountVerifications() []provider.BankAccountVerification {
	return copyCalls(p, &p.bankAccountVerifications)
}

// GetPayouts returns the accepted calls, repeats included, oldest first.
func (p *ProviderFake) GetPayouts() []provider.Payout {
	return copyCalls(p, &p.payouts)
}

// newHandler calls respond, under the mutex, for a correctly signed request.
func (p *ProviderFake) newHandler(respond func(http.ResponseWriter, *http.Request, []byte)) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		if err != nil || !assert.NoError(p.t, p.signer.Verify(request.Header, body)) {
			writer.WriteHeader(http.StatusUnauthorized)
			return
		}
		p.mutex.Lock()
		defer p.mutex.Unlock()
		if p.failureStatus != 0 {
			writer.WriteHeader(p.failureStatus)
			return
		}
		respond(writer, request, body)
	})
}

func (p *ProviderFake) writePayoutStatus(writer http.ResponseWriter, request *http.Request, _ []byte) {
	withdrawalID, _ := uuid.Parse(request.PathValue("id"))
	status, isSet := p.payoutStatuses[withdrawalID]
	if !isSet {
		if !slices.ContainsFunc(p.payouts, func(payout provider.Payout) bool { return payout.WithdrawalID == withdrawalID }) {
			writer.WriteHeader(http.StatusNotFound)
			return
		}
		status = provider.PayoutStatus{WithdrawalID: withdrawalID, Status: "processing"}
	}
	assert.NoError(p.t, json.NewEncoder(writer).Encode(status))
}

func recordCalls[T any](fake *ProviderFake, calls *[]T) http.Handler {
	return fake.newHandler(func(writer http.ResponseWriter, _ *http.Request, body []byte) {
		var call T
		if err := json.Unmarshal(body, &call); err != nil {
			fake.t.Errorf("decode provider call: %v", err)
			writer.WriteHeader(http.StatusBadRequest)
			return
		}
		*calls = append(*calls, call)
		writer.WriteHeader(http.StatusAccepted)
	})
}

func copyCalls[T any](fake *ProviderFake, calls *[]T) []T {
	fake.mutex.Lock()
	defer fake.mutex.Unlock()
	return slices.Clone(*calls)
}
