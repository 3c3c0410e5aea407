package input

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// NormalizeToken cleans an identifier or number. It converts full-width forms
// and the digits of any script to ASCII, removes invisible formatting
// characters and trims whitespace.
func NormalizeToken(raw string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Cf, character):
			return -1
		case unicode.IsDigit(character):
			return convertDigitToASCII(character)
		default:
			return character
		}
	}, norm.NFKC.String(raw)))
}

// convertDigitToASCII relies on Unicode encoding decimal digits in contiguous
// runs of ten that start at zero.
func convertDigitToASCII(digit rune) rune {
	first := digit
	for unicode.IsDigit(first - 1) {
		first--
	}
	return '0' + (digit-first)%10
}

// normalizeGrouped cleans a value that people write in groups separated by
// spaces or dashes.
func normalizeGrouped(raw string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return character
	}, NormalizeToken(raw))
}
