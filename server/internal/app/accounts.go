package app

import (
	"bohni/server/internal/auth"
	"bohni/server/internal/backoffice"
	"bohni/server/internal/deletion"
	"bohni/server/internal/notice"
	"bohni/server/internal/otp"
	"bohni/server/internal/profile"
	"bohni/server/internal/registration"
	"bohni/server/internal/staff"
	"bohni/server/internal/vpa"
)

// wireAccounts builds the services and jobs of sign-in, profile, staff and deletion.
func (a *App) wireAccounts() {
	settings := a.options.Settings
	triggerVPASubmission := a.Jobs.NewTrigger(vpa.SubmitJobName)
	otps := otp.NewService(a.DB, a.Clock, a.sender, settings.EncryptionKey)
	a.Notices = &notice.Service{
		DB:              a.DB,
		Clock:           a.Clock,
		Sender:          a.sender,
		SupportContact:  settings.SupportContact,
		TriggerDelivery: a.Jobs.NewTrigger(notice.DeliveryJobName),
	}
	authService := auth.NewService(auth.Options{
		DB:               a.DB,
		Clock:            a.Clock,
		OTPs:             otps,
		JWTSecret:        settings.JWTSecret,
		MasterKey:        settings.EncryptionKey,
		PasswordHashCost: a.options.BcryptCost,
		CloseSockets:     a.Publisher.CloseSessions,
	})
	a.Services.Auth = authService
	a.CredentialResetter = backoffice.NewCredentialResetter(authService, otps, a.Notices)
	a.Deletion = &deletion.Service{
		DB:             a.DB,
		Clock:          a.Clock,
		Auth:           authService,
		Notices:        a.Notices,
		RetentionYears: settings.RetentionYears,
	}
	a.Services.Profile = &profile.Service{
		DB:                   a.DB,
		Clock:                a.Clock,
		Auth:                 authService,
		OTPs:                 otps,
		Notices:              a.Notices,
		Publisher:            a.Publisher,
		PublicURL:            string(a.PublicURL),
		TriggerVPASubmission: triggerVPASubmission,
	}
	a.Services.Registration = &registration.Service{
		DB:                   a.DB,
		Clock:                a.Clock,
		Auth:                 authService,
		TriggerVPASubmission: triggerVPASubmission,
	}
	a.Services.Staff = staff.NewService(a.DB, a.Clock, authService, otps)
	a.Jobs.Register(auth.CleanupJobName, auth.CleanupJobInterval, authService.DeleteExpired)
	a.Jobs.Register(notice.DeliveryJobName, notice.DeliveryJobInterval, a.Notices.DeliverPending)
	a.Jobs.Register(deletion.PurgeJobName, deletion.PurgeJobInterval, a.Deletion.PurgeExpired)
}
