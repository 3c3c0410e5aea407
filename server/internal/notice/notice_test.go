package notice_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/notice"
	"bohni/server/internal/outbox"
	"bohni/server/internal/testutil"
)

func startWithNotice(t *testing.T) (*testutil.Env, *testutil.User) {
	env, owner := testutil.StartWithMerchant(t)
	require.NoError(t, env.App.Notices.QueueOwnerNotice(env.DB, owner.BusinessID, "Something changed."))
	return env, owner
}

func TestNoticeIsDeliveredOnce(t *testing.T) {
	env, owner := startWithNotice(t)

	env.RunJob(notice.DeliveryJobName)
	env.Clock.Advance(outbox.MaxRetryDelay)
	env.RunJob(notice.DeliveryJobName)

	assert.Len(t, env.Mail.GetMessages(owner.Mobile), 1)
}

func TestNoticeOutlastsAMailOutage(t *testing.T) {
	env, owner := startWithNotice(t)
	env.Mail.SetFailing(true)
	require.Error(t, env.App.Jobs.RunJob(t.Context(), notice.DeliveryJobName))
	env.Mail.SetFailing(false)

	env.Clock.Advance(outbox.MaxRetryDelay)
	env.RunJob(notice.DeliveryJobName)

	assert.Len(t, env.Mail.GetMessages(owner.Mobile), 1)
}

func TestNoticeIsDroppedAfterAWeek(t *testing.T) {
	env, _ := startWithNotice(t)
	env.Mail.SetFailing(true)

	env.Clock.Advance(7 * 24 * time.Hour)
	env.RunJob(notice.DeliveryJobName)

	assert.Zero(t, env.CountRows("notices", "true"))
}
