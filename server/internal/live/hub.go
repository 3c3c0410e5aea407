package live

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
)

// Limits of one instance.
const (
	// MaxSocketsPerUser is enforced by closing the user's oldest socket, which
	// is usually one that a phone left behind when it changed network.
	MaxSocketsPerUser = 10
	maxSockets        = 50000
)

// CloseSessionEnded is the close code that tells the app to sign out.
const CloseSessionEnded = 4401

// HubOptions holds the dependencies of a Hub.
type HubOptions struct {
	Redis     *redis.Client
	KeyPrefix string
	Logger    *slog.Logger
	// OpenSockets tracks the number of authenticated sockets.
	OpenSockets prometheus.Gauge
	// Authenticate returns an unauthenticated apperror for an invalid token.
	Authenticate func(ctx context.Context, token string) (Identity, error)
	// FindLiveSessions returns those of sessionIDs that have not ended.
	FindLiveSessions func(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error)
	// HeartbeatInterval separates heartbeat messages.
	HeartbeatInterval time.Duration
	// SessionCheckInterval bounds how long a socket outlives its session when
	// the CloseSessions message is lost.
	SessionCheckInterval time.Duration
}

// Hub owns the sockets of one instance.
type Hub struct {
	options  HubOptions
	upgrader websocket.Upgrader
	// slots holds one element for each connection, authenticated or not.
	slots chan struct{}

	mutex             sync.Mutex
	isSubscribed      bool
	socketsByBusiness map[uuid.UUID][]*socket
	// writers counts the goroutines that may still send a close frame.
	writers sync.WaitGroup
}

// NewHub returns a Hub that accepts sockets once Run has subscribed to Redis.
func NewHub(options HubOptions) *Hub {
	return &Hub{
		options:           options,
		upgrader:          newUpgrader(),
		slots:             make(chan struct{}, maxSockets),
		socketsByBusiness: map[uuid.UUID][]*socket{},
	}
}

// Run forwards events until ctx is cancelled, then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	var tasks sync.WaitGroup
	tasks.Go(func() { h.maintainSubscription(ctx) })
	tasks.Go(func() { h.checkSessionsPeriodically(ctx) })
	tasks.Wait()
	h.writers.Wait()
}

// IsSubscribed reports whether the hub is receiving events from Redis.
func (h *Hub) IsSubscribed() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.isSubscribed
}

// addSocket starts delivering to added. It returns false if the hub is not
// subscribed, because `ready` promises that no later event is missed.
func (h *Hub) addSocket(added *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isSubscribed {
		return false
	}
	businessID := added.identity.BusinessID
	var userSockets []*socket
	for _, existing := range h.socketsByBusiness[businessID] {
		if existing.identity.UserID == added.identity.UserID && !existing.isClosing() {
			userSockets = append(userSockets, existing)
		}
	}
	if len(userSockets) >= MaxSocketsPerUser {
		userSockets[0].close(websocket.ClosePolicyViolation)
	}
	h.socketsByBusiness[businessID] = append(h.socketsByBusiness[businessID], added)
	h.options.OpenSockets.Inc()
	added.enqueue(readyMessage)
	h.writers.Go(func() { added.writeMessages(h.options.HeartbeatInterval) })
	return true
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	businessID := removed.identity.BusinessID
	remaining := slices.DeleteFunc(h.socketsByBusiness[businessID], func(existing *socket) bool { return existing == removed })
	if len(remaining) == 0 {
		delete(h.socketsByBusiness, businessID)
	} else {
		h.socketsByBusiness[businessID] = remaining
	}
	h.options.OpenSockets.Dec()
}

// setSubscribed closes every socket when the subscription ends.
func (h *Hub) setSubscribed(isSubscribed bool) {
	h.mutex.Lock()
	h.isSubscribed = isSubscribed
	h.mutex.Unlock()
	if !isSubscribed {
		h.closeAllSockets()
	}
}

func (h *Hub) dispatchBatch(received batch) {
	h.closeSessions(received.endedSessions)
	if received.hasGap {
		h.closeAllSockets()
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, event := range received.deliveries {
		for _, recipient := range h.socketsByBusiness[event.businessID] {
			if event.audience.includes(recipient.identity) {
				recipient.enqueue([]byte(event.message))
			}
		}
	}
}

func (h *Hub) closeAllSockets() {
	h.visitSockets(func(open *socket) { open.close(websocket.CloseTryAgainLater) })
}

func (h *Hub) closeSessions(sessionIDs []uuid.UUID) {
	if len(sessionIDs) == 0 {
		return
	}
	h.visitSockets(func(open *socket) {
		if slices.Contains(sessionIDs, open.identity.SessionID) {
			open.close(CloseSessionEnded)
		}
	})
}

func (h *Hub) visitSockets(visit func(*socket)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, sockets := range h.socketsByBusiness {
		for _, open := range sockets {
			visit(open)
		}
	}
}
