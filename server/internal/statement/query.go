package statement

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
)

// position is a point in a wallet's ledger. Its zero value precedes every entry.
type position struct {
	Version      int64
	BalancePaise int64
	CreatedAt    time.Time
}

// findPositionAtVersion returns the last entry whose version is at most version.
// Versions have gaps, because a hold changes the wallet without an entry.
func (s *Service) findPositionAtVersion(ctx context.Context, businessID uuid.UUID, version int64) (position, error) {
	var found position
	err := s.db.WithContext(ctx).Table("ledger_entries").
		Where("business_id = ? AND version <= ?", businessID, version).
		Order("version DESC").Limit(1).
		Find(&found).Error
	if err != nil {
		return position{}, fmt.Errorf("find ledger entry at version %d: %w", version, err)
	}
	return found, nil
}

// findPositionBefore returns the last entry created before instant, or the
// latest entry if instant is nil. Timestamps never decrease with the version,
// so a binary search replaces an index that every payment would have to update.
func (s *Service) findPositionBefore(ctx context.Context, businessID uuid.UUID, instant *time.Time) (position, error) {
	latest, err := s.findPositionAtVersion(ctx, businessID, math.MaxInt64)
	if err != nil || instant == nil || latest.CreatedAt.Before(*instant) {
		return latest, err
	}
	var found position
	for low, high := int64(1), latest.Version; low < high; {
		middle := low + (high-low)/2
		candidate, err := s.findPositionAtVersion(ctx, businessID, middle)
		if err != nil {
			return position{}, err
		}
		if candidate.CreatedAt.Before(*instant) {
			found, low = candidate, middle+1
		} else {
			high = middle
		}
	}
	return found, nil
}

// findRows returns the entries after afterVersion, up to and including lastVersion.
func (s *Service) findRows(ctx context.Context, businessID uuid.UUID, afterVersion, lastVersion int64) ([]row, error) {
	var rows []row
	// Each subquery is one primary key lookup. As joins, the planner could hash
	// a whole table again for every chunk.
	err := s.db.WithContext(ctx).Raw(`
		SELECT entries.created_at, entries.amount_paise, entries.balance_paise, entries.transaction_id,
		       transactions.type, transactions.payer_vpa_masked, transactions.note,
		       coalesce(transactions.upi_ref,
		                (SELECT bank_ref FROM withdrawals WHERE id = transactions.withdrawal_id)) AS reference,
		       (SELECT username FROM users WHERE id =
		           (SELECT created_by FROM collection_requests WHERE id = transactions.request_id)) AS collected_by
		FROM ledger_entries AS entries,
		     LATERAL (SELECT * FROM transactions WHERE id = entries.transaction_id LIMIT 1) AS transactions
		WHERE entries.business_id = ? AND entries.version > ? AND entries.version <= ?
		ORDER BY entries.version`,
		businessID, afterVersion, lastVersion).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find ledger entries after version %d: %w", afterVersion, err)
	}
	return rows, nil
}
