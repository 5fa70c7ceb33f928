package swap_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func listOwnShiftIDs(client *testserver.Client) []uuid.UUID {
	response := client.Get("/shifts?from=2027-01-01T00:00:00Z&to=2027-02-01T00:00:00Z&assigneeId=%s", client.ID)
	return lo.Map(testserver.Decode[api.ShiftList](response).Items, func(shift api.Shift, _ int) uuid.UUID { return shift.ID })
}

// Acceptance check 3.
func TestApproveSwap_ExchangesAssignees(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	approved := applyAction(f.supervisor, f.createAcceptedSwap(), api.SwapActionApprove)

	assert.Equal(t, api.SwapStatusApproved, approved.Status)
	assert.Equal(t, &f.supervisor.ID, approved.ApproverID)
	assert.Equal(t, []uuid.UUID{f.counterpartShift.ID}, listOwnShiftIDs(f.requester))
	assert.Equal(t, []uuid.UUID{f.requesterShift.ID}, listOwnShiftIDs(f.counterpart))
}

func TestApproveSwap_ExchangesShiftsThatOverlapEachOther(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	middayShift := f.CreateShift(f.counterpart, "01-11 11:00", "01-11 19:00")

	f.createApprovedRequest(f.requester, f.counterpart, buildSwapInput(f.requesterShift, middayShift))

	assert.Equal(t, []uuid.UUID{middayShift.ID}, listOwnShiftIDs(f.requester))
}

func TestApproveSwap_NotifiesWhoeverActsNextThenBothParties(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	applyAction(f.supervisor, f.createAcceptedSwap(), api.SwapActionApprove)

	assert.Equal(t, []string{"shift_published", "swap_approved"}, f.ListNotificationKinds(f.requester))
	assert.Equal(t, []string{"shift_published", "swap_created", "swap_approved"}, f.ListNotificationKinds(f.counterpart))
	assert.Equal(t, []string{"swap_accepted"}, f.ListNotificationKinds(f.supervisor))
}

func TestApproveSwap_AllowsSupervisorOfEitherShiftsUnit(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherUnit := f.CreateUnit("Station 2")
	f.counterpartShift = f.CreateShift(f.counterpart, "01-19 07:00", "01-19 15:00", testserver.WithUnit(otherUnit))

	approved := applyAction(f.CreateSupervisor("Nora Quinn", otherUnit), f.createAcceptedSwap(), api.SwapActionApprove)

	assert.Equal(t, api.SwapStatusApproved, approved.Status)
}

func TestApproveSwap_RefusesSupervisorWhoIsAParty(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ownShift := f.CreateShift(f.supervisor, "01-12 07:00", "01-12 15:00")
	request := applyAction(f.counterpart, createRequest(f.supervisor, buildCoverInput(ownShift, f.counterpart)), api.SwapActionAccept)

	sendAction(f.supervisor, request, api.SwapActionApprove).RequireError(http.StatusForbidden, "self_decision")

	assert.Equal(t, request, getRequest(f.counterpart, request))
	assert.Equal(t, []uuid.UUID{ownShift.ID}, listOwnShiftIDs(f.supervisor))
}

func TestAcceptSwap_RepeatsEligibilityCheck(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.createSwap()
	f.CreateShift(f.requester, "01-16 11:00", "01-16 19:00")

	refusal := sendAction(f.counterpart, request, api.SwapActionAccept).RequireError(http.StatusConflict, "shift_overlap")

	assert.Equal(t, "Dana Whitlock", refusal.Params["memberName"])
}

func TestApproveSwap_RepeatsEligibilityCheck(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.createAcceptedSwap()
	f.CreateShift(f.counterpart, "01-11 11:00", "01-11 19:00")

	sendAction(f.supervisor, request, api.SwapActionApprove).RequireError(http.StatusConflict, "shift_overlap")

	assert.Equal(t, api.SwapStatusPendingApproval, getRequest(f.supervisor, request).Status)
}

func TestGetSwap_ReplacesApproveWithTheConflictThatBlocksIt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.createAcceptedSwap()
	overlappingShift := f.CreateShift(f.counterpart, "01-11 11:00", "01-11 19:00")

	blocked := getRequest(f.supervisor, request)

	assert.Equal(t, []api.SwapAction{api.SwapActionDeny}, blocked.AllowedActions)
	require.NotNil(t, blocked.BlockedReason)
	assert.Equal(t, &overlappingShift.ID, blocked.BlockedReason.Conflict.ShiftID)
}

func TestGetSwap_RefusesMemberWhoIsNotInvolved(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.createSwap()

	f.CreateSupervisor("Nora Quinn", f.CreateUnit("Station 2")).Get("/swaps/%s", request.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestDecideSwap_AllowsOneOfConcurrentDecisions(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.createAcceptedSwap()

	responses := testserver.RunConcurrently(
		func() *testserver.Response { return sendAction(f.supervisor, request, api.SwapActionApprove) },
		func() *testserver.Response { return sendAction(f.Admin, request, api.SwapActionDeny) },
		func() *testserver.Response { return sendAction(f.requester, request, api.SwapActionCancel) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict}, testserver.ListStatuses(responses))
	expectedShift := lo.Ternary(responses[0].Status == http.StatusOK, f.counterpartShift, f.requesterShift)
	assert.Equal(t, []uuid.UUID{expectedShift.ID}, listOwnShiftIDs(f.requester))
}

func TestGetSwap_ShowsWarningsOnlyToApprovers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Admin.Patch("/positions/"+f.Position.ID.String(), testserver.JSON{"minRestHours": 8}).RequireSuccess()
	f.CreateShift(f.counterpart, "01-11 19:00", "01-12 03:00")

	request := f.createAcceptedSwap()

	assert.Nil(t, request.Warnings)
	approverView := getRequest(f.supervisor, request)
	require.Len(t, lo.FromPtr(approverView.Warnings), 1)
	assert.Equal(t, api.WarningCodeShortRest, (*approverView.Warnings)[0].Code)
	assert.Contains(t, approverView.AllowedActions, api.SwapActionApprove)
}
