package timeoff_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/test/testserver"
)

// Acceptance check 9.
func TestApprove_MovesAmountFromPendingToUsed(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	request := f.createRequest("06-14")
	require.Equal(t, "40/8/0", f.getBalance())

	f.postApproval(request).RequireSuccess()

	assert.Equal(t, "32/0/8", f.getBalance())
}

func TestApprove_SucceedsOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.CreateShift(f.dana, "01-11 07:00", "01-11 15:00")
	request := f.createRequest("01-11")

	responses := testserver.RunConcurrently(
		func() *testserver.Response { return f.postApproval(request) },
		func() *testserver.Response { return f.Admin.PostAction("/timeoff/%s/approve", request.ID) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, testserver.ListStatuses(responses))
	assert.Equal(t, "32/0/8", f.getBalance())
	assert.Equal(t, []string{"shift_published", "time_off_approved"}, f.ListNotificationKinds(f.dana))
}

func TestApprove_OpensOnlyRequestedPartOfShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.CreateShift(f.dana, "01-11 07:00", "01-12 07:00")

	f.createApprovedRequest("01-11")

	assert.Equal(t, []string{"01-11 07:00-15:00 open", "01-11 15:00-07:00 Dana Whitlock"}, f.listShifts())
}

func TestApprove_PlansAgainstShiftAddedAfterSubmission(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	request := f.createRequest("01-11")
	f.CreateShift(f.dana, "01-11 19:00", "01-12 07:00")

	f.postApproval(request).RequireSuccess()

	assert.Equal(t, []string{"01-11 19:00-03:00 open", "01-12 03:00-07:00 Dana Whitlock"}, f.listShifts())
}

func TestApprove_BlocksLaterAssignmentOnThatDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.createApprovedRequest("01-11")

	response := f.Admin.Post("/shifts", f.BuildShiftInput(f.dana, "01-11 19:00", "01-12 07:00"))

	response.RequireError(http.StatusConflict, "time_off_overlap")
}

func TestApprove_IsBlockedAfterBalanceWasLowered(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 8)
	request := f.createRequest("06-14")

	f.postAdjustment(f.dana, JSON{"amount": -1}).RequireSuccess()

	assert.Equal(t, []api.TimeOffAction{api.TimeOffActionDeny}, f.getRequest(request.ID).AllowedActions)
	f.postApproval(request).RequireError(http.StatusUnprocessableEntity, f.getRequest(request.ID).BlockedReason.Code)
}

func TestApprove_RefusesSupervisorOwnRequest(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 0)
	f.postAdjustment(f.supervisor, JSON{"amount": 8}).RequireSuccess()
	request := testserver.Decode[api.TimeOffRequest](f.supervisor.Post("/timeoff", f.buildInput("06-14")))

	f.postApproval(request).RequireError(http.StatusForbidden, "self_decision")

	assert.Equal(t, api.TimeOffStatusPending, f.getRequest(request.ID).Status)
}

func TestApprove_MarksSelfDecisionOfOnlyApprover(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 0)
	f.postAdjustment(f.Admin, JSON{"amount": 8}).RequireSuccess()
	request := testserver.Decode[api.TimeOffRequest](f.Admin.Post("/timeoff", f.buildInput("06-14")))

	f.Admin.PostAction("/timeoff/%s/approve", request.ID).RequireSuccess()

	history, err := audit.ListHistory(f.App.Store.Read(t.Context(), f.Admin.GetActor().Scope()), api.RecordTypeTimeOff, request.ID)
	require.NoError(t, err)
	assert.Equal(t, "time_off.approved", history[1].Action)
	assert.True(t, history[1].IsSelfDecision)
}

func TestGetRequest_ShowsApproverWhatApprovalAffects(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.CreateShift(f.dana, "01-11 07:00", "01-12 07:00")
	sameDateRequest := f.createColleagueRequest("Theo Marsh", "01-11")
	f.postApproval(sameDateRequest).RequireSuccess()
	f.postApproval(f.createColleagueRequest("Priya Lund", "01-12")).RequireSuccess()

	request := f.getRequest(f.createRequest("01-11").ID)

	require.Len(t, request.AffectedShifts, 1)
	assert.Equal(t, testserver.ParseTime("01-11 15:00"), request.AffectedShifts[0].End)
	assert.Equal(t, &[]api.MemberRef{{ID: sameDateRequest.MemberID, DisplayName: "Theo Marsh"}}, request.OthersOff)
	assert.Equal(t, new(32.0), request.BalanceLeft)
}

func TestDeny_ReleasesAmountAndDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 8)

	f.supervisor.PostAction("/timeoff/%s/deny", f.createRequest("06-14").ID).RequireSuccess()

	assert.Equal(t, "8/0/0", f.getBalance())
	f.postRequest("06-14").RequireSuccess()
}

func TestApplyAction_RefusesForbiddenRoles(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	request := f.createRequest("06-14")
	forbiddenActionsByClient := map[*testserver.Client][]string{
		f.dana:                       {"approve", "deny"},
		f.supervisor:                 {"cancel"},
		f.CreateMember("Theo Marsh"): {"approve", "deny", "cancel"},
		f.CreateSupervisor("Jo Kimura", f.CreateUnit("Station 2")): {"approve", "deny", "cancel"},
	}

	for client, actions := range forbiddenActionsByClient {
		for _, action := range actions {
			client.PostAction("/timeoff/%s/%s", request.ID, action).RequireError(http.StatusForbidden, "forbidden")
		}
	}

	assert.Equal(t, "40/8/0", f.getBalance())
}

func TestApplyAction_RefusesForbiddenTransitions(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	approved, denied, cancelled := f.createApprovedRequest("06-14"), f.createRequest("06-15"), f.createRequest("06-16")
	f.supervisor.PostAction("/timeoff/%s/deny", denied.ID).RequireSuccess()
	f.dana.PostAction("/timeoff/%s/cancel", cancelled.ID).RequireSuccess()
	forbiddenActionsByID := map[uuid.UUID][]string{
		approved.ID:  {"approve", "deny"},
		denied.ID:    {"approve", "deny", "cancel"},
		cancelled.ID: {"approve", "deny", "cancel"},
	}

	for id, actions := range forbiddenActionsByID {
		for _, action := range actions {
			f.supervisor.PostAction("/timeoff/%s/%s", id, action).RequireError(http.StatusConflict, "time_off_already_decided")
		}
	}

	assert.Equal(t, "32/0/8", f.getBalance())
}

func TestApprove_RefusesTimeThatWasWorkedSinceSubmission(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.CreateShift(f.dana, "01-11 07:00", "01-11 15:00")
	request := f.createRequest("01-11")
	f.SetClock("01-12 09:00")
	f.dana.CreatePair("01-11 07:00", "01-11 15:00")

	f.postApproval(request).RequireError(http.StatusConflict, "time_off_already_worked")

	assert.Equal(t, []api.TimeOffAction{api.TimeOffActionDeny}, f.getRequest(request.ID).AllowedActions)
}

func TestApprove_TakesFirstHalfOfShiftAfterSecondHalf(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.CreateShift(f.dana, "01-11 07:00", "01-11 15:00")
	firstHalf := f.createRequest("01-11", JSON{"hoursPerDay": 4})
	f.createApprovedRequest("01-11", JSON{"hoursPerDay": 4, "startTime": "11:00"})

	f.postApproval(firstHalf).RequireSuccess()

	assert.Equal(t, []string{"01-11 07:00-11:00 open", "01-11 11:00-15:00 open"}, f.listShifts())
}
