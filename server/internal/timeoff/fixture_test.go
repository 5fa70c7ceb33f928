package timeoff_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

type JSON = testserver.JSON

// fixture is an organization with a worker, the supervisor of her unit, and a PTO type counted in hours.
type fixture struct {
	*testserver.Server
	dana       *testserver.Client
	supervisor *testserver.Client
	ptoType    api.PtoType
}

func startFixture(t *testing.T, availableHours float64) fixture {
	t.Helper()
	server := testserver.Start(t)
	f := fixture{
		Server:     server,
		dana:       server.CreateMember("Dana Whitlock"),
		supervisor: server.CreateSupervisor("Omar Reyes", server.Unit),
		ptoType:    server.CreatePtoType("Vacation", api.PtoUnitHours),
	}
	f.postAdjustment(f.dana, JSON{"amount": availableHours}).RequireSuccess()
	return f
}

func (f fixture) postAdjustment(member *testserver.Client, fields JSON) *testserver.Response {
	path := fmt.Sprintf("/members/%s/pto-adjustments", member.ID)
	return f.Admin.Post(path, lo.Assign(JSON{"ptoTypeId": f.ptoType.ID, "reason": "Opening balance"}, fields))
}

// buildInput describes 8 hours on a date of 2027, written as "06-14", changed by overrides.
func (f fixture) buildInput(date string, overrides ...JSON) JSON {
	input := JSON{"ptoTypeId": f.ptoType.ID, "startDate": "2027-" + date, "endDate": "2027-" + date, "hoursPerDay": 8}
	return lo.Assign(input, lo.Assign(overrides...))
}

func (f fixture) postRequest(date string, overrides ...JSON) *testserver.Response {
	return f.dana.Post("/timeoff", f.buildInput(date, overrides...))
}

func (f fixture) createRequest(date string, overrides ...JSON) api.TimeOffRequest {
	return testserver.Decode[api.TimeOffRequest](f.postRequest(date, overrides...))
}

func (f fixture) createApprovedRequest(date string, overrides ...JSON) api.TimeOffRequest {
	return testserver.Decode[api.TimeOffRequest](f.postApproval(f.createRequest(date, overrides...)))
}

// createColleagueRequest enrolls a member with 8 hours, who requests them for date.
func (f fixture) createColleagueRequest(name, date string) api.TimeOffRequest {
	colleague := f.CreateMember(name)
	f.postAdjustment(colleague, JSON{"amount": 8}).RequireSuccess()
	return testserver.Decode[api.TimeOffRequest](colleague.Post("/timeoff", f.buildInput(date)))
}

func (f fixture) postApproval(request api.TimeOffRequest) *testserver.Response {
	return f.supervisor.PostAction("/timeoff/%s/approve", request.ID)
}

func (f fixture) getRequest(id uuid.UUID) api.TimeOffRequest {
	return testserver.Decode[api.TimeOffRequest](f.supervisor.Get("/timeoff/%s", id))
}

// getBalance returns Dana's balance as "available/pending/used".
func (f fixture) getBalance() string {
	balances := testserver.Decode[api.PtoOverview](f.Admin.Get("/pto?memberId=%s", f.dana.ID)).Balances
	balance, _ := lo.Find(balances, func(balance api.PtoBalance) bool { return balance.PtoTypeID == f.ptoType.ID })
	return fmt.Sprintf("%v/%v/%v", balance.Available, balance.Pending, balance.Used)
}

// listShifts returns the shifts of January as "01-11 07:00-15:00 Dana Whitlock" or "01-11 07:00-15:00 open".
func (f fixture) listShifts() []string {
	response := f.Admin.Get("/shifts?from=2027-01-01T00:00:00Z&to=2027-02-01T00:00:00Z&status=published&status=open")
	return lo.Map(testserver.Decode[api.ShiftList](response).Items, func(shift api.Shift, _ int) string {
		start, end := shift.Start.In(testserver.Location), shift.End.In(testserver.Location)
		return fmt.Sprintf("%s-%s %s", start.Format("01-02 15:04"), end.Format("15:04"), lo.FromPtrOr(shift.AssigneeName, "open"))
	})
}

func (f fixture) listTimeOffNotifications(member *testserver.Client) []string {
	return lo.Filter(f.ListNotificationKinds(member), func(kind string, _ int) bool { return strings.HasPrefix(kind, "time_off_") })
}
