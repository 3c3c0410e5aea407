package collection_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/clock"
	"bohni/server/internal/collection"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

var fiveMinutesToMidnight = clock.StartOfDay(testutil.StartTime).Add(24*time.Hour - 5*time.Minute)

func TestRequestExpiresAtExpiresAtWithoutTheJob(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	request := owner.CreateCollection(25000)

	env.Clock.Set(request.ExpiresAt.Add(-time.Second))
	assert.Equal(t, api.CollectionStatusPending, owner.GetCollection(request).Status)
	env.Clock.Set(*request.ExpiresAt)
	assert.Equal(t, api.CollectionStatusExpired, owner.GetCollection(request).Status)
}

func TestExpiryJobMarksOnlyUnpaidOverdueRequests(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	owner.CreateCollection(100)
	env.ConfirmPayment(testutil.NewRequestResult(owner.CreateCollection(200), "failed"))
	env.ConfirmPayment(testutil.NewRequestResult(owner.CreateCollection(300), "success"))
	createStaticRequest(owner)
	env.Clock.Advance(collection.Lifetime)
	owner.CreateCollection(400)

	env.RunJob(collection.ExpiryJobName)

	var actual []int64
	require.NoError(t, env.DB.Model(&collection.Request{}).Where("status = 'expired'").Order("created_at").Pluck("amount_paise", &actual).Error)
	assert.Equal(t, []int64{100, 200}, actual)
}

func TestScheduledJobPublishesAnExpiryOnce(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	owner.CreateCollection(25000)
	socket := owner.OpenSocket()
	env.StartJobs()

	env.ExecuteSQL("UPDATE collection_requests SET expires_at = expires_at - interval '15 minutes'")

	assert.Equal(t, api.CollectionStatusExpired, testutil.ReadEvent[api.CollectionRequest](socket, live.CollectionStatus).Status)
	env.RunJob(collection.ExpiryJobName)
	assert.Empty(t, env.DrainEvents(socket, owner.BusinessID))
}

func TestCashierSeesYesterdaysRequestOnlyWhilePayableOrPaidToday(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	env.Clock.Set(fiveMinutesToMidnight)
	paidYesterday, paidToday, unpaid := cashier.CreateCollection(100), cashier.CreateCollection(200), cashier.CreateCollection(300)
	env.ConfirmPayment(testutil.NewRequestResult(paidYesterday, "success"))
	env.Clock.Advance(6 * time.Minute)
	env.ConfirmPayment(testutil.NewRequestResult(paidToday, "success"))

	cashier.Get("/collections/" + paidYesterday.ID).RequireStatus(http.StatusNotFound)
	cashier.Get("/collections/" + unpaid.ID).RequireStatus(http.StatusOK)

	env.Clock.Advance(collection.Lifetime)
	cashier.Get("/collections/" + paidToday.ID).RequireStatus(http.StatusOK)
	cashier.Get("/collections/" + unpaid.ID).RequireStatus(http.StatusNotFound)
	owner.Get("/collections/" + unpaid.ID).RequireStatus(http.StatusOK)
}

func TestCashierCannotReadYesterdaysRequestByRetryingIt(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	body := newBody(nil)
	createRequest(cashier, body)
	env.Clock.Advance(24 * time.Hour)

	cashier.Post("/collections", body).RequireError(http.StatusConflict, api.ErrorCodeRequestConflict)
}

func TestCashierReceivesNoExpiryOfYesterdaysRequest(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	owner.CreateCollection(25000)
	env.Clock.Advance(24 * time.Hour)
	socket := cashier.OpenSocket()
	env.DrainEvents(socket, owner.BusinessID)

	env.RunJob(collection.ExpiryJobName)

	assert.Empty(t, env.DrainEvents(socket, owner.BusinessID))
}
