package importer_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/test/testserver"
)

const (
	danaShiftRow = "2027-07-02,07:00,07:00,Station 1,Paramedic,Dana Whitlock,Rig check\n"
	openShiftRow = "2027-07-15,07:00,19:00,Station 1,Paramedic,,\n"
)

func startFixtureWithMembers(t *testing.T) fixture {
	f := startFixture(t)
	f.importFile("members", membersSample)
	return f
}

func TestImportShifts_MatchesPeopleByNameNumberAndEmail(t *testing.T) {
	f := startFixtureWithMembers(t)

	f.importFile("shifts", shiftsSample)

	expectedIDs := []uuid.UUID{f.getMember("Dana Whitlock").ID, f.getMember("José Núñez").ID, f.getMember("Omar Reyes").ID, uuid.Nil}
	assert.Equal(t, expectedIDs, lo.Map(f.listShifts(), func(shift model.Shift, _ int) uuid.UUID { return lo.FromPtr(shift.AssigneeID) }))
	assert.Equal(t, api.ShiftStatusOpen, f.listShifts()[3].Status)
}

func TestImportShifts_ReadsTimesInOrganizationTimeZone(t *testing.T) {
	f := startFixture(t)

	for cells, expectedTimes := range map[string]string{
		"2027-07-02,07:00,07:00,":                       "07-02 12:00/07-03 12:00",
		"2027-07-02,16:00,24:00,":                       "07-02 21:00/07-03 05:00",
		"2027-07-02,24:00,08:00,":                       "07-03 05:00/07-03 13:00",
		"2027-07-02,07:00,07:00 +2,":                    "07-02 12:00/07-04 12:00",
		"2027-07-02,07:00,07:00,2027-07-04":             "07-02 12:00/07-04 12:00",
		",2027-07-02 07:00,2027-07-04 07:00,":           "07-02 12:00/07-04 12:00",
		"2027-07-02,2027-07-02 07:00,2027-07-04 07:00,": "07-02 12:00/07-04 12:00",
		"2027-03-13,07:00,07:00,":                       "03-13 13:00/03-14 12:00",
	} {
		shift := f.previewFile("shifts", "Date,Start,End,End Date,Unit,Position\n"+cells+",Station 1,Paramedic").SampleRows[0].Shift
		assert.Equal(t, expectedTimes, shift.Start.Format("01-02 15:04/")+shift.End.Format("01-02 15:04"), cells)
	}
}

func TestImportShifts_AddsOneShiftForEachIdenticalOpenRow(t *testing.T) {
	f := startFixture(t)
	f.importFile("shifts", shiftHeader+strings.Repeat(openShiftRow, 2))

	report := f.importFile("shifts", shiftHeader+strings.Repeat(openShiftRow, 3))

	assert.Equal(t, "add=1 update=0 skip=2", formatCounts(report))
	assert.Len(t, f.listShifts(), 3)
}

func TestImportShifts_RepeatKeepsLaterChanges(t *testing.T) {
	f := startFixtureWithMembers(t)
	content := shiftsSample + strings.Replace(danaShiftRow, "07-02", "07-20", 1)
	f.importFile("shifts", content)
	shifts := f.listShifts()
	f.UpdateShift(shifts[0].ID, testserver.JSON{"assigneeId": f.getMember("Omar Reyes").ID})
	f.UpdateShift(shifts[1].ID, testserver.JSON{"status": "cancelled"})
	f.UpdateShift(shifts[2].ID, testserver.JSON{"start": "2027-07-14T13:00:00Z"})
	f.UpdateShift(shifts[3].ID, testserver.JSON{"assigneeId": f.getMember("Siobhán O'Neill").ID, "status": "published"})
	f.UpdateShift(shifts[4].ID, testserver.JSON{"notes": "Drill"})
	expectedShifts := f.listShifts()

	f.importFile("shifts", content)

	assert.Equal(t, expectedShifts, f.listShifts())
}

func TestImportShifts_UpdatesNotes(t *testing.T) {
	f := startFixtureWithMembers(t)
	f.importFile("shifts", shiftHeader+danaShiftRow)

	report := f.importFile("shifts", shiftHeader+strings.Replace(danaShiftRow, "Rig check", "Drill", 1))

	assert.Equal(t, "add=0 update=1 skip=0", formatCounts(report))
	assert.Equal(t, "Drill", f.listShifts()[0].Notes)
}

func TestImportShifts_KeepsNotesForEmptyCell(t *testing.T) {
	f := startFixtureWithMembers(t)
	f.importFile("shifts", shiftHeader+danaShiftRow)

	f.importFile("shifts", shiftHeader+strings.Replace(danaShiftRow, "Rig check", "", 1))

	assert.Equal(t, "Rig check", f.listShifts()[0].Notes)
}

func TestImportShifts_SavesDrafts(t *testing.T) {
	f := startFixtureWithMembers(t)

	f.importFile("shifts", shiftHeader+danaShiftRow, formFields{"saveAsDrafts": "true"})

	assert.Equal(t, api.ShiftStatusDraft, f.listShifts()[0].Status)
	assert.Zero(t, f.countRows("notifications"))
}

func TestImportShifts_PublishesMatchingDraft(t *testing.T) {
	f := startFixtureWithMembers(t)
	f.importFile("shifts", shiftHeader+danaShiftRow, formFields{"saveAsDrafts": "true"})

	report := f.importFile("shifts", shiftHeader+danaShiftRow)

	assert.Equal(t, "add=0 update=1 skip=0", formatCounts(report))
	assert.Equal(t, api.ShiftStatusPublished, f.listShifts()[0].Status)
}

func TestImportShifts_AddsDiscardedDraftAgain(t *testing.T) {
	f := startFixture(t)
	f.importFile("shifts", shiftHeader+openShiftRow, formFields{"saveAsDrafts": "true"})
	f.UpdateShift(f.listShifts()[0].ID, testserver.JSON{"status": "cancelled"})

	assert.Equal(t, "add=1 update=0 skip=0", formatCounts(f.importFile("shifts", shiftHeader+openShiftRow)))
}

func TestImportShifts_ReportsProblems(t *testing.T) {
	f := startFixtureWithMembers(t)
	f.CreateMember("Omar Reyes")
	f.importFile("shifts", shiftHeader+"2027-08-01,07:00,07:00,Station 1,Paramedic,Dana Whitlock,")
	f.DeactivateMember(f.getMember("José Núñez").ID)
	f.Admin.Patch("/units/"+f.CreateUnit("Annex").ID.String(), testserver.JSON{"archived": true}).RequireSuccess()

	for expectedProblem, content := range map[string]string{
		"0//missing_column":            "Date,Start,End,Unit\n2027-07-02,07:00,19:00,Station 1",
		"0//employee_column_unknown":   strings.Replace(shiftHeader, "Employee", "Crew on duty", 1) + danaShiftRow,
		"2/Employee/unknown_member":    shiftHeader + "2027-07-02,07:00,19:00,Station 1,Paramedic,D. Whitlock,",
		"2/Employee/ambiguous_member":  shiftHeader + "2027-07-02,07:00,19:00,Station 1,Paramedic,Omar Reyes,",
		"2/Employee/member_inactive":   shiftHeader + "2027-07-02,07:00,19:00,Station 2,Firefighter,00630,",
		"2/Employee/shift_overlap":     shiftHeader + "2027-08-01,19:00,23:00,Station 1,Paramedic,Dana Whitlock,",
		"3/Employee/rows_overlap":      shiftHeader + danaShiftRow + danaShiftRow,
		"2/Position/position_not_held": shiftHeader + "2027-07-02,07:00,19:00,Station 1,Diver,Dana Whitlock,",
		"2/End/shift_too_long":         shiftHeader + "2027-07-02,07:00,08:00 +4,Station 1,Paramedic,,",
		"2/Start/unreadable_time":      shiftHeader + "2027-07-02,early,19:00,Station 1,Paramedic,,",
		"2/Unit/missing_value":         shiftHeader + "2027-07-02,07:00,19:00,,Paramedic,,",
		"2/Unit/record_archived":       shiftHeader + "2027-07-02,07:00,19:00,Annex,Paramedic,,",
		"2/Name/member_mismatch":       "Date,Start,End,Unit,Rank,Name,Badge\n2027-07-02,0700,1900,Station 1,Paramedic,Dana Whitlock,00112",
	} {
		assert.Contains(t, formatProblems(f.previewFile("shifts", content)), expectedProblem)
	}
}
