package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/input"
)

var validationOptions = &openapi3filter.Options{
	MultiError:          true,
	SkipSettingDefaults: true,
	// The handler binds the validated value, so the body is parsed once.
	KeepValidatedValue: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		// Details would copy passwords and PINs into error messages.
		openapi3.DisableSchemaErrorDetails(),
		openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	},
}

var errMalformedBody = apperror.New(api.ErrorCodeValidationFailed,
	"the request body does not have the Content-Type and structure that the operation requires")

// validateRequest checks the parameters and the JSON body against the contract.
func validateRequest(c *gin.Context, current *operation) error {
	validationInput := &openapi3filter.RequestValidationInput{Request: c.Request, Options: validationOptions}
	fields := apperror.FieldErrors{}
	validateParameters(c, validationInput, current.spec.Parameters, fields)
	if current.jsonSchema == nil {
		return fields.ToError()
	}

	if err := openapi3filter.ValidateRequestBody(c.Request.Context(), validationInput, current.spec.RequestBody.Value); err != nil {
		addBodyErrors(fields, err)
		if len(fields) == 0 {
			return errMalformedBody
		}
		return fields.ToError()
	}
	object, _ := c.Request.Body.(interface{ ValidatedValue() any }).ValidatedValue().(map[string]any)
	for name := range current.jsonSchema.Properties {
		if text, ok := object[name].(string); ok && !input.IsStorable(text) {
			fields.Add(name, api.FieldErrorCodeInvalid)
		}
	}
	return fields.ToError()
}

func validateParameters(c *gin.Context, validationInput *openapi3filter.RequestValidationInput, parameters openapi3.Parameters, fields apperror.FieldErrors) {
	if len(parameters) == 0 {
		return
	}
	validationInput.PathParams = make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		validationInput.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range parameters {
		name := parameter.Value.Name
		if err := openapi3filter.ValidateParameter(c.Request.Context(), validationInput, parameter.Value); err != nil {
			schemaError, _ := errors.AsType[*openapi3.SchemaError](err)
			fields.Add(name, getFieldErrorCode(schemaError))
		}
		if values := validationInput.GetQueryParams()[name]; len(values) > 1 || (len(values) == 1 && !input.IsStorable(values[0])) {
			fields.Add(name, api.FieldErrorCodeInvalid)
		}
	}
}

// addBodyErrors records each schema error in err under its top-level field.
func addBodyErrors(fields apperror.FieldErrors, err error) {
	if nested, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, each := range nested {
			addBodyErrors(fields, each)
		}
		return
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return
	}
	if path := schemaError.JSONPointer(); len(path) > 0 {
		fields.Add(path[0], getFieldErrorCode(schemaError))
		return
	}
	// The library names an unknown field only in the reason.
	var unknownField string
	if _, err := fmt.Sscanf(schemaError.Reason, "property %q is unsupported", &unknownField); err == nil {
		fields.Add(unknownField, api.FieldErrorCodeUnknownField)
	}
}

func getFieldErrorCode(schemaError *openapi3.SchemaError) api.FieldErrorCode {
	if schemaError == nil {
		return api.FieldErrorCodeInvalid
	}
	switch schemaError.SchemaField {
	case "required", "nullable", "minLength":
		return api.FieldErrorCodeRequired
	case "maxLength":
		return api.FieldErrorCodeTooLong
	default:
		return api.FieldErrorCodeInvalid
	}
}

// writeBindingError reports a value that passed the schema but does not fit its
// Go type, such as an integer written with an exponent.
func writeBindingError(c *gin.Context, err error) {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		writeError(c, apperror.NewFieldError(typeError.Field, api.FieldErrorCodeInvalid))
		return
	}
	writeError(c, errMalformedBody)
}
