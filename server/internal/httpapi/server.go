// Package httpapi serves the operations of the OpenAPI contract. The middleware
// authenticates, authorizes and validates each request from the contract, so a
// handler only calls one domain method and encodes its result.
package httpapi

import (
	"gorm.io/gorm"

	"bohni/server/internal/auth"
	"bohni/server/internal/bankaccount"
	"bohni/server/internal/collection"
	"bohni/server/internal/config"
	"bohni/server/internal/confirmation"
	"bohni/server/internal/history"
	"bohni/server/internal/ledger"
	"bohni/server/internal/live"
	"bohni/server/internal/profile"
	"bohni/server/internal/registration"
	"bohni/server/internal/staff"
	"bohni/server/internal/statement"
	"bohni/server/internal/ticket"
	"bohni/server/internal/vpa"
	"bohni/server/internal/withdrawal"
)

// Server implements the generated interface, with one field per domain service.
type Server struct {
	Settings config.Server
	DB       *gorm.DB
	Hub      *live.Hub

	Auth          *auth.Service
	BankAccounts  *bankaccount.Service
	Collections   *collection.Service
	Confirmations *confirmation.Service
	History       *history.Service
	Ledger        *ledger.Service
	Profile       *profile.Service
	Registration  *registration.Service
	Staff         *staff.Service
	Statements    *statement.Service
	Tickets       *ticket.Service
	VPAs          *vpa.Service
	Withdrawals   *withdrawal.Service
}
