package bid_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/test/testserver"
)

func TestAwardBid_PublishesShiftForBidderAfterBidCloseAt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.shift)
	f.SetClock("01-10 18:00")

	awarded := testserver.Decode[api.Bid](f.CreateSupervisor("Omar Reyes", f.Unit).PostAction("/bids/%s/award", bid.ID))

	assert.Equal(t, api.BidStatusAwarded, awarded.Status)
	assert.Equal(t, api.ShiftStatusPublished, awarded.Shift.Status)
	assert.Equal(t, &f.dana.ID, awarded.Shift.AssigneeID)
	assert.Equal(t, []string{"bid_awarded"}, f.ListNotificationKinds(f.dana))
}

func TestAwardBid_RejectsOtherBids(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherBid := f.theo.CreateBid(f.shift)

	f.awardBid(f.dana.CreateBid(f.shift))

	assert.Equal(t, api.BidStatusRejected, f.GetBidStatus(otherBid))
	assert.Equal(t, []string{"bid_rejected"}, f.ListNotificationKinds(f.theo))
}

func TestAwardBid_RejectsOnlyWinnersConflictingBids(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	overlappingBid := f.dana.CreateBid(f.CreateShift(nil, "01-11 18:59", "01-12 07:00"))
	adjacentBid := f.dana.CreateBid(f.CreateShift(nil, "01-11 19:00", "01-12 07:00"))

	f.awardBid(f.dana.CreateBid(f.shift))

	assert.Equal(t, api.BidStatusRejected, f.GetBidStatus(overlappingBid))
	assert.Equal(t, api.BidStatusPending, f.GetBidStatus(adjacentBid))
}

func TestAwardBid_RefusesConflictThatAroseAfterBid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.shift)
	conflictingShift := f.CreateShift(f.dana, "01-11 12:00", "01-11 20:00")

	f.Admin.PostAction("/bids/%s/award", bid.ID).RequireError(http.StatusConflict, "shift_overlap")

	listed := f.listBids()[0]
	assert.Equal(t, []api.BidAction{api.BidActionReject}, listed.AllowedActions)
	assert.Equal(t, &conflictingShift.ID, listed.BlockedReason.Conflict.ShiftID)
}

func TestAwardBid_AcceptsOneOfConcurrentAwards(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	omar, victor := f.CreateSupervisor("Omar Reyes", f.Unit), f.CreateSupervisor("Victor Amadi", f.Unit)
	danaBid, theoBid := f.dana.CreateBid(f.shift), f.theo.CreateBid(f.shift)

	responses := testserver.RunConcurrently(
		func() *testserver.Response { return omar.PostAction("/bids/%s/award", danaBid.ID) },
		func() *testserver.Response { return victor.PostAction("/bids/%s/award", theoBid.ID) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, testserver.ListStatuses(responses))
	assert.ElementsMatch(t, []api.BidStatus{api.BidStatusAwarded, api.BidStatusRejected}, []api.BidStatus{f.GetBidStatus(danaBid), f.GetBidStatus(theoBid)})
}

func TestAwardBid_NeverAssignsMemberWhoseTimeOffIsApprovedConcurrently(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	vacation := f.CreatePtoType("Vacation", api.PtoUnitHours)
	f.AdjustBalance(f.dana, vacation, 200)

	for day := 12; day < 20; day++ {
		date := fmt.Sprintf("01-%d", day)
		shift := f.CreateShift(nil, date+" 07:00", date+" 19:00")
		bid := f.dana.CreateBid(shift)
		request := testserver.Decode[api.TimeOffRequest](
			f.dana.Post("/timeoff", testserver.JSON{"ptoTypeId": vacation.ID, "startDate": "2027-" + date, "endDate": "2027-" + date, "hoursPerDay": 12}))

		responses := testserver.RunConcurrently(
			func() *testserver.Response { return f.Admin.PostAction("/timeoff/%s/approve", request.ID) },
			func() *testserver.Response { return f.Admin.PostAction("/bids/%s/award", bid.ID) },
		)

		responses[0].RequireSuccess()
		assert.Contains(t, []int{http.StatusOK, http.StatusConflict}, responses[1].Status)
		assert.Nil(t, f.GetShift(shift.ID).AssigneeID)
	}
}

func TestAwardBid_LogsOutOfOrderAwardWithoutReason(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.dana.CreateBid(f.shift)

	f.awardBid(f.theo.CreateBid(f.shift))

	assert.Equal(t, true, f.getAuditEntry(t, "shift.awarded").NewValues["isOutOfOrder"])
}

func TestAwardBid_KeepsOutOfOrderReasonOutOfWinnersHistory(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.dana.CreateBid(f.shift)
	const reason = "Dana is in training."

	f.Admin.Post("/bids/"+f.theo.CreateBid(f.shift).ID.String()+"/award", api.Decision{Reason: new(reason)}).RequireSuccess()

	assert.Equal(t, reason, f.getAuditEntry(t, "shift.awarded").Reason)
	assert.Empty(t, f.getAuditEntry(t, "bid.awarded").Reason)
}

func TestAwardBid_MarksSoleApproversOwnAward(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.UpdateMember(f.Admin.ID, testserver.JSON{"positionIds": f.dana.PositionIDs})

	f.awardBid(f.Admin.CreateBid(f.shift))

	assert.True(t, f.getAuditEntry(t, "bid.awarded").IsSelfDecision)
}

func TestAwardBid_StoresRankingThatLaterChangesDoNotAlter(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.theo.CreateBid(f.shift)
	f.awardBid(f.dana.CreateBid(f.shift))

	f.UpdateMember(f.theo.ID, testserver.JSON{"hireDate": "1999-01-01"})

	ranking := f.ListAwards(f.shift.ID)[0].Ranking
	require.Len(t, ranking, 2)
	assert.Equal(t, "Theo Marsh", ranking[1].MemberName)
	assert.EqualValues(t, "2020-03-01", *ranking[1].RankReason.HireDate)
}

func (f fixture) getAuditEntry(t *testing.T, action string) model.AuditEntry {
	var entry model.AuditEntry
	require.NoError(t, f.App.Store.DB.Where("action = ?", action).Take(&entry).Error)
	return entry
}
