package payroll_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

const dayOffDate = orgtime.Date("2027-01-11")

// startWithTimeOff gives Dana the first hourCount hours of her 07:00 to 19:00 shift on dayOffDate off.
func startWithTimeOff(t *testing.T, hourCount float64) *fixture {
	f := startFixture(t)
	f.server.SetClock("01-08 09:00")
	f.CreateShift(f.dana, "01-11 07:00", "01-11 19:00")
	vacation := f.CreatePtoType("Vacation", api.PtoUnitHours)
	f.AdjustBalance(f.dana, vacation, hourCount)
	request := testserver.Decode[api.TimeOffRequest](f.dana.Post("/timeoff",
		api.TimeOffInput{PtoTypeID: vacation.ID, StartDate: dayOffDate, EndDate: dayOffDate, HoursPerDay: &hourCount}))
	f.Admin.PostAction("/timeoff/%s/approve", request.ID).RequireSuccess()
	f.server.SetClock("01-18 09:00")
	return f
}

func (f *fixture) listDanaIssueDates(code api.TimecardIssueCode) []orgtime.Date {
	issues := testserver.Decode[api.Overtime](f.Admin.Get("/overtime?period=%s&memberId=%s", periodStart, f.dana.ID)).Issues
	issue, _ := lo.Find(issues, func(issue api.TimecardIssue) bool { return issue.Code == code })
	return issue.Dates
}

func TestGetOvertime_MarksPunchesOnFullDayOff(t *testing.T) {
	t.Parallel()
	f := startWithTimeOff(t, 12)

	f.dana.CreatePair("01-11 07:00", "01-11 19:00")

	assert.Equal(t, []orgtime.Date{dayOffDate}, f.listDanaIssueDates(api.TimecardIssueCodeWorkedTimeOff))
}

func TestGetOvertime_MarksPunchesDuringPartialDayOff(t *testing.T) {
	t.Parallel()
	f := startWithTimeOff(t, 4)

	f.dana.CreatePair("01-11 09:00", "01-11 19:00")

	assert.Equal(t, []orgtime.Date{dayOffDate}, f.listDanaIssueDates(api.TimecardIssueCodeWorkedTimeOff))
}

func TestGetOvertime_DoesNotMarkReturnFromTimeOffWithinGrace(t *testing.T) {
	t.Parallel()
	f := startWithTimeOff(t, 4)

	f.dana.CreatePair("01-11 10:58", "01-11 19:00")

	assert.Empty(t, f.listDanaIssueDates(api.TimecardIssueCodeWorkedTimeOff))
}

func TestGetOvertime_MarksPaidTimeOffOfDeactivatedMember(t *testing.T) {
	t.Parallel()
	f := startWithTimeOff(t, 12)

	f.DeactivateMember(f.dana.ID)

	assert.Equal(t, []orgtime.Date{dayOffDate}, f.listDanaIssueDates(api.TimecardIssueCodeInactiveTimeOff))
}
