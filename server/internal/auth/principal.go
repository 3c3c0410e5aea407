package auth

import (
	"context"
	"fmt"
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
	HasPIN      bool `gorm:"column:has_pin"`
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
			users.business_id, users.role, users.pin_hash IS NOT NULL AS has_pin,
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

// FindLiveSessions returns those of sessionIDs that have neither ended nor expired.
func (s *Service) FindLiveSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	var liveIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&session{}).
		Where("id IN ? AND expires_at > ?", sessionIDs, s.clock.Now()).Pluck("id", &liveIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find live sessions: %w", err)
	}
	return liveIDs, nil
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
