// Package input normalizes and validates text as people type and paste it.
package input

import (
	"bohni/server/api"
	"bohni/server/internal/apperror"
)

// Parser returns the normalized form of raw, or a non-empty code that names
// why raw is invalid.
type Parser func(raw string) (string, api.FieldErrorCode)

// Form collects the field errors of one request, so that all are reported together.
type Form struct {
	apperror.FieldErrors
}

// NewForm returns a Form with no errors.
func NewForm() Form {
	return Form{FieldErrors: apperror.FieldErrors{}}
}

// Read returns the result of parse for raw and records its error under field.
func (f Form) Read(field, raw string, parse Parser) string {
	value, code := parse(raw)
	f.Add(field, code)
	return value
}

// ReadField parses the only field of a request.
func ReadField(field, raw string, parse Parser) (string, error) {
	form := NewForm()
	value := form.Read(field, raw, parse)
	return value, form.ToError()
}
