package confirmation_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/ledger"
	"bohni/server/internal/live"
	"bohni/server/internal/review"
	"bohni/server/internal/testutil"
)

const (
	applied  = api.ProviderOutcomeApplied
	ignored  = api.ProviderOutcomeIgnored
	inReview = api.ProviderOutcomePendingReview
)

// withFields returns a copy of body with fields replaced.
func withFields(body, fields testutil.Object) testutil.Object {
	merged := maps.Clone(body)
	maps.Copy(merged, fields)
	return merged
}

// listTransactions returns every transaction, oldest first.
func listTransactions(t *testing.T, env *testutil.Env) []ledger.Transaction {
	t.Helper()
	var transactions []ledger.Transaction
	require.NoError(t, env.DB.Order("created_at").Find(&transactions).Error)
	return transactions
}

func getOnlyTransaction(t *testing.T, env *testutil.Env) ledger.Transaction {
	t.Helper()
	transactions := listTransactions(t, env)
	require.Len(t, transactions, 1)
	return transactions[0]
}

func getOnlyPendingItem(t *testing.T, env *testutil.Env) review.Item {
	t.Helper()
	items, err := review.ListPendingItems(t.Context(), env.DB)
	require.NoError(t, err)
	require.Len(t, items, 1)
	return items[0]
}

func drainEventTypes(env *testutil.Env, socket *testutil.Socket, owner *testutil.User) []live.EventType {
	var eventTypes []live.EventType
	for _, event := range env.DrainEvents(socket, owner.BusinessID) {
		if event.Type != live.BusinessUpdated {
			eventTypes = append(eventTypes, event.Type)
		}
	}
	return eventTypes
}
