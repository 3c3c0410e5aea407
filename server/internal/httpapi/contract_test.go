package httpapi

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
)

func loadSpec(t *testing.T) *openapi3.T {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	return spec
}

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	for _, code := range loadSpec(t).Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByCode, api.ErrorCode(code.(string)))
	}
}

func TestOperationWithoutAnAccessLevelPreventsStartUp(t *testing.T) {
	spec := loadSpec(t)
	delete(spec.Paths.Value("/wallet").Get.Extensions, "x-access")

	_, err := loadOperations(spec)

	assert.ErrorContains(t, err, "GET /wallet: x-access")
}

func TestAccessLevelThatContradictsSecurityPreventsStartUp(t *testing.T) {
	spec := loadSpec(t)
	spec.Paths.Value("/wallet").Get.Extensions["x-access"] = "public"

	_, err := loadOperations(spec)

	assert.ErrorContains(t, err, `found "sessionToken"`)
}
