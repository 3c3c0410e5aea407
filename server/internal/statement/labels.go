package statement

import "bohni/server/api"

// labels holds the fixed text of a statement in one language.
type labels struct {
	header         []string
	openingBalance string
	closingBalance string
	types          map[api.TransactionType]string
}

var englishLabels = labels{
	header: []string{
		"Date", "Time (IST)", "Details", "Reference", "Paid by", "Note", "Collected by",
		"Credit (₹)", "Debit (₹)", "Balance (₹)", "Transaction ID",
	},
	openingBalance: "Opening balance",
	closingBalance: "Closing balance",
	types: map[api.TransactionType]string{
		api.TransactionTypeCollection: "Payment received",
		api.TransactionTypeWithdrawal: "Withdrawal to bank",
		api.TransactionTypeReversal:   "Withdrawal returned by bank",
		api.TransactionTypeFee:        "Fee",
	},
}

var hindiLabels = labels{
	header: []string{
		"तारीख", "समय (IST)", "विवरण", "रेफ़रेंस नंबर", "किसने दिया", "नोट", "किसने लिया",
		"जमा (₹)", "निकासी (₹)", "बैलेंस (₹)", "लेन-देन आईडी",
	},
	openingBalance: "शुरुआती बैलेंस",
	closingBalance: "आखिरी बैलेंस",
	types: map[api.TransactionType]string{
		api.TransactionTypeCollection: "पेमेंट मिला",
		api.TransactionTypeWithdrawal: "बैंक में भेजा",
		api.TransactionTypeReversal:   "बैंक से वापस आया",
		api.TransactionTypeFee:        "शुल्क",
	},
}

func getLabels(language *api.Language) labels {
	if language != nil && *language == api.LanguageHi {
		return hindiLabels
	}
	return englishLabels
}
