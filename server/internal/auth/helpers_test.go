package auth_test

import (
	"net/http"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

const (
	wrongPassword = "wrong-2026"
	newPassword   = "changed-2027"
	wrongPIN      = "1357"
	newPIN        = "0482"
	newDevice     = "new-device"

	parallelRequestCount = 50
)

func verifyOTP(env *testutil.Env, step api.SignInStep, code string) *testutil.Response {
	return env.Post("/auth/otp/verify", api.VerifyOTPRequest{StepToken: step.StepToken, OTP: code})
}

func verifyPIN(env *testutil.Env, step api.SignInStep, pin string) *testutil.Response {
	return env.Post("/auth/pin/verify", api.VerifyPINRequest{StepToken: step.StepToken, PIN: pin})
}

func resendOTP(env *testutil.Env, step api.SignInStep) *testutil.Response {
	return env.Post("/auth/otp/resend", api.ResendOTPRequest{StepToken: step.StepToken})
}

func changePIN(user *testutil.User, currentPIN string) *testutil.Response {
	return user.Post("/me/pin/change", api.ChangePINRequest{CurrentPIN: currentPIN, NewPIN: newPIN})
}

func changePassword(user *testutil.User, currentPassword string) *testutil.Response {
	return user.Post("/me/password", api.ChangePasswordRequest{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func readSession(env *testutil.Env, response *testutil.Response) *testutil.Client {
	return env.NewClient(testutil.Decode[api.Session](response, http.StatusOK).SessionToken)
}

// repeatRequest returns the last of requestCount consecutive responses.
func repeatRequest(requestCount int, send func() *testutil.Response) *testutil.Response {
	for range requestCount - 1 {
		send()
	}
	return send()
}

func failLogins(env *testutil.Env, username string, attemptCount int) *testutil.Response {
	return repeatRequest(attemptCount, func() *testutil.Response { return env.LogIn(username, wrongPassword, newDevice) })
}
