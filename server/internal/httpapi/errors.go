package httpapi

import (
	"context"
	"errors"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/database"
)

const retryAfterSeconds = "1"

var errBodyTooLarge = apperror.New(api.ErrorCodeBodyTooLarge, "the request body exceeds 64 KB")

// wrongFactorCodes are 401 while signing in, and 422 inside a session, where 401
// would sign the user out.
var wrongFactorCodes = []api.ErrorCode{
	api.ErrorCodeWrongPassword,
	api.ErrorCodeWrongPIN,
	api.ErrorCodeWrongOTP,
	api.ErrorCodeOTPExpired,
	api.ErrorCodeOTPAttemptsExhausted,
}

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeUnauthenticated:      http.StatusUnauthorized,
	api.ErrorCodeInvalidSignature:     http.StatusUnauthorized,
	api.ErrorCodeWrongCredentials:     http.StatusUnauthorized,
	api.ErrorCodeWrongPassword:        http.StatusUnauthorized,
	api.ErrorCodeWrongPIN:             http.StatusUnauthorized,
	api.ErrorCodePINAttemptsExhausted: http.StatusUnauthorized,
	api.ErrorCodeWrongOTP:             http.StatusUnauthorized,
	api.ErrorCodeOTPExpired:           http.StatusUnauthorized,
	api.ErrorCodeOTPAttemptsExhausted: http.StatusUnauthorized,
	api.ErrorCodeStepExpired:          http.StatusUnauthorized,
	api.ErrorCodePINNotSet:            http.StatusForbidden,
	api.ErrorCodeOwnerOnly:            http.StatusForbidden,
	api.ErrorCodeBusinessSuspended:    http.StatusForbidden,
	api.ErrorCodeNotFound:             http.StatusNotFound,
	api.ErrorCodePINAlreadySet:        http.StatusConflict,
	api.ErrorCodeAlreadyJoined:        http.StatusConflict,
	api.ErrorCodeRequestConflict:      http.StatusConflict,
	api.ErrorCodeWithdrawalsPaused:    http.StatusConflict,
	api.ErrorCodeTicketClosed:         http.StatusConflict,
	api.ErrorCodeLimitReached:         http.StatusConflict,
	api.ErrorCodeBodyTooLarge:         http.StatusRequestEntityTooLarge,
	api.ErrorCodeValidationFailed:     http.StatusUnprocessableEntity,
	api.ErrorCodeAccountLocked:        http.StatusLocked,
	api.ErrorCodeOTPResendTooSoon:     http.StatusTooManyRequests,
	api.ErrorCodeOTPResendLimit:       http.StatusTooManyRequests,
	api.ErrorCodeRateLimited:          http.StatusTooManyRequests,
	api.ErrorCodeInternal:             http.StatusInternalServerError,
	api.ErrorCodeOTPDeliveryFailed:    http.StatusServiceUnavailable,
	api.ErrorCodeUnavailable:          http.StatusServiceUnavailable,
}

// writeError answers with the contract's Error and records err for the log.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() {
		// Cutting the connection keeps a truncated download from looking complete.
		panic(http.ErrAbortHandler)
	}

	coded, status := ClassifyError(c, err)
	body := api.Error{
		Code:         coded.Code,
		Message:      coded.Message,
		AttemptsLeft: coded.AttemptsLeft,
		LockedUntil:  coded.LockedUntil,
		TraceID:      new(c.Writer.Header().Get(requestIDHeader)),
	}
	if len(coded.FieldErrors) > 0 {
		body.FieldErrors = new(map[string]api.FieldErrorCode(coded.FieldErrors))
	}
	if status == http.StatusServiceUnavailable {
		c.Header("Retry-After", retryAfterSeconds)
	}
	// A download that failed before its first byte has set these already.
	for _, name := range []string{"Content-Type", "Content-Length", "Content-Disposition"} {
		c.Writer.Header().Del(name)
	}
	c.AbortWithStatusJSON(status, body)
}

// ClassifyError returns the coded error that a client may see for err, and its
// HTTP status.
func ClassifyError(ctx context.Context, err error) (*apperror.Error, int) {
	coded := toCodedError(err)
	if ctx.Value(principalKey{}) != nil && slices.Contains(wrongFactorCodes, coded.Code) {
		return coded, http.StatusUnprocessableEntity
	}
	return coded, statusByCode[coded.Code]
}

func toCodedError(err error) *apperror.Error {
	if coded, ok := errors.AsType[*apperror.Error](err); ok {
		return coded
	}
	switch {
	case errors.Is(err, database.ErrInvalidCursor):
		return apperror.NewFieldError("cursor", api.FieldErrorCodeInvalid)
	case database.IsTransient(err), errors.Is(err, context.Canceled):
		return apperror.New(api.ErrorCodeUnavailable, "the service is temporarily unavailable; retry the request")
	default:
		return apperror.New(api.ErrorCodeInternal, "internal error")
	}
}
