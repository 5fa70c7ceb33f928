package access_test

import "github.com/samber/lo"

func buildSignInRows(o *organization) []row {
	signIn := JSON{"organizationCode": o.Code, "codeChallenge": codeChallenge, "state": "state-1", "redirectUri": redirectURI}
	return []row{
		{route: "GET /healthz", allowed: everyone},
		{route: "GET /readyz", allowed: everyone},
		{route: "GET /auth/organization", allowed: everyone, params: JSON{"organizationCode": o.Code}},
		{route: "GET /auth/sign-in", allowed: everyone, params: signIn},
		{route: "POST /auth/code", allowed: everyone, body: lo.Assign(signIn, JSON{"email": privateEmail}), writesOnRepeat: true},
		{route: "POST /auth/verify", allowed: everyone, body: JSON{"challengeId": o.challengeID, "code": signInCode}},
		{route: "POST /auth/token", allowed: everyone, body: JSON{"token": o.redirectToken, "codeVerifier": codeVerifier}},
		{route: "POST /auth/sign-out", allowed: members},
		{route: "GET /me", allowed: members},
	}
}

func buildOrganizationRows(o *organization) []row {
	geofence := JSON{"lat": 44.5, "lng": -89.5, "radiusM": 150}
	settings := JSON{"name": "County Fire", "geofence": geofence, "allowedNotifyCategories": []any{"swap"}}
	unit := JSON{"id": newRecordID, "name": "Station 9", "geofence": geofence}
	position := JSON{"id": newRecordID, "name": "Captain"}
	ptoType := JSON{"id": newRecordID, "name": "Vacation", "unit": "hours"}
	return []row{
		{route: "GET /organization", allowed: members},
		{route: "PATCH /organization", allowed: onlyAdmin, body: settings},
		{route: "POST /organization/setup", allowed: onlyAdmin, body: JSON{
			"adminName": "Grace Okafor", "settings": settings, "units": []any{unit}, "positions": []any{position}, "ptoTypes": []any{ptoType},
		}},
		{route: "POST /units", allowed: onlyAdmin, body: unit},
		{route: "PATCH /units/{id}", allowed: onlyAdmin, params: JSON{"id": o.Unit.ID}, body: JSON{"geofence": geofence}},
		{route: "DELETE /units/{id}", allowed: onlyAdmin, params: JSON{"id": o.unusedUnitID}},
		{route: "POST /positions", allowed: onlyAdmin, body: position},
		{route: "PATCH /positions/{id}", allowed: onlyAdmin, params: JSON{"id": o.Position.ID}, body: JSON{"minRestHours": 8}},
		{route: "DELETE /positions/{id}", allowed: onlyAdmin, params: JSON{"id": o.unusedPositionID}},
		{route: "POST /pto-types", allowed: onlyAdmin, body: ptoType},
		{route: "PATCH /pto-types/{id}", allowed: onlyAdmin, params: JSON{"id": o.ptoTypeID}, body: JSON{"name": "Sick leave"}},
		{route: "DELETE /pto-types/{id}", allowed: onlyAdmin, params: JSON{"id": o.unusedPtoTypeID}},
	}
}

func buildMemberRows(o *organization) []row {
	member := JSON{"id": o.workerID}
	assignments := JSON{"unitIds": []any{o.otherUnitID}, "positionIds": []any{o.Position.ID}}
	return []row{
		{route: "GET /members", allowed: members},
		{route: "GET /members", allowed: members, params: JSON{"unitId": o.Unit.ID, "positionId": o.Position.ID}},
		{route: "POST /members", allowed: onlyAdmin, body: lo.Assign(assignments, JSON{
			"id": newRecordID, "email": "recruit@example.org", "displayName": "Theo Marsh", "sendInvitation": true,
		})},
		{route: "GET /members/{id}", allowed: members, params: member},
		{route: "PATCH /members/{id}", allowed: onlyAdmin, params: member, body: lo.Assign(assignments, JSON{"role": "admin"})},
		{route: "GET /members/{id}/deactivation", allowed: onlyAdmin, params: member},
		{route: "POST /members/{id}/invite", allowed: onlyAdmin, params: member},
		{route: "POST /members/{id}/sign-out", allowed: onlyAdmin, params: member, writesOnRepeat: true},
	}
}
