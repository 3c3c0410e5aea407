package httpapi

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

// accessLevel is a value of the contract's x-access extension.
type accessLevel string

const (
	accessPublic   accessLevel = "public"
	accessProvider accessLevel = "provider"
	accessSetup    accessLevel = "setup"
	accessMember   accessLevel = "member"
	accessOwner    accessLevel = "owner"
)

// requestTimeout is below the app's 15 s timeout, so that the app gets an answer.
const requestTimeout = 12 * time.Second

// securitySchemes names the scheme that an operation of each level must declare.
var securitySchemes = map[accessLevel]string{
	accessPublic:   "",
	accessProvider: "providerSignature",
	accessSetup:    "sessionToken",
	accessMember:   "sessionToken",
	accessOwner:    "sessionToken",
}

// transferTimeouts replaces requestTimeout for operations that move a file.
var transferTimeouts = map[string]time.Duration{
	"uploadAttachment": 2 * time.Minute,
	"getAttachment":    2 * time.Minute,
	"getStatement":     30 * time.Minute,
}

// operation is what the middleware needs from one operation of the contract.
type operation struct {
	spec                   *openapi3.Operation
	access                 accessLevel
	requiresActiveBusiness bool
	isRateLimited          bool
	// jsonSchema is nil unless the request body is JSON.
	jsonSchema *openapi3.Schema
	isUpload   bool
	// transferTimeout is zero unless the operation moves a file.
	transferTimeout time.Duration
}

// routeKey identifies an operation by its method and Gin route pattern.
type routeKey struct {
	method string
	route  string
}

// loadOperations fails if an operation does not state who may call it.
func loadOperations(spec *openapi3.T) (map[routeKey]*operation, error) {
	toRoutePattern := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]*operation{}
	for path, item := range spec.Paths.Map() {
		for method, specOperation := range item.Operations() {
			loaded, err := newOperation(specOperation, spec.Security)
			if err != nil {
				return nil, fmt.Errorf("openapi.yaml: %s %s: %w", method, path, err)
			}
			operations[routeKey{method: method, route: toRoutePattern.Replace(path)}] = loaded
		}
	}
	return operations, nil
}

func newOperation(spec *openapi3.Operation, defaultSecurity openapi3.SecurityRequirements) (*operation, error) {
	name, _ := spec.Extensions["x-access"].(string)
	access := accessLevel(name)
	expectedScheme, isKnown := securitySchemes[access]
	if !isKnown {
		return nil, fmt.Errorf("x-access is %q, expected public, provider, setup, member or owner", name)
	}
	security := defaultSecurity
	if spec.Security != nil {
		security = *spec.Security
	}
	if scheme := joinSchemeNames(security); scheme != expectedScheme {
		return nil, fmt.Errorf("x-access %s needs the security scheme %q, found %q", access, expectedScheme, scheme)
	}

	loaded := &operation{
		spec:                   spec,
		access:                 access,
		requiresActiveBusiness: spec.Extensions["x-requires-active-business"] == true,
		isRateLimited:          access == accessPublic && slices.Contains(spec.Tags, "auth"),
		transferTimeout:        transferTimeouts[spec.OperationID],
	}
	if spec.RequestBody != nil {
		content := spec.RequestBody.Value.Content
		loaded.isUpload = content["multipart/form-data"] != nil
		if mediaType := content["application/json"]; mediaType != nil {
			loaded.jsonSchema = mediaType.Schema.Value
		}
	}
	return loaded, nil
}

func joinSchemeNames(security openapi3.SecurityRequirements) string {
	var names []string
	for _, requirement := range security {
		for name := range requirement {
			names = append(names, name)
		}
	}
	return strings.Join(names, ",")
}
