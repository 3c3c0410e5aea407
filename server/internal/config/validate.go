package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
)

// MobilePlaceholder is the part of OTP_RECIPIENT_TEMPLATE that the mobile
// number replaces.
const MobilePlaceholder = "{mobile}"

const (
	minJWTSecretLength = 32
	minPoolSize        = 2
)

func (d Database) validate() error {
	_, err := pgx.ParseConfig(d.DatabaseURL)
	return errors.Join(
		checkSetting("DATABASE_URL", err == nil, "must be a PostgreSQL URL such as postgres://user@host:5432/bohni"),
		checkSetting("DATABASE_POOL_SIZE", d.DatabasePoolSize >= minPoolSize, "must be at least 2"),
	)
}

func (r Redis) validate() error {
	_, err := redis.ParseURL(r.RedisURL)
	return errors.Join(
		checkSetting("REDIS_URL", err == nil, "must be a Redis URL such as redis://host:6379/0"),
		checkSetting("REDIS_KEY_PREFIX", !strings.ContainsAny(r.RedisKeyPrefix, "{} "), "must not contain braces or spaces"),
	)
}

func (m Mail) validate() error {
	server, err := url.Parse(m.SMTPURL)
	isSMTPURL := err == nil && (server.Scheme == "smtp" || server.Scheme == "smtps") && server.Hostname() != ""
	isTemplate := strings.Contains(m.RecipientTemplate, MobilePlaceholder) &&
		isMailAddress(strings.ReplaceAll(m.RecipientTemplate, MobilePlaceholder, "9876543210"))
	return errors.Join(
		checkSetting("SMTP_URL", isSMTPURL, "must be smtp://host:port or smtps://host:port"),
		checkSetting("MAIL_FROM", isMailAddress(m.MailFrom), "must be a mail address"),
		checkSetting("OTP_RECIPIENT_TEMPLATE", isTemplate, "must be a mail address that contains {mobile}"),
	)
}

func (o Operator) validate() error {
	return errors.Join(o.Database.validate(), o.Redis.validate())
}

func (s Server) validate() error {
	_, err := standardwebhooks.NewWebhook(s.ProviderWebhookSecret)
	isWebhookSecret := err == nil && strings.HasPrefix(s.ProviderWebhookSecret, "whsec_")
	return errors.Join(
		s.Database.validate(),
		s.Redis.validate(),
		s.Mail.validate(),
		s.validateTransport(),
		checkSetting("METRICS_ADDRESS", s.MetricsAddress == "" || isHostPort(s.MetricsAddress), "must be host:port"),
		checkSetting("JWT_SECRET", len(s.JWTSecret) >= minJWTSecretLength, "must have at least 32 characters"),
		checkSetting("PROVIDER_WEBHOOK_SECRET", isWebhookSecret, "must be whsec_ followed by base64"),
		checkSetting("RETENTION_YEARS", s.RetentionYears >= 1, "must be at least 1"),
		checkSetting("AUTH_RATE_LIMIT_PER_MINUTE", s.AuthRateLimitPerMinute >= 1, "must be at least 1"),
	)
}

// ServesTLS reports whether the server terminates TLS itself.
func (s Server) ServesTLS() bool {
	return s.TLSCertFile != ""
}

func (s Server) validateTransport() error {
	if !isHostPort(s.ListenAddress) {
		return errors.New("LISTEN_ADDRESS: must be host:port")
	}
	if (s.TLSCertFile == "") != (s.TLSKeyFile == "") {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE: must be set together")
	}
	host, _, _ := net.SplitHostPort(s.ListenAddress)
	return checkSetting("LISTEN_ADDRESS", s.ServesTLS() || IsLoopbackHost(host) || len(s.TrustedProxies) > 0,
		"must be loopback unless TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES, are set")
}

func checkSetting(variable string, isValid bool, rule string) error {
	if isValid {
		return nil
	}
	return fmt.Errorf("%s: %s", variable, rule)
}

func isHostPort(address string) bool {
	_, port, err := net.SplitHostPort(address)
	if err != nil {
		return false
	}
	_, err = strconv.ParseUint(port, 10, 16)
	return err == nil
}

func isMailAddress(address string) bool {
	_, err := mail.ParseAddress(address)
	return err == nil
}
