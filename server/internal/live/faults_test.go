package live_test

import (
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	dto "github.com/prometheus/client_model/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

var redisFaults = map[string]func(*testutil.Proxy){"stopped": (*testutil.Proxy).Stop, "hung": (*testutil.Proxy).Hang}

func TestLostSubscriptionClosesAndRefusesSockets(t *testing.T) {
	t.Parallel()
	for name, injectFault := range redisFaults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			socket := f.openSocket(f.newOwner())

			injectFault(f.hubRedis)

			assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
			_, _, err := f.connect(f.newOwner()).Connection.ReadMessage()
			assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), "error: %v", err)
		})
	}
}

func TestDeliveryResumesWhenRedisReturns(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.hubRedis.Stop()
	testutil.WaitUntil(t, "the subscription is lost", func() bool { return !f.hub.IsSubscribed() })

	f.hubRedis.Restore()

	testutil.WaitUntil(t, "the hub is subscribed", f.hub.IsSubscribed)
	socket := f.openSocket(f.newOwner())
	assert.Equal(t, f.publish(f.businessID, live.Everyone), readEventID(socket))
}

func TestFailedPublishClosesSocketsOnOtherInstances(t *testing.T) {
	t.Parallel()
	for name, injectFault := range redisFaults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			socket := f.openSocket(f.newOwner())
			injectFault(f.publisherRedis)
			f.publish(f.businessID, live.Everyone)
			require.Error(t, f.publisher.Flush(t.Context()))

			f.publisherRedis.Restore()

			assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
		})
	}
}

func TestCrashedPublisherClosesSocketsOnOtherInstances(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	socket := f.openSocket(f.newOwner())
	f.waitForPresence()

	f.publisherRedis.Stop()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}

func TestClientThatNeverReadsIsDroppedAndDelaysNoOther(t *testing.T) {
	t.Parallel()
	var openSockets prometheus.Gauge
	f := startFixture(t, func(options *live.HubOptions) { openSockets = options.OpenSockets })
	f.openSocket(f.newOwner())
	reader := f.openSocket(f.newCashier())
	large := api.TicketMessage{Author: api.MessageAuthorAgent, Body: strings.Repeat("x", 256<<10)}

	// 16 MB exceeds the kernel's socket buffers and the hub's queue together.
	for range 64 {
		f.publisher.Publish(live.Event{BusinessID: f.businessID, Audience: live.OwnerOnly, Type: live.TicketReply, Data: large})
		require.Equal(t, f.publish(f.businessID, live.CashiersOnly), readEventID(reader))
	}

	testutil.WaitUntil(t, "only the reading client remains", func() bool {
		var sample dto.Metric
		require.NoError(t, openSockets.Write(&sample))
		return sample.GetGauge().GetValue() == 1
	})
}
