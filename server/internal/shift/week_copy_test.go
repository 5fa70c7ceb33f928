package shift_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

var januaryWeekCopy = api.WeekCopyInput{SourceStartDate: "2027-01-10", TargetStartDate: "2027-01-17"}

func copyWeek(server *testserver.Server, input api.WeekCopyInput) api.WeekCopyResult {
	return testserver.Decode[api.WeekCopyResult](server.Admin.Post("/shifts/week-copies", input))
}

func TestCopyWeek_DraftsTheShiftsThatStartInTheWeek(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-09 19:00", "01-10 07:00")
	server.CreateShift(nil, "01-10 00:00", "01-10 08:00")
	server.CreateShift(nil, "01-12 07:00", "01-12 15:00", testserver.WithStatus(api.ShiftStatusCancelled))
	server.CreateShift(dana, "01-16 19:00", "01-17 07:00")

	copyWeek(server, januaryWeekCopy)

	assert.Equal(t, []string{"01-17 00:00", "01-23 19:00"}, listLocalStarts(listShifts(server.Admin, draftsPath)))
}

func TestCopyWeek_KeepsWallClockTimeAcrossDaylightSavingChange(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateShift(nil, "11-01 07:00", "11-01 15:00")

	copyWeek(server, api.WeekCopyInput{SourceStartDate: "2027-10-31", TargetStartDate: "2027-11-07"})

	assert.Equal(t, "2027-11-08T13:00:00Z", listShifts(server.Admin, draftsPath)[0].Start.Format(time.RFC3339))
}

func TestCopyWeek_OpensConflictingShiftOnceWhenRepeated(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")
	server.CreateShift(dana, "01-18 09:00", "01-18 17:00")
	input := januaryWeekCopy
	input.Publish = new(true)
	sendCopy := func() *testserver.Response { return server.Admin.Post("/shifts/week-copies", input) }

	testserver.RunConcurrently(sendCopy, sendCopy)

	assert.Equal(t, []string{"01-18 07:00"}, listLocalStarts(listShifts(dana, openShiftsPath)))
}

func TestCopyWeek_AddsOnlyTheMissingAssignee(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")
	server.CreateShift(theo, "01-11 07:00", "01-11 15:00")
	server.CreateShift(theo, "01-18 07:00", "01-18 15:00")

	copyWeek(server, januaryWeekCopy)

	drafts := listShifts(server.Admin, draftsPath)
	require.Len(t, drafts, 1)
	assert.Equal(t, &dana.ID, drafts[0].AssigneeID)
}

func TestCopyWeek_LeavesOutArchivedAndUnselectedUnits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	archivedUnit := server.CreateUnit("Station 2")
	for _, unit := range []api.Unit{server.Unit, archivedUnit, server.CreateUnit("Station 3")} {
		server.CreateShift(nil, "01-11 07:00", "01-11 15:00", testserver.WithUnit(unit))
	}
	server.SetClock("01-15 09:00")
	server.Admin.Patch("/units/"+archivedUnit.ID.String(), testserver.JSON{"archived": true}).RequireSuccess()
	input := januaryWeekCopy
	input.UnitIDs = &[]uuid.UUID{server.Unit.ID, archivedUnit.ID}

	assert.Equal(t, 1, copyWeek(server, input).ShiftCount)
}

func TestCopyWeek_RefusesOverlappingWeeks(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.Admin.Post("/shifts/week-copies", api.WeekCopyInput{SourceStartDate: "2027-01-10", TargetStartDate: "2027-01-16"})

	response.RequireError(http.StatusBadRequest, "invalid_target_week")
}

func TestPreviewWeekCopy_MatchesTheCopy(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")
	server.CreateShift(dana, "01-18 09:00", "01-18 17:00")

	preview := testserver.Decode[api.WeekCopyResult](server.Admin.Post("/shifts/week-copies/preview", januaryWeekCopy))

	assert.Len(t, preview.Conflicts, 1)
	assert.Equal(t, preview, copyWeek(server, januaryWeekCopy))
}

func TestCopyWeek_SkipsCopyThatWasRetimed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateShift(nil, "01-11 07:00", "01-11 15:00")
	copyWeek(server, januaryWeekCopy)
	server.UpdateShift(listShifts(server.Admin, draftsPath)[0].ID, testserver.JSON{"start": testserver.ParseTime("01-18 08:00")})

	result := copyWeek(server, januaryWeekCopy)

	assert.Equal(t, []int{0, 1}, []int{result.ShiftCount, result.DuplicateCount})
}

func TestCopyWeek_CopiesPartOfSplitShiftThatStartsAfterTheWeek(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	whole := server.CreateShift(nil, "01-16 19:00", "01-17 07:00")
	split := api.ShiftSplitInput{NewParts: []api.ShiftPartInput{{Start: testserver.ParseTime("01-17 01:00")}}}
	server.Admin.Post("/shifts/"+whole.ID.String()+"/split", split).RequireSuccess()

	copyWeek(server, januaryWeekCopy)
	copyWeek(server, januaryWeekCopy)

	assert.Equal(t, []string{"01-23 19:00", "01-24 01:00"}, listLocalStarts(listShifts(server.Admin, draftsPath)))
}
