package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

func joinWithLastCode(env *testutil.Env, username, mobile string) *testutil.Response {
	request := api.AcceptInvitationRequest{Username: username, OTP: env.Mail.GetLastCode(mobile), Password: "changed-2027", DeviceID: "new-phone"}
	return env.Post("/auth/invitation/accept", request)
}

func TestResetCredentialsEndsEveryPreviousAccess(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	socket := owner.OpenSocket()

	requireCommand(t, "user", "reset-credentials", owner.Username)

	owner.RequireSignedOut()
	assert.Equal(t, live.CloseSessionEnded, socket.WaitForClose())
	env.LogIn(owner.Username, testutil.Password, owner.DeviceID).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)
}

func TestResetCredentialsLetsTheUserSetNewOnes(t *testing.T) {
	env, owner := startWithExportedOwner(t)

	requireCommand(t, "user", "reset-credentials", owner.Username)

	session := testutil.Decode[api.Session](joinWithLastCode(env, owner.Username, owner.Mobile), http.StatusOK)
	actual := env.NewClient(session.SessionToken).GetMe().User
	assert.Equal(t, api.RoleOwner, actual.Role)
	assert.False(t, actual.PINSet)
}

func TestResetCredentialsCanMoveTheUserToANewMobile(t *testing.T) {
	env, owner := startWithExportedOwner(t)

	requireCommand(t, "user", "reset-credentials", owner.Username, "--mobile", "+91 91234 56780")

	joinWithLastCode(env, owner.Username, "9123456780").RequireStatus(http.StatusOK)
	assert.Equal(t, 1, env.CountRows("notices", "mobile = ?", owner.Mobile))
}

func TestResetCredentialsIsAudited(t *testing.T) {
	env, owner := startWithExportedOwner(t)

	requireCommand(t, "user", "reset-credentials", owner.Username, "--reason", "Lost phone")

	condition := "action = 'user reset-credentials' AND subject = ? AND details->>'reason' = 'Lost phone'"
	assert.Equal(t, 1, env.CountRows("audit_entries", condition, owner.ID.String()))
}

func TestResetCredentialsWithAnInvalidMobileChangesNothing(t *testing.T) {
	_, owner := startWithExportedOwner(t)

	_, err := runCommand(t, "user", "reset-credentials", owner.Username, "--mobile", "12345")

	require.ErrorContains(t, err, "mobile_invalid")
	assert.True(t, owner.GetMe().User.PINSet)
}

func TestResetCredentialsCanBeRepeatedAfterAMailOutage(t *testing.T) {
	env, owner := startWithExportedOwner(t)
	env.Mail.SetFailing(true)
	_, err := runCommand(t, "user", "reset-credentials", owner.Username)
	require.ErrorContains(t, err, "run the command again")
	env.Mail.SetFailing(false)

	requireCommand(t, "user", "reset-credentials", owner.Username)

	joinWithLastCode(env, owner.Username, owner.Mobile).RequireStatus(http.StatusOK)
}
