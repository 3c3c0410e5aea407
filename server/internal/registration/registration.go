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

// Options holds the dependencies of a Service.
type Options struct {
	DB    *gorm.DB
	Clock clock.Clock
	Auth  *auth.Service
	// TriggerVPASubmission requests a run of the job that sends VPAs to the provider.
	TriggerVPASubmission func()
}

// Service registers businesses.
type Service struct {
	options Options
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{options: options}
}

// application is a validated api.RegisterRequest.
type application struct {
	legalName   string
	displayName string
	vpa         string
	mobile      string
	username    string
	password    string
	device      auth.DeviceIdentity
}

// Register creates the business and returns its owner's session on a trusted device.
func (s *Service) Register(ctx context.Context, request api.RegisterRequest) (api.Session, error) {
	form := input.NewForm()
	applied := application{
		legalName:   form.Read("legalName", request.LegalName, input.RequiredLine(business.MaxLegalNameLength)),
		displayName: form.Read("displayName", request.DisplayName, input.RequiredLine(business.MaxDisplayNameLength)),
		vpa:         form.Read("vpa", request.VPA, input.ParseVPA),
		mobile:      form.Read("mobile", request.Mobile, input.ParseMobile),
		username:    form.Read("username", request.Username, input.ParseNewUsername),
		password:    form.Read("password", request.Password, input.ParseNewPassword),
		device:      s.options.Auth.ReadDevice(form, request.DeviceID, request.DeviceName),
	}
	if err := form.ToError(); err != nil {
		return api.Session{}, err
	}
	session, err := s.createBusiness(ctx, applied)
	if errors.Is(err, auth.ErrUsernameTaken) {
		session, err = s.resumeRegistration(ctx, applied)
	}
	if err != nil {
		return api.Session{}, err
	}
	s.options.TriggerVPASubmission()
	return session, nil
}

func (s *Service) createBusiness(ctx context.Context, applied application) (api.Session, error) {
	passwordHash, err := s.options.Auth.HashPassword(ctx, applied.password)
	if err != nil {
		return api.Session{}, err
	}
	now := s.options.Clock.Now()
	created := business.Business{
		ID:           uuid.New(),
		LegalName:    applied.legalName,
		DisplayName:  applied.displayName,
		VPAStatus:    api.VerificationStatusVerifying,
		Mobile:       applied.mobile,
		Status:       api.BusinessStatusActive,
		PaymentToken: business.NewPaymentToken(),
		CreatedAt:    now,
	}
	owner := auth.User{
		ID:           uuid.New(),
		BusinessID:   created.ID,
		Username:     applied.username,
		Role:         api.RoleOwner,
		Mobile:       applied.mobile,
		PasswordHash: &passwordHash,
		Active:       true,
		CreatedAt:    now,
	}
	var session api.Session
	err = s.options.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&created).Error; err != nil {
			return fmt.Errorf("create business: %w", err)
		}
		// The username is checked before the VPA, because on a retry the VPA may
		// already be verified for the business that the first request created.
		if err := auth.CreateUser(tx, owner); err != nil {
			return err
		}
		if err := storeDetails(tx, created, applied); err != nil {
			return err
		}
		if err := ledger.CreateWallet(tx, created.ID, now); err != nil {
			return err
		}
		session, err = s.options.Auth.StartSession(tx, owner.ID, applied.device)
		return err
	})
	return session, err
}

// resumeRegistration answers a retry as the first request was answered, with any
// details that the user corrected in between. It grants nothing that the lost
// session could not do, and counts a wrong password as sign-in does.
func (s *Service) resumeRegistration(ctx context.Context, applied application) (api.Session, error) {
	db := s.options.DB.WithContext(ctx)
	existing, err := auth.FindUserByUsername(db, applied.username)
	if err == nil {
		err = s.checkResumable(db, existing, applied)
	}
	if err != nil {
		return api.Session{}, convertToUsernameTaken(err)
	}
	var session api.Session
	err = s.options.Auth.CheckCredentials(ctx, applied.username, applied.password, func(tx *auth.Tx, owner auth.User) error {
		if err := s.checkResumable(tx.DB, owner, applied); err != nil {
			return err
		}
		registered, err := business.Lock(tx.DB, owner.BusinessID)
		if err != nil {
			return err
		}
		if err := storeDetails(tx.DB, registered, applied); err != nil {
			return err
		}
		if err := auth.UpdateUser(tx, owner.ID, map[string]any{"mobile": applied.mobile}); err != nil {
			return err
		}
		session, err = s.options.Auth.StartSession(tx.DB, owner.ID, applied.device)
		return err
	})
	return session, convertToUsernameTaken(err)
}

func (s *Service) checkResumable(db *gorm.DB, user auth.User, applied application) error {
	isTrusted, err := auth.IsDeviceTrusted(db, user.ID, applied.device)
	if err != nil {
		return err
	}
	// Only an OTP verifies the mobile, so this excludes a user whose PIN was erased by a recovery.
	isUnused := user.Role == api.RoleOwner && !user.HasPIN() && !user.MobileVerified
	if !isTrusted || !isUnused || s.options.Clock.Now().Sub(user.CreatedAt) > RetryWindow {
		return auth.ErrUsernameTaken
	}
	return nil
}

func storeDetails(tx *gorm.DB, registered business.Business, applied application) error {
	if err := registered.AssignVPA(tx, applied.vpa); err != nil {
		return err
	}
	registered.LegalName, registered.DisplayName, registered.Mobile = applied.legalName, applied.displayName, applied.mobile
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
