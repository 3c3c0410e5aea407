package httpapi

import (
	"context"

	"bohni/server/api"
	"bohni/server/internal/database"
)

// ListStaff implements GET /staff.
func (s *Server) ListStaff(ctx context.Context, request api.ListStaffRequestObject) (api.ListStaffResponseObject, error) {
	cashiers, err := s.Staff.ListCashiers(ctx, getPrincipal(ctx), database.PageRequest(request.Params))
	return api.ListStaff200JSONResponse(cashiers), err
}

// InviteStaff implements POST /staff.
func (s *Server) InviteStaff(ctx context.Context, request api.InviteStaffRequestObject) (api.InviteStaffResponseObject, error) {
	cashier, err := s.Staff.InviteCashier(ctx, getPrincipal(ctx), *request.Body)
	return api.InviteStaff201JSONResponse(cashier), err
}

// ResendInvitation implements POST /staff/{id}/invitation.
func (s *Server) ResendInvitation(ctx context.Context, request api.ResendInvitationRequestObject) (api.ResendInvitationResponseObject, error) {
	return api.ResendInvitation204Response{}, s.Staff.ResendInvitation(ctx, getPrincipal(ctx), request.ID)
}

// DeactivateStaff implements POST /staff/{id}/deactivate.
func (s *Server) DeactivateStaff(ctx context.Context, request api.DeactivateStaffRequestObject) (api.DeactivateStaffResponseObject, error) {
	cashier, err := s.Staff.DeactivateCashier(ctx, getPrincipal(ctx), request.ID)
	return api.DeactivateStaff200JSONResponse(cashier), err
}

// ReactivateStaff implements POST /staff/{id}/reactivate.
func (s *Server) ReactivateStaff(ctx context.Context, request api.ReactivateStaffRequestObject) (api.ReactivateStaffResponseObject, error) {
	cashier, err := s.Staff.ReactivateCashier(ctx, getPrincipal(ctx), request.ID)
	return api.ReactivateStaff200JSONResponse(cashier), err
}
