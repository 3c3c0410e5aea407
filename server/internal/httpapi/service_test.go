package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/testutil"
	"bohni/server/internal/testutil/testdb"
)

func TestServiceInfoLinksToTheWebPages(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	actual := testutil.Decode[api.ServiceInfo](env.Get("/service-info"), http.StatusOK)

	expected := api.ServiceInfo{
		SupportContact: "support@example.com",
		PrivacyURL:     env.URL + "/privacy",
		DeletionURL:    env.URL + "/delete-account",
		RetentionYears: 5,
	}
	assert.Equal(t, expected, actual)
}

func TestReadinessIsOKWithPostgreSQLAndRedis(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	testutil.WaitUntil(t, "the hub is subscribed", env.App.Services.Hub.IsSubscribed)

	actual := testutil.Decode[api.Health](env.Get("/readyz"), http.StatusOK)

	assert.Equal(t, api.HealthStatusOk, actual.Status)
}

func TestPaymentsWorkAndReadinessIsDegradedWhileRedisHangs(t *testing.T) {
	t.Parallel()
	redis := testutil.StartProxy(t, testdb.GetRedisURL())
	redis.Hang()
	env := testutil.Start(t, testutil.WithVariable("REDIS_URL", redis.URL))
	owner := env.RegisterMerchant()

	owner.CreateCollection(25000)
	env.Pay(owner, 25000)

	assert.EqualValues(t, 25000, testutil.Decode[api.Wallet](owner.Get("/wallet"), http.StatusOK).BalancePaise)
	assert.Equal(t, api.HealthStatusDegraded, testutil.Decode[api.Health](env.Get("/readyz"), http.StatusOK).Status)
	redis.Stop()
}

func TestRequestsAreUnavailableUntilPostgreSQLReturns(t *testing.T) {
	t.Parallel()
	var postgres *testutil.Proxy
	env := testutil.Start(t, func(variables map[string]string) {
		postgres = testutil.StartProxy(t, variables["DATABASE_URL"])
		variables["DATABASE_URL"] = postgres.URL
	})
	owner := env.RegisterMerchant()

	postgres.Stop()
	owner.Get("/wallet").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	env.Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	env.Get("/healthz").RequireStatus(http.StatusOK)

	postgres.Restore()
	testutil.WaitUntil(t, "the wallet is served", func() bool { return owner.Get("/wallet").Status == http.StatusOK })
}

func TestSocketOfASessionWithoutAPINIsRefusedWithoutSigningOut(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	testutil.WaitUntil(t, "the hub is subscribed", env.App.Services.Hub.IsSubscribed)
	socket := testutil.DialSocket(t, env.URL)

	socket.SendToken(env.Register(testutil.NewRegistration()).Token)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.WaitForClose())
}
