package history

import (
	"regexp"
	"strings"

	"bohni/server/internal/input"
)

const maxSearchLength = 100

// referencePattern needs four characters, because fewer match a large share of
// all references and are almost always an amount.
var referencePattern = regexp.MustCompile(`^[!-~]{4,}$`)

// searchTerms holds every reading of a search text. A zero field has no reading.
type searchTerms struct {
	note            string
	amountPaise     int64
	referenceSuffix string
}

func parseSearch(search *string) (searchTerms, error) {
	if search == nil {
		return searchTerms{}, nil
	}
	// Notes were stored through the same parser.
	note, err := input.ReadField("search", *search, input.OptionalLine(maxSearchLength))
	if err != nil {
		return searchTerms{}, err
	}
	terms := searchTerms{note: note}
	words := strings.Fields(input.NormalizeToken(note))
	if paise, ok := parseAmount(strings.Join(words, " ")); ok {
		terms.amountPaise = paise
	}
	if reference := strings.Join(words, ""); referencePattern.MatchString(reference) {
		terms.referenceSuffix = reference
	}
	return terms, nil
}
