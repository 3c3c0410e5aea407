package main

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

// startWithExportedOwner returns an instance on whose database runCommand works.
func startWithExportedOwner(t *testing.T) (*testutil.Env, *testutil.User) {
	t.Helper()
	env := testutil.Start(t)
	env.ExportVariables()
	return env, env.RegisterMerchant()
}

func requireCommand(t *testing.T, args ...string) string {
	t.Helper()
	output, err := runCommand(t, args...)
	require.NoError(t, err)
	return output
}

// listBusinessIDs returns the first column of each row of `business list`.
func listBusinessIDs(t *testing.T, flags ...string) []uuid.UUID {
	t.Helper()
	output := requireCommand(t, append([]string{"business", "list"}, flags...)...)
	var ids []uuid.UUID
	for _, row := range strings.Split(strings.TrimSpace(output), "\n")[1:] {
		ids = append(ids, uuid.MustParse(strings.Fields(row)[0]))
	}
	return ids
}

func TestBusinessListShowsTheOwnerAndBalance(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	env.Pay(owner, 25000)

	actual := requireCommand(t, "business", "list")

	assert.Regexp(t, fmt.Sprintf(`%s +active +25000 +%s +%s +%s +Sharma General Stores`, owner.BusinessID, owner.Username, owner.Mobile, owner.VPA), actual)
}

func TestBusinessListFindsDeletedBusinessesWithABalance(t *testing.T) {
	env, remaining := startWithExportedOwner(t)
	owed, settled := env.RegisterMerchant(), env.RegisterMerchant()
	env.Pay(remaining, 100)
	env.Pay(owed, 100)
	env.ExecuteSQL("UPDATE businesses SET deleted_at = now() WHERE id IN (?, ?)", owed.BusinessID, settled.BusinessID)

	assert.Equal(t, []uuid.UUID{owed.BusinessID}, listBusinessIDs(t, "--deleted", "--with-balance"))
}

func TestBusinessListSearchesByMobileOrVPA(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	env.RegisterMerchant()

	for _, term := range []string{"+91 " + owner.Mobile, strings.ToUpper(owner.VPA)} {
		assert.Equal(t, []uuid.UUID{owner.BusinessID}, listBusinessIDs(t, "--search", term), "term %s", term)
	}
}

func TestBusinessListCombinesSearchWithOtherFilters(t *testing.T) {
	env, suspended := startWithExportedOwner(t)
	env.RegisterMerchant()
	env.Suspend(suspended)

	assert.Equal(t, []uuid.UUID{suspended.BusinessID}, listBusinessIDs(t, "--suspended", "--search", "sharma"))
}

func TestBusinessSuspendReachesAnOpenApp(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	socket := owner.OpenSocket()
	env.DrainEvents(socket, owner.BusinessID)

	requireCommand(t, "business", "suspend", owner.BusinessID.String())

	assert.Equal(t, api.BusinessStatusSuspended, testutil.ReadEvent[api.Business](socket, live.BusinessUpdated).Status)
}

func TestBusinessSuspendIsAuditedOnce(t *testing.T) {
	env, owner := startWithExportedOwner(t)

	for range 2 {
		requireCommand(t, "business", "suspend", owner.BusinessID.String(), "--reason", "KYC expired")
	}

	condition := "action = 'business suspend' AND subject = ? AND details->>'reason' = 'KYC expired'"
	assert.Equal(t, 1, env.CountRows("audit_entries", condition, owner.BusinessID.String()))
}

func TestBusinessActivateLiftsTheSuspension(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	env.Suspend(owner)

	requireCommand(t, "business", "activate", owner.BusinessID.String())

	assert.Equal(t, api.BusinessStatusActive, owner.GetMe().Business.Status)
}

func TestBusinessActivateRefusesADeletedBusiness(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	env.ExecuteSQL("UPDATE businesses SET deleted_at = now()")

	_, err := runCommand(t, "business", "activate", owner.BusinessID.String())

	assert.ErrorContains(t, err, "the business is deleted")
}
