package staff

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/input"
)

const (
	// MaxInvitationsPerDay bounds the text messages that one business can have
	// sent to numbers of its choice.
	MaxInvitationsPerDay = 50
	invitationWindow     = 24 * time.Hour
)

var (
	errInvitationLimit = apperror.New(api.ErrorCodeLimitReached, fmt.Sprintf("a business can invite %d cashiers a day", MaxInvitationsPerDay))
	errAlreadyJoined   = apperror.New(api.ErrorCodeAlreadyJoined, "the cashier has already set a password")
	errDeactivated     = apperror.New(api.ErrorCodeRequestConflict, "the cashier is deactivated")
)

// InviteCashier creates a cashier and sends their invitation code. Repeating a pending
// invitation returns the same cashier, so a request can be retried and a mistyped
// mobile number corrected.
func (s *Service) InviteCashier(ctx context.Context, principal auth.Principal, request api.InviteStaffRequest) (api.User, error) {
	form := input.NewForm()
	invited := auth.User{
		ID:         uuid.New(),
		BusinessID: principal.BusinessID,
		Username:   form.Read("username", request.Username, input.ParseNewUsername),
		Role:       api.RoleCashier,
		Mobile:     form.Read("mobile", request.Mobile, input.ParseMobile),
		Active:     true,
		CreatedAt:  s.clock.Now(),
	}
	if err := form.ToError(); err != nil {
		return api.User{}, err
	}
	cashier, err := s.findOrCreateCashier(ctx, principal, invited)
	if err != nil {
		return api.User{}, err
	}

	invitation := auth.NewInvitation(cashier)
	invitation.AllowReuse = true
	if _, err := s.otps.SendCode(ctx, invitation); err != nil {
		// The owner is told that the invitation failed, so it must leave no
		// cashier behind. A user who was there before is not the new row.
		removal := s.db.WithContext(context.WithoutCancel(ctx)).Where("password_hash IS NULL").Delete(&invited)
		return api.User{}, errors.Join(err, removal.Error)
	}
	return auth.DescribeUser(s.db.WithContext(ctx), cashier.ID, s.clock.Now())
}

// ResendInvitation sends a new code, which replaces the previous one.
func (s *Service) ResendInvitation(ctx context.Context, principal auth.Principal, cashierID uuid.UUID) error {
	cashier, err := auth.FindUser(s.db.WithContext(ctx), cashierID)
	if err != nil {
		return err
	}
	if err := checkInvitationPending(principal, cashier); err != nil {
		return err
	}
	_, err = s.otps.SendCode(ctx, auth.NewInvitation(cashier))
	return err
}

func (s *Service) findOrCreateCashier(ctx context.Context, principal auth.Principal, invited auth.User) (auth.User, error) {
	cashier := invited
	err := s.auth.RunTransaction(ctx, func(tx *auth.Tx) error {
		// The owner's lock makes the count exact and excludes the deletion of the business.
		if _, err := auth.LockCaller(tx, principal); err != nil {
			return err
		}
		existing, err := auth.FindUserByUsername(tx.DB, invited.Username)
		if err != nil && !apperror.HasCode(err, api.ErrorCodeNotFound) {
			return err
		}
		if err == nil && checkInvitationPending(principal, existing) == nil {
			cashier = existing
			return correctMobile(tx, &cashier, invited.Mobile)
		}
		var recentCount int64
		err = selectCashiers(tx.DB, principal).Where("created_at > ?", invited.CreatedAt.Add(-invitationWindow)).Count(&recentCount).Error
		if err != nil {
			return fmt.Errorf("count recent invitations: %w", err)
		}
		if recentCount >= MaxInvitationsPerDay {
			return errInvitationLimit
		}
		return auth.CreateUser(tx.DB, invited)
	})
	return cashier, err
}

// correctMobile also voids the earlier code, which is valid only for the number it
// was sent to. A number that the cashier has verified is theirs to change.
func correctMobile(tx *auth.Tx, cashier *auth.User, mobile string) error {
	if cashier.Mobile == mobile {
		return nil
	}
	result := tx.DB.Model(&auth.User{}).Where("id = ? AND NOT mobile_verified", cashier.ID).Update("mobile", mobile)
	if result.Error != nil {
		return fmt.Errorf("correct the mobile of cashier %s: %w", cashier.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewFieldError("username", api.FieldErrorCodeUsernameTaken)
	}
	cashier.Mobile = mobile
	return nil
}

func checkInvitationPending(principal auth.Principal, user auth.User) error {
	if err := checkOwnCashier(principal, user); err != nil {
		return err
	}
	switch {
	case user.HasJoined():
		return errAlreadyJoined
	case !user.Active:
		return errDeactivated
	default:
		return nil
	}
}
