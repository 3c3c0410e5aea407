// Package clock provides the injectable time source and the Asia/Kolkata
// calendar that defines "today".
package clock

import (
	"sync"
	"time"
)

// Clock returns the current time in UTC with microsecond precision, so that a
// timestamp is unchanged by a round trip through PostgreSQL.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return normalizeTime(time.Now())
}

// Adjustable is a Clock that tests control. Each reading advances it by one
// microsecond, so rows created in sequence have increasing timestamps.
type Adjustable struct {
	mutex   sync.Mutex
	current time.Time
}

// NewAdjustable returns a clock whose first reading is start.
func NewAdjustable(start time.Time) *Adjustable {
	return &Adjustable{current: normalizeTime(start)}
}

// Now implements Clock.
func (a *Adjustable) Now() time.Time {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	now := a.current
	a.current = now.Add(time.Microsecond)
	return now
}

// Advance moves the clock by duration.
func (a *Adjustable) Advance(duration time.Duration) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.current = normalizeTime(a.current.Add(duration))
}

// Set makes instant the next reading.
func (a *Adjustable) Set(instant time.Time) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.current = normalizeTime(instant)
}

func normalizeTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}
