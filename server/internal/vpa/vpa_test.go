package vpa_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/outbox"
	"bohni/server/internal/provider"
	"bohni/server/internal/testutil"
	"bohni/server/internal/vpa"
)

const verificationPath = "/internal/vpa-verifications"

func reportResult(env *testutil.Env, owner *testutil.User, address, status string) api.ProviderOutcome {
	body := testutil.Object{"businessId": owner.BusinessID, "vpa": address, "status": status, "reason": "Name does not match"}
	return testutil.Decode[api.ProviderResult](env.PostAsProvider(verificationPath, body), http.StatusOK).Outcome
}

func getBusiness(owner *testutil.User) api.Business {
	return owner.GetMe().Business
}

func changeVPA(owner *testutil.User, address string) {
	owner.Post("/business/vpa", testutil.Object{"vpa": address, "pin": testutil.PIN}).RequireStatus(http.StatusOK)
}

func TestNewVPAIsSubmittedOnce(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)

	env.RunJob(vpa.SubmitJobName)
	env.RunJob(vpa.SubmitJobName)

	expected := []provider.VPAVerification{{BusinessID: owner.BusinessID, VPA: owner.VPA, LegalName: "Sharma General Stores", Mobile: owner.Mobile}}
	assert.Equal(t, expected, env.Provider.GetVPAVerifications())
}

func TestRefusedSubmissionIsRetried(t *testing.T) {
	env, _ := testutil.StartWithUnverifiedMerchant(t)
	env.Provider.SetFailureStatus(http.StatusBadGateway)
	require.Error(t, env.App.Jobs.RunJob(t.Context(), vpa.SubmitJobName))
	env.Provider.SetFailureStatus(0)
	env.Clock.Advance(outbox.MaxRetryDelay)

	env.RunJob(vpa.SubmitJobName)

	assert.Len(t, env.Provider.GetVPAVerifications(), 1)
}

func TestUnansweredSubmissionIsRepeatedUntilAnswered(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)
	env.RunJob(vpa.SubmitJobName)

	env.Clock.Advance(provider.VerificationTimeout)
	env.RunJob(vpa.SubmitJobName)
	reportResult(env, owner, owner.VPA, "verified")
	env.Clock.Advance(provider.VerificationTimeout)
	env.RunJob(vpa.SubmitJobName)

	assert.Len(t, env.Provider.GetVPAVerifications(), 2)
}

func TestChangedVPADoesNotWaitForTheOldOnesBackoff(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)
	env.Provider.SetFailureStatus(http.StatusBadRequest)
	require.Error(t, env.App.Jobs.RunJob(t.Context(), vpa.SubmitJobName))
	env.Provider.SetFailureStatus(0)
	changeVPA(owner, "corrected@okbank")

	env.RunJob(vpa.SubmitJobName)

	actual := env.Provider.GetVPAVerifications()
	require.Len(t, actual, 1)
	assert.Equal(t, "corrected@okbank", actual[0].VPA)
}

func TestVerificationIsPublishedIgnoringCase(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)
	socket := owner.OpenSocket()

	assert.Equal(t, api.ProviderOutcomeApplied, reportResult(env, owner, strings.ToUpper(owner.VPA), "verified"))

	actual := testutil.ReadEvent[api.Business](socket, live.BusinessUpdated)
	assert.Equal(t, api.VerificationStatusVerified, actual.VPAStatus)
	assert.Equal(t, getBusiness(owner), actual)
}

func TestFailedVerificationShowsItsReason(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)

	reportResult(env, owner, owner.VPA, "failed")

	actual := getBusiness(owner)
	assert.Equal(t, api.VerificationStatusFailed, actual.VPAStatus)
	assert.Equal(t, new("Name does not match"), actual.VPAFailureReason)
}

func TestVerifiedAfterFailedClearsTheReason(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)
	reportResult(env, owner, owner.VPA, "failed")

	reportResult(env, owner, owner.VPA, "verified")

	actual := getBusiness(owner)
	assert.Equal(t, api.VerificationStatusVerified, actual.VPAStatus)
	assert.Nil(t, actual.VPAFailureReason)
}

func TestVerifiedVPAIgnoresLaterResults(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	for _, status := range []string{"verified", "failed"} {
		assert.Equal(t, api.ProviderOutcomeIgnored, reportResult(env, owner, owner.VPA, status))
	}

	assert.Equal(t, api.VerificationStatusVerified, getBusiness(owner).VPAStatus)
}

func TestFirstVerifiedBusinessKeepsAContestedVPA(t *testing.T) {
	env, neighbour := testutil.StartWithUnverifiedMerchant(t)
	owner := env.RegisterMerchant()
	changeVPA(owner, neighbour.VPA)

	reportResult(env, owner, neighbour.VPA, "verified")
	reportResult(env, neighbour, neighbour.VPA, "verified")
	env.ConfirmPayment(testutil.NewStaticPayment(neighbour.VPA, 6000))

	assert.Equal(t, api.VerificationStatusFailed, getBusiness(neighbour).VPAStatus)
	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
}

func TestResultForAReplacedVPALeavesTheCurrentOneVerifying(t *testing.T) {
	env, owner := testutil.StartWithUnverifiedMerchant(t)
	changeVPA(owner, "current@okbank")

	for _, status := range []string{"failed", "verified"} {
		reportResult(env, owner, owner.VPA, status)
		assert.Equal(t, api.VerificationStatusVerifying, getBusiness(owner).VPAStatus)
	}
}

func TestOldVPAStillCreditsAfterAChange(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	changeVPA(owner, "current@okbank")
	reportResult(env, owner, "current@okbank", "verified")

	env.Pay(owner, 6000)

	assert.EqualValues(t, 6000, owner.GetWallet().BalancePaise)
}

func TestResultForAnUnknownBusinessIsNotFound(t *testing.T) {
	t.Parallel()

	testutil.Start(t).PostAsProvider(verificationPath, testutil.Object{"businessId": uuid.New(), "vpa": "shop@okbank", "status": "verified"}).
		RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
