// Package web serves the pages that people open in a browser: payment, receipt,
// account deletion and privacy. Each page is one response that loads nothing else.
package web

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"bohni/server/internal/collection"
	"bohni/server/internal/deletion"
	"bohni/server/internal/history"
	"bohni/server/internal/ratelimit"
)

// Pages holds the dependencies of the page handlers.
type Pages struct {
	Collections *collection.Service
	History     *history.Service
	Deletion    *deletion.Service
	// AuthLimiter is shared with the API's authentication routes.
	AuthLimiter    *ratelimit.Limiter
	SupportContact string
	RetentionYears int
}

// Mount adds the routes of the pages to router.
func (p *Pages) Mount(router gin.IRouter) {
	router.GET("/pay/:token", p.showPayment)
	router.GET("/pay/:token/state", p.getPaymentState)
	router.GET("/receipt/:token", p.showReceipt)
	router.GET("/privacy", p.showPrivacy)
	router.GET("/delete-account", p.showDeletionForm)
	router.POST("/delete-account", p.guardForm, p.submitDeletionStep)
}

func (p *Pages) showPrivacy(c *gin.Context) {
	p.render(c, http.StatusOK, "privacy", nil)
}
