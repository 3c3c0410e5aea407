// Package apperror defines the one coded error type that domains return for a
// refused request. Any other error is reported to clients as internal.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"bohni/server/api"
)

// Error is a refusal with a stable code from the contract.
type Error struct {
	Code api.ErrorCode
	// Message is for developers and is sent to the client, so it holds no secret.
	Message      string
	FieldErrors  FieldErrors
	AttemptsLeft *int
	LockedUntil  *time.Time
	// Cause is logged and never sent to the client.
	Cause error
}

// FieldErrors maps a request field to the reason it was refused.
type FieldErrors map[string]api.FieldErrorCode

// New returns an Error with code.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewNotFound reports that resource does not exist or is hidden from the caller.
func NewNotFound(resource string) *Error {
	return New(api.ErrorCodeNotFound, resource+" not found")
}

// NewFieldError reports one invalid field.
func NewFieldError(field string, code api.FieldErrorCode) *Error {
	return newValidationError(FieldErrors{field: code})
}

// Add records code for field, unless code is empty or field already has one.
func (f FieldErrors) Add(field string, code api.FieldErrorCode) {
	if _, exists := f[field]; !exists && code != "" {
		f[field] = code
	}
}

// ToError returns a validation_failed Error, or nil if f is empty.
func (f FieldErrors) ToError() error {
	if len(f) == 0 {
		return nil
	}
	return newValidationError(f)
}

// WithField returns a copy of e whose only field error is code on field.
func (e *Error) WithField(field string, code api.FieldErrorCode) *Error {
	copied := *e
	copied.FieldErrors = FieldErrors{field: code}
	return &copied
}

// WithAttemptsLeft returns a copy of e with AttemptsLeft set.
func (e *Error) WithAttemptsLeft(count int) *Error {
	copied := *e
	copied.AttemptsLeft = &count
	return &copied
}

// WithLockedUntil returns a copy of e with LockedUntil set.
func (e *Error) WithLockedUntil(until time.Time) *Error {
	copied := *e
	copied.LockedUntil = &until
	return &copied
}

// WithCause returns a copy of e with Cause set.
func (e *Error) WithCause(cause error) *Error {
	copied := *e
	copied.Cause = cause
	return &copied
}

func (e *Error) Error() string {
	text := fmt.Sprintf("%s: %s", e.Code, e.Message)
	for _, field := range slices.Sorted(maps.Keys(e.FieldErrors)) {
		text += fmt.Sprintf("; %s: %s", field, e.FieldErrors[field])
	}
	if e.Cause != nil {
		text += ": " + e.Cause.Error()
	}
	return text
}

// Unwrap returns Cause.
func (e *Error) Unwrap() error {
	return e.Cause
}

// HasCode reports whether err is, or wraps, an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}

func newValidationError(fields FieldErrors) *Error {
	return &Error{Code: api.ErrorCodeValidationFailed, Message: "the request has invalid fields", FieldErrors: fields}
}
