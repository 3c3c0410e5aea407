package live

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"bohni/server/internal/clock"
)

const (
	// maxQueuedEvents bounds memory while Redis is slow: about one second of
	// events at the highest confirmation rate.
	maxQueuedEvents = 32768
	// maxBatchEvents keeps a message far below Redis's output buffer limit.
	maxBatchEvents = 2048
	// batchInterval lets events accumulate under load. An event that finds the
	// publisher idle is sent at once.
	batchInterval  = 5 * time.Millisecond
	publishTimeout = time.Second
	retryDelay     = 500 * time.Millisecond
)

// Publisher sends events to the hubs of all instances. Its methods are safe for
// concurrent use, and only Run and Flush wait for Redis.
type Publisher struct {
	redis   *redis.Client
	channel string
	logger  *slog.Logger
	wakeup  chan struct{}

	// flushMutex keeps batches in order.
	flushMutex sync.Mutex

	mutex         sync.Mutex
	events        []Event
	endedSessions []uuid.UUID
	hasGap        bool
}

// NewPublisher returns a Publisher whose channel is namespaced by keyPrefix.
func NewPublisher(redisClient *redis.Client, keyPrefix string, logger *slog.Logger) *Publisher {
	return &Publisher{
		redis:   redisClient,
		channel: getChannelName(keyPrefix),
		logger:  logger,
		wakeup:  make(chan struct{}, 1),
	}
}

// Publish queues events for delivery in order. Call it after the commit.
func (p *Publisher) Publish(events ...Event) {
	p.mutex.Lock()
	if len(p.events) >= maxQueuedEvents {
		p.hasGap = true
	} else {
		p.events = append(p.events, events...)
	}
	p.mutex.Unlock()
	p.wake()
}

// CloseSessions closes the sockets of ended sessions on every instance. Call it
// after the commit.
func (p *Publisher) CloseSessions(sessionIDs ...uuid.UUID) {
	p.mutex.Lock()
	p.endedSessions = append(p.endedSessions, sessionIDs...)
	p.mutex.Unlock()
	p.wake()
}

// ReportGap closes the sockets of every instance, so that clients refetch. Call
// it when a change may have been committed without its events.
func (p *Publisher) ReportGap() {
	p.mutex.Lock()
	p.hasGap = true
	p.mutex.Unlock()
	p.wake()
}

// Run sends queued events until ctx is cancelled. Call Flush afterwards.
func (p *Publisher) Run(ctx context.Context) {
	var announcer sync.WaitGroup
	defer announcer.Wait()
	announcer.Go(func() { p.announcePresence(ctx) })

	flushContext := context.WithoutCancel(ctx)
	isFailing := false
	for ctx.Err() == nil {
		select {
		case <-ctx.Done():
		case <-p.wakeup:
		}
		err := p.Flush(flushContext)
		if err != nil && !isFailing {
			p.logger.Warn("live events not published; retrying until Redis is available", "error", err)
		}
		isFailing = err != nil
		if isFailing {
			p.wake()
			clock.Sleep(ctx, retryDelay)
		} else {
			clock.Sleep(ctx, batchInterval)
		}
	}
}

// Flush sends everything queued. After a failure the events are dropped, and
// the next successful batch tells the hubs to close their sockets.
func (p *Publisher) Flush(ctx context.Context) error {
	p.flushMutex.Lock()
	defer p.flushMutex.Unlock()

	p.mutex.Lock()
	events, endedSessions, hasGap := p.events, p.endedSessions, p.hasGap
	p.events, p.endedSessions, p.hasGap = nil, nil, false
	p.mutex.Unlock()

	for len(events) > 0 || len(endedSessions) > 0 || hasGap {
		size := min(len(events), maxBatchEvents)
		if err := p.sendBatch(ctx, events[:size], endedSessions, hasGap); err != nil {
			p.mutex.Lock()
			p.hasGap = true
			p.mutex.Unlock()
			return err
		}
		events, endedSessions, hasGap = events[size:], nil, false
	}
	return nil
}

func (p *Publisher) sendBatch(ctx context.Context, events []Event, endedSessions []uuid.UUID, hasGap bool) error {
	payload, err := encodeBatch(events, endedSessions, hasGap)
	if err != nil {
		return err
	}
	return p.sendPayload(ctx, payload)
}

func (p *Publisher) sendPayload(ctx context.Context, payload []byte) error {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return p.redis.Publish(ctx, p.channel, payload).Err()
}

func (p *Publisher) wake() {
	select {
	case p.wakeup <- struct{}{}:
	default:
	}
}
