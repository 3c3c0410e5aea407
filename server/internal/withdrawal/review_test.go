package withdrawal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/review"
	"bohni/server/internal/testutil"
)

func (m merchant) listReviews(t *testing.T) []review.Item {
	t.Helper()
	items, err := review.ListPendingItems(t.Context(), m.env.DB)
	require.NoError(t, err)
	return items
}

func (m merchant) settleReview(t *testing.T, item review.Item, decision review.Status) error {
	return m.env.App.Services.Withdrawals.SettleReview(t.Context(), item, decision, "Checked with the provider")
}

func (m merchant) isPaused() bool {
	return testutil.Decode[api.Wallet](m.Get("/wallet"), http.StatusOK).WithdrawalsPaused
}

func TestConflictPausesWithdrawals(t *testing.T) {
	owner := startMerchant(t)

	owner.withdrawAndReport("rejected", "paid")

	assert.True(t, owner.isPaused())
	owner.postWithdrawal(100_00).RequireError(http.StatusConflict, api.ErrorCodeWithdrawalsPaused)
}

func TestRetriesOfAConflictShareOneReview(t *testing.T) {
	owner := startMerchant(t)

	owner.withdrawAndReport("paid", "rejected", "rejected")

	actual := owner.listReviews(t)
	require.Len(t, actual, 1)
	assert.Equal(t, "rejected_after_paid", actual[0].Reason)
	assert.Equal(t, 2, actual[0].DeliveryCount)
}

func TestOperatorDecisionSettlesTheConflict(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		first, second   api.WithdrawalUpdateStatus
		decision        review.Status
		expectedStatus  api.WithdrawalStatus
		expectedBalance int64
	}{
		"debit paid after rejected":   {"rejected", "paid", review.StatusDebited, "paid", 200_00},
		"dismiss paid after rejected": {"rejected", "paid", review.StatusDismissed, "rejected", 500_00},
		"credit rejected after paid":  {"paid", "rejected", review.StatusCredited, "reversed", 500_00},
		"dismiss rejected after paid": {"paid", "rejected", review.StatusDismissed, "paid", 200_00},
	}
	for name, current := range cases {
		t.Run(name, func(t *testing.T) {
			owner := startMerchant(t)
			id := owner.withdrawAndReport(current.first, current.second)

			require.NoError(t, owner.settleReview(t, owner.listReviews(t)[0], current.decision))

			assert.Equal(t, current.expectedStatus, owner.getWithdrawal(id).Status)
			assert.Equal(t, amounts{current.expectedBalance, 0}, owner.getAmounts())
			assert.False(t, owner.isPaused())
		})
	}
}

func TestLateCopiesDoNotReopenASettledReview(t *testing.T) {
	owner := startMerchant(t)
	id := owner.withdrawAndReport("rejected", "paid")
	require.NoError(t, owner.settleReview(t, owner.listReviews(t)[0], review.StatusDebited))

	owner.env.ReportPayout(id, "rejected").RequireStatus(http.StatusOK)
	owner.env.ReportPayout(id, "paid").RequireStatus(http.StatusOK)

	assert.False(t, owner.isPaused())
	assert.Equal(t, amounts{200_00, 0}, owner.getAmounts())
}

func TestReviewCannotBeSettledTwice(t *testing.T) {
	owner := startMerchant(t)
	owner.withdrawAndReport("rejected", "paid")
	item := owner.listReviews(t)[0]
	require.NoError(t, owner.settleReview(t, item, review.StatusDismissed))

	require.ErrorIs(t, owner.settleReview(t, item, review.StatusDebited), review.ErrAlreadySettled)
}

func TestDecisionInTheWrongDirectionChangesNothing(t *testing.T) {
	owner := startMerchant(t)
	owner.withdrawAndReport("rejected", "paid")

	err := owner.settleReview(t, owner.listReviews(t)[0], review.StatusCredited)

	require.ErrorContains(t, err, "can be debited or dismissed, not credited")
	assert.Len(t, owner.listReviews(t), 1)
	assert.Equal(t, amounts{500_00, 0}, owner.getAmounts())
}

func TestPayoutThatCameBackCannotBeDebited(t *testing.T) {
	owner := startMerchant(t)
	owner.withdrawAndReport("rejected", "paid", "reversed")

	err := owner.settleReview(t, owner.listReviews(t)[0], review.StatusDebited)

	require.ErrorContains(t, err, "is now reversed")
	assert.Equal(t, amounts{500_00, 0}, owner.getAmounts())
}

func TestPauseLastsUntilTheLastReviewIsSettled(t *testing.T) {
	owner := startMerchant(t)
	firstID, secondID := owner.withdrawAndReport("rejected"), owner.withdrawAndReport("rejected")
	owner.env.ReportPayout(firstID, "paid")
	owner.env.ReportPayout(secondID, "paid")

	require.NoError(t, owner.settleReview(t, owner.listReviews(t)[0], review.StatusDebited))
	assert.True(t, owner.isPaused())

	require.NoError(t, owner.settleReview(t, owner.listReviews(t)[0], review.StatusDebited))
	assert.False(t, owner.isPaused())
}

func TestDebitOfMoneyAlreadyWithdrawnAgainLeavesANegativeBalance(t *testing.T) {
	owner := startMerchant(t)
	firstID := owner.withdrawAndReport("rejected")
	owner.withdrawAndReport("paid")
	owner.env.ReportPayout(firstID, "paid")

	require.NoError(t, owner.settleReview(t, owner.listReviews(t)[0], review.StatusDebited))

	assert.Equal(t, amounts{-100_00, 0}, owner.getAmounts())
}
