package shift_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestCreateShift_NamesOverlappingShift(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	existingShift := server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	response := server.Admin.Post("/shifts", server.BuildShiftInput(dana, "01-11 14:59", "01-11 23:00"))

	refusal := response.RequireError(http.StatusConflict, "shift_overlap")
	assert.Equal(t, "overlaps shift "+existingShift.ID.String(), refusal.Reason)
	assert.Equal(t, "Dana Whitlock", refusal.Params["memberName"])
}

func TestCreateShift_NotifiesAssignee(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")

	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	assert.Equal(t, []string{"shift_published"}, server.ListNotificationKinds(dana))
}

func TestCreateShift_MakesNoDuplicateForRepeatedID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := server.BuildShiftInput(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 15:00")
	input.ID = new(uuid.New())
	server.Admin.Post("/shifts", input).RequireSuccess()

	server.Admin.Post("/shifts", input).RequireSuccess()

	assert.Len(t, listShifts(server.Admin, yearShiftsPath), 1)
}

func TestCreateShift_RefusesInvalidInput(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	other := server.CreateOrganization("CEDAR-FALLS")
	testCases := []struct {
		override       func(*api.ShiftInput)
		expectedStatus int
		expectedCode   string
	}{
		{func(input *api.ShiftInput) { input.End = input.Start }, http.StatusBadRequest, "invalid_range"},
		{func(input *api.ShiftInput) { input.End = input.Start.Add(time.Nanosecond) }, http.StatusBadRequest, "invalid_range"},
		{testserver.WithStatus(api.ShiftStatusOpen), http.StatusBadRequest, "assignee_not_allowed"},
		{func(input *api.ShiftInput) { input.Status, input.AssigneeID = new(api.ShiftStatusPublished), nil }, http.StatusBadRequest, "assignee_required"},
		{func(input *api.ShiftInput) { input.AssigneeID = &other.Admin.ID }, http.StatusNotFound, "not_found"},
		{testserver.WithUnit(other.Unit), http.StatusNotFound, "not_found"},
		{testserver.WithPosition(other.Position), http.StatusNotFound, "not_found"},
	}

	for _, testCase := range testCases {
		input := server.BuildShiftInput(dana, "01-11 07:00", "01-11 15:00")
		testCase.override(&input)
		server.Admin.Post("/shifts", input).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestShiftEditing_IsForbiddenToSupervisors(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	omar := server.CreateSupervisor("Omar Reyes", server.Unit)
	draft := server.CreateShift(nil, "01-11 07:00", "01-11 15:00", testserver.WithStatus(api.ShiftStatusDraft))
	input := server.BuildShiftInput(nil, "01-12 07:00", "01-12 15:00")

	for _, response := range []*testserver.Response{
		omar.Post("/shifts", input),
		omar.PatchShift(draft.ID, testserver.JSON{"notes": "Rig check"}),
		omar.Get("%s", buildAssigneeOptionsPath(input)),
		omar.Post("/shifts/series", api.ShiftSeriesInput{Shift: input}),
		omar.Post("/shifts/series/preview", api.ShiftSeriesInput{Shift: input}),
		omar.Post("/shifts/week-copies", januaryWeekCopy),
		omar.Post("/shifts/week-copies/preview", januaryWeekCopy),
		omar.Get(draftsPath),
		omar.Post("/shifts/drafts/publish", selectDrafts(draft)),
		omar.Post("/shifts/drafts/discard", selectDrafts(draft)),
	} {
		response.RequireError(http.StatusForbidden, "forbidden")
	}
}
