package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"bohni/server/internal/app"
	"bohni/server/internal/ledger"
)

func newLedgerCommand() *cobra.Command {
	command := &cobra.Command{Use: "ledger", Short: "Check the ledger"}
	command.AddCommand(&cobra.Command{
		Use:   "verify",
		Short: "Check every wallet against its ledger",
		Long: "Check every wallet against its transactions, ledger entries and daily totals, and exit with status 1 " +
			"on a mismatch. It reads one snapshot and locks nothing, so it can run while payments arrive.",
		Args: cobra.NoArgs,
		RunE: withDatabase(verifyLedger),
	})
	return command
}

func verifyLedger(ctx context.Context, cmd *cobra.Command, _ []string, operator *app.Operator) error {
	report, err := ledger.NewService(operator.DB, operator.Clock).VerifyWallets(ctx)
	if err != nil {
		return err
	}
	for _, mismatch := range report.Mismatches {
		fmt.Fprintf(cmd.OutOrStdout(), "business %s: %s\n", mismatch.BusinessID, mismatch.Description)
	}
	if len(report.Mismatches) > 0 {
		return fmt.Errorf("ledger mismatches: %d", len(report.Mismatches))
	}
	fmt.Fprintf(cmd.OutOrStdout(), "Wallets checked: %d. All match their ledgers.\n", report.WalletCount)
	return nil
}
