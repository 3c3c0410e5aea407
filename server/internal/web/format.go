package web

import (
	"fmt"
	"regexp"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

var (
	indianPrinter    = message.NewPrinter(language.MustParse("en-IN"))
	referencePattern = regexp.MustCompile(`^(\d{4})(\d{4})(\d{4})$`)
)

// formatRupees groups the digits of a non-negative amount in lakhs and crores, as in ₹12,34,567.89.
func formatRupees(paise int64) string {
	return fmt.Sprintf("₹%s.%02d", indianPrinter.Sprint(paise/100), paise%100)
}

// formatReference writes a 12-digit UPI reference in groups of four.
func formatReference(upiRef string) string {
	return referencePattern.ReplaceAllString(upiRef, "$1 $2 $3")
}
