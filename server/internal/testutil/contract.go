package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
)

var getSpec = sync.OnceValues(api.LoadSpec)

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := getSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// checkResponse ignores a request that matches no operation, such as a web page.
func checkResponse(t testing.TB, request *http.Request, response *Response) {
	t.Helper()
	router, err := getSpecRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	err = openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	})
	assert.NoError(t, err, "%s %s answered %d outside the contract", request.Method, request.URL.Path, response.Status)
}

func checkLiveMessage(t testing.TB, message []byte) {
	t.Helper()
	spec, err := getSpec()
	require.NoError(t, err)
	var value any
	require.NoError(t, json.Unmarshal(message, &value))
	assert.NoError(t, spec.Components.Schemas["LiveMessage"].Value.VisitJSON(value), "socket message %s is outside the contract", message)
}
