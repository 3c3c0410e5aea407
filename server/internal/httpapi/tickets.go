package httpapi

import (
	"context"

	"bohni/server/api"
	"bohni/server/internal/database"
)

// ListTickets implements GET /tickets.
func (s *Server) ListTickets(ctx context.Context, request api.ListTicketsRequestObject) (api.ListTicketsResponseObject, error) {
	list, err := s.Tickets.ListTickets(ctx, getPrincipal(ctx), database.PageRequest(request.Params))
	return api.ListTickets200JSONResponse(list), err
}

// CreateTicket implements POST /tickets.
func (s *Server) CreateTicket(ctx context.Context, request api.CreateTicketRequestObject) (api.CreateTicketResponseObject, error) {
	created, err := s.Tickets.CreateTicket(ctx, getPrincipal(ctx), *request.Body)
	return api.CreateTicket201JSONResponse(created), err
}

// GetTicket implements GET /tickets/{id}.
func (s *Server) GetTicket(ctx context.Context, request api.GetTicketRequestObject) (api.GetTicketResponseObject, error) {
	detail, err := s.Tickets.GetTicket(ctx, getPrincipal(ctx), request.ID)
	return api.GetTicket200JSONResponse(detail), err
}

// CreateTicketMessage implements POST /tickets/{id}/messages.
func (s *Server) CreateTicketMessage(ctx context.Context, request api.CreateTicketMessageRequestObject) (api.CreateTicketMessageResponseObject, error) {
	created, err := s.Tickets.CreateMessage(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return api.CreateTicketMessage201JSONResponse(created), err
}

// MarkTicketRead implements POST /tickets/{id}/read.
func (s *Server) MarkTicketRead(ctx context.Context, request api.MarkTicketReadRequestObject) (api.MarkTicketReadResponseObject, error) {
	return api.MarkTicketRead204Response{}, s.Tickets.MarkRead(ctx, getPrincipal(ctx), request.ID)
}
