package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
)

// Limits on wrong passwords.
const (
	MaxPasswordAttempts = 5
	LockDuration        = 15 * time.Minute
	// FailedLoginLifetime is how long a wrong password counts towards the lock.
	FailedLoginLifetime = 24 * time.Hour
)

var (
	errWrongCredentials = apperror.New(api.ErrorCodeWrongCredentials, "username or password is wrong")
	errAccountLocked    = apperror.New(api.ErrorCodeAccountLocked, "sign-in is locked after too many wrong passwords").WithAttemptsLeft(0)
)

// LoginAttempts holds the lockout columns of users and unknown_usernames.
type LoginAttempts struct {
	FailedLogins      int
	LastFailedLoginAt *time.Time
	LockedUntil       *time.Time
}

// unknownUsername is a row of unknown_usernames.
type unknownUsername struct {
	SubjectID uuid.UUID `gorm:"primaryKey"`
	LoginAttempts
}

// dropExpired returns the attempts that still count at now.
func (a LoginAttempts) dropExpired(now time.Time) LoginAttempts {
	isLockOver := a.LockedUntil != nil && !now.Before(*a.LockedUntil)
	isCountExpired := a.LastFailedLoginAt != nil && now.Sub(*a.LastFailedLoginAt) >= FailedLoginLifetime
	if isLockOver || isCountExpired {
		return LoginAttempts{}
	}
	return a
}

func (a LoginAttempts) checkUnlocked(now time.Time) error {
	if lockedUntil := a.dropExpired(now).LockedUntil; lockedUntil != nil {
		return errAccountLocked.WithLockedUntil(*lockedUntil)
	}
	return nil
}

// applyAttempt returns the state after one attempt, and the refusal if any.
func (a LoginAttempts) applyAttempt(isCorrect bool, now time.Time) (LoginAttempts, error) {
	if err := a.checkUnlocked(now); err != nil {
		return a, err
	}
	if isCorrect {
		return LoginAttempts{}, nil
	}
	next := LoginAttempts{FailedLogins: a.dropExpired(now).FailedLogins + 1, LastFailedLoginAt: &now}
	if next.FailedLogins < MaxPasswordAttempts {
		return next, errWrongCredentials.WithAttemptsLeft(MaxPasswordAttempts - next.FailedLogins)
	}
	next.LockedUntil = new(now.Add(LockDuration))
	return next, next.checkUnlocked(now)
}

func (a LoginAttempts) toColumns() map[string]any {
	return map[string]any{"failed_logins": a.FailedLogins, "last_failed_login_at": a.LastFailedLoginAt, "locked_until": a.LockedUntil}
}

// CheckCredentials verifies a normalized username and password under the
// sign-in lockout. On success it runs onSuccess with the user locked, so the
// password cannot change in between.
//
// bcrypt runs first, without a lock. Its result is then counted under the row
// lock and discarded if parallel attempts have locked the account meanwhile.
func (s *Service) CheckCredentials(ctx context.Context, username, password string, onSuccess func(tx *Tx, user User) error) error {
	db := s.db.WithContext(ctx)
	candidate, err := s.findSubject(db, username)
	if err != nil {
		return err
	}
	if err := s.checkSubjectUnlocked(db, candidate); err != nil {
		return err
	}
	matchedHash, err := s.passwords.comparePassword(ctx, candidate.PasswordHash, password)
	if err != nil {
		return err
	}
	return s.RunTransaction(ctx, func(tx *Tx) error {
		user, err := allowUnknown(LockUser(tx, candidate.ID))
		if err != nil {
			return err
		}
		if !user.canSignIn() {
			return s.refuseUnknownUsername(tx, candidate.ID)
		}
		attempts, refusal := user.applyAttempt(matchedHash == *user.PasswordHash, s.clock.Now())
		if err := UpdateUser(tx, user.ID, attempts.toColumns()); err != nil {
			return err
		}
		if refusal != nil {
			return refusal
		}
		return onSuccess(tx, user)
	})
}

// findSubject returns the user who can sign in as username. If there is none,
// it returns a User that has only an ID, derived from username, under which
// attempts and codes are counted in the same way.
func (s *Service) findSubject(db *gorm.DB, username string) (User, error) {
	user, err := allowUnknown(FindUserByUsername(db, username))
	if err != nil || user.canSignIn() {
		return user, err
	}
	return User{ID: uuid.UUID(s.usernameHasher.Hash(uuid.Nil, username))}, nil
}

// checkSubjectUnlocked spares bcrypt the guesses at a locked account.
func (s *Service) checkSubjectUnlocked(db *gorm.DB, subject User) error {
	if subject.canSignIn() {
		return subject.checkUnlocked(s.clock.Now())
	}
	var unknown unknownUsername
	if err := db.Where("subject_id = ?", subject.ID).Find(&unknown).Error; err != nil {
		return fmt.Errorf("load attempts of unknown username: %w", err)
	}
	return unknown.checkUnlocked(s.clock.Now())
}

func (s *Service) refuseUnknownUsername(tx *Tx, subjectID uuid.UUID) error {
	// The no-op update locks and returns an existing row.
	var unknown unknownUsername
	err := tx.Raw(`
		INSERT INTO unknown_usernames (subject_id) VALUES (?)
		ON CONFLICT (subject_id) DO UPDATE SET subject_id = excluded.subject_id
		RETURNING *`, subjectID).Scan(&unknown).Error
	if err != nil {
		return fmt.Errorf("lock attempts of unknown username: %w", err)
	}
	attempts, refusal := unknown.applyAttempt(false, s.clock.Now())
	if err := tx.Model(&unknown).Updates(attempts.toColumns()).Error; err != nil {
		return fmt.Errorf("count attempt of unknown username: %w", err)
	}
	return refusal
}
