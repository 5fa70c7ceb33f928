package access_test

import "github.com/samber/lo"

const (
	membersCSV = "Name,Email,Role,Units,Positions,Sick\nTheo Marsh,recruit@example.org,admin,Station 1,Paramedic,24\n"
	shiftsCSV  = "Date,Start,End,Unit,Position,Employee\n2027-01-16,07:00,15:00,Station 1,Paramedic," + privateEmail + "\n"
)

func buildImportRows(o *organization) []row {
	return []row{
		{route: "POST /imports/members", allowed: onlyAdmin, body: JSON{"file": membersCSV}},
		{route: "POST /imports/shifts", allowed: onlyAdmin, body: JSON{"file": shiftsCSV}},
		{route: "GET /imports/template", allowed: onlyAdmin, params: JSON{"kind": "members"}},
		{route: "GET /exports/members", allowed: onlyAdmin},
		{route: "GET /exports/shifts", allowed: onlyAdmin, params: januaryRange},
		{route: "GET /exports/shifts", allowed: onlyAdmin, params: lo.Assign(januaryRange, JSON{"unitId": o.Unit.ID})},
	}
}
