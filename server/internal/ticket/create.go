package ticket

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/input"
)

var (
	errRequestConflict = apperror.New(api.ErrorCodeRequestConflict, "requestId was already used with other content")
	errTooManyTickets  = apperror.New(api.ErrorCodeLimitReached, fmt.Sprintf("a user may have %d unanswered tickets", MaxOpenTicketsPerUser))
)

// CreateTicket opens a ticket with its first message. The requestId becomes the
// ticket's id, so a retry returns the same ticket.
func (s *Service) CreateTicket(ctx context.Context, principal auth.Principal, request api.CreateTicketRequest) (api.SupportTicket, error) {
	form := input.NewForm()
	opened := Ticket{
		ID:            readID(form, request.RequestID),
		BusinessID:    principal.BusinessID,
		UserID:        principal.UserID,
		Subject:       form.Read("subject", request.Subject, input.RequiredLine(maxSubjectLength)),
		TransactionID: request.TransactionID,
		Status:        api.TicketStatusOpen,
	}
	first := message{
		ID:           uuid.New(),
		TicketID:     opened.ID,
		Author:       api.MessageAuthorMerchant,
		Body:         form.Read("message", request.Message, input.RequiredText(MaxBodyLength)),
		AttachmentID: request.AttachmentID,
	}
	if request.TransactionID != nil {
		isVisible, err := s.history.FindVisibleIDs(ctx, principal, *request.TransactionID)
		if err != nil {
			return api.SupportTicket{}, err
		}
		if !isVisible[*request.TransactionID] {
			form.Add("transactionId", api.FieldErrorCodeNotFound)
		}
	}
	if err := form.ToError(); err != nil {
		return api.SupportTicket{}, err
	}

	isNew := false
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&opened)
		if result.Error != nil {
			return fmt.Errorf("create ticket: %w", result.Error)
		}
		if isNew = result.RowsAffected == 1; !isNew {
			return checkSameTicket(tx, opened, first)
		}
		if err := checkOpenTicketLimit(tx, principal.UserID); err != nil {
			return err
		}
		return insertMerchantMessage(tx, principal, &first)
	})
	if err != nil {
		return api.SupportTicket{}, err
	}
	if isNew {
		s.publisher.Publish(opened.newUpdatedEvent())
	}
	return s.describeTicket(ctx, principal, opened.ID)
}

// readID returns requestID, or a random id if the request has none.
func readID(form input.Form, requestID *api.RequestID) uuid.UUID {
	if requestID == nil {
		return uuid.New()
	}
	id, code := input.ParseRequestID(*requestID)
	form.Add("requestId", code)
	return id
}

func checkSameTicket(tx *gorm.DB, repeated Ticket, first message) error {
	stored, err := takeTicket(tx, repeated.ID)
	if err != nil {
		return err
	}
	var storedFirst message
	if err := tx.Where("ticket_id = ?", stored.ID).Order("sequence").Take(&storedFirst).Error; err != nil {
		return fmt.Errorf("load first message of ticket %s: %w", stored.ID, err)
	}
	isSame := stored.UserID == repeated.UserID && stored.Subject == repeated.Subject &&
		isSameID(stored.TransactionID, repeated.TransactionID) && storedFirst.hasSameContent(first)
	if !isSame {
		return errRequestConflict
	}
	return nil
}

// checkOpenTicketLimit counts the ticket that tx has just inserted.
func checkOpenTicketLimit(tx *gorm.DB, userID uuid.UUID) error {
	var openCount int64
	if err := tx.Model(&Ticket{}).Where("user_id = ? AND status = ?", userID, api.TicketStatusOpen).Count(&openCount).Error; err != nil {
		return fmt.Errorf("count open tickets: %w", err)
	}
	if openCount > MaxOpenTicketsPerUser {
		return errTooManyTickets
	}
	return nil
}

func isSameID(first, second *uuid.UUID) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}
