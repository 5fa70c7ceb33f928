package timeoff_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

const juneDaysPath = "/timeoff/days?from=2027-06-01T05:00:00Z&to=2027-07-01T05:00:00Z"

func TestListRequests_PagesByLatestStartDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	for _, date := range []string{"06-15", "06-14", "06-16"} {
		f.createRequest(date)
	}

	firstPage := testserver.Decode[api.TimeOffRequestList](f.dana.Get("/timeoff?limit=2"))
	secondPage := testserver.Decode[api.TimeOffRequestList](f.dana.Get("/timeoff?cursor=%s", *firstPage.NextCursor))

	actualDates := lo.Map(slices.Concat(firstPage.Items, secondPage.Items), func(request api.TimeOffRequest, _ int) orgtime.Date { return request.StartDate })
	assert.Equal(t, []orgtime.Date{"2027-06-16", "2027-06-15", "2027-06-14"}, actualDates)
}

func TestListDays_ReturnsApprovedChargedDatesInRange(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 80)
	f.createRequest("06-14")
	f.createApprovedRequest("05-31", JSON{"endDate": "2027-06-02", "excludedDates": []string{"2027-06-02"}})
	f.createApprovedRequest("06-30", JSON{"endDate": "2027-07-01"})

	days := testserver.Decode[api.TimeOffDayList](f.dana.Get(juneDaysPath)).Items

	assert.Equal(t, []orgtime.Date{"2027-06-01", "2027-06-30"}, lo.Map(days, func(day api.TimeOffDay, _ int) orgtime.Date { return day.Date }))
}

func TestListDays_HidesTypeAndRequestFromColleague(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.createApprovedRequest("06-14")

	colleagueDay := testserver.Decode[api.TimeOffDayList](f.CreateMember("Theo Marsh").Get(juneDaysPath)).Items[0]
	approverDay := testserver.Decode[api.TimeOffDayList](f.supervisor.Get(juneDaysPath)).Items[0]

	assert.Nil(t, colleagueDay.PtoTypeID)
	assert.Nil(t, colleagueDay.RequestID)
	assert.Equal(t, &f.ptoType.ID, approverDay.PtoTypeID)
}

func TestPrivateReads_RefuseMembersWhoAreNotApprovers(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	request := f.createRequest("06-14")

	for _, client := range []*testserver.Client{f.CreateMember("Theo Marsh"), f.CreateSupervisor("Jo Kimura", f.CreateUnit("Station 2"))} {
		client.Get("/pto?memberId=%s", f.dana.ID).RequireError(http.StatusForbidden, "forbidden")
		client.Get("/pto/ledger?memberId=%s&ptoTypeId=%s", f.dana.ID, f.ptoType.ID).RequireError(http.StatusForbidden, "forbidden")
		client.Get("/timeoff?memberId=%s", f.dana.ID).RequireError(http.StatusForbidden, "forbidden")
		client.Get("/timeoff/%s", request.ID).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestLists_UseConstantQueryCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 80)
	createRecords := func(approvedDate, pendingDate string) {
		f.CreateShift(f.dana, pendingDate+" 07:00", pendingDate+" 15:00")
		f.createRequest(pendingDate)
		f.createApprovedRequest(approvedDate)
		f.postApproval(f.createColleagueRequest("Theo Marsh", pendingDate)).RequireSuccess()
	}
	countQueriesByPath := func() map[string]int {
		memberQuery := "?memberId=" + f.dana.ID.String()
		paths := []string{juneDaysPath, "/pto/balances", "/pto" + memberQuery, "/timeoff" + memberQuery, "/pto/ledger" + memberQuery + "&ptoTypeId=" + f.ptoType.ID.String()}
		return lo.SliceToMap(paths, func(path string) (string, int) {
			return path, f.CountQueries(func() { f.Admin.Get("%s", path).RequireSuccess() })
		})
	}
	createRecords("06-14", "06-15")
	expectedCounts := countQueriesByPath()

	createRecords("06-16", "06-17")

	assert.Equal(t, expectedCounts, countQueriesByPath())
}
