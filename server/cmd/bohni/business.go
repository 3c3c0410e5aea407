package main

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/spf13/cobra"

	"bohni/server/api"
	"bohni/server/internal/app"
	"bohni/server/internal/backoffice"
	"bohni/server/internal/withdrawal"
)

const defaultBusinessLimit = 100

func newBusinessCommand() *cobra.Command {
	command := &cobra.Command{Use: "business", Short: "List, suspend, activate and pay out businesses"}
	command.AddCommand(
		newBusinessListCommand(),
		newBusinessStatusCommand("suspend", "Stop a business from collecting and withdrawing", api.BusinessStatusSuspended),
		newBusinessStatusCommand("activate", "Lift a business's suspension", api.BusinessStatusActive),
		newBusinessPayoutCommand(),
	)
	return command
}

func newBusinessListCommand() *cobra.Command {
	command := &cobra.Command{
		Use:     "list",
		Short:   "List businesses, newest first",
		Example: "  bohni business list --search 9876543210\n  bohni business list --deleted --with-balance",
		Args:    cobra.NoArgs,
	}
	var filter backoffice.BusinessFilter
	flags := command.Flags()
	flags.StringVar(&filter.Search, "search", "", "a mobile number, or part of a name, VPA or owner's username")
	flags.BoolVar(&filter.IsDeleted, "deleted", false, "list the deleted businesses in place of the others")
	flags.BoolVar(&filter.IsSuspended, "suspended", false, "only suspended businesses")
	flags.BoolVar(&filter.HasBalance, "with-balance", false, "only businesses whose balance is not zero")
	flags.IntVar(&filter.Limit, "limit", defaultBusinessLimit, "maximum number of businesses")
	command.RunE = withDatabase(func(ctx context.Context, cmd *cobra.Command, _ []string, operator *app.Operator) error {
		if filter.Limit < 1 {
			return errors.New("--limit must be at least 1")
		}
		summaries, err := backoffice.ListBusinesses(ctx, operator.DB, filter)
		if err != nil {
			return err
		}
		if len(summaries) == filter.Limit {
			cmd.PrintErrf("Showing the newest %d; raise --limit to see any others.\n", filter.Limit)
		}
		return printBusinesses(cmd.OutOrStdout(), summaries)
	})
	return command
}

func printBusinesses(output io.Writer, summaries []backoffice.BusinessSummary) error {
	table := newTable(output)
	fmt.Fprintln(table, "ID\tSTATUS\tBALANCE_PAISE\tOWNER\tMOBILE\tVPA\tLEGAL_NAME")
	for _, summary := range summaries {
		status := string(summary.Status)
		if summary.DeletedAt != nil {
			status = "deleted " + formatTime(*summary.DeletedAt)
		}
		fmt.Fprintf(table, "%s\t%s\t%d\t%s\t%s\t%s\t%s\n",
			summary.ID, status, summary.BalancePaise, summary.OwnerUsername, summary.Mobile, summary.VPA, summary.LegalName)
	}
	return table.Flush()
}

func newBusinessStatusCommand(name, description string, status api.BusinessStatus) *cobra.Command {
	command := &cobra.Command{Use: name + " BUSINESS_ID", Short: description, Args: cobra.ExactArgs(1)}
	reason := command.Flags().String("reason", "", "why, for the audit log")
	command.RunE = withOperator(func(ctx context.Context, cmd *cobra.Command, args []string, operator *app.Operator) error {
		id, err := parseID("BUSINESS_ID", args[0])
		if err != nil {
			return err
		}
		changed, err := backoffice.SetBusinessStatus(ctx, operator.DB, id, status, *reason)
		if err != nil {
			return err
		}
		operator.Publisher.Publish(changed.NewUpdatedEvent(string(operator.PublicURL)))
		fmt.Fprintf(cmd.OutOrStdout(), "%s (%s) is %s.\n", changed.LegalName, changed.ID, changed.Status)
		return nil
	})
	return command
}

func newBusinessPayoutCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "payout BUSINESS_ID",
		Short: "Pay a deleted business's balance to its newest verified bank account",
		Args:  cobra.ExactArgs(1),
		RunE: withDatabase(func(ctx context.Context, cmd *cobra.Command, args []string, operator *app.Operator) error {
			id, err := parseID("BUSINESS_ID", args[0])
			if err != nil {
				return err
			}
			withdrawals := &withdrawal.Service{DB: operator.DB, Clock: operator.Clock}
			payout, err := withdrawals.CreateFinalPayout(ctx, id)
			if err != nil {
				return err
			}
			fmt.Fprintf(cmd.OutOrStdout(), "Withdrawal %s of %d paise to the account ending in %s is requested.\n", payout.ID, payout.AmountPaise, payout.AccountLast4)
			return nil
		}),
	}
}
