package organization_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestCreateUnit_MakesNoDuplicateForRepeatedID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := api.UnitInput{ID: new(uuid.New()), Name: "Station 2"}
	server.Admin.Post("/units", input).RequireSuccess()

	server.Admin.Post("/units", input).RequireSuccess()

	assert.Equal(t, []string{"unit.created"}, server.ListAuditActions(*input.ID))
}

func TestUpdateUnit_RefusesBlankOrDuplicateName(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	path := "/units/" + server.CreateUnit("Station 2").ID.String()

	server.Admin.Patch(path, testserver.JSON{"name": " "}).RequireError(http.StatusBadRequest, "blank_name")
	server.Admin.Patch(path, testserver.JSON{"name": " station 1 "}).RequireError(http.StatusConflict, "unit_name_taken")
}

func TestUpdateUnit_ArchivesAndRestores(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	path, shiftInput := "/units/"+server.Unit.ID.String(), server.BuildShiftInput(nil, "01-11 07:00", "01-11 15:00")

	server.Admin.Patch(path, testserver.JSON{"archived": true}).RequireSuccess()
	server.Admin.Post("/shifts", shiftInput).RequireError(http.StatusConflict, "record_archived")
	server.Admin.Patch(path, testserver.JSON{"archived": false}).RequireSuccess()
	server.Admin.Post("/shifts", shiftInput).RequireSuccess()

	assert.Equal(t, []string{"unit.created", "unit.archived", "unit.restored"}, server.ListAuditActions(server.Unit.ID))
}

func TestUpdateUnit_SetsAndClearsGeofence(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, geofence := range []*api.Geofence{{Lat: 41.88, Lng: -87.63, RadiusM: 150}, nil} {
		server.Admin.Patch("/units/"+server.Unit.ID.String(), testserver.JSON{"geofence": geofence}).RequireSuccess()

		assert.Equal(t, geofence, getOrganization(server).Units[0].Geofence)
	}
}

func TestUpdatePosition_ClearsOnlyNullLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	path := "/positions/" + server.Position.ID.String()
	server.Admin.Patch(path, testserver.JSON{"minRestHours": 8, "maxContinuousHours": 36}).RequireSuccess()

	server.Admin.Patch(path, testserver.JSON{"minRestHours": nil}).RequireSuccess()

	position := getOrganization(server).Positions[0]
	assert.Nil(t, position.MinRestHours)
	assert.Equal(t, new(36), position.MaxContinuousHours)
}

func TestUpdatePtoType_FixesUnitOnceUsed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	ptoType := server.CreatePtoType("Personal", api.PtoUnitHours)
	path := "/pto-types/" + ptoType.ID.String()
	server.Admin.Patch(path, testserver.JSON{"unit": "days"}).RequireSuccess()

	server.AdjustBalance(server.CreateMember("Dana Whitlock"), ptoType, 3)

	server.Admin.Patch(path, testserver.JSON{"unit": "hours"}).RequireError(http.StatusConflict, "pto_unit_fixed")
	server.Admin.Patch(path, testserver.JSON{"unit": "days", "name": "Personal days"}).RequireSuccess()
}

func TestDeleteRecord_RemovesUnreferencedRecord(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := getOrganization(server)

	server.Admin.Delete("/units/%s", server.CreateUnit("Station 2").ID).RequireSuccess()
	server.Admin.Delete("/positions/%s", server.CreatePosition("Captain").ID).RequireSuccess()
	server.Admin.Delete("/pto-types/%s", server.CreatePtoType("Sick", api.PtoUnitHours).ID).RequireSuccess()

	assert.Equal(t, expected, getOrganization(server))
}

func TestDeleteRecord_RefusesRecordInUse(t *testing.T) {
	t.Parallel()
	for name, addReference := range map[string]func(*testserver.Server){
		"member": func(server *testserver.Server) { server.CreateMember("Dana Whitlock") },
		"shift":  func(server *testserver.Server) { server.CreateShift(nil, "01-11 07:00", "01-11 15:00") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)

			addReference(server)

			server.Admin.Delete("/units/%s", server.Unit.ID).RequireError(http.StatusConflict, "record_in_use")
			server.Admin.Delete("/positions/%s", server.Position.ID).RequireError(http.StatusConflict, "record_in_use")
		})
	}
}

func TestDeleteUnit_KeepsLastUnit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Admin.Delete("/units/%s", server.Unit.ID).RequireError(http.StatusConflict, "last_unit")

	assert.Len(t, getOrganization(server).Units, 1)
}

func TestOrganizationAdministration_RefusesSupervisor(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	omar := server.CreateSupervisor("Omar Reyes", server.Unit)

	for _, response := range []*testserver.Response{
		omar.Post("/organization/setup", buildSetup()),
		omar.Patch("/organization", testserver.JSON{"clockGraceMin": 60}),
		omar.Patch("/units/"+server.Unit.ID.String(), testserver.JSON{"name": "Headquarters"}),
		omar.Delete("/positions/%s", server.Position.ID),
	} {
		response.RequireError(http.StatusForbidden, "forbidden")
	}
}
