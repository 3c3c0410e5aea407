// Command bohni runs the Bohni server, its migrations and the operator commands.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/redis/go-redis/v9/logging"
	"github.com/spf13/cobra"

	"bohni/server/internal/app"
	"bohni/server/internal/clock"
	"bohni/server/internal/config"
	"bohni/server/internal/database"
)

func main() {
	// go-redis writes unstructured lines; its errors are logged by the callers.
	logging.Disable()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "bohni",
		Short:             "The Bohni server and its back office",
		Long:              "The Bohni server and its back office. Settings are environment variables; see docs/operations.md.",
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
		// Usage is printed for wrong arguments, not for a command that fails later.
		PersistentPreRun: func(cmd *cobra.Command, _ []string) { cmd.SilenceUsage = true },
	}
	root.AddCommand(
		newServeCommand(),
		newMigrateCommand(),
		newBusinessCommand(),
		newUserCommand(),
		newReviewCommand(),
		newLedgerCommand(),
		newTicketCommand(),
	)
	return root
}

// operatorFunc is the body of an operator command.
type operatorFunc func(ctx context.Context, cmd *cobra.Command, args []string, operator *app.Operator) error

// withOperator adapts a command that publishes live events. It needs
// DATABASE_URL, REDIS_URL and PUBLIC_URL.
func withOperator(run operatorFunc) func(*cobra.Command, []string) error {
	return func(cmd *cobra.Command, args []string) error {
		settings, err := config.Load[config.Operator]()
		if err != nil {
			return err
		}
		operator, err := app.NewOperator(settings, clock.System{}, slog.New(slog.NewTextHandler(cmd.ErrOrStderr(), nil)))
		if err != nil {
			return err
		}
		defer operator.Close()
		return run(cmd.Context(), cmd, args, operator)
	}
}

// withDatabase adapts a command that needs only DATABASE_URL. Its Operator has
// no Publisher or PublicURL.
func withDatabase(run operatorFunc) func(*cobra.Command, []string) error {
	return func(cmd *cobra.Command, args []string) error {
		settings, err := config.Load[config.Database]()
		if err != nil {
			return err
		}
		db, err := database.Open(settings, clock.System{})
		if err != nil {
			return err
		}
		defer database.Close(db)
		return run(cmd.Context(), cmd, args, &app.Operator{DB: db, Clock: clock.System{}})
	}
}
