// Package backoffice implements the operator's commands on businesses and users.
// Every change is audited in its own transaction.
package backoffice

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/audit"
	"bohni/server/internal/business"
	"bohni/server/internal/input"
)

const maxReasonLength = 500

var (
	parseReason   = input.OptionalLine(maxReasonLength)
	statusActions = map[api.BusinessStatus]string{
		api.BusinessStatusActive:    "business activate",
		api.BusinessStatusSuspended: "business suspend",
	}
	errBusinessDeleted = apperror.New(api.ErrorCodeRequestConflict, "the business is deleted")
)

// BusinessFilter selects businesses. Its conditions are combined with AND.
type BusinessFilter struct {
	// Search is a whole mobile number, or part of a name, VPA or owner's username.
	Search string
	// IsDeleted selects the deleted businesses in place of the others.
	IsDeleted   bool
	IsSuspended bool
	HasBalance  bool
	Limit       int
}

// BusinessSummary is a business with its owner and balance.
type BusinessSummary struct {
	business.Business
	OwnerUsername string
	BalancePaise  int64
}

// ListBusinesses returns the businesses that match filter, newest first.
func ListBusinesses(ctx context.Context, db *gorm.DB, filter BusinessFilter) ([]BusinessSummary, error) {
	query := db.WithContext(ctx).Table("businesses").
		Select("businesses.*, users.username AS owner_username, wallets.balance_paise").
		Joins("JOIN users ON users.business_id = businesses.id AND users.role = ?", api.RoleOwner).
		Joins("JOIN wallets ON wallets.business_id = businesses.id").
		Where("(businesses.deleted_at IS NOT NULL) = ?", filter.IsDeleted)
	if filter.IsSuspended {
		query = query.Where("businesses.status = ?", api.BusinessStatusSuspended)
	}
	if filter.HasBalance {
		query = query.Where("wallets.balance_paise <> 0")
	}
	if term := strings.TrimSpace(filter.Search); term != "" {
		mobile, _ := input.ParseMobile(term)
		query = query.Where(
			"businesses.mobile = ? OR strpos(lower(concat_ws(' ', legal_name, display_name, vpa, users.username)), lower(?)) > 0", mobile, term)
	}
	var summaries []BusinessSummary
	if err := query.Order("businesses.created_at DESC").Limit(filter.Limit).Scan(&summaries).Error; err != nil {
		return nil, fmt.Errorf("list businesses: %w", err)
	}
	return summaries, nil
}

// SetBusinessStatus suspends or activates a business and returns it. Setting the
// status that it already has changes nothing.
func SetBusinessStatus(ctx context.Context, db *gorm.DB, id uuid.UUID, status api.BusinessStatus, rawReason string) (business.Business, error) {
	reason, err := input.ReadField("reason", rawReason, parseReason)
	if err != nil {
		return business.Business{}, err
	}
	var current business.Business
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if current, err = business.Lock(tx, id); err != nil {
			return err
		}
		if current.DeletedAt != nil {
			return errBusinessDeleted
		}
		if current.Status == status {
			return nil
		}
		current.Status = status
		if err := current.Update(tx, "status"); err != nil {
			return err
		}
		return audit.Record(tx, audit.Entry{Action: statusActions[status], Subject: id.String(), Details: map[string]any{"reason": reason}})
	})
	return current, err
}
