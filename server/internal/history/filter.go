package history

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/database"
)

var (
	allTypes = []api.TransactionType{
		api.TransactionTypeCollection, api.TransactionTypeWithdrawal, api.TransactionTypeReversal, api.TransactionTypeFee,
	}
	allStatuses = []api.TransactionStatus{
		api.TransactionStatusPending, api.TransactionStatusSuccess, api.TransactionStatusFailed,
	}
)

// filter selects the transactions of one page, apart from the search text. An
// empty transactionType or status matches all.
type filter struct {
	businessID      uuid.UUID
	dates           DateRange
	transactionType api.TransactionType
	status          api.TransactionStatus
	cursor          *database.Cursor
	pageSize        int
}

// matchesKind reports whether f admits transactions with transactionType and status.
func (f filter) matchesKind(transactionType api.TransactionType, status api.TransactionStatus) bool {
	return (f.transactionType == "" || f.transactionType == transactionType) && (f.status == "" || f.status == status)
}

// splitByIndex returns filters that together equal f, and that an index can each
// answer in time order. Successful collections are dense in transactions_by_time;
// without them, each type and status is its own range of transactions_by_kind.
func (f filter) splitByIndex() []filter {
	if f.matchesKind(api.TransactionTypeCollection, api.TransactionStatusSuccess) {
		return []filter{f}
	}
	var parts []filter
	for _, transactionType := range allTypes {
		for _, status := range allStatuses {
			if f.matchesKind(transactionType, status) {
				part := f
				part.transactionType, part.status = transactionType, status
				parts = append(parts, part)
			}
		}
	}
	return parts
}

// addConditions adds the conditions of f to a query on transactions.
func (f filter) addConditions(query *gorm.DB) *gorm.DB {
	query = f.dates.filterCreatedAt(query.Where("business_id = ?", f.businessID))
	// A prepared statement can use a partial index only if these two are
	// literals. newFilter admits only the values of their enums.
	if f.transactionType != "" {
		query = query.Where(fmt.Sprintf("type = '%s'", f.transactionType))
	}
	if f.status != "" {
		query = query.Where(fmt.Sprintf("status = '%s'", f.status))
	}
	if f.cursor != nil {
		query = query.Where("(created_at, id) < (?, ?)", f.cursor.CreatedAt, f.cursor.ID)
	}
	return query
}
