package history_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/history"
	"bohni/server/internal/testutil"
)

func TestMergeJobEmptiesThePendingListOfTheNoteIndex(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	insertPayments(env, owner, 100, "'Bill #' || number")

	env.RunJob(history.MergeJobName)

	var pendingPageCount int
	require.NoError(t, env.DB.Raw("SELECT gin_clean_pending_list('transactions_by_note')").Scan(&pendingPageCount).Error)
	assert.Zero(t, pendingPageCount)
}
