package auth

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/database"
)

// ErrUsernameTaken refuses a username that belongs to another user.
var ErrUsernameTaken = apperror.NewFieldError("username", api.FieldErrorCodeUsernameTaken)

// User is a row of users.
type User struct {
	ID             uuid.UUID
	BusinessID     uuid.UUID
	Username       string
	Role           api.Role
	Mobile         string
	MobileVerified bool
	// PasswordHash is nil until an invited user joins.
	PasswordHash *string
	PINHash      []byte `gorm:"column:pin_hash"`
	LoginAttempts
	FailedPINs int `gorm:"column:failed_pins"`
	Active     bool
	CreatedAt  time.Time
	DeletedAt  *time.Time
}

// HasJoined reports whether u has a password.
func (u User) HasJoined() bool {
	return u.PasswordHash != nil
}

// HasPIN reports whether u has set a PIN.
func (u User) HasPIN() bool {
	return len(u.PINHash) > 0
}

// canSignIn is false for the zero User, which stands for an unknown username.
func (u User) canSignIn() bool {
	return u.Active && u.HasJoined()
}

// CreateUser inserts user, or returns ErrUsernameTaken and leaves tx usable.
func CreateUser(tx *gorm.DB, user User) error {
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "username"}}, DoNothing: true}).Create(&user)
	if result.Error != nil {
		return fmt.Errorf("create user: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrUsernameTaken
	}
	return nil
}

// FindUser returns the user with id, or not_found if it is missing or deleted.
func FindUser(db *gorm.DB, id uuid.UUID) (User, error) {
	return takeUser(db.Where("id = ?", id))
}

// FindUserByUsername is FindUser for a normalized username.
func FindUserByUsername(db *gorm.DB, username string) (User, error) {
	return takeUser(db.Where("username = ?", username))
}

// LockUser is FindUser with the row lock that guards the user's credentials.
func LockUser(tx *Tx, id uuid.UUID) (User, error) {
	return FindUser(tx.withUserLock(), id)
}

// LockUserByUsername is LockUser for a normalized username.
func LockUserByUsername(tx *Tx, username string) (User, error) {
	return FindUserByUsername(tx.withUserLock(), username)
}

// LockBusinessUsers is LockUser for every user of the business.
func LockBusinessUsers(tx *Tx, businessID uuid.UUID) ([]User, error) {
	var users []User
	if err := tx.withUserLock().Where("business_id = ? AND deleted_at IS NULL", businessID).Order("id").Find(&users).Error; err != nil {
		return nil, fmt.Errorf("lock users of business %s: %w", businessID, err)
	}
	return users, nil
}

// withUserLock does not block inserts of rows that refer to the user.
func (tx *Tx) withUserLock() *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}

// UpdateUser writes columns, including zero values, to the user with id.
func UpdateUser(tx *Tx, id uuid.UUID, columns map[string]any) error {
	if err := tx.Model(&User{}).Where("id = ?", id).Updates(columns).Error; err != nil {
		return fmt.Errorf("update user %s: %w", id, err)
	}
	return nil
}

// DescribeUsers converts users to their API form, with their trusted devices.
func DescribeUsers(db *gorm.DB, users []User, now time.Time) ([]api.User, error) {
	userIDs := make([]uuid.UUID, len(users))
	for index, user := range users {
		userIDs[index] = user.ID
	}
	var devices []device
	if err := db.Where("user_id IN ?", userIDs).Order("id").Find(&devices).Error; err != nil {
		return nil, fmt.Errorf("load trusted devices: %w", err)
	}
	deviceIDs := map[uuid.UUID][]uuid.UUID{}
	for _, trusted := range devices {
		deviceIDs[trusted.UserID] = append(deviceIDs[trusted.UserID], trusted.ID)
	}
	described := make([]api.User, len(users))
	for index, user := range users {
		attempts := user.dropExpired(now)
		described[index] = api.User{
			ID:               user.ID,
			BusinessID:       user.BusinessID,
			Username:         user.Username,
			Role:             user.Role,
			Mobile:           user.Mobile,
			MobileVerified:   user.MobileVerified,
			Joined:           user.HasJoined(),
			PINSet:           user.HasPIN(),
			TrustedDeviceIds: append([]uuid.UUID{}, deviceIDs[user.ID]...),
			FailedLogins:     attempts.FailedLogins,
			LockedUntil:      attempts.LockedUntil,
			Active:           user.Active,
			CreatedAt:        user.CreatedAt,
		}
	}
	return described, nil
}

// DescribeUser returns the current API form of the user with id.
func DescribeUser(db *gorm.DB, id uuid.UUID, now time.Time) (api.User, error) {
	user, err := FindUser(db, id)
	if err != nil {
		return api.User{}, err
	}
	described, err := DescribeUsers(db, []User{user}, now)
	if err != nil {
		return api.User{}, err
	}
	return described[0], nil
}

func takeUser(query *gorm.DB) (User, error) {
	return database.TakeRow[User](query.Where("deleted_at IS NULL"), apperror.NewNotFound("user"))
}

// allowUnknown turns a not_found result into the zero User.
func allowUnknown(user User, err error) (User, error) {
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return User{}, nil
	}
	return user, err
}
