package live

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"bohni/server/internal/clock"
)

const (
	pingInterval = 500 * time.Millisecond
	// receiveTimeout detects a hung Redis early enough for the app's 3 s poll
	// to show a payment within 5 s.
	receiveTimeout        = 1500 * time.Millisecond
	sessionCheckBatchSize = 1000
)

func (h *Hub) maintainSubscription(ctx context.Context) {
	for attempt := 1; ; attempt++ {
		err := h.receiveBatches(ctx)
		if ctx.Err() == nil && (attempt == 1 || h.IsSubscribed()) {
			h.options.Logger.Warn("live subscription lost; sockets are refused until Redis is available", "error", err)
		}
		h.setSubscribed(false)
		if !clock.Sleep(ctx, retryDelay) {
			return
		}
	}
}

// receiveBatches runs one subscription until its first error. PubSub.Channel is
// not used because it reconnects silently, which would hide lost events.
func (h *Hub) receiveBatches(ctx context.Context) error {
	var pinger sync.WaitGroup
	defer pinger.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	subscription := h.options.Redis.Subscribe(ctx, getChannelName(h.options.KeyPrefix))
	pinger.Go(func() {
		// Closing the subscription also interrupts ReceiveTimeout.
		defer subscription.Close()
		for clock.Sleep(ctx, pingInterval) {
			if subscription.Ping(ctx) != nil {
				return
			}
		}
	})

	publishers := presenceTable{}
	for {
		received, err := subscription.ReceiveTimeout(ctx, receiveTimeout)
		if err != nil {
			return err
		}
		switch received := received.(type) {
		case *redis.Subscription:
			h.setSubscribed(true)
		case *redis.Message:
			decoded, err := decodeBatch(received.Payload)
			if err != nil {
				return err
			}
			publishers.recordBatch(decoded)
			h.dispatchBatch(decoded)
		}
		if publishers.removeSilent() {
			h.options.Logger.Warn("an instance stopped publishing without notice; closing sockets so that clients refetch")
			h.closeAllSockets()
		}
	}
}

func (h *Hub) checkSessionsPeriodically(ctx context.Context) {
	for clock.Sleep(ctx, h.options.SessionCheckInterval) {
		if err := h.closeEndedSessions(ctx); err != nil && ctx.Err() == nil {
			h.options.Logger.Warn("sessions of live sockets not checked", "error", err)
		}
	}
}

func (h *Hub) closeEndedSessions(ctx context.Context) error {
	var sessionIDs []uuid.UUID
	h.visitSockets(func(open *socket) { sessionIDs = append(sessionIDs, open.identity.SessionID) })
	for chunk := range slices.Chunk(sessionIDs, sessionCheckBatchSize) {
		liveIDs, err := h.options.FindLiveSessions(ctx, chunk)
		if err != nil {
			return err
		}
		h.closeSessions(slices.DeleteFunc(chunk, func(id uuid.UUID) bool { return slices.Contains(liveIDs, id) }))
	}
	return nil
}
