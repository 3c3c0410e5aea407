package auth

import (
	"context"

	"bohni/server/api"
	"bohni/server/internal/input"
	"bohni/server/internal/otp"
)

// StartRecovery sends the OTP that begins the reset of a forgotten password. An
// unknown username gets the same answer and no message.
func (s *Service) StartRecovery(ctx context.Context, request api.StartRecoveryRequest) (api.SignInStep, error) {
	form := input.NewForm()
	username := form.Read("username", request.Username, input.ParseUsername)
	identity := s.ReadDevice(form, request.DeviceID, request.DeviceName)
	if err := form.ToError(); err != nil {
		return api.SignInStep{}, err
	}
	db := s.db.WithContext(ctx)
	subject, err := s.findSubject(db, username)
	if err != nil {
		return api.SignInStep{}, err
	}
	token, err := s.CreateStep(db, subject.ID, stepRecoveryOTP, identity)
	if err != nil {
		return api.SignInStep{}, err
	}
	return s.StartOTPStep(ctx, token)
}

// VerifyRecoveryOTP exchanges the first step of a recovery for the PIN step. It
// refuses a user whose PIN cannot serve as the second factor.
func (s *Service) VerifyRecoveryOTP(ctx context.Context, request api.RecoveryOTPRequest) (api.SignInStep, error) {
	code, err := input.ReadField("otp", request.OTP, input.ParseOTP)
	if err != nil {
		return api.SignInStep{}, err
	}
	next := api.SignInStep{NextStep: api.SignInStepNextStepPIN}
	err = s.UseStep(ctx, request.StepToken, stepRecoveryOTP, func(tx *Tx, user User, identity DeviceIdentity) (err error) {
		if err := s.VerifyUserOTP(tx, user, otp.PurposeRecovery, code); err != nil {
			return err
		}
		if !user.canSignIn() {
			return errStepExpired
		}
		if err := user.checkPINUsable(); err != nil {
			return err
		}
		next.StepToken, err = s.CreateStep(tx.DB, user.ID, stepRecoveryPIN, identity)
		return err
	})
	return next, err
}

// CompleteRecovery checks the PIN, stores the new password and leaves the user
// with one session, on one trusted device.
func (s *Service) CompleteRecovery(ctx context.Context, request api.CompleteRecoveryRequest) (api.Session, error) {
	form := input.NewForm()
	pin := form.Read("pin", request.PIN, input.ParsePIN)
	password := form.Read("newPassword", request.NewPassword, input.ParseNewPassword)
	if err := form.ToError(); err != nil {
		return api.Session{}, err
	}
	hash, err := s.HashPassword(ctx, password)
	if err != nil {
		return api.Session{}, err
	}
	var started api.Session
	err = s.UseStep(ctx, request.StepToken, stepRecoveryPIN, func(tx *Tx, user User, identity DeviceIdentity) (err error) {
		if err := s.checkPIN(tx, user, "pin", pin); err != nil {
			return err
		}
		if err := RevokeAccess(tx, user); err != nil {
			return err
		}
		if err := storePassword(tx, user, hash); err != nil {
			return err
		}
		started, err = s.StartSession(tx.DB, user.ID, identity)
		return err
	})
	return started, err
}
