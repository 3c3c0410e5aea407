package httpapi

import (
	"context"

	"bohni/server/api"
	"bohni/server/internal/database"
)

// ListTransactions implements GET /transactions.
func (s *Server) ListTransactions(ctx context.Context, request api.ListTransactionsRequestObject) (api.ListTransactionsResponseObject, error) {
	list, err := s.History.ListTransactions(ctx, getPrincipal(ctx), request.Params)
	return api.ListTransactions200JSONResponse(list), err
}

// GetTransaction implements GET /transactions/{id}.
func (s *Server) GetTransaction(ctx context.Context, request api.GetTransactionRequestObject) (api.GetTransactionResponseObject, error) {
	transaction, err := s.History.GetTransaction(ctx, getPrincipal(ctx), request.ID)
	return api.GetTransaction200JSONResponse(transaction), err
}

// CreateReceipt implements POST /transactions/{id}/receipt.
func (s *Server) CreateReceipt(ctx context.Context, request api.CreateReceiptRequestObject) (api.CreateReceiptResponseObject, error) {
	receipt, err := s.History.CreateReceipt(ctx, getPrincipal(ctx), request.ID)
	return api.CreateReceipt200JSONResponse(receipt), err
}

// GetTotals implements GET /totals.
func (s *Server) GetTotals(ctx context.Context, request api.GetTotalsRequestObject) (api.GetTotalsResponseObject, error) {
	totals, err := s.History.GetTotals(ctx, getPrincipal(ctx), request.Params)
	return api.GetTotals200JSONResponse(totals), err
}

// ListLedgerEntries implements GET /ledger.
func (s *Server) ListLedgerEntries(ctx context.Context, request api.ListLedgerEntriesRequestObject) (api.ListLedgerEntriesResponseObject, error) {
	list, err := s.History.ListLedgerEntries(ctx, getPrincipal(ctx), database.PageRequest(request.Params))
	return api.ListLedgerEntries200JSONResponse(list), err
}
