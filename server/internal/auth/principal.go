package auth

import (
	"context"
	"database/sql/driver"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"bohni/server/api"
)

// renewalInterval keeps most requests from writing to the database.
const renewalInterval = time.Hour

// Principal is the caller of an authenticated request.
type Principal struct {
	UserID      uuid.UUID
	BusinessID  uuid.UUID
	SessionID   uuid.UUID
	DeviceID    uuid.UUID
	Role        api.Role
	IsPINSet    bool `gorm:"column:is_pin_set"`
	IsSuspended bool
}

// IsOwner reports whether p owns the business.
func (p Principal) IsOwner() bool {
	return p.Role == api.RoleOwner
}

// Authenticate returns the caller that holds the session token, and extends the session.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	sessionID, isValid := s.parseToken(sessionAudience, token)
	if !isValid {
		return Principal{}, errSessionEnded
	}
	now := s.clock.Now()
	var found struct {
		Principal
		ExpiresAt time.Time
	}
	result := s.db.WithContext(ctx).Raw(`
		SELECT sessions.id AS session_id, sessions.user_id, sessions.device_id, sessions.expires_at,
			users.business_id, users.role, users.pin_hash IS NOT NULL AS is_pin_set,
			businesses.status = 'suspended' AS is_suspended
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		JOIN businesses ON businesses.id = users.business_id
		WHERE sessions.id = ? AND sessions.expires_at > ? AND users.active AND businesses.deleted_at IS NULL`,
		sessionID, now).Scan(&found)
	if result.Error != nil {
		return Principal{}, fmt.Errorf("load session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Principal{}, errSessionEnded
	}
	if found.ExpiresAt.Sub(now) < SessionLifetime-renewalInterval {
		if err := s.renewSession(ctx, found.Principal, now); err != nil {
			return Principal{}, err
		}
	}
	return found.Principal, nil
}

// FindEndedSessions returns those of sessionIDs that have ended or expired, in one query.
func (s *Service) FindEndedSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	// GORM would expand a slice into one parameter for each id, of which
	// PostgreSQL allows 65,535.
	var endedIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		SELECT candidate FROM unnest(?::uuid[]) AS candidate
		WHERE NOT EXISTS (SELECT FROM sessions WHERE id = candidate AND expires_at > ?)`,
		uuidArray(sessionIDs), s.clock.Now()).Scan(&endedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find ended sessions: %w", err)
	}
	return endedIDs, nil
}

// uuidArray binds as one array parameter.
type uuidArray []uuid.UUID

// Value implements driver.Valuer.
func (a uuidArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}", nil
}

func (s *Service) renewSession(ctx context.Context, principal Principal, now time.Time) error {
	db := s.db.WithContext(ctx)
	if err := db.Model(&session{ID: principal.SessionID}).Update("expires_at", now.Add(SessionLifetime)).Error; err != nil {
		return fmt.Errorf("renew session: %w", err)
	}
	if err := db.Model(&device{ID: principal.DeviceID}).Update("last_used_at", now).Error; err != nil {
		return fmt.Errorf("record use of device: %w", err)
	}
	return nil
}
