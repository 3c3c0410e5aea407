package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"bohni/server/internal/config"
	"bohni/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			settings, err := config.Load[config.Database]()
			if err != nil {
				return err
			}
			fileNames, err := database.Migrate(cmd.Context(), settings.DatabaseURL)
			if err != nil {
				return err
			}
			for _, fileName := range fileNames {
				fmt.Fprintln(cmd.OutOrStdout(), "Applied", fileName)
			}
			fmt.Fprintln(cmd.OutOrStdout(), "The database is up to date.")
			return nil
		},
	}
}
