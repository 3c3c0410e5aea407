package web

import (
	"html/template"
	"net/http"
	"regexp"
	"strings"

	"github.com/gin-gonic/gin"

	"bohni/server/internal/collection"
	"bohni/server/internal/httpapi"
)

const upiPrefix = "upi://pay"

// Safari on an iPad calls itself Macintosh.
var appleDevicePattern = regexp.MustCompile(`iPhone|iPad|iPod|Macintosh`)

// namedApps lists the links that replace upiPrefix on iOS, which opens a upi://
// link in an arbitrary app instead of offering a choice.
var namedApps = []struct{ name, prefix string }{
	{"PhonePe", "phonepe://pay"},
	{"Google Pay", "gpay://upi/pay"},
	{"Paytm", "paytmmp://pay"},
	{"BHIM", "bhim://upi/pay"},
}

type appLink struct {
	Name string
	URL  template.URL
}

type paymentPage struct {
	collection.PaymentPage

	QRImage  template.URL
	UPILink  template.URL
	AppLinks []appLink
}

func (p *Pages) showPayment(c *gin.Context) {
	found, err := p.Collections.GetPaymentPage(c.Request.Context(), c.Param("token"))
	if err != nil {
		p.renderError(c, err)
		return
	}
	if found.State != collection.PagePayable {
		p.render(c, http.StatusOK, "payment_result", found)
		return
	}
	// The upi package has percent-encoded every user-supplied part of the URI.
	page := paymentPage{PaymentPage: found, UPILink: template.URL(found.UPIURI)}
	if page.QRImage, err = renderQR(found.UPIURI); err != nil {
		p.renderError(c, err)
		return
	}
	if appleDevicePattern.MatchString(c.Request.UserAgent()) {
		page.AppLinks = buildAppLinks(found.UPIURI)
	}
	p.render(c, http.StatusOK, "payment", page)
}

// getPaymentState answers the poll of assets/payment.js.
func (p *Pages) getPaymentState(c *gin.Context) {
	found, err := p.Collections.GetPaymentPage(c.Request.Context(), c.Param("token"))
	if err != nil {
		_, status := httpapi.ClassifyError(c, err)
		_ = c.AbortWithError(status, err)
		return
	}
	c.JSON(http.StatusOK, gin.H{"state": found.State})
}

func buildAppLinks(upiURI string) []appLink {
	query := strings.TrimPrefix(upiURI, upiPrefix)
	links := make([]appLink, len(namedApps))
	for index, app := range namedApps {
		links[index] = appLink{Name: app.name, URL: template.URL(app.prefix + query)}
	}
	return links
}
