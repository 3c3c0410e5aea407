package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/database"
	"bohni/server/internal/otp"
)

// SessionLifetime is the time from a session's last use to its expiry.
const SessionLifetime = 30 * 24 * time.Hour

var errSessionEnded = apperror.New(api.ErrorCodeUnauthenticated, "the session token is invalid or its session has ended")

// session is a row of sessions.
type session struct {
	ID       uuid.UUID
	UserID   uuid.UUID
	DeviceID uuid.UUID
	// FailedPasswords is separate from the sign-in counter, so that a stranger's
	// guesses at sign-in cannot end a session.
	FailedPasswords int
	ExpiresAt       time.Time
	CreatedAt       time.Time
}

// StartSession trusts the device and starts a session on it.
func (s *Service) StartSession(tx *gorm.DB, userID uuid.UUID, identity DeviceIdentity) (api.Session, error) {
	now := s.clock.Now()
	deviceID, err := trustDevice(tx, userID, identity, now)
	if err != nil {
		return api.Session{}, err
	}
	started := session{ID: uuid.New(), UserID: userID, DeviceID: deviceID, ExpiresAt: now.Add(SessionLifetime), CreatedAt: now}
	if err := tx.Create(&started).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	token, err := s.signToken(sessionAudience, started.ID)
	return api.Session{SessionToken: token}, err
}

// SignOut ends the caller's session. The device stays trusted.
func (s *Service) SignOut(ctx context.Context, principal Principal) error {
	return s.RunTransaction(ctx, func(tx *Tx) error {
		return tx.endSessions("id = ?", principal.SessionID)
	})
}

// LockCaller locks and returns the caller's user. It refuses a session that
// ended after the request was authenticated.
func LockCaller(tx *Tx, principal Principal) (User, error) {
	user, _, err := lockSession(tx, principal)
	return user, err
}

// RevokeAccess ends the locked user's sessions and unfinished flows, and the
// trust of every device.
func RevokeAccess(tx *Tx, user User) error {
	if err := tx.endSessions("user_id = ?", user.ID); err != nil {
		return err
	}
	if err := tx.Where("user_id = ?", user.ID).Delete(&device{}).Error; err != nil {
		return fmt.Errorf("delete devices: %w", err)
	}
	return CancelFlows(tx, user.ID)
}

// EraseCredentials is RevokeAccess that also erases the password and the PIN.
func EraseCredentials(tx *Tx, user User) error {
	if err := RevokeAccess(tx, user); err != nil {
		return err
	}
	columns := LoginAttempts{}.toColumns()
	columns["password_hash"] = nil
	columns["pin_hash"] = nil
	columns["failed_pins"] = 0
	return UpdateUser(tx, user.ID, columns)
}

// CancelFlows voids the user's step tokens and codes, which were issued against
// credentials or a mobile number that have since changed.
func CancelFlows(tx *Tx, userID uuid.UUID) error {
	if err := tx.Where("subject_id = ?", userID).Delete(&step{}).Error; err != nil {
		return fmt.Errorf("delete steps: %w", err)
	}
	return otp.RevokeCodes(tx.DB, userID)
}

func lockSession(tx *Tx, principal Principal) (User, session, error) {
	user, err := allowUnknown(LockUser(tx, principal.UserID))
	if err != nil {
		return User{}, session{}, err
	}
	current, err := database.TakeRow[session](tx.Where("id = ?", principal.SessionID), errSessionEnded)
	return user, current, err
}

// endSessions deletes the sessions that match condition.
func (tx *Tx) endSessions(condition string, values ...any) error {
	var ended []session
	if err := tx.Clauses(clause.Returning{}).Where(condition, values...).Delete(&ended).Error; err != nil {
		return fmt.Errorf("end sessions: %w", err)
	}
	for _, row := range ended {
		tx.endedSessionIDs = append(tx.endedSessionIDs, row.ID)
	}
	return nil
}
