// Package app wires the services, jobs and router of one server instance. The
// serve command and the tests both use it.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/backoffice"
	"bohni/server/internal/clock"
	"bohni/server/internal/config"
	"bohni/server/internal/deletion"
	"bohni/server/internal/httpapi"
	"bohni/server/internal/jobs"
	"bohni/server/internal/live"
	"bohni/server/internal/mail"
	"bohni/server/internal/metrics"
	"bohni/server/internal/notice"
	"bohni/server/internal/provider"
	"bohni/server/internal/ratelimit"
)

const (
	heartbeatInterval    = 20 * time.Second
	sessionCheckInterval = 15 * time.Second
)

// Options holds what differs between the serve command and a test.
type Options struct {
	Settings   config.Server
	Clock      clock.Clock
	Logger     *slog.Logger
	BcryptCost int
}

// App is one server instance.
type App struct {
	*Operator

	Handler http.Handler
	// Services holds the domain services of the API.
	Services           *httpapi.Server
	Deletion           *deletion.Service
	Notices            *notice.Service
	CredentialResetter *backoffice.CredentialResetter
	Jobs               *jobs.Runner
	Metrics            *metrics.Metrics

	options     Options
	sender      *mail.Sender
	provider    *provider.Client
	authLimiter *ratelimit.Limiter
}

// New connects to PostgreSQL and wires an instance. The caller must call Close.
func New(options Options) (*App, error) {
	settings := options.Settings
	operatorSettings := config.Operator{Database: settings.Database, Redis: settings.Redis, Links: settings.Links}
	operator, err := NewOperator(operatorSettings, options.Clock, options.Logger)
	if err != nil {
		return nil, err
	}
	instruments := metrics.New()
	instance := &App{
		Operator: operator,
		Services: &httpapi.Server{Settings: settings, DB: operator.DB},
		Jobs:     jobs.NewRunner(operator.redis, settings.RedisKeyPrefix, options.Logger, instruments),
		Metrics:  instruments,
		options:  options,
	}
	if err := instance.wire(); err != nil {
		return nil, errors.Join(err, instance.Close())
	}
	return instance, nil
}

// RunLive publishes and delivers live events until ctx is cancelled, then closes
// the sockets.
func (a *App) RunLive(ctx context.Context) {
	var tasks sync.WaitGroup
	tasks.Go(func() { a.Publisher.Run(ctx) })
	tasks.Go(func() { a.Services.Hub.Run(ctx) })
	tasks.Wait()
}

// Close stops the services and closes the connections.
func (a *App) Close() error {
	var err error
	// It is nil if wiring failed.
	if a.Services.Confirmations != nil {
		err = a.Services.Confirmations.Close()
	}
	return errors.Join(err, a.Operator.Close())
}

func (a *App) wire() error {
	settings := a.options.Settings
	signer, err := provider.NewSigner(settings.ProviderWebhookSecret)
	if err != nil {
		return err
	}
	a.provider = provider.NewClient(settings.ProviderURL, signer)
	a.authLimiter = ratelimit.New(settings.AuthRateLimitPerMinute, a.Clock)
	if a.sender, err = mail.NewSender(settings.Mail); err != nil {
		return err
	}
	a.wireAccounts()
	for _, wireServices := range []func() error{a.wirePayments, a.wireMoney, a.wireSupport} {
		if err := wireServices(); err != nil {
			return err
		}
	}
	a.Services.Hub = a.newHub(settings.RedisKeyPrefix, a.Services.Auth)

	a.Handler, err = httpapi.NewRouter(a.Services, httpapi.RouterOptions{
		Logger:      a.Logger,
		Metrics:     a.Metrics,
		Signer:      signer,
		AuthLimiter: a.authLimiter,
		MountPages:  a.mountPages,
	})
	return err
}

func (a *App) newHub(keyPrefix string, authService *auth.Service) *live.Hub {
	return live.NewHub(live.HubOptions{
		Redis:                a.redis,
		KeyPrefix:            keyPrefix,
		Logger:               a.Logger,
		OpenSockets:          a.Metrics.OpenSockets,
		HeartbeatInterval:    heartbeatInterval,
		SessionCheckInterval: sessionCheckInterval,
		FindLiveSessions:     authService.FindLiveSessions,
		Authenticate: func(ctx context.Context, token string) (live.Identity, error) {
			principal, err := authService.Authenticate(ctx, token)
			if err != nil {
				return live.Identity{}, err
			}
			if !principal.HasPIN {
				return live.Identity{}, apperror.New(api.ErrorCodePINNotSet, "set a PIN first")
			}
			return live.Identity{
				SessionID:  principal.SessionID,
				UserID:     principal.UserID,
				BusinessID: principal.BusinessID,
				IsOwner:    principal.Role == api.RoleOwner,
			}, nil
		},
	})
}
