package bid_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// awardExtraShift ranks by extra hours, places both workers' bids on f.shift, and awards dana another 12-hour shift.
func (f fixture) awardExtraShift() api.Shift {
	f.UpdateSettings(testserver.JSON{"rankingPolicy": api.RankingPolicyFewestExtraHours})
	f.dana.CreateBid(f.shift)
	f.theo.CreateBid(f.shift)
	shift := f.CreateShift(nil, "01-15 07:00", "01-15 19:00")
	f.awardBid(f.dana.CreateBid(shift))
	return shift
}

// listExtraMinutes returns "name minutes" for each bidder, in rank order.
func (f fixture) listExtraMinutes() []string {
	return lo.Map(f.listBids(), func(bid api.Bid, _ int) string {
		return fmt.Sprint(bid.MemberName, " ", lo.FromPtr(bid.RankReason.ExtraMinutes))
	})
}

func TestExtraHours_RiseWithAward(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.awardExtraShift()

	assert.Equal(t, []string{"Theo Marsh 0", "Dana Whitlock 720"}, f.listExtraMinutes())
}

func TestExtraHours_DropByCancelledPart(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := api.ShiftSplitInput{NewParts: []api.ShiftPartInput{{Start: testserver.ParseTime("01-15 15:00")}}}
	shiftPath := "/shifts/" + f.awardExtraShift().ID.String()
	f.Admin.Post(shiftPath+"/split", input).RequireSuccess()

	f.Admin.Patch(shiftPath, testserver.JSON{"status": "cancelled"}).RequireSuccess()

	assert.Equal(t, []string{"Theo Marsh 0", "Dana Whitlock 240"}, f.listExtraMinutes())
}

func TestExtraHours_StayWithWinnerAfterCover(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	cover := testserver.Decode[api.SwapRequest](
		f.dana.Post("/swaps", testserver.JSON{"type": "cover", "requesterShiftId": f.awardExtraShift().ID, "counterpartId": f.theo.ID}))
	f.theo.PostAction("/swaps/%s/accept", cover.ID).RequireSuccess()

	f.Admin.PostAction("/swaps/%s/approve", cover.ID).RequireSuccess()

	assert.Equal(t, []string{"Theo Marsh 0", "Dana Whitlock 720"}, f.listExtraMinutes())
}

func TestExtraHours_ResetAtLocalNewYear(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.awardExtraShift()
	f.SetClock("12-31 23:59")
	f.shift = f.CreateShift(nil, "12-31 19:00", "12-31 23:00", func(input *api.ShiftInput) { input.End = input.End.Add(8 * time.Hour) })
	require.Equal(t, new(720), f.dana.CreateBid(f.shift).RankReason.ExtraMinutes)

	f.AdvanceClock(time.Minute)

	assert.Equal(t, []string{"Dana Whitlock 0"}, f.listExtraMinutes())
}
