package httpapi

import (
	"context"

	"bohni/server/api"
)

// GetMe implements GET /me.
func (s *Server) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	me, err := s.Profile.GetMe(ctx, getPrincipal(ctx))
	return api.GetMe200JSONResponse(me), err
}

// SetPIN implements POST /me/pin.
func (s *Server) SetPIN(ctx context.Context, request api.SetPINRequestObject) (api.SetPINResponseObject, error) {
	return api.SetPIN204Response{}, s.Auth.SetFirstPIN(ctx, getPrincipal(ctx), request.Body.PIN)
}

// ChangePIN implements POST /me/pin/change.
func (s *Server) ChangePIN(ctx context.Context, request api.ChangePINRequestObject) (api.ChangePINResponseObject, error) {
	return api.ChangePIN204Response{}, s.Auth.ChangePIN(ctx, getPrincipal(ctx), *request.Body)
}

// ChangePassword implements POST /me/password.
func (s *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, s.Auth.ChangePassword(ctx, getPrincipal(ctx), *request.Body)
}

// StartMobileVerification implements POST /me/mobile/verification.
func (s *Server) StartMobileVerification(ctx context.Context, _ api.StartMobileVerificationRequestObject) (api.StartMobileVerificationResponseObject, error) {
	delivery, err := s.Profile.StartMobileVerification(ctx, getPrincipal(ctx))
	return api.StartMobileVerification200JSONResponse(delivery), err
}

// ConfirmMobileVerification implements POST /me/mobile/verification/confirm.
func (s *Server) ConfirmMobileVerification(ctx context.Context, request api.ConfirmMobileVerificationRequestObject) (api.ConfirmMobileVerificationResponseObject, error) {
	me, err := s.Profile.ConfirmMobileVerification(ctx, getPrincipal(ctx), request.Body.OTP)
	return api.ConfirmMobileVerification200JSONResponse(me), err
}

// StartMobileChange implements POST /me/mobile/change.
func (s *Server) StartMobileChange(ctx context.Context, request api.StartMobileChangeRequestObject) (api.StartMobileChangeResponseObject, error) {
	delivery, err := s.Profile.StartMobileChange(ctx, getPrincipal(ctx), *request.Body)
	return api.StartMobileChange200JSONResponse(delivery), err
}

// ConfirmMobileChange implements POST /me/mobile/change/confirm.
func (s *Server) ConfirmMobileChange(ctx context.Context, request api.ConfirmMobileChangeRequestObject) (api.ConfirmMobileChangeResponseObject, error) {
	me, err := s.Profile.ConfirmMobileChange(ctx, getPrincipal(ctx), request.Body.OTP)
	return api.ConfirmMobileChange200JSONResponse(me), err
}

// ListDevices implements GET /me/devices.
func (s *Server) ListDevices(ctx context.Context, _ api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	devices, err := s.Auth.ListDevices(ctx, getPrincipal(ctx))
	return api.ListDevices200JSONResponse{Items: devices}, err
}

// RemoveDevice implements DELETE /me/devices/{id}.
func (s *Server) RemoveDevice(ctx context.Context, request api.RemoveDeviceRequestObject) (api.RemoveDeviceResponseObject, error) {
	return api.RemoveDevice204Response{}, s.Auth.RemoveDevice(ctx, getPrincipal(ctx), request.ID)
}

// UpdateBusiness implements PATCH /business.
func (s *Server) UpdateBusiness(ctx context.Context, request api.UpdateBusinessRequestObject) (api.UpdateBusinessResponseObject, error) {
	changed, err := s.Profile.ChangeDisplayName(ctx, getPrincipal(ctx), request.Body.DisplayName)
	return api.UpdateBusiness200JSONResponse(changed), err
}

// ChangeVPA implements POST /business/vpa.
func (s *Server) ChangeVPA(ctx context.Context, request api.ChangeVPARequestObject) (api.ChangeVPAResponseObject, error) {
	changed, err := s.Profile.ChangeVPA(ctx, getPrincipal(ctx), *request.Body)
	return api.ChangeVPA200JSONResponse(changed), err
}
