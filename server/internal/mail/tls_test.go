package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/mail"
	"bohni/server/internal/testutil/smtpfake"
)

// startTLSServer returns a server and a client configuration that trusts its certificate.
func startTLSServer(t *testing.T, scheme string) (*smtpfake.Server, *tls.Config) {
	t.Helper()
	issuer := httptest.NewTLSServer(nil)
	issuer.Close()
	roots := x509.NewCertPool()
	roots.AddCert(issuer.Certificate())
	return smtpfake.StartWithTLS(t, scheme, issuer.TLS.Certificates), &tls.Config{RootCAs: roots, ServerName: "127.0.0.1"}
}

// newRemoteSender returns a Sender whose SMTP_URL is not loopback, but which
// connects only to server.
func newRemoteSender(t *testing.T, server *smtpfake.Server) *mail.Sender {
	t.Helper()
	sender := newSender(t, "smtp://mail.invalid:587")
	require.NoError(t, sender.SetDialAddress(strings.TrimPrefix(server.URL, "smtp://")))
	return sender
}

func TestSMTPSDeliversOverTLS(t *testing.T) {
	t.Parallel()
	server, clientConfig := startTLSServer(t, "smtps")
	sender := newSender(t, server.URL)
	require.NoError(t, sender.SetTLSConfig(clientConfig))

	require.NoError(t, sender.Send(t.Context(), mobile, "Bohni code", "text"))

	assert.Len(t, server.GetMessages(mobile), 1)
}

func TestSMTPSRefusesAnUntrustedCertificate(t *testing.T) {
	t.Parallel()
	server, _ := startTLSServer(t, "smtps")

	assert.ErrorContains(t, sendMessage(t, server.URL, "text"), "certificate")
}

func TestRemoteServerIsReachedThroughSTARTTLS(t *testing.T) {
	t.Parallel()
	server, clientConfig := startTLSServer(t, "smtp")
	sender := newRemoteSender(t, server)
	require.NoError(t, sender.SetTLSConfig(clientConfig))

	require.NoError(t, sender.Send(t.Context(), mobile, "Bohni code", "text"))

	assert.Len(t, server.GetMessages(mobile), 1)
}

func TestSTARTTLSRefusesAnUntrustedCertificate(t *testing.T) {
	t.Parallel()
	server, _ := startTLSServer(t, "smtp")

	assert.ErrorContains(t, newRemoteSender(t, server).Send(t.Context(), mobile, "Bohni code", "text"), "certificate")
}

func TestRemoteServerWithoutSTARTTLSIsRefused(t *testing.T) {
	t.Parallel()

	err := newRemoteSender(t, smtpfake.Start(t)).Send(t.Context(), mobile, "Bohni code", "text")

	assert.ErrorContains(t, err, "STARTTLS")
}
