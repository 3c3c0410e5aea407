package auth

import (
	"context"
	"runtime"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

// startBlockedCalls starts callCount calls whose work lasts until the test ends,
// and returns how many of them are running.
func startBlockedCalls(t *testing.T, hasher *passwordHasher, callCount int) int {
	started := make(chan struct{}, callCount)
	var calls sync.WaitGroup
	for range callCount {
		calls.Go(func() {
			_ = hasher.runBounded(t.Context(), func() error {
				started <- struct{}{}
				<-t.Context().Done()
				return nil
			})
		})
	}
	t.Cleanup(calls.Wait)
	synctest.Wait()
	return len(started)
}

func returnNil() error {
	return nil
}

func TestHasherUsesAQuarterOfTheCores(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher := newPasswordHasher(bcrypt.MinCost)

		actual := startBlockedCalls(t, hasher, cap(hasher.admitted))

		assert.Equal(t, max(runtime.GOMAXPROCS(0)/4, 1), actual)
	})
}

func TestHasherRefusesWithoutWaitingWhenItsQueueIsFull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher := newPasswordHasher(bcrypt.MinCost)
		startBlockedCalls(t, hasher, cap(hasher.admitted))
		startedAt := time.Now()

		err := hasher.runBounded(t.Context(), returnNil)

		require.ErrorIs(t, err, errHasherBusy)
		assert.Zero(t, time.Since(startedAt), "simulated time spent waiting")
	})
}

func TestHasherRefusesACallThatWaitsTooLong(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher := newPasswordHasher(bcrypt.MinCost)
		startBlockedCalls(t, hasher, cap(hasher.running))

		assert.ErrorIs(t, hasher.runBounded(t.Context(), returnNil), errHasherBusy)
	})
}

func TestHasherDropsACallWhoseClientHasLeft(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher := newPasswordHasher(bcrypt.MinCost)
		startBlockedCalls(t, hasher, cap(hasher.running))
		ctx, cancel := context.WithCancel(t.Context())
		cancel()

		assert.ErrorIs(t, hasher.runBounded(ctx, returnNil), context.Canceled)
	})
}
