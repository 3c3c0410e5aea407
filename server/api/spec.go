// Package api holds the OpenAPI contract, and the models and Gin server
// interface generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config models.config.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.config.yaml openapi.yaml

//go:embed openapi.yaml
var specYAML []byte

// LoadSpec parses the embedded contract.
func LoadSpec() (*openapi3.T, error) {
	spec, err := openapi3.NewLoader().LoadFromData(specYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return spec, nil
}
