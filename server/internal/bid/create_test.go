package bid_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestCreateBid_AcceptanceCheck1_IsPendingAndRefusesSecondBid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	bid := f.dana.CreateBid(f.shift)

	assert.Equal(t, api.BidStatusPending, bid.Status)
	f.dana.PostBid(f.shift).RequireError(http.StatusConflict, "already_bid")
}

func TestCreateBid_AcceptanceCheck2_IsRefusedFromBidCloseAt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.SetClock("01-10 17:00")

	assert.NotContains(t, testserver.Decode[api.Shift](f.dana.Get("/shifts/%s", f.shift.ID)).AllowedActions, api.ShiftActionBid)
	f.dana.PostBid(f.shift).RequireError(http.StatusConflict, "bidding_closed")
}

func TestCreateBid_RefusesShiftThatMemberCannotTake(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateShift(f.dana, "01-11 18:59", "01-11 23:00")
	captain := f.CreatePosition("Captain")

	for expectedCode, shift := range map[string]api.Shift{
		"shift_overlap":     f.shift,
		"shift_not_open":    f.CreateShift(f.theo, "01-12 07:00", "01-12 19:00"),
		"bidding_closed":    f.CreateShift(nil, "01-07 07:00", "01-07 19:00"),
		"position_not_held": f.CreateShift(nil, "01-13 07:00", "01-13 19:00", testserver.WithPosition(captain)),
	} {
		f.dana.PostBid(shift).RequireError(http.StatusConflict, expectedCode)
	}
}

func TestCreateBid_AcceptsStartedShiftOfAnotherUnitWithoutBidCloseAt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift := f.CreateShift(nil, "01-08 05:00", "01-08 17:00", testserver.WithUnit(f.CreateUnit("Station 2")))

	assert.Equal(t, api.BidStatusPending, f.dana.CreateBid(shift).Status)
}

func TestCreateBid_ReturnsStoredBidOnlyToItsOwnerForRepeatedID(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := api.BidInput{ID: new(f.dana.CreateBid(f.shift).ID), ShiftID: f.shift.ID}

	f.dana.Post("/bids", input).RequireSuccess()
	f.theo.Post("/bids", input).RequireError(http.StatusConflict, "id_taken")

	assert.Len(t, f.listBids(), 1)
}

func TestCreateBid_StoresOneOfConcurrentBids(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	postBid := func() *testserver.Response { return f.dana.PostBid(f.shift) }

	responses := testserver.RunConcurrently(postBid, postBid, postBid)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, testserver.ListStatuses(responses))
}
