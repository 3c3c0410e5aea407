package collection

import (
	"context"
	"fmt"
	"net/url"
	"time"

	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/business"
	"bohni/server/internal/database"
	"bohni/server/internal/input"
	"bohni/server/internal/upi"
)

// PageState says what a payment page offers.
type PageState string

// The states of a payment page.
const (
	PagePayable PageState = "payable"
	PagePaid    PageState = "paid"
	PageExpired PageState = "expired"
	// PageUnavailable means that the business is suspended or deleted.
	PageUnavailable PageState = "unavailable"
)

// PaymentPage is what anyone who holds a payment link may see.
type PaymentPage struct {
	State PageState
	// DisplayName and every later field are empty when State is PageUnavailable.
	DisplayName string
	// AmountPaise and ExpiresAt are nil for a static QR.
	AmountPaise *int64
	ExpiresAt   *time.Time
	Note        string
	PaidPaise   int64
	// UPIURI and VPA, its payee, are set only when State is PagePayable.
	UPIURI string
	VPA    string
}

// GetPaymentPage returns the page for token, which belongs to a request or to a
// business's static QR. An unknown token is a not_found error.
func (s *Service) GetPaymentPage(ctx context.Context, token string) (PaymentPage, error) {
	request, collector, err := findByPaymentToken(s.db.WithContext(ctx), token)
	if database.IsNotFound(err) {
		return PaymentPage{}, apperror.NewNotFound("payment link")
	}
	if err != nil {
		return PaymentPage{}, fmt.Errorf("find payment link: %w", err)
	}
	if !collector.IsActive() {
		return PaymentPage{State: PageUnavailable}, nil
	}

	page := PaymentPage{DisplayName: collector.DisplayName, AmountPaise: request.AmountPaise, ExpiresAt: request.ExpiresAt, Note: request.Note}
	switch {
	case request.Status == api.CollectionStatusSuccess:
		page.State, page.PaidPaise = PagePaid, request.PaidPaise
	case !request.isPayable(s.clock.Now()):
		page.State = PageExpired
	default:
		// The business may have changed its VPA since the URI was built.
		parsed, err := url.Parse(request.UPIURI)
		if err != nil {
			return PaymentPage{}, fmt.Errorf("parse upi_uri of request %s: %w", request.ID, err)
		}
		page.State, page.UPIURI, page.VPA = PagePayable, request.UPIURI, parsed.Query().Get("pa")
	}
	return page, nil
}

// findByPaymentToken represents a business's own token as a static request.
func findByPaymentToken(db *gorm.DB, token string) (request Request, collector business.Business, err error) {
	if !input.IsStorable(token) {
		return request, collector, gorm.ErrRecordNotFound
	}
	err = db.Where("payment_token = ?", token).Take(&request).Error
	if err == nil {
		collector, err = business.Find(db, request.BusinessID)
	} else if database.IsNotFound(err) {
		err = db.Where("payment_token = ?", token).Take(&collector).Error
		request.Status = api.CollectionStatusPending
		request.UPIURI = upi.BuildStaticURI(upi.Payee{VPA: collector.VPA, DisplayName: collector.DisplayName}, "")
	}
	return request, collector, err
}
