package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"runtime"
	"sync"
	"time"

	"golang.org/x/crypto/bcrypt"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/input"
)

const (
	// coresPerWorker leaves three quarters of the cores to payments during a
	// flood of sign-ins.
	coresPerWorker       = 4
	queueLengthPerWorker = 64
	queueTimeout         = 5 * time.Second
)

var errHasherBusy = apperror.New(api.ErrorCodeUnavailable, "too many password checks are waiting")

// passwordHasher runs bcrypt with bounded concurrency and a bounded queue.
// Callers hold no database connection while they use it.
type passwordHasher struct {
	cost int
	// admitted counts the running and waiting calls; running, only the former.
	admitted chan struct{}
	running  chan struct{}
	// getDummyHash makes an unknown username cost as much time as a known one.
	getDummyHash func() ([]byte, error)
}

func newPasswordHasher(cost int) *passwordHasher {
	workerCount := max(runtime.GOMAXPROCS(0)/coresPerWorker, 1)
	return &passwordHasher{
		cost:     cost,
		admitted: make(chan struct{}, workerCount*queueLengthPerWorker),
		running:  make(chan struct{}, workerCount),
		getDummyHash: sync.OnceValues(func() ([]byte, error) {
			return bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
		}),
	}
}

// HashPassword returns the stored form of a password from input.ParseNewPassword.
// It is slow: call it outside a database transaction.
func (s *Service) HashPassword(ctx context.Context, password string) (string, error) {
	var hash []byte
	err := s.passwords.runBounded(ctx, func() (err error) {
		hash, err = bcrypt.GenerateFromPassword([]byte(password), s.passwords.cost)
		return err
	})
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// comparePassword returns hash if password matches it, and "" otherwise. A nil
// hash matches nothing.
func (h *passwordHasher) comparePassword(ctx context.Context, hash *string, password string) (matchedHash string, err error) {
	err = h.runBounded(ctx, func() error {
		// bcrypt would ignore the bytes past its limit and report a match.
		if hash == nil || len(password) > input.MaxPasswordBytes {
			dummyHash, err := h.getDummyHash()
			if err != nil {
				return err
			}
			return bcrypt.CompareHashAndPassword(dummyHash, nil)
		}
		if err := bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)); err != nil {
			return err
		}
		matchedHash = *hash
		return nil
	})
	if err != nil && !errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		return "", fmt.Errorf("compare password: %w", err)
	}
	return matchedHash, nil
}

func (h *passwordHasher) runBounded(ctx context.Context, work func() error) error {
	select {
	case h.admitted <- struct{}{}:
		defer func() { <-h.admitted }()
	default:
		return errHasherBusy
	}
	select {
	case h.running <- struct{}{}:
		defer func() { <-h.running }()
		return work()
	case <-time.After(queueTimeout):
		return errHasherBusy
	case <-ctx.Done():
		return ctx.Err()
	}
}
