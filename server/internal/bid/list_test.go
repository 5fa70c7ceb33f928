package bid_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestListShiftBids_RanksBySeniority(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.theo.CreateBid(f.shift)
	f.dana.CreateBid(f.shift)

	bids := f.listBids()

	assert.Equal(t, []string{"Dana Whitlock", "Theo Marsh"}, lo.Map(bids, func(bid api.Bid, _ int) string { return bid.MemberName }))
	assert.Equal(t, []bool{false, true}, lo.Map(bids, func(bid api.Bid, _ int) bool { return *bid.IsOutOfOrder }))
}

func TestListShiftBids_WarnsOfShortRest(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Admin.Patch("/positions/"+f.Position.ID.String(), testserver.JSON{"minRestHours": 8}).RequireSuccess()
	f.CreateShift(f.dana, "01-10 19:00", "01-11 03:00")
	f.dana.CreateBid(f.shift)

	warnings := *f.listBids()[0].Warnings

	require.Len(t, warnings, 1)
	assert.Equal(t, api.WarningCodeShortRest, warnings[0].Code)
}

func TestShiftLists_GiveBidderOnlyOwnRank(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.dana.CreateBid(f.shift)

	bid := f.theo.CreateBid(f.shift)

	assert.Equal(t, new(2), bid.Rank)
	assert.Equal(t, new(2), testserver.Decode[api.ShiftList](f.theo.Get("/shifts/open")).Items[0].MyBid.Rank)
	f.theo.Get("/shifts/%s/bids", f.shift.ID).RequireError(http.StatusForbidden, "forbidden")
	f.theo.Get("/shifts/%s/awards", f.shift.ID).RequireError(http.StatusForbidden, "forbidden")
}

func TestListShiftBids_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.dana.CreateBid(f.shift)
	expectedQueryCount := f.CountQueries(func() { f.listBids() })

	f.theo.CreateBid(f.shift)

	assert.Equal(t, expectedQueryCount, f.CountQueries(func() { f.listBids() }))
}

func TestListShiftAwards_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.awardBid(f.dana.CreateBid(f.shift))
	expectedQueryCount := f.CountQueries(func() { f.ListAwards(f.shift.ID) })

	f.UpdateShift(f.shift.ID, testserver.JSON{"status": "open"})
	f.awardBid(f.theo.CreateBid(f.shift))

	assert.Equal(t, expectedQueryCount, f.CountQueries(func() { assert.Len(t, f.ListAwards(f.shift.ID), 2) }))
}
