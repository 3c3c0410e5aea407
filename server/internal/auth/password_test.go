package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

func TestChangedPasswordReplacesThePreviousOne(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	changePassword(owner, testutil.Password).RequireStatus(http.StatusNoContent)

	env.LogIn(owner.Username, testutil.Password, owner.DeviceID).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)
	env.LogIn(owner.Username, newPassword, owner.DeviceID).RequireStatus(http.StatusOK)
}

func TestPasswordChangeEndsOnlyTheOtherSessions(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	otherSession := env.SignInWithOTP(owner, newDevice)
	otherSocket := otherSession.OpenSocket()

	changePassword(owner, testutil.Password).RequireStatus(http.StatusNoContent)

	owner.Get("/me").RequireStatus(http.StatusOK)
	otherSession.RequireSignedOut()
	assert.Equal(t, live.CloseSessionEnded, otherSocket.WaitForClose())
}

func TestPasswordChangeVoidsAnUnfinishedSignIn(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, owner.DeviceID)

	changePassword(owner, testutil.Password).RequireStatus(http.StatusNoContent)

	verifyPIN(env, step, testutil.PIN).RequireError(http.StatusUnauthorized, api.ErrorCodeStepExpired)
}

func TestNewPasswordMustDiffer(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	changePassword(owner, newPassword).RequireFieldError("newPassword", api.FieldErrorCodeUnchanged)
}

func TestGuessesAtSignInDoNotUseASessionsAttempts(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	failLogins(env, owner.Username, 5)

	actual := changePassword(owner, wrongPassword).RequireFieldError("currentPassword", api.FieldErrorCodeWrongPassword)

	assert.Equal(t, 4, *actual.AttemptsLeft)
}

func TestFifthWrongCurrentPasswordEndsTheSessionAndForcesTheOTP(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	repeatRequest(5, func() *testutil.Response { return changePassword(owner, wrongPassword) }).
		RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)

	owner.RequireSignedOut()
	assert.Equal(t, api.SignInStepNextStepOTP, env.StartSignIn(owner, owner.DeviceID).NextStep)
}

func TestParallelPasswordGuessesInASessionGetFiveTries(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	actual := env.CountOutcomes(parallelRequestCount, func() *testutil.Response { return changePassword(owner, wrongPassword) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeWrongPassword: 4, api.ErrorCodeUnauthenticated: 46}, actual)
}
