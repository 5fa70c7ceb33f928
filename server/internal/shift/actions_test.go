package shift_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestAllowedActions_FollowRoleAndStatus(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	omar := server.CreateSupervisor("Omar Reyes", server.Unit)
	elena := server.CreateSupervisor("Elena Vasquez", server.CreateUnit("Station 2"))
	inProgress := server.CreateShift(dana, "01-08 05:00", "01-08 13:00")
	upcoming := server.CreateShift(dana, "01-11 07:00", "01-11 15:00")
	open := server.CreateShift(nil, "01-11 07:00", "01-11 15:00")
	draft := server.CreateShift(theo, "01-12 07:00", "01-12 15:00", testserver.WithStatus(api.ShiftStatusDraft))
	testCases := map[string]struct {
		client   *testserver.Client
		shift    api.Shift
		expected []api.ShiftAction
	}{
		"assignee":                {dana, upcoming, []api.ShiftAction{"offer_swap", "request_cover", "set_reminder"}},
		"assignee, in progress":   {dana, inProgress, nil},
		"colleague":               {theo, upcoming, nil},
		"other unit's supervisor": {elena, upcoming, nil},
		"supervisor":              {omar, upcoming, []api.ShiftAction{"record_absence", "split", "view_history"}},
		"admin":                   {server.Admin, upcoming, []api.ShiftAction{"record_absence", "split", "view_history", "edit", "cancel"}},
		"eligible worker, open":   {theo, open, []api.ShiftAction{"bid"}},
		"ineligible worker, open": {dana, open, nil},
		"supervisor, open":        {omar, open, []api.ShiftAction{"bid", "review_bids", "assign", "split", "view_history"}},
		"admin, draft":            {server.Admin, draft, []api.ShiftAction{"publish", "edit", "cancel", "view_history"}},
	}

	for name, testCase := range testCases {
		assert.ElementsMatch(t, testCase.expected, getShift(testCase.client, testCase.shift).AllowedActions, name)
	}
}

func createAdminShift(server *testserver.Server) api.Shift {
	server.UpdateMember(server.Admin.ID, testserver.JSON{"positionIds": []uuid.UUID{server.Position.ID}})
	return server.CreateShift(server.Admin, "01-11 07:00", "01-11 15:00")
}

func TestAllowedActions_IncludeOwnAbsenceForOnlyApprover(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Contains(t, createAdminShift(server).AllowedActions, api.ShiftActionRecordAbsence)
}

func TestAllowedActions_ExcludeOwnAbsenceWhenAnotherApproverExists(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateSupervisor("Omar Reyes", server.Unit)

	assert.NotContains(t, createAdminShift(server).AllowedActions, api.ShiftActionRecordAbsence)
}

func TestPendingSwap_IsVisibleOnlyToAssigneeAndApprovers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	shift := server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	dana.Post("/swaps", testserver.JSON{"type": "cover", "requesterShiftId": shift.ID}).RequireSuccess()

	assert.NotNil(t, getShift(dana, shift).PendingSwap)
	assert.NotNil(t, getShift(server.Admin, shift).PendingSwap)
	assert.Nil(t, getShift(theo, shift).PendingSwap)
}
