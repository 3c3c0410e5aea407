package app

import (
	"github.com/gin-gonic/gin"

	"bohni/server/internal/web"
)

// mountPages adds the routes of the web pages.
func (a *App) mountPages(router gin.IRouter) {
	pages := &web.Pages{
		Collections:    a.Services.Collections,
		History:        a.Services.History,
		Deletion:       a.Deletion,
		AuthLimiter:    a.authLimiter,
		SupportContact: a.options.Settings.SupportContact,
		RetentionYears: a.options.Settings.RetentionYears,
	}
	pages.Mount(router)
}
