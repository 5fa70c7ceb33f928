package rotation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

func TestCreateRotation_MakesNoDuplicate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.Admin.Post("/rotations", api.RotationInput{ID: &f.rotation.ID, Name: "Stations", Cycle: f.rotation.Cycle}).RequireSuccess()
	f.Admin.Post("/rotations", api.RotationInput{Name: " stations", Cycle: f.rotation.Cycle}).RequireError(http.StatusConflict, "rotation_name_taken")

	assert.Len(t, testserver.Decode[api.RotationList](f.Admin.Get("/rotations")).Items, 1)
}

func TestPreviewRotationCalendar_ReturnsSymbolsAndHours(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := api.RotationCalendarInput{Cycle: f.rotation.Cycle, StartDate: "2027-01-07", EndDate: "2027-01-12"}

	calendar := testserver.Decode[api.RotationCalendar](f.Admin.Post("/rotation-calendar", input))

	assert.Equal(t, api.CrewCalendar{CrewID: f.membership.CrewID, HoursPerWeek: 56, Symbols: "OWOOWO"}, calendar.Crews[crewA])
}

func TestGetRotation_CountsMembersAddedAfterPublishing(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.addColleagues(2)

	rotation := f.getRotation()

	assert.Equal(t, new(orgtime.Date("2027-01-19")), rotation.PublishedThroughDate)
	assert.Equal(t, []int{3, 2}, []int{rotation.MemberCount, rotation.UnpublishedMemberCount})
}

func TestUpdateRotation_AppliesCycleOnlyToNewDates(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)

	f.delayCycle()
	f.runGeneration(JSON{"endDate": "2027-01-22"})

	assert.Equal(t, []int{8, 11, 14, 17, 21}, f.listWorkedDays())
}

func TestUpdateRotation_RefusesRemovingCrewWithMembers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	cycle := f.rotation.Cycle
	cycle.Crews = cycle.Crews[crewB:]

	refusal := f.Admin.Patch(f.buildPath(""), JSON{"cycle": cycle}).RequireError(http.StatusConflict, "crew_has_members")

	assert.Equal(t, "A", refusal.Params["name"])
}

func TestUpdateRotation_ArchiveEndsMembershipsAfterPublishedShifts(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)

	f.Admin.Patch(f.buildPath(""), JSON{"archived": true}).RequireSuccess()

	assert.Equal(t, []int{8, 11, 14, 17}, f.listWorkedDays())
	assert.Equal(t, new(orgtime.Date("2027-01-19")), f.listMemberships("").Items[0].EndDate)
	f.postGeneration().RequireError(http.StatusConflict, "record_archived")
}

func TestRotationLists_UseConstantQueryCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	loadLists := func() {
		f.Admin.Get("/rotations").RequireSuccess()
		f.Admin.Get("/crew-candidates?startDate=2027-01-08").RequireSuccess()
		f.listMemberships("")
	}
	expectedCount := f.CountQueries(loadLists)
	f.createRotation("Dispatch")
	f.addColleagues(3)
	f.CreateMember("Theo Marsh")

	assert.Equal(t, expectedCount, f.CountQueries(loadLists))
}

func TestRotationRoutes_RefuseSupervisor(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	generation := f.createGeneration()
	supervisor := f.CreateSupervisor("Omar Reyes", f.Unit)
	f.Admin = supervisor // The fixture's helpers send as f.Admin.

	for _, response := range []*testserver.Response{
		supervisor.Get("/rotation-presets"),
		supervisor.Get("/rotations"),
		supervisor.Get("/rotations/%s", f.rotation.ID),
		supervisor.Get("/rotations/%s/memberships", f.rotation.ID),
		supervisor.Get("/crew-candidates?startDate=2027-01-08"),
		supervisor.Post("/rotation-calendar", buildGenerationInput(JSON{"cycle": f.rotation.Cycle})),
		supervisor.Post("/rotations", api.RotationInput{Name: "Dispatch", Cycle: f.rotation.Cycle}),
		supervisor.Patch(f.buildPath(""), JSON{"archived": true}),
		supervisor.Post(f.buildPath("/generation-preview"), buildGenerationInput()),
		f.postMember(supervisor, crewB),
		f.postMove("move-preview", nil),
		f.postMove("move", nil),
		f.postGeneration(),
		f.postAdvance(generation),
	} {
		response.RequireError(http.StatusForbidden, "forbidden")
	}
}
