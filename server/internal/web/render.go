package web

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"

	"bohni/server/internal/httpapi"
	"bohni/server/internal/money"
)

var (
	//go:embed templates/*.gohtml
	templateFiles embed.FS
	//go:embed assets/page.css
	stylesheet string
	//go:embed assets/payment.js
	paymentScript string
)

var templates = template.Must(template.New("").Funcs(template.FuncMap{
	"formatRupees":     money.FormatRupees,
	"formatReference":  formatReference,
	"getStylesheet":    func() template.CSS { return template.CSS(stylesheet) },
	"getPaymentScript": func() template.JS { return template.JS(paymentScript) },
}).ParseFS(templateFiles, "templates/*.gohtml"))

var contentSecurityPolicy = fmt.Sprintf(
	"default-src 'none'; style-src %s; script-src %s; img-src data:; connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
	hashInlineSource(stylesheet), hashInlineSource(paymentScript),
)

// view is the data of every template.
type view struct {
	locale

	// CanSwitchLanguage is false for the answer to a form, which a link cannot repeat.
	CanSwitchLanguage bool
	SupportContact    string
	RetentionYears    int
	Page              any
}

func (p *Pages) render(c *gin.Context, status int, templateName string, page any) {
	var body bytes.Buffer
	err := templates.ExecuteTemplate(&body, templateName, view{
		locale:            selectLocale(c.Request),
		CanSwitchLanguage: c.Request.Method == http.MethodGet,
		SupportContact:    p.SupportContact,
		RetentionYears:    p.RetentionYears,
		Page:              page,
	})
	if err != nil {
		_ = c.AbortWithError(http.StatusInternalServerError, fmt.Errorf("render template %s: %w", templateName, err))
		return
	}
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	// The path holds a token.
	c.Header("Referrer-Policy", "same-origin")
	c.Data(status, "text/html; charset=utf-8", body.Bytes())
}

func (p *Pages) renderError(c *gin.Context, err error) {
	_ = c.Error(err)
	_, status := httpapi.ClassifyError(c, err)
	if status == http.StatusNotFound {
		p.render(c, status, "not_found", nil)
		return
	}
	p.render(c, status, "failure", nil)
}

func hashInlineSource(source string) string {
	digest := sha256.Sum256([]byte(source))
	return "'sha256-" + base64.StdEncoding.EncodeToString(digest[:]) + "'"
}
