package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/notice"
	"bohni/server/internal/testutil"
)

const (
	newMobile = "9123456780"
	wrongPIN  = "1357"
)

func startMobileChange(user *testutil.User, mobile, password, pin string) *testutil.Response {
	return user.Post("/me/mobile/change", api.MobileChangeRequest{Mobile: mobile, Password: password, PIN: pin})
}

func changeMobile(env *testutil.Env, user *testutil.User) api.Me {
	startMobileChange(user, "+91 "+newMobile, testutil.Password, testutil.PIN).RequireStatus(http.StatusOK)
	response := user.Post("/me/mobile/change/confirm", api.ConfirmOTPRequest{OTP: env.Mail.GetLastCode(newMobile)})
	return testutil.Decode[api.Me](response, http.StatusOK)
}

func confirmVerification(user *testutil.User, code string) *testutil.Response {
	return user.Post("/me/mobile/verification/confirm", api.ConfirmOTPRequest{OTP: code})
}

func TestCodeVerifiesTheMobile(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	owner.Post("/me/mobile/verification", nil).RequireStatus(http.StatusOK)

	actual := testutil.Decode[api.Me](confirmVerification(owner, env.Mail.GetLastCode(owner.Mobile)), http.StatusOK)

	assert.True(t, actual.User.MobileVerified)
}

func TestRefusedCodesLeaveTheUserSignedIn(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	confirmVerification(owner, "123456").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeOTPExpired)
	owner.Post("/me/mobile/verification", nil).RequireStatus(http.StatusOK)

	for _, expected := range []api.ErrorCode{api.ErrorCodeWrongOTP, api.ErrorCodeWrongOTP, api.ErrorCodeOTPAttemptsExhausted} {
		confirmVerification(owner, env.GetWrongCode(owner.Mobile)).RequireError(http.StatusUnprocessableEntity, expected)
	}

	assert.False(t, owner.GetMe().User.MobileVerified)
}

func TestOwnersMobileChangeAppliesToTheBusiness(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	actual := changeMobile(env, owner)

	assert.Equal(t, newMobile, actual.User.Mobile)
	assert.Equal(t, newMobile, actual.Business.Mobile)
	assert.True(t, actual.User.MobileVerified)
}

func TestCashiersMobileChangeLeavesTheBusiness(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	assert.Equal(t, owner.Mobile, changeMobile(env, env.InviteCashier(owner)).Business.Mobile)
}

func TestMobileChangeIsReportedToThePreviousNumber(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	changeMobile(env, owner)
	env.RunJob(notice.DeliveryJobName)

	actual := env.Mail.GetMessages(owner.Mobile)
	require.Len(t, actual, 1)
	assert.Contains(t, actual[0].Body, "changed to one ending in 6780")
}

func TestMobileChangeNeedsThePasswordAndThePIN(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	startMobileChange(owner, newMobile, "wrong-2026", testutil.PIN).RequireFieldError("password", api.FieldErrorCodeWrongPassword)
	startMobileChange(owner, newMobile, testutil.Password, wrongPIN).RequireFieldError("pin", api.FieldErrorCodeWrongPIN)

	assert.Empty(t, env.Mail.GetMessages(newMobile))
}

func TestCurrentMobileIsRefusedAsUnchanged(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	startMobileChange(owner, "0"+owner.Mobile, testutil.Password, testutil.PIN).RequireFieldError("mobile", api.FieldErrorCodeUnchanged)
}

func TestCodeForOneNumberIsNotReusedForAnother(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	startMobileChange(owner, newMobile, testutil.Password, testutil.PIN).RequireStatus(http.StatusOK)

	startMobileChange(owner, "9000000001", testutil.Password, testutil.PIN).RequireError(http.StatusTooManyRequests, api.ErrorCodeOTPResendTooSoon)
}

func TestMobileChangeVoidsCodesSentToThePreviousNumber(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	owner.Post("/me/mobile/verification", nil).RequireStatus(http.StatusOK)

	changeMobile(env, owner)

	confirmVerification(owner, env.Mail.GetLastCode(owner.Mobile)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeOTPExpired)
}
