package clock

import (
	"context"
	"time"
)

// Sleep waits for delay in system time. It returns false if ctx is cancelled first.
func Sleep(ctx context.Context, delay time.Duration) bool {
	select {
	case <-ctx.Done():
		return false
	case <-time.After(delay):
		return true
	}
}
