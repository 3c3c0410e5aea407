package provider

import (
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
)

// Signer signs and verifies raw bodies by the Standard Webhooks scheme. Its
// timestamps are system time, because the other party checks them too.
type Signer struct {
	webhook *standardwebhooks.Webhook
}

// NewSigner returns a Signer for a whsec_ secret.
func NewSigner(secret string) (*Signer, error) {
	webhook, err := standardwebhooks.NewWebhook(secret)
	if err != nil {
		return nil, fmt.Errorf("PROVIDER_WEBHOOK_SECRET: %w", err)
	}
	return &Signer{webhook: webhook}, nil
}

// Sign sets the signature headers for body.
func (s *Signer) Sign(header http.Header, body []byte) error {
	messageID := "msg_" + uuid.NewString()
	now := time.Now()
	signature, err := s.webhook.Sign(messageID, now, body)
	if err != nil {
		return fmt.Errorf("sign provider request: %w", err)
	}
	header.Set(standardwebhooks.HeaderWebhookID, messageID)
	header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(now.Unix(), 10))
	header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return nil
}

// Verify returns an error if the signature of body is missing, wrong or more
// than five minutes old.
func (s *Signer) Verify(header http.Header, body []byte) error {
	return s.webhook.Verify(body, header)
}
