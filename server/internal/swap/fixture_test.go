package swap_test

import (
	"testing"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// fixture has two workers with a shift each on different days, and their supervisor.
type fixture struct {
	*testserver.Server
	requester, counterpart, supervisor *testserver.Client
	requesterShift, counterpartShift   api.Shift
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Server: testserver.Start(t)}
	f.requester, f.counterpart = f.CreateMember("Dana Whitlock"), f.CreateMember("Theo Marsh")
	f.supervisor = f.CreateSupervisor("Omar Reyes", f.Unit)
	f.requesterShift = f.CreateShift(f.requester, "01-11 07:00", "01-11 15:00")
	f.counterpartShift = f.CreateShift(f.counterpart, "01-16 07:00", "01-16 15:00")
	return f
}

func buildSwapInput(requesterShift, counterpartShift api.Shift) api.SwapInput {
	return api.SwapInput{
		Type:               api.SwapTypeSwap,
		RequesterShiftID:   requesterShift.ID,
		CounterpartID:      counterpartShift.AssigneeID,
		CounterpartShiftID: &counterpartShift.ID,
	}
}

// buildCoverInput offers shift to anyone eligible when counterpart is nil.
func buildCoverInput(shift api.Shift, counterpart *testserver.Client) api.SwapInput {
	input := api.SwapInput{Type: api.SwapTypeCover, RequesterShiftID: shift.ID}
	if counterpart != nil {
		input.CounterpartID = &counterpart.ID
	}
	return input
}

func createRequest(requester *testserver.Client, input api.SwapInput) api.SwapRequest {
	return testserver.Decode[api.SwapRequest](requester.Post("/swaps", input))
}

func getRequest(client *testserver.Client, request api.SwapRequest) api.SwapRequest {
	return testserver.Decode[api.SwapRequest](client.Get("/swaps/%s", request.ID))
}

func sendAction(client *testserver.Client, request api.SwapRequest, action api.SwapAction) *testserver.Response {
	return client.PostAction("/swaps/%s/%s", request.ID, action)
}

func applyAction(client *testserver.Client, request api.SwapRequest, action api.SwapAction) api.SwapRequest {
	return testserver.Decode[api.SwapRequest](sendAction(client, request, action))
}

func (f *fixture) createSwap() api.SwapRequest {
	return createRequest(f.requester, buildSwapInput(f.requesterShift, f.counterpartShift))
}

func (f *fixture) createAcceptedSwap() api.SwapRequest {
	return applyAction(f.counterpart, f.createSwap(), api.SwapActionAccept)
}

func (f *fixture) createOfferToAnyone() api.SwapRequest {
	return createRequest(f.requester, buildCoverInput(f.requesterShift, nil))
}

func (f *fixture) createApprovedRequest(requester, counterpart *testserver.Client, input api.SwapInput) api.SwapRequest {
	accepted := applyAction(counterpart, createRequest(requester, input), api.SwapActionAccept)
	return applyAction(f.supervisor, accepted, api.SwapActionApprove)
}

func (f *fixture) createUnqualifiedMember(displayName string) *testserver.Client {
	return f.CreateMember(displayName, func(input *api.MemberInput) { input.PositionIDs = nil })
}
