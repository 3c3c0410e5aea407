// Package vpa has the provider verify each business's VPA. Only a verified VPA
// attributes static payments, because anyone can type a neighbour's.
package vpa

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/business"
	"bohni/server/internal/clock"
	"bohni/server/internal/config"
	"bohni/server/internal/input"
	"bohni/server/internal/live"
	"bohni/server/internal/provider"
)

// takenReason is shown to the owner.
const takenReason = "This UPI ID belongs to another business."

// verifiedVPA assigns a VPA to one business for ever.
type verifiedVPA struct {
	VPA        string `gorm:"column:vpa;primaryKey"`
	BusinessID uuid.UUID
	VerifiedAt time.Time
}

// TableName implements GORM's schema.Tabler.
func (verifiedVPA) TableName() string {
	return "verified_vpas"
}

// Service submits verifications and records their results.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Provider  *provider.Client
	Publisher *live.Publisher
	PublicURL config.BaseURL
	// TriggerCreditJob requests a run of the job that credits the payments that waited for a verification.
	TriggerCreditJob func()
}

// RecordVerification applies the provider's result. A VPA that the business has
// replaced meanwhile still becomes its own, since a QR may have been printed.
func (s *Service) RecordVerification(ctx context.Context, verification api.VPAVerification) (api.ProviderOutcome, error) {
	address := input.NormalizeVPA(verification.VPA)
	var subject business.Business
	var isClaimed, isChanged bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if subject, err = business.Lock(tx, verification.BusinessID); err != nil {
			return err
		}
		status, reason := api.VerificationStatusFailed, input.NormalizeOptional(verification.Reason)
		if verification.Status == api.VerificationResultVerified {
			var holderID uuid.UUID
			if holderID, isClaimed, err = s.claimVPA(tx, address, subject.ID); err != nil {
				return err
			}
			status, reason = api.VerificationStatusVerified, nil
			if holderID != subject.ID {
				status, reason = api.VerificationStatusFailed, new(takenReason)
			}
		}

		isChanged = subject.VPA == address && subject.VPAStatus != api.VerificationStatusVerified && subject.VPAStatus != status
		if !isChanged {
			return nil
		}
		subject.VPAStatus, subject.VPAFailureReason = status, reason
		return subject.Update(tx, "vpa_status", "vpa_failure_reason")
	})
	if err != nil {
		return "", fmt.Errorf("record the VPA verification of business %s: %w", verification.BusinessID, err)
	}

	if isClaimed {
		s.TriggerCreditJob()
	}
	if isChanged {
		s.Publisher.Publish(subject.NewUpdatedEvent(string(s.PublicURL)))
	}
	if isClaimed || isChanged {
		return api.ProviderOutcomeApplied, nil
	}
	return api.ProviderOutcomeIgnored, nil
}

// claimVPA gives address to businessID unless it has a holder, and returns the holder.
func (s *Service) claimVPA(tx *gorm.DB, address string, businessID uuid.UUID) (holderID uuid.UUID, isNew bool, err error) {
	claim := verifiedVPA{VPA: address, BusinessID: businessID, VerifiedAt: s.Clock.Now()}
	inserted := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&claim)
	if inserted.Error != nil || inserted.RowsAffected == 1 {
		return businessID, inserted.Error == nil, inserted.Error
	}
	var existing verifiedVPA
	err = tx.Where("vpa = ?", address).Take(&existing).Error
	return existing.BusinessID, false, err
}
