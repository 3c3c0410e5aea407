package httpapi_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/testutil"
)

// specOperation is one operation of the contract.
type specOperation struct {
	*openapi3.Operation

	method string
	path   string
}

// sampleRequest is a well-formed request about the records of one business.
type sampleRequest struct {
	id       string
	query    url.Values
	body     any
	isUpload bool
}

// runForEachOperation runs a subtest for every operation of the contract, and
// fails for one that operationCases lacks.
func runForEachOperation(t *testing.T, test func(*testing.T, *testutil.Env, specOperation, operationCase)) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	env := testutil.Start(t)
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				stated, isStated := operationCases[operation.OperationID]
				require.True(t, isStated, "add %s to operationCases", operation.OperationID)
				test(t, env.ForTest(t), specOperation{Operation: operation, method: method, path: path}, stated)
			})
		}
	}
}

func (o specOperation) buildRequest(t *testing.T, client *testutil.Client, sample sampleRequest) *http.Request {
	if sample.isUpload {
		return client.NewUploadRequest("file", testutil.EncodePNG(t))
	}
	path := strings.Replace(o.path, "{id}", url.PathEscape(sample.id), 1)
	return client.NewRequest(o.method, path+"?"+sample.query.Encode(), sample.body)
}

// getOutcome returns allowed for a 2xx response, and otherwise the error's code.
func getOutcome(t *testing.T, response *testutil.Response) api.ErrorCode {
	if response.Status < http.StatusMultipleChoices {
		return allowed
	}
	var refusal api.Error
	require.NoError(t, json.Unmarshal(response.Body, &refusal))
	return refusal.Code
}
