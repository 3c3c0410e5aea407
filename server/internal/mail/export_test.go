package mail

import (
	"context"
	"crypto/tls"
	"net"

	gomail "github.com/wneessen/go-mail"
)

// SetTLSConfig lets a test trust the certificate of its own server.
func (s *Sender) SetTLSConfig(tlsConfig *tls.Config) error {
	return s.client.SetTLSConfig(tlsConfig)
}

// SetDialAddress makes every connection go to address, whatever SMTP_URL names.
func (s *Sender) SetDialAddress(address string) error {
	return gomail.WithDialContextFunc(func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, address)
	})(s.client)
}
