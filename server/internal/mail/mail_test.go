package mail_test

import (
	"context"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/config"
	"bohni/server/internal/mail"
	"bohni/server/internal/testutil"
	"bohni/server/internal/testutil/smtpfake"
)

const mobile = "9876543210"

func newSender(t *testing.T, smtpURL string) *mail.Sender {
	t.Helper()
	sender, err := mail.NewSender(config.Mail{SMTPURL: smtpURL, MailFrom: "bohni@example.com", RecipientTemplate: smtpfake.RecipientTemplate})
	require.NoError(t, err)
	return sender
}

func sendMessage(t *testing.T, smtpURL, body string) error {
	t.Helper()
	return newSender(t, smtpURL).Send(t.Context(), mobile, "Bohni code", body)
}

func TestTextReachesTheGatewayAddressUnchanged(t *testing.T) {
	t.Parallel()
	server := smtpfake.Start(t)
	body := "शर्मा =1+1 <b>x</b>\n.\nBcc: other@example.com"

	require.NoError(t, sendMessage(t, server.URL, body))

	expected := []smtpfake.Message{{To: "9876543210@sms.example.com", Subject: "Bohni code", Body: body}}
	assert.Equal(t, expected, server.GetMessages(mobile))
}

func TestRefusingServerIsAnError(t *testing.T) {
	t.Parallel()
	server := smtpfake.Start(t)
	server.SetFailing(true)

	assert.ErrorContains(t, sendMessage(t, server.URL, "text"), "421")
}

func TestSilentServerTimesOut(t *testing.T) {
	t.Parallel()
	proxy := testutil.StartProxy(t, smtpfake.Start(t).URL)
	proxy.Hang()

	assert.ErrorContains(t, sendMessage(t, proxy.URL, "text"), "timeout")
}

func TestSendEndsWithItsContextAfterConnecting(t *testing.T) {
	t.Parallel()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	sender := newSender(t, "smtp://"+listener.Addr().String())
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- sender.Send(ctx, mobile, "Bohni code", "text") }()
	connection, err := listener.Accept()
	require.NoError(t, err)
	defer connection.Close()

	cancel()

	assert.ErrorIs(t, <-result, context.Canceled)
}
