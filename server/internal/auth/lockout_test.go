package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/testutil"
)

func TestWrongPasswordsCountDown(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	for _, expected := range []int{4, 3, 2, 1} {
		actual := failLogins(env, owner.Username, 1).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)
		assert.Equal(t, expected, *actual.AttemptsLeft)
	}
}

func TestFifthWrongPasswordLocksForFifteenMinutes(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	actual := failLogins(env, owner.Username, 5).RequireError(http.StatusLocked, api.ErrorCodeAccountLocked)

	assert.WithinDuration(t, testutil.StartTime.Add(15*time.Minute), *actual.LockedUntil, time.Second)
}

func TestCorrectPasswordIsRefusedUntilTheLockEnds(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	failLogins(env, owner.Username, 5)

	env.Clock.Advance(15*time.Minute - time.Second)
	env.LogIn(owner.Username, testutil.Password, owner.DeviceID).RequireError(http.StatusLocked, api.ErrorCodeAccountLocked)
	env.Clock.Advance(time.Second)
	env.LogIn(owner.Username, testutil.Password, owner.DeviceID).RequireStatus(http.StatusOK)
}

func TestCountdownRestartsAfterALock(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	failLogins(env, owner.Username, 5)
	env.ExecuteSQL("UPDATE users SET locked_until = locked_until - interval '15 minutes'")

	actual := failLogins(env, owner.Username, 1).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)

	assert.Equal(t, 4, *actual.AttemptsLeft)
}

func TestCorrectPasswordRestartsTheCountdown(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	failLogins(env, owner.Username, 4)
	env.StartSignIn(owner, owner.DeviceID)

	actual := failLogins(env, owner.Username, 1).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)

	assert.Equal(t, 4, *actual.AttemptsLeft)
}

func TestLockLeavesOpenSessionsWorking(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	failLogins(env, owner.Username, 5)

	actual := owner.GetMe().User

	assert.Equal(t, 5, actual.FailedLogins)
	assert.NotNil(t, actual.LockedUntil)
}

func TestUnknownUsernameIsAnsweredLikeAWrongPassword(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	delays := []time.Duration{0, 0, 0, 0, 0, time.Minute, auth.LockDuration, 0, auth.FailedLoginLifetime, 0}

	for index, delay := range delays {
		env.Clock.Advance(delay)
		env.RunJob(auth.CleanupJobName)
		known := failLogins(env, owner.Username, 1)
		expected := testutil.Decode[api.Error](known, known.Status)
		actual := failLogins(env, "nobody", 1).RequireError(known.Status, expected.Code)

		assert.Equal(t, expected.Message, actual.Message, "attempt %d", index)
		assert.Equal(t, expected.AttemptsLeft, actual.AttemptsLeft, "attempt %d", index)
		assert.Equal(t, expected.LockedUntil == nil, actual.LockedUntil == nil, "attempt %d", index)
	}
}

func TestParallelPasswordGuessesGetFiveTries(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	expected := map[api.ErrorCode]int{api.ErrorCodeWrongCredentials: 4, api.ErrorCodeAccountLocked: 46}

	for _, username := range []string{owner.Username, "nobody"} {
		actual := env.CountOutcomes(parallelRequestCount, func() *testutil.Response { return failLogins(env, username, 1) })
		assert.Equal(t, expected, actual, "username %s", username)
	}
}

func TestParallelCorrectPasswordsDoNotLock(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	actual := env.CountOutcomes(10, func() *testutil.Response { return env.LogIn(owner.Username, testutil.Password, owner.DeviceID) })

	assert.Equal(t, map[api.ErrorCode]int{testutil.OutcomeSuccess: 10}, actual)
}

func TestPasswordWithBytesPastTheBcryptLimitIsWrong(t *testing.T) {
	t.Parallel()
	env := testutil.Start(t)
	request := testutil.NewRegistration()
	request.Password = strings.Repeat("a", 71) + "1"
	owner := env.Register(request)

	env.LogIn(owner.Username, request.Password+"x", owner.DeviceID).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)
	env.LogIn(owner.Username, request.Password, owner.DeviceID).RequireStatus(http.StatusOK)
}
