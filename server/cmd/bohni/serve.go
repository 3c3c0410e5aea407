package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"bohni/server/internal/app"
	"bohni/server/internal/clock"
	"bohni/server/internal/config"
	"bohni/server/internal/database"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 15 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	// drainTimeout exceeds the deadline of every request except a file transfer.
	drainTimeout = 15 * time.Second
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the API, web pages, live socket and jobs",
		Args:  cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			settings, err := config.Load[config.Server]()
			if err != nil {
				return err
			}
			return runServer(cmd.Context(), settings, slog.New(slog.NewJSONHandler(cmd.ErrOrStderr(), nil)))
		},
	}
}

// runServer serves until ctx is cancelled. It finishes the requests in progress
// before it stops live delivery, so that their events still reach the sockets.
func runServer(ctx context.Context, settings config.Server, logger *slog.Logger) error {
	defer runtime.KeepAlive(newHeapBallast())
	tlsConfig, err := loadTLSConfig(settings)
	if err != nil {
		return err
	}
	instance, err := app.New(app.Options{Settings: settings, Clock: clock.System{}, Logger: logger, BcryptCost: bcrypt.DefaultCost})
	if err != nil {
		return err
	}
	defer instance.Close()
	if err := database.CheckMigrated(ctx, instance.DB); err != nil {
		return err
	}

	liveContext, stopLive := context.WithCancel(context.WithoutCancel(ctx))
	defer stopLive()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		instance.RunLive(liveContext)
		return nil
	})
	group.Go(func() error { return instance.Jobs.Run(ctx) })
	group.Go(func() error {
		defer stopLive()
		server := newHTTPServer(settings.ListenAddress, instance.Handler, logger)
		server.TLSConfig = tlsConfig
		return serveHTTP(ctx, "LISTEN_ADDRESS", server, logger)
	})
	if settings.MetricsAddress != "" {
		group.Go(func() error {
			server := newHTTPServer(settings.MetricsAddress, instance.Metrics.NewHandler(), logger)
			return serveHTTP(ctx, "METRICS_ADDRESS", server, logger)
		})
	}
	return group.Wait()
}

// loadTLSConfig returns nil if the server does not terminate TLS.
func loadTLSConfig(settings config.Server) (*tls.Config, error) {
	if !settings.ServesTLS() {
		return nil, nil
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}, nil
}

func newHTTPServer(address string, handler http.Handler, logger *slog.Logger) *http.Server {
	return &http.Server{
		Addr:              address,
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
}

// serveHTTP serves until ctx is cancelled, then drains. variable is the setting
// that holds server.Addr.
func serveHTTP(ctx context.Context, variable string, server *http.Server, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", server.Addr)
	if err != nil {
		return fmt.Errorf("%s: %w", variable, err)
	}
	logger.Info("listening", "setting", variable, "address", listener.Addr().String(), "tls", server.TLSConfig != nil)

	failed := make(chan error, 1)
	go func() {
		if server.TLSConfig != nil {
			failed <- server.ServeTLS(listener, "", "")
		} else {
			failed <- server.Serve(listener)
		}
	}()
	select {
	case err := <-failed:
		return fmt.Errorf("%s: %w", variable, err)
	case <-ctx.Done():
	}

	drainContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
	defer cancel()
	err = server.Shutdown(drainContext)
	if errors.Is(err, context.DeadlineExceeded) {
		logger.Warn("closing connections that outlasted the drain timeout", "setting", variable)
		return server.Close()
	}
	return err
}
