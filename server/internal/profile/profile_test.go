package profile_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
	"bohni/server/internal/vpa"
)

const newVPA = "second@okbank"

func changeVPA(owner *testutil.User, vpa, pin string) *testutil.Response {
	return owner.Post("/business/vpa", api.ChangeVPARequest{VPA: vpa, PIN: pin})
}

func TestNewDisplayNameReachesTheStaticQROfEveryUser(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	socket := env.InviteCashier(owner).OpenSocket()
	env.DrainEvents(socket, owner.BusinessID)

	owner.Patch("/business", api.UpdateBusinessRequest{DisplayName: " Anita Tea "}).RequireStatus(http.StatusOK)

	expected := owner.GetMe().Business
	assert.Contains(t, expected.StaticUPIURI, "pn=Anita%20Tea&")
	assert.Equal(t, expected, testutil.ReadEvent[api.Business](socket, live.BusinessUpdated))
}

func TestBlankDisplayNameIsRefused(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	owner.Patch("/business", api.UpdateBusinessRequest{DisplayName: "\u200b "}).RequireFieldError("displayName", api.FieldErrorCodeRequired)
}

func TestChangedVPAIsSentForVerification(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	actual := testutil.Decode[api.Business](changeVPA(owner, " Second@OKBank ", testutil.PIN), http.StatusOK)
	env.RunJob(vpa.SubmitJobName)

	assert.Equal(t, api.VerificationStatusVerifying, actual.VPAStatus)
	require.Len(t, env.Provider.GetVPAVerifications(), 1)
	assert.Equal(t, newVPA, env.Provider.GetVPAVerifications()[0].VPA)
}

func TestVPAChangeIsReportedToTheOwner(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.StartJobs()

	changeVPA(owner, newVPA, testutil.PIN).RequireStatus(http.StatusOK)

	expected := "The UPI ID of your Bohni account was changed to second@okbank. If this was not you, contact support@example.com at once."
	assert.Equal(t, expected, strings.TrimSpace(env.Mail.WaitForMessages(owner.Mobile, 1)[0].Body))
}

func TestVPAChangeNeedsThePIN(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	changeVPA(owner, newVPA, wrongPIN).RequireFieldError("pin", api.FieldErrorCodeWrongPIN)

	assert.Equal(t, owner.VPA, owner.GetMe().Business.VPA)
}

func TestVPAOfAnotherBusinessIsRefused(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	changeVPA(owner, env.RegisterMerchant().VPA, testutil.PIN).RequireFieldError("vpa", api.FieldErrorCodeVPATaken)
}

func TestCurrentVPAIsRefusedAsUnchanged(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)

	changeVPA(owner, owner.VPA, testutil.PIN).RequireFieldError("vpa", api.FieldErrorCodeUnchanged)
}

func TestPreviousVPAIsVerifiedAtOnce(t *testing.T) {
	_, owner := testutil.StartWithMerchant(t)
	changeVPA(owner, newVPA, testutil.PIN).RequireStatus(http.StatusOK)

	actual := testutil.Decode[api.Business](changeVPA(owner, owner.VPA, testutil.PIN), http.StatusOK)

	assert.Equal(t, api.VerificationStatusVerified, actual.VPAStatus)
}

func TestFailedVPACanBeSubmittedAgain(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	changeVPA(owner, newVPA, testutil.PIN).RequireStatus(http.StatusOK)
	env.RunJob(vpa.SubmitJobName)
	failure := testutil.Object{"businessId": owner.BusinessID, "vpa": newVPA, "status": "failed", "reason": "Name mismatch"}
	env.PostAsProvider("/internal/vpa-verifications", failure).RequireStatus(http.StatusOK)

	changeVPA(owner, newVPA, testutil.PIN).RequireStatus(http.StatusOK)
	env.RunJob(vpa.SubmitJobName)

	assert.Nil(t, owner.GetMe().Business.VPAFailureReason)
	assert.Len(t, env.Provider.GetVPAVerifications(), 2)
}
