package access_test

import (
	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

type rotationRecords struct {
	rotationID, unusedRotationID, crewID, membershipID, generationID uuid.UUID
}

func buildCycle(crewID any) JSON {
	return JSON{
		"anchorDate": "2027-02-01",
		"shiftTypes": []any{JSON{"symbol": "D", "startTime": "07:00", "endTime": "19:00"}},
		"crews":      []any{JSON{"id": crewID, "name": "A", "pattern": "DOO", "offsetDays": 0}},
	}
}

func (o *organization) createRotations() {
	o.crewID = uuid.New()
	o.rotationID = decodeID(o.Admin.Post("/rotations", JSON{"name": "Days", "cycle": buildCycle(o.crewID)}))
	o.unusedRotationID = decodeID(o.Admin.Post("/rotations", JSON{"name": "Reserve", "cycle": buildCycle(uuid.New())}))
	rotationPath := "/rotations/" + o.rotationID.String()
	crewMembers := JSON{"memberIds": []any{o.counterpart.ID}, "crewIds": []any{o.crewID}, "startDate": "2027-02-01"}
	o.membershipID = testserver.Decode[api.CrewMembershipList](o.Admin.Post(rotationPath+"/memberships", crewMembers)).Items[0].ID
	createGeneration := func(endDate string) uuid.UUID {
		return decodeID(o.Admin.Post(rotationPath+"/generations", JSON{"startDate": "2027-02-01", "endDate": endDate}))
	}
	o.Admin.PostAction("/generations/%s/advance", createGeneration("2027-02-06")).RequireSuccess()
	o.generationID = createGeneration("2027-02-12")
}

func buildRotationRows(o *organization) []row {
	rotation, membership := JSON{"id": o.rotationID}, JSON{"id": o.membershipID}
	cycle := buildCycle(newRecordID)
	generation := JSON{"id": newRecordID, "startDate": "2027-02-04", "endDate": "2027-02-12"}
	move := JSON{"startDate": "2027-02-03", "destination": JSON{"rotationId": o.rotationID, "crewId": o.crewID, "unitId": o.otherUnitID, "positionId": o.Position.ID}}
	return []row{
		{route: "GET /rotation-presets", allowed: onlyAdmin},
		{route: "POST /rotation-calendar", allowed: onlyAdmin, body: JSON{"cycle": cycle, "startDate": "2027-02-01", "endDate": "2027-02-28"}},
		{route: "GET /rotations", allowed: onlyAdmin},
		{route: "POST /rotations", allowed: onlyAdmin, body: JSON{"id": newRecordID, "name": "Nights", "cycle": cycle}},
		{route: "GET /rotations/{id}", allowed: onlyAdmin, params: rotation},
		{route: "PATCH /rotations/{id}", allowed: onlyAdmin, params: JSON{"id": o.unusedRotationID}, body: JSON{"cycle": cycle}},
		{route: "GET /rotations/{id}/memberships", allowed: onlyAdmin, params: JSON{"id": o.rotationID, "crewId": o.crewID}},
		{route: "POST /rotations/{id}/memberships", allowed: onlyAdmin, params: rotation, body: JSON{
			"memberIds": []any{o.workerID}, "crewIds": []any{o.crewID}, "startDate": "2027-02-01", "unitId": o.Unit.ID, "positionId": o.Position.ID,
		}},
		{route: "GET /crew-candidates", allowed: onlyAdmin, params: JSON{"startDate": "2027-02-01"}},
		{route: "POST /crew-memberships/{id}/move-preview", allowed: onlyAdmin, params: membership, body: move},
		{route: "POST /crew-memberships/{id}/move", allowed: onlyAdmin, params: membership, body: move},
		{route: "POST /rotations/{id}/generation-preview", allowed: onlyAdmin, params: rotation, body: generation},
		{route: "POST /rotations/{id}/generations", allowed: onlyAdmin, params: rotation, body: generation},
		{route: "POST /generations/{id}/advance", allowed: onlyAdmin, params: JSON{"id": o.generationID}},
	}
}
