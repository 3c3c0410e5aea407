package history

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/database"
	"bohni/server/internal/input"
	"bohni/server/internal/ledger"
)

// Receipt is what anyone who holds a receipt's link may see.
type Receipt struct {
	BusinessName string
	// Transaction has no collector, payout or withdrawal reason.
	Transaction api.Transaction
}

// CreateReceipt returns the link to the public receipt page of a transaction.
// Every call for one transaction returns the same link.
func (s *Service) CreateReceipt(ctx context.Context, principal auth.Principal, transactionID uuid.UUID) (api.Receipt, error) {
	if _, err := s.GetTransaction(ctx, principal, transactionID); err != nil {
		return api.Receipt{}, err
	}
	// Unlike DO NOTHING, the update also returns a row that a concurrent call inserted.
	var token string
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO receipts (transaction_id, token) VALUES (?, ?)
		ON CONFLICT (transaction_id) DO UPDATE SET token = receipts.token
		RETURNING token`, transactionID, rand.Text()).Scan(&token).Error
	if err != nil {
		return api.Receipt{}, fmt.Errorf("create the receipt of transaction %s: %w", transactionID, err)
	}
	return api.Receipt{URL: string(s.publicURL) + "/receipt/" + token}, nil
}

// GetReceipt returns the receipt with token, which can be any text, or not_found.
func (s *Service) GetReceipt(ctx context.Context, token string) (Receipt, error) {
	if !input.IsStorable(token) {
		return Receipt{}, apperror.NewNotFound("receipt")
	}
	type receiptRow struct {
		ledger.Transaction
		BusinessName string
	}
	query := s.db.WithContext(ctx).Table("receipts").
		Select("transactions.*, businesses.display_name AS business_name").
		Joins("JOIN transactions ON transactions.id = receipts.transaction_id").
		Joins("JOIN businesses ON businesses.id = transactions.business_id").
		Where("receipts.token = ?", token)
	row, err := database.TakeRow[receiptRow](query, apperror.NewNotFound("receipt"))
	if err != nil {
		return Receipt{}, err
	}
	return Receipt{BusinessName: row.BusinessName, Transaction: row.ForCashier().ToAPI()}, nil
}
