package main

import (
	"fmt"
	"log/slog"

	"github.com/spf13/cobra"
	"golang.org/x/crypto/bcrypt"

	"bohni/server/internal/app"
	"bohni/server/internal/backoffice"
	"bohni/server/internal/clock"
	"bohni/server/internal/config"
)

func newUserCommand() *cobra.Command {
	command := &cobra.Command{Use: "user", Short: "Restore a user's access"}
	command.AddCommand(newResetCredentialsCommand())
	return command
}

func newResetCredentialsCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "reset-credentials USERNAME",
		Short: "Erase a user's password and PIN, and text them a code to set new ones",
		Long: `Erase a user's password, PIN, sessions and trusted devices, and text them an
invitation code with which they set new ones in the app.

Whoever receives the code controls the account, so establish the user's identity
first. The command needs the same environment variables as "bohni serve".`,
		Example: `  bohni user reset-credentials anita.shop --mobile 9876543210 --reason "Lost phone; identity checked"`,
		Args:    cobra.ExactArgs(1),
	}
	var reset backoffice.CredentialReset
	command.Flags().StringVar(&reset.Mobile, "mobile", "", "replace the user's mobile number and send the code there")
	command.Flags().StringVar(&reset.Reason, "reason", "", "why, for the audit log")
	command.RunE = func(cmd *cobra.Command, args []string) error {
		reset.Username = args[0]
		return resetCredentials(cmd, reset)
	}
	return command
}

func resetCredentials(cmd *cobra.Command, reset backoffice.CredentialReset) error {
	settings, err := config.Load[config.Server]()
	if err != nil {
		return err
	}
	instance, err := app.New(app.Options{
		Settings:   settings,
		Clock:      clock.System{},
		Logger:     slog.New(slog.NewTextHandler(cmd.ErrOrStderr(), nil)),
		BcryptCost: bcrypt.DefaultCost,
	})
	if err != nil {
		return err
	}
	defer instance.Close()

	user, err := instance.CredentialResetter.ResetCredentials(cmd.Context(), reset)
	if err != nil {
		return err
	}
	fmt.Fprintf(cmd.OutOrStdout(), "Erased the credentials of %s and sent a code to %s.\n", user.Username, user.Mobile)
	return nil
}
