package web

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (p *Pages) showReceipt(c *gin.Context) {
	receipt, err := p.History.GetReceipt(c.Request.Context(), c.Param("token"))
	if err != nil {
		p.renderError(c, err)
		return
	}
	p.render(c, http.StatusOK, "receipt", receipt)
}
