package otp

import (
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
)

const (
	maxSendsPerWindow   = 1 + MaxResends
	visibleMobileDigits = 4
)

var (
	errResendTooSoon = apperror.New(api.ErrorCodeOTPResendTooSoon, "the previous otp was sent too recently")
	errResendLimit   = apperror.New(api.ErrorCodeOTPResendLimit, "the hourly otp quota is used")
)

// history holds the latest codes of one subject and purpose, newest first.
type history []sentCode

// lockHistory serializes the requests for a subject and purpose until tx ends.
// The lock is advisory because the first request has no row to lock.
func lockHistory(tx *gorm.DB, subjectID uuid.UUID, purpose Purpose) (history, error) {
	lockName := fmt.Sprintf("otp:%s:%s", subjectID, purpose)
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", lockName).Error; err != nil {
		return nil, fmt.Errorf("lock otps: %w", err)
	}
	var codes []sentCode
	err := tx.Where("subject_id = ? AND purpose = ?", subjectID, purpose).Order("sent_at DESC").Limit(maxSendsPerWindow).Find(&codes).Error
	if err != nil {
		return nil, fmt.Errorf("load otps: %w", err)
	}
	return codes, nil
}

func (h history) getNewestDelivered() (sentCode, bool) {
	index := slices.IndexFunc(h, func(code sentCode) bool { return code.Delivered })
	if index < 0 {
		return sentCode{}, false
	}
	return h[index], true
}

func (h history) hasUsableCode(mobile string, now time.Time) bool {
	return len(h) > 0 && h[0].Mobile == mobile && h[0].checkUsable(now) == nil
}

func (h history) countSendsLeft(now time.Time) int {
	sendsLeft := maxSendsPerWindow
	for _, code := range h {
		if now.Before(code.SentAt.Add(quotaWindow)) {
			sendsLeft--
		}
	}
	return sendsLeft
}

// getNextSendTime requires a non-empty history.
func (h history) getNextSendTime() time.Time {
	afterDelay := h[0].SentAt.Add(ResendDelay)
	if len(h) < maxSendsPerWindow {
		return afterDelay
	}
	return slices.MaxFunc([]time.Time{afterDelay, h[maxSendsPerWindow-1].SentAt.Add(quotaWindow)}, time.Time.Compare)
}

func (h history) checkSendAllowed(now time.Time) error {
	switch {
	case len(h) == 0 || !now.Before(h.getNextSendTime()):
		return nil
	case h.countSendsLeft(now) == 0:
		return errResendLimit.WithLockedUntil(h.getNextSendTime())
	default:
		return errResendTooSoon.WithLockedUntil(h.getNextSendTime())
	}
}

// describeDelivery requires a non-empty history.
func (h history) describeDelivery(request Request, now time.Time) api.OTPDelivery {
	delivery := api.OTPDelivery{
		ResendInSeconds: int(math.Ceil(h.getNextSendTime().Sub(now).Seconds())),
		ResendsLeft:     h.countSendsLeft(now),
	}
	// Recovery starts with no credential, so its answer must not reveal the account.
	if request.Purpose != PurposeRecovery {
		delivery.MobileLast4 = new(GetLastDigits(request.Mobile))
	}
	return delivery
}

// GetLastDigits returns the part of mobile that is shown to identify it.
func GetLastDigits(mobile string) string {
	return mobile[max(len(mobile)-visibleMobileDigits, 0):]
}
