package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/testutil"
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
