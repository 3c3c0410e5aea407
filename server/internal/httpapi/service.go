package httpapi

import (
	"context"
	"time"

	"bohni/server/api"
	"bohni/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

// GetHealth implements GET /healthz.
func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: api.HealthStatusOk}, nil
}

// GetReadiness implements GET /readyz.
func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.New(api.ErrorCodeUnavailable, "PostgreSQL is unreachable").WithCause(err)
	}
	if !s.Hub.IsSubscribed() {
		return api.GetReadiness200JSONResponse{Status: api.HealthStatusDegraded}, nil
	}
	return api.GetReadiness200JSONResponse{Status: api.HealthStatusOk}, nil
}

// GetServiceInfo implements GET /service-info.
func (s *Server) GetServiceInfo(context.Context, api.GetServiceInfoRequestObject) (api.GetServiceInfoResponseObject, error) {
	return api.GetServiceInfo200JSONResponse{
		SupportContact: s.Settings.SupportContact,
		PrivacyURL:     string(s.Settings.PublicURL) + "/privacy",
		DeletionURL:    string(s.Settings.PublicURL) + "/delete-account",
		RetentionYears: s.Settings.RetentionYears,
	}, nil
}
