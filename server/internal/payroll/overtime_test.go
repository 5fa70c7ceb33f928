package payroll_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func describeLines(overtime api.Overtime) []string {
	return lo.Map(overtime.Lines, func(line api.PayLine, _ int) string {
		return fmt.Sprintf("%s %s %d", line.Date, line.Category, line.Minutes)
	})
}

func TestGetOvertime_ReportsMinutesOnStartDateOfPair(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.SetClock("11-08 09:00")
	for _, dates := range [][2]string{{"10-28", "10-29"}, {"10-29", "10-30"}, {"10-30", "10-31"}, {"11-02", "11-03"}, {"11-03", "11-04"}, {"11-04", "11-05"}} {
		f.dana.CreatePair(dates[0]+" 19:00", dates[1]+" 07:00")
	}

	assert.Equal(t, []string{
		"2027-10-28 regular 720", "2027-10-29 regular 720", "2027-10-30 regular 720",
		"2027-11-02 regular 720", "2027-11-03 regular 720", "2027-11-04 regular 540", "2027-11-04 overtime 180",
	}, describeLines(getOvertimeOn(f.dana, "2027-10-28")))
}

func TestGetOvertime_CountsNightFromPreviousPayPeriodTowardThreshold(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.dana.CreatePair("01-02 19:00", "01-03 07:00")
	f.dana.CreatePair("01-05 07:00", "01-06 19:00")

	assert.Equal(t, []string{"2027-01-05 regular 1980", "2027-01-05 overtime 180"}, describeLines(getOvertime(f.dana)))
}

func TestGetOvertime_ListsWholeWorkPeriodWithRunningTotal(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.assignNewRule(useFireRule, useSchedule)
	for _, dates := range [][2]string{{"01-04", "01-08"}, {"01-10", "01-14"}, {"01-17", "01-18"}, {"01-29", "01-30"}} {
		f.CreateShift(f.dana, dates[0]+" 07:00", dates[1]+" 07:00")
	}

	workPeriod := getOvertimeOn(f.dana, "2027-01-17").WorkPeriods[0]

	assert.Equal(t, []string{"false 96 0", "false 192 0", "true 212 4"}, lo.Map(workPeriod.Entries, func(entry api.WorkPeriodEntry, _ int) string {
		return fmt.Sprint(entry.IsInPayPeriod, entry.CountedMinutes/60, entry.OvertimeMinutes/60)
	}))
	assert.Equal(t, 24*60, workPeriod.UpcomingMinutes)
}

func TestGetOvertime_AddsCorrectedHoldoverToSchedule(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.assignNewRule(useFireRule, useSchedule)
	f.CreateShift(f.dana, "01-04 07:00", "01-05 07:00")

	addPair(f.omar, f.dana, "01-05 07:00", "01-05 09:30")

	assert.Equal(t, 1440+150, getOvertime(f.dana).CreditedMinutes)
}

func TestGetOvertime_ReportsRestOfSplitShiftOnItsDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.assignNewRule(useSchedule)
	ptoType := f.CreatePtoType("Vacation", api.PtoUnitHours)
	f.AdjustBalance(f.dana, ptoType, 8)
	f.CreateShift(f.dana, "01-16 19:00", "01-17 07:00")
	request := testserver.Decode[api.TimeOffRequest](
		f.dana.Post("/timeoff", api.TimeOffInput{PtoTypeID: ptoType.ID, StartDate: "2027-01-16", EndDate: "2027-01-16", HoursPerDay: new(8.0)}))

	f.omar.PostAction("/timeoff/%s/approve", request.ID).RequireSuccess()

	assert.Equal(t, []string{"2027-01-16 regular 240", "2027-01-16 time_off 480"}, describeLines(getOvertime(f.dana)))
}

func TestGetOvertime_ReportsDaysOffInHours(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ptoType := f.CreatePtoType("Personal", api.PtoUnitDays)
	f.AdjustBalance(f.dana, ptoType, 5)
	f.dana.CreatePair("01-07 07:00", "01-08 07:00")
	request := testserver.Decode[api.TimeOffRequest](
		f.dana.Post("/timeoff", api.TimeOffInput{PtoTypeID: ptoType.ID, StartDate: "2027-01-04", EndDate: "2027-01-06", HoursPerDay: new(12.0)}))
	f.omar.PostAction("/timeoff/%s/approve", request.ID).RequireSuccess()

	overtime := getOvertime(f.dana)

	assert.Equal(t, []int{24 * 60, 0, 36 * 60}, []int{overtime.RegularMinutes, overtime.OvertimeMinutes, overtime.TimeOffMinutes})
}

func TestGetOvertime_IsPrivateToMemberAndTheirApprovers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	readers := []*testserver.Client{f.omar, f.CreateMember("Theo Marsh"), f.CreateSupervisor("Jo Kimura", f.CreateUnit("Station 3"))}

	statuses := lo.Map(readers, func(reader *testserver.Client, _ int) int {
		return reader.Get("/overtime?memberId=%s", f.dana.ID).Status
	})

	assert.Equal(t, []int{http.StatusOK, http.StatusForbidden, http.StatusForbidden}, statuses)
}

// requestCoverFromBusyMember returns Theo's request that Dana, who has 36 hours that week, work 12 more.
func (f *fixture) requestCoverFromBusyMember() api.SwapRequest {
	theo := f.CreateMember("Theo Marsh")
	f.CreateShift(f.dana, "01-28 07:00", "01-29 19:00")
	return f.createAcceptedSwap(theo, f.dana, api.SwapInput{Type: api.SwapTypeCover, RequesterShiftID: f.CreateShift(theo, "01-24 07:00", "01-24 19:00").ID})
}

func TestFindWarnings_ReportsOvertimeOfCover(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	expectedWarning := api.Warning{Code: api.WarningCodeOvertime, MemberID: &f.dana.ID, MemberName: &f.dana.DisplayName, Minutes: new(480)}
	assert.Equal(t, &[]api.Warning{expectedWarning}, f.requestCoverFromBusyMember().Warnings)
}

func TestFindWarnings_ReportsNoOvertimeWhenCreditStays(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.UpdateSettings(testserver.JSON{"coverCreditRule": "first_scheduled"})

	assert.Empty(t, f.requestCoverFromBusyMember().Warnings)
}
