package httpapi

import (
	"context"

	"bohni/server/api"
)

// Register implements POST /auth/register.
func (s *Server) Register(ctx context.Context, request api.RegisterRequestObject) (api.RegisterResponseObject, error) {
	session, err := s.Registration.RegisterBusiness(ctx, *request.Body)
	return api.Register201JSONResponse(session), err
}

// Login implements POST /auth/login.
func (s *Server) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	step, err := s.Auth.StartSignIn(ctx, *request.Body)
	return api.Login200JSONResponse(step), err
}

// ResendOTP implements POST /auth/otp/resend.
func (s *Server) ResendOTP(ctx context.Context, request api.ResendOTPRequestObject) (api.ResendOTPResponseObject, error) {
	delivery, err := s.Auth.SendStepOTP(ctx, request.Body.StepToken)
	return api.ResendOTP200JSONResponse(delivery), err
}

// VerifyOTP implements POST /auth/otp/verify.
func (s *Server) VerifyOTP(ctx context.Context, request api.VerifyOTPRequestObject) (api.VerifyOTPResponseObject, error) {
	session, err := s.Auth.FinishSignInWithOTP(ctx, *request.Body)
	return api.VerifyOTP200JSONResponse(session), err
}

// VerifyPIN implements POST /auth/pin/verify.
func (s *Server) VerifyPIN(ctx context.Context, request api.VerifyPINRequestObject) (api.VerifyPINResponseObject, error) {
	session, err := s.Auth.FinishSignInWithPIN(ctx, *request.Body)
	return api.VerifyPIN200JSONResponse(session), err
}

// StartRecovery implements POST /auth/recovery/start.
func (s *Server) StartRecovery(ctx context.Context, request api.StartRecoveryRequestObject) (api.StartRecoveryResponseObject, error) {
	step, err := s.Auth.StartRecovery(ctx, *request.Body)
	return api.StartRecovery200JSONResponse(step), err
}

// VerifyRecoveryOTP implements POST /auth/recovery/otp.
func (s *Server) VerifyRecoveryOTP(ctx context.Context, request api.VerifyRecoveryOTPRequestObject) (api.VerifyRecoveryOTPResponseObject, error) {
	step, err := s.Auth.VerifyRecoveryOTP(ctx, *request.Body)
	return api.VerifyRecoveryOTP200JSONResponse(step), err
}

// CompleteRecovery implements POST /auth/recovery/complete.
func (s *Server) CompleteRecovery(ctx context.Context, request api.CompleteRecoveryRequestObject) (api.CompleteRecoveryResponseObject, error) {
	session, err := s.Auth.CompleteRecovery(ctx, *request.Body)
	return api.CompleteRecovery200JSONResponse(session), err
}

// AcceptInvitation implements POST /auth/invitation/accept.
func (s *Server) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	session, err := s.Auth.AcceptInvitation(ctx, *request.Body)
	return api.AcceptInvitation200JSONResponse(session), err
}

// Logout implements POST /auth/logout.
func (s *Server) Logout(ctx context.Context, _ api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	return api.Logout204Response{}, s.Auth.SignOut(ctx, getPrincipal(ctx))
}
