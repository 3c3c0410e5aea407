package live_test

import (
	"context"
	"errors"
	"log/slog"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/live"
	"bohni/server/internal/metrics"
	"bohni/server/internal/testutil"
	"bohni/server/internal/testutil/testdb"
)

const (
	// failingToken makes authentication fail as it does without PostgreSQL.
	failingToken  = "failing"
	shortInterval = 20 * time.Millisecond
)

// fixture is a hub and a publisher, each with its own connection to Redis, as on
// two instances. A session's token is its id.
type fixture struct {
	t              *testing.T
	url            string
	keyPrefix      string
	businessID     uuid.UUID
	hub            *live.Hub
	hubRedis       *testutil.Proxy
	publisher      *live.Publisher
	publisherRedis *testutil.Proxy
	stopHub        context.CancelFunc
	sessions       sync.Map
}

func startFixture(t *testing.T, adjustments ...func(*live.HubOptions)) *fixture {
	t.Helper()
	keyPrefix, logger := testdb.CreateKeyPrefix(t), slog.New(slog.DiscardHandler)
	f := &fixture{
		t:              t,
		keyPrefix:      keyPrefix,
		businessID:     uuid.New(),
		hubRedis:       testutil.StartProxy(t, testdb.GetRedisURL()),
		publisherRedis: testutil.StartProxy(t, testdb.GetRedisURL()),
	}
	options := live.HubOptions{
		Redis:                testdb.ConnectRedis(t, f.hubRedis.URL),
		KeyPrefix:            keyPrefix,
		Logger:               logger,
		OpenSockets:          metrics.New().OpenSockets,
		Authenticate:         f.authenticate,
		FindLiveSessions:     f.findLiveSessions,
		HeartbeatInterval:    time.Hour,
		SessionCheckInterval: time.Hour,
	}
	for _, adjust := range adjustments {
		adjust(&options)
	}
	f.hub = live.NewHub(options)
	f.publisher = live.NewPublisher(testdb.ConnectRedis(t, f.publisherRedis.URL), keyPrefix, logger)

	hubContext, stopHub := context.WithCancel(t.Context())
	f.stopHub = stopHub
	testutil.RunInBackground(t, func(context.Context) { f.hub.Run(hubContext) })
	testutil.RunInBackground(t, f.publisher.Run)
	server := httptest.NewServer(f.hub)
	t.Cleanup(server.Close)
	f.url = server.URL
	testutil.WaitUntil(t, "the hub is subscribed", f.hub.IsSubscribed)
	return f
}

func (f *fixture) authenticate(_ context.Context, token string) (live.Identity, error) {
	if token == failingToken {
		return live.Identity{}, errors.New("connection refused")
	}
	identity, ok := f.sessions.Load(token)
	if !ok {
		return live.Identity{}, apperror.New(api.ErrorCodeUnauthenticated, "unknown token")
	}
	return identity.(live.Identity), nil
}

func (f *fixture) findLiveSessions(_ context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	return slices.DeleteFunc(slices.Clone(sessionIDs), func(id uuid.UUID) bool {
		_, ok := f.sessions.Load(id.String())
		return !ok
	}), nil
}

func (f *fixture) newOwner() live.Identity {
	return live.Identity{SessionID: uuid.New(), UserID: uuid.New(), BusinessID: f.businessID, IsOwner: true}
}

func (f *fixture) newCashier() live.Identity {
	return live.Identity{SessionID: uuid.New(), UserID: uuid.New(), BusinessID: f.businessID}
}

// connect sends identity's token and does not wait for the answer.
func (f *fixture) connect(identity live.Identity) *testutil.Socket {
	f.t.Helper()
	f.sessions.Store(identity.SessionID.String(), identity)
	socket := testutil.DialSocket(f.t, f.url)
	socket.SendToken(identity.SessionID.String())
	return socket
}

func (f *fixture) openSocket(identity live.Identity) *testutil.Socket {
	f.t.Helper()
	socket := f.connect(identity)
	socket.RequireReady()
	return socket
}

// publish sends an event and returns the id that readEventID reads from it.
func (f *fixture) publish(businessID uuid.UUID, audience live.Audience) uuid.UUID {
	change := api.TicketChange{TicketID: uuid.New(), Status: api.TicketStatusOpen}
	f.publisher.Publish(live.Event{BusinessID: businessID, Audience: audience, Type: live.TicketUpdated, Data: change})
	return change.TicketID
}

// waitForPresence returns once the idle publisher has announced itself.
func (f *fixture) waitForPresence() {
	subscription := testdb.ConnectRedis(f.t, testdb.GetRedisURL()).Subscribe(f.t.Context(), f.keyPrefix+":live")
	defer subscription.Close()
	_, err := subscription.ReceiveMessage(f.t.Context())
	require.NoError(f.t, err)
}

func readEventID(socket *testutil.Socket) uuid.UUID {
	return testutil.ReadEvent[api.TicketChange](socket, live.TicketUpdated).TicketID
}
