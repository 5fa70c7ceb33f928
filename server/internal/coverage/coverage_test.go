package coverage_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// createMondayRequirement requires minCount people from Monday 07:00 to Tuesday 07:00. 2027-01-11 is a Monday.
func createMondayRequirement(server *testserver.Server, minCount int) api.StaffingRequirement {
	return testserver.Decode[api.StaffingRequirement](server.Admin.Put("/staffing-requirements/"+uuid.NewString(), api.StaffingRequirementInput{
		UnitID: server.Unit.ID, PositionID: server.Position.ID, Weekdays: []int32{1}, StartTime: "07:00", EndTime: "07:00", MinCount: minCount,
	}))
}

func listWeekCoverage(server *testserver.Server) []api.UnitCoverage {
	return testserver.Decode[api.UnitCoverageList](server.Admin.Get("/coverage?startDate=2027-01-10&endDate=2027-01-16")).Items
}

func postMondayGap(server *testserver.Server, client *testserver.Client) *testserver.Response {
	return client.Post("/coverage/open-shifts", api.CoverageGapInput{
		UnitID: server.Unit.ID, PositionID: server.Position.ID, Start: testserver.ParseTime("01-11 07:00"), End: testserver.ParseTime("01-12 07:00"),
	})
}

func TestListCoverage_ReportsNightGapOnItsStartDate(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createMondayRequirement(server, 1)
	server.CreateShift(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 19:00")

	expectedGap := api.CoverageGap{
		PositionID: server.Position.ID, Start: testserver.ParseTime("01-11 19:00"), End: testserver.ParseTime("01-12 07:00"), MissingCount: 1, OpenShiftIDs: []uuid.UUID{},
	}
	expectedCoverage := api.UnitCoverage{UnitID: server.Unit.ID, Date: "2027-01-11", RequiredCount: 1, MissingCount: 1, Gaps: []api.CoverageGap{expectedGap}}
	assert.Equal(t, []api.UnitCoverage{expectedCoverage}, listWeekCoverage(server))
}

func TestListCoverage_RefusesRangeOverLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Admin.Get("/coverage?startDate=2027-01-01&endDate=2027-02-01").RequireError(http.StatusBadRequest, "range_too_long")
}

func TestCoverageLists_UseConstantQueryCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createMondayRequirement(server, 1)
	loadLists := func() {
		listWeekCoverage(server)
		server.Admin.Get("/staffing-requirements").RequireSuccess()
	}
	expectedQueryCount := server.CountQueries(loadLists)

	server.Unit = server.CreateUnit("Station 2")
	createMondayRequirement(server, 2)

	assert.Equal(t, expectedQueryCount, server.CountQueries(loadLists))
}

func TestPostCoverageGap_CountsExistingOpenShifts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createMondayRequirement(server, 3)
	server.CreateShift(nil, "01-11 07:00", "01-12 07:00")

	posted := testserver.Decode[api.ShiftList](postMondayGap(server, server.CreateSupervisor("Omar Reyes", server.Unit)))

	assert.Len(t, posted.Items, 2)
}

func TestPostCoverageGap_PostsNothingWhenRepeated(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createMondayRequirement(server, 1)
	postMondayGap(server, server.Admin).RequireSuccess()

	assert.Empty(t, testserver.Decode[api.ShiftList](postMondayGap(server, server.Admin)).Items)
}

func TestPostCoverageGap_RefusesSupervisorOfAnotherUnit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createMondayRequirement(server, 1)

	postMondayGap(server, server.CreateSupervisor("Jo Kimura", server.CreateUnit("Station 2"))).RequireError(http.StatusForbidden, "forbidden")
}

func TestSaveStaffingRequirement_ReplacesExistingRequirement(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requirement := createMondayRequirement(server, 1)
	requirement.MinCount = 4

	server.Admin.Put("/staffing-requirements/"+requirement.ID.String(), requirement).RequireSuccess()

	assert.Equal(t, []api.StaffingRequirement{requirement}, testserver.Decode[api.StaffingRequirementList](server.Admin.Get("/staffing-requirements")).Items)
}

func TestDeleteStaffingRequirement_RemovesItsGaps(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Admin.Delete("/staffing-requirements/%s", createMondayRequirement(server, 1).ID).RequireSuccess()

	assert.Empty(t, listWeekCoverage(server))
}

func TestGetScheduleStatus_IgnoresUnpublishedShiftsForLastDate(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateShift(server.CreateMember("Dana Whitlock"), "01-20 19:00", "01-21 07:00")
	server.CreateShift(nil, "03-01 07:00", "03-01 19:00", testserver.WithStatus(api.ShiftStatusDraft))

	expectedStatus := api.ScheduleStatus{ActiveMemberCount: 2, DraftCount: 1, LastPublishedDate: new(api.Date("2027-01-20"))}
	assert.Equal(t, expectedStatus, testserver.Decode[api.ScheduleStatus](server.Admin.Get("/schedule-status")))
}
