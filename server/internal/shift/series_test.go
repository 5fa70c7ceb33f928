package shift_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// buildSeriesInput repeats 07:00 to 15:00 on Mondays and Wednesdays from 01-11 through 01-18.
func buildSeriesInput(server *testserver.Server, assignee *testserver.Client) api.ShiftSeriesInput {
	return api.ShiftSeriesInput{
		Shift:      server.BuildShiftInput(assignee, "01-11 07:00", "01-11 15:00"),
		Repetition: &api.ShiftRepetition{Weekdays: []int{1, 3}, EndDate: "2027-01-18"},
	}
}

func TestCreateShiftSeries_RepeatsOpenShiftsWithTheirClosingTimes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := buildSeriesInput(server, nil)
	input.Count, input.Shift.BidCloseAt = new(2), new(testserver.ParseTime("01-10 17:00"))

	server.Admin.Post("/shifts/series", input).RequireSuccess()

	shifts := listShifts(server.Admin, openShiftsPath)
	require.Equal(t, []string{"01-11 07:00", "01-11 07:00", "01-13 07:00", "01-13 07:00", "01-18 07:00", "01-18 07:00"}, listLocalStarts(shifts))
	assert.Equal(t, testserver.ParseTime("01-17 17:00"), *shifts[5].BidCloseAt)
}

func TestCreateShiftSeries_CreatesNothingWhenOneDateConflicts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-18 09:00", "01-18 17:00")

	server.Admin.Post("/shifts/series", buildSeriesInput(server, dana)).RequireError(http.StatusConflict, "shift_overlap")

	assert.Len(t, listShifts(dana, yearShiftsPath), 1)
}

func TestCreateShiftSeries_MakesNoDuplicateWhenFirstDateWasSkipped(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-11 09:00", "01-11 17:00")
	input := buildSeriesInput(server, dana)
	input.Shift.ID, input.Shift.Status, input.SkipConflicts = new(uuid.New()), new(api.ShiftStatusDraft), new(true)
	server.Admin.Post("/shifts/series", input).RequireSuccess()

	result := testserver.Decode[api.ShiftCount](server.Admin.Post("/shifts/series", input))

	assert.Equal(t, 2, result.ShiftCount)
	assert.Equal(t, []string{"01-13 07:00", "01-18 07:00"}, listLocalStarts(listShifts(server.Admin, draftsPath)))
}

func TestCreateShiftSeries_KeepsWallClockTimesAcrossDaylightSavingChanges(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")

	server.Admin.Post("/shifts/series", api.ShiftSeriesInput{
		Shift:      server.BuildShiftInput(dana, "03-13 07:00", "03-14 07:00"),
		Repetition: &api.ShiftRepetition{Weekdays: []int{6}, EndDate: "2027-11-06"},
	}).RequireSuccess()

	minutesByStart := lo.SliceToMap(listShifts(dana, yearShiftsPath), func(shift api.Shift) (time.Time, int) {
		return shift.Start, int(shift.End.Sub(shift.Start).Minutes())
	})
	for start, expectedMinutes := range map[string]int{"03-13 07:00": 1380, "03-20 07:00": 1440, "11-06 07:00": 1500} {
		assert.Equal(t, expectedMinutes, minutesByStart[testserver.ParseTime(start)], start)
	}
}

func TestCreateShiftSeries_RefusesInvalidInput(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	overridesByExpectedCode := map[string]func(*api.ShiftSeriesInput){
		"invalid_range":  func(input *api.ShiftSeriesInput) { input.Repetition.EndDate = "2027-01-10" },
		"range_too_long": func(input *api.ShiftSeriesInput) { input.Repetition.EndDate = "2028-01-12" },
		"no_matching_dates": func(input *api.ShiftSeriesInput) {
			input.Repetition = &api.ShiftRepetition{Weekdays: []int{5}, EndDate: "2027-01-14"}
		},
		"too_many_shifts":      func(input *api.ShiftSeriesInput) { input.Count, input.Repetition.EndDate = new(50), "2027-12-31" },
		"assignee_not_allowed": func(input *api.ShiftSeriesInput) { input.Count, input.Shift.AssigneeID = new(2), &server.Admin.ID },
	}

	for expectedCode, override := range overridesByExpectedCode {
		input := buildSeriesInput(server, nil)
		override(&input)
		server.Admin.Post("/shifts/series", input).RequireError(http.StatusBadRequest, expectedCode)
	}
}

func TestPreviewShiftSeries_ListsConflictingDates(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-13 09:00", "01-13 17:00")

	preview := testserver.Decode[api.ShiftSeriesPreview](server.Admin.Post("/shifts/series/preview", buildSeriesInput(server, dana)))

	assert.Equal(t, 2, preview.ShiftCount)
	require.Len(t, preview.Conflicts, 1)
	assert.Equal(t, testserver.ParseTime("01-13 07:00"), preview.Conflicts[0].Start)
}

func TestPreviewShiftSeries_WarnsOfShortRestAfterEdit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Admin.Patch("/positions/"+server.Position.ID.String(), testserver.JSON{"minRestHours": 8}).RequireSuccess()
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-10 15:00", "01-10 23:00")
	input := server.BuildShiftInput(dana, "01-11 05:00", "01-11 15:00")
	input.ID = new(server.CreateShift(dana, "01-11 07:00", "01-11 15:00").ID)

	preview := testserver.Decode[api.ShiftSeriesPreview](server.Admin.Post("/shifts/series/preview", api.ShiftSeriesInput{Shift: input}))

	require.Len(t, preview.Warnings, 1)
	assert.Equal(t, api.WarningCodeShortRest, preview.Warnings[0].Code)
}
