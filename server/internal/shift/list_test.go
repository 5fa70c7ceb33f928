package shift_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

const januaryWithColleaguesPath = "/shifts?from=2027-01-01T06:00:00Z&to=2027-02-01T06:00:00Z&includeColleagues=true"

func TestListShifts_ReturnsOnlyPublishedByDefault(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	published := server.CreateShift(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 15:00")
	server.CreateShift(nil, "01-11 07:00", "01-11 15:00")
	server.CreateShift(nil, "01-11 07:00", "01-11 15:00", testserver.WithStatus(api.ShiftStatusDraft))

	assert.Equal(t, listIDs(published), listIDs(listShifts(server.Admin, yearShiftsPath)...))
}

func TestListShifts_HidesDraftsFromSupervisors(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	omar := server.CreateSupervisor("Omar Reyes", server.Unit)
	draft := server.CreateShift(omar, "01-11 07:00", "01-11 15:00", testserver.WithStatus(api.ShiftStatusDraft))

	assert.Empty(t, listShifts(omar, yearShiftsPath+"&status=draft"))
	omar.Get("/shifts/%s", draft.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestListShifts_AppliesFilters(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	unit, position := server.CreateUnit("Station 2"), server.CreatePosition("Captain")
	omar := server.CreateMember("Omar Reyes", func(input *api.MemberInput) { input.PositionIDs = &[]uuid.UUID{position.ID} })
	expected := server.CreateShift(omar, "01-11 07:00", "01-11 15:00", testserver.WithUnit(unit), testserver.WithPosition(position))
	server.CreateShift(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 15:00")

	for name, id := range map[string]uuid.UUID{"assigneeId": omar.ID, "unitId": unit.ID, "positionId": position.ID} {
		actual := listShifts(omar, fmt.Sprintf("%s&%s=%s", yearShiftsPath, name, id))
		assert.Equal(t, listIDs(expected), listIDs(actual...), name)
	}
}

func TestListShifts_RefusesAnotherOrganizationsFilter(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	other := server.CreateOrganization("CEDAR-FALLS")

	server.Admin.Get("%s&unitId=%s", yearShiftsPath, other.Unit.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestColleagues_AreTheOverlappingShiftsOfTheUnit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	shift := server.CreateShift(dana, "01-11 07:00", "01-11 19:00")
	server.CreateShift(server.CreateMember("Priya Lund"), "01-11 18:00", "01-11 23:00")
	server.CreateShift(theo, "01-11 08:00", "01-11 12:00", testserver.WithUnit(server.CreateUnit("Station 2")))
	server.CreateShift(theo, "01-11 12:00", "01-11 19:00", testserver.WithStatus(api.ShiftStatusDraft))
	server.CreateShift(theo, "01-11 19:00", "01-12 07:00")

	colleagues := *getShift(dana, shift).Colleagues

	require.Len(t, colleagues, 1)
	assert.Equal(t, "Priya Lund", *colleagues[0].AssigneeName)
	assert.Equal(t, colleagues, *listShifts(dana, januaryWithColleaguesPath)[0].Colleagues)
}

func TestShiftLists_UseConstantQueryCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	optionsPath := buildAssigneeOptionsPath(server.BuildShiftInput(nil, "01-11 07:00", "01-13 07:00"))
	addDay := func(date string) {
		colleague := server.CreateMember("Colleague " + date)
		for _, assignee := range []*testserver.Client{dana, colleague, nil} {
			server.CreateShift(assignee, date+" 07:00", date+" 15:00")
		}
		server.CreateShift(colleague, date+" 15:00", date+" 23:00", testserver.WithStatus(api.ShiftStatusDraft))
	}
	loadLists := func() {
		listShifts(dana, januaryWithColleaguesPath)
		listShifts(dana, openShiftsPath)
		listShifts(server.Admin, yearShiftsPath)
		listShifts(server.Admin, draftsPath)
		server.Admin.Get("%s", optionsPath).RequireSuccess()
	}
	addDay("01-11")
	expectedQueryCount := server.CountQueries(loadLists)

	addDay("01-12")

	assert.Positive(t, expectedQueryCount)
	assert.Equal(t, expectedQueryCount, server.CountQueries(loadLists))
}
