package httpapi

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"runtime/debug"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/config"
	"bohni/server/internal/metrics"
)

const (
	requestIDHeader  = "X-Request-Id"
	livePath         = "/live"
	confirmationPath = "/internal/payment-confirmations"
	healthPath       = "/healthz"
	readinessPath    = "/readyz"
)

// observeRequests assigns the request id, and measures and logs the request. It
// logs the route pattern, never the path, query or body, which hold tokens and
// users' text.
func observeRequests(logger *slog.Logger, instruments *metrics.Metrics) gin.HandlerFunc {
	return func(c *gin.Context) {
		start := time.Now()
		requestID := rand.Text()
		c.Header(requestIDHeader, requestID)

		// Deferred, so that a response aborted by a panic is logged too.
		defer func() {
			route, status, duration := c.FullPath(), c.Writer.Status(), time.Since(start)
			if route != "" && route != livePath {
				instruments.RequestDuration.WithLabelValues(c.Request.Method, route, strconv.Itoa(status)).Observe(duration.Seconds())
			}
			if status == http.StatusOK && isRoutine(route) {
				return
			}
			attributes := []any{
				"requestId", requestID, "method", c.Request.Method, "route", route,
				"status", status, "durationMs", duration.Milliseconds(),
			}
			if last := c.Errors.Last(); last != nil {
				attributes = append(attributes, "error", last.Err)
			}
			logger.Log(c.Request.Context(), getLogLevel(status), "request", attributes...)
		}()
		c.Next()
	}
}

// isRoutine reports whether route succeeds too often to log.
func isRoutine(route string) bool {
	return route == confirmationPath || route == healthPath || route == readinessPath || route == livePath
}

func getLogLevel(status int) slog.Level {
	switch {
	case status == http.StatusServiceUnavailable:
		return slog.LevelWarn
	case status >= http.StatusInternalServerError:
		return slog.LevelError
	default:
		return slog.LevelInfo
	}
}

// recoverPanics replaces gin.Recovery, which logs the request's headers.
func recoverPanics(c *gin.Context) {
	defer func() {
		switch recovered := recover(); recovered {
		case nil:
		case http.ErrAbortHandler:
			panic(recovered)
		default:
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

func setSecurityHeaders(publicURL config.BaseURL) gin.HandlerFunc {
	isHTTPS := strings.HasPrefix(string(publicURL), "https://")
	return func(c *gin.Context) {
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
		if isHTTPS {
			c.Header("Strict-Transport-Security", "max-age=31536000")
		}
	}
}

// refusePlaintext accepts an unencrypted connection only from loopback or a
// trusted proxy. Health checks carry no data and come from any address.
func refusePlaintext(trustedProxies config.Networks) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.Request.TLS != nil || c.FullPath() == healthPath || c.FullPath() == readinessPath {
			return
		}
		peer, _ := netip.ParseAddrPort(c.Request.RemoteAddr)
		if address := peer.Addr().Unmap(); !address.IsLoopback() && !trustedProxies.Contains(address) {
			writeError(c, apperror.New(api.ErrorCodeUnavailable, "plaintext is accepted only from loopback or TRUSTED_PROXIES"))
		}
	}
}

func limitPageRequests(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, MaxBodyBytes)
	c.Next()
}
