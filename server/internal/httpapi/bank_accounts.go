package httpapi

import (
	"context"

	"bohni/server/api"
)

// ListBankAccounts implements GET /bank-accounts.
func (s *Server) ListBankAccounts(ctx context.Context, _ api.ListBankAccountsRequestObject) (api.ListBankAccountsResponseObject, error) {
	list, err := s.BankAccounts.ListAccounts(ctx, getPrincipal(ctx).BusinessID)
	return api.ListBankAccounts200JSONResponse(list), err
}

// AddBankAccount implements POST /bank-accounts.
func (s *Server) AddBankAccount(ctx context.Context, request api.AddBankAccountRequestObject) (api.AddBankAccountResponseObject, error) {
	account, err := s.BankAccounts.AddAccount(ctx, getPrincipal(ctx), *request.Body)
	return api.AddBankAccount201JSONResponse(account), err
}

// RemoveBankAccount implements DELETE /bank-accounts/{id}.
func (s *Server) RemoveBankAccount(ctx context.Context, request api.RemoveBankAccountRequestObject) (api.RemoveBankAccountResponseObject, error) {
	return api.RemoveBankAccount204Response{}, s.BankAccounts.RemoveAccount(ctx, getPrincipal(ctx).BusinessID, request.ID)
}

// RecordBankAccountVerification implements POST /internal/bank-account-verifications.
func (s *Server) RecordBankAccountVerification(
	ctx context.Context, request api.RecordBankAccountVerificationRequestObject,
) (api.RecordBankAccountVerificationResponseObject, error) {
	outcome, err := s.BankAccounts.RecordVerification(ctx, *request.Body)
	return api.RecordBankAccountVerification200JSONResponse{Outcome: outcome}, err
}
