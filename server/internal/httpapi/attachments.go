package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func limitUpload(c *gin.Context) error {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, 5<<20+MaxBodyBytes)
	return nil
}
