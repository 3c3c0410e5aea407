package testutil

import (
	"net/http"

	"bohni/server/api"
)

// OutcomeSuccess is the key under which CountOutcomes counts 2xx responses.
const OutcomeSuccess api.ErrorCode = "success"

// LogIn sends the password step of a sign-in.
func (e *Env) LogIn(username, password, deviceID string) *Response {
	e.t.Helper()
	return e.Post("/auth/login", api.LoginRequest{Username: username, Password: password, DeviceID: deviceID})
}

// StartSignIn passes the password step as user on deviceID.
func (e *Env) StartSignIn(user *User, deviceID string) api.SignInStep {
	e.t.Helper()
	return Decode[api.SignInStep](e.LogIn(user.Username, Password, deviceID), http.StatusOK)
}

// SignInWithOTP returns a new session of user on deviceID, which must not be trusted yet.
func (e *Env) SignInWithOTP(user *User, deviceID string) *User {
	e.t.Helper()
	step := e.StartSignIn(user, deviceID)
	request := api.VerifyOTPRequest{StepToken: step.StepToken, OTP: e.Mail.GetLastCode(user.Mobile)}
	return e.loadUser(Decode[api.Session](e.Post("/auth/otp/verify", request), http.StatusOK), deviceID)
}

// RequireSignedOut fails the test unless the client's session has ended.
func (c *Client) RequireSignedOut() {
	c.env.t.Helper()
	c.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

// GetMe returns the client's user and business.
func (c *Client) GetMe() api.Me {
	c.env.t.Helper()
	return Decode[api.Me](c.Get("/me"), http.StatusOK)
}

// GetWrongCode returns a well-formed OTP that is not the last one sent to mobile.
func (e *Env) GetWrongCode(mobile string) string {
	e.t.Helper()
	if e.Mail.GetLastCode(mobile) == "000000" {
		return "000001"
	}
	return "000000"
}

// CountOutcomes runs send requestCount times in parallel and counts the
// responses by error code.
func (e *Env) CountOutcomes(requestCount int, send func() *Response) map[api.ErrorCode]int {
	e.t.Helper()
	return CountConcurrentResults(requestCount, func(int) api.ErrorCode {
		response := send()
		if response.Status < http.StatusBadRequest {
			return OutcomeSuccess
		}
		return Decode[api.Error](response, response.Status).Code
	})
}
