// Package config reads and validates the environment variables. Every error
// names the variable and omits its value, which may be a secret.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Database holds the settings of every command that uses PostgreSQL.
type Database struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// Redis holds the settings of every command that uses Redis.
type Redis struct {
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	RedisKeyPrefix string `env:"REDIS_KEY_PREFIX" envDefault:"bohni"`
}

// Mail holds the settings of every command that sends text messages.
type Mail struct {
	SMTPURL           string `env:"SMTP_URL,notEmpty"`
	MailFrom          string `env:"MAIL_FROM,notEmpty"`
	RecipientTemplate string `env:"OTP_RECIPIENT_TEMPLATE,notEmpty"`
}

// Links holds the settings of every command that builds a link to a web page.
type Links struct {
	PublicURL BaseURL `env:"PUBLIC_URL,notEmpty"`
}

// Operator holds the settings of the operator commands that publish live events.
type Operator struct {
	Database
	Redis
	Links
}

// Server holds the settings of `bohni serve`.
type Server struct {
	Database
	Redis
	Mail
	Links

	ListenAddress  string `env:"LISTEN_ADDRESS,notEmpty"`
	MetricsAddress string `env:"METRICS_ADDRESS"`

	JWTSecret     string `env:"JWT_SECRET,notEmpty"`
	EncryptionKey Key    `env:"ENCRYPTION_KEY,notEmpty"`

	ProviderURL           BaseURL `env:"PROVIDER_URL,notEmpty"`
	ProviderWebhookSecret string  `env:"PROVIDER_WEBHOOK_SECRET,notEmpty"`

	UploadDirectory string `env:"UPLOAD_DIRECTORY,notEmpty"`
	SupportContact  string `env:"SUPPORT_CONTACT,notEmpty"`
	RetentionYears  int    `env:"RETENTION_YEARS" envDefault:"5"`

	TLSCertFile            string   `env:"TLS_CERT_FILE"`
	TLSKeyFile             string   `env:"TLS_KEY_FILE"`
	TrustedProxies         Networks `env:"TRUSTED_PROXIES"`
	CORSAllowedOrigins     Origins  `env:"CORS_ALLOWED_ORIGINS"`
	AuthRateLimitPerMinute int      `env:"AUTH_RATE_LIMIT_PER_MINUTE" envDefault:"300"`
}

// Settings is a group of variables that Load can read.
type Settings interface {
	Database | Mail | Operator | Server
	validate() error
}

// Load reads one group of settings from the process environment.
func Load[T Settings]() (T, error) {
	return Parse[T](nil)
}

// Parse reads one group of settings from variables, or from the process
// environment if variables is nil.
func Parse[T Settings](variables map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: variables})
	if err != nil {
		return settings, nameVariables(reflect.TypeFor[T](), err)
	}
	return settings, settings.validate()
}

// nameVariables rewrites the library's parse errors, which name the struct
// field, to name the variable.
func nameVariables(settingsType reflect.Type, err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	problems := make([]error, len(aggregate.Errors))
	for index, problem := range aggregate.Errors {
		problems[index] = problem
		if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			field, _ := settingsType.FieldByName(parseError.Name)
			name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			problems[index] = fmt.Errorf("%s: %w", name, parseError.Err)
		}
	}
	return errors.Join(problems...)
}
