// Package secret hashes values that have too few possibilities for a plain
// hash, such as PINs and OTPs, with a key that is not in the database.
package secret

import (
	"crypto/hmac"
	"crypto/sha256"

	"github.com/google/uuid"
)

// Hasher computes HMAC-SHA-256 for one kind of value.
type Hasher struct {
	key []byte
}

// NewHasher derives an independent key for label from masterKey.
func NewHasher(masterKey []byte, label string) Hasher {
	return Hasher{key: computeMAC(masterKey, []byte("bohni hash: "+label))}
}

// Hash returns the digest of value. salt gives equal values in different rows different digests.
func (h Hasher) Hash(salt uuid.UUID, value string) []byte {
	return computeMAC(h.key, append(salt[:], value...))
}

// Matches reports, in constant time, whether digest is the Hash of value.
func (h Hasher) Matches(digest []byte, salt uuid.UUID, value string) bool {
	return hmac.Equal(digest, h.Hash(salt, value))
}

func computeMAC(key, message []byte) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write(message)
	return mac.Sum(nil)
}
