package punch_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timecard"
	"turnout/server/test/testserver"
)

func TestGetTimecard_CountsOvernightPairOnStartDate(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "07-14 07:08")
	nightShift := server.CreateShift(dana, "07-13 18:00", "07-14 07:00")
	server.CreateShift(dana, "07-14 14:00", "07-14 20:00")
	dana.CreatePair("07-13 17:55", "07-14 07:08")

	day := getDay(dana, "07-13")

	require.Len(t, day.Punches, 2)
	assert.Equal(t, &nightShift.ID, day.Punches[0].ShiftID)
	assert.Equal(t, &nightShift.ID, day.Punches[1].ShiftID)
	assert.Empty(t, day.Exceptions)
	assert.Equal(t, 793, day.WorkedMinutes)
	assert.Zero(t, getDay(dana, "07-14").WorkedMinutes)
}

func TestGetTimecard_PairsBeforeSelectingPeriod(t *testing.T) {
	t.Parallel()
	_, dana := startWithWorker(t, "01-17 08:00")

	dana.CreatePair("01-16 19:00", "01-17 07:00")

	assert.Equal(t, orgtime.Date("2027-01-03"), getTimecard(dana, "01-16").PeriodStart)
	assert.Equal(t, 720, getDay(dana, "01-16").WorkedMinutes)
	assert.Zero(t, getTimecard(dana, "01-17").TotalMinutes)
}

func TestGetTimecard_RaisesNothingForBreakAcrossPeriods(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "01-17 08:00")
	server.CreateShift(dana, "01-16 19:00", "01-17 07:00")

	dana.CreatePair("01-16 19:00", "01-16 23:45")
	dana.CreatePair("01-17 00:15", "01-17 07:00")

	assert.Empty(t, getDay(dana, "01-16").Exceptions)
	assert.Empty(t, getDay(dana, "01-17").Exceptions)
}

func TestGetTimecard_TruncatesSecondsSoRowsAddUp(t *testing.T) {
	t.Parallel()
	_, dana := startWithWorker(t, "01-09 08:00")
	for _, date := range []string{"01-04", "01-05", "01-06", "01-07", "01-08"} {
		dana.CreatePair(date+" 07:00:10", date+" 15:00:50")
	}

	actual := getTimecard(dana, "01-09")

	expectedMinutes := []int{0, 480, 480, 480, 480, 480, 0, 0, 0, 0, 0, 0, 0, 0}
	assert.Equal(t, expectedMinutes, lo.Map(actual.Days, func(day api.TimecardDay, _ int) int { return day.WorkedMinutes }))
	assert.Equal(t, 2400, actual.TotalMinutes)
}

func TestGetTimecard_CountsNothingForMissingOut(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 22:59")
	server.CreateShift(dana, "02-01 07:00", "02-01 15:00")
	dana.ClockIn("02-01 06:58")

	day := getDay(dana, "02-01")

	assert.Equal(t, []api.PunchException{"missing out"}, day.Exceptions)
	assert.Zero(t, day.WorkedMinutes)
}

func TestGetTimecard_FollowsShiftCreatedAfterPunches(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 18:00")
	dana.CreatePair("02-01 09:00", "02-01 17:00")

	server.CreateShift(dana, "02-01 08:00", "02-01 17:00")

	assert.Equal(t, []api.PunchException{"late"}, getDay(dana, "02-01").Exceptions)
}

func TestGetTimecard_RefusesThoseWhoDoNotApproveForMember(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 08:00")
	path := "/timecard?memberId=%s"

	server.CreateMember("Theo Marsh").Get(path, dana.ID).RequireError(http.StatusForbidden, "forbidden")
	server.CreateSupervisor("Jo Kimura", server.CreateUnit("Station 3")).Get(path, dana.ID).RequireError(http.StatusForbidden, "forbidden")
	server.CreateOrganization("CEDAR-FALLS").Admin.Get(path, dana.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestLoadPairs_LoadsPairsThatTouchIntervalWithTwoQueries(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-05 08:00")
	theo := server.CreateMember("Theo Marsh")
	dana.CreatePair("02-01 19:00", "02-02 07:00")
	dana.CreatePair("02-02 19:00", "02-03 06:00")
	theo.CreatePair("02-01 07:00", "02-01 15:00")
	theo.CreatePair("02-02 07:00", "02-02 16:00")
	theo.CreatePair("02-03 07:00", "02-03 17:00")
	tx := server.App.Store.Read(t.Context(), server.Admin.GetActor().Scope())
	interval := orgtime.Interval{Start: testserver.ParseTime("02-02 00:00"), End: testserver.ParseTime("02-03 00:00")}

	var pairsByMember timecard.PairsByMember
	queryCount := server.CountQueries(func() { pairsByMember = lo.Must(timecard.LoadPairs(tx, model.IDList{dana.ID, theo.ID}, interval)) })

	getMinutes := func(pair timecard.Pair, _ int) int { return pair.Interval().Minutes() }
	assert.Equal(t, []int{720, 660}, lo.Map(pairsByMember[dana.ID], getMinutes))
	assert.Equal(t, []int{540}, lo.Map(pairsByMember[theo.ID], getMinutes))
	assert.Equal(t, 2, queryCount)
}
