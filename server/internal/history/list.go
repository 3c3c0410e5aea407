package history

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/database"
	"bohni/server/internal/ledger"
)

type transactionPage = database.Page[ledger.Transaction]

// ListTransactions returns one page of the transactions that match params, newest first.
func (s *Service) ListTransactions(ctx context.Context, principal auth.Principal, params api.ListTransactionsParams) (api.TransactionList, error) {
	criteria, err := s.newFilter(principal, params)
	if err != nil {
		return api.TransactionList{}, err
	}
	terms, err := parseSearch(params.Search)
	if err != nil {
		return api.TransactionList{}, err
	}
	var page transactionPage
	if terms.note != "" {
		page, err = s.searchTransactions(ctx, criteria, terms)
	} else {
		page, err = findMatches(s.db.WithContext(ctx), criteria)
	}
	if err != nil {
		return api.TransactionList{}, fmt.Errorf("list transactions: %w", err)
	}
	items, err := s.describeTransactions(ctx, principal, page.Items)
	return api.TransactionList{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Service) newFilter(principal auth.Principal, params api.ListTransactionsParams) (filter, error) {
	dates, err := ParseDateRange(params.From, params.To)
	if err != nil {
		return filter{}, err
	}
	criteria := filter{
		businessID: principal.BusinessID,
		dates:      s.restrictDates(principal, dates),
		pageSize:   database.PageRequest{Limit: params.Limit}.GetSize(),
	}
	if params.Type != nil {
		if !params.Type.Valid() {
			return filter{}, apperror.NewFieldError("type", api.FieldErrorCodeInvalid)
		}
		criteria.transactionType = *params.Type
	}
	if params.Status != nil {
		if !params.Status.Valid() {
			return filter{}, apperror.NewFieldError("status", api.FieldErrorCodeInvalid)
		}
		criteria.status = *params.Status
	}
	if params.Cursor != nil && *params.Cursor != "" {
		cursor, err := database.DecodeCursor(*params.Cursor)
		if err != nil {
			return filter{}, err
		}
		criteria.cursor = &cursor
	}
	return criteria, nil
}

// findMatches returns the first page of the rows of query that match criteria,
// reading one index range for each part of criteria.
func findMatches(query *gorm.DB, criteria filter) (transactionPage, error) {
	var pages []transactionPage
	for _, part := range criteria.splitByIndex() {
		page, err := findPage(query.Session(&gorm.Session{}), part)
		if err != nil {
			return transactionPage{}, err
		}
		pages = append(pages, page)
	}
	return mergePages(criteria.pageSize, pages...), nil
}

func findPage(query *gorm.DB, criteria filter) (transactionPage, error) {
	return findFirstPage(criteria.addConditions(query), criteria.pageSize)
}

func findFirstPage(query *gorm.DB, pageSize int) (transactionPage, error) {
	return database.FindPage(query, database.PageRequest{Limit: &pageSize}, getCursor)
}

// mergePages returns the first page of the union of several lists, given the
// first page of each.
func mergePages(pageSize int, pages ...transactionPage) transactionPage {
	var items []ledger.Transaction
	hasMore := false
	for _, page := range pages {
		items = append(items, page.Items...)
		hasMore = hasMore || page.NextCursor != nil
	}
	slices.SortFunc(items, func(first, second ledger.Transaction) int {
		return cmp.Or(second.CreatedAt.Compare(first.CreatedAt), bytes.Compare(second.ID[:], first.ID[:]))
	})
	items = slices.CompactFunc(items, func(first, second ledger.Transaction) bool { return first.ID == second.ID })
	if !hasMore && len(items) <= pageSize {
		return transactionPage{Items: items}
	}
	return transactionPage{Items: items[:pageSize], NextCursor: new(database.EncodeCursor(getCursor(items[pageSize-1])))}
}

func getCursor(transaction ledger.Transaction) database.Cursor {
	return database.Cursor{CreatedAt: transaction.CreatedAt, ID: transaction.ID}
}
