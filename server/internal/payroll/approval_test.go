package payroll_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

func TestApproveTimecard_RefusesBeforePeriodEnds(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.SetClock("01-16 23:59")

	sendApproval(f.omar, f.dana).RequireError(http.StatusConflict, "period_not_ended")
}

func TestApproveTimecard_RefusesOwnTimecard(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	sendApproval(f.omar, f.omar).RequireError(http.StatusForbidden, "self_decision")
}

func TestApproveTimecard_LetsAdminWithoutOtherApproverApproveOwn(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	assert.Equal(t, api.TimecardStatusApproved, f.approveTimecard(f.Admin).Status)
}

func TestApproveTimecard_RefusesUnmatchedIn(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.SetClock("01-17 01:00")
	f.dana.ClockIn("01-16 19:00")

	sendApproval(f.omar, f.dana).RequireError(http.StatusConflict, "timecard_unmatched_in")
}

func TestApproveTimecard_RefusesUnreviewedReportedOut(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.dana.ClockIn("01-16 19:00")
	f.dana.ReportOut("01-17 07:00")

	sendApproval(f.omar, f.dana).RequireError(http.StatusConflict, "timecard_reported_out")
}

func TestApproveTimecard_RefusesUndecidedCorrection(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	addPair(f.dana, f.dana, "01-04 07:00", "01-04 15:00")

	sendApproval(f.omar, f.dana).RequireError(http.StatusConflict, "timecard_pending_correction")
}

func TestApproveTimecard_RefusesFiguresThatApproverHasNotSeen(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.dana.CreatePair("01-04 07:00", "01-04 16:00")

	f.omar.Post("/timecards/approve", api.TimecardApprovalInput{Period: periodStart, MemberID: f.dana.ID, ExpectedTotals: &api.PayTotals{RegularMinutes: 480}}).
		RequireError(http.StatusConflict, "timecard_changed")
}

func TestCorrection_ReturnsLaterTimecardOfSameWorkPeriodForApproval(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.SetClock("02-01 09:00")
	f.assignNewRule(useFireRule)
	firstPair := f.dana.CreatePair("01-04 00:00", "01-12 00:00")
	f.dana.CreatePair("01-20 00:00", "01-20 20:00")
	f.approveDanaOn(periodStart)
	f.approveDanaOn("2027-01-20")

	f.changeOutTime(firstPair, "01-12 01:00")

	laterTimecard := getOvertimeOn(f.dana, "2027-01-20")
	assert.Equal(t, []api.TimecardStatus{"changed", "changed"}, []api.TimecardStatus{getOvertime(f.dana).Status, laterTimecard.Status})
	assert.Equal(t, 60, laterTimecard.OvertimeMinutes)
}

func TestUpdateRule_ReturnsOnlyAlteredTimecardsForApproval(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	rule := f.assignNewRule()
	f.dana.CreatePair("01-04 07:00", "01-05 23:00")
	f.omar.CreatePair("01-04 07:00", "01-04 15:00")
	f.approveTimecard(f.dana)
	f.approveTimecard(f.omar)

	f.updateRule(rule, func(input *api.PayRuleInput) { input.ContractThresholdMinutes = new(35 * 60) }).RequireSuccess()

	assert.Equal(t, []api.TimecardStatus{"changed", "approved"}, []api.TimecardStatus{getOvertime(f.dana).Status, getOvertime(f.omar).Status})
}

func TestGetOvertime_MarksShiftWithoutPunchesForAssigneeAndCreditedMember(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.SetClock("01-08 09:00")
	f.UpdateSettings(testserver.JSON{"coverCreditRule": "first_scheduled"})
	f.createApprovedSwap(f.dana, f.omar, api.SwapInput{Type: api.SwapTypeCover, RequesterShiftID: f.CreateShift(f.dana, "01-11 07:00", "01-11 19:00").ID})

	f.server.SetClock("01-11 19:00")

	expectedIssues := []api.TimecardIssue{{Code: api.TimecardIssueCodeNoPunches, Dates: []orgtime.Date{"2027-01-11"}}}
	assert.Equal(t, expectedIssues, getOvertime(f.dana).Issues)
	assert.Equal(t, expectedIssues, getOvertime(f.omar).Issues)
}
