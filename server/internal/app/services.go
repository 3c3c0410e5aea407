package app

import (
	"bohni/server/internal/auth"
	"bohni/server/internal/mail"
	"bohni/server/internal/otp"
	"bohni/server/internal/provider"
)

func (a *App) wireServices(options Options, _ *provider.Client) error {
	settings := options.Settings
	sender, err := mail.NewSender(settings.Mail)
	if err != nil {
		return err
	}
	otps := otp.NewService(a.DB, a.Clock, sender, settings.EncryptionKey)
	a.Services.Auth = auth.NewService(auth.Options{
		DB:               a.DB,
		Clock:            a.Clock,
		OTPs:             otps,
		JWTSecret:        settings.JWTSecret,
		MasterKey:        settings.EncryptionKey,
		PasswordHashCost: options.BcryptCost,
		CloseSockets:     a.Publisher.CloseSessions,
	})
	return nil
}
