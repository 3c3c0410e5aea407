package statement

import (
	"strings"
	"time"
	"unicode"

	"bohni/server/api"
	"bohni/server/internal/clock"
	"bohni/server/internal/money"
)

// row is one line of the statement: a ledger entry, or a balance with no amount.
type row struct {
	CreatedAt      time.Time
	Type           api.TransactionType
	Reference      string
	PayerVPAMasked string
	Note           string
	CollectedBy    string
	// AmountPaise is negative for a debit.
	AmountPaise   int64
	BalancePaise  int64
	TransactionID string
}

// formatCells returns the cells of r in the order of labels.header.
func (r row) formatCells(details string) []string {
	var date, timeOfDay, credit, debit string
	if !r.CreatedAt.IsZero() {
		date = clock.FormatDay(r.CreatedAt)
		timeOfDay = r.CreatedAt.In(clock.Kolkata).Format(time.TimeOnly)
	}
	if r.AmountPaise > 0 {
		credit = money.FormatDecimal(r.AmountPaise)
	}
	if r.AmountPaise < 0 {
		debit = money.FormatDecimal(-r.AmountPaise)
	}
	return []string{
		date, timeOfDay, details,
		formatText(r.Reference), formatText(r.PayerVPAMasked), formatText(r.Note), formatText(r.CollectedBy),
		credit, debit, money.FormatDecimal(r.BalancePaise), r.TransactionID,
	}
}

// formatText returns a cell that a spreadsheet shows as exactly text. CSV quotes
// do not stop it from reading "007" as a number, "1/2" as a date or "=1+1" as a
// formula, so anything but plain words is written as the string constant ="…".
func formatText(text string) string {
	if isPlainWords(text) {
		return text
	}
	return `="` + strings.ReplaceAll(text, `"`, `""`) + `"`
}

func isPlainWords(text string) bool {
	if strings.EqualFold(text, "true") || strings.EqualFold(text, "false") {
		return false
	}
	return !strings.ContainsFunc(text, func(character rune) bool {
		return character != ' ' && !unicode.In(character, unicode.Letter, unicode.Mark)
	})
}
