package history_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

func TestTotalsSumEachKolkataDayOfTheRange(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	for _, day := range []int{10, 11, 13, 14} {
		setMarchTime(env, day, 13, 0)
		env.Pay(owner, int64(day)*100)
	}
	setMarchTime(env, 15, 0, 10)
	env.Pay(owner, 1_00)
	env.Pay(owner, 2_00)
	setMarchTime(env, 16, 0, 10)
	env.Pay(owner, 7_00)

	actual := owner.Get("/totals?from=2026-03-12&to=2026-03-15")

	assert.JSONEq(t, `{"amountPaise": 3000, "count": 4,
		"collectors": [{"username": null, "amountPaise": 3000, "count": 4}],
		"days": [
			{"date": "2026-03-13", "amountPaise": 1300, "count": 1},
			{"date": "2026-03-14", "amountPaise": 1400, "count": 1},
			{"date": "2026-03-15", "amountPaise": 300, "count": 2}
		]}`, string(actual.Body))
}

func TestTotalsListCollectorsLargestFirst(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	cashier := env.InviteCashier(owner)
	env.PayNewRequest(owner, payment{AmountPaise: 9_00})
	env.Pay(owner, 20_00)
	env.PayNewRequest(cashier, payment{AmountPaise: 15_00})
	setMarchTime(env, 11, 9, 0)
	env.PayNewRequest(cashier, payment{AmountPaise: 15_00})

	expected := []api.CollectorTotal{
		{Username: &cashier.Username, AmountPaise: 30_00, Count: 2},
		{AmountPaise: 20_00, Count: 1},
		{Username: &owner.Username, AmountPaise: 9_00, Count: 1},
	}
	assert.Equal(t, expected, getTotals(owner, "").Collectors)
}

func TestTotalsCountSuccessfulCollectionsOnly(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.PayNewRequest(owner, payment{AmountPaise: 500_00, FeePaise: 59})
	env.PayNewRequest(owner, payment{Status: "failed"})
	env.ReportPayout(owner.Withdraw(env.AddBankAccount(owner), 100_00).ID, "reversed")

	actual := getTotals(owner, "")

	assert.EqualValues(t, 500_00, actual.AmountPaise)
	assert.EqualValues(t, 1, actual.Count)
}
