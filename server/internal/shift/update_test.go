package shift_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestUpdateShift_OpensShiftWhenAssigneeIsCleared(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shift := server.CreateShift(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 15:00", testserver.WithBidCloseAt("01-09 17:00"))

	server.UpdateShift(shift.ID, testserver.JSON{"assigneeId": nil})

	reopened := server.GetShift(shift.ID)
	assert.Equal(t, api.ShiftStatusOpen, reopened.Status)
	assert.Nil(t, reopened.BidCloseAt)
}

func TestUpdateShift_KeepsDraftWhenAssigneeIsSet(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	draft := server.CreateShift(nil, "01-11 07:00", "01-11 15:00", testserver.WithStatus(api.ShiftStatusDraft))

	response := server.Admin.PatchShift(draft.ID, testserver.JSON{"assigneeId": server.CreateMember("Dana Whitlock").ID})

	assert.Equal(t, api.ShiftStatusDraft, testserver.Decode[api.Shift](response).Status)
}

func TestUpdateShift_WritesNothingForUnchangedValues(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	shift := server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	server.UpdateShift(shift.ID, testserver.JSON{"assigneeId": dana.ID, "start": "2027-01-11T07:00:00-06:00", "notes": ""})

	assert.Equal(t, []string{"shift.created"}, server.ListAuditActions(shift.ID))
}

func TestUpdateShift_RefusesCancelledShift(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shift := server.CreateShift(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 15:00")
	server.UpdateShift(shift.ID, testserver.JSON{"status": "cancelled"})

	response := server.Admin.PatchShift(shift.ID, testserver.JSON{"status": "published"})

	response.RequireError(http.StatusConflict, "shift_cancelled")
}

func TestUpdateShift_NotifiesAssigneeOnceOfRepeatedCancellation(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	shift := server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	for range 2 {
		server.UpdateShift(shift.ID, testserver.JSON{"status": "cancelled"})
	}

	assert.Equal(t, []string{"shift_published", "shift_removed"}, server.ListNotificationKinds(dana))
	assert.Equal(t, api.ShiftStatusCancelled, getShift(dana, shift).Status)
}

func TestUpdateShift_KeepsCancelledDraftHidden(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	draft := server.CreateShift(dana, "01-11 07:00", "01-11 15:00", testserver.WithStatus(api.ShiftStatusDraft))

	server.UpdateShift(draft.ID, testserver.JSON{"status": "cancelled"})

	dana.Get("/shifts/%s", draft.ID).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, listShifts(dana, yearShiftsPath+"&status=cancelled"))
	assert.Empty(t, server.ListNotificationKinds(dana))
}
