package history_test

import (
	"testing"

	"bohni/server/internal/testutil"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestSearchFindsAReferenceWholeSpacedOrByItsLastDigits(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	expected := []uuid.UUID{env.PayNewRequest(owner, payment{UPIRef: "001234560789"})}
	env.PayNewRequest(owner, payment{UPIRef: "078900123456"})

	for _, text := range []string{"001234560789", " 0012 3456 0789 ", "0789", "560789", "०७८९"} {
		assert.Equal(t, expected, searchIDs(owner, text), text)
	}
}

func TestSearchFindsAnAmountAsPeopleTypeIt(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	expected := []uuid.UUID{env.Pay(owner, 1250_50)}
	env.Pay(owner, 1250_05)

	for _, text := range []string{"1250.5", "₹ 1,250.50", "Rs.1250.50/-", "१२५०.५०"} {
		assert.Equal(t, expected, searchIDs(owner, text), text)
	}
}

func TestSearchFindsPartOfANoteAsText(t *testing.T) {
	for name, newerCount := range map[string]int{"among recent payments": 0, "through the index": 1600} {
		t.Run(name, func(t *testing.T) {
			env, owner := testutil.StartWithMerchant(t)
			notesByText := map[string]string{
				"SAMOSA": "Tea and samosa",
				"ivery":  "Home delivery",
				"चाय":    "दो चाय और बिस्किट",
				"स्कि":   "दो चाय और बिस्किट",
				"दो":     "दो चाय और बिस्किट",
				"%":      "10% off",
				"_":      "lot_x",
				`\`:      `c:\bills`,
				"'s &":   "Ravi's & (co) !|:*",
				"!|:*":   "Ravi's & (co) !|:*",
				"?":      "Paid?",
				"🙏":      "Thanks 🙏",
			}
			idsByNote := map[string]uuid.UUID{}
			for _, note := range notesByText {
				if _, isPaid := idsByNote[note]; !isPaid {
					idsByNote[note] = env.PayNewRequest(owner, payment{Note: note})
				}
			}
			insertPayments(env, owner, newerCount, "'Counter sale'")

			for text, note := range notesByText {
				assert.Equal(t, []uuid.UUID{idsByNote[note]}, searchIDs(owner, text), text)
			}
			assert.Empty(t, searchIDs(owner, "sa_osa"))
		})
	}
}

func TestIndexFindsEveryEndingOfANote(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	note := "Bill#4821,चाय-delivery"
	expected := []uuid.UUID{env.PayNewRequest(owner, payment{Note: note})}
	insertPayments(env, owner, 1600, "''")

	for index := range note {
		assert.Equal(t, expected, searchIDs(owner, note[index:]), note[index:])
	}
}

func TestNoteWithTheTrigramsInAnotherOrderIsNoMatch(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	env.PayNewRequest(owner, payment{Note: "ice ric"})
	insertPayments(env, owner, 400, "''")

	assert.Empty(t, searchIDs(owner, "rice"))
}

func TestNoteSearchPagesThroughEveryMatchAtAnyFrequency(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	insertPayments(env, owner, 7000, `concat(
		CASE WHEN number % 20 = 0 THEN 'daily ' END,
		CASE WHEN number % 140 = 0 THEN 'weekly ' END,
		CASE WHEN number <= 40 OR number > 6997 THEN 'seasonal ' END,
		CASE WHEN number % 1000 = 500 THEN 'rare' END)`)

	for text, expected := range map[string]int{"daily": 350, "weekly": 50, "seasonal": 43, "rare": 7, "kl": 50} {
		actual := listIDs(owner, "limit=10&search="+text)
		assert.Len(t, actual, expected, text)
		assert.Equal(t, expected, env.CountRows("transactions", "id IN ?", actual), text)
	}
}

func TestNumberMatchesAmountsReferencesAndNotesOnce(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	byAmount := env.PayNewRequest(owner, payment{AmountPaise: 4821_00})
	byAll := env.PayNewRequest(owner, payment{AmountPaise: 4821_00, UPIRef: "700000004821", Note: "4821"})
	byReference := env.PayNewRequest(owner, payment{UPIRef: "800000004821"})
	env.PayNewRequest(owner, payment{})
	byNote := env.PayNewRequest(owner, payment{Note: "Bill #4821"})

	assert.Equal(t, []uuid.UUID{byNote, byReference, byAll, byAmount}, listIDs(owner, "limit=1&search=4821"))
}

func TestSearchCombinesWithFilters(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	failed := env.PayNewRequest(owner, payment{AmountPaise: 4821_00, UPIRef: "700000004821", Note: "4821", Status: "failed"})
	setMarchTime(env, 11, 9, 0)
	paid := env.PayNewRequest(owner, payment{AmountPaise: 4821_00, UPIRef: "800000004821", Note: "4821"})
	withdrawn := owner.Withdraw(env.AddBankAccount(owner), 4821_00).TransactionID

	assert.Equal(t, []uuid.UUID{failed}, listIDs(owner, "search=4821&status=failed"))
	assert.Equal(t, []uuid.UUID{withdrawn}, listIDs(owner, "search=4821&type=withdrawal"))
	assert.Equal(t, []uuid.UUID{withdrawn, paid}, listIDs(owner, "search=4821&from=2026-03-11"))
}

func TestBlankSearchMatchesEverything(t *testing.T) {
	env, owner := testutil.StartWithMerchant(t)
	expected := []uuid.UUID{env.Pay(owner, 100)}

	assert.Equal(t, expected, searchIDs(owner, "  "))
}
