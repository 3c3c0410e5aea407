package secret_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"bohni/server/internal/secret"
)

func TestDigestMatchesOnlyItsKeyLabelSaltAndValue(t *testing.T) {
	key, salt := []byte("first key"), uuid.New()
	hasher := secret.NewHasher(key, "pin")
	digest := hasher.Hash(salt, "4821")

	assert.True(t, hasher.Matches(digest, salt, "4821"))
	assert.False(t, hasher.Matches(digest, salt, "4822"))
	assert.False(t, hasher.Matches(digest, uuid.New(), "4821"))
	assert.False(t, secret.NewHasher(key, "otp").Matches(digest, salt, "4821"))
	assert.False(t, secret.NewHasher([]byte("second key"), "pin").Matches(digest, salt, "4821"))
}
