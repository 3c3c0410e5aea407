package registration_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/registration"
	"bohni/server/internal/testutil"
)

func startWithRegistration(t *testing.T) (*testutil.Env, api.RegisterRequest) {
	t.Parallel()
	return testutil.Start(t), testutil.NewRegistration()
}

func requireUsernameTaken(env *testutil.Env, request api.RegisterRequest) {
	env.Post("/auth/register", request).RequireFieldError("username", api.FieldErrorCodeUsernameTaken)
}

func TestRegistrationCreatesAnOwnerOnATrustedDevice(t *testing.T) {
	env, request := startWithRegistration(t)

	actual := env.Register(request).GetMe().User

	assert.Equal(t, api.RoleOwner, actual.Role)
	assert.Len(t, actual.TrustedDeviceIds, 1)
	assert.False(t, actual.PINSet)
	assert.False(t, actual.MobileVerified)
}

func TestEmptyWalletOpensOnceThePINIsSet(t *testing.T) {
	env, request := startWithRegistration(t)
	owner := env.Register(request)
	owner.Get("/wallet").RequireError(http.StatusForbidden, api.ErrorCodePINNotSet)

	owner.SetPIN()

	assert.Zero(t, testutil.Decode[api.Wallet](owner.Get("/wallet"), http.StatusOK).BalancePaise)
}

func TestRegistrationNormalizesTypedValues(t *testing.T) {
	env, request := startWithRegistration(t)
	request.DisplayName, request.VPA, request.Mobile, request.Username = " A&B Stores ", " Shop.One@OKBank ", "+91 98765 43210", "Anita.Shop "

	actual := env.Register(request).GetMe()

	assert.Equal(t, "anita.shop", actual.User.Username)
	assert.Equal(t, "9876543210", actual.Business.Mobile)
	assert.Equal(t, "upi://pay?pa=shop.one@okbank&pn=A%26B%20Stores&cu=INR", actual.Business.StaticUPIURI)
}

func TestRegistrationReportsEveryInvalidField(t *testing.T) {
	env, request := startWithRegistration(t)
	request.LegalName, request.DisplayName = " ", strings.Repeat("a", 61)
	request.VPA, request.Mobile = "shop@mail.example.com", "98765"
	request.Username, request.Password = "abc", strings.Repeat("क", 30)+"1"

	actual := env.Post("/auth/register", request).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)

	assert.Equal(t, map[string]api.FieldErrorCode{
		"legalName":   api.FieldErrorCodeRequired,
		"displayName": api.FieldErrorCodeTooLong,
		"vpa":         api.FieldErrorCodeVPALooksLikeEmail,
		"mobile":      api.FieldErrorCodeMobileInvalid,
		"username":    api.FieldErrorCodeUsernameLength,
		"password":    api.FieldErrorCodePasswordTooLong,
	}, *actual.FieldErrors)
}

func TestRegistrationSubmitsTheVPAWithoutWaitingForTheSchedule(t *testing.T) {
	env, request := startWithRegistration(t)
	env.StartJobs()

	env.Register(request)

	testutil.WaitUntil(t, "the provider has the VPA", func() bool { return len(env.Provider.GetVPAVerifications()) > 0 })
	assert.Equal(t, request.VPA, env.Provider.GetVPAVerifications()[0].VPA)
}

func TestTakenUsernameIsRefusedInAnyCase(t *testing.T) {
	env, request := startWithRegistration(t)
	request.Username = strings.ToUpper(env.RegisterMerchant().Username)

	requireUsernameTaken(env, request)

	assert.Equal(t, 1, env.CountRows("businesses", "true"))
}

func TestVPAVerifiedForAnotherBusinessIsRefused(t *testing.T) {
	env, request := startWithRegistration(t)
	request.VPA = strings.ToUpper(env.RegisterMerchant().VPA)

	env.Post("/auth/register", request).RequireFieldError("vpa", api.FieldErrorCodeVPATaken)

	assert.Zero(t, env.CountRows("users", "username = ?", request.Username))
}

func TestUnverifiedVPAReservesNothing(t *testing.T) {
	env, request := startWithRegistration(t)
	request.VPA = env.Register(testutil.NewRegistration()).VPA

	assert.Equal(t, api.VerificationStatusVerifying, env.Register(request).GetMe().Business.VPAStatus)
}

func TestRetryReturnsTheSameBusinessWithItsVerifiedVPA(t *testing.T) {
	env, request := startWithRegistration(t)
	first := env.Register(request)
	env.VerifyVPA(first.BusinessID, first.VPA)

	actual := env.Register(request).GetMe().Business

	assert.Equal(t, first.BusinessID, actual.ID)
	assert.Equal(t, api.VerificationStatusVerified, actual.VPAStatus)
}

func TestRetryKeepsCorrectedDetails(t *testing.T) {
	env, request := startWithRegistration(t)
	env.Register(request)
	request.Mobile, request.VPA = "9876543210", "corrected@okbank"

	actual := env.Register(request)

	assert.Equal(t, request.Mobile, actual.Mobile)
	assert.Equal(t, request.VPA, actual.VPA)
}

func TestParallelRetriesCreateOneBusiness(t *testing.T) {
	env, request := startWithRegistration(t)

	actual := env.CountOutcomes(10, func() *testutil.Response { return env.Post("/auth/register", request) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.OutcomeSuccess: 10}, actual)
	assert.Equal(t, 1, env.CountRows("businesses", "true"))
}

func TestRetryFromAnotherDeviceIsRefused(t *testing.T) {
	env, request := startWithRegistration(t)
	env.Register(request)
	request.DeviceID = "other-device"

	requireUsernameTaken(env, request)
}

func TestRetryWithAWrongPasswordCountsTowardsTheLock(t *testing.T) {
	env, request := startWithRegistration(t)
	owner := env.Register(request)
	request.Password = "another-2026"

	requireUsernameTaken(env, request)

	assert.Equal(t, 1, owner.GetMe().User.FailedLogins)
}

func TestRetryIsRefusedOnceThePINIsSet(t *testing.T) {
	env, request := startWithRegistration(t)
	env.Register(request).SetPIN()

	requireUsernameTaken(env, request)
}

func TestRetryIsRefusedOnceAnOTPWasPassed(t *testing.T) {
	env, request := startWithRegistration(t)
	env.SignInWithOTP(env.Register(request), request.DeviceID)

	requireUsernameTaken(env, request)
}

func TestRetryIsRefusedAfterItsWindow(t *testing.T) {
	env, request := startWithRegistration(t)
	env.Register(request)
	env.Clock.Advance(registration.RetryWindow + time.Second)

	requireUsernameTaken(env, request)
}
