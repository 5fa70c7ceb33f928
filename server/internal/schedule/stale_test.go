package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// createAcceptedCover returns a shift of requester with a cover that awaits approval.
func createAcceptedCover(server *testserver.Server, requester, counterpart *testserver.Client) api.Shift {
	shift := server.CreateShift(requester, "01-11 07:00", "01-11 15:00")
	requester.Post("/swaps", testserver.JSON{"type": "cover", "requesterShiftId": shift.ID, "counterpartId": counterpart.ID}).RequireSuccess()
	shift = server.GetShift(shift.ID)
	counterpart.PostAction("/swaps/%s/accept", shift.PendingSwap.ID).RequireSuccess()
	return shift
}

func createShiftWithBid(server *testserver.Server, bidder *testserver.Client) api.Shift {
	shift := server.CreateShift(nil, "01-11 07:00", "01-11 15:00")
	bidder.Post("/bids", testserver.JSON{"shiftId": shift.ID}).RequireSuccess()
	return shift
}

func TestApplyShiftChanges_CancelsCoverOfMovedShift(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	shift := createAcceptedCover(server, dana, theo)

	server.UpdateShift(shift.ID, testserver.JSON{"start": testserver.ParseTime("01-11 08:00")})

	assert.Equal(t, http.StatusConflict, server.Admin.PostAction("/swaps/%s/approve", shift.PendingSwap.ID).Status)
	assert.Contains(t, server.ListNotificationKinds(dana), "swap_shift_changed")
	assert.Contains(t, server.ListNotificationKinds(theo), "swap_shift_changed")
}

func TestApplyShiftChanges_KeepsCoverWhenNotesChange(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shift := createAcceptedCover(server, server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh"))

	server.UpdateShift(shift.ID, testserver.JSON{"notes": "Rig check"})

	assert.NotNil(t, server.GetShift(shift.ID).PendingSwap)
}

func TestApplyShiftChanges_RejectsBidsWhenUnitChanges(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	shift := createShiftWithBid(server, dana)

	server.UpdateShift(shift.ID, testserver.JSON{"unitId": server.CreateUnit("Station 2").ID})

	assert.Equal(t, api.BidStatusRejected, testserver.Decode[api.Shift](dana.Get("/shifts/%s", shift.ID)).MyBid.Status)
	assert.Contains(t, server.ListNotificationKinds(dana), "bid_shift_changed")
}

func TestApplyShiftChanges_KeepsBidsWhenClosingTimeChanges(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shift := createShiftWithBid(server, server.CreateMember("Dana Whitlock"))

	server.UpdateShift(shift.ID, testserver.JSON{"bidCloseAt": testserver.ParseTime("01-10 17:00")})

	assert.Equal(t, 1, *server.GetShift(shift.ID).BidCount)
}
