package organization_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func buildSetup() api.OrganizationSetup {
	return api.OrganizationSetup{
		AdminName: "Sam Rivera",
		Settings:  api.OrganizationPatch{Name: new("Cedar Falls Fire"), TimeZone: new("America/Denver")},
		Units:     []api.UnitInput{{Name: "Station 10"}, {Name: " station  2 "}, {Name: "STATION 1"}},
		Positions: []api.PositionInput{{Name: "Captain"}},
		PtoTypes:  []api.PtoTypeInput{{Name: "Personal", Unit: api.PtoUnitDays}},
	}
}

func getOrganization(server *testserver.Server) api.Organization {
	return testserver.Decode[api.Organization](server.Admin.Get("/organization"))
}

func TestSetUpOrganization_AppliesEveryPart(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	organization := testserver.Decode[api.Organization](server.Admin.Post("/organization/setup", buildSetup()))

	assert.Equal(t, "America/Denver", organization.TimeZone)
	assert.Equal(t, []string{"Station 1", "station 2", "Station 10"}, lo.Map(organization.Units, func(unit api.Unit, _ int) string { return unit.Name }))
	assert.Equal(t, "Captain", organization.Positions[0].Name)
	assert.Equal(t, api.PtoUnitDays, organization.PtoTypes[0].Unit)
	assert.Equal(t, "Sam Rivera", testserver.Decode[api.Member](server.Admin.Get("/me")).DisplayName)
}

func TestSetUpOrganization_ChangesNothingWhenRepeated(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := testserver.Decode[api.Organization](server.Admin.Post("/organization/setup", buildSetup()))
	expectedActions := server.ListAuditActions(expected.ID)

	actual := testserver.Decode[api.Organization](server.Admin.Post("/organization/setup", buildSetup()))

	assert.Equal(t, expected, actual)
	assert.Equal(t, expectedActions, server.ListAuditActions(actual.ID))
}

func TestSetUpOrganization_ChangesNothingWhenOnePartIsInvalid(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected, setup := getOrganization(server), buildSetup()
	setup.PtoTypes[0].Name = "  "

	server.Admin.Post("/organization/setup", setup).RequireError(http.StatusBadRequest, "blank_name")

	assert.Equal(t, expected, getOrganization(server))
}

func TestUpdateOrganization_RefusesInvalidSettings(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Admin.Patch("/organization", testserver.JSON{"name": " \t"}).RequireError(http.StatusBadRequest, "blank_name")
	for _, timeZone := range []string{"Local", "localtime", "America//Chicago"} {
		server.Admin.Patch("/organization", testserver.JSON{"timeZone": timeZone}).RequireError(http.StatusBadRequest, "invalid_time_zone")
	}
	geofence := testserver.JSON{"lat": 44, "lng": -89, "radiusM": 100, "radiusm": -1}
	server.Admin.Patch("/organization", testserver.JSON{"geofence": geofence}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestUpdateOrganization_CreditsFirstScheduledOnlyInPublicAgency(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Admin.Patch("/organization", testserver.JSON{"coverCreditRule": "first_scheduled"}).RequireError(http.StatusConflict, "credit_rule_not_allowed")
	server.UpdateSettings(testserver.JSON{"isPublicAgency": true, "swapCreditRule": "first_scheduled"})
	server.Admin.Patch("/organization", testserver.JSON{"isPublicAgency": false}).RequireError(http.StatusConflict, "credit_rule_not_allowed")
}

func TestGetOrganization_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expectedQueryCount := server.CountQueries(func() { getOrganization(server) })

	server.Admin.Post("/organization/setup", buildSetup()).RequireSuccess()

	assert.Equal(t, expectedQueryCount, server.CountQueries(func() { getOrganization(server) }))
}
