package withdrawal_test

import (
	"flag"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"bohni/server/api"
	"bohni/server/internal/review"
	"bohni/server/internal/testutil"
)

// walletModel drives one merchant, and tracks the net amount of its payments.
type walletModel struct {
	merchant
	confirmations    []testutil.Object
	isCredited       map[string]bool
	netReceivedPaise int64
	requests         []api.CreateWithdrawalRequest
	withdrawalIDs    []uuid.UUID
}

func TestWalletEqualsItsTransactionsAfterAnySequence(t *testing.T) {
	// A value given on the command line is kept.
	for name, value := range map[string]string{"rapid.seed": "20260310", "rapid.checks": "15", "rapid.nofailfile": "true"} {
		if option := flag.Lookup(name); option.Value.String() == option.DefValue {
			require.NoError(t, option.Value.Set(value))
		}
	}
	env := testutil.Start(t)

	rapid.Check(t, func(t *rapid.T) {
		model := &walletModel{merchant: newMerchant(env), isCredited: map[string]bool{}, netReceivedPaise: 500_00}
		t.Repeat(map[string]func(*rapid.T){
			"confirm payment":     model.confirmPayment,
			"repeat confirmation": model.repeatConfirmation,
			"withdraw":            model.requestWithdrawal,
			"repeat withdrawal":   model.repeatWithdrawal,
			"report payout":       model.reportPayout,
			"settle review":       model.decideReview,
			"":                    model.checkInvariants,
		})
	})
}

func (m *walletModel) confirmPayment(t *rapid.T) {
	m.confirmations = append(m.confirmations, testutil.Object{
		"upiRef":      testutil.NewUPIRef(),
		"payeeVpa":    m.VPA,
		"amountPaise": rapid.Int64Range(1_00, 500_00).Draw(t, "amountPaise"),
		"feePaise":    rapid.SampledFrom([]int64{0, 0, 59, 1_00}).Draw(t, "feePaise"),
	})
	m.sendConfirmation(t, m.confirmations[len(m.confirmations)-1])
}

func (m *walletModel) repeatConfirmation(t *rapid.T) {
	m.sendConfirmation(t, drawElement(t, m.confirmations))
}

func (m *walletModel) sendConfirmation(t *rapid.T, confirmation testutil.Object) {
	confirmation["status"] = rapid.SampledFrom([]string{"success", "failed"}).Draw(t, "status")
	require.Equal(t, http.StatusOK, m.env.PostAsProvider("/internal/payment-confirmations", confirmation).Status)
	if upiRef := confirmation["upiRef"].(string); confirmation["status"] == "success" && !m.isCredited[upiRef] {
		m.isCredited[upiRef] = true
		m.netReceivedPaise += confirmation["amountPaise"].(int64) - confirmation["feePaise"].(int64)
	}
}

func (m *walletModel) requestWithdrawal(t *rapid.T) {
	request := testutil.NewWithdrawalRequest(m.accountID, rapid.Int64Range(100_00, 600_00).Draw(t, "amountPaise"))
	before, wasPaused := m.getAmounts(), m.isPaused()

	response := m.Post("/withdrawals", request)

	switch {
	case wasPaused:
		require.Equal(t, http.StatusConflict, response.Status)
	case request.AmountPaise > before.balancePaise-before.heldPaise:
		require.Equal(t, http.StatusUnprocessableEntity, response.Status)
	default:
		m.requests = append(m.requests, request)
		m.withdrawalIDs = append(m.withdrawalIDs, testutil.Decode[api.Withdrawal](response, http.StatusOK).ID)
	}
}

func (m *walletModel) repeatWithdrawal(t *rapid.T) {
	require.Equal(t, http.StatusOK, m.Post("/withdrawals", drawElement(t, m.requests)).Status)
}

func (m *walletModel) reportPayout(t *rapid.T) {
	id := drawElement(t, m.withdrawalIDs)
	statuses := rapid.SampledFrom([]api.WithdrawalUpdateStatus{"paid", "rejected", "processing", "reversed"})
	for _, status := range rapid.SliceOfN(statuses, 1, 3).Draw(t, "statuses") {
		require.Contains(t, []int{http.StatusOK, http.StatusAccepted}, m.env.ReportPayout(id, status).Status)
	}
}

func (m *walletModel) decideReview(t *rapid.T) {
	var items []review.Item
	require.NoError(t, m.env.DB.Where("business_id = ? AND status = ?", m.BusinessID, review.StatusPending).Order("created_at").Find(&items).Error)
	item := drawElement(t, items)
	decision := rapid.SampledFrom([]review.Status{review.StatusCredited, review.StatusDebited, review.StatusDismissed}).Draw(t, "decision")

	// A decision that does not fit the conflict is refused, and must change nothing.
	if err := m.env.App.Services.Withdrawals.SettleReview(t.Context(), item, decision, "Checked"); err != nil {
		require.ErrorContains(t, err, "dismissed")
	}
}

func (m *walletModel) checkInvariants(t *rapid.T) {
	sumAmounts := func(table, condition string) (totalPaise int64) {
		require.NoError(t, m.env.DB.Table(table).Where("business_id = ?", m.BusinessID).Where(condition).
			Select("coalesce(sum(amount_paise), 0)::bigint").Scan(&totalPaise).Error)
		return totalPaise
	}
	actual := m.getAmounts()

	creditPaise := sumAmounts("transactions", "status = 'success' AND direction = 'credit'")
	debitPaise := sumAmounts("transactions", "status = 'success' AND direction = 'debit'")
	require.Equal(t, creditPaise-debitPaise, actual.balancePaise, "successful credits minus successful debits")
	require.Equal(t, sumAmounts("ledger_entries", "true"), actual.balancePaise, "ledger")
	require.Equal(t, m.netReceivedPaise-sumAmounts("withdrawals", "status = 'paid'"), actual.balancePaise, "payments minus paid withdrawals")
	require.Equal(t, sumAmounts("withdrawals", "status IN ('requested', 'processing')"), actual.heldPaise, "open withdrawals")
	require.Equal(t, len(m.requests), m.env.CountRows("withdrawals", "business_id = ?", m.BusinessID))
}

// drawElement skips the action while elements is empty.
func drawElement[T any](t *rapid.T, elements []T) T {
	if len(elements) == 0 {
		t.Skip("no element to draw")
	}
	return elements[rapid.IntRange(0, len(elements)-1).Draw(t, "index")]
}
