package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/database"
	"bohni/server/internal/input"
)

const maxDeviceFieldLength = 200

// device is a row of devices.
type device struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	Fingerprint []byte
	Name        string
	LastUsedAt  time.Time
}

// DeviceIdentity is what a phone reports about itself.
type DeviceIdentity struct {
	Fingerprint []byte
	Name        string
}

// ReadDevice parses a request's deviceId and deviceName fields into form.
func (s *Service) ReadDevice(form input.Form, deviceID string, deviceName *string) DeviceIdentity {
	id := form.Read("deviceId", deviceID, input.RequiredLine(maxDeviceFieldLength))
	identity := DeviceIdentity{Fingerprint: s.deviceHasher.Hash(uuid.Nil, id)}
	if deviceName != nil {
		identity.Name = form.Read("deviceName", *deviceName, input.OptionalLine(maxDeviceFieldLength))
	}
	return identity
}

// IsDeviceTrusted reports whether the user has a device with identity's fingerprint.
func IsDeviceTrusted(db *gorm.DB, userID uuid.UUID, identity DeviceIdentity) (bool, error) {
	var deviceCount int64
	err := db.Model(&device{}).Where("user_id = ? AND fingerprint = ?", userID, identity.Fingerprint).Count(&deviceCount).Error
	if err != nil {
		return false, fmt.Errorf("find trusted device: %w", err)
	}
	return deviceCount > 0, nil
}

// ListDevices returns the caller's trusted devices, most recently used first.
func (s *Service) ListDevices(ctx context.Context, principal Principal) ([]api.Device, error) {
	var devices []device
	err := s.db.WithContext(ctx).Where("user_id = ?", principal.UserID).
		Order("last_used_at DESC").Limit(database.MaxPageSize).Find(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("list devices: %w", err)
	}
	items := make([]api.Device, len(devices))
	for index, row := range devices {
		items[index] = api.Device{ID: row.ID, Name: row.Name, IsCurrent: row.ID == principal.DeviceID, LastUsedAt: row.LastUsedAt}
	}
	return items, nil
}

// RemoveDevice ends the trust and the sessions of one of the caller's devices.
func (s *Service) RemoveDevice(ctx context.Context, principal Principal, deviceID uuid.UUID) error {
	return s.RunTransaction(ctx, func(tx *Tx) error {
		user, err := LockCaller(tx, principal)
		if err != nil {
			return err
		}
		return deleteDevice(tx, user, deviceID)
	})
}

func deleteDevice(tx *Tx, user User, deviceID uuid.UUID) error {
	if err := tx.endSessions("user_id = ? AND device_id = ?", user.ID, deviceID); err != nil {
		return err
	}
	result := tx.Where("user_id = ? AND id = ?", user.ID, deviceID).Delete(&device{})
	if result.Error != nil {
		return fmt.Errorf("delete device: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound("device")
	}
	return nil
}

func trustDevice(tx *gorm.DB, userID uuid.UUID, identity DeviceIdentity, now time.Time) (uuid.UUID, error) {
	var trusted device
	err := tx.Raw(`
		INSERT INTO devices (id, user_id, fingerprint, name, last_used_at) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (user_id, fingerprint) DO UPDATE
		SET name = coalesce(nullif(excluded.name, ''), devices.name), last_used_at = excluded.last_used_at
		RETURNING id`, uuid.New(), userID, identity.Fingerprint, identity.Name, now).Scan(&trusted).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("trust device: %w", err)
	}
	return trusted.ID, nil
}
