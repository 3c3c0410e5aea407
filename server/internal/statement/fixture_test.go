package statement_test

import (
	"encoding/csv"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"bohni/server/internal/testutil"
)

const (
	dateColumn = iota
	timeColumn
	detailsColumn
	referenceColumn
	payerColumn
	noteColumn
	collectorColumn
	creditColumn
	debitColumn
	balanceColumn
)

// downloadRows returns the rows of a statement, after its header.
func downloadRows(t *testing.T, owner *testutil.User, query string) [][]string {
	t.Helper()
	response := owner.Get("/statement?" + query)
	response.RequireStatus(http.StatusOK)
	text, hasByteOrderMark := strings.CutPrefix(string(response.Body), "\uFEFF")
	require.True(t, hasByteOrderMark)
	rows, err := csv.NewReader(strings.NewReader(text)).ReadAll()
	require.NoError(t, err)
	return rows[1:]
}

func getColumn(rows [][]string, column int) []string {
	cells := make([]string, len(rows))
	for index, row := range rows {
		cells[index] = row[column]
	}
	return cells
}

// insertEntries gives an empty wallet count credits of ₹1, one an hour from
// 00:00 on 1 January 2026 in Asia/Kolkata. Every other version is a gap.
func insertEntries(env *testutil.Env, owner *testutil.User, count int) {
	env.ExecuteSQL(`
		WITH credits AS (
			SELECT ?::uuid AS business_id, gen_random_uuid() AS id, number,
			       timestamptz '2026-01-01 00:00+05:30' + (number - 1) * interval '1 hour' AS created_at
			FROM generate_series(1, ?::integer) AS number
		), inserted AS (
			INSERT INTO transactions (id, business_id, type, direction, amount_paise, status, upi_ref, created_at)
			SELECT id, business_id, 'collection', 'credit', 100, 'success', number, created_at FROM credits
		)
		INSERT INTO ledger_entries (business_id, version, transaction_id, amount_paise, balance_paise, created_at)
		SELECT business_id, number * 2, id, 100, number * 100, created_at FROM credits`, owner.BusinessID, count)
}
