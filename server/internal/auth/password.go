package auth

import (
	"context"
	"fmt"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/input"
)

var errWrongPassword = apperror.New(api.ErrorCodeWrongPassword, "password is wrong")

// ConfirmPassword verifies the caller's normalized password, which the request
// carries in field. The last allowed wrong attempt ends the session and the
// device's trust, so the next sign-in needs the OTP.
func (s *Service) ConfirmPassword(ctx context.Context, principal Principal, field, password string) error {
	candidate, err := allowUnknown(FindUser(s.db.WithContext(ctx), principal.UserID))
	if err != nil {
		return err
	}
	matchedHash, err := s.passwords.comparePassword(ctx, candidate.PasswordHash, password)
	if err != nil {
		return err
	}
	return s.RunTransaction(ctx, func(tx *Tx) error {
		user, current, err := lockSession(tx, principal)
		if err != nil {
			return err
		}
		if user.HasJoined() && matchedHash == *user.PasswordHash {
			return setFailedPasswords(tx, current, 0)
		}
		failedCount := current.FailedPasswords + 1
		if failedCount >= MaxPasswordAttempts {
			if err := deleteDevice(tx, user, current.DeviceID); err != nil {
				return err
			}
			return errSessionEnded.WithAttemptsLeft(0)
		}
		if err := setFailedPasswords(tx, current, failedCount); err != nil {
			return err
		}
		return errWrongPassword.WithField(field, api.FieldErrorCodeWrongPassword).WithAttemptsLeft(MaxPasswordAttempts - failedCount)
	})
}

// ChangePassword replaces the caller's password and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, principal Principal, request api.ChangePasswordRequest) error {
	form := input.NewForm()
	currentPassword := form.Read("currentPassword", request.CurrentPassword, input.ParsePassword)
	newPassword := form.Read("newPassword", request.NewPassword, input.ParseNewPassword)
	if newPassword == currentPassword {
		form.Add("newPassword", api.FieldErrorCodeUnchanged)
	}
	if err := form.ToError(); err != nil {
		return err
	}
	if err := s.ConfirmPassword(ctx, principal, "currentPassword", currentPassword); err != nil {
		return err
	}
	hash, err := s.HashPassword(ctx, newPassword)
	if err != nil {
		return err
	}
	return s.RunTransaction(ctx, func(tx *Tx) error {
		user, err := LockCaller(tx, principal)
		if err != nil {
			return err
		}
		if err := tx.endSessions("user_id = ? AND id <> ?", user.ID, principal.SessionID); err != nil {
			return err
		}
		if err := CancelFlows(tx, user.ID); err != nil {
			return err
		}
		return storePassword(tx, user, hash)
	})
}

// storePassword also lifts a lock: the guesses were at the previous password.
func storePassword(tx *Tx, user User, hash string) error {
	columns := LoginAttempts{}.toColumns()
	columns["password_hash"] = hash
	return UpdateUser(tx, user.ID, columns)
}

func setFailedPasswords(tx *Tx, current session, failedCount int) error {
	if err := tx.Model(&current).Update("failed_passwords", failedCount).Error; err != nil {
		return fmt.Errorf("count wrong passwords of session: %w", err)
	}
	return nil
}
