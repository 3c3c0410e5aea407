package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"bohni/server/internal/money"
)

func TestRupeesAreGroupedInLakhsAndCrores(t *testing.T) {
	for paise, expected := range map[int64]string{
		0:           "₹0.00",
		5:           "₹0.05",
		-5:          "-₹0.05",
		125050:      "₹1,250.50",
		123456789:   "₹12,34,567.89",
		10000000000: "₹10,00,00,000.00",
	} {
		assert.Equal(t, expected, money.FormatRupees(paise))
	}
}

func TestDecimalHasNoSymbolOrGrouping(t *testing.T) {
	for paise, expected := range map[int64]string{0: "0.00", -5: "-0.05", 123456789: "1234567.89"} {
		assert.Equal(t, expected, money.FormatDecimal(paise))
	}
}
