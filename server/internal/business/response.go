package business

import (
	"bohni/server/api"
	"bohni/server/internal/live"
	"bohni/server/internal/upi"
)

// ToAPI returns b as the app sees it. publicURL is the base of shared links.
func (b Business) ToAPI(publicURL string) api.Business {
	return api.Business{
		ID:               b.ID,
		LegalName:        b.LegalName,
		DisplayName:      b.DisplayName,
		VPA:              b.VPA,
		VPAStatus:        b.VPAStatus,
		VPAFailureReason: b.VPAFailureReason,
		Mobile:           b.Mobile,
		Status:           b.Status,
		StaticUPIURI:     upi.BuildStaticURI(upi.Payee{VPA: b.VPA, DisplayName: b.DisplayName}, ""),
		StaticPaymentURL: BuildPaymentURL(publicURL, b.PaymentToken),
		CreatedAt:        b.CreatedAt,
	}
}

// NewUpdatedEvent returns the live event that reports the current state of b to its users.
func (b Business) NewUpdatedEvent(publicURL string) live.Event {
	return live.Event{BusinessID: b.ID, Type: live.BusinessUpdated, Data: b.ToAPI(publicURL)}
}
