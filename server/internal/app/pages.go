package app

import "github.com/gin-gonic/gin"

// mountPages adds the routes of the web pages.
func (a *App) mountPages(_ gin.IRouter) {}
