package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLedgerVerifyPassesAfterAPayment(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	env.Pay(owner, 25000)

	actual, err := runCommand(t, "ledger", "verify")

	require.NoError(t, err)
	assert.Equal(t, "Wallets checked: 1. All match their ledgers.\n", actual)
}

func TestLedgerVerifyFailsAndNamesTheMismatchedBusiness(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	env.ExecuteSQL("UPDATE wallets SET balance_paise = 1")

	actual, err := runCommand(t, "ledger", "verify")

	require.EqualError(t, err, "ledger mismatches: 1")
	assert.Equal(t, "business "+owner.BusinessID.String()+": balance_paise is 1, but successful transactions sum to 0\n", actual)
}
