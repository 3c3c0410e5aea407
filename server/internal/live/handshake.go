package live

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"bohni/server/api"
	"bohni/server/internal/apperror"
)

// MaxMessageBytes is the size limit of a message from a client.
const MaxMessageBytes = 4 << 10

const (
	authTimeout     = 10 * time.Second
	readBufferBytes = 512
)

func newUpgrader() websocket.Upgrader {
	return websocket.Upgrader{
		HandshakeTimeout: authTimeout,
		ReadBufferSize:   readBufferBytes,
		WriteBufferPool:  &sync.Pool{},
		// The credential is the token in the first message, not a cookie, so a
		// page on another origin gains nothing by connecting.
		CheckOrigin: func(*http.Request) bool { return true },
	}
}

// ServeHTTP upgrades the request and authenticates its first message. It then
// returns, which frees the request's buffers and grown stack for the lifetime
// of the socket.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		// Upgrade has written the HTTP error.
		return
	}
	select {
	case h.slots <- struct{}{}:
	default:
		closeConnection(connection, websocket.CloseTryAgainLater)
		return
	}

	accepted, closeCode := h.acceptSocket(request.Context(), connection)
	if accepted == nil {
		closeConnection(connection, closeCode)
		<-h.slots
		return
	}
	go func() {
		accepted.discardIncoming()
		accepted.close(websocket.CloseNormalClosure)
		h.removeSocket(accepted)
		<-h.slots
	}()
}

// acceptSocket returns the registered socket, or nil and the close code.
func (h *Hub) acceptSocket(ctx context.Context, connection *websocket.Conn) (*socket, int) {
	token, ok := readToken(connection)
	if !ok {
		return nil, websocket.ClosePolicyViolation
	}
	// Reconnecting clients cost no database query while Redis is unavailable.
	if !h.IsSubscribed() {
		return nil, websocket.CloseTryAgainLater
	}

	ctx, cancel := context.WithTimeout(ctx, authTimeout)
	defer cancel()
	identity, err := h.options.Authenticate(ctx, token)
	switch {
	case apperror.HasCode(err, api.ErrorCodeUnauthenticated):
		return nil, CloseSessionEnded
	case apperror.HasCode(err, api.ErrorCodePINNotSet):
		return nil, websocket.ClosePolicyViolation
	case err != nil:
		h.options.Logger.Warn("live socket not authenticated", "error", err)
		return nil, websocket.CloseTryAgainLater
	}

	accepted := newSocket(connection, identity)
	if !h.addSocket(accepted) {
		return nil, websocket.CloseTryAgainLater
	}
	return accepted, 0
}

func readToken(connection *websocket.Conn) (string, bool) {
	connection.SetReadLimit(MaxMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(authTimeout)); err != nil {
		return "", false
	}
	var message api.LiveAuthMessage
	if err := connection.ReadJSON(&message); err != nil || message.Type != api.LiveAuthMessageTypeAuth {
		return "", false
	}
	// From here a dead peer is detected by a failed heartbeat write.
	return message.Token, connection.SetReadDeadline(time.Time{}) == nil
}
