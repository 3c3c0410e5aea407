package staff_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

func postAction(owner *testutil.User, cashierID uuid.UUID, action string) *testutil.Response {
	return owner.Post("/staff/"+cashierID.String()+"/"+action, nil)
}

func listStaff(owner *testutil.User, query string) api.UserList {
	return testutil.Decode[api.UserList](owner.Get("/staff?"+query), http.StatusOK)
}

func TestStaffListPagesTheBusinessesCashiersNewestFirst(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	joined := env.InviteCashier(owner).GetMe().User
	invited := inviteCashier(owner)
	env.InviteCashier(env.RegisterMerchant())

	firstPage := listStaff(owner, "limit=1")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listStaff(owner, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.User{invited}, firstPage.Items)
	assert.Equal(t, api.UserList{Items: []api.User{joined}}, secondPage)
}

func TestDeactivationEndsTheCashiersSessionAndSocket(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	socket := cashier.OpenSocket()

	actual := testutil.Decode[api.User](postAction(owner, cashier.ID, "deactivate"), http.StatusOK)

	assert.False(t, actual.Active)
	cashier.RequireSignedOut()
	assert.Equal(t, live.CloseSessionEnded, socket.WaitForClose())
}

func TestDeactivatedCashierCannotStartOrFinishASignIn(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	step := env.StartSignIn(cashier, cashier.DeviceID)

	postAction(owner, cashier.ID, "deactivate").RequireStatus(http.StatusOK)

	env.LogIn(cashier.Username, testutil.Password, cashier.DeviceID).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)
	env.Post("/auth/pin/verify", api.VerifyPINRequest{StepToken: step.StepToken, PIN: testutil.PIN}).
		RequireError(http.StatusUnauthorized, api.ErrorCodeStepExpired)
}

func TestReactivatedCashierNeedsANewSignInWithTheOTP(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	postAction(owner, cashier.ID, "deactivate").RequireStatus(http.StatusOK)

	postAction(owner, cashier.ID, "reactivate").RequireStatus(http.StatusOK)

	cashier.RequireSignedOut()
	assert.True(t, env.SignInWithOTP(cashier, cashier.DeviceID).GetMe().User.Active)
}

func TestDeactivationVoidsTheInvitationButNotItsQuota(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	invited := inviteCashier(owner)

	postAction(owner, invited.ID, "deactivate").RequireStatus(http.StatusOK)
	postAction(owner, invited.ID, "reactivate").RequireStatus(http.StatusOK)

	acceptInvitation(env, env.Mail.GetLastCode(mobile)).RequireError(http.StatusUnauthorized, api.ErrorCodeOTPExpired)
	postAction(owner, invited.ID, "invitation").RequireError(http.StatusTooManyRequests, api.ErrorCodeOTPResendTooSoon)
}

func TestOnlyTheBusinessesOwnCashiersCanBeManaged(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	otherCashier := inviteCashier(env.RegisterMerchant())

	for _, userID := range []uuid.UUID{owner.ID, otherCashier.ID, uuid.Nil} {
		for _, action := range []string{"deactivate", "reactivate", "invitation"} {
			postAction(owner, userID, action).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		}
	}
}
