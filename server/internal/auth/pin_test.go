package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

func exhaustPINAttempts(env *testutil.Env, user *testutil.User) api.SignInStep {
	step := env.StartSignIn(user, user.DeviceID)
	repeatRequest(auth.MaxPINAttempts, func() *testutil.Response { return verifyPIN(env, step, wrongPIN) }).
		RequireError(http.StatusUnauthorized, api.ErrorCodePINAttemptsExhausted)
	return step
}

func TestFirstPINCanBeSetOnce(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	owner.Post("/me/pin", api.SetPINRequest{PIN: newPIN}).RequireError(http.StatusConflict, api.ErrorCodePINAlreadySet)
}

func TestFirstPINMustNotRepeatOneDigit(t *testing.T) {
	t.Parallel()
	owner := testutil.Start(t).Register(testutil.NewRegistration())

	owner.Post("/me/pin", api.SetPINRequest{PIN: "1111"}).RequireFieldError("pin", api.FieldErrorCodePINSameDigits)
}

func TestChangedPINReplacesThePreviousOne(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	changePIN(owner, testutil.PIN).RequireStatus(http.StatusNoContent)

	step := env.StartSignIn(owner, owner.DeviceID)
	verifyPIN(env, step, testutil.PIN).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongPIN)
	verifyPIN(env, step, newPIN).RequireStatus(http.StatusOK)
}

func TestNewPINMustDiffer(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	changePIN(owner, newPIN).RequireFieldError("newPin", api.FieldErrorCodeUnchanged)
}

func TestWrongPINsShareOneCounter(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	verifyPIN(env, env.StartSignIn(owner, owner.DeviceID), wrongPIN)
	owner.Post("/business/vpa", api.ChangeVPARequest{VPA: "other@okbank", PIN: wrongPIN})

	actual := changePIN(owner, wrongPIN).RequireFieldError("currentPin", api.FieldErrorCodeWrongPIN)

	assert.Equal(t, 2, *actual.AttemptsLeft)
}

func TestMalformedPINUsesNoAttempt(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	changePIN(owner, "12").RequireFieldError("currentPin", api.FieldErrorCodePINFormat)

	actual := changePIN(owner, wrongPIN).RequireFieldError("currentPin", api.FieldErrorCodeWrongPIN)

	assert.Equal(t, 4, *actual.AttemptsLeft)
}

func TestCorrectPINRestartsTheCountdown(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	repeatRequest(4, func() *testutil.Response { return changePIN(owner, wrongPIN) })
	verifyPIN(env, env.StartSignIn(owner, owner.DeviceID), testutil.PIN).RequireStatus(http.StatusOK)

	actual := changePIN(owner, wrongPIN).RequireFieldError("currentPin", api.FieldErrorCodeWrongPIN)

	assert.Equal(t, 4, *actual.AttemptsLeft)
}

func TestFiveWrongPINsForceTheOTP(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := exhaustPINAttempts(env, owner)

	verifyPIN(env, step, testutil.PIN).RequireError(http.StatusUnauthorized, api.ErrorCodePINAttemptsExhausted)
	assert.Equal(t, api.SignInStepNextStepOTP, env.StartSignIn(owner, owner.DeviceID).NextStep)
}

func TestOTPSignInRestoresThePIN(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := exhaustPINAttempts(env, owner)
	resendOTP(env, step).RequireStatus(http.StatusOK)

	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireStatus(http.StatusOK)

	verifyPIN(env, env.StartSignIn(owner, owner.DeviceID), testutil.PIN).RequireStatus(http.StatusOK)
}

func TestFifthWrongPINEndsTheSession(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	socket := owner.OpenSocket()

	repeatRequest(5, func() *testutil.Response { return changePIN(owner, wrongPIN) }).
		RequireError(http.StatusUnauthorized, api.ErrorCodePINAttemptsExhausted)

	owner.RequireSignedOut()
	assert.Equal(t, live.CloseSessionEnded, socket.WaitForClose())
}

func TestParallelPINGuessesAtSignInGetFiveTries(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, owner.DeviceID)

	actual := env.CountOutcomes(parallelRequestCount, func() *testutil.Response { return verifyPIN(env, step, wrongPIN) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeWrongPIN: 4, api.ErrorCodePINAttemptsExhausted: 46}, actual)
}

func TestParallelPINGuessesInASessionGetFiveTries(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	actual := env.CountOutcomes(parallelRequestCount, func() *testutil.Response { return changePIN(owner, wrongPIN) })

	expected := map[api.ErrorCode]int{api.ErrorCodeWrongPIN: 4, api.ErrorCodePINAttemptsExhausted: 1, api.ErrorCodeUnauthenticated: 45}
	assert.Equal(t, expected, actual)
}
