package auth

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/database"
	"bohni/server/internal/otp"
)

// StepLifetime is the time allowed for the next factor of a flow.
const StepLifetime = 15 * time.Minute

// StepKind names a flow and the factors that it has passed.
type StepKind string

// The steps of each flow.
const (
	stepSignIn      StepKind = "sign_in"
	stepRecoveryOTP StepKind = "recovery_otp"
	stepRecoveryPIN StepKind = "recovery_pin"
	// StepDeletionOTP has passed the password.
	StepDeletionOTP StepKind = "deletion_otp"
	// StepDeletionConfirmation has passed the password and the OTP.
	StepDeletionConfirmation StepKind = "deletion_confirmation"
)

var (
	otpPurposes = map[StepKind]otp.Purpose{
		stepSignIn:      otp.PurposeSignIn,
		stepRecoveryOTP: otp.PurposeRecovery,
		StepDeletionOTP: otp.PurposeDeletion,
	}
	errStepExpired = apperror.New(api.ErrorCodeStepExpired, "stepToken is invalid, used or expired")
)

// step is a row of auth_steps.
type step struct {
	ID           uuid.UUID
	SubjectID    uuid.UUID
	Kind         StepKind
	Device       DeviceIdentity `gorm:"embedded;embeddedPrefix:device_"`
	OTPRequested bool           `gorm:"column:otp_requested"`
	ExpiresAt    time.Time
}

func (step) TableName() string {
	return "auth_steps"
}

// CreateStep returns the token of a new step.
func (s *Service) CreateStep(db *gorm.DB, subjectID uuid.UUID, kind StepKind, identity DeviceIdentity) (string, error) {
	created := step{ID: uuid.New(), SubjectID: subjectID, Kind: kind, Device: identity, ExpiresAt: s.clock.Now().Add(StepLifetime)}
	if err := db.Create(&created).Error; err != nil {
		return "", fmt.Errorf("create %s step: %w", kind, err)
	}
	return s.signToken(stepAudience, created.ID)
}

// FindStepUser returns the user of an unexpired step of kind, without using the step.
func (s *Service) FindStepUser(db *gorm.DB, token string, kind StepKind) (User, error) {
	found, err := s.findStep(db, token, kind)
	if err != nil {
		return User{}, err
	}
	return FindUser(db, found.SubjectID)
}

// UseStep runs work with the step's user locked, and deletes the step if work
// succeeds, so that a token works once. For an unknown username, user has only an ID.
func (s *Service) UseStep(ctx context.Context, token string, kind StepKind, work func(tx *Tx, user User, identity DeviceIdentity) error) error {
	return s.RunTransaction(ctx, func(tx *Tx) error {
		unlocked, err := s.findStep(tx.DB, token, kind)
		if err != nil {
			return err
		}
		user, err := allowUnknown(LockUser(tx, unlocked.SubjectID))
		if err != nil {
			return err
		}
		user.ID = unlocked.SubjectID
		// The request that held the lock may have used or cancelled the step.
		current, err := s.findStep(tx.DB, token, kind)
		if err != nil {
			return err
		}
		if err := work(tx, user, current.Device); err != nil {
			return err
		}
		return tx.Delete(&current).Error
	})
}

// SendStepOTP sends a code for a step that accepts one. A step's first request
// continues with the current code if the limits forbid a new one; a repeated
// request is refused with the time at which it can succeed.
func (s *Service) SendStepOTP(ctx context.Context, token string) (api.OTPDelivery, error) {
	db := s.db.WithContext(ctx)
	current, err := s.findStep(db, token, slices.Collect(maps.Keys(otpPurposes))...)
	if err != nil {
		return api.OTPDelivery{}, err
	}
	user, err := allowUnknown(FindUser(db, current.SubjectID))
	if err != nil {
		return api.OTPDelivery{}, err
	}
	delivery, err := s.otps.SendCode(ctx, otp.Request{
		SubjectID:  current.SubjectID,
		Purpose:    otpPurposes[current.Kind],
		Mobile:     user.Mobile,
		AllowReuse: !current.OTPRequested,
	})
	if err != nil {
		return api.OTPDelivery{}, err
	}
	if err := db.Model(&current).Update("otp_requested", true).Error; err != nil {
		return api.OTPDelivery{}, fmt.Errorf("record otp request of step: %w", err)
	}
	return delivery, nil
}

// StartOTPStep sends the first code of the step with token and describes the step.
func (s *Service) StartOTPStep(ctx context.Context, token string) (api.SignInStep, error) {
	delivery, err := s.SendStepOTP(ctx, token)
	if err != nil {
		return api.SignInStep{}, err
	}
	return api.SignInStep{StepToken: token, NextStep: api.SignInStepNextStepOTP, OTPDelivery: &delivery}, nil
}

// VerifyUserOTP consumes a code that was sent to the locked user's current
// mobile number, which is thereby verified.
func (s *Service) VerifyUserOTP(tx *Tx, user User, purpose otp.Purpose, code string) error {
	mobile, err := s.otps.VerifyCode(tx.DB, user.ID, purpose, code)
	if err != nil {
		return err
	}
	if mobile != user.Mobile {
		return otp.ErrWrongCode
	}
	return UpdateUser(tx, user.ID, map[string]any{"mobile_verified": true})
}

func (s *Service) findStep(db *gorm.DB, token string, kinds ...StepKind) (step, error) {
	id, isValid := s.parseToken(stepAudience, token)
	if !isValid {
		return step{}, errStepExpired
	}
	return database.TakeRow[step](db.Where("id = ? AND kind IN ? AND expires_at > ?", id, kinds, s.clock.Now()), errStepExpired)
}
