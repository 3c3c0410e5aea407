// Package ratelimit limits requests per client address, in the memory of one
// instance, so that it works while Redis is unavailable.
package ratelimit

import (
	"net/netip"
	"sync"
	"time"

	"bohni/server/internal/clock"
)

const (
	window = time.Minute
	// ipv6PrefixBits groups the addresses that one subscriber controls.
	ipv6PrefixBits = 64
)

// Limiter counts requests in fixed one-minute windows. Its memory is released
// at the start of each window.
type Limiter struct {
	limit int
	clock clock.Clock

	mutex     sync.Mutex
	windowEnd time.Time
	counts    map[netip.Addr]int
}

// New returns a Limiter that allows limitPerMinute requests from each address.
func New(limitPerMinute int, timeSource clock.Clock) *Limiter {
	return &Limiter{limit: limitPerMinute, clock: timeSource}
}

// Allow counts a request from clientIP. When it refuses, retryAt is the end of
// the current window.
func (l *Limiter) Allow(clientIP string) (isAllowed bool, retryAt time.Time) {
	key := getKey(clientIP)
	now := l.clock.Now()

	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !now.Before(l.windowEnd) {
		l.windowEnd = now.Add(window)
		l.counts = map[netip.Addr]int{}
	}
	l.counts[key]++
	return l.counts[key] <= l.limit, l.windowEnd
}

// getKey maps every unparsable clientIP to the zero address.
func getKey(clientIP string) netip.Addr {
	address, _ := netip.ParseAddr(clientIP)
	address = address.Unmap()
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6PrefixBits).Masked().Addr()
	}
	return address
}
