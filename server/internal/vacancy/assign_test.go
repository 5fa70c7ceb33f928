package vacancy_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestAssignShift_PublishesShiftForVolunteer(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	shift := testserver.Decode[api.Shift](f.postAssignment(f.shift, f.theo, volunteer))

	assert.Equal(t, &f.theo.ID, shift.AssigneeID)
	assert.Equal(t, api.AssignmentKindVolunteer, shift.AssignmentKind)
	assert.Equal(t, []string{"shift_published"}, f.ListNotificationKinds(f.theo))
}

func TestAssignShift_AwardsVolunteersBid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.shift)

	f.postAssignment(f.shift, f.dana, volunteer).RequireSuccess()

	assert.Equal(t, api.BidStatusAwarded, f.GetBidStatus(bid))
}

func TestAssignShift_IsOutOfOrderWhenItPassesOverBidder(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.shift)

	f.postAssignment(f.shift, f.theo, volunteer).RequireSuccess()

	assert.Equal(t, api.BidStatusRejected, f.GetBidStatus(bid))
	assert.True(t, f.ListAwards(f.shift.ID)[0].IsOutOfOrder)
}

func TestAssignShift_RefusesInvalidAssignment(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	publishedShift := f.CreateShift(f.dana, "01-11 12:00", "01-11 20:00")

	f.postAssignment(f.shift, f.dana, mandatory).RequireError(http.StatusConflict, "shift_overlap")
	f.postAssignment(f.shift, f.supervisor, volunteer).RequireError(http.StatusForbidden, "self_decision")
	f.postAssignment(f.shift, f.CreateOrganization("CEDAR-FALLS").Admin, volunteer).RequireError(http.StatusNotFound, "not_found")
	f.postAssignment(publishedShift, f.theo, volunteer).RequireError(http.StatusConflict, "shift_not_open")
	f.postAssignment(f.CreateShift(nil, "01-07 07:00", "01-07 19:00"), f.theo, volunteer).RequireError(http.StatusConflict, "shift_ended")

	assert.Empty(t, f.ListAwards(f.shift.ID))
}

func TestAssignShift_MakesNoDuplicateForRepeatedID(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := api.VacancyAssignmentInput{ID: new(uuid.New()), MemberID: f.theo.ID, Kind: mandatory}
	f.supervisor.Post(f.buildPath("assign"), input).RequireSuccess()

	f.supervisor.Post(f.buildPath("assign"), input).RequireSuccess()

	assert.Equal(t, []string{"mandatory_assignment"}, f.ListNotificationKinds(f.theo))
}

func TestAssignShift_AcceptsOneOfConcurrentAssignmentAndAward(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.shift)

	responses := testserver.RunConcurrently(
		func() *testserver.Response { return f.postAssignment(f.shift, f.theo, mandatory) },
		func() *testserver.Response { return f.Admin.PostAction("/bids/%s/award", bid.ID) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, testserver.ListStatuses(responses))
}

func TestAcknowledgeShift_ShowsApproverTimeOfFirstAcknowledgement(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postAssignment(f.shift, f.theo, mandatory).RequireSuccess()

	for _, localTime := range []string{"01-08 07:00", "01-08 08:00"} {
		f.SetClock(localTime)
		f.theo.Post(f.buildPath("acknowledge"), nil).RequireSuccess()
	}

	assert.WithinDuration(t, testserver.ParseTime("01-08 07:00"), *f.GetShift(f.shift.ID).AcknowledgedAt, 0)
	assert.Equal(t, 1, lo.Count(f.ListAuditActions(f.shift.ID), "shift.acknowledged"))
}

func TestAcknowledgeShift_RefusesAnotherMember(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postAssignment(f.shift, f.theo, mandatory).RequireSuccess()

	f.supervisor.Post(f.buildPath("acknowledge"), nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestAcknowledgeShift_RefusesVolunteerShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postAssignment(f.shift, f.theo, volunteer).RequireSuccess()

	f.theo.Post(f.buildPath("acknowledge"), nil).RequireError(http.StatusConflict, "shift_not_mandatory")
}
