package input

import "strings"

// NormalizeOptional cleans optional text from the provider, whose message must
// not be refused over it. It returns nil if nothing is left.
func NormalizeOptional(raw *string) *string {
	if raw == nil {
		return nil
	}
	text := strings.TrimFunc(strings.Map(removeInvisible, *raw), isBlank)
	if text == "" {
		return nil
	}
	return &text
}
