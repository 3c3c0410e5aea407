package statement_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/statement"
	"bohni/server/internal/testutil"
)

type writerFunc func(data []byte) (int, error)

func (write writerFunc) Write(data []byte) (int, error) {
	return write(data)
}

func openExport(t *testing.T, env *testutil.Env, businessID uuid.UUID) *statement.Export {
	t.Helper()
	export, err := env.App.Services.Statements.Open(t.Context(), businessID, api.GetStatementParams{})
	require.NoError(t, err)
	return export
}

// readStatement returns what arrived, and the error that ended the download.
func readStatement(t *testing.T, baseURL string, owner *testutil.User) (string, error) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, baseURL+"/statement", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+owner.Token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return string(body), err
}

func TestLedgerThatDoesNotAddUpFailsTheDownload(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	insertEntries(env, owner, 600)
	env.ExecuteSQL(`INSERT INTO ledger_entries VALUES (?, 1201, gen_random_uuid(), 100, 60100, now())`, owner.BusinessID)

	actual, err := readStatement(t, env.URL, owner)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.NotContains(t, actual, "Closing balance")
	assert.Contains(t, env.GetLogs(), "add up to 60000 paise, expected 60100")
}

func TestDatabaseErrorMidwayWritesNoClosingBalance(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	insertEntries(env, owner, 600)
	var actual strings.Builder

	err := openExport(t, env, owner.BusinessID).WriteCSV(t.Context(), writerFunc(func(data []byte) (int, error) {
		if strings.Contains(string(data), "Payment received") {
			env.ExecuteSQL("ALTER TABLE IF EXISTS ledger_entries RENAME TO unavailable_entries")
		}
		return actual.Write(data)
	}))

	require.ErrorContains(t, err, "find ledger entries after version 1000")
	assert.NotContains(t, actual.String(), "Closing balance")
}

func TestNoConnectionIsHeldWhileWriting(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	insertEntries(env, owner, 600)
	pool, err := env.DB.DB()
	require.NoError(t, err)
	maxConnectionsInUse := 0

	require.NoError(t, openExport(t, env, owner.BusinessID).WriteCSV(t.Context(), writerFunc(func(data []byte) (int, error) {
		maxConnectionsInUse = max(maxConnectionsInUse, pool.Stats().InUse)
		return len(data), nil
	})))

	assert.Zero(t, maxConnectionsInUse)
}

func TestPaymentDuringAnExportIsLeftOut(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 1_00)
	export := openExport(t, env, owner.BusinessID)
	laterID := env.Pay(owner, 2_00)

	var actual strings.Builder
	require.NoError(t, export.WriteCSV(t.Context(), &actual))

	assert.NotContains(t, actual.String(), laterID.String())
	assert.Contains(t, actual.String(), "Closing balance,,,,,,,1.00,")
}

func TestServerWriteTimeoutDoesNotCutTheDownload(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	server := httptest.NewUnstartedServer(env.App.Handler)
	server.Config.WriteTimeout = time.Nanosecond
	server.Start()
	t.Cleanup(server.Close)

	actual, err := readStatement(t, server.URL, owner)

	require.NoError(t, err)
	assert.Contains(t, actual, "Closing balance")
}

func TestBusinessAtItsExportLimitIsRefusedUntilOneEnds(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	var export *statement.Export
	for range statement.MaxExportsPerBusiness {
		export = openExport(t, env, owner.BusinessID)
	}
	owner.Get("/statement").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	export.Close()

	// The second download shows that the first one released its slot.
	owner.Get("/statement").RequireStatus(http.StatusOK)
	owner.Get("/statement").RequireStatus(http.StatusOK)
}

func TestInstanceAtItsExportLimitAsksForARetry(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	for range statement.MaxExports {
		openExport(t, env, uuid.New())
	}

	response := owner.Get("/statement")

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}
