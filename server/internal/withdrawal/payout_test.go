package withdrawal_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/outbox"
	"bohni/server/internal/provider"
	"bohni/server/internal/testutil"
	"bohni/server/internal/withdrawal"
)

func (m merchant) pollWhenDue() {
	m.env.Clock.Advance(withdrawal.MaxPollDelay)
	m.env.RunJob(withdrawal.PollJobName)
}

func TestPayoutIsSentOnceWithTheFullAccountNumber(t *testing.T) {
	owner := startMerchant(t)
	account := testutil.Decode[api.BankAccount](owner.Post("/bank-accounts", api.AddBankAccountRequest{
		HolderName: "Anita Sharma", AccountNumber: "0012 3456 7890", IFSC: "BARB0AAMBUR", PIN: testutil.PIN,
	}), http.StatusCreated)
	owner.env.ExecuteSQL("UPDATE bank_accounts SET status = 'verified'")
	id := owner.Withdraw(account.ID, 300_00).ID

	owner.env.RunJob(withdrawal.SendJobName)
	owner.env.Clock.Advance(time.Hour)
	owner.env.RunJob(withdrawal.SendJobName)

	expected := []provider.Payout{
		{WithdrawalID: id, AmountPaise: 300_00, HolderName: "Anita Sharma", AccountNumber: "001234567890", IFSC: "BARB0AAMBUR"},
	}
	assert.Equal(t, expected, owner.env.Provider.GetPayouts())
}

func TestRunningJobsSendANewPayout(t *testing.T) {
	owner := startMerchant(t)
	owner.env.StartJobs()

	owner.withdrawAndReport()

	testutil.WaitUntil(t, "the provider has the payout", func() bool { return len(owner.env.Provider.GetPayouts()) == 1 })
}

func TestProviderErrorsKeepTheHoldUntilThePayoutIsAccepted(t *testing.T) {
	owner := startMerchant(t)
	owner.withdrawAndReport()

	for _, status := range []int{http.StatusBadRequest, http.StatusInternalServerError} {
		owner.env.Provider.SetFailureStatus(status)
		require.Error(t, owner.env.App.Jobs.RunJob(t.Context(), withdrawal.SendJobName))
		owner.env.Clock.Advance(outbox.MaxRetryDelay)
	}
	owner.env.Provider.SetFailureStatus(0)
	owner.env.RunJob(withdrawal.SendJobName)

	assert.Equal(t, amounts{500_00, 300_00}, owner.getAmounts())
	assert.Len(t, owner.env.Provider.GetPayouts(), 1)
}

func TestPayoutIsSentAfterItsAccountIsRemoved(t *testing.T) {
	owner := startMerchant(t)
	owner.withdrawAndReport()
	owner.Delete("/bank-accounts/" + owner.accountID.String()).RequireStatus(http.StatusNoContent)

	owner.env.RunJob(withdrawal.SendJobName)

	assert.Len(t, owner.env.Provider.GetPayouts(), 1)
}

func TestPayoutThatTheProviderReportedIsNotSentAgain(t *testing.T) {
	owner := startMerchant(t)
	owner.withdrawAndReport("rejected")
	owner.withdrawAndReport("processing")

	owner.env.Clock.Advance(time.Hour)
	owner.env.RunJob(withdrawal.SendJobName)

	assert.Empty(t, owner.env.Provider.GetPayouts())
}

func TestPollRecoversALostUpdate(t *testing.T) {
	owner := startMerchant(t)
	id := owner.withdrawAndReport()
	owner.env.RunJob(withdrawal.SendJobName)
	owner.pollWhenDue()
	require.Equal(t, api.WithdrawalStatusProcessing, owner.getWithdrawal(id).Status)

	owner.env.Provider.SetPayoutStatus(provider.PayoutStatus{WithdrawalID: id, Status: "rejected", Reason: new("Account\x00 closed")})
	owner.pollWhenDue()

	assert.Equal(t, new("Account closed"), owner.getWithdrawal(id).Reason)
	assert.Equal(t, amounts{500_00, 0}, owner.getAmounts())
}

func TestPollKeepsTheHoldOnAnUnknownStatus(t *testing.T) {
	owner := startMerchant(t)
	id := owner.withdrawAndReport("processing")
	owner.env.Provider.SetPayoutStatus(provider.PayoutStatus{WithdrawalID: id, Status: "failed"})

	owner.pollWhenDue()

	assert.Equal(t, amounts{500_00, 300_00}, owner.getAmounts())
}

func TestPayoutThatTheProviderLostIsSentAgain(t *testing.T) {
	owner := startMerchant(t)
	owner.withdrawAndReport("processing")

	owner.pollWhenDue()
	owner.env.RunJob(withdrawal.SendJobName)

	assert.Len(t, owner.env.Provider.GetPayouts(), 1)
}

func TestOldestUnsentAgeReturnsToZeroOnceSent(t *testing.T) {
	owner := startMerchant(t)
	getAge := func() float64 {
		age, err := owner.env.App.Services.Withdrawals.GetOldestUnsentAge(t.Context())
		require.NoError(t, err)
		return age
	}
	owner.withdrawAndReport()
	owner.env.Clock.Advance(90 * time.Second)
	owner.Withdraw(owner.accountID, 100_00)
	assert.InDelta(t, 90, getAge(), 1)

	owner.env.RunJob(withdrawal.SendJobName)

	assert.Zero(t, getAge())
}
