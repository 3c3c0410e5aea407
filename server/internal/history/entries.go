package history

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/database"
	"bohni/server/internal/ledger"
)

type typedEntry struct {
	ledger.Entry
	Type api.TransactionType
}

// ListLedgerEntries returns one page of the ledger, newest first. The cursor is
// the version of the previous page's last entry.
func (s *Service) ListLedgerEntries(ctx context.Context, principal auth.Principal, request database.PageRequest) (api.LedgerEntryList, error) {
	query := s.db.WithContext(ctx).
		Select("*, (SELECT type FROM transactions WHERE id = transaction_id) AS type").
		Where("business_id = ?", principal.BusinessID)
	if request.Cursor != nil && *request.Cursor != "" {
		version, err := strconv.ParseInt(*request.Cursor, 10, 64)
		if err != nil || version < 1 {
			return api.LedgerEntryList{}, database.ErrInvalidCursor
		}
		query = query.Where("version < ?", version)
	}
	pageSize := request.GetSize()
	var entries []typedEntry
	if err := query.Order("version DESC").Limit(pageSize + 1).Find(&entries).Error; err != nil {
		return api.LedgerEntryList{}, fmt.Errorf("list ledger entries: %w", err)
	}

	// Versions are in time order, so the hidden entries are at the end. As a SQL
	// condition, this would make the last visible page read the whole ledger.
	if start := s.restrictDates(principal, DateRange{}).Start; start != nil {
		entries = slices.DeleteFunc(entries, func(entry typedEntry) bool { return entry.CreatedAt.Before(*start) })
	}

	list := api.LedgerEntryList{Items: make([]api.LedgerEntry, 0, pageSize)}
	if len(entries) > pageSize {
		entries = entries[:pageSize]
		list.NextCursor = new(strconv.FormatInt(entries[pageSize-1].Version, 10))
	}
	for _, entry := range entries {
		list.Items = append(list.Items, entry.ToAPI(entry.Type))
	}
	return list, nil
}
