package input

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"bohni/server/api"
)

const (
	minUsernameLength = 4
	maxUsernameLength = 30
	minPasswordLength = 8
	// MaxPasswordBytes is the longest input that bcrypt reads.
	MaxPasswordBytes = 72
)

var (
	usernamePattern = regexp.MustCompile(`^[a-z0-9._\-]+$`)
	pinPattern      = regexp.MustCompile(`^\d{4}$`)
	otpPattern      = regexp.MustCompile(`^\d{6}$`)
)

// ParseUsername normalizes a username for a lookup. It applies no rule of
// ParseNewUsername: a name that breaks one is simply unknown.
func ParseUsername(raw string) (string, api.FieldErrorCode) {
	username := strings.ToLower(NormalizeToken(raw))
	return username, checkPresent(username)
}

// ParseNewUsername returns the username of a new user in lower case.
func ParseNewUsername(raw string) (string, api.FieldErrorCode) {
	username, code := ParseUsername(raw)
	length := utf8.RuneCountInString(username)
	switch {
	case code != "":
		return "", code
	case length < minUsernameLength || length > maxUsernameLength:
		return "", api.FieldErrorCodeUsernameLength
	default:
		return matchPattern(username, usernamePattern, api.FieldErrorCodeUsernameCharacters)
	}
}

// ParsePassword normalizes a password for comparison. Spaces are significant.
// NFC makes keyboards that encode the same letter differently agree.
func ParsePassword(raw string) (string, api.FieldErrorCode) {
	return norm.NFC.String(raw), checkPresent(raw)
}

// ParseNewPassword returns a password that is about to be stored.
func ParseNewPassword(raw string) (string, api.FieldErrorCode) {
	password, code := ParsePassword(raw)
	switch {
	case code != "":
		return "", code
	case utf8.RuneCountInString(raw) < minPasswordLength:
		return "", api.FieldErrorCodePasswordTooShort
	case len(password) > MaxPasswordBytes:
		return "", api.FieldErrorCodePasswordTooLong
	case !strings.ContainsFunc(password, unicode.IsLetter) || !strings.ContainsFunc(password, unicode.IsDigit):
		return "", api.FieldErrorCodePasswordNeedsLetterAndDigit
	default:
		return password, ""
	}
}

// ParsePIN returns the four digits of a PIN.
func ParsePIN(raw string) (string, api.FieldErrorCode) {
	return matchPattern(normalizeGrouped(raw), pinPattern, api.FieldErrorCodePINFormat)
}

// ParseNewPIN returns a PIN that is about to be stored.
func ParseNewPIN(raw string) (string, api.FieldErrorCode) {
	pin, code := ParsePIN(raw)
	if code == "" && strings.Count(pin, pin[:1]) == len(pin) {
		return "", api.FieldErrorCodePINSameDigits
	}
	return pin, code
}

// ParseOTP returns the six digits of a one-time password.
func ParseOTP(raw string) (string, api.FieldErrorCode) {
	return matchPattern(normalizeGrouped(raw), otpPattern, api.FieldErrorCodeOTPFormat)
}

func checkPresent(value string) api.FieldErrorCode {
	switch {
	case value == "":
		return api.FieldErrorCodeRequired
	case !IsStorable(value):
		return api.FieldErrorCodeInvalid
	default:
		return ""
	}
}
