package business

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
)

// VPAColumns are the columns that AssignVPA changes.
var VPAColumns = []string{"vpa", "vpa_status", "vpa_failure_reason", "vpa_submitted_at"}

// AssignVPA sets the VPA of b in memory and marks it for the provider's
// verification, unless it was verified for b before. It refuses a VPA that is
// verified for another business.
func (b *Business) AssignVPA(db *gorm.DB, vpa string) error {
	var holderIDs []uuid.UUID
	if err := db.Table("verified_vpas").Where("vpa = ?", vpa).Pluck("business_id", &holderIDs).Error; err != nil {
		return fmt.Errorf("find holder of VPA: %w", err)
	}
	switch {
	case len(holderIDs) == 0:
		b.VPAStatus = api.VerificationStatusVerifying
		b.VPASubmittedAt = nil
	case holderIDs[0] == b.ID:
		b.VPAStatus = api.VerificationStatusVerified
	default:
		return apperror.NewFieldError("vpa", api.FieldErrorCodeVPATaken)
	}
	b.VPA = vpa
	b.VPAFailureReason = nil
	return nil
}
