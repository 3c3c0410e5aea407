package auth

import (
	"context"

	"bohni/server/api"
	"bohni/server/internal/input"
	"bohni/server/internal/otp"
)

// StartSignIn checks the password and returns the second step: the PIN on a
// trusted device, otherwise an OTP, which it sends.
func (s *Service) StartSignIn(ctx context.Context, request api.LoginRequest) (api.SignInStep, error) {
	form := input.NewForm()
	username := form.Read("username", request.Username, input.ParseUsername)
	password := form.Read("password", request.Password, input.ParsePassword)
	identity := s.ReadDevice(form, request.DeviceID, request.DeviceName)
	if err := form.ToError(); err != nil {
		return api.SignInStep{}, err
	}

	var token string
	var canUsePIN bool
	err := s.CheckCredentials(ctx, username, password, func(tx *Tx, user User) error {
		isTrusted, err := IsDeviceTrusted(tx.DB, user.ID, identity)
		if err != nil {
			return err
		}
		canUsePIN = isTrusted && user.checkPINUsable() == nil
		token, err = s.CreateStep(tx.DB, user.ID, stepSignIn, identity)
		return err
	})
	if err != nil {
		return api.SignInStep{}, err
	}
	if canUsePIN {
		return api.SignInStep{StepToken: token, NextStep: api.SignInStepNextStepPIN}, nil
	}
	return s.StartOTPStep(ctx, token)
}

// FinishSignInWithPIN starts a session on a trusted device.
func (s *Service) FinishSignInWithPIN(ctx context.Context, request api.VerifyPINRequest) (api.Session, error) {
	pin, err := input.ReadField("pin", request.PIN, input.ParsePIN)
	if err != nil {
		return api.Session{}, err
	}
	var started api.Session
	err = s.UseStep(ctx, request.StepToken, stepSignIn, func(tx *Tx, user User, identity DeviceIdentity) error {
		isTrusted, err := IsDeviceTrusted(tx.DB, user.ID, identity)
		if err != nil {
			return err
		}
		if !isTrusted {
			return errStepExpired
		}
		if err := s.checkPIN(tx, user, "pin", pin); err != nil {
			return err
		}
		started, err = s.StartSession(tx.DB, user.ID, identity)
		return err
	})
	return started, err
}

// FinishSignInWithOTP starts a session, trusts the device and resets the count
// of wrong PINs. With ResetPIN it also recovers a forgotten PIN.
func (s *Service) FinishSignInWithOTP(ctx context.Context, request api.VerifyOTPRequest) (api.Session, error) {
	code, err := input.ReadField("otp", request.OTP, input.ParseOTP)
	if err != nil {
		return api.Session{}, err
	}
	var started api.Session
	err = s.UseStep(ctx, request.StepToken, stepSignIn, func(tx *Tx, user User, identity DeviceIdentity) (err error) {
		if err := s.VerifyUserOTP(tx, user, otp.PurposeSignIn, code); err != nil {
			return err
		}
		columns := map[string]any{"failed_pins": 0}
		if request.ResetPIN != nil && *request.ResetPIN {
			columns["pin_hash"] = nil
			if err := RevokeAccess(tx, user); err != nil {
				return err
			}
		}
		if err := UpdateUser(tx, user.ID, columns); err != nil {
			return err
		}
		started, err = s.StartSession(tx.DB, user.ID, identity)
		return err
	})
	return started, err
}
