package httpapi

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/provider"
	"bohni/server/internal/ratelimit"
)

// MaxBodyBytes is the size limit of every request body except an upload.
const MaxBodyBytes = 64 << 10

// Requests in progress on one instance. Each kind of caller has its own limit,
// so a flood of one kind cannot refuse the others.
const (
	maxProviderRequests = 4096
	maxSessionRequests  = 1024
	maxPublicRequests   = 512
)

type principalKey struct{}

// guard applies the contract's rules before a handler runs.
type guard struct {
	operations  map[routeKey]*operation
	auth        *auth.Service
	signer      *provider.Signer
	authLimiter *ratelimit.Limiter
	slots       map[accessLevel]chan struct{}
}

func newGuard(operations map[routeKey]*operation, authService *auth.Service, options RouterOptions) *guard {
	sessionSlots := make(chan struct{}, maxSessionRequests)
	return &guard{
		operations:  operations,
		auth:        authService,
		signer:      options.Signer,
		authLimiter: options.AuthLimiter,
		slots: map[accessLevel]chan struct{}{
			accessPublic:   make(chan struct{}, maxPublicRequests),
			accessProvider: make(chan struct{}, maxProviderRequests),
			accessSetup:    sessionSlots,
			accessMember:   sessionSlots,
			accessOwner:    sessionSlots,
		},
	}
}

// getPrincipal returns the caller of an operation that requires a session.
func getPrincipal(ctx context.Context) auth.Principal {
	return ctx.Value(principalKey{}).(auth.Principal)
}

func (g *guard) guardOperation(c *gin.Context) {
	if err := g.runOperation(c); err != nil {
		writeError(c, err)
	}
}

// runOperation checks the caller before the content, so 401 and 403 precede 422.
func (g *guard) runOperation(c *gin.Context) error {
	current, ok := g.operations[routeKey{method: c.Request.Method, route: c.FullPath()}]
	if !ok {
		return apperror.NewNotFound("route")
	}
	if err := g.checkRateLimit(c, current); err != nil {
		return err
	}
	// The body is read before a slot is taken, so a slow sender holds none.
	body, err := readBody(c, current)
	if err != nil {
		return err
	}

	slots := g.slots[current.access]
	select {
	case slots <- struct{}{}:
		defer func() { <-slots }()
	default:
		return apperror.New(api.ErrorCodeUnavailable, "too many requests are in progress")
	}

	ctx, cancel := context.WithTimeout(c.Request.Context(), max(requestTimeout, current.transferTimeout))
	defer cancel()
	ctx, err = g.authorizeCaller(ctx, c.Request.Header, current, body)
	if err != nil {
		return err
	}
	c.Request = c.Request.WithContext(ctx)
	if err := validateRequest(c, current); err != nil {
		return err
	}
	if err := extendDeadlines(c, current.transferTimeout); err != nil {
		return err
	}
	c.Next()
	return nil
}

func (g *guard) checkRateLimit(c *gin.Context, current *operation) error {
	if !current.isRateLimited {
		return nil
	}
	if isAllowed, retryAt := g.authLimiter.Allow(c.ClientIP()); !isAllowed {
		return apperror.New(api.ErrorCodeRateLimited, "too many authentication requests from this address").WithLockedUntil(retryAt)
	}
	return nil
}

// authorizeCaller returns ctx with the principal, if the operation has one.
func (g *guard) authorizeCaller(ctx context.Context, header http.Header, current *operation, body []byte) (context.Context, error) {
	if current.access == accessPublic {
		return ctx, nil
	}
	if current.access == accessProvider {
		if err := g.signer.Verify(header, body); err != nil {
			return nil, apperror.New(api.ErrorCodeInvalidSignature, "the signature is missing, wrong or stale").WithCause(err)
		}
		return ctx, nil
	}

	scheme, token, _ := strings.Cut(header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return nil, apperror.New(api.ErrorCodeUnauthenticated, "the Authorization header has no bearer token")
	}
	principal, err := g.auth.Authenticate(ctx, token)
	if err != nil {
		return nil, err
	}
	return context.WithValue(ctx, principalKey{}, principal), checkAccess(current, principal)
}

func checkAccess(current *operation, principal auth.Principal) error {
	switch {
	case current.access == accessOwner && principal.Role != api.RoleOwner:
		return apperror.New(api.ErrorCodeOwnerOnly, "only the owner may do this")
	case current.access != accessSetup && !principal.HasPIN:
		return apperror.New(api.ErrorCodePINNotSet, "set a PIN first")
	case current.requiresActiveBusiness && principal.IsSuspended:
		return apperror.New(api.ErrorCodeBusinessSuspended, "the business is suspended")
	}
	return nil
}

// readBody returns the body of a JSON operation and leaves it readable. An
// upload is left for its handler to stream.
func readBody(c *gin.Context, current *operation) ([]byte, error) {
	if current.isUpload {
		return nil, limitUpload(c)
	}
	if c.Request.ContentLength > MaxBodyBytes {
		return nil, errBodyTooLarge
	}
	if current.jsonSchema == nil {
		return nil, nil
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, MaxBodyBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, errBodyTooLarge
	}
	if err != nil {
		return nil, apperror.New(api.ErrorCodeValidationFailed, "the request body is incomplete").WithCause(err)
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return body, nil
}

// extendDeadlines lifts the listener's read and write timeouts for a transfer.
func extendDeadlines(c *gin.Context, timeout time.Duration) error {
	if timeout == 0 {
		return nil
	}
	controller := http.NewResponseController(c.Writer)
	deadline := time.Now().Add(timeout)
	if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
		return fmt.Errorf("extend connection deadlines: %w", err)
	}
	return nil
}
