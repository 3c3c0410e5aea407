package config_test

import (
	"maps"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/config"
)

type variables = map[string]string

var requiredVariables = variables{
	"DATABASE_URL":            "postgres://bohni@db.example.com/bohni",
	"REDIS_URL":               "redis://redis.example.com:6379",
	"LISTEN_ADDRESS":          "127.0.0.1:8080",
	"PUBLIC_URL":              "https://pay.example.com",
	"JWT_SECRET":              "0123456789abcdef0123456789abcdef",
	"ENCRYPTION_KEY":          "MDEyMzQ1Njc4OWFiY2RlZjAxMjM0NTY3ODlhYmNkZWY=",
	"PROVIDER_URL":            "https://provider.example.com",
	"PROVIDER_WEBHOOK_SECRET": "whsec_MDEyMzQ1Njc4OWFiY2RlZjAxMjM0NTY3",
	"SMTP_URL":                "smtp://mail.example.com:587",
	"MAIL_FROM":               "Bohni <bohni@example.com>",
	"OTP_RECIPIENT_TEMPLATE":  "{mobile}@sms.example.com",
	"UPLOAD_DIRECTORY":        "uploads",
	"SUPPORT_CONTACT":         "support@example.com",
}

func parseServer(overrides variables) (config.Server, error) {
	merged := maps.Clone(requiredVariables)
	maps.Copy(merged, overrides)
	return config.Parse[config.Server](merged)
}

func TestOptionalVariablesHaveDefaults(t *testing.T) {
	actual, err := parseServer(nil)

	require.NoError(t, err)
	assert.Equal(t, 5, actual.RetentionYears)
	assert.Equal(t, 20, actual.DatabasePoolSize)
	assert.Equal(t, "bohni", actual.RedisKeyPrefix)
	assert.Empty(t, actual.TrustedProxies)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range requiredVariables {
		_, err := parseServer(variables{name: ""})

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for _, invalid := range []struct{ name, value string }{
		{"DATABASE_URL", "mysql://db"},
		{"DATABASE_POOL_SIZE", "many"},
		{"DATABASE_POOL_SIZE", "0"},
		{"REDIS_URL", "redis.example.com:6379"},
		{"REDIS_KEY_PREFIX", "{bohni}"},
		{"LISTEN_ADDRESS", "8080"},
		{"METRICS_ADDRESS", "localhost"},
		{"PUBLIC_URL", "http://pay.example.com"},
		{"PUBLIC_URL", "pay.example.com"},
		{"PROVIDER_URL", "http://127.0.0.1.example.com"},
		{"JWT_SECRET", "short"},
		{"ENCRYPTION_KEY", "c2hvcnQ="},
		{"PROVIDER_WEBHOOK_SECRET", "MDEyMzQ1Njc4OWFiY2RlZjAxMjM0NTY3"},
		{"SMTP_URL", "mail.example.com:587"},
		{"MAIL_FROM", "Bohni"},
		{"OTP_RECIPIENT_TEMPLATE", "sms@example.com"},
		{"TRUSTED_PROXIES", "proxy.example.com"},
		{"CORS_ALLOWED_ORIGINS", "*"},
		{"RETENTION_YEARS", "0"},
		{"AUTH_RATE_LIMIT_PER_MINUTE", "-1"},
		{"TLS_CERT_FILE", "certificate.pem"},
	} {
		_, err := parseServer(variables{invalid.name: invalid.value})

		assert.ErrorContains(t, err, invalid.name, "value %q", invalid.value)
	}
}

func TestErrorOmitsTheValueOfASecret(t *testing.T) {
	for name, value := range (variables{
		"DATABASE_URL":   "postgres://bohni:hunter2@db:port/bohni",
		"SMTP_URL":       "smtp://bohni:hunter2@mail:port",
		"JWT_SECRET":     "hunter2",
		"ENCRYPTION_KEY": "hunter2",
	}) {
		_, err := parseServer(variables{name: value})

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestPlaintextOnAPublicAddressIsRefused(t *testing.T) {
	for _, address := range []string{":8080", "0.0.0.0:8080", "192.0.2.1:8080"} {
		_, err := parseServer(variables{"LISTEN_ADDRESS": address})

		assert.ErrorContains(t, err, "TRUSTED_PROXIES", address)
	}
}

func TestPublicAddressIsAcceptedWithTLSOrAProxy(t *testing.T) {
	_, tlsErr := parseServer(variables{"LISTEN_ADDRESS": ":443", "TLS_CERT_FILE": "certificate.pem", "TLS_KEY_FILE": "key.pem"})
	_, proxyErr := parseServer(variables{"LISTEN_ADDRESS": ":8080", "TRUSTED_PROXIES": "192.0.2.1"})

	assert.NoError(t, tlsErr)
	assert.NoError(t, proxyErr)
}

func TestBaseURLMayUseHTTPOnLoopbackAndLosesItsTrailingSlash(t *testing.T) {
	actual, err := parseServer(variables{"PUBLIC_URL": "http://localhost:8080/"})

	require.NoError(t, err)
	assert.Equal(t, config.BaseURL("http://localhost:8080"), actual.PublicURL)
}

func TestTrustedProxiesTakeAddressesAndRanges(t *testing.T) {
	actual, err := parseServer(variables{"TRUSTED_PROXIES": "192.0.2.1, 198.51.100.0/24"})

	require.NoError(t, err)
	expected := config.Networks{netip.MustParsePrefix("192.0.2.1/32"), netip.MustParsePrefix("198.51.100.0/24")}
	assert.Equal(t, expected, actual.TrustedProxies)
}
