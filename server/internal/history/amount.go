package history

import (
	"regexp"
	"strconv"
	"strings"
)

// amountPattern matches rupees with no grouping, Indian grouping or Western
// grouping, at most two decimals, and the affixes that people write around them.
var amountPattern = regexp.MustCompile(
	`^(?i:₹|rs\.?|inr|रु\.?)? ?` +
		`(\d{1,12}|\d{1,2}(?:,\d{2}){0,4},\d{3}|\d{1,3}(?:,\d{3}){1,3})?` +
		`(?:\.(\d{0,2}))?` +
		` ?(?i:/-|₹|rs\.?|rupees?|रुपये|रुपए|रु\.?)?$`)

// parseAmount returns the paise of a positive amount in rupees, such as
// "₹ 1,250.5" or "250/-". text has ASCII digits and single spaces.
func parseAmount(text string) (paise int64, ok bool) {
	match := amountPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false
	}
	rupees, decimals := strings.ReplaceAll(match[1], ",", ""), match[2]
	paise, err := strconv.ParseInt(rupees+(decimals + "00")[:2], 10, 64)
	return paise, err == nil && paise > 0
}
