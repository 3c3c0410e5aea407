package web_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

var tokenFieldPattern = regexp.MustCompile(`name="token" value="([^"]+)"`)

// postForm posts as a browser whose Sec-Fetch-Site header is fetchSite.
func postForm(env *testutil.Env, fetchSite string, form url.Values) *testutil.Response {
	client := env.NewClient("")
	request := client.NewRequest(http.MethodPost, "/delete-account", form.Encode())
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	request.Header.Set("Sec-Fetch-Site", fetchSite)
	return client.Do(request)
}

func buildPasswordForm(username, password string) url.Values {
	return url.Values{"step": {"password"}, "username": {username}, "password": {password}}
}

func submitPassword(env *testutil.Env, username, password string) *testutil.Response {
	return postForm(env, "same-origin", buildPasswordForm(username, password))
}

// submitStep posts the form of previous, which must hold a token.
func submitStep(t *testing.T, env *testutil.Env, previous *testutil.Response, step, otp string) *testutil.Response {
	t.Helper()
	match := tokenFieldPattern.FindSubmatch(previous.Body)
	require.NotNil(t, match, "the page has no token field: %s", previous.Body)
	return postForm(env, "same-origin", url.Values{"step": {step}, "token": {string(match[1])}, "otp": {otp}})
}

func openConfirmation(t *testing.T, env *testutil.Env, user *testutil.User) *testutil.Response {
	t.Helper()
	otpPage := submitPassword(env, user.Username, testutil.Password)
	return submitStep(t, env, otpPage, "otp", env.Mail.GetLastCode(user.Mobile))
}

func TestConfirmingDeletesTheAccount(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()

	actual := readPage(submitStep(t, env, openConfirmation(t, env, owner), "confirm", ""), http.StatusOK)

	assert.Contains(t, actual, "Your account is deleted")
	owner.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestConfirmationShowsTheRemainingBalance(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()
	env.Pay(owner, 50000)

	assert.Contains(t, readPage(openConfirmation(t, env, owner), http.StatusOK), "Your wallet still has ₹500.00")
}

func TestCashierIsToldThatOnlyTheirLoginIsDeleted(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	cashier := env.InviteCashier(env.RegisterMerchant())

	assert.Contains(t, readPage(openConfirmation(t, env, cashier), http.StatusOK), "This deletes only your own login")
}

func TestPasswordAloneCannotConfirm(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()

	submitStep(t, env, submitPassword(env, owner.Username, testutil.Password), "confirm", "").RequireStatus(http.StatusUnauthorized)

	owner.Get("/me").RequireStatus(http.StatusOK)
}

func TestWrongPasswordShowsTheAttemptsLeft(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	actual := readPage(submitPassword(env, env.RegisterMerchant().Username, "wrong-1234"), http.StatusUnauthorized)

	assert.Contains(t, actual, "4 tries left.")
}

func TestFiveWrongPasswordsLockThePage(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()
	for range 5 {
		submitPassword(env, owner.Username, "wrong-1234")
	}

	actual := readPage(submitPassword(env, owner.Username, testutil.Password), http.StatusLocked)

	assert.Contains(t, actual, "Try again after 12:15 pm.")
}

func TestMalformedOTPNamesTheCause(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	otpPage := submitPassword(env, env.RegisterMerchant().Username, testutil.Password)

	actual := readPage(submitStep(t, env, otpPage, "otp", "12"), http.StatusUnprocessableEntity)

	assert.Contains(t, actual, "Enter the 6-digit code.")
}

func TestResentOTPIsAccepted(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	owner := env.RegisterMerchant()
	otpPage := submitPassword(env, owner.Username, testutil.Password)
	env.Clock.Advance(6 * time.Minute)

	resentPage := submitStep(t, env, otpPage, "resend", "")

	actual := readPage(submitStep(t, env, resentPage, "otp", env.Mail.GetLastCode(owner.Mobile)), http.StatusOK)
	assert.Contains(t, actual, "Delete Sharma Stores?")
}

func TestPostFromAnotherSiteIsRefused(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	postForm(env, "cross-site", buildPasswordForm(env.RegisterMerchant().Username, testutil.Password)).RequireStatus(http.StatusForbidden)
}

func TestPageSharesTheAddressLimitOfSignIn(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t, testutil.WithVariable("AUTH_RATE_LIMIT_PER_MINUTE", "1"))
	owner := env.RegisterMerchant()

	submitPassword(env, owner.Username, testutil.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestNULInTheFormIsRefusedAsInvalid(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)

	submitPassword(env, "anita\x00shop", testutil.Password).RequireStatus(http.StatusUnprocessableEntity)
}
