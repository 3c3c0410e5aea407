// Package deletion closes accounts from the web page, and purges their records
// once the legal retention period has passed.
//
// The page calls StartDeletion, VerifyOTP and ConfirmDeletion in that order;
// each returns the token that the next one takes.
package deletion

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/business"
	"bohni/server/internal/clock"
	"bohni/server/internal/input"
	"bohni/server/internal/ledger"
	"bohni/server/internal/notice"
	"bohni/server/internal/otp"
)

// Service deletes accounts and purges expired records.
type Service struct {
	DB             *gorm.DB
	Clock          clock.Clock
	Auth           *auth.Service
	Notices        *notice.Service
	RetentionYears int
}

// Summary describes what a deletion affects.
type Summary struct {
	Username    string
	DisplayName string
	// IsOwner means that the business and its staff are deleted, not one login.
	IsOwner        bool
	RetentionYears int
	// The remaining fields are zero for a cashier.
	StaffCount int64
	// AvailablePaise can still be withdrawn; HeldPaise is in open withdrawals,
	// which complete after the deletion.
	AvailablePaise int64
	HeldPaise      int64
}

// StartDeletion checks the password under the sign-in lockout and sends an OTP.
func (s *Service) StartDeletion(ctx context.Context, rawUsername, rawPassword string) (api.SignInStep, error) {
	form := input.NewForm()
	username := form.Read("username", rawUsername, input.ParseUsername)
	password := form.Read("password", rawPassword, input.ParsePassword)
	if err := form.ToError(); err != nil {
		return api.SignInStep{}, err
	}
	var stepToken string
	err := s.Auth.CheckCredentials(ctx, username, password, func(tx *auth.Tx, user auth.User) (err error) {
		stepToken, err = s.Auth.CreateStep(tx.DB, user.ID, auth.StepDeletionOTP, auth.DeviceIdentity{})
		return err
	})
	if err != nil {
		return api.SignInStep{}, err
	}
	return s.Auth.StartOTPStep(ctx, stepToken)
}

// ResendOTP sends a new code for the step that StartDeletion returned.
func (s *Service) ResendOTP(ctx context.Context, stepToken string) (api.OTPDelivery, error) {
	return s.Auth.SendStepOTP(ctx, stepToken)
}

// VerifyOTP exchanges the step token for the token that GetSummary and ConfirmDeletion take.
func (s *Service) VerifyOTP(ctx context.Context, stepToken, rawCode string) (confirmationToken string, err error) {
	code, err := input.ReadField("otp", rawCode, input.ParseOTP)
	if err != nil {
		return "", err
	}
	err = s.Auth.UseStep(ctx, stepToken, auth.StepDeletionOTP, func(tx *auth.Tx, user auth.User, identity auth.DeviceIdentity) (err error) {
		if err := s.Auth.VerifyUserOTP(tx, user, otp.PurposeDeletion, code); err != nil {
			return err
		}
		confirmationToken, err = s.Auth.CreateStep(tx.DB, user.ID, auth.StepDeletionConfirmation, identity)
		return err
	})
	return confirmationToken, err
}

// GetSummary describes the deletion that confirmationToken would confirm.
func (s *Service) GetSummary(ctx context.Context, confirmationToken string) (Summary, error) {
	db := s.DB.WithContext(ctx)
	user, err := s.Auth.FindStepUser(db, confirmationToken, auth.StepDeletionConfirmation)
	if err != nil {
		return Summary{}, err
	}
	return s.buildSummary(db, user)
}

// ConfirmDeletion deletes the account. A remaining balance does not prevent it.
func (s *Service) ConfirmDeletion(ctx context.Context, confirmationToken string) (Summary, error) {
	var summary Summary
	err := s.Auth.UseStep(ctx, confirmationToken, auth.StepDeletionConfirmation, func(tx *auth.Tx, user auth.User, _ auth.DeviceIdentity) (err error) {
		if summary, err = s.buildSummary(tx.DB, user); err != nil {
			return err
		}
		if err := s.Notices.QueueNotice(tx.DB, user.Mobile, fmt.Sprintf("Your Bohni account %s was deleted.", user.Username)); err != nil {
			return err
		}
		if summary.IsOwner {
			return deleteBusiness(tx, user, s.Clock.Now())
		}
		return deleteUser(tx, user, s.Clock.Now())
	})
	if err != nil {
		return Summary{}, err
	}
	s.Notices.TriggerDelivery()
	return summary, nil
}

func (s *Service) buildSummary(db *gorm.DB, user auth.User) (Summary, error) {
	affected, err := business.Find(db, user.BusinessID)
	if err != nil {
		return Summary{}, err
	}
	summary := Summary{
		Username:       user.Username,
		DisplayName:    affected.DisplayName,
		IsOwner:        user.Role == api.RoleOwner,
		RetentionYears: s.RetentionYears,
	}
	if !summary.IsOwner {
		return summary, nil
	}
	var wallet ledger.Wallet
	if err := db.Where("business_id = ?", affected.ID).Take(&wallet).Error; err != nil {
		return Summary{}, fmt.Errorf("load wallet of business %s: %w", affected.ID, err)
	}
	summary.AvailablePaise, summary.HeldPaise = wallet.GetAvailablePaise(), wallet.HeldPaise
	err = db.Model(&auth.User{}).Where("business_id = ? AND id <> ? AND deleted_at IS NULL", affected.ID, user.ID).Count(&summary.StaffCount).Error
	if err != nil {
		return Summary{}, fmt.Errorf("count staff of business %s: %w", affected.ID, err)
	}
	return summary, nil
}

func deleteBusiness(tx *auth.Tx, owner auth.User, now time.Time) error {
	users, err := auth.LockBusinessUsers(tx, owner.BusinessID)
	if err != nil {
		return err
	}
	for _, user := range users {
		if err := deleteUser(tx, user, now); err != nil {
			return err
		}
	}
	closed := business.Business{ID: owner.BusinessID, DeletedAt: &now}
	return closed.Update(tx.DB, "deleted_at")
}

func deleteUser(tx *auth.Tx, user auth.User, now time.Time) error {
	if err := auth.EraseCredentials(tx, user); err != nil {
		return err
	}
	return auth.UpdateUser(tx, user.ID, map[string]any{"active": false, "deleted_at": now})
}
