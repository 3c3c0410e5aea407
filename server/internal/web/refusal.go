package web

import (
	"time"

	"bohni/server/api"
	"bohni/server/internal/apperror"
)

// refusal tells the user why a form was refused.
type refusal struct {
	MessageKey   string
	AttemptsLeft int
	RetryAt      *time.Time
}

var messageKeyByCode = map[api.ErrorCode]string{
	api.ErrorCodeWrongCredentials:     "error.wrongCredentials",
	api.ErrorCodeAccountLocked:        "error.accountLocked",
	api.ErrorCodeWrongOTP:             "error.wrongOtp",
	api.ErrorCodeOTPExpired:           "error.otpExpired",
	api.ErrorCodeOTPAttemptsExhausted: "error.otpAttemptsExhausted",
	api.ErrorCodeOTPResendTooSoon:     "error.otpResendTooSoon",
	api.ErrorCodeOTPResendLimit:       "error.otpResendLimit",
	api.ErrorCodeOTPDeliveryFailed:    "error.otpDeliveryFailed",
	api.ErrorCodeStepExpired:          "error.stepExpired",
	api.ErrorCodeRateLimited:          "error.rateLimited",
	api.ErrorCodeValidationFailed:     "error.invalidCredentials",
}

func describeRefusal(coded *apperror.Error) *refusal {
	described := &refusal{MessageKey: "error.unexpected", RetryAt: coded.LockedUntil}
	if key, isKnown := messageKeyByCode[coded.Code]; isKnown {
		described.MessageKey = key
	}
	if _, isOTPInvalid := coded.FieldErrors["otp"]; isOTPInvalid && coded.Code == api.ErrorCodeValidationFailed {
		described.MessageKey = "error.invalidOtp"
	}
	if coded.AttemptsLeft != nil {
		described.AttemptsLeft = *coded.AttemptsLeft
	}
	return described
}
