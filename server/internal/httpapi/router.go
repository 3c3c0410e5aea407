package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/config"
	"bohni/server/internal/metrics"
	"bohni/server/internal/provider"
	"bohni/server/internal/ratelimit"
)

// RouterOptions holds the dependencies of the middleware.
type RouterOptions struct {
	Logger      *slog.Logger
	Metrics     *metrics.Metrics
	Signer      *provider.Signer
	AuthLimiter *ratelimit.Limiter
	// MountPages adds the web pages. Their requests have the default deadline
	// and body limit.
	MountPages func(router gin.IRouter)
}

// NewRouter returns the handler of the API, the web pages and the live socket.
func NewRouter(server *Server, options RouterOptions) (http.Handler, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	operations, err := loadOperations(spec)
	if err != nil {
		return nil, err
	}
	engine, err := newEngine(server.Settings.TrustedProxies)
	if err != nil {
		return nil, err
	}

	engine.Use(
		observeRequests(options.Logger, options.Metrics),
		recoverPanics,
		setSecurityHeaders(server.Settings.PublicURL),
		refusePlaintext(server.Settings.TrustedProxies),
	)
	engine.NoRoute(func(c *gin.Context) { writeError(c, apperror.NewNotFound("route")) })
	engine.GET(livePath, gin.WrapH(server.Hub))
	options.MountPages(engine.Group("", limitPageRequests))

	routes := engine.Group("")
	if origins := server.Settings.CORSAllowedOrigins; len(origins) > 0 {
		routes.Use(newCORS(origins))
		// The middleware answers a preflight, but runs only for a matched route.
		routes.OPTIONS("/*path")
	}
	routes.Use(newGuard(operations, server.Auth, options).guardOperation)
	registerHandlers(routes, server)
	return engine, nil
}

func newEngine(trustedProxies config.Networks) (*gin.Engine, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}

	networks := make([]string, len(trustedProxies))
	for index, network := range trustedProxies {
		networks[index] = network.String()
	}
	if err := engine.SetTrustedProxies(networks); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	return engine, nil
}

func newCORS(origins config.Origins) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type"},
		ExposeHeaders: []string{"Content-Disposition", "Date", "Retry-After", requestIDHeader},
		MaxAge:        time.Hour,
	})
}

func registerHandlers(routes gin.IRouter, server *Server) {
	handler := api.NewStrictHandlerWithOptions(server, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(routes, handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
}

// copyContext gives a handler a copy of the Gin context. Gin reuses the original
// for the next request, while goroutines of database/sql may still read it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}
