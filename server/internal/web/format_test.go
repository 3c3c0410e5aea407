package web

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOnlyATwelveDigitReferenceIsGrouped(t *testing.T) {
	assert.Equal(t, "0010 4418 2093", formatReference("001044182093"))
	assert.Equal(t, "AXI1044182093", formatReference("AXI1044182093"))
}
