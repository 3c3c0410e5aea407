package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

const day = 24 * time.Hour

func listDevices(user *testutil.User) []api.Device {
	return testutil.Decode[api.DeviceList](user.Get("/me/devices"), http.StatusOK).Items
}

func TestSessionExpiresThirtyDaysAfterItsLastUse(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	for range 3 {
		env.Clock.Advance(29 * day)
		owner.Get("/me").RequireStatus(http.StatusOK)
	}
	env.Clock.Advance(30 * day)

	owner.RequireSignedOut()
}

func TestRecentlyRenewedSessionIsNotWritten(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Clock.Advance(30 * time.Minute)

	owner.GetMe()

	assert.Equal(t, 1, env.CountRows("sessions", "expires_at = created_at + interval '30 days'"))
}

func TestSignOutClosesTheSocketOnEveryInstance(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	socket := env.StartSecondInstance().NewClient(owner.Token).OpenSocket()

	owner.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	owner.RequireSignedOut()
	assert.Equal(t, live.CloseSessionEnded, socket.WaitForClose())
}

func TestSignOutKeepsOtherSessionsAndDeviceTrust(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	otherSession := env.SignInWithOTP(owner, newDevice)

	owner.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Len(t, listDevices(otherSession), 2)
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	parsed, _, err := jwt.NewParser().ParseUnverified(owner.Token, jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another-secret-of-at-least-32-characters"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, parsed.Claims).SignedString(key)
		require.NoError(t, err)
		env.NewClient(token).RequireSignedOut()
	}
}

func TestLiveSessionsExcludeExpiredAndUnknownOnes(t *testing.T) {
	env, expiring := testutil.StartWithMerchant(t)
	service := env.App.Services.Auth
	expired, err := service.Authenticate(t.Context(), expiring.Token)
	require.NoError(t, err)
	env.Clock.Advance(auth.SessionLifetime)
	current, err := service.Authenticate(t.Context(), env.RegisterMerchant().Token)
	require.NoError(t, err)

	actual, err := service.FindLiveSessions(t.Context(), []uuid.UUID{expired.SessionID, current.SessionID, uuid.New()})

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{current.SessionID}, actual)
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.StartSignIn(owner, newDevice)
	failLogins(env, "nobody", 1)

	for _, expected := range []int{1, 0} {
		env.RunJob(auth.CleanupJobName)
		for _, table := range []string{"sessions", "auth_steps", "otps", "unknown_usernames"} {
			assert.Equal(t, expected, env.CountRows(table, "true"), "table %s", table)
		}
		env.Clock.Advance(auth.SessionLifetime)
	}
}

func TestDeviceListNamesDevicesAndMarksTheCurrentOne(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	login := api.LoginRequest{Username: owner.Username, Password: testutil.Password, DeviceID: newDevice, DeviceName: new(" Redmi 12 ")}
	step := testutil.Decode[api.SignInStep](env.Post("/auth/login", login), http.StatusOK)
	verifyOTP(env, step, env.Mail.GetLastCode(owner.Mobile)).RequireStatus(http.StatusOK)

	actual := listDevices(owner)

	require.Len(t, actual, 2)
	assert.Equal(t, "Redmi 12", actual[0].Name)
	assert.False(t, actual[0].IsCurrent)
	assert.True(t, actual[1].IsCurrent)
}

func TestRemovedDeviceLosesItsSessionsAndTrust(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	removedSession := env.SignInWithOTP(owner, newDevice)
	socket := removedSession.OpenSocket()

	owner.Delete("/me/devices/" + listDevices(owner)[0].ID.String()).RequireStatus(http.StatusNoContent)

	removedSession.RequireSignedOut()
	assert.Equal(t, live.CloseSessionEnded, socket.WaitForClose())
	assert.Equal(t, api.SignInStepNextStepOTP, env.StartSignIn(owner, newDevice).NextStep)
}

func TestAnotherUsersDeviceCannotBeRemoved(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)

	cashier.Delete("/me/devices/"+listDevices(owner)[0].ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Len(t, listDevices(owner), 1)
}
