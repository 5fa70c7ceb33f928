package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func buildCreationInput(organizationCode, email string) api.SignInCodeInput {
	input := buildCodeInput(email)
	input.OrganizationCode, input.CreateOrganization = organizationCode, new(true)
	return input
}

func TestCreateOrganization_MakesCreatorTheOnlyAdmin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	creator := signInByMail(server, buildCreationInput("cedar-falls", "sam@example.org"))

	members := testserver.Decode[api.MemberList](creator.Get("/members")).Items
	require.Len(t, members, 1)
	assert.Equal(t, api.RoleAdmin, members[0].Role)
}

func TestCreateOrganization_WaitsForVerification(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	requestCode(server, buildCreationInput("CEDAR-FALLS", "sam@example.org")).RequireSuccess()

	server.NewClientWithToken("").Get("/auth/organization?organizationCode=CEDAR-FALLS").RequireError(http.StatusNotFound, "unknown_organization")
}

func TestCreateOrganization_GivesCodeToFirstVerifier(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	laterVerification := receiveCode(server, buildCreationInput("CEDAR-FALLS", "kim@example.org"))

	signInByMail(server, buildCreationInput("CEDAR-FALLS", "sam@example.org"))

	verifyCode(server, laterVerification).RequireError(http.StatusConflict, "organization_code_taken")
}

func TestCreateOrganization_RefusesUnusableCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	requestCode(server, buildCreationInput("pine-harbor", "sam@example.org")).RequireError(http.StatusConflict, "organization_code_taken")
	requestCode(server, buildCreationInput("Cedar Falls", "sam@example.org")).RequireError(http.StatusBadRequest, "invalid_organization_code")
}

func TestCreateOrganization_RefusesEveryoneWithEmptyAllowlist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithSettings(map[string]string{"ORGANIZATION_CREATOR_ALLOWLIST": ""}))

	requestCode(server, buildCreationInput("CEDAR-FALLS", "sam@example.org")).RequireError(http.StatusForbidden, "creator_not_allowed")
}
