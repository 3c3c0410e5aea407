package upi

import "strings"

const (
	// maskText has a fixed length, so that it does not reveal the name's length.
	maskText             = "•••"
	maxVisibleCharacters = 2
)

// MaskPayerVPA hides the part of a payer's address before the last @, except
// for at most two leading characters and never more than half of it. The
// merchant VPA pattern does not apply: a payer can be account@IFSC.ifsc.npci.
func MaskPayerVPA(address string) string {
	name, handle := strings.TrimSpace(address), ""
	if index := strings.LastIndexByte(name, '@'); index >= 0 {
		name, handle = name[:index], name[index:]
	}
	characters := []rune(name)
	visibleCount := min(maxVisibleCharacters, len(characters)/2)
	return string(characters[:visibleCount]) + maskText + handle
}
