package swap_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestSwap_ExpiresAtStartOfEarlierShiftWithoutJob(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := createRequest(f.counterpart, buildSwapInput(f.counterpartShift, f.requesterShift))

	f.SetClock("01-11 06:59:59")
	assert.Equal(t, api.SwapStatusPendingCounterpart, getRequest(f.requester, request).Status)
	f.SetClock("01-11 07:00")
	assert.Equal(t, api.SwapStatusExpired, getRequest(f.requester, request).Status)
}

func TestSwap_ReleasesLaterShiftOnExpiry(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.createSwap()
	f.SetClock("01-11 07:00")

	cover := createRequest(f.counterpart, buildCoverInput(f.counterpartShift, nil))

	assert.Equal(t, cover.ID, f.GetShift(f.counterpartShift.ID).PendingSwap.ID)
}

func TestExpireRequests_NotifiesPartiesOfOverdueRequestOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	overdueRequest := createRequest(f.requester, buildCoverInput(f.requesterShift, f.supervisor))
	laterRequest := createRequest(f.counterpart, buildCoverInput(f.counterpartShift, f.supervisor))
	f.SetClock("01-11 07:00")

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, f.App.Services.Swap.ExpireRequests(t.Context())) })
	}
	group.Wait()

	assert.Equal(t, []string{"shift_published", "cover_expired"}, f.ListNotificationKinds(f.requester))
	assert.Equal(t, []string{"cover_created", "cover_created", "cover_expired"}, f.ListNotificationKinds(f.supervisor))
	assert.Equal(t, []string{"swap.created", "swap.expired"}, f.ListAuditActions(overdueRequest.ID))
	assert.Equal(t, []string{"swap.created"}, f.ListAuditActions(laterRequest.ID))
}

func TestMoveShift_CancelsAcceptedCover(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := applyAction(f.counterpart, f.createOfferToAnyone(), api.SwapActionAccept)

	f.UpdateShift(f.requesterShift.ID, testserver.JSON{"start": testserver.ParseTime("01-11 08:00")})

	assert.Equal(t, api.SwapStatusCancelled, getRequest(f.requester, request).Status)
	assert.Contains(t, f.ListNotificationKinds(f.requester), "swap_shift_changed")
	assert.Contains(t, f.ListNotificationKinds(f.counterpart), "swap_shift_changed")
	sendAction(f.supervisor, request, api.SwapActionApprove).RequireError(http.StatusConflict, "swap_status_changed")
}

func TestGetSwap_KeepsShiftAsOfferedAfterItChanges(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.createSwap()

	patch := testserver.JSON{"start": testserver.ParseTime("01-11 08:00"), "assigneeId": f.supervisor.ID}
	f.UpdateShift(f.requesterShift.ID, patch)

	assert.Equal(t, request.RequesterShift, getRequest(f.requester, request).RequesterShift)
}

func TestDeactivateMember_CancelsCoverThatTheyAccepted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := applyAction(f.counterpart, f.createOfferToAnyone(), api.SwapActionAccept)

	f.DeactivateMember(f.counterpart.ID)

	assert.Equal(t, api.SwapStatusCancelled, getRequest(f.requester, request).Status)
	assert.Contains(t, f.ListNotificationKinds(f.requester), "cover_cancelled")
}
