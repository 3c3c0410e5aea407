package app

import (
	"bohni/server/internal/auth"
	"bohni/server/internal/otp"
)

// wireAccounts builds the services and jobs of sign-in, profile and staff.
func (a *App) wireAccounts() error {
	settings := a.options.Settings
	otps := otp.NewService(a.DB, a.Clock, a.sender, settings.EncryptionKey)
	a.Services.Auth = auth.NewService(auth.Options{
		DB:               a.DB,
		Clock:            a.Clock,
		OTPs:             otps,
		JWTSecret:        settings.JWTSecret,
		MasterKey:        settings.EncryptionKey,
		PasswordHashCost: a.options.BcryptCost,
		CloseSockets:     a.Publisher.CloseSessions,
	})
	return nil
}
