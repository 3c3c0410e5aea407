package history_test

import (
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/clock"
	"bohni/server/internal/testutil"
)

type payment = testutil.RequestPayment

// setMarchTime moves the clock to a time in Asia/Kolkata; it starts on the 10th.
func setMarchTime(env *testutil.Env, day, hour, minute int) {
	env.Clock.Set(time.Date(2026, time.March, day, hour, minute, 0, 0, clock.Kolkata))
}

func getPage(user *testutil.User, query string) api.TransactionList {
	return testutil.Decode[api.TransactionList](user.Get("/transactions?"+query), http.StatusOK)
}

// listIDs follows the cursor through every page. It returns nil for no matches.
func listIDs(user *testutil.User, query string) []uuid.UUID {
	var ids []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := getPage(user, query+"&cursor="+*cursor)
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		cursor = page.NextCursor
	}
	return ids
}

func searchIDs(user *testutil.User, text string) []uuid.UUID {
	return listIDs(user, "search="+url.QueryEscape(text))
}

func getTransaction(user *testutil.User, id uuid.UUID) api.Transaction {
	return testutil.Decode[api.Transaction](user.Get("/transactions/"+id.String()), http.StatusOK)
}

func getTotals(user *testutil.User, query string) api.Totals {
	return testutil.Decode[api.Totals](user.Get("/totals?"+query), http.StatusOK)
}

func getLedgerPage(user *testutil.User, query string) api.LedgerEntryList {
	return testutil.Decode[api.LedgerEntryList](user.Get("/ledger?"+query), http.StatusOK)
}

// insertPayments stores count payments of ₹1 a second apart, the last one a
// second before the next real payment. noteSQL can use the row's number, counted from 1.
func insertPayments(env *testutil.Env, user *testutil.User, count int, noteSQL string) {
	env.ExecuteSQL(`
		INSERT INTO transactions (id, business_id, type, direction, amount_paise, status, upi_ref, note, created_at)
		SELECT gen_random_uuid(), ?, 'collection', 'credit', 100, 'success', gen_random_uuid() || 'R', `+noteSQL+`,
		       ?::timestamptz + number * interval '1 second'
		FROM generate_series(1, ?::integer) AS number`, user.BusinessID, env.Clock.Now(), count)
	env.Clock.Advance(time.Duration(count+1) * time.Second)
}
