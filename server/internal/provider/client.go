// Package provider implements the outbound calls and the signatures of the
// payment provider contract.
package provider

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"bohni/server/internal/config"
)

// RequestTimeout bounds each outbound call, including its response body.
const RequestTimeout = 10 * time.Second

// VerificationTimeout is how long an accepted verification can stay without a
// result before it is requested again.
const VerificationTimeout = 10 * time.Minute

const (
	maxResponseBytes   = 64 << 10
	maxIdleConnections = 32
)

// ErrPayoutNotFound is returned by GetPayout when the provider answers 404.
var ErrPayoutNotFound = errors.New("provider has no payout with this withdrawalId")

// VPAVerification asks whether VPA belongs to the business.
type VPAVerification struct {
	BusinessID uuid.UUID `json:"businessId"`
	VPA        string    `json:"vpa"`
	LegalName  string    `json:"legalName"`
	Mobile     string    `json:"mobile"`
}

// BankAccountVerification asks whether a bank account can receive payouts.
type BankAccountVerification struct {
	BankAccountID uuid.UUID `json:"bankAccountId"`
	HolderName    string    `json:"holderName"`
	AccountNumber string    `json:"accountNumber"`
	IFSC          string    `json:"ifsc"`
}

// Payout asks for a bank transfer. WithdrawalID is its idempotency key.
type Payout struct {
	WithdrawalID  uuid.UUID `json:"withdrawalId"`
	AmountPaise   int64     `json:"amountPaise"`
	HolderName    string    `json:"holderName"`
	AccountNumber string    `json:"accountNumber"`
	IFSC          string    `json:"ifsc"`
}

// PayoutStatus is the provider's current state of a payout.
type PayoutStatus struct {
	WithdrawalID uuid.UUID `json:"withdrawalId"`
	Status       string    `json:"status"`
	BankRef      *string   `json:"bankRef,omitempty"`
	Reason       *string   `json:"reason,omitempty"`
}

// StatusError is a response whose status is not 2xx. It omits the body, which
// may repeat an account number.
type StatusError struct {
	StatusCode int
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("provider answered with status %d", e.StatusCode)
}

// Client makes signed calls to the provider. A nil error means a 2xx response.
type Client struct {
	baseURL    string
	signer     *Signer
	httpClient *http.Client
}

// NewClient returns a Client for the provider at baseURL.
func NewClient(baseURL config.BaseURL, signer *Signer) *Client {
	return &Client{baseURL: string(baseURL), signer: signer, httpClient: &http.Client{
		Timeout: RequestTimeout,
		Transport: &http.Transport{
			Proxy:               http.ProxyFromEnvironment,
			MaxIdleConnsPerHost: maxIdleConnections,
			IdleConnTimeout:     time.Minute,
		},
		// A redirect could send an account number to another host, or turn a
		// POST into a GET whose 200 would look like acceptance.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// RequestVPAVerification starts a verification; the result arrives as a webhook.
func (c *Client) RequestVPAVerification(ctx context.Context, verification VPAVerification) error {
	return c.postJSON(ctx, "/vpa-verifications", verification)
}

// RequestBankAccountVerification starts a verification; the result arrives as a webhook.
func (c *Client) RequestBankAccountVerification(ctx context.Context, verification BankAccountVerification) error {
	return c.postJSON(ctx, "/bank-account-verifications", verification)
}

// SendPayout submits payout. It is safe to repeat.
func (c *Client) SendPayout(ctx context.Context, payout Payout) error {
	return c.postJSON(ctx, "/payouts", payout)
}

// GetPayout returns the provider's state of the payout for withdrawalID.
func (c *Client) GetPayout(ctx context.Context, withdrawalID uuid.UUID) (PayoutStatus, error) {
	body, err := c.sendRequest(ctx, http.MethodGet, "/payouts/"+withdrawalID.String(), nil)
	if statusError, ok := errors.AsType[*StatusError](err); ok && statusError.StatusCode == http.StatusNotFound {
		return PayoutStatus{}, ErrPayoutNotFound
	}
	if err != nil {
		return PayoutStatus{}, err
	}
	var status PayoutStatus
	if err := json.Unmarshal(body, &status); err != nil {
		return PayoutStatus{}, fmt.Errorf("decode payout %s: %w", withdrawalID, err)
	}
	if status.WithdrawalID != withdrawalID {
		return PayoutStatus{}, fmt.Errorf("provider answered for payout %s, expected %s", status.WithdrawalID, withdrawalID)
	}
	return status, nil
}

func (c *Client) postJSON(ctx context.Context, path string, payload any) error {
	body, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode POST %s: %w", path, err)
	}
	_, err = c.sendRequest(ctx, http.MethodPost, path, body)
	return err
}

func (c *Client) sendRequest(ctx context.Context, method, path string, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if err := c.signer.Sign(request.Header, body); err != nil {
		return nil, err
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return nil, fmt.Errorf("%s %s: %w", method, path, &StatusError{StatusCode: response.StatusCode})
	}
	return io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
}
