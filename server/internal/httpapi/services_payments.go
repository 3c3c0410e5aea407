package httpapi

import (
	"bohni/server/internal/collection"
	"bohni/server/internal/confirmation"
	"bohni/server/internal/ledger"
	"bohni/server/internal/vpa"
)

// PaymentServices is embedded in Server.
type PaymentServices struct {
	Collections   *collection.Service
	Confirmations *confirmation.Service
	Ledger        *ledger.Service
	VPAs          *vpa.Service
}
