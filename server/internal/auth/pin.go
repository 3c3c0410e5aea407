package auth

import (
	"context"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/input"
)

// MaxPINAttempts limits a user's consecutive wrong PINs, wherever they are entered.
const MaxPINAttempts = 5

var (
	errWrongPIN             = apperror.New(api.ErrorCodeWrongPIN, "pin is wrong")
	errPINAttemptsExhausted = apperror.New(api.ErrorCodePINAttemptsExhausted, "too many wrong pins; sign in with the password and an otp").WithAttemptsLeft(0)
	errPINAlreadySet        = apperror.New(api.ErrorCodePINAlreadySet, "the user already has a pin")
	errPINNotSet            = apperror.New(api.ErrorCodePINNotSet, "the user has no pin")
)

// SetFirstPIN stores the PIN of a caller who has none.
func (s *Service) SetFirstPIN(ctx context.Context, principal Principal, rawPIN string) error {
	pin, err := input.ReadField("pin", rawPIN, input.ParseNewPIN)
	if err != nil {
		return err
	}
	return s.RunTransaction(ctx, func(tx *Tx) error {
		user, err := LockCaller(tx, principal)
		if err != nil {
			return err
		}
		if user.HasPIN() {
			return errPINAlreadySet
		}
		return s.storePIN(tx, user, pin)
	})
}

// ChangePIN replaces the caller's PIN.
func (s *Service) ChangePIN(ctx context.Context, principal Principal, request api.ChangePINRequest) error {
	form := input.NewForm()
	currentPIN := form.Read("currentPin", request.CurrentPIN, input.ParsePIN)
	newPIN := form.Read("newPin", request.NewPIN, input.ParseNewPIN)
	if newPIN == currentPIN {
		form.Add("newPin", api.FieldErrorCodeUnchanged)
	}
	if err := form.ToError(); err != nil {
		return err
	}
	return s.RunTransaction(ctx, func(tx *Tx) error {
		user, err := s.checkCallerPIN(tx, principal, "currentPin", currentPIN)
		if err != nil {
			return err
		}
		return s.storePIN(tx, user, newPIN)
	})
}

// ConfirmPIN verifies the PIN that the request carries in field. The last
// allowed wrong attempt ends the session. It runs its own transaction, so call
// it before the one that the PIN authorizes.
func (s *Service) ConfirmPIN(ctx context.Context, principal Principal, field, rawPIN string) error {
	pin, err := input.ReadField(field, rawPIN, input.ParsePIN)
	if err != nil {
		return err
	}
	return s.RunTransaction(ctx, func(tx *Tx) error {
		_, err := s.checkCallerPIN(tx, principal, field, pin)
		return err
	})
}

func (s *Service) checkCallerPIN(tx *Tx, principal Principal, field, pin string) (User, error) {
	user, err := LockCaller(tx, principal)
	if err != nil {
		return User{}, err
	}
	err = s.checkPIN(tx, user, field, pin)
	if apperror.HasCode(err, api.ErrorCodePINAttemptsExhausted) {
		if err := tx.endSessions("id = ?", principal.SessionID); err != nil {
			return User{}, err
		}
	}
	return user, err
}

// checkPIN counts one attempt against the locked user.
func (s *Service) checkPIN(tx *Tx, user User, field, pin string) error {
	if err := user.checkPINUsable(); err != nil {
		return err
	}
	if s.pinHasher.Matches(user.PINHash, user.ID, pin) {
		if user.FailedPINs == 0 {
			return nil
		}
		return UpdateUser(tx, user.ID, map[string]any{"failed_pins": 0})
	}
	failedCount := user.FailedPINs + 1
	if err := UpdateUser(tx, user.ID, map[string]any{"failed_pins": failedCount}); err != nil {
		return err
	}
	if failedCount >= MaxPINAttempts {
		return errPINAttemptsExhausted
	}
	return errWrongPIN.WithField(field, api.FieldErrorCodeWrongPIN).WithAttemptsLeft(MaxPINAttempts - failedCount)
}

func (u User) checkPINUsable() error {
	switch {
	case !u.HasPIN():
		return errPINNotSet
	case u.FailedPINs >= MaxPINAttempts:
		return errPINAttemptsExhausted
	default:
		return nil
	}
}

func (s *Service) storePIN(tx *Tx, user User, pin string) error {
	return UpdateUser(tx, user.ID, map[string]any{"pin_hash": s.pinHasher.Hash(user.ID, pin)})
}
