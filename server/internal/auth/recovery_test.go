package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/testutil"
)

func startRecovery(env *testutil.Env, username string) api.SignInStep {
	response := env.Post("/auth/recovery/start", api.StartRecoveryRequest{Username: username, DeviceID: newDevice})
	return testutil.Decode[api.SignInStep](response, http.StatusOK)
}

func verifyRecoveryOTP(env *testutil.Env, step api.SignInStep, code string) *testutil.Response {
	return env.Post("/auth/recovery/otp", api.RecoveryOTPRequest{StepToken: step.StepToken, OTP: code})
}

func sendRecoveryOTP(env *testutil.Env, user *testutil.User) *testutil.Response {
	step := startRecovery(env, user.Username)
	return verifyRecoveryOTP(env, step, env.Mail.GetLastCode(user.Mobile))
}

func passRecoveryOTP(env *testutil.Env, user *testutil.User) api.SignInStep {
	return testutil.Decode[api.SignInStep](sendRecoveryOTP(env, user), http.StatusOK)
}

func completeRecovery(env *testutil.Env, step api.SignInStep, pin string) *testutil.Response {
	return env.Post("/auth/recovery/complete", api.CompleteRecoveryRequest{StepToken: step.StepToken, PIN: pin, NewPassword: newPassword})
}

func resetPIN(env *testutil.Env, user *testutil.User, getCode func(mobile string) string) *testutil.Response {
	step := env.StartSignIn(user, newDevice)
	return env.Post("/auth/otp/verify", api.VerifyOTPRequest{StepToken: step.StepToken, OTP: getCode(user.Mobile), ResetPIN: new(true)})
}

func TestRecoverySetsANewPasswordOnALockedAccount(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	failLogins(env, owner.Username, 5)

	completeRecovery(env, passRecoveryOTP(env, owner), testutil.PIN).RequireStatus(http.StatusOK)

	env.LogIn(owner.Username, newPassword, newDevice).RequireStatus(http.StatusOK)
}

func TestRecoveryEndsOtherSessionsAndDeviceTrust(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	recovered := readSession(env, completeRecovery(env, passRecoveryOTP(env, owner), testutil.PIN))

	owner.RequireSignedOut()
	assert.Len(t, recovered.GetMe().User.TrustedDeviceIds, 1)
}

func TestRecoveryCannotSkipTheOTP(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	completeRecovery(env, startRecovery(env, owner.Username), testutil.PIN).RequireError(http.StatusUnauthorized, api.ErrorCodeStepExpired)
}

func TestRecoveryWithAWrongPINKeepsThePassword(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	completeRecovery(env, passRecoveryOTP(env, owner), wrongPIN).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongPIN)

	env.LogIn(owner.Username, testutil.Password, owner.DeviceID).RequireStatus(http.StatusOK)
}

func TestRecoveryStepsCannotFinishASignIn(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := startRecovery(env, owner.Username)

	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireError(http.StatusUnauthorized, api.ErrorCodeStepExpired)
	verifyPIN(env, passRecoveryOTP(env, owner), testutil.PIN).RequireError(http.StatusUnauthorized, api.ErrorCodeStepExpired)
}

func TestRecoveryOTPDoesNotRestorePINAttempts(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := passRecoveryOTP(env, owner)
	repeatRequest(auth.MaxPINAttempts, func() *testutil.Response { return completeRecovery(env, step, wrongPIN) })

	sendRecoveryOTP(env, owner).RequireError(http.StatusUnauthorized, api.ErrorCodePINAttemptsExhausted)
}

func TestRecoveryIsRefusedWithoutAPIN(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	sendRecoveryOTP(env, env.Register(testutil.NewRegistration())).RequireError(http.StatusForbidden, api.ErrorCodePINNotSet)
}

func TestRecoveryOfAnUnknownUsernameIsAnsweredAlike(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	expected := &api.OTPDelivery{ResendInSeconds: 30, ResendsLeft: 3}

	for _, username := range []string{owner.Username, "nobody"} {
		step := startRecovery(env, username)
		assert.Equal(t, expected, step.OTPDelivery, "username %s", username)
		resendOTP(env, step).RequireError(http.StatusTooManyRequests, api.ErrorCodeOTPResendTooSoon)
		refusal := verifyRecoveryOTP(env, step, env.GetWrongCode(owner.Mobile)).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongOTP)
		assert.Equal(t, 2, *refusal.AttemptsLeft, "username %s", username)
	}
}

func TestMailOutageRefusesTheRecoveryOfAnUnknownUsernameAlike(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Mail.SetFailing(true)

	for _, username := range []string{owner.Username, "nobody"} {
		env.Post("/auth/recovery/start", api.StartRecoveryRequest{Username: username, DeviceID: newDevice}).
			RequireError(http.StatusServiceUnavailable, api.ErrorCodeOTPDeliveryFailed)
	}
}

func TestForgottenPINIsErasedWithEveryOtherSessionAndDevice(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	actual := readSession(env, resetPIN(env, owner, env.Mail.GetLastCode)).GetMe().User

	assert.False(t, actual.PINSet)
	assert.Len(t, actual.TrustedDeviceIds, 1)
	owner.RequireSignedOut()
}

func TestPINResetWithAWrongOTPChangesNothing(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	resetPIN(env, owner, env.GetWrongCode).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongOTP)

	assert.True(t, owner.GetMe().User.PINSet)
}
