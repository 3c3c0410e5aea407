package bankaccount_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/bankaccount"
	"bohni/server/internal/live"
	"bohni/server/internal/outbox"
	"bohni/server/internal/provider"
	"bohni/server/internal/testutil"
)

const verificationPath = "/internal/bank-account-verifications"

func reportVerification(env *testutil.Env, id uuid.UUID, status api.VerificationResult) api.ProviderOutcome {
	body := api.BankAccountVerification{BankAccountID: id, Status: status, Reason: new("Name does not match")}
	return testutil.Decode[api.ProviderResult](env.PostAsProvider(verificationPath, body), http.StatusOK).Outcome
}

func TestAccountIsSubmittedUntilTheProviderAcceptsIt(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	account := addAccount(owner, newRequest())
	env.Provider.SetFailureStatus(http.StatusBadGateway)
	require.ErrorContains(t, env.App.Jobs.RunJob(t.Context(), bankaccount.SubmitJobName), "status 502")

	env.Provider.SetFailureStatus(0)
	for range 2 {
		env.Clock.Advance(outbox.MaxRetryDelay)
		env.RunJob(bankaccount.SubmitJobName)
	}

	expected := []provider.BankAccountVerification{
		{BankAccountID: account.ID, HolderName: "Anita Sharma", AccountNumber: accountNumber, IFSC: "HDFC0000053"},
	}
	assert.Equal(t, expected, env.Provider.GetBankAccountVerifications())
}

func TestAccountWithoutAResultIsSubmittedAgainUntilItHasOne(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	account := addAccount(owner, newRequest())
	env.RunJob(bankaccount.SubmitJobName)

	env.Clock.Advance(provider.VerificationTimeout)
	env.RunJob(bankaccount.SubmitJobName)
	reportVerification(env, account.ID, api.VerificationResultVerified)
	env.Clock.Advance(provider.VerificationTimeout)
	env.RunJob(bankaccount.SubmitJobName)

	assert.Len(t, env.Provider.GetBankAccountVerifications(), 2)
}

func TestRemovedAccountIsNotSubmitted(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	owner.Delete("/bank-accounts/" + addAccount(owner, newRequest()).ID.String()).RequireStatus(http.StatusNoContent)

	env.RunJob(bankaccount.SubmitJobName)

	assert.Empty(t, env.Provider.GetBankAccountVerifications())
}

func TestCiphertextCopiedFromAnotherAccountIsNotSubmitted(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	sourceID := env.AddBankAccount(owner)
	target := addAccount(owner, newRequest())
	env.ExecuteSQL(`UPDATE bank_accounts SET encrypted_account_number =
		(SELECT encrypted_account_number FROM bank_accounts WHERE id = ?) WHERE id = ?`, sourceID, target.ID)

	err := env.App.Jobs.RunJob(t.Context(), bankaccount.SubmitJobName)

	require.ErrorContains(t, err, "decrypt bank account")
	assert.Empty(t, env.Provider.GetBankAccountVerifications())
}

func TestFailedVerificationShowsItsReason(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	reportVerification(env, addAccount(owner, newRequest()).ID, api.VerificationResultFailed)

	actual := listAccounts(owner)[0]
	assert.Equal(t, api.VerificationStatusFailed, actual.Status)
	assert.Equal(t, new("Name does not match"), actual.Reason)
}

func TestVerifiedFollowsFailedAndIsFinal(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	account := addAccount(owner, newRequest())

	var actual []api.ProviderOutcome
	for _, status := range []api.VerificationResult{"failed", "failed", "verified", "verified", "failed"} {
		actual = append(actual, reportVerification(env, account.ID, status))
	}

	assert.Equal(t, []api.ProviderOutcome{"applied", "ignored", "applied", "ignored", "ignored"}, actual)
	account.Status, account.Verified = api.VerificationStatusVerified, true
	assert.Equal(t, []api.BankAccount{account}, listAccounts(owner))
}

func TestVerificationOfUnknownAccountIsNotFound(t *testing.T) {
	env, _ := testutil.StartWithMerchant(t)

	env.PostAsProvider(verificationPath, testutil.Object{"bankAccountId": uuid.New(), "status": "verified"}).
		RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestVerificationEventReachesTheOwnerOnly(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashierSocket := env.InviteCashier(owner).OpenSocket()
	ownerSocket := owner.OpenSocket()

	env.AddBankAccount(owner)

	assert.False(t, testutil.ReadEvent[api.BankAccount](ownerSocket, live.BankAccountUpdated).Verified)
	assert.True(t, testutil.ReadEvent[api.BankAccount](ownerSocket, live.BankAccountUpdated).Verified)
	for _, event := range env.DrainEvents(cashierSocket, owner.BusinessID) {
		assert.NotEqual(t, live.BankAccountUpdated, event.Type)
	}
}
