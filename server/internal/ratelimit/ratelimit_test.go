package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bohni/server/internal/clock"
	"bohni/server/internal/ratelimit"
)

func isAllowedAfter(firstIP, secondIP string, delay time.Duration) bool {
	adjustable := clock.NewAdjustable(time.Unix(0, 0))
	limiter := ratelimit.New(1, adjustable)
	limiter.Allow(firstIP)
	adjustable.Advance(delay)
	isAllowed, _ := limiter.Allow(secondIP)
	return isAllowed
}

func TestLimitHoldsForOneMinute(t *testing.T) {
	assert.False(t, isAllowedAfter("192.0.2.1", "192.0.2.1", 59*time.Second))
	assert.True(t, isAllowedAfter("192.0.2.1", "192.0.2.1", time.Minute))
}

func TestEachIPv4AddressHasItsOwnLimit(t *testing.T) {
	assert.True(t, isAllowedAfter("192.0.2.1", "192.0.2.2", 0))
}

func TestIPv6SubnetSharesOneLimit(t *testing.T) {
	assert.False(t, isAllowedAfter("2001:db8::1", "2001:db8::2", 0))
	assert.True(t, isAllowedAfter("2001:db8::1", "2001:db8:0:1::1", 0))
}
