package httpapi

import (
	"context"

	"bohni/server/api"
	"bohni/server/internal/database"
)

// ListWithdrawals implements GET /withdrawals.
func (s *Server) ListWithdrawals(ctx context.Context, request api.ListWithdrawalsRequestObject) (api.ListWithdrawalsResponseObject, error) {
	list, err := s.Withdrawals.ListWithdrawals(ctx, getPrincipal(ctx).BusinessID, database.PageRequest(request.Params))
	return api.ListWithdrawals200JSONResponse(list), err
}

// CreateWithdrawal implements POST /withdrawals.
func (s *Server) CreateWithdrawal(ctx context.Context, request api.CreateWithdrawalRequestObject) (api.CreateWithdrawalResponseObject, error) {
	withdrawal, err := s.Withdrawals.CreateWithdrawal(ctx, getPrincipal(ctx), *request.Body)
	return api.CreateWithdrawal200JSONResponse(withdrawal), err
}

// GetWithdrawal implements GET /withdrawals/{id}.
func (s *Server) GetWithdrawal(ctx context.Context, request api.GetWithdrawalRequestObject) (api.GetWithdrawalResponseObject, error) {
	withdrawal, err := s.Withdrawals.GetWithdrawal(ctx, getPrincipal(ctx).BusinessID, request.ID)
	return api.GetWithdrawal200JSONResponse(withdrawal), err
}

// UpdateWithdrawal implements POST /internal/withdrawal-updates.
func (s *Server) UpdateWithdrawal(ctx context.Context, request api.UpdateWithdrawalRequestObject) (api.UpdateWithdrawalResponseObject, error) {
	outcome, err := s.Withdrawals.ApplyUpdate(ctx, *request.Body)
	if outcome == api.ProviderOutcomePendingReview {
		return api.UpdateWithdrawal202JSONResponse{Outcome: outcome}, err
	}
	return api.UpdateWithdrawal200JSONResponse{Outcome: outcome}, err
}
