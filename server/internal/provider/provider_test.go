package provider_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/config"
	"bohni/server/internal/provider"
)

const secret = "whsec_MDEyMzQ1Njc4OWFiY2RlZjAxMjM0NTY3"

var withdrawalID = uuid.MustParse("0b6f2c1e-5d0a-4f7e-9c53-2a1d8e4b7f10")

func newSigner(t *testing.T) *provider.Signer {
	t.Helper()
	signer, err := provider.NewSigner(secret)
	require.NoError(t, err)
	return signer
}

func newClient(t *testing.T, handler http.HandlerFunc) *provider.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return provider.NewClient(config.BaseURL(server.URL), newSigner(t))
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	}
}

func TestPayoutIsSentAsSignedJSON(t *testing.T) {
	bodies := make(chan string, 1)
	signer := newSigner(t)
	client := newClient(t, func(_ http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		assert.NoError(t, signer.Verify(request.Header, body))
		bodies <- string(body)
	})

	require.NoError(t, client.SendPayout(t.Context(), provider.Payout{
		WithdrawalID: withdrawalID, AmountPaise: 30000, HolderName: "Sharma Stores", AccountNumber: "001234567890", IFSC: "HDFC0000053",
	}))

	assert.JSONEq(t, `{"withdrawalId": "0b6f2c1e-5d0a-4f7e-9c53-2a1d8e4b7f10", "amountPaise": 30000,
		"holderName": "Sharma Stores", "accountNumber": "001234567890", "ifsc": "HDFC0000053"}`, <-bodies)
}

func TestErrorOmitsTheResponseBody(t *testing.T) {
	client := newClient(t, respondWith(http.StatusBadRequest, "bad account 001234567890"))

	err := client.SendPayout(t.Context(), provider.Payout{})

	assert.EqualError(t, err, "POST /payouts: provider answered with status 400")
}

func TestRedirectIsNotAcceptance(t *testing.T) {
	client := newClient(t, func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/payouts" {
			http.Redirect(writer, request, "/maintenance", http.StatusFound)
		}
	})

	assert.ErrorContains(t, client.SendPayout(t.Context(), provider.Payout{}), "302")
}

func TestPayoutStatusIgnoresUnknownFields(t *testing.T) {
	client := newClient(t, respondWith(http.StatusOK, `{"withdrawalId":"`+withdrawalID.String()+`","status":"paid","mode":"IMPS"}`))

	actual, err := client.GetPayout(t.Context(), withdrawalID)

	require.NoError(t, err)
	assert.Equal(t, provider.PayoutStatus{WithdrawalID: withdrawalID, Status: "paid"}, actual)
}

func TestStatusOfAnotherPayoutIsAnError(t *testing.T) {
	client := newClient(t, respondWith(http.StatusOK, `{"withdrawalId":"`+uuid.NewString()+`","status":"rejected"}`))

	_, err := client.GetPayout(t.Context(), withdrawalID)

	assert.ErrorContains(t, err, "expected "+withdrawalID.String())
}

func TestUnknownPayoutIsReportedAsNotFound(t *testing.T) {
	_, err := newClient(t, respondWith(http.StatusNotFound, "")).GetPayout(t.Context(), withdrawalID)

	assert.ErrorIs(t, err, provider.ErrPayoutNotFound)
}

func TestSignatureCoversTheBody(t *testing.T) {
	signer, header := newSigner(t), http.Header{}
	require.NoError(t, signer.Sign(header, []byte(`{"amountPaise":100}`)))

	assert.ErrorIs(t, signer.Verify(header, []byte(`{"amountPaise":900}`)), standardwebhooks.ErrNoMatchingSignature)
}

func TestStaleSignatureIsRefused(t *testing.T) {
	webhook, err := standardwebhooks.NewWebhook(secret)
	require.NoError(t, err)
	signedAt := time.Now().Add(-6 * time.Minute)
	signature, err := webhook.Sign("msg_1", signedAt, nil)
	require.NoError(t, err)
	header := http.Header{
		"Webhook-Id":        {"msg_1"},
		"Webhook-Timestamp": {strconv.FormatInt(signedAt.Unix(), 10)},
		"Webhook-Signature": {signature},
	}

	assert.ErrorIs(t, newSigner(t).Verify(header, nil), standardwebhooks.ErrMessageTooOld)
}
