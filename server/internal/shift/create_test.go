package shift_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

const januaryShiftsPath = "/shifts?from=2027-01-01T00:00:00Z&to=2027-02-01T00:00:00Z"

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

	assert.Len(t, testserver.Decode[api.ShiftList](server.Admin.Get(januaryShiftsPath)).Items, 1)
}

func TestUpdateShift_OpensShiftWhenAssigneeIsCleared(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shift := server.CreateShift(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 15:00")

	server.Admin.Patch("/shifts/"+shift.ID.String(), testserver.JSON{"assigneeId": nil}).RequireSuccess()

	assert.Equal(t, api.ShiftStatusOpen, server.GetShift(shift.ID).Status)
}

func TestListShifts_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	listShifts := func() { server.Admin.Get(januaryShiftsPath).RequireSuccess() }
	server.CreateShift(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 15:00")
	expectedQueryCount := server.CountQueries(listShifts)

	server.CreateShift(server.CreateMember("Theo Marsh"), "01-12 07:00", "01-12 15:00")

	assert.Positive(t, expectedQueryCount)
	assert.Equal(t, expectedQueryCount, server.CountQueries(listShifts))
}
