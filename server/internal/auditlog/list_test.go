package auditlog_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func getPage(s *testserver.Server, queryFormat string, args ...any) api.AuditEntryList {
	return testserver.Decode[api.AuditEntryList](s.Admin.Get("/audit-entries?"+queryFormat, args...))
}

func getLatestEntry(s *testserver.Server) api.AuditEntry { return getPage(s, "limit=1").Items[0] }

func listActions(entries []api.AuditEntry) []string {
	return lo.Map(entries, func(entry api.AuditEntry, _ int) string { return string(entry.Action) })
}

func TestListEntries_RefusesSupervisorAndWorker(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)

	s.CreateSupervisor("Omar Reyes", s.Unit).Get("/audit-entries").RequireError(http.StatusForbidden, "forbidden")
	s.CreateMember("Dana Whitlock").Get("/audit-entries").RequireError(http.StatusForbidden, "forbidden")
}

func TestListEntries_PagesNewestFirstThroughEqualTimestamps(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	s.CreateUnit("Station 2")
	s.CreatePosition("Captain")
	s.CreatePtoType("Sick", api.PtoUnitHours)

	firstPage := getPage(s, "limit=2")
	secondPage := getPage(s, "limit=1&cursor=%s", *firstPage.NextCursor)

	assert.Equal(t, []string{"pto_type.created", "position.created"}, listActions(firstPage.Items))
	assert.Equal(t, []string{"unit.created"}, listActions(secondPage.Items))
}

func TestListEntries_FiltersByMemberAsActorOrSubject(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.createShift(nil))
	f.omar.PostAction("/bids/%s/reject", bid.ID).RequireSuccess()

	assert.Equal(t, []string{"bid.rejected", "member.created"}, listActions(getPage(f.Server, "memberId=%s", f.omar.ID).Items))
	assert.Equal(t, []string{"bid.rejected", "bid.created", "member.created"}, listActions(getPage(f.Server, "memberId=%s", f.dana.ID).Items))
}

func TestListEntries_IncludesAwardsInKindBid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.omar.PostAction("/bids/%s/award", f.dana.CreateBid(f.createShift(nil)).ID).RequireSuccess()

	assert.Equal(t, []string{"shift.awarded", "bid.awarded", "bid.created"}, listActions(getPage(f.Server, "kind=bid").Items))
}

func TestListEntries_FiltersByDatesInOrganizationTimeZone(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	for _, localTime := range []string{"01-09 23:59:59", "01-10 00:00", "01-11 23:59:59", "01-12 00:00"} {
		s.SetClock(localTime)
		s.CreateUnit(localTime)
	}

	entries := getPage(s, "startDate=2027-01-10&endDate=2027-01-11").Items

	assert.Equal(t, []any{"01-11 23:59:59", "01-10 00:00"}, lo.Map(entries, func(entry api.AuditEntry, _ int) any { return entry.NewValues["name"] }))
}

func TestListEntries_RefusesInvalidFilters(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)

	for query, expectedCode := range map[string]string{
		"startDate=2027-01-11&endDate=2027-01-10": "invalid_range",
		"startDate=2027-02-30":                    "invalid_request",
		"endDate=9999-12-31":                      "invalid_request",
		"kind=unknown":                            "invalid_request",
		"cursor=unknown":                          "invalid_request",
	} {
		s.Admin.Get("/audit-entries?%s", query).RequireError(http.StatusBadRequest, expectedCode)
	}
}

func TestListEntries_ExcludesOtherOrganization(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	expectedEntries := getPage(s, "limit=200").Items

	other := s.CreateOrganization("other")

	assert.Equal(t, expectedEntries, getPage(s, "limit=200").Items)
	s.Admin.Get("/audit-entries?memberId=%s", other.Admin.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestListEntries_NamesDeletedUnitByItsLastName(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	unit := s.CreateUnit("Station 2")
	omar := s.CreateSupervisor("Omar Reyes", unit)
	s.UpdateMember(omar.ID, testserver.JSON{"unitIds": []any{s.Unit.ID}})
	s.Admin.Patch("/units/"+unit.ID.String(), testserver.JSON{"name": "Harbor"}).RequireSuccess()
	s.Admin.Delete("/units/%s", unit.ID).RequireSuccess()

	names := getPage(s, "kind=member").Items[0].Names

	assert.Subset(t, names, map[string]string{omar.ID.String(): "Omar Reyes", unit.ID.String(): "Harbor", s.Unit.ID.String(): "Station 1"})
}

func TestListEntries_QueryCountDoesNotGrowWithRows(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	for index := range 5 {
		s.CreateShift(s.CreateMember(fmt.Sprint("Member ", index)), "01-11 07:00", "01-11 19:00")
	}
	countQueries := func(limit int) int {
		return s.CountQueries(func() { require.Len(t, getPage(s, "limit=%d", limit).Items, limit) })
	}

	assert.Equal(t, countQueries(1), countQueries(10))
}
