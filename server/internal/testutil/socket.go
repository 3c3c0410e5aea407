package testutil

import (
	"encoding/json"
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/live"
)

// Socket is a client of /live.
type Socket struct {
	Connection *websocket.Conn

	t testing.TB
}

// LiveMessage is a received message with its payload still encoded.
type LiveMessage struct {
	Type live.EventType  `json:"type"`
	Data json.RawMessage `json:"data"`
}

// DialSocket connects to the /live route under baseURL and sends nothing.
func DialSocket(t testing.TB, baseURL string) *Socket {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(baseURL, "http")+"/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Connection: connection, t: t}
}

// OpenSocket returns a socket that has authenticated and received `ready`.
func (c *Client) OpenSocket() *Socket {
	t := c.env.t
	t.Helper()
	WaitUntil(t, "the hub is subscribed", c.env.App.Services.Hub.IsSubscribed)
	socket := DialSocket(t, c.env.URL)
	socket.SendToken(c.Token)
	socket.RequireReady()
	return socket
}

// SendToken sends the authentication message.
func (s *Socket) SendToken(token string) {
	s.t.Helper()
	require.NoError(s.t, s.Connection.WriteJSON(api.LiveAuthMessage{Type: api.LiveAuthMessageTypeAuth, Token: token}))
}

// RequireReady fails the test unless the next message is `ready`.
func (s *Socket) RequireReady() {
	s.t.Helper()
	require.EqualValues(s.t, api.LiveSignalTypeReady, s.ReadMessage().Type)
}

// ReadMessage returns the next message.
func (s *Socket) ReadMessage() LiveMessage {
	s.t.Helper()
	require.NoError(s.t, s.Connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	_, encoded, err := s.Connection.ReadMessage()
	require.NoError(s.t, err)
	checkLiveMessage(s.t, encoded)
	var message LiveMessage
	require.NoError(s.t, json.Unmarshal(encoded, &message))
	return message
}

// ReadEvent skips messages until one of eventType arrives, and returns its payload.
func ReadEvent[T any](socket *Socket, eventType live.EventType) T {
	socket.t.Helper()
	for {
		if message := socket.ReadMessage(); message.Type == eventType {
			var data T
			require.NoError(socket.t, json.Unmarshal(message.Data, &data))
			return data
		}
	}
}

// DrainEvents returns the unread events that this instance has published so far
// for socket, a socket of businessID. It publishes a marker and reads up to it,
// so a test can assert that an event was not sent without sleeping.
func (e *Env) DrainEvents(socket *Socket, businessID uuid.UUID) []LiveMessage {
	e.t.Helper()
	marker := api.TicketChange{TicketID: uuid.New(), Status: api.TicketStatusClosed}
	e.App.Publisher.Publish(live.Event{BusinessID: businessID, Type: live.TicketUpdated, Data: marker})
	var events []LiveMessage
	for {
		message := socket.ReadMessage()
		if strings.Contains(string(message.Data), marker.TicketID.String()) {
			return events
		}
		if message.Data != nil {
			events = append(events, message)
		}
	}
}

// WaitForClose discards messages until the server closes the socket, and
// returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	require.NoError(s.t, s.Connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	for {
		if _, _, err := s.Connection.ReadMessage(); err != nil {
			closeError, ok := errors.AsType[*websocket.CloseError](err)
			require.True(s.t, ok, "expected a close frame, actual error: %v", err)
			return closeError.Code
		}
	}
}
