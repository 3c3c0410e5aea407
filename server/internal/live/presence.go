package live

import (
	"context"
	"maps"
	"time"

	"github.com/google/uuid"

	"bohni/server/internal/clock"
)

// An instance that crashes between a commit and its publish cannot report the
// gap. Each publisher therefore announces itself, and a hub treats one that
// falls silent without announcing its stop as a gap.
const (
	presenceInterval = 500 * time.Millisecond
	presenceTimeout  = 3 * time.Second
)

// announcePresence ignores errors: silence is itself the signal to the hubs.
func (p *Publisher) announcePresence(ctx context.Context) {
	id := uuid.New()
	for {
		_ = p.sendPayload(ctx, append([]byte{kindPublisherAlive}, id[:]...))
		if !clock.Sleep(ctx, presenceInterval) {
			_ = p.sendPayload(context.WithoutCancel(ctx), append([]byte{kindPublisherStopped}, id[:]...))
			return
		}
	}
}

// presenceTable holds when each running publisher was last heard.
type presenceTable map[uuid.UUID]time.Time

func (t presenceTable) recordBatch(received batch) {
	for _, id := range received.alivePublishers {
		t[id] = time.Now()
	}
	for _, id := range received.stoppedPublishers {
		delete(t, id)
	}
}

// removeSilent reports whether a publisher has been silent for presenceTimeout.
func (t presenceTable) removeSilent() bool {
	publisherCount := len(t)
	maps.DeleteFunc(t, func(_ uuid.UUID, heardAt time.Time) bool { return time.Since(heardAt) > presenceTimeout })
	return len(t) < publisherCount
}
