package bid_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestWithdrawBid_AllowsNewBid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	withdrawn := testserver.Decode[api.Bid](f.dana.PostAction("/bids/%s/withdraw", f.dana.CreateBid(f.shift).ID))

	assert.Equal(t, api.BidStatusWithdrawn, withdrawn.Status)
	assert.Equal(t, api.BidStatusPending, f.dana.CreateBid(f.shift).Status)
}

func TestWithdrawMemberBids_WithdrawsOnlyDeactivatedMembersBids(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	danaBid, theoBid := f.dana.CreateBid(f.shift), f.theo.CreateBid(f.shift)

	f.DeactivateMember(f.dana.ID)

	assert.Equal(t, api.BidStatusWithdrawn, f.GetBidStatus(danaBid))
	assert.Equal(t, api.BidStatusPending, f.GetBidStatus(theoBid))
}

func TestRejectBid_NotifiesBidderAndLeavesShiftOpen(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	rejected := testserver.Decode[api.Bid](f.Admin.PostAction("/bids/%s/reject", f.dana.CreateBid(f.shift).ID))

	assert.Equal(t, api.BidStatusRejected, rejected.Status)
	assert.Equal(t, api.ShiftStatusOpen, rejected.Shift.Status)
	assert.Equal(t, []string{"bid_rejected"}, f.ListNotificationKinds(f.dana))
}

func TestBidActions_RefuseWrongRole(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.shift)
	otherSupervisor := f.CreateSupervisor("Elena Vasquez", f.CreateUnit("Station 2"))

	for action, clients := range map[api.BidAction][]*testserver.Client{
		api.BidActionAward:    {f.dana, f.theo, otherSupervisor},
		api.BidActionReject:   {f.dana, f.theo, otherSupervisor},
		api.BidActionWithdraw: {f.theo, f.Admin},
	} {
		for _, client := range clients {
			client.PostAction("/bids/%s/%s", bid.ID, action).RequireError(http.StatusForbidden, "forbidden")
		}
	}

	assert.Equal(t, []string{"bid.created"}, f.ListAuditActions(bid.ID))
}

func TestBidActions_RefuseClosedBid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	withdrawnBid := f.dana.CreateBid(f.shift)
	f.dana.PostAction("/bids/%s/withdraw", withdrawnBid.ID).RequireSuccess()
	rejectedBid := f.dana.CreateBid(f.shift)
	f.Admin.PostAction("/bids/%s/reject", rejectedBid.ID).RequireSuccess()
	pendingBid := f.dana.CreateBid(f.shift)
	awardedBid := f.dana.CreateBid(f.CreateShift(nil, "01-12 07:00", "01-12 19:00"))
	f.awardBid(awardedBid)

	for _, bid := range []api.Bid{withdrawnBid, rejectedBid, awardedBid} {
		f.requireEveryActionRefused(bid, "bid_not_pending")
	}

	assert.Equal(t, api.BidStatusPending, f.GetBidStatus(pendingBid))
}

func TestBidActions_RefuseEndedShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.shift)

	f.SetClock("01-11 19:00")

	f.requireEveryActionRefused(bid, "shift_ended")
	assert.Empty(t, f.listBids())
}

func TestBidActions_RefuseSupervisorsOwnBid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	supervisor := f.CreateSupervisor("Omar Reyes", f.Unit)

	bid := supervisor.CreateBid(f.shift)

	assert.Equal(t, []api.BidAction{api.BidActionWithdraw}, bid.AllowedActions)
	supervisor.PostAction("/bids/%s/award", bid.ID).RequireError(http.StatusForbidden, "self_decision")
	assert.Equal(t, api.BidStatusPending, f.GetBidStatus(bid))
}

func TestBidRoutes_HideAnotherOrganizationsRecords(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.shift)
	otherAdmin := f.CreateOrganization("CEDAR-FALLS").Admin

	for _, response := range []*testserver.Response{
		otherAdmin.PostBid(f.shift),
		otherAdmin.PostAction("/bids/%s/award", bid.ID),
		otherAdmin.Get("/shifts/%s/bids", f.shift.ID),
		otherAdmin.Get("/shifts/%s/awards", f.shift.ID),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}

func (f fixture) requireEveryActionRefused(bid api.Bid, expectedCode string) {
	f.Admin.PostAction("/bids/%s/award", bid.ID).RequireError(http.StatusConflict, expectedCode)
	f.Admin.PostAction("/bids/%s/reject", bid.ID).RequireError(http.StatusConflict, expectedCode)
	f.dana.PostAction("/bids/%s/withdraw", bid.ID).RequireError(http.StatusConflict, expectedCode)
}

func TestRejectBid_RefusesSupervisorWhoBidsOnSameShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	supervisor := f.CreateSupervisor("Jo Kimura", f.Unit)
	supervisor.CreateBid(f.shift)

	response := supervisor.PostAction("/bids/%s/reject", f.dana.CreateBid(f.shift).ID)

	response.RequireError(http.StatusForbidden, "self_decision")
}
