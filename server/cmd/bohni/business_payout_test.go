package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/testutil"
)

func startWithPayableOwner(t *testing.T) (*testutil.Env, *testutil.User) {
	t.Helper()
	env, owner := startWithExportedOwner(t)
	env.Pay(owner, 4250)
	env.AddBankAccount(owner)
	return env, owner
}

func deleteBusiness(env *testutil.Env, owner *testutil.User) {
	env.ExecuteSQL("UPDATE businesses SET deleted_at = now() WHERE id = ?", owner.BusinessID)
}

func TestPayoutWithdrawsTheWholeBalanceOfADeletedBusiness(t *testing.T) {
	env, owner := startWithPayableOwner(t)
	deleteBusiness(env, owner)

	requireCommand(t, "business", "payout", owner.BusinessID.String())

	assert.Equal(t, 1, env.CountRows("withdrawals", "amount_paise = 4250 AND next_attempt_at IS NOT NULL"))
	requireCommand(t, "ledger", "verify")
}

func TestRepeatedPayoutIsRefused(t *testing.T) {
	env, owner := startWithPayableOwner(t)
	deleteBusiness(env, owner)
	requireCommand(t, "business", "payout", owner.BusinessID.String())

	_, err := runCommand(t, "business", "payout", owner.BusinessID.String())

	require.ErrorContains(t, err, "no available balance")
}

func TestPayoutRefusesABusinessThatIsNotDeleted(t *testing.T) {
	_, owner := startWithPayableOwner(t)

	_, err := runCommand(t, "business", "payout", owner.BusinessID.String())

	require.ErrorContains(t, err, "is not deleted")
}

func TestPayoutNeedsAVerifiedBankAccount(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	env.Pay(owner, 4250)
	deleteBusiness(env, owner)

	_, err := runCommand(t, "business", "payout", owner.BusinessID.String())

	require.ErrorContains(t, err, "no verified bank account")
}
