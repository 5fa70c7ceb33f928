package vacancy_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func buildSplitInput(localStarts ...string) api.ShiftSplitInput {
	return api.ShiftSplitInput{NewParts: lo.Map(localStarts, func(start string, _ int) api.ShiftPartInput {
		return api.ShiftPartInput{ID: new(uuid.New()), Start: testserver.ParseTime(start)}
	})}
}

func (f fixture) splitShift(input api.ShiftSplitInput) []api.Shift {
	return testserver.Decode[api.ShiftList](f.supervisor.Post(f.buildPath("split"), input)).Items
}

func TestSplitShift_MakesPartsThatAreFilledSeparately(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	parts := f.splitShift(buildSplitInput("01-11 15:00", "01-12 01:00"))

	f.postAssignment(parts[1], f.dana, volunteer).RequireSuccess()

	assert.Equal(t, []string{"8h0m0s open", "10h0m0s published", "6h0m0s open"}, lo.Map(parts, func(part api.Shift, _ int) string {
		stored := f.GetShift(part.ID)
		return fmt.Sprint(stored.End.Sub(stored.Start), " ", stored.Status)
	}))
}

func TestSplitShift_KeepsAssignee(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postAssignment(f.shift, f.dana, volunteer).RequireSuccess()

	parts := f.splitShift(buildSplitInput("01-11 19:00"))

	assert.Equal(t, &f.dana.ID, f.GetShift(parts[1].ID).AssigneeID)
}

func TestSplitShift_RejectsBidsOnWholeShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.shift)

	f.splitShift(buildSplitInput("01-11 19:00"))

	assert.Equal(t, api.BidStatusRejected, f.GetBidStatus(bid))
	assert.Contains(t, f.ListNotificationKinds(f.dana), "bid_shift_changed")
}

func TestSplitShift_ReopensClosedBidding(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.UpdateShift(f.shift.ID, testserver.JSON{"bidCloseAt": testserver.ParseTime("01-10 17:00")})
	f.SetClock("01-10 18:00")

	for _, part := range f.splitShift(buildSplitInput("01-11 19:00")) {
		f.dana.PostBid(part).RequireSuccess()
	}
}

func TestSplitShift_ReturnsSamePartsForRepeatedIDs(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := buildSplitInput("01-11 15:00", "01-11 23:00")
	expectedParts := f.splitShift(input)

	assert.Equal(t, expectedParts, f.splitShift(input))
}

func TestSplitShift_RefusesStartsOutsideShiftOrOutOfOrder(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for _, starts := range [][]string{{"01-11 07:00"}, {"01-12 07:00"}, {"01-13 07:00"}, {"01-11 19:00", "01-11 19:00"}, {"01-11 19:00", "01-11 12:00"}} {
		f.supervisor.Post(f.buildPath("split"), buildSplitInput(starts...)).RequireError(http.StatusBadRequest, "invalid_split")
	}
}

func TestSplitShift_RefusesIDOfExistingShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := buildSplitInput("01-11 19:00")

	for _, existing := range []api.Shift{f.shift, f.CreateShift(f.dana, "01-15 07:00", "01-15 19:00")} {
		input.NewParts[0].ID = &existing.ID
		f.supervisor.Post(f.buildPath("split"), input).RequireError(http.StatusConflict, "id_taken")
	}
}

func TestSplitShift_RefusesEndedShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SetClock("01-12 07:00")

	f.supervisor.Post(f.buildPath("split"), buildSplitInput("01-11 19:00")).RequireError(http.StatusConflict, "shift_not_splittable")
}
