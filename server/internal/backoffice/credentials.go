package backoffice

import (
	"context"
	"fmt"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/audit"
	"bohni/server/internal/auth"
	"bohni/server/internal/input"
	"bohni/server/internal/notice"
	"bohni/server/internal/otp"
	"bohni/server/internal/profile"
)

var errUserDeactivated = apperror.New(api.ErrorCodeRequestConflict, "the user is deactivated; the owner must reactivate them first")

// CredentialResetter restores access for a user who has lost both recovery factors.
type CredentialResetter struct {
	auth    *auth.Service
	otps    *otp.Service
	notices *notice.Service
}

// NewCredentialResetter returns a CredentialResetter.
func NewCredentialResetter(authService *auth.Service, otps *otp.Service, notices *notice.Service) *CredentialResetter {
	return &CredentialResetter{auth: authService, otps: otps, notices: notices}
}

// CredentialReset is the operator's unvalidated input.
type CredentialReset struct {
	Username string
	// Mobile replaces the user's number unless it is empty.
	Mobile string
	Reason string
}

// ResetCredentials erases the user's password, PIN, sessions and devices, and sends an
// invitation code with which they set new ones. The operator never learns a
// credential. It returns the user as changed.
func (r *CredentialResetter) ResetCredentials(ctx context.Context, request CredentialReset) (auth.User, error) {
	form := input.NewForm()
	request.Username = form.Read("username", request.Username, input.ParseUsername)
	request.Reason = form.Read("reason", request.Reason, parseReason)
	if request.Mobile != "" {
		request.Mobile = form.Read("mobile", request.Mobile, input.ParseMobile)
	}
	if err := form.ToError(); err != nil {
		return auth.User{}, err
	}
	var user auth.User
	err := r.auth.RunTransaction(ctx, func(tx *auth.Tx) (err error) {
		user, err = r.eraseCredentials(tx, request)
		return err
	})
	if err != nil {
		return auth.User{}, err
	}
	if _, err := r.otps.SendCode(ctx, auth.NewInvitation(user)); err != nil {
		return auth.User{}, fmt.Errorf("the credentials are erased but no code was sent, so run the command again: %w", err)
	}
	return user, nil
}

func (r *CredentialResetter) eraseCredentials(tx *auth.Tx, request CredentialReset) (auth.User, error) {
	user, err := auth.LockUserByUsername(tx, request.Username)
	if err != nil {
		return auth.User{}, err
	}
	if !user.Active {
		return auth.User{}, errUserDeactivated
	}
	if err := auth.EraseCredentials(tx, user); err != nil {
		return auth.User{}, err
	}
	isMobileChanged := request.Mobile != "" && request.Mobile != user.Mobile
	if isMobileChanged {
		if err := profile.ReplaceMobile(tx, r.notices, user, request.Mobile, false); err != nil {
			return auth.User{}, err
		}
	}
	err = audit.Record(tx.DB, audit.Entry{
		Action:  "user reset-credentials",
		Subject: user.ID.String(),
		Details: map[string]any{"reason": request.Reason, "mobileChanged": isMobileChanged},
	})
	if err != nil {
		return auth.User{}, err
	}
	return auth.FindUser(tx.DB, user.ID)
}
