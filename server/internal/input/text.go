package input

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"bohni/server/api"
)

const (
	softHyphen     = '\u00ad'
	zeroWidthSpace = '\u200b'
	wordJoiner     = '\u2060'
	byteOrderMark  = '\ufeff'
)

var lineBreaks = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n")

// OptionalLine returns a Parser for at most maxLength characters on one line.
// Pasted line breaks and tabs become spaces.
func OptionalLine(maxLength int) Parser {
	return func(raw string) (string, api.FieldErrorCode) {
		text, code := parseText(raw, maxLength)
		return strings.Map(convertWhitespaceToSpace, text), code
	}
}

// RequiredLine is OptionalLine for a field that must not be empty.
func RequiredLine(maxLength int) Parser {
	return requireValue(OptionalLine(maxLength))
}

// OptionalText returns a Parser for at most maxLength characters on any number of lines.
func OptionalText(maxLength int) Parser {
	return func(raw string) (string, api.FieldErrorCode) {
		return parseText(raw, maxLength)
	}
}

// RequiredText is OptionalText for a field that must not be empty.
func RequiredText(maxLength int) Parser {
	return requireValue(OptionalText(maxLength))
}

func requireValue(parse Parser) Parser {
	return func(raw string) (string, api.FieldErrorCode) {
		text, code := parse(raw)
		if code == "" && text == "" {
			return "", api.FieldErrorCodeRequired
		}
		return text, code
	}
}

func parseText(raw string, maxLength int) (string, api.FieldErrorCode) {
	if !IsStorable(raw) {
		return "", api.FieldErrorCodeInvalid
	}
	text := strings.TrimFunc(strings.Map(removeInvisible, lineBreaks.Replace(raw)), isBlank)
	if utf8.RuneCountInString(text) > maxLength {
		return "", api.FieldErrorCodeTooLong
	}
	// Keyboards encode letters with a nukta in two ways. NFC writes both as two
	// code points, so it follows the length check.
	return norm.NFC.String(text), ""
}

// IsStorable reports whether PostgreSQL accepts value as text.
func IsStorable(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}

// removeInvisible keeps the zero-width joiner and non-joiner, which shape
// Indic conjuncts and emoji.
func removeInvisible(character rune) rune {
	switch character {
	case '\n', '\t':
		return character
	case softHyphen, zeroWidthSpace, wordJoiner, byteOrderMark:
		return -1
	}
	if unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
		return -1
	}
	return character
}

func isBlank(character rune) bool {
	return unicode.In(character, unicode.White_Space, unicode.Join_Control)
}

func convertWhitespaceToSpace(character rune) rune {
	if unicode.IsSpace(character) {
		return ' '
	}
	return character
}
