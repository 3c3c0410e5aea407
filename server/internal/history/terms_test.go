package history

import (
	"fmt"
	"math/big"
	"regexp"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var paiseByText = map[string]int64{
	"2.07": 207, "19.99": 1999, "1,250.5": 125050, "₹ 1,00,000": 10000000, "100,000": 10000000, "250.": 25000,
	".5": 50, "0250": 25000, "Rs. 250/-": 25000, "rs250": 25000, "Rs.50": 5000, "INR 250": 25000,
	"250 rupees": 25000, "250 रुपये": 25000, "12,34,567.89": 123456789,
}

var invalidAmounts = []string{"", ".", "₹", "0", "0.00", "1.005", "12,50", "1,0000", "1e3", "-5", "1 2", "1.2.3", "9999999999999999999"}

func TestAmountIsParsedAsPeopleTypeIt(t *testing.T) {
	for text, expected := range paiseByText {
		actual, ok := parseAmount(text)
		assert.True(t, ok, text)
		assert.Equal(t, expected, actual, text)
	}
}

func TestOtherTextIsNotAnAmount(t *testing.T) {
	for _, text := range invalidAmounts {
		_, ok := parseAmount(text)
		assert.False(t, ok, text)
	}
}

func TestSearchTextHasEveryPossibleReading(t *testing.T) {
	cases := map[string]searchTerms{
		" 250 ":          {note: "250", amountPaise: 25000},
		"0789":           {note: "0789", amountPaise: 78900, referenceSuffix: "0789"},
		"0012 3456 7890": {note: "0012 3456 7890", referenceSuffix: "001234567890"},
		"\u202a4821":     {note: "4821", amountPaise: 482100, referenceSuffix: "4821"},
		"चाय":            {note: "चाय"},
	}
	for text, expected := range cases {
		actual, err := parseSearch(&text)
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func FuzzParseAmount(f *testing.F) {
	for text := range paiseByText {
		f.Add(text)
	}
	for _, text := range invalidAmounts {
		f.Add(text)
	}
	abbreviation := regexp.MustCompile(`(?i)rs\.|रु\.`)
	number := regexp.MustCompile(`[\d.]+`)
	f.Fuzz(func(t *testing.T, text string) {
		actual, ok := parseAmount(text)
		if !ok {
			return
		}
		digits := number.FindString(strings.ReplaceAll(abbreviation.ReplaceAllString(text, ""), ",", ""))
		expected, isNumber := new(big.Rat).SetString(digits)
		require.True(t, isNumber, digits)
		require.Positive(t, actual)
		require.Equal(t, expected.FloatString(2), fmt.Sprintf("%d.%02d", actual/100, actual%100))
	})
}

func FuzzParseSearch(f *testing.F) {
	for _, text := range []string{"", "0012 3456 7890", "₹ १,२५०.५", "चाय", `%_\'`, "\x00", "\xff", strings.Repeat("9", 101)} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		terms, err := parseSearch(&text)
		if err != nil {
			return
		}
		require.True(t, utf8.ValidString(terms.note))
		require.NotContains(t, terms.note, "\x00")
		require.GreaterOrEqual(t, terms.amountPaise, int64(0))
		// findByReference reverses bytes, which is correct for ASCII only.
		require.Len(t, terms.referenceSuffix, utf8.RuneCountInString(terms.referenceSuffix))
	})
}
