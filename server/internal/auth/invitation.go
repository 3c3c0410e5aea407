package auth

import (
	"context"

	"bohni/server/api"
	"bohni/server/internal/input"
	"bohni/server/internal/otp"
)

// NewInvitation describes the code with which user, who has no password, sets one.
func NewInvitation(user User) otp.Request {
	return otp.Request{SubjectID: user.ID, Purpose: otp.PurposeInvitation, Mobile: user.Mobile, Username: user.Username}
}

// AcceptInvitation stores an invited user's first password and starts a session.
func (s *Service) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequest) (api.Session, error) {
	form := input.NewForm()
	username := form.Read("username", request.Username, input.ParseUsername)
	code := form.Read("otp", request.OTP, input.ParseOTP)
	password := form.Read("password", request.Password, input.ParseNewPassword)
	identity := s.ReadDevice(form, request.DeviceID, request.DeviceName)
	if err := form.ToError(); err != nil {
		return api.Session{}, err
	}
	hash, err := s.HashPassword(ctx, password)
	if err != nil {
		return api.Session{}, err
	}
	var started api.Session
	err = s.RunTransaction(ctx, func(tx *Tx) error {
		user, err := allowUnknown(LockUserByUsername(tx, username))
		if err != nil {
			return err
		}
		if !user.Active || user.HasJoined() {
			return otp.ErrWrongCode
		}
		if err := s.VerifyUserOTP(tx, user, otp.PurposeInvitation, code); err != nil {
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
