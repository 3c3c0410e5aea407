package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/spf13/cobra"

	"bohni/server/api"
	"bohni/server/internal/app"
	"bohni/server/internal/ticket"
)

const defaultTicketLimit = 100

func newTicketCommand() *cobra.Command {
	command := &cobra.Command{Use: "ticket", Short: "Read, answer and close support tickets"}
	command.AddCommand(
		newTicketListCommand(),
		&cobra.Command{
			Use:   "show TICKET_ID",
			Short: "Print a ticket and its messages",
			Args:  cobra.ExactArgs(1),
			RunE:  withDatabase(showTicket),
		},
		&cobra.Command{
			Use:     "reply TICKET_ID MESSAGE",
			Short:   "Answer a ticket",
			Example: `  bohni ticket reply 0b6f2c1e-5d0a-4f7e-9c53-2a1d8e4b7f10 "The payment is credited now."`,
			Args:    cobra.ExactArgs(2),
			RunE:    withDatabase(replyToTicket),
		},
		&cobra.Command{
			Use:   "close TICKET_ID",
			Short: "Mark a ticket as resolved",
			Args:  cobra.ExactArgs(1),
			RunE:  withOperator(closeTicket),
		},
	)
	return command
}

func newTicketListCommand() *cobra.Command {
	command := &cobra.Command{Use: "list", Short: "List tickets, the one that has waited longest first", Args: cobra.NoArgs}
	status := command.Flags().String("status", string(api.TicketStatusOpen), "open, answered or closed")
	limit := command.Flags().Int("limit", defaultTicketLimit, "maximum number of tickets")
	command.RunE = withDatabase(func(ctx context.Context, cmd *cobra.Command, _ []string, operator *app.Operator) error {
		if !api.TicketStatus(*status).Valid() {
			return fmt.Errorf("--status is %q, expected open, answered or closed", *status)
		}
		if *limit < 1 {
			return errors.New("--limit must be at least 1")
		}
		summaries, err := ticket.ListForAgent(operator.DB.WithContext(ctx), api.TicketStatus(*status), *limit)
		if err != nil {
			return err
		}
		table := newTable(cmd.OutOrStdout())
		fmt.Fprintln(table, "ID\tUPDATED\tUSER\tBUSINESS\tSUBJECT")
		for _, summary := range summaries {
			fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\n",
				summary.ID, formatTime(summary.UpdatedAt), summary.Username, summary.BusinessName, summary.Subject)
		}
		return table.Flush()
	})
	return command
}

func showTicket(ctx context.Context, cmd *cobra.Command, args []string, operator *app.Operator) error {
	id, err := parseID("TICKET_ID", args[0])
	if err != nil {
		return err
	}
	summary, messages, err := ticket.GetForAgent(operator.DB.WithContext(ctx), id)
	if err != nil {
		return err
	}
	output := cmd.OutOrStdout()
	fmt.Fprintf(output, "Subject: %s\nStatus: %s\nBusiness: %s (%s)\nUser: %s\n",
		summary.Subject, summary.Status, summary.BusinessName, summary.BusinessID, summary.Username)
	if summary.TransactionID != nil {
		fmt.Fprintf(output, "Transaction: %s\n", summary.TransactionID)
	}
	for _, message := range messages {
		printMessage(output, message)
	}
	return nil
}

// printMessage indents the body, so that a merchant's text cannot pass for the
// heading of an agent's message.
func printMessage(output io.Writer, message api.TicketMessage) {
	fmt.Fprintf(output, "\n%s, %s\n    %s\n", message.Author, formatTime(message.CreatedAt), strings.ReplaceAll(message.Body, "\n", "\n    "))
	if message.AttachmentID != nil {
		fmt.Fprintf(output, "Attachment: $UPLOAD_DIRECTORY/%s\n", message.AttachmentID)
	}
}

func replyToTicket(ctx context.Context, cmd *cobra.Command, args []string, operator *app.Operator) error {
	id, err := parseID("TICKET_ID", args[0])
	if err != nil {
		return err
	}
	if err := ticket.Reply(operator.DB.WithContext(ctx), id, args[1]); err != nil {
		return err
	}
	fmt.Fprintf(cmd.OutOrStdout(), "Answered ticket %s.\n", id)
	return nil
}

func closeTicket(ctx context.Context, cmd *cobra.Command, args []string, operator *app.Operator) error {
	id, err := parseID("TICKET_ID", args[0])
	if err != nil {
		return err
	}
	if err := ticket.Close(operator.DB.WithContext(ctx), operator.Publisher, id); err != nil {
		return err
	}
	fmt.Fprintf(cmd.OutOrStdout(), "Closed ticket %s.\n", id)
	return nil
}
