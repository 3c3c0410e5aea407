// Package registration creates a business with its owner and wallet.
package registration

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/business"
	"bohni/server/internal/clock"
	"bohni/server/internal/input"
	"bohni/server/internal/ledger"
)

// RetryWindow is how long a registration whose response was lost can be sent again.
const RetryWindow = time.Hour

// Service registers businesses.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Auth  *auth.Service
	// TriggerVPASubmission requests a run of the job that sends VPAs to the provider.
	TriggerVPASubmission func()
}

// registrationForm is a validated api.RegisterRequest.
type registrationForm struct {
	legalName   string
	displayName string
	vpa         string
	mobile      string
	username    string
	password    string
	device      auth.DeviceIdentity
}

// RegisterBusiness creates the business and returns its owner's session on a trusted device.
func (s *Service) RegisterBusiness(ctx context.Context, request api.RegisterRequest) (api.Session, error) {
	form := input.NewForm()
	details := registrationForm{
		legalName:   form.Read("legalName", request.LegalName, input.RequiredLine(business.MaxLegalNameLength)),
		displayName: form.Read("displayName", request.DisplayName, input.RequiredLine(business.MaxDisplayNameLength)),
		vpa:         form.Read("vpa", request.VPA, input.ParseVPA),
		mobile:      form.Read("mobile", request.Mobile, input.ParseMobile),
		username:    form.Read("username", request.Username, input.ParseNewUsername),
		password:    form.Read("password", request.Password, input.ParseNewPassword),
		device:      s.Auth.ReadDevice(form, request.DeviceID, request.DeviceName),
	}
	if err := form.ToError(); err != nil {
		return api.Session{}, err
	}
	session, err := s.createBusiness(ctx, details)
	if errors.Is(err, auth.ErrUsernameTaken) {
		session, err = s.resumeRegistration(ctx, details)
	}
	if err != nil {
		return api.Session{}, err
	}
	s.TriggerVPASubmission()
	return session, nil
}

func (s *Service) createBusiness(ctx context.Context, details registrationForm) (api.Session, error) {
	passwordHash, err := s.Auth.HashPassword(ctx, details.password)
	if err != nil {
		return api.Session{}, err
	}
	now := s.Clock.Now()
	created := business.Business{
		ID:           uuid.New(),
		LegalName:    details.legalName,
		DisplayName:  details.displayName,
		VPAStatus:    api.VerificationStatusVerifying,
		Mobile:       details.mobile,
		Status:       api.BusinessStatusActive,
		PaymentToken: business.NewPaymentToken(),
		CreatedAt:    now,
	}
	owner := auth.User{
		ID:           uuid.New(),
		BusinessID:   created.ID,
		Username:     details.username,
		Role:         api.RoleOwner,
		Mobile:       details.mobile,
		PasswordHash: &passwordHash,
		Active:       true,
		CreatedAt:    now,
	}
	var session api.Session
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&created).Error; err != nil {
			return fmt.Errorf("create business: %w", err)
		}
		// The username is checked before the VPA, because on a retry the VPA may
		// already be verified for the business that the first request created.
		if err := auth.CreateUser(tx, owner); err != nil {
			return err
		}
		if err := storeDetails(tx, created, details); err != nil {
			return err
		}
		if err := ledger.CreateWallet(tx, created.ID, now); err != nil {
			return err
		}
		session, err = s.Auth.StartSession(tx, owner.ID, details.device)
		return err
	})
	return session, err
}

// resumeRegistration answers a retry as the first request was answered, with any
// details that the user corrected in between. It grants nothing that the lost
// session could not do, and counts a wrong password as sign-in does.
func (s *Service) resumeRegistration(ctx context.Context, details registrationForm) (api.Session, error) {
	db := s.DB.WithContext(ctx)
	existing, err := auth.FindUserByUsername(db, details.username)
	if err == nil {
		err = s.checkResumable(db, existing, details)
	}
	if err != nil {
		return api.Session{}, convertToUsernameTaken(err)
	}
	var session api.Session
	err = s.Auth.CheckCredentials(ctx, details.username, details.password, func(tx *auth.Tx, owner auth.User) error {
		if err := s.checkResumable(tx.DB, owner, details); err != nil {
			return err
		}
		registered, err := business.Lock(tx.DB, owner.BusinessID)
		if err != nil {
			return err
		}
		if err := storeDetails(tx.DB, registered, details); err != nil {
			return err
		}
		if err := auth.UpdateUser(tx, owner.ID, map[string]any{"mobile": details.mobile}); err != nil {
			return err
		}
		session, err = s.Auth.StartSession(tx.DB, owner.ID, details.device)
		return err
	})
	return session, convertToUsernameTaken(err)
}

func (s *Service) checkResumable(db *gorm.DB, user auth.User, details registrationForm) error {
	isTrusted, err := auth.IsDeviceTrusted(db, user.ID, details.device)
	if err != nil {
		return err
	}
	// Only an OTP verifies the mobile, so this excludes a user whose PIN was erased by a recovery.
	isUnused := user.Role == api.RoleOwner && !user.HasPIN() && !user.MobileVerified
	if !isTrusted || !isUnused || s.Clock.Now().Sub(user.CreatedAt) > RetryWindow {
		return auth.ErrUsernameTaken
	}
	return nil
}

func storeDetails(tx *gorm.DB, registered business.Business, details registrationForm) error {
	if err := registered.AssignVPA(tx, details.vpa); err != nil {
		return err
	}
	registered.LegalName, registered.DisplayName, registered.Mobile = details.legalName, details.displayName, details.mobile
	return registered.Update(tx, append([]string{"legal_name", "display_name", "mobile"}, business.VPAColumns...)...)
}

// convertToUsernameTaken hides why the existing user does not match the request.
func convertToUsernameTaken(err error) error {
	if apperror.HasCode(err, api.ErrorCodeNotFound) ||
		apperror.HasCode(err, api.ErrorCodeWrongCredentials) ||
		apperror.HasCode(err, api.ErrorCodeAccountLocked) {
		return auth.ErrUsernameTaken
	}
	return err
}
