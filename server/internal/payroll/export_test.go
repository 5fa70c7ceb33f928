package payroll_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/xuri/excelize/v2"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// startWithApprovedPair returns Dana's approved pair of 500 minutes on 01-04.
func startWithApprovedPair(t *testing.T) (*fixture, api.Punch) {
	f := startFixture(t)
	f.CreateShift(f.dana, "01-04 07:00", "01-04 15:00")
	pair := f.dana.CreatePair("01-04 07:00", "01-04 15:20")
	f.approveTimecard(f.dana)
	return f, pair
}

func (f *fixture) updatePayCodes(regular, overtime string) *testserver.Response {
	return f.Admin.Put("/pay-codes", api.PayCodes{Regular: regular, Overtime: overtime, CompTime: "CTE", TimeOff: []api.TimeOffPayCode{}})
}

func TestDownloadExport_HasSameRowInCSVAndXLSX(t *testing.T) {
	t.Parallel()
	f, _ := startWithApprovedPair(t)
	f.updatePayCodes("010", "020").RequireSuccess()

	export := f.createExport()

	expectedRows := [][]string{{"00042", "Dana Whitlock", "2027-01-03", "2027-01-16", "2027-01-04", "010", "500", "8.3333", "Station 1", "Paramedic"}}
	workbook := lo.Must(excelize.OpenReader(bytes.NewReader(f.downloadExport(export, "xlsx"))))
	assert.Equal(t, expectedRows, f.readRows(export))
	assert.Equal(t, expectedRows, lo.Must(workbook.GetRows(workbook.GetSheetName(0)))[1:])
}

func TestDownloadExport_NeverChanges(t *testing.T) {
	t.Parallel()
	f, pair := startWithApprovedPair(t)
	export := f.createExport()
	expectedRows := f.readRows(export)

	f.changeOutTime(pair, "01-04 16:00")
	f.approveTimecard(f.dana)
	f.updatePayCodes("010", "020").RequireSuccess()
	f.UpdateMember(f.dana.ID, testserver.JSON{"displayName": "Dana Reyes"})
	f.Admin.Patch("/units/"+f.Unit.ID.String(), testserver.JSON{"name": "Headquarters"}).RequireSuccess()

	assert.Equal(t, expectedRows, f.readRows(export))
}

func TestUpdatePayCodes_RefusesSharedOvertimeCode(t *testing.T) {
	t.Parallel()

	startFixture(t).updatePayCodes("HRS", "hrs").RequireError(http.StatusBadRequest, "pay_code_duplicate")
}

func TestCreateExport_NamesMembersWhoAreNotApproved(t *testing.T) {
	t.Parallel()
	f, _ := startWithApprovedPair(t)
	f.omar.CreatePair("01-05 07:00", "01-05 15:00")

	export := f.createExport()

	assert.Equal(t, []api.MemberRef{{ID: f.omar.ID, DisplayName: "Omar Reyes"}}, *export.Summary.OmittedMembers)
	assert.Equal(t, []string{"2027-01-04 REG 500"}, f.readFigures(export))
}

func TestCreateExport_HoldsOnlyDifferencesInRevision(t *testing.T) {
	t.Parallel()
	f, pair := startWithApprovedPair(t)
	f.createExport()
	f.changeOutTime(pair, "01-04 15:00")
	f.approveTimecard(f.dana)

	revision := f.createExport()

	assert.Equal(t, 2, revision.Summary.Revision)
	assert.Equal(t, []string{"2027-01-04 REG -20"}, f.readFigures(revision))
}

func TestCreateExport_KeepsExportedFiguresOfChangedTimecard(t *testing.T) {
	t.Parallel()
	f, pair := startWithApprovedPair(t)
	f.createExport()

	f.changeOutTime(pair, "01-04 15:00")

	f.sendExport(periodStart).RequireError(http.StatusConflict, "nothing_to_export")
}

func TestCreateExport_ReturnsStoredExportForRepeatedID(t *testing.T) {
	t.Parallel()
	f, _ := startWithApprovedPair(t)
	input := api.PayrollExportInput{ID: new(uuid.New()), Period: periodStart}
	expectedExport := testserver.Decode[api.PayrollExport](f.Admin.Post("/payroll-exports", input))

	assert.Equal(t, expectedExport, testserver.Decode[api.PayrollExport](f.Admin.Post("/payroll-exports", input)))
}

func TestCreateExport_ExportsOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	f, _ := startWithApprovedPair(t)
	sendExport := func() *testserver.Response { return f.sendExport(periodStart) }

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, testserver.ListStatuses(testserver.RunConcurrently(sendExport, sendExport)))
}

func TestCreateExport_ExportsEachMinuteOnceAfterChangeOfSettings(t *testing.T) {
	t.Parallel()
	for name, patch := range map[string]testserver.JSON{
		"overlapping pay period": {"payPeriodStart": "2027-01-10"},
		"time zone to the east":  {"timeZone": "America/New_York"},
		"time zone to the west":  {"timeZone": "America/Denver"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			f.server.SetClock("02-01 09:00")
			f.dana.CreatePair("01-16 23:20", "01-16 23:50")
			f.dana.CreatePair("01-17 00:10", "01-17 00:55")
			f.approveTimecard(f.dana)
			f.createExport()

			f.UpdateSettings(patch)
			f.approveDanaOn("2027-01-16")
			f.approveDanaOn("2027-01-17")

			f.sendExport("2027-01-16").RequireError(http.StatusConflict, "nothing_to_export")
			assert.Equal(t, []string{"2027-01-17 REG 45"}, f.readFigures(testserver.Decode[api.PayrollExport](f.sendExport("2027-01-17"))))
			assert.Equal(t, 45, testserver.Decode[api.Timecard](f.dana.Get("/timecard?period=2027-01-17")).TotalMinutes)
		})
	}
}
