package otp

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
)

var (
	codeRange         = big.NewInt(1_000_000)
	errDeliveryFailed = apperror.New(api.ErrorCodeOTPDeliveryFailed, "the mail server did not accept the otp")
)

// Request describes a code to send.
type Request struct {
	SubjectID uuid.UUID
	Purpose   Purpose
	// Mobile is empty for an unknown username: the limits apply as usual, but
	// nothing is sent and no code matches.
	Mobile string
	// Username is named in an invitation.
	Username string
	// AllowReuse continues with the current code, instead of failing, when that
	// code is still usable and the limits forbid a new one.
	AllowReuse bool
}

// SendCode delivers a new code, which replaces the previous one. It holds no
// database connection while it waits for the mail server.
func (s *Service) SendCode(ctx context.Context, request Request) (api.OTPDelivery, error) {
	code, err := generateCode()
	if err != nil {
		return api.OTPDelivery{}, err
	}
	reserved, delivery, err := s.reserveCode(ctx, request, code)
	if err != nil || reserved == nil {
		return delivery, err
	}

	// A client that disconnects must not leave the reservation unsettled, nor
	// release the quota of a message that the mail server has accepted.
	ctx = context.WithoutCancel(ctx)
	db := s.db.WithContext(ctx)
	if err := s.deliverCode(ctx, request, code); err != nil {
		return api.OTPDelivery{}, errDeliveryFailed.WithCause(errors.Join(err, db.Delete(reserved).Error))
	}
	if err := db.Model(reserved).Update("delivered", true).Error; err != nil {
		return api.OTPDelivery{}, fmt.Errorf("mark otp as delivered: %w", err)
	}
	return delivery, nil
}

// deliverCode connects to the mail server for an unknown username too, so that
// a slow or failing server does not reveal which usernames exist.
func (s *Service) deliverCode(ctx context.Context, request Request, code string) error {
	if request.Mobile == "" {
		return s.sender.CheckServer(ctx)
	}
	return s.sender.Send(ctx, request.Mobile, messageSubject, buildMessage(request, code))
}

// reserveCode stores code against the quota. reserved is nil if the current code is reused.
func (s *Service) reserveCode(ctx context.Context, request Request, code string) (reserved *sentCode, delivery api.OTPDelivery, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		previous, err := lockHistory(tx, request.SubjectID, request.Purpose)
		if err != nil {
			return err
		}
		now := s.clock.Now()
		if err := previous.checkSendAllowed(now); err != nil {
			if !request.AllowReuse || !previous.hasUsableCode(request.Mobile, now) {
				return err
			}
			delivery = previous.describeDelivery(request, now)
			return nil
		}
		id := uuid.New()
		reserved = &sentCode{
			ID:        id,
			SubjectID: request.SubjectID,
			Purpose:   request.Purpose,
			Mobile:    request.Mobile,
			CodeHash:  s.hasher.Hash(id, code),
			SentAt:    now,
			ExpiresAt: now.Add(request.Purpose.getLifetime()),
		}
		delivery = append(history{*reserved}, previous...).describeDelivery(request, now)
		return tx.Create(reserved).Error
	})
	return reserved, delivery, err
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, codeRange)
	if err != nil {
		return "", fmt.Errorf("generate otp: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
