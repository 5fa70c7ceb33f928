package inbox_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// fixture creates requests of each kind. Each is for a date of its own and is made a minute after the previous one.
type fixture struct {
	*testserver.Server
	worker, colleague, supervisor *testserver.Client
	vacation                      api.PtoType
	requestCount                  int
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Server: testserver.Start(t)}
	f.worker, f.colleague = f.CreateMember("Dana Whitlock"), f.CreateMember("Theo Marsh")
	f.supervisor = f.CreateSupervisor("Omar Reyes", f.Unit)
	f.vacation = f.CreatePtoType("Vacation", api.PtoUnitHours)
	return f
}

func (f *fixture) allocateDate() string {
	f.AdvanceClock(time.Minute)
	f.requestCount++
	return fmt.Sprintf("02-%02d", f.requestCount)
}

func (f *fixture) createShift(assignee *testserver.Client) api.Shift {
	date := f.allocateDate()
	return f.CreateShift(assignee, date+" 07:00", date+" 15:00")
}

func (f *fixture) createOfferToAnyone(requester *testserver.Client) api.SwapRequest {
	input := api.SwapInput{Type: api.SwapTypeCover, RequesterShiftID: f.createShift(requester).ID}
	return testserver.Decode[api.SwapRequest](requester.Post("/swaps", input))
}

func (f *fixture) createAcceptedCover(requester *testserver.Client) api.SwapRequest {
	return testserver.Decode[api.SwapRequest](f.colleague.PostAction("/swaps/%s/accept", f.createOfferToAnyone(requester).ID))
}

func (f *fixture) createTimeOff(member *testserver.Client) api.TimeOffRequest {
	f.AdjustBalance(member, f.vacation, 8)
	date := api.Date("2027-" + f.allocateDate())
	return testserver.Decode[api.TimeOffRequest](member.Post("/timeoff", api.TimeOffInput{PtoTypeID: f.vacation.ID, StartDate: date, EndDate: date}))
}

func (f *fixture) createCorrection(member *testserver.Client) api.Correction {
	inTime := testserver.ParseTime(f.allocateDate()+" 07:00").AddDate(0, -2, 0)
	input := api.CorrectionInput{Type: api.CorrectionTypeAdd, InTime: &inTime, OutTime: new(inTime.Add(time.Hour)), Reason: "Forgot to clock"}
	return testserver.Decode[api.Correction](member.Post("/corrections", input))
}

type requestSet struct {
	cover      api.SwapRequest
	bid        api.Bid
	timeOff    api.TimeOffRequest
	correction api.Correction
}

// createRequestSet creates one request of each kind that awaits approval.
func (f *fixture) createRequestSet(member *testserver.Client) requestSet {
	return requestSet{f.createAcceptedCover(member), member.CreateBid(f.createShift(nil)), f.createTimeOff(member), f.createCorrection(member)}
}

func (f *fixture) denyRequestSet(requests requestSet) {
	f.supervisor.PostAction("/swaps/%s/deny", requests.cover.ID).RequireSuccess()
	f.supervisor.PostAction("/bids/%s/reject", requests.bid.ID).RequireSuccess()
	f.supervisor.PostAction("/timeoff/%s/deny", requests.timeOff.ID).RequireSuccess()
	f.supervisor.PostAction("/corrections/%s/deny", requests.correction.ID).RequireSuccess()
}

func (r requestSet) listIDsNewestFirst() []uuid.UUID {
	return []uuid.UUID{r.correction.ID, r.timeOff.ID, r.bid.ID, r.cover.ID}
}

func listItems(client *testserver.Client, tab api.InboxTab) []api.InboxItem {
	return testserver.Decode[api.InboxItemList](client.Get("/requests?tab=%s", tab)).Items
}

func listWaitingIDs(client *testserver.Client, tab api.InboxTab) []uuid.UUID {
	return lo.FilterMap(listItems(client, tab), func(item api.InboxItem, _ int) (uuid.UUID, bool) { return item.ID, item.IsWaiting })
}

func listEarlierIDs(client *testserver.Client, tab api.InboxTab) []uuid.UUID {
	return lo.FilterMap(listItems(client, tab), func(item api.InboxItem, _ int) (uuid.UUID, bool) { return item.ID, !item.IsWaiting })
}

func getCounts(client *testserver.Client) api.RequestCounts {
	return testserver.Decode[api.RequestCounts](client.Get("/requests/counts"))
}
