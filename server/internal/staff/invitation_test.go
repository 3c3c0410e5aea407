package staff_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/otp"
	"bohni/server/internal/staff"
	"bohni/server/internal/testutil"
)

const (
	username = "ravi"
	mobile   = "9123456780"
)

func sendInvitation(owner *testutil.User) *testutil.Response {
	return owner.Post("/staff", api.InviteStaffRequest{Username: " Ravi ", Mobile: "+91 " + mobile})
}

func inviteCashier(owner *testutil.User) api.User {
	return testutil.Decode[api.User](sendInvitation(owner), http.StatusCreated)
}

func acceptInvitation(env *testutil.Env, code string) *testutil.Response {
	return env.Post("/auth/invitation/accept", api.AcceptInvitationRequest{Username: username, OTP: code, Password: testutil.Password, DeviceID: "counter"})
}

func TestInvitationNamesTheUsername(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	inviteCashier(owner)

	assert.Contains(t, env.Mail.GetMessages(mobile)[0].Body, "with the username ravi ")
}

func TestInvitedCashierJoinsWithinADay(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	inviteCashier(owner)
	env.Clock.Advance(24*time.Hour - time.Second)
	env.RunJob(auth.CleanupJobName)

	session := testutil.Decode[api.Session](acceptInvitation(env, env.Mail.GetLastCode(mobile)), http.StatusOK)

	actual := env.NewClient(session.SessionToken).GetMe().User
	assert.Equal(t, owner.BusinessID, actual.BusinessID)
	assert.Equal(t, api.RoleCashier, actual.Role)
	assert.False(t, actual.PINSet)
}

func TestInvitationExpiresAfterADay(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	inviteCashier(owner)
	env.Clock.Advance(24 * time.Hour)

	acceptInvitation(env, env.Mail.GetLastCode(mobile)).RequireError(http.StatusUnauthorized, api.ErrorCodeOTPExpired)
}

func TestInvitationWorksOnce(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	inviteCashier(owner)
	code := env.Mail.GetLastCode(mobile)

	actual := env.CountOutcomes(10, func() *testutil.Response { return acceptInvitation(env, code) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.OutcomeSuccess: 1, api.ErrorCodeWrongOTP: 9}, actual)
}

func TestParallelInvitationGuessesGetThreeTries(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	inviteCashier(owner)
	wrongCode := env.GetWrongCode(mobile)

	actual := env.CountOutcomes(50, func() *testutil.Response { return acceptInvitation(env, wrongCode) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeWrongOTP: 2, api.ErrorCodeOTPAttemptsExhausted: 48}, actual)
}

func TestResentInvitationReplacesAnExhaustedCode(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := inviteCashier(owner)
	for range otp.MaxAttempts {
		acceptInvitation(env, env.GetWrongCode(mobile))
	}
	env.Clock.Advance(otp.ResendDelay)

	postAction(owner, cashier.ID, "invitation").RequireStatus(http.StatusNoContent)

	acceptInvitation(env, env.Mail.GetLastCode(mobile)).RequireStatus(http.StatusOK)
}

func TestInvitationIsNotResentToAJoinedCashier(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	postAction(owner, env.InviteCashier(owner).ID, "invitation").RequireError(http.StatusConflict, api.ErrorCodeAlreadyJoined)
}

func TestInvitedCashierCannotSignInBeforeJoining(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	inviteCashier(owner)

	env.LogIn(username, testutil.Password, "counter").RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)
}

func TestRetriedInvitationReturnsTheSameCashier(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	expected := inviteCashier(owner)

	assert.Equal(t, expected, inviteCashier(owner))
	assert.Len(t, env.Mail.GetMessages(mobile), 1)
}

const mistypedMobile = "9123456708"

func inviteMistypedMobileThenCorrect(env *testutil.Env, owner *testutil.User) {
	owner.Post("/staff", api.InviteStaffRequest{Username: username, Mobile: mistypedMobile}).RequireStatus(http.StatusCreated)
	env.Clock.Advance(time.Minute)
	inviteCashier(owner)
}

func TestInvitingAgainCorrectsAMistypedMobile(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	inviteMistypedMobileThenCorrect(env, owner)

	acceptInvitation(env, env.Mail.GetLastCode(mobile)).RequireStatus(http.StatusOK)
}

func TestCodeSentToAMistypedMobileIsVoidAfterTheCorrection(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	inviteMistypedMobileThenCorrect(env, owner)

	acceptInvitation(env, env.Mail.GetLastCode(mistypedMobile)).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongOTP)
}

func TestUsernameInvitedByAnotherBusinessIsTaken(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	inviteCashier(env.RegisterMerchant())

	sendInvitation(owner).RequireFieldError("username", api.FieldErrorCodeUsernameTaken)
}

func TestUndeliveredInvitationLeavesNoCashier(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Mail.SetFailing(true)

	sendInvitation(owner).RequireError(http.StatusServiceUnavailable, api.ErrorCodeOTPDeliveryFailed)

	assert.Empty(t, listStaff(owner, "").Items)
}

func TestUndeliveredRepeatKeepsTheCashier(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	inviteCashier(owner)
	env.Clock.Advance(otp.ResendDelay)
	env.Mail.SetFailing(true)

	sendInvitation(owner).RequireError(http.StatusServiceUnavailable, api.ErrorCodeOTPDeliveryFailed)

	assert.Len(t, listStaff(owner, "").Items, 1)
}

func TestInvitationsAreLimitedPerDay(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	for index := range staff.MaxInvitationsPerDay {
		owner.Post("/staff", api.InviteStaffRequest{Username: fmt.Sprintf("cashier%d", index), Mobile: mobile}).RequireStatus(http.StatusCreated)
	}

	sendInvitation(owner).RequireError(http.StatusConflict, api.ErrorCodeLimitReached)
	env.Clock.Advance(24 * time.Hour)
	sendInvitation(owner).RequireStatus(http.StatusCreated)
}
