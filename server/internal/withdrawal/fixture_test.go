package withdrawal_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

// merchant is an owner with a verified bank account and a balance of ₹500.
type merchant struct {
	*testutil.User
	env       *testutil.Env
	accountID uuid.UUID
}

type amounts struct {
	balancePaise, heldPaise int64
}

func startMerchant(t *testing.T) merchant {
	t.Helper()
	t.Parallel()
	return newMerchant(testutil.Start(t))
}

func newMerchant(env *testutil.Env) merchant {
	owner := env.RegisterMerchant()
	env.Pay(owner, 500_00)
	return merchant{User: owner, env: env, accountID: env.AddBankAccount(owner)}
}

// withdrawAndReport withdraws ₹300, and reports statuses as the provider.
func (m merchant) withdrawAndReport(statuses ...api.WithdrawalUpdateStatus) uuid.UUID {
	id := m.Withdraw(m.accountID, 300_00).ID
	for _, status := range statuses {
		m.env.ReportPayout(id, status)
	}
	return id
}

func (m merchant) postWithdrawal(amountPaise int64) *testutil.Response {
	return m.Post("/withdrawals", testutil.NewWithdrawalRequest(m.accountID, amountPaise))
}

func (m merchant) getAmounts() amounts {
	wallet := testutil.Decode[api.Wallet](m.Get("/wallet"), http.StatusOK)
	return amounts{balancePaise: wallet.BalancePaise, heldPaise: wallet.HeldPaise}
}

func (m merchant) getWithdrawal(id uuid.UUID) api.Withdrawal {
	return testutil.Decode[api.Withdrawal](m.Get("/withdrawals/"+id.String()), http.StatusOK)
}

func (m merchant) listTransactions(query string) []api.Transaction {
	return testutil.Decode[api.TransactionList](m.Get("/transactions?"+query), http.StatusOK).Items
}
