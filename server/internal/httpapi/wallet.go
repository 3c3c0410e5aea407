package httpapi

import (
	"context"

	"bohni/server/api"
)

// GetWallet implements GET /wallet.
func (s *Server) GetWallet(ctx context.Context, _ api.GetWalletRequestObject) (api.GetWalletResponseObject, error) {
	wallet, err := s.Ledger.GetWallet(ctx, getPrincipal(ctx).BusinessID)
	return api.GetWallet200JSONResponse(wallet), err
}
