package httpapi

import (
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/metrics"
)

type handlerResult struct {
	status    int
	header    http.Header
	body      string
	readError error
}

// callHandler serves one request with handler, behind the recovery middleware.
func callHandler(t *testing.T, route string, handler gin.HandlerFunc) handlerResult {
	t.Helper()
	engine := gin.New()
	engine.Use(observeRequests(slog.New(slog.DiscardHandler), metrics.New()), recoverPanics)
	engine.GET(route, handler)
	server := httptest.NewServer(engine)
	t.Cleanup(server.Close)

	response, err := server.Client().Get(server.URL + route)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return handlerResult{status: response.StatusCode, header: response.Header, body: string(body), readError: err}
}

func TestPanicIsA500ThatHidesItsCause(t *testing.T) {
	actual := callHandler(t, "/wallet", func(*gin.Context) { panic("pin 4821") })

	assert.Equal(t, http.StatusInternalServerError, actual.status)
	assert.JSONEq(t, `{"code":"internal","message":"internal error","traceId":"`+actual.header.Get(requestIDHeader)+`"}`, actual.body)
}

func TestDownloadThatFailsMidwayDoesNotLookComplete(t *testing.T) {
	actual := callHandler(t, "/statement", func(c *gin.Context) {
		c.String(http.StatusOK, "first row\n")
		c.Writer.Flush()
		writeError(c, errors.New("connection reset"))
	})

	assert.ErrorIs(t, actual.readError, io.ErrUnexpectedEOF)
}

func TestOverloadIsRefusedWithRetryAfter(t *testing.T) {
	operations, err := loadOperations(loadSpec(t))
	require.NoError(t, err)
	full := newGuard(operations, nil, RouterOptions{})
	for range maxSessionRequests {
		full.slots[accessMember] <- struct{}{}
	}

	actual := callHandler(t, "/wallet", full.guardOperation)

	assert.Equal(t, http.StatusServiceUnavailable, actual.status)
	assert.Equal(t, "1", actual.header.Get("Retry-After"))
}
