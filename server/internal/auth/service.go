// Package auth owns users, their credentials, trusted devices and sessions, and
// the flows that sign a user in.
//
// Every change to a user's credentials, counters, devices or sessions holds
// that user's row lock, which makes the attempt limits exact under parallel
// requests.
package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/internal/apperror"
	"bohni/server/internal/clock"
	"bohni/server/internal/otp"
	"bohni/server/internal/secret"
)

// Options holds the dependencies and keys of a Service.
type Options struct {
	DB        *gorm.DB
	Clock     clock.Clock
	OTPs      *otp.Service
	JWTSecret string
	// MasterKey keys the hashes of PINs, device ids and unknown usernames.
	MasterKey []byte
	// PasswordHashCost is the bcrypt cost of new password hashes.
	PasswordHashCost int
	// CloseSockets is called after the commit that ended sessionIDs.
	CloseSockets func(sessionIDs ...uuid.UUID)
}

// Service authenticates users and manages their credentials.
type Service struct {
	db             *gorm.DB
	clock          clock.Clock
	otps           *otp.Service
	jwtSecret      []byte
	passwords      *passwordHasher
	pinHasher      secret.Hasher
	deviceHasher   secret.Hasher
	usernameHasher secret.Hasher
	closeSockets   func(sessionIDs ...uuid.UUID)
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{
		db:             options.DB,
		clock:          options.Clock,
		otps:           options.OTPs,
		jwtSecret:      []byte(options.JWTSecret),
		passwords:      newPasswordHasher(options.PasswordHashCost),
		pinHasher:      secret.NewHasher(options.MasterKey, "pin"),
		deviceHasher:   secret.NewHasher(options.MasterKey, "device"),
		usernameHasher: secret.NewHasher(options.MasterKey, "username"),
		closeSockets:   options.CloseSockets,
	}
}

// Tx is a database transaction that remembers the sessions it ends.
type Tx struct {
	*gorm.DB
	endedSessionIDs []uuid.UUID
}

// RunTransaction runs work in a transaction and then closes the sockets of the
// sessions that it ended. It commits also when work returns an *apperror.Error,
// because a refusal must keep the wrong attempt that it counted. work therefore
// makes every check before any other write.
func (s *Service) RunTransaction(ctx context.Context, work func(tx *Tx) error) error {
	tx := &Tx{}
	var refusal error
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx.DB = db
		err := work(tx)
		if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			refusal = err
			return nil
		}
		return err
	})
	if err != nil {
		return err
	}
	if len(tx.endedSessionIDs) > 0 {
		s.closeSockets(tx.endedSessionIDs...)
	}
	return refusal
}
