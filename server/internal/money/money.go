// Package money formats amounts of paise as rupees.
package money

import (
	"fmt"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const paisePerRupee = 100

var indianPrinter = message.NewPrinter(language.MustParse("en-IN"))

// FormatDecimal returns paise for a program to read, as in -1234567.89.
func FormatDecimal(paise int64) string {
	sign, rupees, remainder := splitAmount(paise)
	return fmt.Sprintf("%s%d.%02d", sign, rupees, remainder)
}

// FormatRupees returns paise for a person to read, grouped in lakhs and crores,
// as in ₹12,34,567.89.
func FormatRupees(paise int64) string {
	sign, rupees, remainder := splitAmount(paise)
	return fmt.Sprintf("%s₹%s.%02d", sign, indianPrinter.Sprint(rupees), remainder)
}

func splitAmount(paise int64) (sign string, rupees, remainder int64) {
	if paise < 0 {
		sign, paise = "-", -paise
	}
	return sign, paise / paisePerRupee, paise % paisePerRupee
}
