package input

import (
	"encoding/hex"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"bohni/server/api"
)

const ifscReservedIndex = 4

var (
	mobilePattern        = regexp.MustCompile(`^(?:\+?91|0091|091)?0?(\d{10})$`)
	mobilePunctuation    = strings.NewReplacer("(", "", ")", "", ".", "")
	vpaPattern           = regexp.MustCompile(`^[\w.\-]{2,256}@[a-z]{2,64}$`)
	emailPattern         = regexp.MustCompile(`^[^@\s]+@[a-z0-9\-]+(\.[a-z0-9\-]+)+$`)
	ifscPattern          = regexp.MustCompile(`^[A-Z]{4}[A-Z0-9]{7}$`)
	accountNumberPattern = regexp.MustCompile(`^[A-Z0-9]{5,35}$`)
)

// ParseMobile returns the ten digits of an Indian mobile number, without a
// country code or trunk prefix.
func ParseMobile(raw string) (string, api.FieldErrorCode) {
	compact := mobilePunctuation.Replace(normalizeGrouped(raw))
	if compact == "" {
		return "", api.FieldErrorCodeRequired
	}
	match := mobilePattern.FindStringSubmatch(compact)
	if match == nil {
		return "", api.FieldErrorCodeMobileInvalid
	}
	return match[1], ""
}

// NormalizeVPA returns the form in which VPAs are stored and compared.
func NormalizeVPA(raw string) string {
	return strings.ToLower(NormalizeToken(raw))
}

// ParseVPA returns a merchant's VPA in lower case.
func ParseVPA(raw string) (string, api.FieldErrorCode) {
	vpa := NormalizeVPA(raw)
	switch {
	case vpa == "":
		return "", api.FieldErrorCodeRequired
	case vpaPattern.MatchString(vpa):
		return vpa, ""
	case emailPattern.MatchString(vpa):
		return "", api.FieldErrorCodeVPALooksLikeEmail
	default:
		return "", api.FieldErrorCodeVPAInvalid
	}
}

// ParseIFSC returns a bank branch code in upper case.
func ParseIFSC(raw string) (string, api.FieldErrorCode) {
	ifsc := strings.ToUpper(normalizeGrouped(raw))
	switch {
	case ifsc == "":
		return "", api.FieldErrorCodeRequired
	case !ifscPattern.MatchString(ifsc):
		return "", api.FieldErrorCodeIFSCInvalid
	case ifsc[ifscReservedIndex] != '0':
		return "", api.FieldErrorCodeIFSCFifthCharacter
	default:
		return ifsc, ""
	}
}

// ParseAccountNumber returns a bank account number in upper case, with its leading zeros.
func ParseAccountNumber(raw string) (string, api.FieldErrorCode) {
	return matchPattern(strings.ToUpper(normalizeGrouped(raw)), accountNumberPattern, api.FieldErrorCodeAccountNumberInvalid)
}

// ParseRequestID reads a UUID with or without hyphens, in either case. It
// refuses the nil UUID, which GORM treats as an absent primary key.
func ParseRequestID(raw string) (uuid.UUID, api.FieldErrorCode) {
	digits := normalizeGrouped(raw)
	if digits == "" {
		return uuid.Nil, api.FieldErrorCodeRequired
	}
	decoded, err := hex.DecodeString(digits)
	if err != nil || len(decoded) != len(uuid.Nil) || uuid.UUID(decoded) == uuid.Nil {
		return uuid.Nil, api.FieldErrorCodeInvalid
	}
	return uuid.UUID(decoded), ""
}

// FormatRequestID returns id as 32 hex digits, the spelling that fits UPI's tr parameter.
func FormatRequestID(id uuid.UUID) string {
	return hex.EncodeToString(id[:])
}

func matchPattern(value string, pattern *regexp.Regexp, mismatchCode api.FieldErrorCode) (string, api.FieldErrorCode) {
	switch {
	case value == "":
		return "", api.FieldErrorCodeRequired
	case !pattern.MatchString(value):
		return "", mismatchCode
	default:
		return value, ""
	}
}
