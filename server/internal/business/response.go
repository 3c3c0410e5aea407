package business

import (
	"bohni/server/api"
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
