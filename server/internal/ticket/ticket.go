// Package ticket owns support tickets, their messages and their attachments.
package ticket

import (
	"context"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/clock"
	"bohni/server/internal/database"
	"bohni/server/internal/history"
	"bohni/server/internal/live"
)

// Limits of tickets. The lengths count characters.
const (
	maxSubjectLength      = 120
	MaxBodyLength         = 4000
	MaxOpenTicketsPerUser = 50
	MaxMessagesPerTicket  = 200
)

var errTicketNotFound = apperror.NewNotFound("ticket")

// Ticket is a row of support_tickets.
type Ticket struct {
	ID            uuid.UUID
	BusinessID    uuid.UUID
	UserID        uuid.UUID
	Subject       string
	TransactionID *uuid.UUID
	Status        api.TicketStatus
	// ReplyCount counts the agent's messages. A trigger maintains it.
	ReplyCount int
	CreatedAt  time.Time
	UpdatedAt  time.Time

	// Username and HasUnreadReply are read from joined tables.
	Username       string `gorm:"->"`
	HasUnreadReply bool   `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (Ticket) TableName() string {
	return "support_tickets"
}

// Service serves the merchant's side of support.
type Service struct {
	db              *gorm.DB
	clock           clock.Clock
	publisher       *live.Publisher
	history         *history.Service
	uploadDirectory string
}

// Options holds the dependencies of a Service.
type Options struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Publisher *live.Publisher
	// History decides which linked transactions a user may see.
	History         *history.Service
	UploadDirectory string
}

// NewService returns a Service and creates the upload directory.
func NewService(options Options) (*Service, error) {
	if err := os.MkdirAll(options.UploadDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("UPLOAD_DIRECTORY: %w", err)
	}
	return &Service{
		db:              options.DB,
		clock:           options.Clock,
		publisher:       options.Publisher,
		history:         options.History,
		uploadDirectory: options.UploadDirectory,
	}, nil
}

// ListTickets returns the tickets that principal may read, newest first.
func (s *Service) ListTickets(ctx context.Context, principal auth.Principal, request database.PageRequest) (api.SupportTicketList, error) {
	page, err := database.FindPage(selectForReader(s.db.WithContext(ctx), principal), request, func(row Ticket) database.Cursor {
		return database.Cursor{CreatedAt: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return api.SupportTicketList{}, fmt.Errorf("list tickets: %w", err)
	}
	items, err := s.describeTickets(ctx, principal, page.Items...)
	return api.SupportTicketList{Items: items, NextCursor: page.NextCursor}, err
}

// GetTicket returns a ticket and its messages, oldest first.
func (s *Service) GetTicket(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.SupportTicketDetail, error) {
	described, err := s.describeTicket(ctx, principal, id)
	if err != nil {
		return api.SupportTicketDetail{}, err
	}
	messages, err := findMessages(s.db.WithContext(ctx), id)
	if err != nil {
		return api.SupportTicketDetail{}, err
	}
	return api.SupportTicketDetail{
		ID:             described.ID,
		BusinessID:     described.BusinessID,
		UserID:         described.UserID,
		Username:       described.Username,
		Subject:        described.Subject,
		TransactionID:  described.TransactionID,
		Status:         described.Status,
		HasUnreadReply: described.HasUnreadReply,
		CreatedAt:      described.CreatedAt,
		UpdatedAt:      described.UpdatedAt,
		Messages:       messages,
	}, nil
}

// MarkRead clears the ticket's unread marker for principal alone.
func (s *Service) MarkRead(ctx context.Context, principal auth.Principal, id uuid.UUID) error {
	db := s.db.WithContext(ctx)
	found, err := takeTicket(filterReadable(db, principal), id)
	if err != nil {
		return err
	}
	return db.Exec(`
		INSERT INTO ticket_reads (ticket_id, user_id, reply_count) VALUES (?, ?, ?)
		ON CONFLICT (ticket_id, user_id)
		DO UPDATE SET reply_count = greatest(ticket_reads.reply_count, excluded.reply_count)`,
		id, principal.UserID, found.ReplyCount).Error
}

func (s *Service) describeTicket(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.SupportTicket, error) {
	found, err := takeTicket(selectForReader(s.db.WithContext(ctx), principal), id)
	if err != nil {
		return api.SupportTicket{}, err
	}
	described, err := s.describeTickets(ctx, principal, found)
	if err != nil {
		return api.SupportTicket{}, err
	}
	return described[0], nil
}

// describeTickets omits each link to a transaction that principal may no longer see.
func (s *Service) describeTickets(ctx context.Context, principal auth.Principal, tickets ...Ticket) ([]api.SupportTicket, error) {
	var linkedIDs []uuid.UUID
	for _, row := range tickets {
		if row.TransactionID != nil {
			linkedIDs = append(linkedIDs, *row.TransactionID)
		}
	}
	isVisible, err := s.history.FindVisibleIDs(ctx, principal, linkedIDs...)
	if err != nil {
		return nil, err
	}
	described := make([]api.SupportTicket, len(tickets))
	for index, row := range tickets {
		described[index] = api.SupportTicket{
			ID:             row.ID,
			BusinessID:     row.BusinessID,
			UserID:         row.UserID,
			Username:       row.Username,
			Subject:        row.Subject,
			Status:         row.Status,
			HasUnreadReply: row.HasUnreadReply,
			CreatedAt:      row.CreatedAt,
			UpdatedAt:      row.UpdatedAt,
		}
		if row.TransactionID != nil && isVisible[*row.TransactionID] {
			described[index].TransactionID = row.TransactionID
		}
	}
	return described, nil
}

// filterReadable restricts a query on support_tickets: the owner reads all of
// the business's tickets, and a cashier their own.
func filterReadable(query *gorm.DB, principal auth.Principal) *gorm.DB {
	query = query.Where("support_tickets.business_id = ?", principal.BusinessID)
	if principal.IsOwner() {
		return query
	}
	return query.Where("support_tickets.user_id = ?", principal.UserID)
}

func selectForReader(db *gorm.DB, principal auth.Principal) *gorm.DB {
	return filterReadable(db, principal).
		Select("support_tickets.*, users.username, support_tickets.reply_count > coalesce(ticket_reads.reply_count, 0) AS has_unread_reply").
		Joins("JOIN users ON users.id = support_tickets.user_id").
		Joins("LEFT JOIN ticket_reads ON ticket_reads.ticket_id = support_tickets.id AND ticket_reads.user_id = ?", principal.UserID)
}

func takeTicket(query *gorm.DB, id uuid.UUID) (Ticket, error) {
	return database.TakeRow[Ticket](query.Where("support_tickets.id = ?", id), errTicketNotFound)
}

// lockTicket takes the lock that the trigger on an agent's reply also takes.
func lockTicket(tx *gorm.DB, id uuid.UUID) (Ticket, error) {
	return takeTicket(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), id)
}

func (t Ticket) newEvent(eventType live.EventType, data any) live.Event {
	return live.Event{BusinessID: t.BusinessID, Audience: live.OwnerAnd(t.UserID), Type: eventType, Data: data}
}

func (t Ticket) newUpdatedEvent() live.Event {
	return t.newEvent(live.TicketUpdated, api.TicketChange{TicketID: t.ID, Status: t.Status})
}
