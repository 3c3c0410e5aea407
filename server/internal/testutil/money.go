package testutil

import (
	"cmp"
	"net/http"

	"github.com/google/uuid"

	"bohni/server/api"
)

// NewWithdrawalRequest returns a valid request with a new requestId.
func NewWithdrawalRequest(bankAccountID uuid.UUID, amountPaise int64) api.CreateWithdrawalRequest {
	return api.CreateWithdrawalRequest{RequestID: NewRequestID(), BankAccountID: bankAccountID, AmountPaise: amountPaise, PIN: PIN}
}

// Withdraw returns a new withdrawal of the owner.
func (u *User) Withdraw(bankAccountID uuid.UUID, amountPaise int64) api.Withdrawal {
	u.env.t.Helper()
	return Decode[api.Withdrawal](u.Post("/withdrawals", NewWithdrawalRequest(bankAccountID, amountPaise)), http.StatusOK)
}

// ReportPayout reports, as the provider, the status of a payout. The bank
// reference is "0012345" and the reason is "Account closed".
func (e *Env) ReportPayout(withdrawalID uuid.UUID, status api.WithdrawalUpdateStatus) *Response {
	e.t.Helper()
	return e.PostAsProvider("/internal/withdrawal-updates", api.WithdrawalUpdate{
		WithdrawalID: withdrawalID, Status: status, BankRef: new("0012345"), Reason: new("Account closed"),
	})
}

// RequestPayment describes the payment of a new dynamic request. An empty field
// gets a default: ₹99.99, a unique reference and success.
type RequestPayment struct {
	AmountPaise int64
	FeePaise    int64
	Note        string
	UPIRef      string
	Status      api.TransactionStatus
}

// PayNewRequest has collector create a request, confirms its payment and
// returns the id of the transaction.
func (e *Env) PayNewRequest(collector *User, payment RequestPayment) uuid.UUID {
	e.t.Helper()
	requestID := NewRequestID()
	collector.Post("/collections", Object{
		"requestId": requestID, "kind": "dynamic", "amountPaise": cmp.Or(payment.AmountPaise, 99_99), "note": payment.Note,
	}).RequireStatus(http.StatusOK)
	e.PostAsProvider(ConfirmationPath, Object{
		"requestId": requestID,
		"upiRef":    cmp.Or(payment.UPIRef, NewUPIRef()),
		"status":    cmp.Or(payment.Status, api.TransactionStatusSuccess),
		"feePaise":  payment.FeePaise,
		"payerVpa":  "customer@okbank",
	}).RequireStatus(http.StatusOK)
	return *Decode[api.CollectionRequest](collector.Get("/collections/"+requestID), http.StatusOK).TransactionID
}
