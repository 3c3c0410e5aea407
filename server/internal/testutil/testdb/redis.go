package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

const scanBatchSize = 1000

// GetRedisURL returns REDIS_URL, or the address of the local server.
var GetRedisURL = sync.OnceValue(func() string { return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379") })

// ConnectRedis returns a client for redisURL that is closed when the test ends.
func ConnectRedis(t testing.TB, redisURL string) *redis.Client {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	t.Cleanup(func() { _ = client.Close() })
	return client
}

// CreateKeyPrefix returns a unique REDIS_KEY_PREFIX whose keys are deleted when
// the test ends.
func CreateKeyPrefix(t testing.TB) string {
	t.Helper()
	client := ConnectRedis(t, GetRedisURL())
	require.NoError(t, client.Ping(t.Context()).Err(), "connect to Redis; set REDIS_URL if it is not on 127.0.0.1:6379")
	keyPrefix := "bohni-test-" + rand.Text()
	t.Cleanup(func() { DeleteKeys(t, client, keyPrefix) })
	return keyPrefix
}

// DeleteKeys has the effect of a flush of Redis on the namespace keyPrefix alone.
func DeleteKeys(t testing.TB, client *redis.Client, keyPrefix string) {
	t.Helper()
	ctx := context.Background()
	keys := client.Scan(ctx, 0, "*"+keyPrefix+"*", scanBatchSize).Iterator()
	for key := range keys.Vals(ctx) {
		require.NoError(t, client.Del(ctx, key).Err())
	}
	require.NoError(t, keys.Err())
	require.NoError(t, client.SRem(ctx, "asynq:queues", keyPrefix+":jobs").Err())
}
