package confirmation_test

import (
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

// holdLock runs statement in a transaction that stays open until release is called.
func holdLock(t *testing.T, env *testutil.Env, statement string, arguments ...any) (release func()) {
	t.Helper()
	tx := env.DB.Begin()
	require.NoError(t, tx.Exec(statement, arguments...).Error)
	release = func() { tx.Rollback() }
	t.Cleanup(release)
	return release
}

func waitForBlockedStatement(t *testing.T, env *testutil.Env) {
	t.Helper()
	testutil.WaitUntil(t, "a statement waits for a lock", func() bool {
		return env.CountRows("pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'") > 0
	})
}

func TestFiftyParallelCopiesMakeOneCreditAndOneSetOfEvents(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	body := testutil.NewRequestResult(owner.CreateCollection(25000), "success")
	socket := owner.OpenSocket()

	outcomes := testutil.CountConcurrentResults(50, func(int) api.ProviderOutcome { return env.ConfirmPayment(body) })

	assert.Equal(t, map[api.ProviderOutcome]int{applied: 1, ignored: 49}, outcomes)
	assert.EqualValues(t, 25000, owner.GetWallet().BalancePaise)
	assert.Equal(t, []live.EventType{live.TransactionUpdated, live.WalletUpdated, live.CollectionStatus}, drainEventTypes(env, socket, owner))
}

func TestParallelPaymentsOnOneRequestAreAllCounted(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)

	testutil.CountConcurrentResults(30, func(int) api.ProviderOutcome {
		return env.ConfirmPayment(testutil.NewRequestResult(request, "success"))
	})

	assert.Equal(t, 30, owner.GetCollection(request).PaymentCount)
	assert.Equal(t, 29, env.CountRows("transactions", "is_repeat_payment"))
}

func TestShuffledDeliveriesToTwoInstancesCreditEachPaymentOnce(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	instances := []*testutil.Env{env, env.StartSecondInstance()}
	owners := []*testutil.User{owner, env.RegisterMerchant(), env.RegisterMerchant()}
	var deliveries []testutil.Object
	for _, payee := range owners {
		for range 10 {
			dynamic := withFields(testutil.NewRequestResult(payee.CreateCollection(1000), "success"), testutil.Object{"feePaise": 10})
			static := testutil.NewStaticPayment(payee.VPA, 300)
			deliveries = append(deliveries, dynamic, dynamic, withFields(dynamic, asFailure), static, static)
		}
	}
	rand.New(rand.NewPCG(1, 2)).Shuffle(len(deliveries), func(first, second int) {
		deliveries[first], deliveries[second] = deliveries[second], deliveries[first]
	})

	testutil.CountConcurrentResults(len(deliveries), func(index int) api.ProviderOutcome {
		return instances[index%2].ConfirmPayment(deliveries[index])
	})

	for _, payee := range owners {
		assert.EqualValues(t, 10*(1000-10+300), payee.GetWallet().BalancePaise)
	}
	assert.Equal(t, 30, env.CountRows("collection_requests", "status = 'success' AND payment_count = 1"))
	env.AssertLedgerConsistent()
}

func TestLockedRowDelaysOnlyItsOwnConfirmation(t *testing.T) {
	for _, table := range []string{"wallets", "collection_requests", "daily_totals"} {
		t.Run(table, func(t *testing.T) {
			env, owner := testutil.StartWithMerchant(t)
			env.ConfirmPayment(testutil.NewRequestResult(owner.CreateCollection(100), "success"))
			body := testutil.NewRequestResult(owner.CreateCollection(25000), "success")
			// Business ids are random; several neighbours make a shared shard likely.
			neighbours := []*testutil.User{env.RegisterMerchant(), env.RegisterMerchant(), env.RegisterMerchant(), env.RegisterMerchant()}
			release := holdLock(t, env, "SELECT FROM "+table+" WHERE business_id = ? FOR UPDATE", owner.BusinessID)
			blockedOutcome := make(chan api.ProviderOutcome, 1)
			go func() { blockedOutcome <- env.ConfirmPayment(body) }()
			waitForBlockedStatement(t, env)

			for _, neighbour := range neighbours {
				assert.Equal(t, applied, env.ConfirmPayment(testutil.NewStaticPayment(neighbour.VPA, 6000)))
			}
			assert.Empty(t, blockedOutcome)

			release()
			assert.Equal(t, applied, <-blockedOutcome)
		})
	}
}

func TestWalletThatStaysLockedAnswers503AndTheRetryCreditsOnce(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	body := testutil.NewStaticPayment(owner.VPA, 6000)
	release := holdLock(t, env, "SELECT FROM wallets FOR UPDATE")

	response := env.PostAsProvider(testutil.ConfirmationPath, body)
	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))

	release()
	env.ConfirmPayment(body)
	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
}

func TestConfirmationThatTheDatabaseRefusesFailsAlone(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.ExecuteSQL("ALTER TABLE transactions ADD CHECK (amount_paise <> 13)")

	statuses := testutil.CountConcurrentResults(40, func(index int) int {
		return env.PostAsProvider(testutil.ConfirmationPath, testutil.NewStaticPayment(owner.VPA, int64(index+1))).Status
	})

	assert.Equal(t, map[int]int{http.StatusOK: 39, http.StatusInternalServerError: 1}, statuses)
	assert.EqualValues(t, 40*41/2-13, owner.GetWallet().BalancePaise)
	env.AssertLedgerConsistent()
}
