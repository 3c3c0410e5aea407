package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/testutil"
)

func TestTrustedDeviceSignsInWithThePIN(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	step := env.StartSignIn(owner, owner.DeviceID)

	assert.Equal(t, api.SignInStepNextStepPIN, step.NextStep)
	assert.Empty(t, env.Mail.GetMessages(owner.Mobile))
	assert.Equal(t, owner.ID, readSession(env, verifyPIN(env, step, testutil.PIN)).GetMe().User.ID)
}

func TestNewDeviceSignsInWithTheOTP(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	step := env.StartSignIn(owner, newDevice)

	assert.Equal(t, api.SignInStepNextStepOTP, step.NextStep)
	assert.Equal(t, &api.OTPDelivery{MobileLast4: new(owner.Mobile[6:]), ResendInSeconds: 30, ResendsLeft: 3}, step.OTPDelivery)
	assert.Equal(t, owner.ID, readSession(env, verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile))).GetMe().User.ID)
}

func TestUsernameFromACapitalizingKeyboardSignsIn(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	env.LogIn(strings.ToUpper(owner.Username)+" ", testutil.Password, owner.DeviceID).RequireStatus(http.StatusOK)
}

func TestPassedOTPTrustsTheDevice(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	env.SignInWithOTP(owner, newDevice)

	assert.Equal(t, api.SignInStepNextStepPIN, env.StartSignIn(owner, newDevice).NextStep)
}

func TestPassedOTPVerifiesTheMobile(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	assert.True(t, env.SignInWithOTP(owner, newDevice).GetMe().User.MobileVerified)
}

func TestPINIsRefusedOnAnUntrustedDevice(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	verifyPIN(env, env.StartSignIn(owner, newDevice), testutil.PIN).RequireError(http.StatusUnauthorized, api.ErrorCodeStepExpired)
}

func TestDeviceTrustBelongsToOneUser(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)

	assert.Equal(t, api.SignInStepNextStepOTP, env.StartSignIn(owner, cashier.DeviceID).NextStep)
}

func TestUserWithoutAPINSignsInWithTheOTP(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.Register(testutil.NewRegistration())

	assert.False(t, env.SignInWithOTP(owner, owner.DeviceID).GetMe().User.PINSet)
}

func TestPINStepCanSwitchToTheOTP(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, owner.DeviceID)

	resendOTP(env, step).RequireStatus(http.StatusOK)

	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireStatus(http.StatusOK)
}

func TestSuspendedBusinessCanSignIn(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Suspend(owner)

	assert.Equal(t, api.BusinessStatusSuspended, env.SignInWithOTP(owner, newDevice).GetMe().Business.Status)
}

func TestStepTokenIsRefusedAsASessionToken(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	env.NewClient(env.StartSignIn(owner, owner.DeviceID).StepToken).RequireSignedOut()
}

func TestSessionTokenIsRefusedAsAStepToken(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	verifyPIN(env, api.SignInStep{StepToken: owner.Token}, testutil.PIN).RequireError(http.StatusUnauthorized, api.ErrorCodeStepExpired)
}

func TestStepTokenWorksOnce(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, owner.DeviceID)

	actual := env.CountOutcomes(parallelRequestCount, func() *testutil.Response { return verifyPIN(env, step, testutil.PIN) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.OutcomeSuccess: 1, api.ErrorCodeStepExpired: 49}, actual)
}

func TestStepTokenExpires(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, owner.DeviceID)

	env.Clock.Advance(auth.StepLifetime)

	verifyPIN(env, step, testutil.PIN).RequireError(http.StatusUnauthorized, api.ErrorCodeStepExpired)
}

func TestLogsHoldNoCredential(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	failLogins(env, owner.Username, 1)
	session := env.SignInWithOTP(owner, newDevice)

	for _, credential := range []string{testutil.Password, wrongPassword, session.Token} {
		assert.NotContains(t, env.GetLogs(), credential)
	}
}
