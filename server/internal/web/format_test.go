package web

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRupeesAreGroupedInLakhsAndCrores(t *testing.T) {
	for paise, expected := range map[int64]string{
		0:           "₹0.00",
		5:           "₹0.05",
		125050:      "₹1,250.50",
		123456789:   "₹12,34,567.89",
		10000000000: "₹10,00,00,000.00",
	} {
		assert.Equal(t, expected, formatRupees(paise))
	}
}

func TestOnlyATwelveDigitReferenceIsGrouped(t *testing.T) {
	assert.Equal(t, "0010 4418 2093", formatReference("001044182093"))
	assert.Equal(t, "AXI1044182093", formatReference("AXI1044182093"))
}
