package bankaccount

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
)

const (
	keyLength = 32
	// keyPurpose separates this key from others derived from ENCRYPTION_KEY.
	keyPurpose = "bohni bank account number"
)

// Cipher encrypts account numbers with AES-256-GCM. The account id is
// authenticated too, so a ciphertext copied to another row does not decrypt.
type Cipher struct {
	aead cipher.AEAD
}

// NewCipher returns a Cipher whose key is derived from encryptionKey.
func NewCipher(encryptionKey []byte) (*Cipher, error) {
	key, err := hkdf.Key(sha256.New, encryptionKey, nil, keyPurpose, keyLength)
	if err != nil {
		return nil, fmt.Errorf("derive account number key: %w", err)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return &Cipher{aead: aead}, nil
}

func (c *Cipher) encryptNumber(accountID uuid.UUID, accountNumber string) []byte {
	return c.aead.Seal(nil, nil, []byte(accountNumber), accountID[:])
}

// DecryptNumber returns the full number of account. Only the provider may receive it.
func (c *Cipher) DecryptNumber(account BankAccount) (string, error) {
	number, err := c.aead.Open(nil, nil, account.EncryptedAccountNumber, account.ID[:])
	if err != nil {
		return "", fmt.Errorf("decrypt bank account %s with ENCRYPTION_KEY: %w", account.ID, err)
	}
	return string(number), nil
}
