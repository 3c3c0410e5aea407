// Package testutil starts the real server for a test: on its own PostgreSQL
// database and Redis namespace, with an adjustable clock and fakes of the mail
// server and the payment provider. Every response and socket message is checked
// against the OpenAPI contract.
package testutil

import (
	"context"
	"log/slog"
	"maps"
	"net/http/httptest"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"bohni/server/internal/app"
	"bohni/server/internal/clock"
	"bohni/server/internal/config"
	"bohni/server/internal/testutil/smtpfake"
	"bohni/server/internal/testutil/testdb"
)

// StartTime is the first reading of every test clock: noon in Asia/Kolkata.
var StartTime = time.Date(2026, time.March, 10, 12, 0, 0, 0, clock.Kolkata)

const (
	// WaitTimeout bounds every wait for a condition.
	WaitTimeout  = 15 * time.Second
	pollInterval = 5 * time.Millisecond

	webhookSecret = "whsec_dGVzdC1vbmx5LXdlYmhvb2stc2VjcmV0LTAwMDA="

	// With the confirmation pool and a command's pool, poolSize stays within
	// testdb's budget for one test.
	poolSize       = 4
	secondPoolSize = 2
)

// Env is a running server instance and its fakes.
type Env struct {
	// URL is the instance's base URL, and the PUBLIC_URL of the first instance.
	URL      string
	App      *app.App
	DB       *gorm.DB
	Clock    *clock.Adjustable
	Mail     *smtpfake.Server
	Provider *ProviderFake
	// Variables is the instance's configuration.
	Variables map[string]string

	t      testing.TB
	server *httptest.Server
	logs   *logBuffer
}

// Option overrides a part of the configuration.
type Option func(variables map[string]string)

// WithVariable sets one environment variable of the instance.
func WithVariable(name, value string) Option {
	return func(variables map[string]string) { variables[name] = value }
}

// Start returns a running instance that stops when the test ends. Its jobs run
// only through RunJob, until StartJobs is called.
func Start(t testing.TB, options ...Option) *Env {
	t.Helper()
	env := &Env{t: t, Clock: clock.NewAdjustable(StartTime), Mail: smtpfake.Start(t), Provider: startProviderFake(t)}
	env.server = httptest.NewUnstartedServer(nil)
	env.Variables = map[string]string{
		"DATABASE_URL":               testdb.Create(t),
		"DATABASE_POOL_SIZE":         strconv.Itoa(poolSize),
		"REDIS_URL":                  testdb.GetRedisURL(),
		"REDIS_KEY_PREFIX":           testdb.CreateKeyPrefix(t),
		"LISTEN_ADDRESS":             "127.0.0.1:0",
		"PUBLIC_URL":                 "http://" + env.server.Listener.Addr().String(),
		"JWT_SECRET":                 "test-only-jwt-secret-of-32-characters",
		"ENCRYPTION_KEY":             "dGVzdC1vbmx5LWVuY3J5cHRpb24ta2V5LTAwMDAwMDA=",
		"PROVIDER_URL":               env.Provider.URL,
		"PROVIDER_WEBHOOK_SECRET":    webhookSecret,
		"SMTP_URL":                   env.Mail.URL,
		"MAIL_FROM":                  "bohni@example.com",
		"OTP_RECIPIENT_TEMPLATE":     smtpfake.RecipientTemplate,
		"UPLOAD_DIRECTORY":           t.TempDir(),
		"SUPPORT_CONTACT":            "support@example.com",
		"AUTH_RATE_LIMIT_PER_MINUTE": "1000000",
	}
	for _, apply := range options {
		apply(env.Variables)
	}
	env.startInstance()
	return env
}

// StartSecondInstance returns another instance on the same database, Redis
// namespace, clock and fakes.
func (e *Env) StartSecondInstance() *Env {
	e.t.Helper()
	second := *e
	second.server = httptest.NewUnstartedServer(nil)
	second.Variables = maps.Clone(e.Variables)
	second.Variables["DATABASE_POOL_SIZE"] = strconv.Itoa(secondPoolSize)
	second.startInstance()
	return &second
}

// ForTest returns the same instance, reporting failures to the subtest t. Make
// the subtest's clients from it.
func (e *Env) ForTest(t testing.TB) *Env {
	bound := *e
	bound.t = t
	return &bound
}

// RunJob runs the named job once and fails the test if the job fails.
func (e *Env) RunJob(name string) {
	e.t.Helper()
	require.NoError(e.t, e.App.Jobs.RunJob(e.t.Context(), name))
}

// StartJobs runs the jobs on asynq, by schedule and trigger, as in production.
func (e *Env) StartJobs() {
	RunInBackground(e.t, func(ctx context.Context) { assert.NoError(e.t, e.App.Jobs.Run(ctx)) })
}

// ExportVariables puts the configuration in the process environment, for a test
// of a command. Such a test cannot be parallel.
func (e *Env) ExportVariables() {
	for name, value := range e.Variables {
		e.t.Setenv(name, value)
	}
	e.t.Setenv("DATABASE_POOL_SIZE", strconv.Itoa(secondPoolSize))
}

// ExecuteSQL runs a statement on the test's database.
func (e *Env) ExecuteSQL(statement string, arguments ...any) {
	e.t.Helper()
	require.NoError(e.t, e.DB.Exec(statement, arguments...).Error)
}

// CountRows returns the number of rows of table that satisfy condition.
func (e *Env) CountRows(table, condition string, arguments ...any) int {
	e.t.Helper()
	var rowCount int64
	require.NoError(e.t, e.DB.Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

// GetLogs returns what the instance has logged so far.
func (e *Env) GetLogs() string {
	return e.logs.String()
}

// WaitUntil polls condition, and fails the test if it stays false for WaitTimeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(WaitTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// RunInBackground runs task in a goroutine. When the test ends, it cancels the
// task's context and waits for the task to return.
func RunInBackground(t testing.TB, task func(ctx context.Context)) {
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() { task(ctx) })
	t.Cleanup(func() {
		cancel()
		running.Wait()
	})
}

func (e *Env) startInstance() {
	e.t.Helper()
	settings, err := config.Parse[config.Server](e.Variables)
	require.NoError(e.t, err)

	e.logs = newLogBuffer(e.t)
	e.App, err = app.New(app.Options{
		Settings:   settings,
		Clock:      e.Clock,
		Logger:     slog.New(slog.NewTextHandler(e.logs, nil)),
		BcryptCost: bcrypt.MinCost,
	})
	require.NoError(e.t, err)
	e.t.Cleanup(func() { assert.NoError(e.t, e.App.Close()) })
	e.DB = e.App.DB
	RunInBackground(e.t, e.App.RunLive)

	e.server.Config.Handler = e.App.Handler
	e.server.Start()
	e.t.Cleanup(e.server.Close)
	e.URL = e.server.URL
}
