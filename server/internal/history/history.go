// Package history reads transactions, totals, ledger entries and receipts, as
// far as the reader's role allows.
package history

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/clock"
	"bohni/server/internal/config"
	"bohni/server/internal/database"
	"bohni/server/internal/ledger"
)

// Service reads the history of a business.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	publicURL config.BaseURL
}

// NewService returns a Service whose receipt links start with publicURL.
func NewService(db *gorm.DB, timeSource clock.Clock, publicURL config.BaseURL) *Service {
	return &Service{db: db, clock: timeSource, publicURL: publicURL}
}

// restrictDates narrows dates to what principal may read: a cashier sees today
// only. Every read in this package applies it.
func (s *Service) restrictDates(principal auth.Principal, dates DateRange) DateRange {
	startOfToday := clock.StartOfDay(s.clock.Now())
	if !principal.IsOwner() && (dates.Start == nil || dates.Start.Before(startOfToday)) {
		dates.Start = &startOfToday
	}
	return dates
}

// GetTransaction returns the transaction with id, or not_found if principal may not read it.
func (s *Service) GetTransaction(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.Transaction, error) {
	transactions, err := s.findVisibleTransactions(ctx, principal, []uuid.UUID{id})
	if err != nil {
		return api.Transaction{}, err
	}
	if len(transactions) == 0 {
		return api.Transaction{}, apperror.NewNotFound("transaction")
	}
	items, err := s.describeTransactions(ctx, principal, transactions)
	if err != nil {
		return api.Transaction{}, err
	}
	return items[0], nil
}

// FindVisibleIDs returns the set of those transaction ids that principal may read.
func (s *Service) FindVisibleIDs(ctx context.Context, principal auth.Principal, ids ...uuid.UUID) (map[uuid.UUID]bool, error) {
	transactions, err := s.findVisibleTransactions(ctx, principal, ids)
	if err != nil {
		return nil, err
	}
	isVisible := make(map[uuid.UUID]bool, len(transactions))
	for _, transaction := range transactions {
		isVisible[transaction.ID] = true
	}
	return isVisible, nil
}

func (s *Service) findVisibleTransactions(ctx context.Context, principal auth.Principal, ids []uuid.UUID) ([]ledger.Transaction, error) {
	var transactions []ledger.Transaction
	byID := s.db.Where("id = ANY(?::uuid[])", database.NewIDArray(ids))
	err := s.selectFromIndex(ctx, byID).
		Where("business_id = ?", principal.BusinessID).
		Scopes(s.restrictDates(principal, DateRange{}).filterCreatedAt).
		Find(&transactions).Error
	if err != nil {
		return nil, fmt.Errorf("find transactions by id: %w", err)
	}
	return transactions, nil
}

// selectFromIndex starts a query on the transactions that match condition, and
// makes PostgreSQL find them by condition alone. OFFSET 0 hides later
// conditions and ordering from that lookup; otherwise a poor estimate could
// select transactions_by_time and read the business's whole history.
func (s *Service) selectFromIndex(ctx context.Context, condition *gorm.DB) *gorm.DB {
	return s.db.WithContext(ctx).Table("(? OFFSET 0) AS transactions", s.db.Table("transactions").Where(condition))
}
