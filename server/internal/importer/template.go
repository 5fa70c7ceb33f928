package importer

import (
	"slices"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/spreadsheet"
)

var templatesByKind = map[api.ImportKind]spreadsheet.Table{
	api.ImportKindMembers: {
		Header: slices.Concat(memberTitles, []string{"Vacation", "Sick"}),
		Rows: [][]any{
			{"Alex Rivera", "alex.rivera@example.org", "00101", "worker", "Station 1", "Paramedic", "2016-03-14", "555-0101", 120.5, 96},
			{"Sam Okoye", "sam.okoye@example.org", "00102", "supervisor", "Station 1, Station 2", "Captain, Paramedic", "2004-09-27", "", 288, 410.25},
		},
	},
	api.ImportKindShifts: {
		Header: shiftTitles,
		Rows: [][]any{
			{"2027-07-02", "07:00", "07:00", "Station 1", "Paramedic", "Alex Rivera", "Rig check at 07:15"},
			{"2027-07-05", "19:00", "07:00", "Station 1", "Paramedic", "00101", ""},
			{"2027-07-14", "07:00", "07:00 +2", "Station 2", "Captain", "sam.okoye@example.org", "48 hours"},
			{"2027-07-15", "07:00", "19:00", "Station 2", "Paramedic", "", "Open for bids"},
		},
	},
}

// BuildTemplate returns an example file with the standard columns.
func (s *Service) BuildTemplate(actor authorization.Actor, kind api.ImportKind, format spreadsheet.Format) (spreadsheet.File, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return spreadsheet.File{}, err
	}
	return spreadsheet.WriteFile(templatesByKind[kind], string(kind)+"-template", format)
}
