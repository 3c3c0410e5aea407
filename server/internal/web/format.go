package web

import "regexp"

var referencePattern = regexp.MustCompile(`^(\d{4})(\d{4})(\d{4})$`)

// formatReference writes a 12-digit UPI reference in groups of four.
func formatReference(upiRef string) string {
	return referencePattern.ReplaceAllString(upiRef, "$1 $2 $3")
}
