package payroll_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// compTimeFixture has Dana with 474 of 480 hours in her bank, and 10 hours of overtime that she has elected to bank.
type compTimeFixture struct {
	*fixture
	bank api.PtoType
	pair api.Punch
}

func useBank(bank api.CompTimeBank) func(*api.PayRuleInput) {
	return func(input *api.PayRuleInput) { input.CompTimeBank = &bank }
}

func startCompTimeFixture(t *testing.T) compTimeFixture {
	f := compTimeFixture{fixture: startFixture(t)}
	f.bank, f.pair = f.CreatePtoType("Comp time", api.PtoUnitHours), f.dana.CreatePair("01-04 07:00", "01-06 09:00")
	f.assignNewRule(useBank(api.CompTimeBank{PtoTypeID: f.bank.ID, CapHours: 480, IsPublicSafety: true}))
	f.AdjustBalance(f.dana, f.bank, 474)
	electCompTime(f.dana, 600).RequireSuccess()
	return f
}

func electCompTime(member *testserver.Client, minutes int) *testserver.Response {
	return member.Put("/comp-time-election", api.CompTimeElectionInput{Period: periodStart, Minutes: minutes})
}

// listPostedHours returns the comp-time entries of Dana's ledger, newest first.
func (f compTimeFixture) listPostedHours() []float64 {
	entries := testserver.Decode[api.PtoLedgerEntryList](f.dana.Get("/pto/ledger?ptoTypeId=%s", f.bank.ID)).Items
	return lo.FilterMap(entries, func(entry api.PtoLedgerEntry, _ int) (float64, bool) {
		return entry.AvailableChange, entry.Cause == api.PtoLedgerCauseCompTime
	})
}

func TestApproveTimecard_BanksOvertimeUpToCap(t *testing.T) {
	t.Parallel()
	f := startCompTimeFixture(t)

	f.approveTimecard(f.dana)

	assert.Equal(t, []float64{6}, f.listPostedHours())
	assert.Equal(t, []string{"2027-01-04 REG 2400", "2027-01-04 OT 360", "2027-01-04 COMP-EARNED 240"}, f.readFigures(f.createExport()))
}

func TestApproveTimecard_SecondApprovalChangesNothing(t *testing.T) {
	t.Parallel()
	f := startCompTimeFixture(t)

	testserver.RunConcurrently(
		func() *testserver.Response { return sendApproval(f.omar, f.dana) },
		func() *testserver.Response { return sendApproval(f.Admin, f.dana) })

	assert.Equal(t, []float64{6}, f.listPostedHours())
	assert.Equal(t, 1, lo.Count(f.server.ListAuditActions(f.dana.ID), "timecard.approved"))
}

func TestApproveTimecard_PostsDifferenceAfterCorrection(t *testing.T) {
	t.Parallel()
	f := startCompTimeFixture(t)
	f.approveTimecard(f.dana)
	f.changeOutTime(f.pair, "01-06 01:00")

	f.approveTimecard(f.dana)

	assert.Equal(t, []float64{-3, 6}, f.listPostedHours())
}

func TestGetOvertime_KeepsApprovalWhenBalanceChanges(t *testing.T) {
	t.Parallel()
	f := startCompTimeFixture(t)
	f.approveTimecard(f.dana)

	f.AdjustBalance(f.dana, f.bank, -100)

	overtime := getOvertime(f.dana)
	assert.Equal(t, api.TimecardStatusApproved, overtime.Status)
	assert.Equal(t, 240, overtime.CompTime.BankedMinutes)
}

func TestElectCompTime_ReturnsApprovedTimecardForApproval(t *testing.T) {
	t.Parallel()
	f := startCompTimeFixture(t)
	f.approveTimecard(f.dana)

	assert.Equal(t, api.TimecardStatusChanged, testserver.Decode[api.Overtime](electCompTime(f.dana, 0)).Status)
}

func TestElectCompTime_RefusesAfterExport(t *testing.T) {
	t.Parallel()
	f := startCompTimeFixture(t)
	f.approveTimecard(f.dana)
	f.createExport()

	electCompTime(f.dana, 0).RequireError(http.StatusConflict, "timecard_exported")
}

func TestElectCompTime_RefusesWithoutBank(t *testing.T) {
	t.Parallel()

	electCompTime(startFixture(t).dana, 60).RequireError(http.StatusConflict, "comp_time_not_allowed")
}
