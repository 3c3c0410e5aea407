package httpapi

import (
	"context"

	"bohni/server/api"
)

// ConfirmPayment implements POST /internal/payment-confirmations.
func (s *Server) ConfirmPayment(ctx context.Context, request api.ConfirmPaymentRequestObject) (api.ConfirmPaymentResponseObject, error) {
	outcome, err := s.Confirmations.ConfirmPayment(ctx, *request.Body)
	if outcome == api.ProviderOutcomePendingReview {
		return api.ConfirmPayment202JSONResponse{Outcome: outcome}, err
	}
	return api.ConfirmPayment200JSONResponse{Outcome: outcome}, err
}

// RecordVPAVerification implements POST /internal/vpa-verifications.
func (s *Server) RecordVPAVerification(ctx context.Context, request api.RecordVPAVerificationRequestObject) (api.RecordVPAVerificationResponseObject, error) {
	outcome, err := s.VPAs.RecordVerification(ctx, *request.Body)
	return api.RecordVPAVerification200JSONResponse{Outcome: outcome}, err
}
