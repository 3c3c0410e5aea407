package main

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"bohni/server/api"
	"bohni/server/internal/app"
	"bohni/server/internal/business"
	"bohni/server/internal/confirmation"
	"bohni/server/internal/review"
	"bohni/server/internal/withdrawal"
)

// refusalHints names the flag that overcomes each refusal of a credit.
var refusalHints = map[string]string{
	confirmation.ReasonMissingReference:     "give the reference from the provider's statement with --upi-ref",
	confirmation.ReasonMissingAmount:        "give the amount from the provider's statement with --amount-paise",
	confirmation.ReasonConflictingReference: "if this is a separate payment, give it a distinct reference with --upi-ref",
}

// reviewDecision holds the flags of credit, debit and dismiss.
type reviewDecision struct {
	status      review.Status
	reason      string
	businessID  string
	upiRef      string
	amountPaise uint32
}

func newReviewCommand() *cobra.Command {
	command := &cobra.Command{Use: "review", Short: "Settle the provider messages that the rules could not apply"}
	command.AddCommand(
		&cobra.Command{
			Use:   "list",
			Short: "List the pending confirmations and withdrawal updates, oldest first",
			Args:  cobra.NoArgs,
			RunE:  withDatabase(listReviews),
		},
		newCreditCommand(),
		newDecisionCommand(&reviewDecision{status: review.StatusDebited}, "debit",
			"Debit a withdrawal that the provider paid after rejecting it"),
		newDecisionCommand(&reviewDecision{status: review.StatusDismissed}, "dismiss", "Close an item without moving money"),
	)
	return command
}

func newCreditCommand() *cobra.Command {
	decision := &reviewDecision{status: review.StatusCredited}
	command := newDecisionCommand(decision, "credit",
		"Credit a payment to a business, or a withdrawal that the provider rejected after paying it")
	command.Flags().StringVar(&decision.businessID, "business", "", "id of the business to credit (required for a confirmation)")
	command.Flags().StringVar(&decision.upiRef, "upi-ref", "", "UPI reference, in place of the confirmation's")
	command.Flags().Uint32Var(&decision.amountPaise, "amount-paise", 0, "amount in paise, in place of the confirmation's")
	return command
}

func newDecisionCommand(decision *reviewDecision, name, description string) *cobra.Command {
	command := &cobra.Command{
		Use:   name + " REVIEW_ID",
		Short: description,
		Args:  cobra.ExactArgs(1),
		RunE:  withOperator(decision.settleItem),
	}
	command.Flags().StringVar(&decision.reason, "reason", "", "why, for the audit table (required for dismiss)")
	return command
}

func listReviews(ctx context.Context, cmd *cobra.Command, _ []string, operator *app.Operator) error {
	items, err := review.ListPendingItems(ctx, operator.DB)
	if err != nil {
		return err
	}
	if len(items) == 0 {
		fmt.Fprintln(cmd.OutOrStdout(), "Nothing is in review.")
		return nil
	}
	table := newTable(cmd.OutOrStdout())
	fmt.Fprintln(table, "ID\tRECEIVED\tKIND\tREASON\tBUSINESS\tPAISE\tDELIVERIES\tMESSAGE")
	for _, item := range items {
		businessID, amountPaise := "-", "-"
		if item.BusinessID != nil {
			businessID = item.BusinessID.String()
		}
		if item.AmountPaise != nil {
			amountPaise = strconv.FormatInt(*item.AmountPaise, 10)
		}
		fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\t%s\t%d\t%s\n",
			item.ID, formatTime(item.CreatedAt), item.Kind, item.Reason, businessID, amountPaise, item.DeliveryCount, item.Payload)
	}
	return table.Flush()
}

func (d *reviewDecision) settleItem(ctx context.Context, cmd *cobra.Command, args []string, operator *app.Operator) error {
	if d.status == review.StatusDismissed && strings.TrimSpace(d.reason) == "" {
		return errors.New("--reason is required")
	}
	id, err := parseID("REVIEW_ID", args[0])
	if err != nil {
		return err
	}
	item, err := review.GetItem(operator.DB.WithContext(ctx), id)
	if err != nil {
		return err
	}

	switch {
	case item.Kind == review.KindWithdrawalUpdate:
		err = d.settleWithdrawal(ctx, operator, item)
	case d.status == review.StatusCredited:
		err = d.creditPayment(ctx, cmd, operator, item)
	case d.status == review.StatusDismissed:
		err = operator.NewReviewService().DismissItem(ctx, item, d.reason)
	default:
		err = errors.New("a confirmation can be credited or dismissed, not debited")
	}
	if err != nil {
		return err
	}
	fmt.Fprintf(cmd.OutOrStdout(), "Review %s is %s.\n", id, d.status)
	return nil
}

func (d *reviewDecision) settleWithdrawal(ctx context.Context, operator *app.Operator, item review.Item) error {
	if d.businessID != "" || d.upiRef != "" || d.amountPaise != 0 {
		return errors.New("--business, --upi-ref and --amount-paise do not apply to a withdrawal update")
	}
	withdrawals := &withdrawal.Service{DB: operator.DB, Clock: operator.Clock, Publisher: operator.Publisher}
	return withdrawals.SettleReview(ctx, item, d.status, d.reason)
}

func (d *reviewDecision) creditPayment(ctx context.Context, cmd *cobra.Command, operator *app.Operator, item review.Item) error {
	businessID, err := d.findBusinessID(ctx, operator)
	if err != nil {
		return err
	}
	credit := confirmation.Credit{BusinessID: businessID, UPIRef: d.upiRef, AmountPaise: int64(d.amountPaise), Note: d.reason}
	outcome, err := operator.NewReviewService().CreditItem(ctx, item, credit)
	if refusal, isRefused := errors.AsType[*confirmation.RefusalError](err); isRefused {
		return fmt.Errorf("%w; %s", refusal, refusalHints[refusal.Reason])
	}
	if outcome == api.ProviderOutcomeIgnored {
		fmt.Fprintln(cmd.OutOrStdout(), "The business already has this payment; its balance is unchanged.")
	}
	return err
}

func (d *reviewDecision) findBusinessID(ctx context.Context, operator *app.Operator) (uuid.UUID, error) {
	if d.businessID == "" {
		return uuid.Nil, errors.New("--business is required to credit a confirmation")
	}
	id, err := parseID("--business", d.businessID)
	if err != nil {
		return uuid.Nil, err
	}
	found, err := business.Find(operator.DB.WithContext(ctx), id)
	return found.ID, err
}
