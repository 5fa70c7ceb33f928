package event_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

const januaryEventsPath = "/events?from=2027-01-01T06:00:00Z&to=2027-02-01T06:00:00Z"

func buildInput(title, start, end string, unitIDs ...uuid.UUID) api.EventInput {
	return api.EventInput{Title: title, Start: testserver.ParseTime(start), End: testserver.ParseTime(end), UnitIDs: lo.EmptyableToPtr(unitIDs)}
}

func createEvent(organization *testserver.Organization, title string, unitIDs ...uuid.UUID) api.Event {
	return testserver.Decode[api.Event](organization.Admin.Post("/events", buildInput(title, "01-13 13:00", "01-13 16:00", unitIDs...)))
}

func updateEvent(member *testserver.Client, event api.Event, patch testserver.JSON) *testserver.Response {
	return member.Patch("/events/"+event.ID.String(), patch)
}

func listTitles(member *testserver.Client, path string) []string {
	return lo.Map(testserver.Decode[api.EventList](member.Get("%s", path)).Items, func(event api.Event, _ int) string { return event.Title })
}

func TestListEvents_HoldsEventsOfOwnUnitsAndOfEveryone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createEvent(server.Organization, "Everyone")
	createEvent(server.Organization, "Own unit", server.Unit.ID)
	createEvent(server.Organization, "Other unit", server.CreateUnit("Station 2").ID)
	createEvent(server.CreateOrganization("CEDAR-FALLS"), "Other organization")

	assert.Equal(t, []string{"Everyone", "Own unit"}, listTitles(server.CreateMember("Dana Whitlock"), januaryEventsPath))
}

func TestListEvents_AddsOtherUnitsOnlyForAdmin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createEvent(server.Organization, "Other unit", server.CreateUnit("Station 2").ID)

	assert.Equal(t, []string{"Other unit"}, listTitles(server.Admin, januaryEventsPath+"&allUnits=true"))
	assert.Empty(t, listTitles(server.CreateSupervisor("Omar Reyes", server.Unit), januaryEventsPath+"&allUnits=true"))
}

func TestListEvents_UsesHalfOpenIntersection(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Admin.Post("/events", buildInput("Ends at from", "01-12 22:00", "01-13 00:00")).RequireSuccess()
	server.Admin.Post("/events", buildInput("Spans from", "01-10 08:00", "01-13 00:01")).RequireSuccess()
	server.Admin.Post("/events", buildInput("Starts at to", "01-14 00:00", "01-14 01:00")).RequireSuccess()

	assert.Equal(t, []string{"Spans from"}, listTitles(server.Admin, "/events?from=2027-01-13T06:00:00Z&to=2027-01-14T06:00:00Z"))
}

func TestListAllEvents_StartsWithEventsNearestToNow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, date := range []string{"01-02", "01-05", "01-08", "01-11"} {
		server.Admin.Post("/events", buildInput(date, date+" 05:00", date+" 07:00", server.Unit.ID)).RequireSuccess()
	}

	assert.Equal(t, []string{"01-08", "01-11"}, listTitles(server.Admin, "/events/all"))
	assert.Equal(t, []string{"01-05", "01-02"}, listTitles(server.Admin, "/events/all?hasEnded=true"))
}

func TestEventLists_UseConstantQueryCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	loadLists := func() {
		server.Admin.Get(januaryEventsPath).RequireSuccess()
		server.Admin.Get("/events/all").RequireSuccess()
	}
	createEvent(server.Organization, "Drill")
	expectedQueryCount := server.CountQueries(loadLists)

	createEvent(server.Organization, "Inspection")

	assert.Positive(t, expectedQueryCount)
	assert.Equal(t, expectedQueryCount, server.CountQueries(loadLists))
}

func TestGetEvent_HidesEventOfOtherUnit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	event := createEvent(server.Organization, "Drill", server.CreateUnit("Station 2").ID)

	server.CreateMember("Dana Whitlock").Get("/events/%s", event.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestEventManagement_RefusesSupervisor(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	omar := server.CreateSupervisor("Omar Reyes", server.Unit)
	event := createEvent(server.Organization, "Drill", server.Unit.ID)

	assert.Empty(t, testserver.Decode[api.Event](omar.Get("/events/%s", event.ID)).AllowedActions)
	omar.Get("/events/all").RequireError(http.StatusForbidden, "forbidden")
	omar.Post("/events", buildInput("Drill", "01-13 13:00", "01-13 16:00")).RequireError(http.StatusForbidden, "forbidden")
	updateEvent(omar, event, testserver.JSON{"title": "Lunch"}).RequireError(http.StatusForbidden, "forbidden")
	omar.PostAction("/events/%s/cancel", event.ID).RequireError(http.StatusForbidden, "forbidden")
}

func TestCreateEvent_NotifiesOnlyMembersOfItsUnits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")

	createEvent(server.Organization, "Drill", server.Unit.ID)

	assert.Equal(t, []string{"event_created"}, server.ListNotificationKinds(dana))
	assert.Empty(t, server.ListNotificationKinds(server.Admin))
}

func TestCreateEvent_MakesNoDuplicateForRepeatedID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := buildInput("Drill", "01-13 13:00", "01-13 16:00")
	input.ID = new(uuid.New())
	server.Admin.Post("/events", input).RequireSuccess()

	server.Admin.Post("/events", input).RequireSuccess()

	assert.Equal(t, []string{"Drill"}, listTitles(server.Admin, januaryEventsPath))
}

func TestCreateEvent_RefusesInvalidDuration(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Admin.Post("/events", buildInput("Drill", "01-13 13:00", "01-13 13:00")).RequireError(http.StatusBadRequest, "invalid_range")
	server.Admin.Post("/events", buildInput("Drill", "01-13 13:00", "02-14 13:00")).RequireError(http.StatusBadRequest, "range_too_long")
}

func TestCreateEvent_RefusesUnitOfAnotherOrganization(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := buildInput("Drill", "01-13 13:00", "01-13 16:00", server.CreateOrganization("CEDAR-FALLS").Unit.ID)

	server.Admin.Post("/events", input).RequireError(http.StatusNotFound, "not_found")
}

func TestUpdateEvent_KeepsFieldsThatPatchOmits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expectedEvent := createEvent(server.Organization, "Drill", server.Unit.ID)
	expectedEvent.Location = "Training tower"

	updateEvent(server.Admin, expectedEvent, testserver.JSON{"location": "Training tower"}).RequireSuccess()

	assert.Equal(t, expectedEvent, testserver.Decode[api.Event](server.Admin.Get("/events/%s", expectedEvent.ID)))
}

func TestUpdateEvent_TellsEachMemberHowItAffectsThem(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	removedUnit, addedUnit := server.CreateUnit("Station 2"), server.CreateUnit("Station 3")
	event := createEvent(server.Organization, "Drill", server.Unit.ID, removedUnit.ID)
	membersByExpectedKind := map[string]*testserver.Client{
		"event_changed": server.CreateSupervisor("Omar Reyes", server.Unit),
		"event_removed": server.CreateSupervisor("Nora Quinn", removedUnit),
		"event_created": server.CreateSupervisor("Jo Kimura", addedUnit),
	}

	updateEvent(server.Admin, event, testserver.JSON{"unitIds": []uuid.UUID{server.Unit.ID, addedUnit.ID}}).RequireSuccess()

	for expectedKind, member := range membersByExpectedKind {
		assert.Equal(t, []string{expectedKind}, server.ListNotificationKinds(member))
	}
}

func TestUpdateEvent_RecordsNothingWithoutChange(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	event := createEvent(server.Organization, "Drill")

	updateEvent(server.Admin, event, testserver.JSON{"title": "Drill", "start": "2027-01-13T13:00:00-06:00"}).RequireSuccess()

	assert.Equal(t, []string{"event_created"}, server.ListNotificationKinds(server.Admin))
	assert.Equal(t, []string{"event.created"}, server.ListAuditActions(event.ID))
}

func TestCancelEvent_TakesEventOffScheduleAndKeepsItReadable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	event := createEvent(server.Organization, "Drill")
	dana := server.CreateMember("Dana Whitlock")

	server.Admin.PostAction("/events/%s/cancel", event.ID).RequireSuccess()

	assert.Empty(t, listTitles(dana, januaryEventsPath))
	assert.True(t, testserver.Decode[api.Event](dana.Get("/events/%s", event.ID)).IsCancelled)
}

func TestCancelEvent_NotifiesOnceForConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	event := createEvent(server.Organization, "Drill")
	cancelEvent := func() *testserver.Response { return server.Admin.PostAction("/events/%s/cancel", event.ID) }

	responses := testserver.RunConcurrently(cancelEvent, cancelEvent)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, testserver.ListStatuses(responses))
	assert.Equal(t, []string{"event_created", "event_cancelled"}, server.ListNotificationKinds(server.Admin))
}
