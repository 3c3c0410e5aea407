// Package httpapi serves the operations of the OpenAPI contract. The middleware
// authenticates, authorizes and validates each request from the contract, so a
// handler only calls one domain method and encodes its result.
package httpapi

import (
	"gorm.io/gorm"

	"bohni/server/internal/config"
	"bohni/server/internal/live"
	"bohni/server/internal/ticket"
)

// Server implements the generated interface, with one field per domain service.
type Server struct {
	Settings config.Server
	DB       *gorm.DB
	Hub      *live.Hub

	AccountServices
	PaymentServices
	MoneyServices

	Tickets *ticket.Service
}
