package payroll_test

import (
	"bytes"
	"encoding/csv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

// periodStart is the first date of the pay period that the tests close. It ends on 01-16.
const periodStart = orgtime.Date("2027-01-03")

// fixture is a public agency with a worker and her supervisor.
type fixture struct {
	*testserver.Organization
	server     *testserver.Server
	dana, omar *testserver.Client
}

// startFixture starts a server whose clock stands after the end of the pay period.
func startFixture(t testing.TB) *fixture {
	server := testserver.Start(t)
	server.SetClock("01-18 09:00")
	return createFixture(server, server.Organization)
}

func createFixture(server *testserver.Server, organization *testserver.Organization) *fixture {
	organization.UpdateSettings(testserver.JSON{"isPublicAgency": true})
	dana := organization.CreateMember("Dana Whitlock", func(input *api.MemberInput) { input.EmployeeNumber = new("00042") })
	return &fixture{organization, server, dana, organization.CreateSupervisor("Omar Reyes", organization.Unit)}
}

func buildRuleInput(overrides ...func(*api.PayRuleInput)) api.PayRuleInput {
	input := api.PayRuleInput{
		Name: uuid.NewString(), Kind: api.PayRuleKindWeekly, WorkPeriodDays: 7,
		WorkPeriodStart: periodStart, WorkPeriodStartTime: orgtime.Midnight, HoursSource: api.HoursSourcePunches,
	}
	for _, override := range overrides {
		override(&input)
	}
	return input
}

func useSchedule(input *api.PayRuleInput) { input.HoursSource = api.HoursSourceSchedule }

func useFireRule(input *api.PayRuleInput) { input.Kind, input.WorkPeriodDays = api.PayRuleKindFire, 28 }

func (f *fixture) createRule(overrides ...func(*api.PayRuleInput)) api.PayRule {
	return testserver.Decode[api.PayRule](f.Admin.Post("/pay-rules", buildRuleInput(overrides...)))
}

func (f *fixture) updateRule(rule api.PayRule, overrides ...func(*api.PayRuleInput)) *testserver.Response {
	return f.Admin.Put("/pay-rules/"+rule.ID.String(), buildRuleInput(overrides...))
}

func (f *fixture) assignRule(rule api.PayRule, startDate orgtime.Date, audience api.Audience) *testserver.Response {
	return f.Admin.Post("/pay-rules/"+rule.ID.String()+"/members", api.PayRuleAssignmentInput{StartDate: startDate, Audience: audience})
}

// assignNewRule gives every member a new rule from the start of the pay period.
func (f *fixture) assignNewRule(overrides ...func(*api.PayRuleInput)) api.PayRule {
	rule := f.createRule(overrides...)
	f.assignRule(rule, periodStart, api.Audience{All: new(true)}).RequireSuccess()
	return rule
}

// addPair is a correction of member's punches. It stays pending when requester is that member.
func addPair(requester, member *testserver.Client, inTime, outTime string) {
	requester.Post("/corrections", api.CorrectionInput{
		Type: api.CorrectionTypeAdd, MemberID: &member.ID, InTime: new(testserver.ParseTime(inTime)), OutTime: new(testserver.ParseTime(outTime)), Reason: "Late call",
	}).RequireSuccess()
}

func (f *fixture) changeOutTime(punch api.Punch, outTime string) {
	f.Admin.Post("/corrections", api.CorrectionInput{
		Type: api.CorrectionTypeChange, MemberID: &punch.MemberID, PunchID: &punch.ID, OutTime: new(testserver.ParseTime(outTime)), Reason: "Wrong time",
	}).RequireSuccess()
}

func (f *fixture) createAcceptedSwap(requester, counterpart *testserver.Client, input api.SwapInput) api.SwapRequest {
	input.CounterpartID = &counterpart.ID
	request := testserver.Decode[api.SwapRequest](requester.Post("/swaps", input))
	counterpart.PostAction("/swaps/%s/accept", request.ID).RequireSuccess()
	return testserver.Decode[api.SwapRequest](f.Admin.Get("/swaps/%s", request.ID))
}

func (f *fixture) createApprovedSwap(requester, counterpart *testserver.Client, input api.SwapInput) {
	f.Admin.PostAction("/swaps/%s/approve", f.createAcceptedSwap(requester, counterpart, input).ID).RequireSuccess()
}

func getOvertimeOn(member *testserver.Client, date orgtime.Date) api.Overtime {
	return testserver.Decode[api.Overtime](member.Get("/overtime?period=%s", date))
}

func getOvertime(member *testserver.Client) api.Overtime { return getOvertimeOn(member, periodStart) }

func sendApproval(approver, member *testserver.Client) *testserver.Response {
	return approver.Post("/timecards/approve", api.TimecardApprovalInput{Period: periodStart, MemberID: member.ID})
}

func (f *fixture) approveTimecard(member *testserver.Client) api.Overtime {
	return testserver.Decode[api.Overtime](sendApproval(f.Admin, member))
}

func (f *fixture) approveDanaOn(date orgtime.Date) {
	f.Admin.Post("/timecards/approve", api.TimecardApprovalInput{Period: date, MemberID: f.dana.ID}).RequireSuccess()
}

func (f *fixture) sendExport(date orgtime.Date) *testserver.Response {
	return f.Admin.Post("/payroll-exports", api.PayrollExportInput{Period: date})
}

func (f *fixture) createExport() api.PayrollExport {
	return testserver.Decode[api.PayrollExport](f.sendExport(periodStart))
}

func (f *fixture) downloadExport(export api.PayrollExport, format string) []byte {
	response := f.Admin.Get("/payroll-exports/%s/file?format=%s", export.ID, format)
	response.RequireSuccess()
	return response.Body
}

// readRows returns the data rows of an export's CSV file.
func (f *fixture) readRows(export api.PayrollExport) [][]string {
	return lo.Must(csv.NewReader(bytes.NewReader(f.downloadExport(export, "csv"))).ReadAll())[1:]
}

// readFigures returns the date, pay code and minutes of each row.
func (f *fixture) readFigures(export api.PayrollExport) []string {
	return lo.Map(f.readRows(export), func(row []string, _ int) string { return strings.Join(row[4:7], " ") })
}
