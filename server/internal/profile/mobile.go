package profile

import (
	"context"
	"fmt"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/business"
	"bohni/server/internal/input"
	"bohni/server/internal/live"
	"bohni/server/internal/notice"
	"bohni/server/internal/otp"
)

// StartMobileVerification sends a code to the caller's current mobile number.
func (s *Service) StartMobileVerification(ctx context.Context, principal auth.Principal) (api.OTPDelivery, error) {
	user, err := auth.FindUser(s.DB.WithContext(ctx), principal.UserID)
	if err != nil {
		return api.OTPDelivery{}, err
	}
	return s.OTPs.SendCode(ctx, otp.Request{SubjectID: user.ID, Purpose: otp.PurposeMobileVerification, Mobile: user.Mobile, AllowReuse: true})
}

// ConfirmMobileVerification marks the caller's mobile number as verified.
func (s *Service) ConfirmMobileVerification(ctx context.Context, principal auth.Principal, rawCode string) (api.Me, error) {
	return s.confirmCode(ctx, principal, rawCode, func(tx *auth.Tx, user auth.User, code string) error {
		return s.Auth.VerifyUserOTP(tx, user, otp.PurposeMobileVerification, code)
	})
}

// StartMobileChange checks the password and the PIN, and sends a code to the new number.
func (s *Service) StartMobileChange(ctx context.Context, principal auth.Principal, request api.MobileChangeRequest) (api.OTPDelivery, error) {
	user, err := auth.FindUser(s.DB.WithContext(ctx), principal.UserID)
	if err != nil {
		return api.OTPDelivery{}, err
	}
	form := input.NewForm()
	mobile := form.Read("mobile", request.Mobile, input.ParseMobile)
	password := form.Read("password", request.Password, input.ParsePassword)
	pin := form.Read("pin", request.PIN, input.ParsePIN)
	if mobile == user.Mobile {
		form.Add("mobile", api.FieldErrorCodeUnchanged)
	}
	if err := form.ToError(); err != nil {
		return api.OTPDelivery{}, err
	}
	if err := s.Auth.ConfirmPassword(ctx, principal, "password", password); err != nil {
		return api.OTPDelivery{}, err
	}
	if err := s.Auth.ConfirmPIN(ctx, principal, "pin", pin); err != nil {
		return api.OTPDelivery{}, err
	}
	return s.OTPs.SendCode(ctx, otp.Request{SubjectID: user.ID, Purpose: otp.PurposeMobileChange, Mobile: mobile, AllowReuse: true})
}

// ConfirmMobileChange switches to the number that received the code.
func (s *Service) ConfirmMobileChange(ctx context.Context, principal auth.Principal, rawCode string) (api.Me, error) {
	me, err := s.confirmCode(ctx, principal, rawCode, func(tx *auth.Tx, user auth.User, code string) error {
		mobile, err := s.OTPs.VerifyCode(tx.DB, user.ID, otp.PurposeMobileChange, code)
		if err != nil {
			return err
		}
		return ReplaceMobile(tx, s.Notices, user, mobile, true)
	})
	if err != nil {
		return api.Me{}, err
	}
	s.Notices.TriggerDelivery()
	if principal.IsOwner() {
		s.Publisher.Publish(live.Event{BusinessID: principal.BusinessID, Type: live.BusinessUpdated, Data: me.Business})
	}
	return me, nil
}

// ReplaceMobile changes the number of the locked user, and of the business if
// they own it. It voids the codes sent so far and tells the previous number.
func ReplaceMobile(tx *auth.Tx, notices *notice.Service, user auth.User, mobile string, isVerified bool) error {
	if err := auth.UpdateUser(tx, user.ID, map[string]any{"mobile": mobile, "mobile_verified": isVerified}); err != nil {
		return err
	}
	if user.Role == api.RoleOwner {
		owned := business.Business{ID: user.BusinessID, Mobile: mobile}
		if err := owned.Update(tx.DB, "mobile"); err != nil {
			return err
		}
	}
	if err := auth.CancelFlows(tx, user.ID); err != nil {
		return err
	}
	change := fmt.Sprintf("The mobile number of your Bohni account was changed to one ending in %s.", otp.GetLastDigits(mobile))
	return notices.QueueNotice(tx.DB, user.Mobile, change)
}

// confirmCode runs verify with the caller locked and returns the updated profile.
func (s *Service) confirmCode(ctx context.Context, principal auth.Principal, rawCode string, verify func(tx *auth.Tx, user auth.User, code string) error) (api.Me, error) {
	code, err := input.ReadField("otp", rawCode, input.ParseOTP)
	if err != nil {
		return api.Me{}, err
	}
	err = s.Auth.RunTransaction(ctx, func(tx *auth.Tx) error {
		user, err := auth.LockCaller(tx, principal)
		if err != nil {
			return err
		}
		return verify(tx, user, code)
	})
	if err != nil {
		return api.Me{}, err
	}
	return s.GetMe(ctx, principal)
}
