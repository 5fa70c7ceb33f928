package swap_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// Acceptance check 4.
func TestCreateSwap_NamesCounterpartsOverlappingShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	overlappingShift := f.CreateShift(f.counterpart, "01-11 11:00", "01-11 19:00")

	response := f.requester.Post("/swaps", buildSwapInput(f.requesterShift, f.counterpartShift))

	refusal := response.RequireError(http.StatusConflict, "shift_overlap")
	assert.Equal(t, "overlaps shift "+overlappingShift.ID.String(), refusal.Reason)
	assert.Equal(t, "Theo Marsh", refusal.Params["memberName"])
	assert.Nil(t, f.GetShift(f.requesterShift.ID).PendingSwap)
}

func TestCreateCover_AllowsBackToBackShifts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	eveningShift := f.CreateShift(f.requester, "01-16 15:00", "01-16 23:00")

	f.createApprovedRequest(f.requester, f.counterpart, buildCoverInput(eveningShift, f.counterpart))

	assert.Equal(t, &f.counterpart.ID, f.GetShift(eveningShift.ID).AssigneeID)
}

func TestCreateCover_RefusesOverlapOfOneMinute(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	eveningShift := f.CreateShift(f.requester, "01-16 14:59", "01-16 23:00")

	response := f.requester.Post("/swaps", buildCoverInput(eveningShift, f.counterpart))

	assert.Equal(t, f.counterpartShift.ID.String(), response.RequireError(http.StatusConflict, "shift_overlap").Params["shiftId"])
}

func TestCreateSwap_RefusesInvalidInput(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	captain := f.CreatePosition("Captain")
	captainShift := f.CreateShift(
		f.CreateMember("Jo Kimura", func(input *api.MemberInput) { input.PositionIDs = &[]uuid.UUID{f.Position.ID, captain.ID} }),
		"01-20 07:00", "01-20 15:00", testserver.WithPosition(captain))
	startedShift := f.CreateShift(f.counterpart, "01-08 06:00", "01-08 14:00")
	draftShift := f.CreateShift(f.requester, "01-21 07:00", "01-21 15:00", testserver.WithStatus(api.ShiftStatusDraft))
	otherOrganization := f.CreateOrganization("CEDAR-FALLS")
	foreignMember := otherOrganization.CreateMember("Sam Rivera")
	foreignShift := otherOrganization.CreateShift(foreignMember, "01-22 07:00", "01-22 15:00")
	buildInput := func(requestType api.SwapType, counterpartShiftID *uuid.UUID) api.SwapInput {
		return api.SwapInput{Type: requestType, RequesterShiftID: f.requesterShift.ID, CounterpartID: &f.counterpart.ID, CounterpartShiftID: counterpartShiftID}
	}

	for name, testCase := range map[string]struct {
		input          api.SwapInput
		expectedStatus int
		expectedCode   string
	}{
		"swap without a second shift":    {buildInput(api.SwapTypeSwap, nil), http.StatusBadRequest, "invalid_request"},
		"cover with a second shift":      {buildInput(api.SwapTypeCover, &f.counterpartShift.ID), http.StatusBadRequest, "invalid_request"},
		"requester as counterpart":       {buildCoverInput(f.requesterShift, f.requester), http.StatusBadRequest, "invalid_request"},
		"colleague's shift":              {buildCoverInput(f.counterpartShift, nil), http.StatusForbidden, "not_requester_shift"},
		"third member's shift":           {buildInput(api.SwapTypeSwap, &captainShift.ID), http.StatusConflict, "not_counterpart_shift"},
		"started shift":                  {buildSwapInput(f.requesterShift, startedShift), http.StatusConflict, "swap_shift_started"},
		"requester lacks the position":   {buildSwapInput(f.requesterShift, captainShift), http.StatusConflict, "position_not_held"},
		"counterpart lacks the position": {buildCoverInput(f.requesterShift, f.createUnqualifiedMember("Ben Osei")), http.StatusConflict, "position_not_held"},
		"draft":                          {buildCoverInput(draftShift, nil), http.StatusNotFound, "not_found"},
		"another organization's member":  {buildCoverInput(f.requesterShift, foreignMember), http.StatusNotFound, "not_found"},
		"another organization's shift":   {buildInput(api.SwapTypeSwap, &foreignShift.ID), http.StatusNotFound, "not_found"},
	} {
		t.Log(name)
		f.requester.Post("/swaps", testCase.input).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestCreateSwap_AllowsOnePendingRequestPerShiftUnderConcurrency(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	responses := testserver.RunConcurrently(
		func() *testserver.Response {
			return f.requester.Post("/swaps", buildSwapInput(f.requesterShift, f.counterpartShift))
		},
		func() *testserver.Response {
			return f.counterpart.Post("/swaps", buildCoverInput(f.counterpartShift, nil))
		},
		func() *testserver.Response {
			return f.counterpart.Post("/swaps", buildSwapInput(f.counterpartShift, f.requesterShift))
		},
	)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, testserver.ListStatuses(responses))
}

func TestCreateSwap_MakesNoDuplicateForRepeatedID(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := buildSwapInput(f.requesterShift, f.counterpartShift)
	input.ID = new(uuid.New())
	expectedRequest := createRequest(f.requester, input)

	actualRequest := createRequest(f.requester, input)

	assert.Equal(t, expectedRequest, actualRequest)
	assert.Equal(t, []string{"swap.created"}, f.ListAuditActions(*input.ID))
}

func TestCreateSwap_RefusesIDOfAnotherMembersRequest(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := buildCoverInput(f.counterpartShift, nil)
	input.ID = new(f.createOfferToAnyone().ID)

	f.counterpart.Post("/swaps", input).RequireError(http.StatusConflict, "id_taken")
}

func TestCreateCover_RefusesCounterpartWithApprovedTimeOff(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateApprovedDayOff(f.counterpart, "2027-01-11")

	f.requester.Post("/swaps", buildCoverInput(f.requesterShift, f.counterpart)).RequireError(http.StatusConflict, "time_off_overlap")
}
