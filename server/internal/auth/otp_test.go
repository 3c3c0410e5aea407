package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/otp"
	"bohni/server/internal/testutil"
)

// useResends spends the hourly quota of a step whose first code has been sent.
func useResends(env *testutil.Env, step api.SignInStep) {
	for range otp.MaxResends {
		env.Clock.Advance(otp.ResendDelay)
		resendOTP(env, step).RequireStatus(http.StatusOK)
	}
}

func TestOTPIsTheOnlyLongNumberInItsMessage(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.StartSignIn(owner, newDevice)

	actual := env.Mail.GetMessages(owner.Mobile)[0].Body

	assert.Regexp(t, `^\d{6} is your Bohni code to sign in\. It is valid for 5 minutes\.\D*$`, actual)
}

func TestOTPIsValidJustUnderFiveMinutes(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, newDevice)

	env.Clock.Advance(5*time.Minute - time.Second)

	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireStatus(http.StatusOK)
}

func TestOTPExpiresAfterFiveMinutes(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, newDevice)

	env.Clock.Advance(5 * time.Minute)

	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireError(http.StatusUnauthorized, api.ErrorCodeOTPExpired)
}

func TestWrongOTPsCountDown(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, newDevice)

	for _, expected := range []int{2, 1} {
		actual := verifyOTP(env, step, env.GetWrongCode(owner.Mobile)).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongOTP)
		assert.Equal(t, expected, *actual.AttemptsLeft)
	}
}

func TestParallelOTPGuessesGetThreeTries(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, newDevice)
	wrongCode := env.GetWrongCode(owner.Mobile)

	actual := env.CountOutcomes(parallelRequestCount, func() *testutil.Response { return verifyOTP(env, step, wrongCode) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeWrongOTP: 2, api.ErrorCodeOTPAttemptsExhausted: 48}, actual)
	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireError(http.StatusUnauthorized, api.ErrorCodeOTPAttemptsExhausted)
}

func TestOTPWorksOnce(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	firstStep, secondStep := env.StartSignIn(owner, newDevice), env.StartSignIn(owner, "other-device")
	code := env.Mail.GetLastCode(owner.Mobile)
	verifyOTP(env, firstStep, code).RequireStatus(http.StatusOK)

	verifyOTP(env, secondStep, code).RequireError(http.StatusUnauthorized, api.ErrorCodeOTPExpired)
}

func TestResendIsRefusedWithinThirtySeconds(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, newDevice)
	env.Clock.Advance(29 * time.Second)

	actual := resendOTP(env, step).RequireError(http.StatusTooManyRequests, api.ErrorCodeOTPResendTooSoon)

	assert.WithinDuration(t, testutil.StartTime.Add(30*time.Second), *actual.LockedUntil, time.Second)
}

func TestResentOTPReplacesThePreviousOne(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, newDevice)
	previousCode := env.Mail.GetLastCode(owner.Mobile)
	env.Clock.Advance(otp.ResendDelay)

	resendOTP(env, step).RequireStatus(http.StatusOK)

	verifyOTP(env, step, previousCode).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongOTP)
	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireStatus(http.StatusOK)
}

func TestFourthResendInAnHourIsRefused(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, newDevice)
	useResends(env, step)
	env.Clock.Advance(otp.ResendDelay)

	actual := resendOTP(env, step).RequireError(http.StatusTooManyRequests, api.ErrorCodeOTPResendLimit)

	assert.WithinDuration(t, testutil.StartTime.Add(time.Hour), *actual.LockedUntil, time.Second)
}

func TestParallelResendsSendOneMessage(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, newDevice)
	env.Clock.Advance(otp.ResendDelay)

	actual := env.CountOutcomes(parallelRequestCount, func() *testutil.Response { return resendOTP(env, step) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.OutcomeSuccess: 1, api.ErrorCodeOTPResendTooSoon: 49}, actual)
	assert.Len(t, env.Mail.GetMessages(owner.Mobile), 2)
}

func TestSigningInAgainContinuesWithTheLiveCode(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	useResends(env, env.StartSignIn(owner, newDevice))
	env.Clock.Advance(time.Minute)

	step := env.StartSignIn(owner, newDevice)

	assert.Zero(t, step.OTPDelivery.ResendsLeft)
	assert.Len(t, env.Mail.GetMessages(owner.Mobile), 4)
	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireStatus(http.StatusOK)
}

func TestSigningInAgainKeepsTheAttemptCount(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	verifyOTP(env, env.StartSignIn(owner, newDevice), env.GetWrongCode(owner.Mobile))

	response := verifyOTP(env, env.StartSignIn(owner, newDevice), env.GetWrongCode(owner.Mobile))

	assert.Equal(t, 1, *response.RequireError(http.StatusUnauthorized, api.ErrorCodeWrongOTP).AttemptsLeft)
}

func TestQuotaOutlastsTheCodesForAnHour(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	useResends(env, env.StartSignIn(owner, newDevice))

	env.Clock.Advance(58 * time.Minute)
	env.RunJob(auth.CleanupJobName)
	env.LogIn(owner.Username, testutil.Password, newDevice).RequireError(http.StatusTooManyRequests, api.ErrorCodeOTPResendLimit)
	env.Clock.Advance(time.Minute)
	env.LogIn(owner.Username, testutil.Password, newDevice).RequireStatus(http.StatusOK)
}

func TestRecoveryDoesNotUseTheSignInQuota(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	useResends(env, startRecovery(env, owner.Username))

	assert.Equal(t, 3, env.StartSignIn(owner, newDevice).OTPDelivery.ResendsLeft)
}

func TestFailedDeliveryUsesNoQuota(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Mail.SetFailing(true)
	env.LogIn(owner.Username, testutil.Password, newDevice).RequireError(http.StatusServiceUnavailable, api.ErrorCodeOTPDeliveryFailed)
	env.Mail.SetFailing(false)

	step := env.StartSignIn(owner, newDevice)

	assert.Equal(t, 3, step.OTPDelivery.ResendsLeft)
	assert.Len(t, env.Mail.GetMessages(owner.Mobile), 1)
}

func TestFailedResendKeepsThePreviousCode(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, newDevice)
	env.Clock.Advance(otp.ResendDelay)
	env.Mail.SetFailing(true)

	resendOTP(env, step).RequireError(http.StatusServiceUnavailable, api.ErrorCodeOTPDeliveryFailed)

	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireStatus(http.StatusOK)
}

func TestCodeAwaitingDeliveryCannotBeUsed(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := env.StartSignIn(owner, newDevice)
	env.ExecuteSQL("UPDATE otps SET delivered = false")

	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireError(http.StatusUnauthorized, api.ErrorCodeOTPExpired)
}
