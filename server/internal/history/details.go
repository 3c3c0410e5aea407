package history

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/auth"
	"bohni/server/internal/database"
	"bohni/server/internal/ledger"
)

const (
	selectRequestsSQL = `
		SELECT id, amount_paise, created_at,
		       (SELECT username FROM users WHERE users.id = created_by) AS collected_by
		FROM collection_requests WHERE id = ANY(?::uuid[])`

	selectPayoutsSQL = `
		SELECT withdrawals.id, withdrawals.id AS withdrawal_id, ifsc, account_last4
		FROM withdrawals JOIN bank_accounts ON bank_accounts.id = bank_account_id
		WHERE withdrawals.id = ANY(?::uuid[])`
)

// describeTransactions adds to each transaction its collection request and, for
// the owner, its payout.
func (s *Service) describeTransactions(ctx context.Context, principal auth.Principal, transactions []ledger.Transaction) ([]api.Transaction, error) {
	var requestIDs, withdrawalIDs []uuid.UUID
	for _, transaction := range transactions {
		if transaction.RequestID != nil {
			requestIDs = append(requestIDs, *transaction.RequestID)
		}
		if transaction.WithdrawalID != nil {
			withdrawalIDs = append(withdrawalIDs, *transaction.WithdrawalID)
		}
	}
	requests, err := findDetails[api.TransactionRequest](ctx, s, selectRequestsSQL, requestIDs)
	if err != nil {
		return nil, fmt.Errorf("find the requests of transactions: %w", err)
	}
	payouts, err := findDetails[api.TransactionPayout](ctx, s, selectPayoutsSQL, withdrawalIDs)
	if err != nil {
		return nil, fmt.Errorf("find the payouts of transactions: %w", err)
	}

	items := make([]api.Transaction, len(transactions))
	for index, transaction := range transactions {
		if transaction.RequestID != nil {
			transaction.Request = requests[*transaction.RequestID]
		}
		if transaction.WithdrawalID != nil {
			transaction.Payout = payouts[*transaction.WithdrawalID]
		}
		if !principal.IsOwner() {
			transaction = transaction.ForCashier()
		}
		items[index] = transaction.ToAPI()
	}
	return items, nil
}

// findDetails runs query with ids, and returns its rows by their id column.
func findDetails[Detail any](ctx context.Context, s *Service, query string, ids []uuid.UUID) (map[uuid.UUID]*Detail, error) {
	details := make(map[uuid.UUID]*Detail, len(ids))
	if len(ids) == 0 {
		return details, nil
	}
	var rows []struct {
		ID     uuid.UUID
		Detail Detail `gorm:"embedded"`
	}
	if err := s.db.WithContext(ctx).Raw(query, database.NewIDArray(ids)).Find(&rows).Error; err != nil {
		return nil, err
	}
	for _, row := range rows {
		details[row.ID] = &row.Detail
	}
	return details, nil
}
