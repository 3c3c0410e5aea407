package deletion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/deletion"
	"bohni/server/internal/live"
	"bohni/server/internal/otp"
	"bohni/server/internal/testutil"
)

func passChecks(t *testing.T, env *testutil.Env, user *testutil.User) (confirmationToken string) {
	t.Helper()
	step := startDeletion(t, env, user)
	confirmationToken, err := env.App.Deletion.VerifyOTP(t.Context(), step.StepToken, env.Mail.GetLastCode(user.Mobile))
	require.NoError(t, err)
	return confirmationToken
}

func startDeletion(t *testing.T, env *testutil.Env, user *testutil.User) api.SignInStep {
	t.Helper()
	step, err := env.App.Deletion.StartDeletion(t.Context(), user.Username, testutil.Password)
	require.NoError(t, err)
	return step
}

func deleteAccount(t *testing.T, env *testutil.Env, user *testutil.User) {
	t.Helper()
	_, err := env.App.Deletion.ConfirmDeletion(t.Context(), passChecks(t, env, user))
	require.NoError(t, err)
}

func requireErrorCode(t *testing.T, expected api.ErrorCode, err error) {
	t.Helper()
	require.True(t, apperror.HasCode(err, expected), "expected %s, actual %v", expected, err)
}

func requestWithdrawal(env *testutil.Env, owner *testutil.User, amountPaise int64) api.Withdrawal {
	return owner.Withdraw(env.AddBankAccount(owner), amountPaise)
}

func reportPaid(env *testutil.Env, withdrawal api.Withdrawal) {
	env.ReportPayout(withdrawal.ID, api.WithdrawalUpdateStatusPaid).RequireStatus(http.StatusOK)
}

func TestDeletionSharesTheSignInLock(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	for range auth.MaxPasswordAttempts - 1 {
		env.LogIn(owner.Username, "wrong-2026", owner.DeviceID)
	}

	_, err := env.App.Deletion.StartDeletion(t.Context(), owner.Username, "wrong-2026")

	requireErrorCode(t, api.ErrorCodeAccountLocked, err)
}

func TestDeletionOTPHasThreeAttempts(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := startDeletion(t, env, owner)

	for _, expected := range []api.ErrorCode{api.ErrorCodeWrongOTP, api.ErrorCodeWrongOTP, api.ErrorCodeOTPAttemptsExhausted} {
		_, err := env.App.Deletion.VerifyOTP(t.Context(), step.StepToken, env.GetWrongCode(owner.Mobile))
		requireErrorCode(t, expected, err)
	}
}

func TestDeletionOTPCanBeResent(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	step := startDeletion(t, env, owner)
	env.Clock.Advance(otp.ResendDelay)

	_, err := env.App.Deletion.ResendOTP(t.Context(), step.StepToken)

	require.NoError(t, err)
	assert.Contains(t, env.Mail.GetMessages(owner.Mobile)[1].Body, "to delete your account")
}

func TestOnlyAPassedDeletionOTPAllowsConfirmation(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)

	for _, token := range []string{startDeletion(t, env, owner).StepToken, env.StartSignIn(owner, owner.DeviceID).StepToken, owner.Token} {
		_, err := env.App.Deletion.ConfirmDeletion(t.Context(), token)
		requireErrorCode(t, api.ErrorCodeStepExpired, err)
	}
}

func TestOwnersSummaryShowsTheBalanceAndStaff(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.InviteCashier(owner)
	env.Pay(owner, 50000)
	requestWithdrawal(env, owner, 30000)

	actual, err := env.App.Deletion.GetSummary(t.Context(), passChecks(t, env, owner))

	require.NoError(t, err)
	assert.Equal(t, deletion.Summary{
		Username: owner.Username, DisplayName: "Sharma Stores", IsOwner: true, RetentionYears: 5,
		StaffCount: 1, AvailablePaise: 20000, HeldPaise: 30000,
	}, actual)
}

func TestOwnersDeletionLocksOutEveryUser(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	socket := cashier.OpenSocket()

	deleteAccount(t, env, owner)

	assert.Equal(t, live.CloseSessionEnded, socket.WaitForClose())
	for _, user := range []*testutil.User{owner, cashier} {
		user.RequireSignedOut()
		env.LogIn(user.Username, testutil.Password, user.DeviceID).RequireError(http.StatusUnauthorized, api.ErrorCodeWrongCredentials)
	}
}

func TestDeletionErasesCredentialsAtOnce(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.InviteCashier(owner)

	deleteAccount(t, env, owner)

	assert.Zero(t, env.CountRows("users", "password_hash IS NOT NULL OR pin_hash IS NOT NULL"))
	for _, table := range []string{"sessions", "devices", "auth_steps"} {
		assert.Zero(t, env.CountRows(table, "true"), "table %s", table)
	}
}

func TestCashierDeletesOnlyTheirOwnLogin(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)

	deleteAccount(t, env, cashier)

	cashier.RequireSignedOut()
	assert.Empty(t, testutil.Decode[api.UserList](owner.Get("/staff"), http.StatusOK).Items)
	owner.Post("/staff/"+cashier.ID.String()+"/reactivate", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestMoneyStillMovesAfterDeletion(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.Pay(owner, 50000)
	withdrawal := requestWithdrawal(env, owner, 30000)
	deleteAccount(t, env, owner)

	reportPaid(env, withdrawal)
	env.Pay(owner, 5000)

	assert.Equal(t, 1, env.CountRows("wallets", "balance_paise = 25000 AND held_paise = 0"))
}
