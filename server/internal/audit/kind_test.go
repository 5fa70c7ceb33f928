package audit

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server"
	"turnout/server/internal/api"
)

func TestGetKind_CoversEveryActionOfContract(t *testing.T) {
	t.Parallel()
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	require.NoError(t, err)
	actions := document.Components.Schemas["AuditAction"].Value.Enum
	require.NotEmpty(t, actions)

	for _, action := range actions {
		assert.True(t, getKind(api.AuditAction(action.(string))).Valid(), "action %s has no kind", action)
	}
}
