package inbox_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestMine_ListsOnlyOwnRequestsOfEveryKind(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	requests := f.createRequestSet(f.worker)
	f.createRequestSet(f.supervisor)

	assert.Equal(t, requests.listIDsNewestFirst(), listWaitingIDs(f.worker, api.InboxTabMine))
	assert.Empty(t, listEarlierIDs(f.worker, api.InboxTabMine))
}

func TestToMe_ListsOfferToAnyoneOnlyForEligibleMembers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	offer := f.createOfferToAnyone(f.worker)
	f.CreateShift(f.supervisor, "02-01 11:00", "02-01 19:00")

	assert.Equal(t, []uuid.UUID{offer.ID}, listWaitingIDs(f.colleague, api.InboxTabToMe))
	assert.Equal(t, api.RequestCounts{ToMe: 1}, getCounts(f.colleague))
	for _, ineligibleMember := range []*testserver.Client{f.worker, f.supervisor, f.Admin} {
		assert.Empty(t, listItems(ineligibleMember, api.InboxTabToMe), ineligibleMember.DisplayName)
		assert.Zero(t, getCounts(ineligibleMember), ineligibleMember.DisplayName)
	}
}

func TestToMe_ListsNamedRequestOnlyForItsCounterpart(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := api.SwapInput{Type: api.SwapTypeCover, RequesterShiftID: f.createShift(f.worker).ID, CounterpartID: &f.colleague.ID}

	request := testserver.Decode[api.SwapRequest](f.worker.Post("/swaps", input))

	assert.Equal(t, []uuid.UUID{request.ID}, listWaitingIDs(f.colleague, api.InboxTabToMe))
	assert.Empty(t, listItems(f.supervisor, api.InboxTabToMe))
}

func TestToMe_MovesHiddenOfferToEarlierOnlyForThatMember(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	offer := f.createOfferToAnyone(f.worker)

	f.colleague.PostAction("/swaps/%s/hide", offer.ID).RequireSuccess()

	items := listItems(f.colleague, api.InboxTabToMe)
	require.Len(t, items, 1)
	assert.False(t, items[0].IsWaiting)
	assert.Equal(t, []api.SwapAction{api.SwapActionAccept}, items[0].Swap.AllowedActions)
	assert.Zero(t, getCounts(f.colleague).ToMe)
	assert.Equal(t, []uuid.UUID{offer.ID}, listWaitingIDs(f.supervisor, api.InboxTabToMe))
}

func TestToMe_KeepsAcceptedOfferOnlyForItsAcceptor(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	cover := f.createAcceptedCover(f.worker)

	assert.Equal(t, []uuid.UUID{cover.ID}, listEarlierIDs(f.colleague, api.InboxTabToMe))
	assert.Empty(t, listItems(f.supervisor, api.InboxTabToMe))
}

func TestToApprove_ListsRequestsOnlyForTheirApprovers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.denyRequestSet(f.createRequestSet(f.worker))
	requests := f.createRequestSet(f.worker)
	expectedIDs := []uuid.UUID{requests.correction.ID, requests.timeOff.ID, requests.bid.ShiftID, requests.cover.ID}

	assert.Equal(t, expectedIDs, listWaitingIDs(f.supervisor, api.InboxTabToApprove))
	assert.Equal(t, expectedIDs, listWaitingIDs(f.Admin, api.InboxTabToApprove))
	assert.Empty(t, listItems(f.CreateSupervisor("Nora Quinn", f.CreateUnit("Station 2")), api.InboxTabToApprove))
	assert.Empty(t, listItems(f.CreateOrganization("CEDAR-FALLS").Admin, api.InboxTabToApprove))
	f.colleague.Get("/requests?tab=to_approve").RequireError(http.StatusForbidden, "forbidden")
}

func TestToApprove_OmitsSupervisorsOwnRequests(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.createRequestSet(f.supervisor)

	assert.Empty(t, listItems(f.supervisor, api.InboxTabToApprove))
	assert.Zero(t, getCounts(f.supervisor))
	assert.Equal(t, api.RequestCounts{ToApprove: 4}, getCounts(f.Admin))
}

func TestToApprove_ListsAdminsOwnRequestWithoutAnotherApprover(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	timeOff := f.createTimeOff(f.Admin)

	assert.Equal(t, []uuid.UUID{timeOff.ID}, listWaitingIDs(f.Admin, api.InboxTabToApprove))
}

func TestToApprove_GroupsBidsByShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	openShift := f.createShift(nil)
	f.worker.CreateBid(openShift)
	f.colleague.CreateBid(openShift)

	items := listItems(f.supervisor, api.InboxTabToApprove)

	require.Len(t, items, 1)
	assert.Equal(t, 2, items[0].BidGroup.BidCount)
	assert.Equal(t, api.RequestCounts{ToApprove: 1}, getCounts(f.supervisor))
}

func TestToApprove_KeepsDecidedRequests(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	requests := f.createRequestSet(f.worker)

	f.denyRequestSet(requests)

	assert.Equal(t, requests.listIDsNewestFirst(), listEarlierIDs(f.supervisor, api.InboxTabToApprove))
	assert.Zero(t, getCounts(f.supervisor))
}

func TestToApprove_StopsCountingExpiredRequestsWithoutJob(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	cover, bid := f.createAcceptedCover(f.worker), f.worker.CreateBid(f.createShift(nil))

	f.Clock.FreezeAt(bid.Shift.End)

	assert.Equal(t, []uuid.UUID{bid.ID, cover.ID}, listEarlierIDs(f.supervisor, api.InboxTabToApprove))
	assert.Zero(t, getCounts(f.supervisor))
}

func TestToApprove_ListsAbsenceThatSupervisorRecordedForMemberOfAnotherUnit(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherUnit := f.CreateUnit("Station 9")
	recorder := f.CreateSupervisor("Jo Kimura", otherUnit)
	missedShift := f.CreateShift(f.worker, "01-08 07:00", "01-08 15:00", testserver.WithUnit(otherUnit))
	f.createTimeOff(f.worker)
	input := api.AbsenceInput{ShiftID: missedShift.ID, PtoTypeID: f.vacation.ID, IsUnpaid: new(true)}

	absence := testserver.Decode[api.RecordedAbsence](recorder.Post("/absences", input)).Request

	assert.Equal(t, []uuid.UUID{absence.ID}, listEarlierIDs(recorder, api.InboxTabToApprove))
	assert.Empty(t, listWaitingIDs(recorder, api.InboxTabToApprove))
	recorder.Get("/requests/%s?kind=time_off", absence.ID).RequireSuccess()
}
