// Package mail sends text messages to mobile numbers through the operator's
// mail-to-SMS gateway.
package mail

import (
	"context"
	"fmt"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"bohni/server/internal/config"
)

const (
	// phaseTimeout bounds each phase of an SMTP session, such as its greeting.
	phaseTimeout = 5 * time.Second
	// sessionTimeout is below the app's 15 s request timeout, so that the user is
	// told about a mail server that is slow in every phase.
	sessionTimeout = 10 * time.Second
)

// Sender sends plain text over SMTP. It is safe for concurrent use.
type Sender struct {
	client            *gomail.Client
	from              string
	recipientTemplate string
}

// NewSender returns a Sender. It does not connect until the first message.
func NewSender(settings config.Mail) (*Sender, error) {
	server, err := url.Parse(settings.SMTPURL)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	client, err := gomail.NewClient(server.Hostname(), buildClientOptions(server)...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: settings.MailFrom, recipientTemplate: settings.RecipientTemplate}, nil
}

// Send delivers body to the gateway address of the 10-digit mobile number and
// returns once the SMTP server has accepted it.
func (s *Sender) Send(ctx context.Context, mobile, subject, body string) error {
	message := gomail.NewMsg()
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set mail sender: %w", err)
	}
	if err := message.To(strings.ReplaceAll(s.recipientTemplate, config.MobilePlaceholder, mobile)); err != nil {
		return fmt.Errorf("set mail recipient: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)

	return runSession(ctx, func(ctx context.Context) error {
		return s.client.DialAndSendWithContext(ctx, message)
	})
}

// CheckServer connects to the SMTP server as Send does, and sends nothing.
func (s *Sender) CheckServer(ctx context.Context) error {
	return runSession(ctx, func(ctx context.Context) error {
		connection, err := s.client.DialToSMTPClientWithContext(ctx)
		if err != nil {
			return err
		}
		return s.client.CloseWithSMTPClient(connection)
	})
}

// runSession returns when session does, or when ctx or sessionTimeout ends.
// go-mail applies a context only to dialling; phaseTimeout ends an abandoned session.
func runSession(ctx context.Context, session func(context.Context) error) (err error) {
	ctx, cancel := context.WithTimeout(ctx, sessionTimeout)
	defer cancel()
	result := make(chan error, 1)
	go func() { result <- session(ctx) }()
	select {
	case err = <-result:
	case <-ctx.Done():
		err = ctx.Err()
	}
	if err != nil {
		return fmt.Errorf("SMTP session: %w", err)
	}
	return nil
}

func buildClientOptions(server *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(phaseTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case server.Scheme == "smtps":
		options = append(options, gomail.WithSSLPort(false))
	case config.IsLoopbackHost(server.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Discovery excludes PLAIN on an unencrypted connection.
		authType = gomail.SMTPAuthPlain
	default:
		options = append(options, gomail.WithTLSPortPolicy(gomail.TLSMandatory))
	}
	if port, err := strconv.Atoi(server.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if server.User != nil {
		password, _ := server.User.Password()
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	return options
}
