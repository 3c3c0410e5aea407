package live

import (
	"io"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	// maxQueuedBytes bounds the memory of a client that reads too slowly. It
	// holds about 2,000 events, so that a burst for one business fits.
	maxQueuedBytes = 1 << 20
	writeTimeout   = 5 * time.Second
	closeTimeout   = time.Second
)

var (
	readyMessage     = []byte(`{"type":"ready"}`)
	heartbeatMessage = []byte(`{"type":"heartbeat"}`)
)

// socket is an authenticated connection. Its queue is a slice rather than a
// buffered channel, so an idle socket allocates nothing for it.
type socket struct {
	connection *websocket.Conn
	identity   Identity
	wakeup     chan struct{}

	mutex       sync.Mutex
	queue       [][]byte
	queuedBytes int
	closeCode   int
}

func newSocket(connection *websocket.Conn, identity Identity) *socket {
	return &socket{connection: connection, identity: identity, wakeup: make(chan struct{}, 1)}
}

// enqueue never blocks. It closes a socket whose queue is full.
func (s *socket) enqueue(message []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeCode != 0 {
		return
	}
	s.queue = append(s.queue, message)
	s.queuedBytes += len(message)
	if s.queuedBytes > maxQueuedBytes {
		s.queue, s.closeCode = nil, websocket.CloseTryAgainLater
	}
	s.wakeWriter()
}

// close drops the queued messages and makes the writer send a close frame. The
// first code wins.
func (s *socket) close(code int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeCode == 0 {
		s.queue, s.closeCode = nil, code
		s.wakeWriter()
	}
}

func (s *socket) isClosing() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.closeCode != 0
}

func (s *socket) wakeWriter() {
	select {
	case s.wakeup <- struct{}{}:
	default:
	}
}

func (s *socket) takeQueue() (messages [][]byte, closeCode int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages, s.queue, s.queuedBytes = s.queue, nil, 0
	return messages, s.closeCode
}

// writeMessages is the connection's only writer.
func (s *socket) writeMessages(heartbeatInterval time.Duration) {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for {
		select {
		case <-heartbeat.C:
			s.enqueue(heartbeatMessage)
		case <-s.wakeup:
		}
		messages, closeCode := s.takeQueue()
		if closeCode != 0 {
			closeConnection(s.connection, closeCode)
			return
		}
		if err := s.writeBatch(messages); err != nil {
			s.close(websocket.CloseTryAgainLater)
		}
	}
}

func (s *socket) writeBatch(messages [][]byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, message := range messages {
		if err := s.connection.WriteMessage(websocket.TextMessage, message); err != nil {
			return err
		}
	}
	return nil
}

// discardIncoming returns when the connection fails or closes. Reading is
// needed to process control frames and to enforce the message size limit.
func (s *socket) discardIncoming() {
	for {
		_, reader, err := s.connection.NextReader()
		if err != nil {
			return
		}
		if _, err := io.Copy(io.Discard, reader); err != nil {
			return
		}
	}
}

// closeConnection ignores errors, because the peer may already be gone.
func closeConnection(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
	_ = connection.Close()
}
