// Package review stores the provider messages that the rules cannot apply,
// until an operator settles them.
package review

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/internal/audit"
	"bohni/server/internal/database"
)

// ErrAlreadySettled is returned for a decision on an Item that is not pending.
var ErrAlreadySettled = errors.New("already settled")

// Kind names the provider message that an Item holds.
type Kind string

// The kinds of Item.
const (
	KindConfirmation     Kind = "confirmation"
	KindWithdrawalUpdate Kind = "withdrawal_update"
)

// Status is the state of an Item. Only StatusPending can change.
type Status string

// The statuses of an Item.
const (
	StatusPending   Status = "pending_review"
	StatusCredited  Status = "credited"
	StatusDebited   Status = "debited"
	StatusDismissed Status = "dismissed"
)

// Item is one message in review.
type Item struct {
	ID   uuid.UUID
	Kind Kind
	// DeduplicationKey is equal for every delivery of one message, and unique
	// across kinds.
	DeduplicationKey string
	// Reason is a code such as paid_after_rejected.
	Reason      string
	BusinessID  *uuid.UUID
	AmountPaise *int64
	// Payload is the message as JSON, in the form that its kind's package reads.
	Payload        string
	DeliveryCount  int
	Status         Status
	ResolutionNote *string
	CreatedAt      time.Time
	ResolvedAt     *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Item) TableName() string {
	return "reviews"
}

// FileItem stores item as pending, or counts one more delivery if its
// DeduplicationKey exists. It returns the stored item, which may be settled.
func FileItem(tx *gorm.DB, item Item) (Item, error) {
	item.ID = uuid.New()
	item.Status = StatusPending
	item.DeliveryCount = 1
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "deduplication_key"}},
		DoUpdates: clause.Assignments(map[string]any{"delivery_count": gorm.Expr("reviews.delivery_count + 1")}),
	}, clause.Returning{}).Create(&item).Error
	if err != nil {
		return Item{}, fmt.Errorf("file a %s for review: %w", item.Kind, err)
	}
	return item, nil
}

// GetItem returns the item with id, without locking it.
func GetItem(tx *gorm.DB, id uuid.UUID) (Item, error) {
	return database.TakeRow[Item](tx.Where("id = ?", id), fmt.Errorf("review %s does not exist", id))
}

// ResolveItem moves the pending item id to status and audits that, in the
// database transaction that carries out the decision. It fails if the item is
// already settled, so of two concurrent decisions only one commits. Lock the
// wallet first.
func ResolveItem(tx *gorm.DB, id uuid.UUID, status Status, note string) error {
	result := tx.Model(&Item{}).Where("id = ? AND status = ?", id, StatusPending).
		Updates(map[string]any{"status": status, "resolution_note": note, "resolved_at": tx.NowFunc()})
	if result.Error != nil {
		return fmt.Errorf("resolve review %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("review %s: %w", id, ErrAlreadySettled)
	}
	return audit.Record(tx, audit.Entry{Action: "review " + string(status), Subject: id.String(), Details: map[string]any{"note": note}})
}

// UpdateReason changes why the item id is in review.
func UpdateReason(tx *gorm.DB, id uuid.UUID, reason string) error {
	return tx.Model(&Item{}).Where("id = ?", id).Update("reason", reason).Error
}

// ListPendingItems returns the items that await an operator, oldest first.
func ListPendingItems(ctx context.Context, db *gorm.DB) ([]Item, error) {
	var items []Item
	err := db.WithContext(ctx).Where("status = 'pending_review'").Order("created_at, id").Find(&items).Error
	return items, err
}

// CountPendingItems returns the number of items that await an operator.
func CountPendingItems(ctx context.Context, db *gorm.DB) (int64, error) {
	var count int64
	err := db.WithContext(ctx).Model(&Item{}).Where("status = 'pending_review'").Count(&count).Error
	return count, err
}

// HasPendingItems reports whether businessID has a pending item of kind.
func HasPendingItems(tx *gorm.DB, businessID uuid.UUID, kind Kind) (bool, error) {
	var count int64
	err := tx.Model(&Item{}).Where("status = 'pending_review' AND business_id = ? AND kind = ?", businessID, kind).
		Count(&count).Error
	return count > 0, err
}
