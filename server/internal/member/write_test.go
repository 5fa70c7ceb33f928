package member_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func setAdminRole(input *api.MemberInput) { input.Role = new(api.RoleAdmin) }

func TestCreateMember_NormalizesText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	member := testserver.Decode[api.Member](server.Admin.Post("/members",
		api.MemberInput{DisplayName: " Dana\n Whitlock ", Email: " Dana@Example.ORG ", Phone: new("  "), EmployeeNumber: new(" 007 ")}))

	assert.Equal(t, "Dana Whitlock", member.DisplayName)
	assert.Equal(t, new("dana@example.org"), member.Email)
	assert.Nil(t, member.Phone)
	assert.Equal(t, new("007"), member.EmployeeNumber)
}

func TestCreateMember_MakesNoDuplicateForRepeatedID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := api.MemberInput{ID: new(uuid.New()), DisplayName: "Dana Whitlock", Email: "dana@example.org"}
	server.Admin.Post("/members", input).RequireSuccess()

	server.Admin.Post("/members", input).RequireSuccess()

	assert.Equal(t, []string{"member.created"}, server.ListAuditActions(*input.ID))
}

func TestCreateMember_RefusesIDsOfAnotherOrganization(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	other := server.CreateOrganization("CEDAR-FALLS")

	server.Admin.Post("/members", api.MemberInput{ID: &other.Admin.ID, DisplayName: "Dana", Email: "dana@example.org"}).
		RequireError(http.StatusConflict, "id_taken")
	server.Admin.Post("/members", api.MemberInput{UnitIDs: &[]uuid.UUID{other.Unit.ID}, DisplayName: "Dana", Email: "dana@example.org"}).
		RequireError(http.StatusNotFound, "not_found")
}

func TestMemberAdministration_RefusesSupervisor(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	omar, dana := server.CreateSupervisor("Omar Reyes", server.Unit), server.CreateMember("Dana Whitlock")

	for _, response := range []*testserver.Response{
		omar.Post("/members", api.MemberInput{DisplayName: "Theo Marsh", Email: "theo@example.org"}),
		omar.PatchMember(omar.ID, testserver.JSON{"role": "admin"}),
		omar.Get("/members/%s/deactivation", dana.ID),
		omar.PostAction("/members/%s/invite", dana.ID),
		omar.PostAction("/members/%s/sign-out", dana.ID),
	} {
		response.RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestUpdateMember_ClearsNullFieldAndKeepsAbsentField(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock", func(input *api.MemberInput) { input.Phone, input.EmployeeNumber = new("555-0101"), new("007") })

	updated := testserver.Decode[api.Member](server.Admin.PatchMember(dana.ID, testserver.JSON{"phone": nil}))

	assert.Nil(t, updated.Phone)
	assert.Equal(t, new("007"), updated.EmployeeNumber)
	assert.Equal(t, updated, testserver.Decode[api.Member](dana.Get("/me")))
}

func TestUpdateMember_WritesNoAuditEntryForUnchangedValues(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	patch := testserver.JSON{"displayName": "Dana Reyes", "unitIds": []string{}}
	server.UpdateMember(dana.ID, patch)

	server.UpdateMember(dana.ID, patch)

	assert.Equal(t, []string{"member.created", "member.updated"}, server.ListAuditActions(dana.ID))
}

func TestUpdateMember_AppliesRoleToExistingSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	grace := server.CreateMember("Grace Okafor", setAdminRole)

	server.UpdateMember(grace.ID, testserver.JSON{"role": "worker"})

	grace.Post("/units", api.UnitInput{Name: "Station 2"}).RequireError(http.StatusForbidden, "forbidden")
}

func TestUpdateMember_KeepsArchivedUnitButAddsNone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.Admin.Patch("/units/"+server.Unit.ID.String(), testserver.JSON{"archived": true}).RequireSuccess()
	patch := testserver.JSON{"phone": "555-0101", "unitIds": dana.UnitIDs}

	server.UpdateMember(dana.ID, patch)
	server.Admin.PatchMember(server.Admin.ID, patch).RequireError(http.StatusConflict, "record_archived")
}

func TestUpdateMember_RefusesToRemoveLastAdmin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateMember("Inactive Admin", setAdminRole, func(input *api.MemberInput) { input.Active = new(false) })

	for _, patch := range []testserver.JSON{{"active": false}, {"role": "supervisor"}} {
		server.Admin.PatchMember(server.Admin.ID, patch).RequireError(http.StatusConflict, "last_admin")
	}
}

func TestUpdateMember_KeepsOneAdminUnderConcurrentDemotions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	grace := server.CreateMember("Grace Okafor", setAdminRole)
	demotion := testserver.JSON{"role": "worker"}

	responses := testserver.RunConcurrently(
		func() *testserver.Response { return grace.PatchMember(grace.ID, demotion) },
		func() *testserver.Response { return server.Admin.PatchMember(server.Admin.ID, demotion) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, testserver.ListStatuses(responses))
}
