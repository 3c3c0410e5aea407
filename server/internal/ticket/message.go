package ticket

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/database"
	"bohni/server/internal/input"
)

var (
	errTicketClosed      = apperror.New(api.ErrorCodeTicketClosed, "the ticket is closed")
	errTooManyMessages   = apperror.New(api.ErrorCodeLimitReached, fmt.Sprintf("a ticket holds at most %d messages", MaxMessagesPerTicket))
	errUnknownAttachment = apperror.NewFieldError("attachmentId", api.FieldErrorCodeNotFound)
)

// message is a row of ticket_messages.
type message struct {
	ID           uuid.UUID
	TicketID     uuid.UUID
	Author       api.MessageAuthor
	Body         string
	AttachmentID *uuid.UUID
	CreatedAt    time.Time
}

func (message) TableName() string {
	return "ticket_messages"
}

func (m message) toAPI() api.TicketMessage {
	return api.TicketMessage{
		ID:           m.ID,
		TicketID:     m.TicketID,
		Author:       m.Author,
		Body:         m.Body,
		AttachmentID: m.AttachmentID,
		CreatedAt:    m.CreatedAt,
	}
}

func (m message) hasSameContent(other message) bool {
	return m.TicketID == other.TicketID && m.Author == other.Author && m.Body == other.Body &&
		isSameID(m.AttachmentID, other.AttachmentID)
}

// CreateMessage adds the merchant's reply and reopens an answered ticket. The
// requestId becomes the message's id, so a retry returns the same message.
func (s *Service) CreateMessage(ctx context.Context, principal auth.Principal, ticketID uuid.UUID, request api.CreateTicketMessageRequest) (api.TicketMessage, error) {
	reply, err := parseReply(ticketID, request)
	if err != nil {
		return api.TicketMessage{}, err
	}

	var target Ticket
	isNew := false
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if target, err = lockTicket(filterReadable(tx, principal), ticketID); err != nil {
			return err
		}
		var stored message
		err := tx.Where("id = ?", reply.ID).Take(&stored).Error
		switch {
		case database.IsNotFound(err):
			isNew = true
			return appendReply(tx, principal, &target, &reply)
		case err != nil:
			return fmt.Errorf("look up message %s: %w", reply.ID, err)
		case !stored.hasSameContent(reply):
			return errRequestConflict
		}
		reply = stored
		return nil
	})
	if err != nil {
		return api.TicketMessage{}, err
	}
	if isNew {
		s.publisher.Publish(target.newUpdatedEvent())
	}
	return reply.toAPI(), nil
}

func parseReply(ticketID uuid.UUID, request api.CreateTicketMessageRequest) (message, error) {
	parseBody := input.RequiredText(MaxBodyLength)
	if request.AttachmentID != nil {
		parseBody = input.OptionalText(MaxBodyLength)
	}
	form := input.NewForm()
	reply := message{
		ID:           readID(form, request.RequestID),
		TicketID:     ticketID,
		Author:       api.MessageAuthorMerchant,
		Body:         form.Read("body", request.Body, parseBody),
		AttachmentID: request.AttachmentID,
	}
	return reply, form.ToError()
}

func appendReply(tx *gorm.DB, principal auth.Principal, target *Ticket, reply *message) error {
	if target.Status == api.TicketStatusClosed {
		return errTicketClosed
	}
	var messageCount int64
	if err := tx.Model(&message{}).Where("ticket_id = ?", target.ID).Count(&messageCount).Error; err != nil {
		return fmt.Errorf("count messages of ticket %s: %w", target.ID, err)
	}
	if messageCount >= MaxMessagesPerTicket {
		return errTooManyMessages
	}
	if err := insertMerchantMessage(tx, principal, reply); err != nil {
		return err
	}
	return tx.Model(target).Update("status", api.TicketStatusOpen).Error
}

// insertMerchantMessage accepts only an attachment that principal uploaded and
// no other message has.
func insertMerchantMessage(tx *gorm.DB, principal auth.Principal, added *message) error {
	if added.AttachmentID != nil {
		uploaded := tx.Where("id = ? AND user_id = ?", *added.AttachmentID, principal.UserID)
		if _, err := database.TakeRow[attachment](uploaded, errUnknownAttachment); err != nil {
			return err
		}
	}
	err := tx.Create(added).Error
	switch {
	case database.IsUniqueViolation(err, "ticket_messages_pkey"):
		return errRequestConflict
	case database.IsUniqueViolation(err, "ticket_messages_attachment_id_key"),
		database.IsForeignKeyViolation(err, "ticket_messages_attachment_id_fkey"):
		return errUnknownAttachment
	default:
		return err
	}
}

func findMessages(db *gorm.DB, ticketID uuid.UUID) ([]api.TicketMessage, error) {
	var rows []message
	if err := db.Where("ticket_id = ?", ticketID).Order("sequence").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list messages of ticket %s: %w", ticketID, err)
	}
	messages := make([]api.TicketMessage, len(rows))
	for index, row := range rows {
		messages[index] = row.toAPI()
	}
	return messages, nil
}
