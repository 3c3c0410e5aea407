package live_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/testutil"
)

func TestEventsArriveInOrderAcrossBatches(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	socket := f.openSocket(f.newOwner())

	expected := make([]uuid.UUID, 3000)
	for index := range expected {
		expected[index] = f.publish(f.businessID, live.Everyone)
	}

	for _, expectedID := range expected {
		require.Equal(t, expectedID, readEventID(socket))
	}
}

func TestEventReachesOnlyItsAudience(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	author := f.newCashier()
	sockets := map[string]*testutil.Socket{
		"owner": f.openSocket(f.newOwner()), "author": f.openSocket(author), "other cashier": f.openSocket(f.newCashier()),
	}

	f.publish(uuid.New(), live.Everyone)
	forOwner := f.publish(f.businessID, live.OwnerOnly)
	forCashiers := f.publish(f.businessID, live.CashiersOnly)
	forOwnerAndAuthor := f.publish(f.businessID, live.OwnerAnd(author.UserID))
	forEveryone := f.publish(f.businessID, live.Everyone)

	for name, expected := range map[string][]uuid.UUID{
		"owner":         {forOwner, forOwnerAndAuthor, forEveryone},
		"author":        {forCashiers, forOwnerAndAuthor, forEveryone},
		"other cashier": {forCashiers, forEveryone},
	} {
		for _, expectedID := range expected {
			require.Equal(t, expectedID, readEventID(sockets[name]), name)
		}
	}
}

func TestIdleSocketReceivesHeartbeats(t *testing.T) {
	t.Parallel()
	f := startFixture(t, func(options *live.HubOptions) { options.HeartbeatInterval = shortInterval })

	actual := f.openSocket(f.newOwner()).ReadMessage()

	assert.EqualValues(t, api.LiveSignalTypeHeartbeat, actual.Type)
}

func TestRefusedFirstMessageClosesWithItsCause(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for message, expected := range map[string]int{
		`{"type":"auth","token":"unknown"}`:              live.CloseSessionEnded,
		`{"type":"auth","token":"` + failingToken + `"}`: websocket.CloseTryAgainLater,
		`{"type":"subscribe"}`:                           websocket.ClosePolicyViolation,
		`hello`:                                          websocket.ClosePolicyViolation,
	} {
		socket := testutil.DialSocket(t, f.url)

		require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(message)))

		assert.Equal(t, expected, socket.WaitForClose(), message)
	}
}

func TestOversizedMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	socket := f.openSocket(f.newOwner())

	require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(strings.Repeat("x", live.MaxMessageBytes+1))))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.WaitForClose())
}

func TestSocketAboveTheUserLimitReplacesTheOldest(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	owner := f.newOwner()
	oldest, second := f.openSocket(owner), f.openSocket(owner)

	for range live.MaxSocketsPerUser - 1 {
		f.openSocket(owner)
	}

	assert.Equal(t, websocket.ClosePolicyViolation, oldest.WaitForClose())
	assert.Equal(t, f.publish(f.businessID, live.Everyone), readEventID(second))
}

func TestCloseSessionsClosesOnlyThoseSockets(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	cashier := f.newCashier()
	cashierSocket, ownerSocket := f.openSocket(cashier), f.openSocket(f.newOwner())

	f.publisher.CloseSessions(cashier.SessionID)

	assert.Equal(t, live.CloseSessionEnded, cashierSocket.WaitForClose())
	assert.Equal(t, f.publish(f.businessID, live.Everyone), readEventID(ownerSocket))
}

func TestPeriodicCheckClosesOnlyEndedSessions(t *testing.T) {
	t.Parallel()
	f := startFixture(t, func(options *live.HubOptions) { options.SessionCheckInterval = shortInterval })
	cashier := f.newCashier()
	cashierSocket, ownerSocket := f.openSocket(cashier), f.openSocket(f.newOwner())

	f.sessions.Delete(cashier.SessionID.String())

	assert.Equal(t, live.CloseSessionEnded, cashierSocket.WaitForClose())
	assert.Equal(t, f.publish(f.businessID, live.Everyone), readEventID(ownerSocket))
}

func TestShutdownTellsClientsToReconnect(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	socket := f.openSocket(f.newOwner())

	f.stopHub()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}
