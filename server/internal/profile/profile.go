// Package profile reads and changes the signed-in user's and business's details.
package profile

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/business"
	"bohni/server/internal/clock"
	"bohni/server/internal/input"
	"bohni/server/internal/live"
	"bohni/server/internal/notice"
	"bohni/server/internal/otp"
)

// Service manages profiles.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Auth      *auth.Service
	OTPs      *otp.Service
	Notices   *notice.Service
	Publisher *live.Publisher
	PublicURL string
	// TriggerVPASubmission requests a run of the job that sends VPAs to the provider.
	TriggerVPASubmission func()
}

// GetMe returns the caller and their business.
func (s *Service) GetMe(ctx context.Context, principal auth.Principal) (api.Me, error) {
	db := s.DB.WithContext(ctx)
	user, err := auth.DescribeUser(db, principal.UserID, s.Clock.Now())
	if err != nil {
		return api.Me{}, err
	}
	current, err := business.Find(db, principal.BusinessID)
	if err != nil {
		return api.Me{}, err
	}
	return api.Me{User: user, Business: current.ToAPI(s.PublicURL)}, nil
}

// ChangeDisplayName sets the name that payers see.
func (s *Service) ChangeDisplayName(ctx context.Context, principal auth.Principal, rawName string) (api.Business, error) {
	name, err := input.ReadField("displayName", rawName, input.RequiredLine(business.MaxDisplayNameLength))
	if err != nil {
		return api.Business{}, err
	}
	return s.changeBusiness(ctx, principal, func(tx *gorm.DB, current *business.Business) error {
		current.DisplayName = name
		return current.Update(tx, "display_name")
	})
}

// ChangeVPA sets the VPA and has the provider verify it. Sending a VPA whose
// verification failed asks the provider again.
func (s *Service) ChangeVPA(ctx context.Context, principal auth.Principal, request api.ChangeVPARequest) (api.Business, error) {
	form := input.NewForm()
	vpa := form.Read("vpa", request.VPA, input.ParseVPA)
	pin := form.Read("pin", request.PIN, input.ParsePIN)
	if err := form.ToError(); err != nil {
		return api.Business{}, err
	}
	if err := s.Auth.ConfirmPIN(ctx, principal, "pin", pin); err != nil {
		return api.Business{}, err
	}
	changed, err := s.changeBusiness(ctx, principal, func(tx *gorm.DB, current *business.Business) error {
		if vpa == current.VPA && current.VPAStatus != api.VerificationStatusFailed {
			return apperror.NewFieldError("vpa", api.FieldErrorCodeUnchanged)
		}
		if err := current.AssignVPA(tx, vpa); err != nil {
			return err
		}
		if err := current.Update(tx, business.VPAColumns...); err != nil {
			return err
		}
		return s.Notices.QueueNotice(tx, current.Mobile, fmt.Sprintf("The UPI ID of your Bohni account was changed to %s.", vpa))
	})
	if err != nil {
		return api.Business{}, err
	}
	s.TriggerVPASubmission()
	s.Notices.TriggerDelivery()
	return changed, nil
}

// changeBusiness applies change to the caller's locked business and publishes the result.
func (s *Service) changeBusiness(ctx context.Context, principal auth.Principal, change func(tx *gorm.DB, current *business.Business) error) (api.Business, error) {
	var current business.Business
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if current, err = business.Lock(tx, principal.BusinessID); err != nil {
			return err
		}
		return change(tx, &current)
	})
	if err != nil {
		return api.Business{}, err
	}
	s.Publisher.Publish(current.NewUpdatedEvent(s.PublicURL))
	return current.ToAPI(s.PublicURL), nil
}
