package httpapi_test

import (
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/httpapi"
	"bohni/server/internal/testutil"
)

// awkwardTexts may be accepted or refused, but must not fail the server.
var awkwardTexts = []string{
	"", " ", "-1", `'; --\`, "%_", "{a,b}", "=1+1<b>", "a\r\nb", "१२३४", "\u202e\u200b😀", "?@x", "99999999999999999999",
	"0000-01-01", "9999-12-31", uuid.Nil.String(),
}

// listViolations returns JSON values that schema forbids.
func listViolations(schema *openapi3.Schema) []any {
	violations := []any{[]any{}, jsonObject{}}
	if !schema.Nullable {
		violations = append(violations, nil)
	}
	if !schema.Type.Is(openapi3.TypeString) {
		return append(violations, "1", 1.5, json.Number("1e30"))
	}
	violations = append(violations, 1, true)
	for _, text := range listTextViolations(schema) {
		violations = append(violations, text)
	}
	return violations
}

// listTextViolations returns strings that schema forbids, in a body or a URL.
func listTextViolations(schema *openapi3.Schema) []string {
	violations := []string{"a\x00b"}
	if schema.MaxLength != nil {
		violations = append(violations, strings.Repeat("क", int(*schema.MaxLength)+1))
	}
	if schema.Format != "" || schema.Pattern != "" || len(schema.Enum) > 0 || !schema.Type.Is(openapi3.TypeString) {
		violations = append(violations, "other", "2026-02-30")
	}
	if schema.Max != nil {
		violations = append(violations, fmt.Sprint(*schema.Max+1), fmt.Sprint(*schema.Min-1))
	}
	return violations
}

func listAwkwardValues(schema *openapi3.Schema) []any {
	if !schema.Type.Is(openapi3.TypeString) {
		return []any{nil, true, 0, -1, math.MaxInt64, math.MinInt64, json.Number("9223372036854775808"), json.Number("1e3"), 100000000000}
	}
	values := []any{nil, json.RawMessage(`"\ud800"`)}
	for _, text := range awkwardTexts {
		values = append(values, text)
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("क", int(*schema.MaxLength)), strings.Repeat("9", int(*schema.MaxLength)))
	}
	return values
}

// inputProbe sends variants of one operation's sample request, as its rightful caller.
type inputProbe struct {
	t           *testing.T
	env         *testutil.Env
	operation   specOperation
	buildSample sampleBuilder
	owner       *testutil.User
	sample      sampleRequest
}

func (p *inputProbe) createRecords() {
	p.owner = p.env.RegisterMerchant()
	p.sample = p.buildSample(p.env, p.owner)
}

// send starts over after a request that changed state or counted a wrong
// attempt, so that each variant reaches the same code.
func (p *inputProbe) send(variant sampleRequest) *testutil.Response {
	var response *testutil.Response
	if p.operation.Extensions["x-access"] == "provider" {
		response = p.env.PostAsProvider(p.operation.path, variant.body)
	} else {
		response = p.owner.Do(p.operation.buildRequest(p.t, p.owner.Client, variant))
	}
	outcome := getOutcome(p.t, response)
	isUnchanged := slices.Contains([]api.ErrorCode{api.ErrorCodeValidationFailed, api.ErrorCodeStepExpired, notFound}, outcome)
	if p.operation.method != http.MethodGet && !isUnchanged {
		p.createRecords()
	}
	return response
}

func (p *inputProbe) sendField(name string, value any) *testutil.Response {
	return p.sendEditedBody(func(body jsonObject) { body[name] = value })
}

func (p *inputProbe) sendEditedBody(edit func(body jsonObject)) *testutil.Response {
	encoded, err := json.Marshal(p.sample.body)
	require.NoError(p.t, err)
	var body jsonObject
	require.NoError(p.t, json.Unmarshal(encoded, &body))
	edit(body)
	return p.send(sampleRequest{id: p.sample.id, body: body})
}

func (p *inputProbe) sendParameter(parameter *openapi3.Parameter, value string) *testutil.Response {
	variant := p.sample
	if parameter.In == openapi3.ParameterInPath {
		variant.id = value
	} else {
		variant.query = url.Values{parameter.Name: {value}}
	}
	return p.send(variant)
}

// getBodySchema returns an empty schema for an operation with no JSON body.
func (p *inputProbe) getBodySchema() *openapi3.Schema {
	if p.operation.RequestBody == nil || p.sample.isUpload {
		return &openapi3.Schema{}
	}
	return p.operation.RequestBody.Value.Content["application/json"].Schema.Value
}

func probeEachOperation(t *testing.T, test func(*testing.T, *inputProbe)) {
	runForEachOperation(t, func(t *testing.T, env *testutil.Env, operation specOperation, stated operationCase) {
		probe := &inputProbe{t: t, env: env, operation: operation, buildSample: stated.buildSample}
		probe.createRecords()
		test(t, probe)
	})
}

func assertFieldRefused(t *testing.T, response *testutil.Response, field string, value any) {
	t.Helper()
	assert.Equal(t, http.StatusUnprocessableEntity, response.Status, "%s = %.40q", field, fmt.Sprint(value))
	assert.Contains(t, string(response.Body), `"`+field+`":"`, "%s = %.40q", field, fmt.Sprint(value))
}

func TestValueOutsideItsSchemaIsRefusedByName(t *testing.T) {
	t.Parallel()
	probeEachOperation(t, func(t *testing.T, probe *inputProbe) {
		for _, parameter := range probe.operation.Parameters {
			for _, text := range append(listTextViolations(parameter.Value.Schema.Value), "\xff") {
				assertFieldRefused(t, probe.sendParameter(parameter.Value, text), parameter.Value.Name, text)
			}
		}
		for name, property := range probe.getBodySchema().Properties {
			for _, value := range listViolations(property.Value) {
				assertFieldRefused(t, probe.sendField(name, value), name, value)
			}
		}
		for _, name := range probe.getBodySchema().Required {
			probe.sendEditedBody(func(body jsonObject) { delete(body, name) }).RequireFieldError(name, api.FieldErrorCodeRequired)
		}
	})
}

func TestAwkwardValueNeverFailsTheServer(t *testing.T) {
	t.Parallel()
	probeEachOperation(t, func(t *testing.T, probe *inputProbe) {
		for _, parameter := range probe.operation.Parameters {
			for _, text := range awkwardTexts {
				assert.Less(t, probe.sendParameter(parameter.Value, text).Status, http.StatusInternalServerError, "%s = %q", parameter.Value.Name, text)
			}
		}
		for name, property := range probe.getBodySchema().Properties {
			for _, value := range listAwkwardValues(property.Value) {
				assert.Less(t, probe.sendField(name, value).Status, http.StatusInternalServerError, "%s = %.40q", name, fmt.Sprint(value))
			}
		}
	})
}

func TestMalformedOrOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	malformedBodies := []string{"", "null", "[]", `"text"`, `{"a":`, "{}{}", "\xff\x00", strings.Repeat("[", 30000)}
	probeEachOperation(t, func(t *testing.T, probe *inputProbe) {
		if probe.operation.RequestBody != nil {
			for _, body := range malformedBodies {
				actual := probe.send(sampleRequest{id: probe.sample.id, body: body})
				assert.Equal(t, http.StatusUnprocessableEntity, actual.Status, "body %.20q", body)
			}
		}
		if !probe.sample.isUpload {
			oversized := sampleRequest{id: probe.sample.id, body: strings.Repeat(" ", httpapi.MaxBodyBytes+1)}
			probe.send(oversized).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
		}
	})
}
