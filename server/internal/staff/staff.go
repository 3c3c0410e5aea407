// Package staff lets an owner invite, list, deactivate and reactivate cashiers.
package staff

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/clock"
	"bohni/server/internal/database"
	"bohni/server/internal/otp"
)

// Service manages the cashiers of the caller's business.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
	auth  *auth.Service
	otps  *otp.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock, authService *auth.Service, otps *otp.Service) *Service {
	return &Service{db: db, clock: timeSource, auth: authService, otps: otps}
}

// ListCashiers returns a page of cashiers, newest first.
func (s *Service) ListCashiers(ctx context.Context, principal auth.Principal, request database.PageRequest) (api.UserList, error) {
	db := s.db.WithContext(ctx)
	query := selectCashiers(db, principal).Where("deleted_at IS NULL")
	page, err := database.FindPage(query, request, func(user auth.User) database.Cursor {
		return database.Cursor{CreatedAt: user.CreatedAt, ID: user.ID}
	})
	if err != nil {
		return api.UserList{}, fmt.Errorf("list staff: %w", err)
	}
	items, err := auth.DescribeUsers(db, page.Items, s.clock.Now())
	return api.UserList{Items: items, NextCursor: page.NextCursor}, err
}

// DeactivateCashier refuses the cashier's sign-in and ends their sessions, device trust and invitation.
func (s *Service) DeactivateCashier(ctx context.Context, principal auth.Principal, cashierID uuid.UUID) (api.User, error) {
	return s.setActive(ctx, principal, cashierID, false)
}

// ReactivateCashier lets the cashier sign in again with their password and an OTP.
func (s *Service) ReactivateCashier(ctx context.Context, principal auth.Principal, cashierID uuid.UUID) (api.User, error) {
	return s.setActive(ctx, principal, cashierID, true)
}

func (s *Service) setActive(ctx context.Context, principal auth.Principal, cashierID uuid.UUID, isActive bool) (api.User, error) {
	err := s.auth.RunTransaction(ctx, func(tx *auth.Tx) error {
		cashier, err := auth.LockUser(tx, cashierID)
		if err != nil {
			return err
		}
		if err := checkOwnCashier(principal, cashier); err != nil {
			return err
		}
		if !isActive {
			if err := auth.RevokeAccess(tx, cashier); err != nil {
				return err
			}
		}
		return auth.UpdateUser(tx, cashier.ID, map[string]any{"active": isActive})
	})
	if err != nil {
		return api.User{}, err
	}
	return auth.DescribeUser(s.db.WithContext(ctx), cashierID, s.clock.Now())
}

func selectCashiers(db *gorm.DB, principal auth.Principal) *gorm.DB {
	return db.Model(&auth.User{}).Where("business_id = ? AND role = ?", principal.BusinessID, api.RoleCashier)
}

// checkOwnCashier answers for another business's user as for a missing one.
func checkOwnCashier(principal auth.Principal, user auth.User) error {
	if user.BusinessID != principal.BusinessID || user.Role != api.RoleCashier {
		return apperror.NewNotFound("user")
	}
	return nil
}
