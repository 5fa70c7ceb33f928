package access_test

import "github.com/samber/lo"

// januaryRange holds every record of an organization.
var januaryRange = JSON{"from": parseTime("01-01 00:00"), "to": parseTime("02-01 00:00")}

// buildShiftTerms describes a shift on a Saturday that has a staffing requirement and no shifts.
func (o *organization) buildShiftTerms() JSON {
	return JSON{"unitId": o.Unit.ID, "positionId": o.Position.ID, "start": parseTime("01-16 07:00"), "end": parseTime("01-16 15:00")}
}

func buildShiftRows(o *organization) []row {
	assignedShift := lo.Assign(o.buildShiftTerms(), JSON{"assigneeId": o.counterpart.ID, "bidCloseAt": parseTime("01-15 07:00")})
	newShift := lo.Assign(assignedShift, JSON{"id": newRecordID})
	series := JSON{"shift": newShift, "repetition": JSON{"weekdays": []any{6}, "endDate": "2027-01-23"}}
	weekCopy := JSON{"sourceStartDate": "2027-01-03", "targetStartDate": "2027-02-07", "unitIds": []any{o.Unit.ID}}
	drafts := JSON{"shiftIds": []any{o.draftID}}
	return []row{
		{route: "GET /shifts", allowed: members, params: lo.Assign(januaryRange, JSON{
			"status": []any{"draft", "published", "open", "cancelled"}, "includeColleagues": true,
		})},
		{route: "GET /shifts", allowed: members, params: lo.Assign(januaryRange, JSON{"assigneeId": o.workerID, "unitId": o.Unit.ID, "positionId": o.Position.ID})},
		{route: "GET /shifts/open", allowed: members},
		{route: "GET /shifts/{id}", allowed: members, params: JSON{"id": o.mandatoryShiftID}},
		{route: "GET /shifts/{id}", allowed: onlyAdmin, params: JSON{"id": o.draftID}, isHidden: true},
		{route: "POST /shifts", allowed: onlyAdmin, body: newShift},
		{route: "PATCH /shifts/{id}", allowed: onlyAdmin, params: JSON{"id": o.shiftID}, body: assignedShift},
		{route: "GET /shifts/assignee-options", allowed: onlyAdmin, params: lo.Assign(o.buildShiftTerms(), JSON{"shiftId": o.shiftID})},
		{route: "POST /shifts/series", allowed: onlyAdmin, body: series},
		{route: "POST /shifts/series/preview", allowed: onlyAdmin, body: series},
		{route: "POST /shifts/week-copies", allowed: onlyAdmin, body: weekCopy},
		{route: "POST /shifts/week-copies/preview", allowed: onlyAdmin, body: weekCopy},
		{route: "GET /shifts/drafts", allowed: onlyAdmin},
		{route: "POST /shifts/drafts/publish", allowed: onlyAdmin, body: drafts},
		{route: "POST /shifts/drafts/discard", allowed: onlyAdmin, body: drafts},
	}
}

func buildVacancyRows(o *organization) []row {
	openShift := JSON{"id": o.openShiftID}
	return []row{
		{route: "GET /shifts/{id}/candidates", allowed: unitApprovers, params: openShift},
		{route: "POST /shifts/{id}/assign", allowed: unitApprovers, params: openShift, body: JSON{"id": newRecordID, "memberId": o.workerID, "kind": "volunteer"}},
		{route: "POST /shifts/{id}/acknowledge", allowed: onlyWorker, params: JSON{"id": o.mandatoryShiftID}},
		{route: "POST /shifts/{id}/split", allowed: unitApprovers, params: JSON{"id": o.shiftID}, body: JSON{
			"newParts": []any{JSON{"id": newRecordID, "start": parseTime("01-11 11:00")}},
		}},
	}
}

func buildCoverageRows(o *organization) []row {
	return []row{
		{route: "GET /staffing-requirements", allowed: allApprovers},
		{route: "PUT /staffing-requirements/{id}", allowed: onlyAdmin, params: JSON{"id": newRecordID}, body: o.buildRequirementBody(2)},
		{route: "DELETE /staffing-requirements/{id}", allowed: onlyAdmin, params: JSON{"id": o.requirementID}},
		{route: "GET /coverage", allowed: members, params: JSON{"startDate": "2027-01-10", "endDate": "2027-01-16"}},
		{route: "POST /coverage/open-shifts", allowed: unitApprovers, body: o.buildShiftTerms()},
		{route: "GET /schedule-status", allowed: onlyAdmin},
	}
}

func buildAuditRows(o *organization) []row {
	return []row{
		{route: "GET /audit-entries", allowed: onlyAdmin},
		{route: "GET /audit-entries", allowed: onlyAdmin, params: JSON{"memberId": o.workerID, "startDate": "2027-01-01", "endDate": "2027-01-31", "limit": 5}},
		{route: "GET /shifts/{id}/history", allowed: unitApprovers, params: JSON{"id": o.vacatedShiftID}},
	}
}
